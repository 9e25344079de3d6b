import { useMemo } from 'react';
import { z } from 'zod';

import { commentSchema, type Comment } from '@streamside/domain/comments/comment';
import {
  findMissingParentIds,
  listCommentEntries,
  type CommentEntry,
} from '@streamside/domain/comments/commentThreads';
import type { Post } from '@streamside/domain/posts/post';

import { getCommentListQueryKey, getCommentQueryKey } from '@/services/comments/commentCache';
import { listenToComment, listenToComments } from '@/services/comments/commentDocuments';

import { useUnsentComments } from './useUnsentComments';
import { useSession } from '../core/appContexts';
import { useLiveList, type LiveList } from '../core/useLiveList';
import { useLiveQueries } from '../core/useLiveQuery';
import { useBlockedUserIds, useHiddenItemKeys } from '../moderation/useVisibility';

const FIRST_PAGE_SIZE = 30;
const cacheSchema = z.array(commentSchema);

export interface CommentList extends Omit<LiveList<Comment>, 'items'> {
  entries: CommentEntry[];
  isLoaded: boolean;
  commentCount: number;
}

function useNewestComments(post: Post): LiveList<Comment> {
  const session = useSession();

  return useLiveList({
    queryKey: getCommentListQueryKey(post.id),
    cacheSchema,
    firstPageSize: FIRST_PAGE_SIZE,
    isEnabled: post.publishedAt !== null,
    listen: (maxCount, observer) =>
      listenToComments(session, post.id, maxCount, {
        ...observer,
        onData(comments) {
          observer.onData(comments);
          for (const { id } of comments) session.comments.unsentComments.removeRecord(id);
        },
      }),
  });
}

function useCommentsById(postId: string, commentIds: string[]): Comment[] {
  const session = useSession();
  return useLiveQueries<Comment>(
    commentIds.map((id) => ({
      queryKey: getCommentQueryKey({ postId, id }),
      cacheSchema: commentSchema.nullable(),
      listen: (observer) => listenToComment(session, { postId, id }, observer),
    })),
  ).data;
}

/**
 * The post's newest comments in threads. However old they are, the comment `linkedCommentId` and
 * the parent of each listed reply are included.
 */
export function useComments(
  post: Post,
  linkedCommentId: string | undefined,
  isReview = false,
): CommentList {
  const { items, ...list } = useNewestComments(post);
  const unsentComments = useUnsentComments(post.id);
  const blockedUserIds = useBlockedUserIds();
  const hiddenItemKeys = useHiddenItemKeys();

  const isLinkedCommentOlder = list.hasMore && !items?.some(({ id }) => id === linkedCommentId);
  const linkedComments = useCommentsById(
    post.id,
    linkedCommentId && isLinkedCommentOlder ? [linkedCommentId] : [],
  );
  const parentComments = useCommentsById(
    post.id,
    items ? findMissingParentIds([...items, ...linkedComments, ...unsentComments]) : [],
  );

  const entries = useMemo(() => {
    const olderComments = [...parentComments, ...linkedComments].sort(
      (first, second) => second.createdAt - first.createdAt,
    );
    const storedComments = [...(items ?? []), ...olderComments].reverse();
    const storedIds = new Set(storedComments.map(({ id }) => id));
    const newComments = unsentComments.filter(({ id }) => !storedIds.has(id));
    return listCommentEntries(
      [...storedComments, ...newComments],
      isReview ? [] : blockedUserIds,
      isReview ? [] : hiddenItemKeys,
    );
  }, [
    blockedUserIds,
    hiddenItemKeys,
    isReview,
    items,
    linkedComments,
    parentComments,
    unsentComments,
  ]);

  const isComplete = items !== undefined && !list.hasMore;
  const commentCount = isComplete
    ? entries.filter(({ placeholder }) => placeholder !== 'deleted').length
    : post.commentCount + unsentComments.length;
  return { ...list, entries, isLoaded: items !== undefined, commentCount };
}
