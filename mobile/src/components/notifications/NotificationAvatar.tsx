import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ActivityNotification } from '@streamside/domain/notifications/activityNotification';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE } from '@/constants/layout';
import { REACTION_EMOJI } from '@/constants/reactions';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { ProfileLink } from '../profiles/ProfileLink';
import { UserAvatar } from '../profiles/UserAvatar';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const TYPE_ICONS: Record<ActivityNotification['type'], IconName> = {
  reaction: 'heart',
  comment: 'chatbubble',
  reply: 'arrow-undo',
  groupPost: 'book',
  prayerAnswered: 'sparkles',
  joinRequest: 'person-add',
  memberJoined: 'people',
  joinApproved: 'checkmark-circle',
};

/** The actor, with a small mark for what they did. */
export function NotificationAvatar({
  notification: { actorId, type, reactionType },
}: {
  notification: ActivityNotification;
}): ReactElement {
  const styles = useStyles();
  return (
    <ProfileLink userId={actorId} style={styles.link}>
      <UserAvatar userId={actorId} size={SIZE.touchTarget} />
      <View aria-hidden style={styles.mark}>
        {reactionType ? (
          <AppText allowFontScaling={false} style={styles.emoji}>
            {REACTION_EMOJI[reactionType]}
          </AppText>
        ) : (
          <Icon name={TYPE_ICONS[type]} size={12} color="accent" />
        )}
      </View>
    </ProfileLink>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { alignSelf: 'flex-start' },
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
