import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';

const RESPONSE_FIELDS = ['reactionUserIds', 'commentCount', 'latestUpdate'];

/**
 * Writes the fields that `readFields` derives from a post's reactions or comments.
 *
 * The transaction does not read the post: concurrent triggers would then abort one another. The
 * post can therefore be deleted in between, and its tombstone is cleared of the fields afterwards.
 */
export async function updatePostAggregates(
  postRef: DocumentReference,
  readFields: (transaction: Transaction) => Promise<DocumentData>,
): Promise<void> {
  if ((await postRef.get()).get('status') === 'published') {
    await postRef.firestore.runTransaction(async (transaction) => {
      transaction.update(postRef, await readFields(transaction));
    });
  }

  const post = await postRef.get();
  const storedFields = RESPONSE_FIELDS.filter((field) => post.get(field) !== undefined);
  if (post.get('status') !== 'deleted' || storedFields.length === 0) return;
  await postRef.update(
    Object.fromEntries(storedFields.map((field) => [field, FieldValue.delete()])),
  );
}
