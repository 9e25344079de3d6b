import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Comment } from '@streamside/domain/comments/comment';

import type { CommentKey } from './commentDocuments';
import { getPostQueryKey } from '../posts/postCache';

/** The prefix of the lists of a post's newest comments, one for each length that was loaded. */
export function getCommentListQueryKey(postId: string): QueryKey {
  return [...getPostQueryKey(postId), 'comments', 'newest'];
}

export function getCommentQueryKey({ postId, id }: CommentKey): QueryKey {
  return [...getPostQueryKey(postId), 'comments', 'byId', id];
}

/** Whether any cached copy of the comment is erased. */
export function isCachedCommentErased(queryClient: QueryClient, key: CommentKey): boolean {
  const listedComments = queryClient
    .getQueriesData<Comment[]>({ queryKey: getCommentListQueryKey(key.postId) })
    .flatMap(([, comments = []]) => comments);
  return [
    ...listedComments,
    queryClient.getQueryData<Comment | null>(getCommentQueryKey(key)),
  ].some((comment) => comment?.id === key.id && comment.deletedAt !== null);
}

// A transaction's write reaches the listeners a moment after it is acknowledged. These two
// functions show it meanwhile.

export function addCachedComment(queryClient: QueryClient, comment: Comment): void {
  queryClient.setQueriesData<Comment[]>(
    { queryKey: getCommentListQueryKey(comment.postId) },
    (comments) =>
      !comments || comments.some(({ id }) => id === comment.id) ? comments : [comment, ...comments],
  );
}

export function updateCachedComment(
  queryClient: QueryClient,
  key: CommentKey,
  changes: Partial<Comment>,
): void {
  const applyChanges = (comment: Comment): Comment =>
    comment.id === key.id ? { ...comment, ...changes } : comment;
  queryClient.setQueriesData<Comment[]>(
    { queryKey: getCommentListQueryKey(key.postId) },
    (comments) => comments?.map(applyChanges),
  );
  queryClient.setQueryData<Comment | null>(
    getCommentQueryKey(key),
    (comment) => comment && applyChanges(comment),
  );
}
