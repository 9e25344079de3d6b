import type { ActivityNotification } from '@streamside/domain/notifications/activityNotification';

import type { RootStackParamList } from '@/types/routes';

/** The arguments of `navigate`. */
export type NotificationRoute =
  | ['PostDetail', RootStackParamList['PostDetail']]
  | ['GroupDetail', RootStackParamList['GroupDetail']]
  | ['Notifications', undefined];

export function getNotificationRoute({
  type,
  postId,
  commentId,
  groupId,
}: Pick<ActivityNotification, 'type' | 'postId' | 'commentId' | 'groupId'>): NotificationRoute {
  if (postId !== null) return ['PostDetail', { postId, commentId: commentId ?? undefined }];
  if (groupId === null) return ['Notifications', undefined];
  if (type === 'joinRequest') return ['GroupDetail', { groupId, tab: 'admin' }];
  return ['GroupDetail', { groupId, tab: type === 'memberJoined' ? 'members' : 'posts' }];
}
