import type { QueryKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { z } from 'zod';

import type { Observer, Unsubscribe } from '@/services/firebase/listeners';

import { useLiveQuery } from './useLiveQuery';

interface LiveListOptions<Item> {
  /** Must stay the same while the component is mounted. */
  queryKey: QueryKey;
  cacheSchema: z.ZodType<Item[]>;
  firstPageSize: number;
  listen(maxCount: number, observer: Observer<Item[]>): Unsubscribe;
  isEnabled?: boolean;
}

export interface LiveList<Item> {
  /** Undefined until the cache or the server provides data. */
  items: Item[] | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  error: Error | null;
  retry(): void;
  loadMore(): void;
}

/**
 * The first items of a query, all of them live. Loading more doubles the listener's limit, so the
 * reads add up to less than twice the number of items shown.
 */
export function useLiveList<Item>({
  queryKey,
  cacheSchema,
  firstPageSize,
  listen,
  isEnabled,
}: LiveListOptions<Item>): LiveList<Item> {
  const [maxCount, setMaxCount] = useState(firstPageSize);
  const [previousItems, setPreviousItems] = useState<Item[]>();
  const { data, error, retry } = useLiveQuery({
    queryKey: [...queryKey, maxCount],
    cacheSchema,
    isEnabled,
    // The extra item shows whether there are more.
    listen: (observer) => listen(maxCount + 1, observer),
  });
  const items = useMemo(
    () => data?.slice(0, maxCount) ?? previousItems,
    [data, maxCount, previousItems],
  );
  const isLoadingMore = data === undefined && previousItems !== undefined;
  const hasMore = data ? data.length > maxCount : isLoadingMore;

  function loadMore(): void {
    if (!hasMore || isLoadingMore) return;
    setPreviousItems(items);
    setMaxCount(maxCount * 2);
  }

  return { items, hasMore, isLoadingMore, error, retry, loadMore };
}
