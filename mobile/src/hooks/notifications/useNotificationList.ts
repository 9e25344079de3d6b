import { useMemo, useState } from 'react';

import type { ActivityNotification } from '@streamside/domain/notifications/activityNotification';
import {
  groupNotifications,
  type NotificationGroup,
} from '@streamside/domain/notifications/notificationGroups';

import { listenToNotifications } from '@/services/notifications/notificationDocuments';

import {
  notificationListSchema,
  useMarkNotificationsAsRead,
  useUnreadNotifications,
} from './useUnreadNotifications';
import { useSession } from '../core/appContexts';
import { useLiveList, type LiveList } from '../core/useLiveList';
import { useBlockedUserIds } from '../profiles/useRelationships';

const FIRST_PAGE_SIZE = 40;

export interface NotificationList extends Omit<LiveList<ActivityNotification>, 'items'> {
  /** Undefined while loading. */
  groups: NotificationGroup[] | undefined;
}

/** Showing the list marks everything as read. What was unread counts as new until it closes. */
export function useNotificationList(): NotificationList {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const { items, ...list } = useLiveList({
    queryKey: ['notifications', 'newest'],
    cacheSchema: notificationListSchema,
    firstPageSize: FIRST_PAGE_SIZE,
    listen: (maxCount, observer) => listenToNotifications(session, maxCount, observer),
  });

  const unreadNotifications = useUnreadNotifications();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  if (unreadNotifications.some(({ id }) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadNotifications.map(({ id }) => id)]));
  }
  useMarkNotificationsAsRead(items && !list.error ? unreadNotifications : []);

  const groups = useMemo(
    () =>
      items &&
      groupNotifications(
        items.filter(({ actorId }) => !blockedUserIds.includes(actorId)),
        ({ id, readAt }) => readAt === null || newIds.has(id),
      ),
    [blockedUserIds, items, newIds],
  );
  // A page that holds only blocked users has no row whose display would load the next one.
  if (groups?.length === 0) list.loadMore();
  return { ...list, groups };
}
