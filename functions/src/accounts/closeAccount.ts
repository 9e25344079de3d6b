import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { groupSchema, isLastLeader, type Group } from '@streamside/domain/groups/group';

import { getEmailRateLimitKey } from '../auth/emailCodeLimits';
import { emailIdentitySchema, queryEmailIdentity } from '../auth/emailIdentities';
import type { Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';
import { getRateLimitRef } from '../core/rateLimit';
import { writeGroupDeletion } from '../groups/deleteGroup';
import { writeMembershipChange } from '../groups/membershipWrites';

const COLLECTIONS_KEYED_BY_USER = [
  COLLECTIONS.accessLists,
  COLLECTIONS.activitySummaries,
  COLLECTIONS.notificationPrefs,
  COLLECTIONS.users,
  COLLECTIONS.userSettings,
];

function writeGroupExit({ firestore, userId }: Caller, transaction: Transaction, group: Group) {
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
export function closeAccount(caller: Caller): Promise<void> {
  const { firestore, userId } = caller;
  const markerRef = getDocumentRef(firestore, COLLECTIONS.accountDeletions, userId);
  const groupsQuery = firestore
    .collection(COLLECTIONS.groups)
    .where('memberIds', 'array-contains', userId);

  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(markerRef)).exists) return;
    const groups = await transaction.get(groupsQuery);
    const identities = await transaction.get(queryEmailIdentity(caller));

    for (const group of groups.docs) {
      writeGroupExit(caller, transaction, groupSchema.parse({ ...group.data(), id: group.id }));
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
