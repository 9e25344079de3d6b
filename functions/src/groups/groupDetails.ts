import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { Group } from '@streamside/domain/groups/group';
import type { GroupUpdate } from '@streamside/domain/groups/groupCallables';
import { createDirectoryDocument } from '@streamside/domain/groups/groupDirectory';

import { readGroupAsLeader } from './groupGuards';
import type { Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';

export function writeDirectoryEntry(
  firestore: Firestore,
  transaction: Transaction,
  groupId: string,
  group: Pick<Group, 'name' | 'churchName' | 'isListed'>,
): void {
  transaction.set(
    getDocumentRef(firestore, COLLECTIONS.groupDirectory, groupId),
    createDirectoryDocument(group, group.isListed),
  );
}

export function updateGroupDetails(
  caller: Caller,
  { groupId, ...changes }: GroupUpdate,
): Promise<void> {
  const { firestore } = caller;
  return firestore.runTransaction(async (transaction) => {
    const group = await readGroupAsLeader(caller, transaction, groupId);
    if (Object.keys(changes).length === 0) return;
    transaction.update(getDocumentRef(firestore, COLLECTIONS.groups, groupId), changes);
    writeDirectoryEntry(firestore, transaction, groupId, { ...group, ...changes });
  });
}
