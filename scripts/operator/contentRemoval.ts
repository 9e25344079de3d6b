import {
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  getPersonalSpaceId,
  getSharedGroupIds,
  groupSchema,
} from '@streamside/domain/groups/group';
import type { ReportSubmission, ReportTarget } from '@streamside/domain/moderation/report';

import { getDocumentRef, parseSnapshot } from '../../functions/src/core/documents';
import { notifyOfGroupChange } from '../../functions/src/notifications/notificationWrites';

const REPLACEMENT_NAME = '회원 Member';

export const REMOVAL_EFFECTS: Record<ReportTarget['type'], string> = {
  post: 'It leaves every group, and its author keeps it in their private journal.',
  comment: 'It is erased for everyone.',
  message: 'It is erased for everyone.',
  user: `Its photo and church are erased, and its name becomes "${REPLACEMENT_NAME}".`,
};

/** Null when nobody else can see the item any longer. */
function createRemovalUpdate(target: ReportTarget, item: DocumentSnapshot): DocumentData | null {
  const now = FieldValue.serverTimestamp();
  switch (target.type) {
    case 'post':
      if (getSharedGroupIds(item.get('targetGroupIds') ?? []).length === 0) return null;
      return { targetGroupIds: [getPersonalSpaceId(target.userId)], updatedAt: now };
    case 'comment':
      return item.get('deletedAt') === null ? { body: '', deletedAt: now } : null;
    case 'message':
      return item.get('erasedAt') === null
        ? { body: '', photo: null, erasedAt: now, isRemoved: true }
        : null;
    case 'user':
      return item.exists ? { displayName: REPLACEMENT_NAME, churchName: '', avatar: null } : null;
  }
}

/** Removes the item and tells its author, as a leader's removal does. Resolves to whether it did. */
export async function writeRemoval(
  firestore: Firestore,
  transaction: Transaction,
  { target, path, groupIds: [groupId] }: ReportSubmission,
): Promise<boolean> {
  const item = await transaction.get(firestore.doc(path));
  const update = createRemovalUpdate(target, item);
  if (!update) return false;
  const groupRef = groupId && getDocumentRef(firestore, COLLECTIONS.groups, groupId);
  const group = groupRef ? parseSnapshot(await transaction.get(groupRef), groupSchema) : null;

  transaction.update(item.ref, update);
  if (target.type !== 'user' && group?.memberIds.includes(target.userId)) {
    notifyOfGroupChange(firestore, transaction, {
      type: `${target.type}Removed`,
      group,
      postId: target.type === 'message' ? undefined : target.postId,
      recipientIds: [target.userId],
    });
  }
  return true;
}
