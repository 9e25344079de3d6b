import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  accessListSchema,
  groupSchema,
  isPersonalSpaceId,
  type Group,
} from '@streamside/domain/groups/group';
import { LIMITS } from '@streamside/domain/limits';

import { getDocumentRef, parseSnapshot } from '../core/documents';
import { createFailure } from '../core/failure';

/** Reads a group that is neither deleted nor a personal space. */
export async function readSharedGroup(
  firestore: Firestore,
  transaction: Transaction,
  groupId: string,
): Promise<Group> {
  if (isPersonalSpaceId(groupId)) {
    throw createFailure('personalSpace', `groupId (${groupId}) is a personal space`);
  }
  const snapshot = await transaction.get(getDocumentRef(firestore, COLLECTIONS.groups, groupId));
  const group = parseSnapshot(snapshot, groupSchema);
  if (!group || group.deletedAt !== null) {
    throw createFailure('groupNotFound', `groupId (${groupId}) matches no group`);
  }
  return group;
}

export async function assertBelowGroupLimit(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const ref = getDocumentRef(firestore, COLLECTIONS.accessLists, userId);
  const accessList = parseSnapshot(await transaction.get(ref), accessListSchema);
  if (!accessList) throw createFailure('accountMissing', `userId (${userId}) has no account`);
  const groupCount = accessList.groupIds.filter((groupId) => !isPersonalSpaceId(groupId)).length;
  if (groupCount >= LIMITS.joinedGroupCount) {
    throw createFailure('groupLimitReached', `groupCount (${groupCount}) is at the limit`);
  }
}

export function assertBelowMemberLimit({ memberIds }: Group): void {
  if (memberIds.length >= LIMITS.groupMemberCount) {
    throw createFailure('groupFull', `memberCount (${memberIds.length}) is at the limit`);
  }
}
