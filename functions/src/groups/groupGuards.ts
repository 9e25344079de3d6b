import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  accessListSchema,
  getSharedGroupIds,
  groupSchema,
  isPersonalSpaceId,
  type Group,
} from '@streamside/domain/groups/group';
import { LIMITS } from '@streamside/domain/limits';

import type { Caller } from '../core/callable';
import { getDocumentRef, parseSnapshot } from '../core/documents';
import { createFailure } from '../core/failure';

export function assertNotPersonalSpace(groupId: string): void {
  if (isPersonalSpaceId(groupId)) {
    throw createFailure('personalSpace', `groupId (${groupId}) is a personal space`);
  }
}

/** Reads a group that is neither deleted nor a personal space. */
export async function readSharedGroup(
  firestore: Firestore,
  transaction: Transaction,
  groupId: string,
): Promise<Group> {
  assertNotPersonalSpace(groupId);
  const snapshot = await transaction.get(getDocumentRef(firestore, COLLECTIONS.groups, groupId));
  const group = parseSnapshot(snapshot, groupSchema);
  if (!group || group.deletedAt !== null) {
    throw createFailure('groupNotFound', `groupId (${groupId}) matches no group`);
  }
  return group;
}

/** Reads a shared group for an action that only its leaders may take. */
export async function readGroupAsLeader(
  { firestore, userId }: Caller,
  transaction: Transaction,
  groupId: string,
): Promise<Group> {
  const group = await readSharedGroup(firestore, transaction, groupId);
  if (!group.leaderIds.includes(userId)) {
    throw createFailure('notLeader', `userId (${userId}) does not lead groupId (${groupId})`);
  }
  return group;
}

/** The refusal is worded for the caller, who may be a leader deciding on another user. */
const REASONS_BY_SUBJECT = {
  caller: { missing: 'accountMissing', atLimit: 'groupLimitReached' },
  requester: { missing: 'userUnavailable', atLimit: 'requesterGroupLimitReached' },
} as const;

export async function assertBelowGroupLimit(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  subject: keyof typeof REASONS_BY_SUBJECT = 'caller',
): Promise<void> {
  const reasons = REASONS_BY_SUBJECT[subject];
  const ref = getDocumentRef(firestore, COLLECTIONS.accessLists, userId);
  const accessList = parseSnapshot(await transaction.get(ref), accessListSchema);
  if (!accessList) throw createFailure(reasons.missing, `userId (${userId}) has no account`);
  const groupCount = getSharedGroupIds(accessList.groupIds).length;
  if (groupCount >= LIMITS.joinedGroupCount) {
    throw createFailure(reasons.atLimit, `groupCount (${groupCount}) is at the limit`);
  }
}

export function assertBelowMemberLimit({ memberIds }: Group): void {
  if (memberIds.length >= LIMITS.groupMemberCount) {
    throw createFailure('groupFull', `memberCount (${memberIds.length}) is at the limit`);
  }
}
