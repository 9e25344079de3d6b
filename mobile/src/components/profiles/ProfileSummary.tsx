import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@streamside/domain/profiles/profile';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useOpenDirectConversation } from '@/hooks/conversations/useOpenDirectConversation';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useSharedGroups } from '@/hooks/groups/useMyGroups';

import { FollowButton } from './FollowButton';
import { UserAvatar } from './UserAvatar';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';

interface CountProps {
  count: number;
  label: string;
  /** Only its owner can list a profile's follows. */
  onPress: (() => void) | undefined;
}

function Count({ count, label, onPress }: CountProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible aria-label={`${label} ${count}`} onPress={onPress} style={styles.count}>
      <AppText variant="heading" color={onPress ? 'accent' : 'text'}>
        {count}
      </AppText>
      <Caption>{label}</Caption>
    </Container>
  );
}

function VisitorActions({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const openConversation = useOpenDirectConversation();
  const hasSharedGroup = useSharedGroups()?.some(({ memberIds }) => memberIds.includes(userId));
  return (
    <>
      <FollowButton key={userId} userId={userId} style={styles.action} />
      {hasSharedGroup && (
        <Button
          label={t('profiles.message')}
          icon="chatbubble-outline"
          variant="outline"
          isBusy={openConversation.isPending}
          onPress={() => openConversation.run(userId)}
          style={styles.action}
        />
      )}
    </>
  );
}

/** The top of a profile: who it is, their follow counts, and what the viewer can do. */
export function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwn = profile.id === useSession().userId;
  const { id, displayName, churchName, followerCount, followingCount } = profile;

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <UserAvatar userId={id} size={76} />
        <View style={styles.names}>
          <AppText role="heading" variant="heading">
            {displayName}
          </AppText>
          {churchName !== '' && <AppText color="textSecondary">{churchName}</AppText>}
        </View>
      </View>
      <Card style={styles.counts}>
        <Count
          count={followerCount}
          label={t('profiles.followers', { count: followerCount })}
          onPress={isOwn ? () => navigation.navigate('Followers') : undefined}
        />
        <Count
          count={followingCount}
          label={t('profiles.followees')}
          onPress={isOwn ? () => navigation.navigate('Followees') : undefined}
        />
      </Card>
      <View style={styles.actions}>
        {isOwn ? (
          <Button
            label={t('profiles.edit')}
            icon="create-outline"
            variant="outline"
            onPress={() => navigation.navigate('EditProfile')}
            style={styles.action}
          />
        ) : (
          <VisitorActions userId={id} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  names: { flex: 1, gap: 2 },
  counts: { flexDirection: 'row', paddingVertical: SPACING.md },
  count: { flex: 1, alignItems: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '48%' },
});
