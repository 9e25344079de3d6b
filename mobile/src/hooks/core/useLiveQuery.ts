import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LiveQuerySource, LiveQueryState } from '@/stores/core/liveQueries';

import { useSession } from './appContexts';
import { useStableArray } from './useStableArray';

export interface LoadState {
  error: Error | null;
  retry(): void;
}

export type LiveQueryResult<Data> = LiveQueryState<Data> & LoadState;

/** Runs the query's listener while the component is mounted and `isEnabled`. */
export function useLiveQuery<Data>({
  isEnabled = true,
  ...source
}: LiveQuerySource<Data> & { isEnabled?: boolean }): LiveQueryResult<Data> {
  const query = useSession().getLiveQuery(source);
  useEffect(() => (isEnabled ? query.start() : undefined), [isEnabled, query]);
  return { ...useStore(query.state), retry: query.retry };
}

/** `data` is that of the `sources` that have any; `error` is the first of their errors. */
export function useLiveQueries<Data>(
  sources: LiveQuerySource<Data | null>[],
): LoadState & { data: Data[] } {
  const { getLiveQuery } = useSession();
  const queries = useStableArray(sources.map(getLiveQuery));
  const selectStates = useShallow(() => queries.map(({ state }) => state.getState()));
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribes = queries.flatMap(({ start, state }) => [
        start(),
        state.subscribe(listener),
      ]);
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
    [queries],
  );
  const states = useSyncExternalStore(subscribe, () => selectStates(null));

  return {
    data: useStableArray(states.flatMap(({ data }) => data ?? [])),
    error: states.find(({ error }) => error)?.error ?? null,
    retry: () => queries.forEach((query) => query.retry()),
  };
}
