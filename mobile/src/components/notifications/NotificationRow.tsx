import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { NotificationGroup } from '@streamside/domain/notifications/notificationGroups';

import { RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useRelativeTime } from '@/hooks/core/useClock';
import { useGroup } from '@/hooks/groups/useMyGroups';
import { useNotificationExcerpt } from '@/hooks/notifications/useNotificationList';
import { useDisplayName } from '@/hooks/profiles/useProfile';
import type { ExcerptSource } from '@/services/notifications/notificationExcerpt';
import { getNotificationRoute } from '@/services/notifications/notificationRoutes';
import { describeActors, describeNotification } from '@/services/notifications/notificationText';

import { NotificationAvatar } from './NotificationAvatar';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

function Excerpt(source: ExcerptSource): ReactElement {
  const excerpt = useNotificationExcerpt(source);
  return (
    <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
      {excerpt}
    </AppText>
  );
}

interface ActorSentenceProps {
  actorId: string;
  group: NotificationGroup;
  groupName: string | null;
}

function ActorSentence({
  actorId,
  group: { latest, actorIds, reactionType },
  groupName,
}: ActorSentenceProps): ReactElement {
  const actorName = useDisplayName(actorId);
  const otherCount = actorIds.length - 1;
  const actors = describeActors(actorName, otherCount);
  const sentence = describeNotification({ type: latest.type, reactionType }, actorName, {
    groupName,
    otherCount,
  });
  return (
    <AppText>
      <AppText weight="semibold">{actors}</AppText>
      {sentence.slice(actors.length)}
    </AppText>
  );
}

export const NotificationRow = memo(function NotificationRow({
  group,
}: {
  group: NotificationGroup;
}): ReactElement {
  const { latest, isNew } = group;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const groupName = useGroup(latest.groupId)?.name ?? latest.groupName;
  const time = useRelativeTime(latest.createdAt);

  return (
    <View style={styles.row}>
      <NotificationAvatar notification={latest} />
      <Touchable
        onPress={() => navigation.navigate(...getNotificationRoute(latest))}
        style={styles.content}
      >
        <View style={styles.texts}>
          {latest.actorId === null ? (
            <AppText>{describeNotification(latest, '', { groupName })}</AppText>
          ) : (
            <ActorSentence actorId={latest.actorId} group={group} groupName={groupName} />
          )}
          {latest.postId !== null && (
            <Excerpt
              postId={latest.postId}
              commentId={latest.commentId}
              editedAt={latest.editedAt}
            />
          )}
          <AppText variant="caption" color={isNew ? 'accent' : 'textSecondary'}>
            {time}
          </AppText>
        </View>
        {isNew && <View style={styles.dot} />}
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, minHeight: SIZE.touchTarget, flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  dot: {
    width: 9,
    height: 9,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
