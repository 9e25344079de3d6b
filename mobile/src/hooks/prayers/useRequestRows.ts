import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@streamside/domain/posts/post';
import {
  compareRequests,
  isOpenRequest,
  isRecentRequest,
  splitIntoSections,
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

// This many of the user's own older requests stay outside "Earlier", with a status prompt.
const MAX_STATUS_PROMPT_COUNT = 3;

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

function selectOwnRequests({ allRequests }: CurrentRequests, userId: string): Post[] {
  const requests = allRequests.filter(({ authorId }) => authorId === userId);
  return [...requests.filter(isOpenRequest), ...requests.filter((post) => !isOpenRequest(post))];
}

/** An own request older than the last page waits for its page, so that no gap opens above it. */
function selectAnsweredRequests({ requests, hasMore }: RequestList, userId: string): Post[] {
  const answered = requests.filter(({ answeredAt }) => answeredAt !== null);
  const lastIndex = answered.findLastIndex(({ authorId }) => authorId !== userId);
  return hasMore && lastIndex >= 0 ? answered.slice(0, lastIndex + 1) : answered;
}

/** The recent list also holds older requests: the user's own, and any that were edited lately. */
function selectOlderRequests({ allRequests }: CurrentRequests, earlier: RequestList): Post[] {
  const requestsById = new Map(
    [...earlier.requests, ...allRequests].map((post) => [post.id, post]),
  );
  return [...requestsById.values()]
    .filter((request) => isOpenRequest(request) && !isRecentRequest(request))
    .sort(compareRequests);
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
  const groupIds = groupId ? [groupId] : groups.map(({ id }) => id);
  const hasEarlier = useHasEarlierRequests(groupIds);
  const state = { current, isEarlierOpen, toggleEarlier: () => setIsEarlierOpen(!isEarlierOpen) };

  if (filter === 'answered') {
    return {
      ...state,
      lastList: answered,
      rows: createRows(selectAnsweredRequests(answered, userId)),
    };
  }
  if (filter === 'mine') {
    const lastList = { ...current, isLoaded: true, hasMore: false };
    return { ...state, lastList, rows: createRows(selectOwnRequests(current, userId)) };
  }

  const olderRequests = selectOlderRequests(current, earlier);
  const promptedRequests = olderRequests
    .filter(({ authorId }) => authorId === userId)
    .slice(0, MAX_STATUS_PROMPT_COUNT);
  const collapsedRequests = olderRequests.filter((request) => !promptedRequests.includes(request));
  const sections = splitIntoSections([...current.requests, ...promptedRequests], groupIds, userId);
  const rows = sections.flatMap(({ groupId: sectionId, requests }): RequestListRow[] => {
    const title = groups.find(({ id }) => id === sectionId)?.name ?? t('prayers.filters.mine');
    const heading = { type: 'heading', key: `heading-${sectionId}`, title } as const;
    return sectionId === groupId ? createRows(requests) : [heading, ...createRows(requests)];
  });
  if (hasEarlier || collapsedRequests.length > 0) rows.push({ type: 'earlier', key: 'earlier' });
  if (isEarlierOpen) rows.push(...createRows(collapsedRequests));
  return { ...state, rows, lastList: isEarlierOpen && !current.hasMore ? earlier : current };
}
