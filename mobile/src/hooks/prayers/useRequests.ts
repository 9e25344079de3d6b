import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Post } from '@streamside/domain/posts/post';
import { canViewPost } from '@streamside/domain/posts/postTargets';
import { getPrayedKey } from '@streamside/domain/posts/readState';
import {
  compareRequests,
  isOpenRequest,
  isRecentRequest,
  splitIntoSections,
} from '@streamside/domain/prayers/prayerRequests';

import { reconcilePost } from '@/services/posts/mergeOwnPosts';
import type { OwnPosts } from '@/services/posts/ownPosts';
import { getRequestListSource, type RequestListType } from '@/services/prayers/requestDocuments';

import { useSession } from '../core/appContexts';
import { useToday } from '../core/useClock';
import { useLiveList, type LiveList } from '../core/useLiveList';
import { useSharedGroups } from '../groups/useMyGroups';
import { useVisibleItems } from '../moderation/useVisibility';
import { useOwnPosts } from '../posts/useOwnPosts';

const FIRST_PAGE_SIZES: Record<RequestListType, number> = {
  recent: 100,
  earlier: 20,
  answered: 20,
};

export interface RequestList extends Omit<LiveList<Post>, 'items'> {
  /** Latest first. */
  requests: Post[];
  isLoaded: boolean;
}

function useSharedGroupIds(groupId?: string): string[] | undefined {
  const groups = useSharedGroups();
  return useMemo(
    () =>
      groups
        ?.map(({ id }) => id)
        .filter((id) => groupId === undefined || id === groupId)
        .sort(),
    [groupId, groups],
  );
}

function mergeOwnRequests(
  fetchedPosts: Post[],
  { postsById, publishedPosts, pendingChanges }: OwnPosts,
): Post[] {
  const fetchedIds = new Set(fetchedPosts.map(({ id }) => id));
  return [
    ...fetchedPosts.flatMap(
      (post) => reconcilePost(post, postsById[post.id], pendingChanges.has(post.id)) ?? [],
    ),
    ...publishedPosts.filter(({ id, category }) => category === 'prayer' && !fetchedIds.has(id)),
  ];
}

/**
 * The requests of one list from the user's groups, with all of the user's own. A caller selects
 * among them. With `groupId`, only those shared with that group.
 */
export function useRequestList(
  type: RequestListType,
  groupId?: string,
  isEnabled = true,
): RequestList {
  const session = useSession();
  // Every screen shares the one listener for recent requests, which the Feed keeps open.
  const groupIds = useSharedGroupIds(type === 'recent' ? undefined : groupId);
  const hasGroups = Boolean(groupIds?.length);
  const { items, ...list } = useLiveList({
    ...getRequestListSource(session, groupIds ?? [], type),
    firstPageSize: FIRST_PAGE_SIZES[type],
    isEnabled: isEnabled && hasGroups,
  });
  const ownPosts = useOwnPosts((state) => state);

  const requests = useVisibleItems(
    useMemo(
      () =>
        mergeOwnRequests(items ?? [], ownPosts)
          .filter((request) => canViewPost(request, session.userId, groupIds ?? []))
          .filter(({ targetGroupIds }) => groupId === undefined || targetGroupIds.includes(groupId))
          .sort(compareRequests),
      [groupId, groupIds, items, ownPosts, session.userId],
    ),
    'authorId',
  );
  return { ...list, requests, isLoaded: hasGroups ? items !== undefined : groupIds !== undefined };
}

/** Returns a predicate for the requests that the user prayed for today. */
export function useIsPrayedToday(): (request: Post) => boolean {
  const today = useToday();
  const prayedKeys = useStore(useSession().readState.state, (state) => state?.prayedKeys);
  return (request) => prayedKeys?.includes(getPrayedKey(today, request.id)) ?? false;
}

export interface CurrentRequests extends RequestList {
  /** Everything that the list holds: the user's answered, archived and older requests too. */
  allRequests: Post[];
  /** Those of `requests` that the user has not prayed for today. */
  remainingRequests: Post[];
}

/** The open requests of the last 30 days, in the order in which they are listed and prayed for. */
export function useCurrentRequests(groupId?: string): CurrentRequests {
  const { userId } = useSession();
  const groups = useSharedGroups();
  const list = useRequestList('recent', groupId);
  const isPrayedToday = useIsPrayedToday();

  const sections = splitIntoSections(
    list.requests.filter((request) => isOpenRequest(request) && isRecentRequest(request)),
    groupId ? [groupId] : (groups ?? []).map(({ id }) => id),
    userId,
  );
  const requests = sections.flatMap((section) => section.requests);
  return {
    ...list,
    requests,
    allRequests: list.requests,
    remainingRequests: requests.filter((request) => !isPrayedToday(request)),
  };
}
