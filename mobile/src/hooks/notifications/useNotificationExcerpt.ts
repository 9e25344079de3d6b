import { useQuery } from '@tanstack/react-query';

import type { ActivityNotification } from '@streamside/domain/notifications/activityNotification';

import { getExcerptQuery, getPostExcerpt } from '@/services/notifications/notificationExcerpt';
import { findCachedPost } from '@/services/posts/postCache';

import { useSession } from '../core/appContexts';
import { useOwnPosts } from '../posts/useOwnPosts';

/** Empty while loading. A post that is already cached costs no read. */
export function useNotificationExcerpt(
  postId: string,
  commentId: ActivityNotification['commentId'],
): string {
  const session = useSession();
  const ownPost = useOwnPosts(({ postsById }) => postsById[postId]);
  const localPost = commentId === null && (ownPost ?? findCachedPost(session.queryClient, postId));
  const { data } = useQuery({
    ...getExcerptQuery(session, postId, commentId),
    enabled: !localPost,
  });
  return localPost ? getPostExcerpt(localPost) : (data ?? '');
}
