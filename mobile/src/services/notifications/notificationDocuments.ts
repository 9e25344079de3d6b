import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  type Query,
} from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  activityNotificationSchema,
  type ActivityNotification,
} from '@streamside/domain/notifications/activityNotification';

import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import { commitTransaction, fetchDocuments } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

const MAX_UNREAD_COUNT = 50;

function createNewestNotificationsQuery(
  { firestore, userId }: ServiceContext,
  maxCount: number,
): Query {
  return query(
    collection(firestore, COLLECTIONS.notifications),
    where('recipientId', '==', userId),
    where('isHidden', '==', false),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
}

/** Includes the notifications of actors whom the user has blocked since. */
function createUnreadNotificationsQuery(context: ServiceContext): Query {
  return query(
    createNewestNotificationsQuery(context, MAX_UNREAD_COUNT),
    where('readAt', '==', null),
  );
}

/** Newest first. */
export function listenToNotifications(
  context: ServiceContext,
  maxCount: number,
  observer: Observer<ActivityNotification[]>,
): Unsubscribe {
  const newest = createNewestNotificationsQuery(context, maxCount);
  return listenToQuery(newest, activityNotificationSchema, observer);
}

export function listenToUnreadNotifications(
  context: ServiceContext,
  observer: Observer<ActivityNotification[]>,
): Unsubscribe {
  return listenToQuery(
    createUnreadNotificationsQuery(context),
    activityNotificationSchema,
    observer,
  );
}

export function fetchUnreadNotifications(context: ServiceContext): Promise<ActivityNotification[]> {
  return fetchDocuments(createUnreadNotificationsQuery(context), activityNotificationSchema);
}

export function markNotificationsRead(
  { firestore }: ServiceContext,
  notificationIds: string[],
): Promise<void> {
  return commitTransaction(firestore, (transaction) => {
    for (const notificationId of notificationIds) {
      const ref = doc(firestore, COLLECTIONS.notifications, notificationId);
      transaction.update(ref, { readAt: serverTimestamp() });
    }
  });
}
