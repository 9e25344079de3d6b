import { hashKey, skipToken, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Observer, Unsubscribe } from '@/services/firebase/listeners';

export interface LiveQuerySource<Data> {
  /** Must hold everything that `listen` uses: sources with one key share one listener. */
  queryKey: QueryKey;
  cacheSchema: z.ZodType<Data>;
  isSessionData?: boolean;
  listen(observer: Observer<Data>): Unsubscribe;
}

export interface LiveQueryState<Data> {
  /** Undefined until the cache or the server provides it. */
  data: Data | undefined;
  error: Error | null;
}

/** Server data that a listener keeps current in the persisted query cache. */
export interface LiveQuery<Data> {
  state: StoreApi<LiveQueryState<Data>>;
  getData(): Data | undefined;
  /** Holds data that the server has confirmed, until the next snapshot. */
  setData(data: Data): void;
  /** The listener runs until every caller has called the returned function. */
  start(): Unsubscribe;
  isStarted(): boolean;
  /** Restarts the listener if it is running. */
  retry(): void;
}

export interface LiveQueries {
  getLiveQuery<Data>(source: LiveQuerySource<Data>): LiveQuery<Data>;
  /** Restarts the running listeners under `queryKey`. */
  restartListeners(queryKey: QueryKey): void;
  dispose(): void;
}

export function createLiveQueries(queryClient: QueryClient): LiveQueries {
  const queriesByHash = new Map<string, LiveQuery<unknown>>();
  let isDisposed = false;

  function createLiveQuery<Data>({
    queryKey,
    listen,
    ...meta
  }: LiveQuerySource<Data>): LiveQuery<Data> {
    const cached = queryClient
      .getQueryCache()
      .build<Data>(queryClient, { queryKey, meta, queryFn: skipToken });
    const state = createStore<LiveQueryState<Data>>(() => ({
      data: cached.state.data,
      error: null,
    }));
    let consumerCount = 0;
    let unsubscribe: Unsubscribe | undefined;

    function clearError(): void {
      if (state.getState().error) state.setState({ error: null });
    }

    function setData(data: Data): void {
      queryClient.setQueryData(queryKey, data);
      clearError();
    }

    function restartListener(): void {
      unsubscribe?.();
      unsubscribe = undefined;
      clearError();
      if (consumerCount === 0 || isDisposed) return;
      unsubscribe = listen({ onData: setData, onError: (error) => state.setState({ error }) });
    }

    return {
      state,
      setData,
      getData: () => state.getState().data,
      isStarted: () => consumerCount > 0,
      retry: restartListener,
      start() {
        consumerCount += 1;
        if (consumerCount === 1) restartListener();
        return () => {
          consumerCount -= 1;
          if (consumerCount === 0) restartListener();
        };
      },
    };
  }

  // Any write to the cache, such as an optimistic patch or an eviction, reaches the live query.
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ query }) => {
    const liveQuery = queriesByHash.get(query.queryHash);
    const { data } = query.state;
    if (liveQuery && liveQuery.getData() !== data) liveQuery.state.setState({ data });
  });

  function restartListeners(queryKey: QueryKey): void {
    for (const { queryHash } of queryClient.getQueryCache().findAll({ queryKey })) {
      queriesByHash.get(queryHash)?.retry();
    }
  }

  return {
    restartListeners,
    getLiveQuery<Data>(source: LiveQuerySource<Data>) {
      const queryHash = hashKey(source.queryKey);
      if (!queriesByHash.has(queryHash)) queriesByHash.set(queryHash, createLiveQuery(source));
      return queriesByHash.get(queryHash) as LiveQuery<Data>;
    },
    dispose() {
      isDisposed = true;
      unsubscribeFromCache();
      restartListeners([]);
    },
  };
}
