import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import {
  activityNotificationSchema,
  type ActivityNotification,
} from '@streamside/domain/notifications/activityNotification';
import {
  groupNotifications,
  type NotificationGroup,
} from '@streamside/domain/notifications/notificationGroups';

import { listenToNotifications } from '@/services/notifications/notificationDocuments';
import {
  getExcerptQuery,
  getPostExcerpt,
  type ExcerptSource,
} from '@/services/notifications/notificationExcerpt';
import { findCachedPost } from '@/services/posts/postCache';

import { useMarkNotificationsAsRead, useUnreadNotifications } from './useUnreadNotifications';
import { useSession } from '../core/appContexts';
import { useLiveList, type LiveList } from '../core/useLiveList';
import { useVisibleItems } from '../moderation/useVisibility';
import { useOwnPosts } from '../posts/useOwnPosts';

const FIRST_PAGE_SIZE = 15;

export interface NotificationList extends Omit<LiveList<ActivityNotification>, 'items'> {
  /** Undefined while loading. */
  groups: NotificationGroup[] | undefined;
}

/** Showing the list marks everything as read. What was unread counts as new until it closes. */
export function useNotificationList(): NotificationList {
  const session = useSession();

  const { items, ...list } = useLiveList({
    queryKey: ['notifications', 'newest'],
    cacheSchema: z.array(activityNotificationSchema),
    firstPageSize: FIRST_PAGE_SIZE,
    listen: (maxCount, observer) => listenToNotifications(session, maxCount, observer),
  });

  const unreadNotifications = useUnreadNotifications();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  if (unreadNotifications.some(({ id }) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadNotifications.map(({ id }) => id)]));
  }
  useMarkNotificationsAsRead(items && !list.error ? unreadNotifications : []);

  const visibleItems = useVisibleItems(items ?? [], 'actorId');
  const groups =
    items &&
    groupNotifications(visibleItems, ({ id, readAt }) => readAt === null || newIds.has(id));

  // A page that holds only blocked users has no row whose display would load the next one.
  const { loadMore } = list;
  useEffect(() => {
    if (visibleItems.length === 0) loadMore();
  });
  return { ...list, groups };
}

/** Empty while loading. A post that is already cached costs no read. */
export function useNotificationExcerpt(source: ExcerptSource): string {
  const { postId, commentId } = source;
  const session = useSession();
  const ownPost = useOwnPosts(({ postsById }) => postsById[postId]);
  const localPost = commentId === null && (ownPost ?? findCachedPost(session.queryClient, postId));
  const { data } = useQuery({
    ...getExcerptQuery(session, source),
    enabled: !localPost,
  });
  return localPost ? getPostExcerpt(localPost) : (data ?? '');
}
