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
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  activityNotificationSchema,
  type ActivityNotification,
} from '@streamside/domain/notifications/activityNotification';

import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import { commitTransaction, fetchDocuments } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

const MAX_UNREAD_COUNT = 50;

function createNewestNotificationsQuery({ firestore, userId }: ServiceContext): Query {
  return query(
    collection(firestore, COLLECTIONS.notifications),
    where('recipientId', '==', userId),
    where('isHidden', '==', false),
    orderBy('createdAt', 'desc'),
  );
}

/** Includes the notifications of actors whom the user has blocked since. */
function createUnreadNotificationsQuery(context: ServiceContext): Query {
  return query(
    createNewestNotificationsQuery(context),
    where('readAt', '==', null),
    limit(MAX_UNREAD_COUNT),
  );
}

/** Newest first. */
export function listenToNotifications(
  context: ServiceContext,
  maxCount: number,
  observer: Observer<ActivityNotification[]>,
): Unsubscribe {
  const newest = createNewestNotificationsQuery(context);
  return listenToQuery(newest, activityNotificationSchema, observer, maxCount);
}

export function getUnreadNotificationsSource(context: ServiceContext) {
  return {
    queryKey: ['notifications', 'unread'],
    cacheSchema: z.array(activityNotificationSchema),
    listen: (observer: Observer<ActivityNotification[]>) =>
      listenToQuery(createUnreadNotificationsQuery(context), activityNotificationSchema, observer),
  };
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
