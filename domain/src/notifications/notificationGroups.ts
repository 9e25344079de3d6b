import type { ActivityNotification } from './activityNotification';
import type { ReactionType } from '../comments/reaction';

/** One row of the list: all reactions to one post, or any other single notification. */
export interface NotificationGroup {
  key: string;
  latest: ActivityNotification;
  /** Newest first, once each. */
  actorIds: ActivityNotification['actorId'][];
  /** Null unless all are reactions of the same type. */
  reactionType: ReactionType | null;
  isNew: boolean;
}

/** Takes `notifications` newest first and keeps that order, with the new ones before the others. */
export function groupNotifications(
  notifications: ActivityNotification[],
  isNewNotification: (notification: ActivityNotification) => boolean,
): NotificationGroup[] {
  const groupsByKey = new Map<string, NotificationGroup>();
  for (const notification of notifications) {
    const { id, type, postId, actorId, reactionType } = notification;
    const isNew = isNewNotification(notification);
    const key = type === 'reaction' ? [type, postId, isNew].join('_') : id;
    const group = groupsByKey.get(key);
    if (!group) {
      groupsByKey.set(key, { key, latest: notification, actorIds: [actorId], reactionType, isNew });
      continue;
    }
    if (!group.actorIds.includes(actorId)) group.actorIds.push(actorId);
    if (group.reactionType !== reactionType) group.reactionType = null;
  }
  return [...groupsByKey.values()].sort(
    (first, second) => Number(second.isNew) - Number(first.isNew),
  );
}
