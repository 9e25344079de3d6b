import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { z } from 'zod';

import type { ErrorReporter } from '@/platform/errorReporter';
import { openTable, parseRecord } from '@/platform/keyValueStorage';

const MAX_CACHE_LENGTH = 2_000_000;
const MAX_ENTRY_LENGTH = 500_000;
const WRITE_DELAY_MS = 250;

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** The `cacheSchema` of an infinite query. Only its first page is persisted. */
export function createPagedCacheSchema(pageSchema: z.ZodType): z.ZodType {
  return pagedDataSchema.extend({ pages: z.array(pageSchema) });
}

export interface QueryPersister {
  /** Removes the data of every query under `queryKey` from memory and from the device. */
  evictQueries(queryKey: QueryKey): void;
  /** Writes what is pending and stops persisting. */
  dispose(): Promise<void>;
}

// updatedAt comes first, so that comparing two entries as text orders them by age.
function serializeQuery({ state }: Query): string {
  const paged = pagedDataSchema.safeParse(state.data).data;
  const data = paged
    ? { pages: paged.pages.slice(0, 1), pageParams: paged.pageParams.slice(0, 1) }
    : state.data;
  return JSON.stringify({ updatedAt: state.dataUpdatedAt, data });
}

/** The oldest entries beyond MAX_CACHE_LENGTH. */
function findExcessHashes(entries: Map<string, string>): string[] {
  let totalLength = 0;
  return [...entries]
    .sort(([, first], [, second]) => (first < second ? 1 : -1))
    .filter(([, json]) => (totalLength += json.length) > MAX_CACHE_LENGTH)
    .map(([queryHash]) => queryHash);
}

/** Persists each query that has `meta.cacheSchema`, and restores it when a screen first uses it. */
export async function createQueryPersister(
  queryClient: QueryClient,
  userId: string,
  { reportError }: ErrorReporter,
): Promise<QueryPersister> {
  const table = openTable('cache', userId, 'queries');
  const entries = await table.readAll();
  const changedQueries = new Set<Query>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function restoreQuery(query: Query, cacheSchema: z.ZodType): void {
    const entrySchema = z.object({ updatedAt: z.number(), data: cacheSchema });
    const entry = parseRecord(entries.get(query.queryHash), entrySchema);
    if (!entry) return;
    query.setState({ status: 'success', data: entry.data, dataUpdatedAt: entry.updatedAt });
  }

  function removeEntries(queryHashes: string[]): Promise<void> {
    for (const queryHash of queryHashes) entries.delete(queryHash);
    return table.remove(queryHashes).catch(reportError);
  }

  async function writeChangedQueries(): Promise<void> {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    const changedEntries = [...changedQueries]
      .filter((query) => query.state.data !== undefined)
      .map((query): [string, string] => [query.queryHash, serializeQuery(query)])
      .filter(([, json]) => json.length <= MAX_ENTRY_LENGTH);
    changedQueries.clear();
    for (const [queryHash, json] of changedEntries) entries.set(queryHash, json);
    await Promise.all([
      table.write(changedEntries).catch(reportError),
      removeEntries(findExcessHashes(entries)),
    ]);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const cacheSchema = event.query.meta?.cacheSchema;
    if (!cacheSchema) return;
    if (event.type === 'added') restoreQuery(event.query, cacheSchema);
    if (event.type === 'updated' && event.action.type === 'success') {
      changedQueries.add(event.query);
      writeTimer ??= setTimeout(writeChangedQueries, WRITE_DELAY_MS);
    }
  });

  return {
    evictQueries(queryKey) {
      void removeEntries(
        [...entries.keys()].filter((queryHash) => partialMatchKey(JSON.parse(queryHash), queryKey)),
      );
      void queryClient.resetQueries({ queryKey });
    },
    dispose() {
      unsubscribe();
      return writeChangedQueries();
    },
  };
}
