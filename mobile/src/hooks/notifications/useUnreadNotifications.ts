import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { z } from 'zod';

import {
  activityNotificationSchema,
  type ActivityNotification,
} from '@streamside/domain/notifications/activityNotification';

import { isNetworkError, isPermissionDenied } from '@/services/firebase/errors';
import {
  listenToUnreadNotifications,
  markNotificationsRead,
} from '@/services/notifications/notificationDocuments';

import { useSession } from '../core/appContexts';
import { useIsOnline } from '../core/useIsOnline';
import { useLiveQuery } from '../core/useLiveQuery';

export const notificationListSchema = z.array(activityNotificationSchema);

const NO_NOTIFICATIONS: ActivityNotification[] = [];

/** Firestore serves every component that uses this from one listener. */
export function useUnreadNotifications(): ActivityNotification[] {
  const session = useSession();
  const { data } = useLiveQuery({
    queryKey: ['notifications', 'unread'],
    cacheSchema: notificationListSchema,
    listen: (observer) => listenToUnreadNotifications(session, observer),
  });
  return data ?? NO_NOTIFICATIONS;
}

/** Marks `notifications` as read while the screen is focused and the device is online. */
export function useMarkNotificationsAsRead(notifications: ActivityNotification[]): void {
  const session = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const joinedIds = notifications.map(({ id }) => id).join();

  useEffect(() => {
    if (!isFocused || !isOnline || joinedIds === '') return;
    // After a failure they stay unread until the next visit. A denial means that one of them was
    // deleted, with its actor's account, after it was cached.
    markNotificationsRead(session, joinedIds.split(',')).catch((error) => {
      if (isNetworkError(error) || isPermissionDenied(error) || session.isDisposed()) return;
      session.dependencies.errorReporter.reportError(error);
    });
  }, [isFocused, isOnline, joinedIds, session]);
}

/** Marks the unread notifications of `postId` as read. */
export function useMarkPostAsRead(postId: string): void {
  useMarkNotificationsAsRead(useUnreadNotifications().filter((unread) => unread.postId === postId));
}
