import type { ActivityNotification } from '@streamside/domain/notifications/activityNotification';

import { i18n } from '@/i18n/i18n';

interface NotificationDetails {
  groupName?: string | null;
  /** The number of further actors, when one sentence stands for several notifications. */
  otherCount?: number;
}

/** "Grace" or "Grace and 3 others": the start of every notification's sentence. */
export function describeActors(name: string, otherCount: number): string {
  return otherCount === 0
    ? i18n.t('notifications.actor', { name })
    : i18n.t('notifications.actors', { name, count: otherCount });
}

/** One sentence, with none of the post's or comment's text. */
export function describeNotification(
  { type, reactionType }: Pick<ActivityNotification, 'type' | 'reactionType'>,
  actorName: string,
  { groupName, otherCount = 0 }: NotificationDetails = {},
): string {
  return i18n.t(`notifications.sentences.${reactionType ?? type}`, {
    actors: describeActors(actorName, otherCount),
    group: groupName ?? i18n.t('notifications.unnamedGroup'),
  });
}
