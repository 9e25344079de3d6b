import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  accessListSchema,
  groupSchema,
  isLastLeader,
  type Group,
} from '@streamside/domain/groups/group';

import { getEmailRateLimitKey } from './emailCodeLimits';
import { emailIdentitySchema, queryEmailIdentity } from './emailIdentities';
import type { Caller } from '../core/callable';
import { getDocumentRef, parseSnapshot } from '../core/documents';
import { getRateLimitRef } from '../core/rateLimit';
import { writeGroupDeletion } from '../groups/deleteGroup';
import { writeMembershipChange } from '../groups/membershipWrites';
import { notifyOfGroupChange } from '../notifications/notificationWrites';

const COLLECTIONS_KEYED_BY_USER = [
  COLLECTIONS.accessLists,
  COLLECTIONS.activitySummaries,
  COLLECTIONS.notificationPrefs,
  COLLECTIONS.readStates,
  COLLECTIONS.users,
  COLLECTIONS.userSettings,
];

function writeGroupExit(
  { firestore, userId }: Caller,
  transaction: Transaction,
  group: Group,
): void {
  const groupId = group.id;
  const groupRef = getDocumentRef(firestore, COLLECTIONS.groups, groupId);
  const longestStandingId = group.memberIds.find((memberId) => memberId !== userId);
  if (!group.isPersonal && longestStandingId === undefined) {
    writeGroupDeletion(firestore, transaction, group);
    return;
  }

  writeMembershipChange(firestore, transaction, { groupId, userId }, { type: 'remove' });
  if (longestStandingId === undefined) {
    transaction.delete(groupRef);
    return;
  }
  if (isLastLeader(group, userId)) {
    const successor = { groupId, userId: longestStandingId };
    writeMembershipChange(firestore, transaction, successor, { type: 'promote' });
    notifyOfGroupChange(firestore, transaction, {
      type: 'groupInherited',
      group,
      recipientIds: [longestStandingId],
    });
  }
  if (group.ownerId === userId) {
    const ownerId = group.leaderIds.find((leaderId) => leaderId !== userId) ?? longestStandingId;
    transaction.update(groupRef, { ownerId });
  }
}

/**
 * Revokes all of the user's access in one transaction, frees their email address, and writes the
 * marker whose trigger erases their content. Does nothing if the marker exists.
 */
export async function closeAccount(caller: Caller): Promise<void> {
  const { firestore, userId } = caller;
  const markerRef = getDocumentRef(firestore, COLLECTIONS.accountDeletions, userId);
  const accessListRef = getDocumentRef(firestore, COLLECTIONS.accessLists, userId);
  const identities = await queryEmailIdentity(caller).get();

  await firestore.runTransaction(async (transaction) => {
    const [marker, accessList] = await transaction.getAll(markerRef, accessListRef);
    if (marker?.exists) return;
    const groupRefs = (parseSnapshot(accessList, accessListSchema)?.groupIds ?? []).map((groupId) =>
      getDocumentRef(firestore, COLLECTIONS.groups, groupId),
    );
    const groupSnapshots = groupRefs.length > 0 ? await transaction.getAll(...groupRefs) : [];

    for (const snapshot of groupSnapshots) {
      const group = parseSnapshot(snapshot, groupSchema);
      if (group) writeGroupExit(caller, transaction, group);
    }
    for (const identity of identities.docs) {
      const { email } = emailIdentitySchema.parse(identity.data());
      transaction.delete(identity.ref);
      transaction.delete(getRateLimitRef(firestore, getEmailRateLimitKey(email)));
    }
    for (const collectionName of COLLECTIONS_KEYED_BY_USER) {
      transaction.delete(getDocumentRef(firestore, collectionName, userId));
    }
    transaction.create(markerRef, { requestedAt: FieldValue.serverTimestamp() });
  });
}
