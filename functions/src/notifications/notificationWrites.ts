import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { Group } from '@streamside/domain/groups/group';
import {
  NOTIFICATION_LIFETIME_MS,
  type ActivityNotification,
  type GroupChangeType,
} from '@streamside/domain/notifications/activityNotification';

import { getDocumentRef } from '../core/documents';

interface GroupChange {
  type: GroupChangeType;
  group: Pick<Group, 'id' | 'name'>;
  recipientIds: string[];
  /** The recipient's post, or the post of their comment. */
  postId?: string;
}

export function writeNotification(
  firestore: Firestore,
  transaction: Transaction,
  { id, createdAt, ...fields }: ActivityNotification,
): void {
  transaction.set(getDocumentRef(firestore, COLLECTIONS.notifications, id), {
    ...fields,
    createdAt: Timestamp.fromMillis(createdAt),
    expiresAt: Timestamp.fromMillis(createdAt + NOTIFICATION_LIFETIME_MS),
  });
}

/**
 * Notifies `recipientIds` within the transaction that makes the change. It only writes. A later
 * change of the same type, group and post replaces the notification with an unread one.
 */
export function notifyOfGroupChange(
  firestore: Firestore,
  transaction: Transaction,
  { type, group, recipientIds, postId }: GroupChange,
): void {
  for (const recipientId of recipientIds) {
    writeNotification(firestore, transaction, {
      id: [type, group.id, postId, recipientId].filter(Boolean).join('_'),
      type,
      recipientId,
      actorId: null,
      groupId: group.id,
      groupName: group.name,
      postId: postId ?? null,
      commentId: null,
      reactionType: null,
      createdAt: Date.now(),
      readAt: null,
      isHidden: false,
    });
  }
}
