import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

import { runPostTask } from './postTask';

/** Writes the fields that `readFields` derives from a post's reactions or comments. */
export function updatePostAggregates(
  postRef: DocumentReference,
  readFields: (transaction: Transaction) => Promise<DocumentData>,
  postSnapshot?: DocumentSnapshot,
): Promise<void> {
  async function writeFields(post: DocumentSnapshot): Promise<void> {
    if (post.get('status') !== 'published') return;
    await postRef.firestore.runTransaction(async (transaction) => {
      transaction.update(postRef, await readFields(transaction));
    });
  }
  return runPostTask(postRef, writeFields, postSnapshot);
}
