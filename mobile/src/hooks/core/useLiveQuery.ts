import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';

import type { Observer, Unsubscribe } from '@/services/firebase/listeners';

interface LiveQueryOptions<Data> {
  /** The listener restarts when this changes, so it must hold everything that `listen` uses. */
  queryKey: QueryKey;
  cacheSchema: z.ZodType<Data>;
  listen(observer: Observer<Data>): Unsubscribe;
  isEnabled?: boolean;
}

export interface LiveQueryResult<Data> {
  /** Undefined until the cache or the server provides data. */
  data: Data | undefined;
  error: Error | null;
  retry(): void;
}

/** Server data that a listener keeps current while the component is mounted, persisted locally. */
export function useLiveQuery<Data>({
  queryKey,
  cacheSchema,
  listen,
  isEnabled = true,
}: LiveQueryOptions<Data>): LiveQueryResult<Data> {
  const queryClient = useQueryClient();
  const { data } = useQuery<Data>({ queryKey, queryFn: skipToken, meta: { cacheSchema } });
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<{ listenerId: string; error: Error } | null>(null);
  const listenerId = hashKey([queryKey, retryCount, isEnabled]);

  const startListener = useEffectEvent(() =>
    listen({
      onData(nextData) {
        queryClient.setQueryData(queryKey, nextData);
        setFailure(null);
      },
      onError: (error) => setFailure({ listenerId, error }),
    }),
  );

  useEffect(() => {
    if (!isEnabled) return;
    let unsubscribe = startListener();
    // An evicted query has no data until its listener delivers again.
    const unsubscribeFromEvictions = queryClient.getQueryCache().subscribe((event) => {
      const isReset = event.type === 'updated' && event.action.type === 'setState';
      if (!isReset || hashKey([event.query.queryKey, retryCount, true]) !== listenerId) return;
      unsubscribe();
      unsubscribe = startListener();
    });
    return () => {
      unsubscribeFromEvictions();
      unsubscribe();
    };
  }, [isEnabled, listenerId, queryClient, retryCount]);

  return {
    data,
    error: failure?.listenerId === listenerId ? failure.error : null,
    retry: () => setRetryCount((count) => count + 1),
  };
}
