import { collectionGroup, documentId, orderBy, query, startAfter, where } from 'firebase/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import { commentSchema, type Comment } from '@streamside/domain/comments/comment';

import { SYNC_PAGE_SIZE } from '../firebase/changedRecords';
import { fetchPage } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { createTimestamp } from '../firebase/timestamps';

/** Each change to a comment sets one of these to the server's time. */
export const COMMENT_TIME_FIELDS = ['createdAt', 'editedAt', 'deletedAt'] as const;
export type CommentTimeField = (typeof COMMENT_TIME_FIELDS)[number];

export const commentCursorSchema = z.object({ time: z.number(), path: z.string() });
type CommentCursor = z.infer<typeof commentCursorSchema>;

export function createCommentCursor(comment: Comment, field: CommentTimeField): CommentCursor {
  const path = [COLLECTIONS.posts, comment.postId, COLLECTIONS.comments, comment.id].join('/');
  return { time: comment[field] ?? 0, path };
}

/** One page of the user's own comments whose `field` is past `cursor`. */
export function fetchChangedComments(
  { firestore, userId }: ServiceContext,
  field: CommentTimeField,
  cursor: CommentCursor | undefined,
): Promise<Comment[]> {
  return fetchPage(
    query(
      collectionGroup(firestore, COLLECTIONS.comments),
      where('authorId', '==', userId),
      // Excludes null, which would sort first.
      where(field, '>', createTimestamp(0)),
      orderBy(field),
      orderBy(documentId()),
      ...(cursor ? [startAfter(createTimestamp(cursor.time), cursor.path)] : []),
    ),
    commentSchema,
    SYNC_PAGE_SIZE,
  );
}
