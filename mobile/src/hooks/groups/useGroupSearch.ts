import { keepPreviousData, skipToken, useInfiniteQuery } from '@tanstack/react-query';

import { createQueryToken, type DirectoryEntry } from '@streamside/domain/groups/groupDirectory';

import { SEARCH_PAGE_SIZE, searchGroups } from '@/services/groups/groupDirectory';

import { useSession } from '../core/appContexts';
import { useDebouncedValue } from '../core/useDebouncedValue';
import type { LoadState } from '../core/useLiveQuery';

const TYPING_DELAY_MS = 300;

interface GroupSearch extends LoadState {
  status: 'tooShort' | 'pending' | 'loaded';
  entries: DirectoryEntry[];
  isLoadingMore: boolean;
  loadMore(): void;
}

export function useGroupSearch(queryText: string): GroupSearch {
  const session = useSession();
  const typedToken = createQueryToken(queryText);
  const token = useDebouncedValue(typedToken, TYPING_DELAY_MS);
  const query = useInfiniteQuery({
    queryKey: ['groupSearch', token],
    queryFn:
      token === null ? skipToken : ({ pageParam }) => searchGroups(session, token, pageParam),
    initialPageParam: null as DirectoryEntry | null,
    getNextPageParam: (page) => (page.length === SEARCH_PAGE_SIZE ? page.at(-1) : null),
    placeholderData: token === null ? undefined : keepPreviousData,
    gcTime: 0,
  });

  // The previous results stay while the next load, but "no results" needs this query's answer.
  const isCurrent = token === typedToken && query.isSuccess && !query.isPlaceholderData;
  const isHidden = typedToken === null || (query.isPlaceholderData && query.isPaused);
  const loadStatus = isCurrent ? 'loaded' : 'pending';
  return {
    status: typedToken === null ? 'tooShort' : loadStatus,
    entries: isHidden ? [] : (query.data?.pages.flat() ?? []),
    error: query.isFetching ? null : query.error,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    retry: () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
