import { queryOptions, skipToken, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { commentSchema, type Comment } from '@streamside/domain/comments/comment';

import { getCommentQueryKey } from '@/services/comments/commentCache';
import { listenToComment, type CommentKey } from '@/services/comments/commentDocuments';

import { useSession } from '../core/appContexts';

function getCommentQuery(key: CommentKey) {
  return queryOptions<Comment | null>({
    queryKey: getCommentQueryKey(key),
    queryFn: skipToken,
    meta: { cacheSchema: commentSchema.nullable() },
  });
}

function combineResults(results: UseQueryResult<Comment | null>[]): Comment[] {
  return results.flatMap(({ data }) => data ?? []);
}

/** Those of `commentIds` that have loaded, live. */
export function useCommentsById(postId: string, commentIds: string[]): Comment[] {
  const session = useSession();
  const keys = commentIds.map((id) => ({ postId, id }));
  const listenerId = [postId, ...commentIds].join();

  const startListeners = useEffectEvent(() =>
    keys.map((key) =>
      listenToComment(session, key, {
        onData: (comment) => session.queryClient.setQueryData(getCommentQueryKey(key), comment),
        // The listener of the post's newest comments fails in the same way, and shows the error.
        onError: () => undefined,
      }),
    ),
  );
  useEffect(() => {
    const unsubscribes = startListeners();
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [listenerId]);

  return useQueries({ queries: keys.map(getCommentQuery), combine: combineResults });
}
