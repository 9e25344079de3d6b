import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import {
  activityNotificationSchema,
  type ActivityNotification,
  type UserActivityType,
} from '@streamside/domain/notifications/activityNotification';
import type { Post } from '@streamside/domain/posts/post';

import { findAccess, parseSharedPost } from './notificationAccess';
import { writeNotification } from './notificationWrites';
import { getDocumentRef, parseSnapshot } from '../core/documents';

const RECIPIENTS_PER_TRANSACTION = 100;

// Older activity (imported or restored) creates no notification.
const MAX_ACTIVITY_AGE_MS = 3 * 24 * 60 * 60_000;

/** Something that a user did, and who is told of it. */
export interface Activity extends Partial<
  Pick<ActivityNotification, 'commentId' | 'groupId' | 'reactionType'>
> {
  type: UserActivityType;
  actorId: string;
  createdAt: number;
  recipientIds: string[];
  /** Resolves to false once the action is undone, which hides its notifications. */
  isActive?(transaction: Transaction): Promise<boolean>;
}

function isRecent(timeMs: number): boolean {
  return Date.now() - timeMs < MAX_ACTIVITY_AGE_MS;
}

function createNotification(
  { type, actorId, createdAt, commentId = null, groupId = null, reactionType = null }: Activity,
  postId: string | null,
  recipientId: string,
): ActivityNotification {
  const idParts = [type, postId ?? groupId, commentId, reactionType, actorId, recipientId];
  return {
    id: idParts.filter((part) => part !== null).join('_'),
    type,
    actorId,
    recipientId,
    postId,
    commentId,
    groupId,
    groupName: null,
    reactionType,
    createdAt,
    readAt: null,
    isHidden: false,
  };
}

async function writeNotifications(
  firestore: Firestore,
  transaction: Transaction,
  activity: Activity,
  post: Post | null,
): Promise<void> {
  const { actorId, recipientIds } = activity;
  const notifications = recipientIds.map((id) =>
    createNotification(activity, post?.id ?? null, id),
  );
  const [actorAccessList, ...snapshots] = await transaction.getAll(
    getDocumentRef(firestore, COLLECTIONS.accessLists, actorId),
    ...notifications.flatMap(({ id, recipientId }) => [
      getDocumentRef(firestore, COLLECTIONS.notifications, id),
      getDocumentRef(firestore, COLLECTIONS.accessLists, recipientId),
      getDocumentRef(firestore, COLLECTIONS.blocks, createCompositeId(recipientId, actorId)),
    ]),
  );
  const isActive = actorAccessList?.exists && ((await activity.isActive?.(transaction)) ?? true);

  for (const notification of notifications) {
    const [storedSnapshot, accessList, block] = snapshots.splice(0, 3);
    const stored = parseSnapshot(storedSnapshot, activityNotificationSchema);
    const access = isActive && !block?.exists ? findAccess(notification, accessList, post) : null;
    const ref = getDocumentRef(firestore, COLLECTIONS.notifications, notification.id);
    // A repeated reaction notifies once; a later request, joining or answer is new.
    const isNew =
      !stored || (activity.type !== 'reaction' && activity.createdAt > stored.createdAt);

    if (access && isNew && isRecent(notification.createdAt)) {
      writeNotification(firestore, transaction, { ...notification, ...access });
    } else if (stored && stored.isHidden !== (access === null)) {
      transaction.update(ref, { ...access, isHidden: access === null });
    }
  }
}

/** Creates, hides or unhides the notifications of `activity`. Idempotent. */
export async function fanOutActivity(
  firestore: Firestore,
  activity: Activity,
  post: Post | null = null,
): Promise<void> {
  const remainingIds = [...new Set(activity.recipientIds)].filter((id) => id !== activity.actorId);
  while (remainingIds.length > 0) {
    const recipientIds = remainingIds.splice(0, RECIPIENTS_PER_TRANSACTION);
    await firestore.runTransaction((transaction) =>
      writeNotifications(firestore, transaction, { ...activity, recipientIds }, post),
    );
  }
}

/** Does nothing unless the post is shared with a group. `snapshot` comes from `runPostTask`. */
export async function fanOutPostActivities(
  snapshot: DocumentSnapshot,
  listActivities: (post: Post) => Promise<Activity[]>,
): Promise<void> {
  const post = parseSharedPost(snapshot);
  if (!post) return;
  for (const activity of await listActivities(post))
    await fanOutActivity(snapshot.ref.firestore, activity, post);
}
