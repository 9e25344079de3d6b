import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import {
  accessListSchema,
  isPersonalSpaceId,
  type Membership,
} from '@streamside/domain/groups/group';

import { getDocumentRef, parseSnapshot } from '../core/documents';

/** Lists the user's current name, or none if they are no member. Idempotent. */
export async function syncMemberName(
  firestore: Firestore,
  { groupId, userId }: Pick<Membership, 'groupId' | 'userId'>,
): Promise<void> {
  if (isPersonalSpaceId(groupId)) return;
  const namesRef = getDocumentRef(firestore, COLLECTIONS.memberNames, groupId);
  await firestore.runTransaction(async (transaction) => {
    const [membership, profile] = await transaction.getAll(
      getDocumentRef(firestore, COLLECTIONS.memberships, createCompositeId(groupId, userId)),
      getDocumentRef(firestore, COLLECTIONS.users, userId),
    );
    const name = membership?.exists ? profile?.get('displayName') : undefined;
    // Only a removal reads the list, so that simultaneous joins do not lock each other out.
    if (name === undefined && !(await transaction.get(namesRef)).exists) return;
    transaction.set(
      namesRef,
      { namesByUserId: { [userId]: name ?? FieldValue.delete() } },
      { merge: true },
    );
  });
}

export async function syncNameInAllGroups(firestore: Firestore, userId: string): Promise<void> {
  const accessList = await getDocumentRef(firestore, COLLECTIONS.accessLists, userId).get();
  const groupIds = parseSnapshot(accessList, accessListSchema)?.groupIds ?? [];
  for (const groupId of groupIds) await syncMemberName(firestore, { groupId, userId });
}
