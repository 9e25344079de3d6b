import { useEffect } from 'react';

import type { ActivityNotification } from '@streamside/domain/notifications/activityNotification';

import { isNetworkError, isPermissionDenied } from '@/services/firebase/errors';
import {
  getUnreadNotificationsSource,
  markNotificationsRead,
} from '@/services/notifications/notificationDocuments';

import { useSession } from '../core/appContexts';
import { useIsOnline } from '../core/useIsOnline';
import { useIsScreenVisible } from '../core/useIsScreenVisible';
import { useLiveQuery } from '../core/useLiveQuery';

const NO_NOTIFICATIONS: ActivityNotification[] = [];

export function useUnreadNotifications(): ActivityNotification[] {
  return useLiveQuery(getUnreadNotificationsSource(useSession())).data ?? NO_NOTIFICATIONS;
}

/** Marks `notifications` as read while the screen is focused and the device is online. */
export function useMarkNotificationsAsRead(notifications: ActivityNotification[]): void {
  const session = useSession();
  const isFocused = useIsScreenVisible();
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

/** Marks the notifications of one comment as read, or with a null `commentId`, the post's own. */
export function useMarkSubjectAsRead(postId: string, commentId: string | null): void {
  useMarkNotificationsAsRead(
    useUnreadNotifications().filter(
      (unread) => unread.postId === postId && unread.commentId === commentId,
    ),
  );
}
