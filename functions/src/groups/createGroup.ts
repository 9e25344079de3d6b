import { COLLECTIONS } from '@streamside/domain/collections';
import type { GroupInput } from '@streamside/domain/groups/group';

import { assertBelowGroupLimit } from './groupGuards';
import { generateUniqueInviteCode } from './inviteCodes';
import { writeNewGroup } from './membershipWrites';
import type { Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';

export async function createSharedGroup(
  { firestore, userId }: Caller,
  input: GroupInput,
  groupId: string = firestore.collection(COLLECTIONS.groups).doc().id,
): Promise<{ groupId: string }> {
  await firestore.runTransaction(async (transaction) => {
    await assertBelowGroupLimit(firestore, transaction, userId);
    const inviteCode = await generateUniqueInviteCode(firestore, transaction);
    writeNewGroup(firestore, transaction, { ...input, id: groupId, ownerId: userId });
    transaction.create(getDocumentRef(firestore, COLLECTIONS.groupInvites, groupId), {
      inviteCode,
      removedUserIds: [],
    });
  });
  return { groupId };
}
