import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { groupSchema } from '@streamside/domain/groups/group';

import { notifyOfGroupChange } from './notificationWrites';
import { getDocumentRef, parseSnapshot } from '../core/documents';

/** Tells the leaders of `groupIds`, other than `excludedUserIds`, that a report awaits them. */
export async function notifyOfReport(
  firestore: Firestore,
  groupIds: string[],
  excludedUserIds: string[],
): Promise<void> {
  if (groupIds.length === 0) return;
  const refs = groupIds.map((groupId) => getDocumentRef(firestore, COLLECTIONS.groups, groupId));
  await firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...refs)) {
      const group = parseSnapshot(snapshot, groupSchema);
      if (!group) continue;
      const recipientIds = group.leaderIds.filter((userId) => !excludedUserIds.includes(userId));
      notifyOfGroupChange(firestore, transaction, { type: 'contentReported', group, recipientIds });
    }
  });
}
