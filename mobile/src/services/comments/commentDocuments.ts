import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  type DocumentReference,
} from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { commentSchema, type Comment } from '@streamside/domain/comments/comment';

import {
  listenToDocument,
  listenToQuery,
  type Observer,
  type Unsubscribe,
} from '../firebase/listeners';
import { commitTransaction, createDocumentOnce, fetchDocuments } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { getPostRef } from '../posts/postDocuments';

// More than one, since some may be deleted.
const OTHERS_SAMPLE_SIZE = 10;

export type CommentKey = Pick<Comment, 'postId' | 'id'>;

export function getCommentRef(
  context: ServiceContext,
  { postId, id }: CommentKey,
): DocumentReference {
  return doc(getPostRef(context, postId), COLLECTIONS.comments, id);
}

/** Newest first, replies and deleted comments included. */
export function listenToComments(
  context: ServiceContext,
  postId: string,
  maxCount: number,
  observer: Observer<Comment[]>,
): Unsubscribe {
  const comments = collection(getPostRef(context, postId), COLLECTIONS.comments);
  return listenToQuery(
    query(comments, orderBy('createdAt', 'desc')),
    commentSchema,
    observer,
    maxCount,
  );
}

export function listenToComment(
  context: ServiceContext,
  key: CommentKey,
  observer: Observer<Comment | null>,
): Unsubscribe {
  return listenToDocument(getCommentRef(context, key), commentSchema, observer);
}

/** Does nothing when a comment with this id is stored, so a retry never duplicates it. */
export function createComment(
  context: ServiceContext,
  {
    id,
    postId,
    parentCommentId,
    addresseeId,
    body,
  }: CommentKey & Pick<Comment, 'parentCommentId' | 'addresseeId' | 'body'>,
): Promise<void> {
  return createDocumentOnce(getCommentRef(context, { postId, id }), {
    postId,
    authorId: context.userId,
    parentCommentId,
    ...(addresseeId && { addresseeId }),
    body,
    createdAt: serverTimestamp(),
    editedAt: null,
    deletedAt: null,
  });
}

export function updateCommentBody(
  context: ServiceContext,
  key: CommentKey,
  body: string,
): Promise<void> {
  const ref = getCommentRef(context, key);
  return commitTransaction(context.firestore, async (transaction) => {
    if ((await transaction.get(ref)).get('body') === body) return;
    transaction.update(ref, { body, editedAt: serverTimestamp() });
  });
}

/** Erases the text and keeps the document, which its replies refer to. */
export function eraseComment(context: ServiceContext, key: CommentKey): Promise<void> {
  const ref = getCommentRef(context, key);
  return commitTransaction(context.firestore, async (transaction) => {
    if ((await transaction.get(ref)).get('deletedAt') !== null) return;
    transaction.update(ref, { body: '', deletedAt: serverTimestamp() });
  });
}

/** Whether anyone but the user has a comment on the post. */
export async function fetchHasOthersComments(
  context: ServiceContext,
  postId: string,
): Promise<boolean> {
  const comments = collection(getPostRef(context, postId), COLLECTIONS.comments);
  const othersComments = await fetchDocuments(
    query(comments, where('authorId', '!=', context.userId), limit(OTHERS_SAMPLE_SIZE)),
    commentSchema,
  );
  return othersComments.some(({ deletedAt }) => deletedAt === null);
}
