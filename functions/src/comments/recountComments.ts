import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';

import { updatePostAggregates } from './postAggregates';

/** Counts again instead of incrementing, so events may repeat or be reordered. */
export function recountComments(post: DocumentSnapshot): Promise<void> {
  const countQuery = post.ref
    .collection(COLLECTIONS.comments)
    .where('deletedAt', '==', null)
    .count();
  return updatePostAggregates(post, async (transaction) => ({
    commentCount: (await transaction.get(countQuery)).data().count,
  }));
}
