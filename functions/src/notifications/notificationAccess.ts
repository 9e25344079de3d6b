import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { accessListSchema } from '@streamside/domain/groups/group';
import {
  activityNotificationSchema,
  isKeptWithoutMembership,
  type ActivityNotification,
} from '@streamside/domain/notifications/activityNotification';
import { postRecordSchema, type Post, type PostRecord } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { getDocumentRef, parseSnapshot } from '../core/documents';

/** The group whose membership lets the recipient see a notification; null on their own post. */
type NotificationAccess = Pick<ActivityNotification, 'groupId'>;

/** Null unless the post is published to a group. */
export function toSharedPost(record: PostRecord | null): Post | null {
  return record?.status === 'published' && !isPrivatePost(record) ? record : null;
}

export function parseSharedPost(snapshot: DocumentSnapshot): Post | null {
  return toSharedPost(parseSnapshot(snapshot, postRecordSchema));
}

async function readSharedPost(firestore: Firestore, postId: string): Promise<Post | null> {
  return parseSharedPost(await getDocumentRef(firestore, COLLECTIONS.posts, postId).get());
}

/** Returns null when the recipient may not see the notification, or has no account. */
export function findAccess(
  notification: Pick<ActivityNotification, 'type' | 'recipientId' | 'postId' | 'groupId'>,
  accessListSnapshot: DocumentSnapshot | undefined,
  sharedPost: Post | null,
): NotificationAccess | null {
  const groupIds = parseSnapshot(accessListSnapshot, accessListSchema)?.groupIds;
  if (!groupIds) return null;
  if (isKeptWithoutMembership(notification.type)) return { groupId: notification.groupId };
  if (notification.postId !== null) {
    if (!sharedPost) return null;
    if (notification.type === 'prayerAnswered' && sharedPost.answeredAt === null) return null;
    if (sharedPost.authorId === notification.recipientId) return { groupId: null };
  }
  const candidateIds = sharedPost?.targetGroupIds ?? [notification.groupId];
  const groupId = groupIds.find((id) => candidateIds.includes(id));
  return groupId ? { groupId } : null;
}

export function queryVisibleNotifications(firestore: Firestore): Query {
  return firestore.collection(COLLECTIONS.notifications).where('isHidden', '==', false);
}

async function readByKey<Value>(
  keys: string[],
  read: (key: string) => Promise<Value>,
): Promise<Map<string, Value>> {
  const uniqueKeys = [...new Set(keys)];
  return new Map(await Promise.all(uniqueKeys.map(async (key) => [key, await read(key)] as const)));
}

/** Hides each notification of `query` that its recipient may no longer see. */
async function recheckAccess(firestore: Firestore, query: Query): Promise<void> {
  const notifications = (await query.get()).docs.flatMap(
    (snapshot) => parseSnapshot(snapshot, activityNotificationSchema) ?? [],
  );
  const [accessLists, posts] = await Promise.all([
    readByKey(
      notifications.map(({ recipientId }) => recipientId),
      (userId) => getDocumentRef(firestore, COLLECTIONS.accessLists, userId).get(),
    ),
    readByKey(
      notifications.flatMap(({ postId }) => postId ?? []),
      (postId) => readSharedPost(firestore, postId),
    ),
  ]);

  const writer = firestore.bulkWriter();
  const writes = notifications.flatMap((notification) => {
    const { id, recipientId, postId, groupId } = notification;
    const post = postId === null ? null : (posts.get(postId) ?? null);
    const access = findAccess(notification, accessLists.get(recipientId), post);
    if (access?.groupId === groupId) return [];
    const ref = getDocumentRef(firestore, COLLECTIONS.notifications, id);
    return writer.update(ref, access ?? { isHidden: true });
  });
  await Promise.all([...writes, writer.close()]);
}

export function recheckPostAccess(firestore: Firestore, postId: string): Promise<void> {
  const query = queryVisibleNotifications(firestore).where('postId', '==', postId);
  return recheckAccess(firestore, query);
}

export function recheckGroupAccess(
  firestore: Firestore,
  groupId: string,
  recipientId: string,
): Promise<void> {
  const query = queryVisibleNotifications(firestore)
    .where('recipientId', '==', recipientId)
    .where('groupId', '==', groupId);
  return recheckAccess(firestore, query);
}
