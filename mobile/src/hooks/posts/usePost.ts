import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { postSchema, type Post } from '@streamside/domain/posts/post';

import { isPermissionDenied } from '@/services/firebase/errors';
import { reconcilePost } from '@/services/posts/mergeOwnPosts';
import { findCachedPost, getPostQueryKey } from '@/services/posts/postCache';
import { listenToPost } from '@/services/posts/postDocuments';

import { useOwnPosts } from './useOwnPosts';
import { useSession } from '../core/appContexts';
import { useLiveQuery } from '../core/useLiveQuery';
import { useBlockedUserIds } from '../profiles/useRelationships';

const cacheSchema = postSchema.nullable();

export interface PostResult {
  /** Undefined while loading; null when it is deleted or no longer visible to the user. */
  post: Post | null | undefined;
  error: Error | null;
  retry(): void;
}

/** One post, live. It shows at once from a feed, the mirror or the write queue. */
export function usePost(postId: string): PostResult {
  const session = useSession();
  const ownPost = useOwnPosts(({ postsById }) => postsById[postId]);
  const isQueued = useOwnPosts(({ queuedPostIds }) => queuedPostIds.has(postId));
  const blockedUserIds = useBlockedUserIds();
  const groups = useStore(session.groups.state, ({ value }) => value);
  const [feedPost] = useState(() => findCachedPost(session.queryClient, postId));

  const { data, error, retry } = useLiveQuery<Post | null>({
    queryKey: getPostQueryKey(postId),
    cacheSchema,
    isEnabled: ownPost?.publishedAt !== null,
    listen(observer) {
      function handlePost(post: Post | null): void {
        observer.onData(post);
        session.posts.updateCachedPost(postId, () => post);
      }
      return listenToPost(session, postId, {
        onData(record) {
          if (record?.authorId === session.userId) void session.posts.mirror.putRecords([record]);
          handlePost(record?.status === 'published' ? record : null);
        },
        onError: (cause) =>
          isPermissionDenied(cause) ? handlePost(null) : observer.onError(cause),
      });
    },
  });

  const post = useMemo(() => {
    const fetchedPost = data === undefined ? feedPost : data;
    if (ownPost?.status === 'draft') return null;
    if (!fetchedPost) return data === null && !isQueued ? null : ownPost;
    if (fetchedPost.authorId === session.userId)
      return reconcilePost(fetchedPost, ownPost, isQueued);
    const isInMyGroups = groups?.some(({ id }) => fetchedPost.targetGroupIds.includes(id)) ?? true;
    return isInMyGroups && !blockedUserIds.includes(fetchedPost.authorId) ? fetchedPost : null;
  }, [blockedUserIds, data, feedPost, groups, isQueued, ownPost, session.userId]);

  // Comments of a post that can no longer be read are evicted.
  useEffect(() => {
    if (data === null) session.evictQueries([...getPostQueryKey(postId), 'comments']);
  }, [data, postId, session]);

  return { post, error, retry };
}
