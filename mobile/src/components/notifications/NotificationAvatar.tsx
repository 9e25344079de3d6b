import type { ReactElement } from 'react';
import { View } from 'react-native';

import type {
  ActivityNotification,
  NotificationType,
} from '@streamside/domain/notifications/activityNotification';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE } from '@/constants/layout';
import { REACTION_EMOJI } from '@/constants/reactions';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { GroupTile } from '../groups/GroupTile';
import { ProfileLink } from '../profiles/ProfileLink';
import { UserAvatar } from '../profiles/UserAvatar';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const TYPE_ICONS: Record<NotificationType, IconName> = {
  reaction: 'heart',
  comment: 'chatbubble',
  reply: 'arrow-undo',
  threadReply: 'chatbubbles',

  prayerAnswered: 'sparkles',
  joinRequest: 'person-add',
  memberJoined: 'people',
  joinApproved: 'checkmark-circle',
  joinDeclined: 'close',
  promoted: 'star',
  demoted: 'person',
  groupInherited: 'star',
  memberRemoved: 'exit',
  groupDeleted: 'trash',
  postRemoved: 'eye-off',
  commentRemoved: 'eye-off',
  messageRemoved: 'eye-off',
  contentReported: 'flag',
  groupNotice: 'megaphone',
};

/** The actor or the group, with a small mark for what happened. */
export function NotificationAvatar({
  notification: { actorId, groupId, type, reactionType },
}: {
  notification: ActivityNotification;
}): ReactElement {
  const styles = useStyles();
  const mark = (
    <View aria-hidden style={styles.mark}>
      {reactionType ? (
        <AppText allowFontScaling={false} style={styles.emoji}>
          {REACTION_EMOJI[reactionType]}
        </AppText>
      ) : (
        <Icon name={TYPE_ICONS[type]} size={12} color="accent" />
      )}
    </View>
  );
  if (actorId === null) {
    return (
      <View style={styles.avatar}>
        <GroupTile groupId={groupId ?? ''} size={SIZE.touchTarget} />
        {mark}
      </View>
    );
  }
  return (
    <ProfileLink userId={actorId} style={styles.avatar}>
      <UserAvatar userId={actorId} size={SIZE.touchTarget} />
      {mark}
    </ProfileLink>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { alignSelf: 'flex-start' },
  mark: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  emoji: { fontSize: 11, lineHeight: 15 },
}));
