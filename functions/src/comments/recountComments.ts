import type {
  DocumentData,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';

import { updatePostAggregates } from './postAggregates';
import { getDocumentRef } from '../core/documents';

/** Counts again instead of incrementing, so events may repeat or be reordered. */
export function recountComments(
  firestore: Firestore,
  postId: string,
  postSnapshot?: DocumentSnapshot,
): Promise<void> {
  const postRef = getDocumentRef(firestore, COLLECTIONS.posts, postId);
  const countQuery = postRef
    .collection(COLLECTIONS.comments)
    .where('deletedAt', '==', null)
    .count();
  const readFields = async (transaction: Transaction): Promise<DocumentData> => ({
    commentCount: (await transaction.get(countQuery)).data().count,
  });
  return updatePostAggregates(postRef, readFields, postSnapshot);
}
