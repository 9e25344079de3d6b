import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@streamside/domain/profiles/profile';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { ProfileSummary } from './ProfileSummary';
import { FeedList } from '../posts/FeedList';
import { Caption } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { SectionTitle } from '../ui/SectionTitle';

/** The profile's summary, above those of its posts that the viewer may see. */
export function ProfilePosts({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwn = profile.id === useSession().userId;
  const filter = useMemo(() => ({ type: 'author' as const, authorId: profile.id }), [profile.id]);
  const writeAction = {
    label: t('profiles.write'),
    onPress: () => navigation.navigate('MeditationComposer'),
  };

  return (
    <FeedList
      filter={filter}
      header={
        <>
          <ProfileSummary profile={profile} />
          <View style={styles.postsTitle}>
            <SectionTitle title={t('profiles.posts')} />
            {isOwn && <Caption>{t('profiles.ownPostsNote')}</Caption>}
          </View>
          <Divider />
        </>
      }
      emptyState={
        isOwn ? (
          <EmptyState title={t('profiles.noOwnPosts')} actions={[writeAction]} />
        ) : (
          <EmptyState
            title={t('profiles.noPosts')}
            message={t('profiles.noPostsMessage', { name: profile.displayName })}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  postsTitle: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
});
