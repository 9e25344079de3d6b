import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';

import { SIZE } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useIsCompactLayout } from '@/hooks/core/useTextScale';
import { MAX_NEW_POST_COUNT } from '@/services/posts/earlierNewPosts';

import { AvatarStack } from '../profiles/AvatarStack';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** "3 new to read", with the authors of `posts`. It opens New sharing. */
export function NewPostsLink({ posts }: { posts: Post[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const amount = posts.length < MAX_NEW_POST_COUNT ? posts.length : `${MAX_NEW_POST_COUNT}+`;
  const label = t('newSharing.count', { amount });
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('NewSharing')}
      style={styles.link}
    >
      {!isCompact && <AvatarStack userIds={[...new Set(posts.map(({ authorId }) => authorId))]} />}
      <AppText variant="secondary" weight="semibold" color="accent" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={14} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZE.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
