import { keepPreviousData, skipToken, useInfiniteQuery } from '@tanstack/react-query';

import { parseDirectoryQuery, type DirectoryEntry } from '@streamside/domain/groups/groupDirectory';

import { searchGroups } from '@/services/groups/groupDirectory';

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
  const searchedText = useDebouncedValue(queryText, TYPING_DELAY_MS);
  const directoryQuery = parseDirectoryQuery(searchedText);
  const isTooShort = parseDirectoryQuery(queryText) === null;
  const query = useInfiniteQuery({
    queryKey: ['groupSearch', directoryQuery],
    queryFn: directoryQuery
      ? ({ pageParam }) => searchGroups(session, directoryQuery, pageParam)
      : skipToken,
    initialPageParam: null as DirectoryEntry | null,
    getNextPageParam: (page) => page.cursor,
    placeholderData: directoryQuery ? keepPreviousData : undefined,
    gcTime: 0,
  });

  // The previous results stay while the next load, but "no results" needs this query's answer.
  const isCurrent = searchedText === queryText && query.isSuccess && !query.isPlaceholderData;
  const isHidden = isTooShort || (query.isPlaceholderData && query.isPaused);
  const loadStatus = isCurrent ? 'loaded' : 'pending';
  return {
    status: isTooShort ? 'tooShort' : loadStatus,
    entries: isHidden ? [] : (query.data?.pages.flatMap(({ entries }) => entries) ?? []),
    error: query.isFetching ? null : query.error,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    retry: () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
