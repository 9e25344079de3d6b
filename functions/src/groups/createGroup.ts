import { randomUUID } from 'node:crypto';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { NewGroup } from '@streamside/domain/groups/groupCallables';

import { updateGroupDetails, writeDirectoryEntry } from './groupDetails';
import { assertBelowGroupLimit } from './groupGuards';
import { generateUniqueInviteCode, getInviteRef } from './inviteCodes';
import { writeNewGroup } from './membershipWrites';
import type { Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';
import { hashText } from '../core/hash';

const GROUP_ID_LENGTH = 24;

/** A hash, so that a retry gets the same id and no caller can choose an id. */
function deriveGroupId(userId: string, requestId: string = randomUUID()): string {
  return hashText(`${userId}/${requestId}`).slice(0, GROUP_ID_LENGTH);
}

/** A repeated call applies its details to the group that the first call created. */
export async function createSharedGroup(
  caller: Caller,
  { requestId, isListed = true, ...texts }: NewGroup,
  groupId: string = deriveGroupId(caller.userId, requestId),
): Promise<{ groupId: string }> {
  const { firestore, userId } = caller;
  const details = { ...texts, isListed };
  const inviteCode = await generateUniqueInviteCode(firestore);
  const isCreated = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getDocumentRef(firestore, COLLECTIONS.groups, groupId));
    if (snapshot.exists) return false;
    await assertBelowGroupLimit(firestore, transaction, userId);
    writeNewGroup(firestore, transaction, { ...details, id: groupId, ownerId: userId });
    writeDirectoryEntry(firestore, transaction, groupId, details);
    transaction.create(getInviteRef(firestore, groupId), { inviteCode, removedUserIds: [] });
    return true;
  });
  if (!isCreated) await updateGroupDetails(caller, { ...details, groupId });
  return { groupId };
}
