import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import type { Group } from '@streamside/domain/groups/group';
import type { GroupTarget } from '@streamside/domain/groups/groupCallables';
import { excludeTarget } from '@streamside/domain/posts/postTargets';

import { readGroupAsLeader } from './groupGuards';
import { getInviteRef } from './inviteCodes';
import { writeAllMembershipsRemoval } from './membershipWrites';
import type { Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';
import { deleteMatches, forEachBatch } from '../core/queryBatches';
import { notifyOfGroupChange } from '../notifications/notificationWrites';

// Targets are not validated, so that no malformed post can stop a cleanup.
const TARGET_FIELDS = ['authorId', 'targetGroupIds'];

/**
 * Revokes all access to a shared group and sets `deletedAt`, whose trigger runs `cleanUpGroup`.
 * It only writes. The access list of each of `group.memberIds` must exist.
 */
export function writeGroupDeletion(
  firestore: Firestore,
  transaction: Transaction,
  group: Group,
): void {
  writeAllMembershipsRemoval(firestore, transaction, group);
  transaction.delete(getInviteRef(firestore, group.id));
  transaction.delete(getDocumentRef(firestore, COLLECTIONS.groupDirectory, group.id));
  transaction.update(getDocumentRef(firestore, COLLECTIONS.groups, group.id), {
    deletedAt: FieldValue.serverTimestamp(),
  });
}

export function deleteSharedGroup(caller: Caller, { groupId }: GroupTarget): Promise<void> {
  const { firestore } = caller;
  return firestore.runTransaction(async (transaction) => {
    const group = await readGroupAsLeader(caller, transaction, groupId);
    writeGroupDeletion(firestore, transaction, group);
    const recipientIds = group.memberIds.filter((memberId) => memberId !== caller.userId);
    notifyOfGroupChange(firestore, transaction, { type: 'groupDeleted', group, recipientIds });
  });
}

/** A transaction, so that it cannot undo an author's concurrent change of targets. */
function removeTarget(
  firestore: Firestore,
  postRefs: DocumentReference[],
  groupId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...postRefs, { fieldMask: TARGET_FIELDS })) {
      const targets: unknown[] = snapshot.get('targetGroupIds') ?? [];
      // The author may have deleted or retargeted the post since the query.
      if (!targets.includes(groupId)) continue;
      const targetGroupIds = targets.filter((target) => typeof target === 'string');
      transaction.update(snapshot.ref, {
        targetGroupIds: excludeTarget(targetGroupIds, groupId, String(snapshot.get('authorId'))),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}

/** Removes what remains of a deleted group. It can be interrupted at any point and run again. */
export async function cleanUpGroup(firestore: Firestore, groupId: string): Promise<void> {
  const conversationId = getGroupConversationId(groupId);
  for (const collectionName of [
    COLLECTIONS.joinRequests,
    COLLECTIONS.readingMonths,
    COLLECTIONS.reports,
    COLLECTIONS.sharingSummaries,
    COLLECTIONS.sharingWeeks,
  ]) {
    await deleteMatches(firestore.collection(collectionName).where('groupId', '==', groupId));
  }
  await forEachBatch(
    firestore
      .collection(COLLECTIONS.posts)
      .where('targetGroupIds', 'array-contains', groupId)
      .select(),
    (posts) =>
      removeTarget(
        firestore,
        posts.map(({ ref }) => ref),
        groupId,
      ),
  );
  await deleteMatches(
    firestore.collection(COLLECTIONS.readMarks).where('conversationId', '==', conversationId),
  );
  await firestore.recursiveDelete(
    getDocumentRef(firestore, COLLECTIONS.conversations, conversationId),
  );
  await getDocumentRef(firestore, COLLECTIONS.memberNames, groupId).delete();
  await getDocumentRef(firestore, COLLECTIONS.groups, groupId).delete();
}
