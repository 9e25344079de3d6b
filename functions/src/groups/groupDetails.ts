import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { GroupInput } from '@streamside/domain/groups/group';
import type { GroupTarget } from '@streamside/domain/groups/groupCallables';
import { createSearchTokens } from '@streamside/domain/groups/groupDirectory';

import { readGroupAsLeader } from './groupGuards';
import type { Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';

export function writeDirectoryEntry(
  firestore: Firestore,
  transaction: Transaction,
  groupId: string,
  { name, churchName }: GroupInput,
): void {
  transaction.set(getDocumentRef(firestore, COLLECTIONS.groupDirectory, groupId), {
    name,
    churchName,
    searchTokens: createSearchTokens({ name, churchName }),
  });
}

export function updateGroupDetails(
  caller: Caller,
  { groupId, ...details }: GroupTarget & GroupInput,
): Promise<void> {
  const { firestore } = caller;
  return firestore.runTransaction(async (transaction) => {
    await readGroupAsLeader(caller, transaction, groupId);
    transaction.update(getDocumentRef(firestore, COLLECTIONS.groups, groupId), details);
    writeDirectoryEntry(firestore, transaction, groupId, details);
  });
}
