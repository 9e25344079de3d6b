import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';

import type { Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';

export async function deleteEmptyAccount({ firestore, userId }: Caller): Promise<void> {
  const personalSpaceId = getPersonalSpaceId(userId);
  const identities = await firestore
    .collection(COLLECTIONS.emailIdentities)
    .where('userId', '==', userId)
    .get();
  const batch = firestore.batch();
  batch.set(getDocumentRef(firestore, COLLECTIONS.accountDeletions, userId), {
    requestedAt: FieldValue.serverTimestamp(),
  });
  for (const name of ['users', 'userSettings', 'notificationPrefs', 'accessLists'] as const) {
    batch.delete(getDocumentRef(firestore, name, userId));
  }
  batch.delete(getDocumentRef(firestore, COLLECTIONS.groups, personalSpaceId));
  batch.delete(
    getDocumentRef(firestore, COLLECTIONS.memberships, createCompositeId(personalSpaceId, userId)),
  );
  for (const identity of identities.docs) batch.delete(identity.ref);
  await batch.commit();
  await getAuth().deleteUser(userId);
}
