import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData, type Query } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Post } from '@streamside/domain/posts/post';

import { matchesFeedFilter, type FeedFilter } from '@/services/posts/feedFilter';
import {
  feedPageSchema,
  fetchFeedPage,
  type FeedCursor,
  type FeedPage,
} from '@/services/posts/feedPages';
import { mergeOwnPosts } from '@/services/posts/mergeOwnPosts';
import { getFeedQueryKey } from '@/services/posts/postCache';
import { createPagedCacheSchema } from '@/services/storage/queryPersister';
import { refreshFirstPage } from '@/tasks/feedRefresh';

import { useOwnPosts } from './useOwnPosts';
import { useSession } from '../core/appContexts';
import { useVisibleItems } from '../moderation/useVisibility';
import { useFolloweeListener } from '../profiles/useFolloweeIds';

const cacheSchema = createPagedCacheSchema(feedPageSchema);

// A refetch reads every loaded page again, so a long scroll is refreshed only on request.
const MAX_AUTOMATIC_REFETCH_PAGES = 3;

function isShortFeed({ state }: Pick<Query, 'state'>): boolean {
  const pageCount = (state.data as InfiniteData<FeedPage> | undefined)?.pages.length ?? 0;
  return pageCount <= MAX_AUTOMATIC_REFETCH_PAGES;
}

// Moving between screens happens often, and each refetch reads a whole page.
const FOCUS_STALE_TIME_MS = 10 * 60_000;

export interface Feed {
  posts: Post[];
  /** False until a first page has come from the cache or the server. */
  isLoaded: boolean;
  isLoadingMore: boolean;
  error: Error | null;
  isLoadMoreError: boolean;
  /** The last page listed nothing, though older posts exist. Only the user then loads more. */
  isLastPageEmpty: boolean;
  loadMore(): void;
  /** Reads the first page again and drops the others. */
  refresh(): Promise<void>;
}

/** `filter` must keep its identity between renders. */
export function useFeed(filter: FeedFilter): Feed {
  const session = useSession();
  const { queryClient, groups, followeeIds, posts: postStore } = session;
  const queryKey = useMemo(() => getFeedQueryKey(filter), [filter]);
  const areGroupsKnown = useStore(groups.state, ({ data }) => data !== undefined);
  const groupsError = useStore(groups.state, ({ data, error }) => (data ? null : error));
  const ownPosts = useOwnPosts((state) => state);
  useFolloweeListener(filter.type === 'following');

  const query = useInfiniteQuery({
    queryKey,
    enabled: areGroupsKnown,
    meta: { cacheSchema },
    initialPageParam: null as FeedCursor | null,
    getNextPageParam: (page: FeedPage) => page.nextCursor,
    refetchOnMount: isShortFeed,
    refetchOnReconnect: isShortFeed,
    refetchOnWindowFocus: isShortFeed,
    queryFn: ({ pageParam }) => {
      // The mirror is merged into the feed, so it must be as fresh as the first page.
      if (pageParam === null) void postStore.mirror.syncChanges();
      const audience = {
        groupIds: (groups.getData() ?? []).map(({ id }) => id),
        followeeIds: followeeIds.getData() ?? [],
      };
      const isRefresh = pageParam === null && queryClient.getQueryData(queryKey) !== undefined;
      return isRefresh && filter.type === 'all'
        ? refreshFirstPage(session, audience)
        : fetchFeedPage(session, filter, audience, pageParam);
    },
  });

  useFocusEffect(
    useCallback(() => {
      const [latestPost] = session.newPosts.latestPosts.getState().data ?? [];
      const isOutdated = ({ state }: Query): boolean =>
        state.isInvalidated ||
        state.dataUpdatedAt < Date.now() - FOCUS_STALE_TIME_MS ||
        (latestPost?.authorId !== session.userId &&
          state.dataUpdatedAt < (latestPost?.publishedAt ?? 0));
      void queryClient.refetchQueries(
        { queryKey, stale: true, predicate: (feed) => isShortFeed(feed) && isOutdated(feed) },
        { cancelRefetch: false },
      );
    }, [queryClient, queryKey, session]),
  );

  const pages = query.data?.pages;
  const mergedPosts = useMemo(
    () => mergeOwnPosts(pages ?? [], filter, ownPosts),
    [filter, ownPosts, pages],
  );
  const posts = useVisibleItems(mergedPosts, 'authorId');
  const lastPagePosts = useVisibleItems(pages?.at(-1)?.posts ?? [], 'authorId');

  // Rows do not move under the reader, but an empty state must not deny a post that has arrived.
  const isEmpty = pages !== undefined && mergedPosts.length === 0;
  const isFirstPostMissing = useStore(
    session.newPosts.latestPosts,
    ({ data = [] }) =>
      isEmpty && data.some((post) => matchesFeedFilter(filter, post, followeeIds.getData())),
  );
  useEffect(() => {
    if (isFirstPostMissing) void queryClient.refetchQueries({ queryKey, exact: true });
  }, [isFirstPostMissing, queryClient, queryKey]);

  return {
    posts,
    isLoaded: pages !== undefined,
    isLoadingMore: query.isFetchingNextPage,
    error: query.isFetching ? null : (query.error ?? groupsError),
    isLoadMoreError: query.isFetchNextPageError,
    isLastPageEmpty: query.hasNextPage && lastPagePosts.length === 0,
    loadMore() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    async refresh() {
      if (!areGroupsKnown) return groups.retry();
      queryClient.setQueryData<InfiniteData<FeedPage>>(
        queryKey,
        (feed) =>
          feed && { pages: feed.pages.slice(0, 1), pageParams: feed.pageParams.slice(0, 1) },
      );
      await query.refetch();
    },
  };
}
