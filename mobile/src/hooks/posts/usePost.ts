import { useStore } from 'zustand';

import { findCachedPost } from '@/services/posts/postCache';
import { selectPostStatus, type PostStatus } from '@/services/posts/postStatus';
import { createLivePostSource } from '@/stores/posts/livePost';

import { useOwnPosts } from './useOwnPosts';
import { useSession } from '../core/appContexts';
import { useLiveQuery, type LoadState } from '../core/useLiveQuery';
import { useHiddenItemKeys, useIsBlocked } from '../moderation/useVisibility';

/**
 * One post, live. It shows at once from a feed, the mirror or the write queue. With `isReview`,
 * neither a block nor a report hides it.
 */
export function usePost(postId: string, { isReview = false } = {}): PostStatus & LoadState {
  const session = useSession();
  const ownPost = useOwnPosts(({ postsById }) => postsById[postId]);
  const { data, error, retry } = useLiveQuery({
    ...createLivePostSource(session, session.posts, postId),
    isEnabled: ownPost?.publishedAt !== null,
  });
  const fetchedPost = data === undefined ? findCachedPost(session.queryClient, postId) : data;
  const hiddenItemKeys = useHiddenItemKeys();
  const status = selectPostStatus({
    fetchedPost,
    ownPost,
    isQueued: useOwnPosts(({ pendingChanges }) => pendingChanges.has(postId)),
    viewerId: session.userId,
    viewerGroupIds: useStore(session.groups.state).data?.map(({ id }) => id),
    isAuthorBlocked: useIsBlocked(fetchedPost?.authorId) && !isReview,
    hiddenItemKeys: isReview ? [] : hiddenItemKeys,
  });
  return { ...status, error, retry };
}
