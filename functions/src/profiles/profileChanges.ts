import { FieldValue, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';

import { forEachMatch } from '../core/queryBatches';

const DISPLAYED_FIELDS = ['displayName', 'churchName', 'avatar.key', 'avatar.brightness'];

/** Marks the user's groups, which every member's app listens to, so that it reads profiles again. */
export async function announceProfileChange(
  firestore: Firestore,
  before: DocumentSnapshot,
  after: DocumentSnapshot,
): Promise<void> {
  if (DISPLAYED_FIELDS.every((field) => before.get(field) === after.get(field))) return;
  await forEachMatch(
    firestore
      .collection(COLLECTIONS.groups)
      .where('memberIds', 'array-contains', after.id)
      .select(),
    ({ ref }) => ref.update({ profilesChangedAt: FieldValue.serverTimestamp() }),
  );
}
