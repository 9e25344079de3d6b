import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@streamside/domain/posts/post';
import {
  compareRequests,
  isOpenRequest,
  isRecentRequest,
} from '@streamside/domain/prayers/prayerRequests';

import { getRequestListSource } from '@/services/prayers/requestDocuments';

import {
  useCurrentRequests,
  useRequestList,
  type CurrentRequests,
  type RequestList,
} from './useRequests';
import { useSession } from '../core/appContexts';
import { useLiveQuery } from '../core/useLiveQuery';
import { useSharedGroups } from '../groups/useMyGroups';

export const REQUEST_FILTERS = ['open', 'mine', 'answered'] as const;
export type RequestFilter = (typeof REQUEST_FILTERS)[number];

export type RequestListRow =
  | { type: 'request'; key: string; request: Post }
  | { type: 'heading'; key: string; title: string }
  | { type: 'earlier'; key: 'earlier' };

interface RequestRows {
  rows: RequestListRow[];
  current: CurrentRequests;
  /** The list at the end of `rows`, whose loading state and next page the footer shows. */
  lastList: RequestList;
  isEarlierOpen: boolean;
  toggleEarlier(): void;
}

function createRows(requests: Post[]): RequestListRow[] {
  return requests.map((request) => ({ type: 'request', key: `request-${request.id}`, request }));
}

/** Reads one document, so that "Earlier" is offered only when it may hold something. */
function useHasEarlierRequests(groupIds: string[]): boolean {
  const { queryKey, cacheSchema, listen } = getRequestListSource(useSession(), groupIds, 'earlier');
  const { data } = useLiveQuery<Post[]>({
    queryKey: [...queryKey, 'first'],
    cacheSchema,
    isEnabled: groupIds.length > 0,
    listen: (observer) => listen(1, observer),
  });
  return Boolean(data?.length);
}

/** Earlier and answered requests are read only when the user asks for them. */
export function useRequestRows(filter: RequestFilter, groupId?: string): RequestRows {
  const { t } = useTranslation();
  const { userId } = useSession();
  const groups = useSharedGroups() ?? [];
  const [isEarlierOpen, setIsEarlierOpen] = useState(false);
  const current = useCurrentRequests(groupId);
  const earlier = useRequestList('earlier', groupId, filter === 'open' && isEarlierOpen);
  const answered = useRequestList('answered', groupId, filter === 'answered');
  const hasEarlier = useHasEarlierRequests(groupId ? [groupId] : groups.map(({ id }) => id));
  const state = { current, isEarlierOpen, toggleEarlier: () => setIsEarlierOpen(!isEarlierOpen) };

  if (filter === 'answered') {
    // An own request older than the last page waits for its page, so that no gap opens above it.
    const requests = answered.requests.filter(({ answeredAt }) => answeredAt !== null);
    const endIndex = answered.hasMore
      ? requests.findLastIndex(({ authorId }) => authorId !== userId) + 1
      : 0;
    return {
      ...state,
      lastList: answered,
      rows: createRows(requests.slice(0, endIndex || undefined)),
    };
  }
  if (filter === 'mine') {
    const requests = current.allRequests.filter(({ authorId }) => authorId === userId);
    const ownList = { ...current, isLoaded: true, hasMore: false };
    const [openRequests, otherRequests] = [
      requests.filter(isOpenRequest),
      requests.filter((request) => !isOpenRequest(request)),
    ];
    return { ...state, lastList: ownList, rows: createRows([...openRequests, ...otherRequests]) };
  }

  const rows = current.sections.flatMap(({ groupId: sectionId, requests }): RequestListRow[] => {
    const title = groups.find(({ id }) => id === sectionId)?.name ?? t('prayers.filters.mine');
    const heading = { type: 'heading', key: `heading-${sectionId}`, title } as const;
    return sectionId === groupId ? createRows(requests) : [heading, ...createRows(requests)];
  });
  const earlierRequests = [
    ...new Map(
      [...earlier.requests, ...current.allRequests].map((request) => [request.id, request]),
    ).values(),
  ]
    .filter((request) => isOpenRequest(request) && !isRecentRequest(request))
    .sort(compareRequests);
  if (hasEarlier || earlierRequests.length > 0) rows.push({ type: 'earlier', key: 'earlier' });
  if (isEarlierOpen) rows.push(...createRows(earlierRequests));
  return { ...state, rows, lastList: isEarlierOpen && !current.hasMore ? earlier : current };
}
