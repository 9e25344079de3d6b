import { FieldValue, type Query } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { createItemKey } from '@streamside/domain/moderation/hiddenItems';

import type { Caller } from '../core/callable';
import { updateIfExists } from '../core/documents';

async function removeKeys(query: Query, fieldPath: string, authorId: string): Promise<void> {
  const keyPrefix = createItemKey(authorId, '');
  for (const snapshot of (await query.select(fieldPath).get()).docs) {
    const keys = snapshot.get(fieldPath).filter((key: string) => key.startsWith(keyPrefix));
    if (keys.length === 0) continue;
    await updateIfExists(snapshot, { [fieldPath]: FieldValue.arrayRemove(...keys) });
  }
}

/**
 * Removes the keys that hide the user's reported items, which must be erased first. No query
 * matches part of a key, so it reads the documents that have the field, as ordering by it does.
 */
export async function eraseItemKeys({ firestore, userId }: Caller): Promise<void> {
  const accessLists = firestore.collection(COLLECTIONS.accessLists).orderBy('reportedItemKeys');
  await removeKeys(accessLists, 'reportedItemKeys', userId);
  const groups = firestore.collection(COLLECTIONS.groups).orderBy('hiddenItemKeys');
  await removeKeys(groups, 'hiddenItemKeys', userId);
}
