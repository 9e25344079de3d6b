import { useStore } from 'zustand';

import { postSchema, type Post } from '@streamside/domain/posts/post';

import { isPermissionDenied } from '@/services/firebase/errors';
import type { Observer, Unsubscribe } from '@/services/firebase/listeners';
import { findCachedPost, getPostQueryKey } from '@/services/posts/postCache';
import { listenToPost } from '@/services/posts/postDocuments';
import { selectPostStatus, type PostStatus } from '@/services/posts/postStatus';
import { evictPost } from '@/stores/posts/postAccess';
import type { Session } from '@/stores/session';

import { useOwnPosts } from './useOwnPosts';
import { useSession } from '../core/appContexts';
import { useLiveQuery, type LoadState } from '../core/useLiveQuery';
import { useHiddenItemKeys, useIsBlocked } from '../moderation/useVisibility';

const cacheSchema = postSchema.nullable();

/** Also applies each snapshot to the mirror and to every cached copy of the post. */
function listenToVisiblePost(
  session: Session,
  postId: string,
  observer: Observer<Post | null>,
): Unsubscribe {
  function handlePost(post: Post | null): void {
    observer.onData(post);
    if (post) session.posts.updateCachedPost(postId, () => post);
    else evictPost(session, postId);
  }
  return listenToPost(session, postId, {
    onData(record) {
      if (record?.authorId === session.userId) void session.posts.mirror.putRecords([record]);
      handlePost(record?.status === 'published' ? record : null);
    },
    onError: (error) => (isPermissionDenied(error) ? handlePost(null) : observer.onError(error)),
  });
}

/**
 * One post, live. It shows at once from a feed, the mirror or the write queue. With `isReview`,
 * neither a block nor a report hides it.
 */
export function usePost(postId: string, { isReview = false } = {}): PostStatus & LoadState {
  const session = useSession();
  const ownPost = useOwnPosts(({ postsById }) => postsById[postId]);
  const { data, error, retry } = useLiveQuery<Post | null>({
    queryKey: getPostQueryKey(postId),
    cacheSchema,
    isEnabled: ownPost?.publishedAt !== null,
    listen: (observer) => listenToVisiblePost(session, postId, observer),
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
