import { isDeepStrictEqual } from 'node:util';

import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';

import { recheckPostAccess } from '../notifications/notificationAccess';

const AGGREGATE_FIELDS = ['reactionUserIds', 'commentCount', 'latestUpdate'];
const ACCESS_FIELDS = ['status', 'targetGroupIds', 'answeredAt'];

/** Compares the fields that decide who may see the notifications of a post. */
function hasAccessChanged(before: DocumentSnapshot, after: DocumentSnapshot): boolean {
  return ACCESS_FIELDS.some((field) => !isDeepStrictEqual(before.get(field), after.get(field)));
}

async function clearTombstone(post: DocumentSnapshot): Promise<void> {
  const storedFields = AGGREGATE_FIELDS.filter((field) => post.get(field) !== undefined);
  if (post.get('status') !== 'deleted' || storedFields.length === 0) return;
  await post.ref.update(
    Object.fromEntries(storedFields.map((field) => [field, FieldValue.delete()])),
  );
}

/**
 * Runs `performTask` with a snapshot of the post, read outside any transaction: concurrent triggers
 * would otherwise abort one another. The post can therefore change during the task, so it is read
 * again afterwards, to clear its tombstone and to hide the notifications that lost access.
 */
export async function runPostTask(
  postRef: DocumentReference,
  performTask: (snapshot: DocumentSnapshot) => Promise<void>,
): Promise<void> {
  const snapshot = await postRef.get();
  await performTask(snapshot);

  const latestSnapshot = await postRef.get();
  await clearTombstone(latestSnapshot);
  if (hasAccessChanged(snapshot, latestSnapshot))
    await recheckPostAccess(postRef.firestore, postRef.id);
}
