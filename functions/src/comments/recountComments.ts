import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';

import { updatePostAggregates } from './postAggregates';
import { getDocumentRef } from '../core/documents';

/** Counts again instead of incrementing, so events may repeat or be reordered. */
export function recountComments(firestore: Firestore, postId: string): Promise<void> {
  const postRef = getDocumentRef(firestore, COLLECTIONS.posts, postId);
  const countQuery = postRef
    .collection(COLLECTIONS.comments)
    .where('deletedAt', '==', null)
    .count();
  return updatePostAggregates(postRef, async (transaction) => ({
    commentCount: (await transaction.get(countQuery)).data().count,
  }));
}
