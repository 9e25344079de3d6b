import type { DocumentData, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

/**
 * Writes the fields that `readFields` derives from a post's reactions or comments. `post` is the
 * snapshot of `runPostTask`, which removes them again if the post is deleted meanwhile.
 */
export async function updatePostAggregates(
  post: DocumentSnapshot,
  readFields: (transaction: Transaction) => Promise<DocumentData>,
): Promise<void> {
  if (post.get('status') !== 'published') return;
  await post.ref.firestore.runTransaction(async (transaction) => {
    transaction.update(post.ref, await readFields(transaction));
  });
}
