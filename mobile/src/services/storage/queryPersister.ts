import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { z } from 'zod';

import type { AppDependencies } from '@/platform/appDependencies';
import { parseRecord } from '@/platform/keyValueStorage';

const MAX_CACHE_LENGTH = 2_000_000;
const MAX_ENTRY_LENGTH = 500_000;
const WRITE_DELAY_MS = 250;

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** The `cacheSchema` of an infinite query. Only its first page is persisted. */
export function createPagedCacheSchema(pageSchema: z.ZodType): z.ZodType {
  return pagedDataSchema.extend({ pages: z.array(pageSchema) });
}

export interface QueryPersister {
  /** Removes every persisted query under `queryKey`. */
  removeQueries(queryKey: QueryKey): void;
  /** Removes every persisted query whose data holds a record with the id `recordId`. */
  removeQueriesWithRecord(recordId: string): void;
  /** Writes what is pending and stops persisting. */
  dispose(): Promise<void>;
}

function serializeQuery({ state }: Query): string {
  const paged = pagedDataSchema.safeParse(state.data).data;
  const data = paged
    ? { pages: paged.pages.slice(0, 1), pageParams: paged.pageParams.slice(0, 1) }
    : state.data;
  return JSON.stringify({ updatedAt: state.dataUpdatedAt, data });
}

/** The oldest entries beyond MAX_CACHE_LENGTH. */
function findExcessHashes(entries: Map<string, string>): string[] {
  // `updatedAt` is the first number in an entry.
  const getUpdateTime = (json: string): number => Number(/\d+/.exec(json));
  const newestFirst = [...entries].sort(
    ([, first], [, second]) => getUpdateTime(second) - getUpdateTime(first),
  );
  const excessHashes: string[] = [];
  let totalLength = 0;
  for (const [queryHash, json] of newestFirst) {
    totalLength += json.length;
    if (totalLength > MAX_CACHE_LENGTH) excessHashes.push(queryHash);
  }
  return excessHashes;
}

/**
 * Persists each query that has `meta.cacheSchema`, and restores it synchronously on first use.
 * TanStack's persisters bound no size, and the per-query one sees only what a `queryFn` returns.
 */
export async function createQueryPersister(
  queryClient: QueryClient,
  userId: string,
  { storage, errorReporter: { reportError } }: AppDependencies,
): Promise<QueryPersister> {
  const table = storage.openTable('cache', userId, 'queries');
  const sessionTable = storage.openTable('cache', userId, 'session-queries');
  const [entries, sessionEntries] = await Promise.all([
    table.readRecords(),
    sessionTable.readRecords(),
  ]);
  const changedQueries = new Set<Query>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  const getEntries = (query: Query) => (query.meta?.isSessionData ? sessionEntries : entries);

  function restoreQuery(query: Query, cacheSchema: z.ZodType): void {
    const entrySchema = z.object({ updatedAt: z.number(), data: cacheSchema });
    const entry = parseRecord(getEntries(query).get(query.queryHash), entrySchema);
    if (!entry) return;
    const isInvalidated = query.meta?.isStaleOnRestore?.(queryClient, entry.updatedAt) ?? false;
    query.setState({
      status: 'success',
      data: entry.data,
      dataUpdatedAt: entry.updatedAt,
      isInvalidated,
    });
  }

  function removeEntries(queryHashes: string[]): Promise<void> {
    for (const queryHash of queryHashes) entries.delete(queryHash);
    return table.removeRecords(queryHashes).catch(reportError);
  }

  async function writeQuery(query: Query): Promise<void> {
    if (query.state.data === undefined) return;
    const { queryHash, meta } = query;
    const json = serializeQuery(query);
    if (json === getEntries(query).get(queryHash)) return;
    if (json.length > MAX_ENTRY_LENGTH && !meta?.isSessionData) return;
    getEntries(query).set(queryHash, json);
    await (meta?.isSessionData ? sessionTable : table)
      .writeRecords([[queryHash, json]])
      .catch(reportError);
  }

  async function writeChangedQueries(): Promise<void> {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    const writes = [...changedQueries].map(writeQuery);
    changedQueries.clear();
    await Promise.all([...writes, removeEntries(findExcessHashes(entries))]);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!query.meta?.cacheSchema) return;
    if (type === 'added') restoreQuery(query, query.meta.cacheSchema);
    if (type !== 'updated') return;
    changedQueries.add(query);
    writeTimer ??= setTimeout(writeChangedQueries, WRITE_DELAY_MS);
  });

  return {
    removeQueries(queryKey) {
      void removeEntries(
        [...entries.keys()].filter((hash) => partialMatchKey(JSON.parse(hash), queryKey)),
      );
    },
    removeQueriesWithRecord(recordId) {
      const idField = `"id":${JSON.stringify(recordId)}`;
      void removeEntries(
        [...entries].flatMap(([hash, json]) => (json.includes(idField) ? hash : [])),
      );
    },
    dispose() {
      unsubscribe();
      return writeChangedQueries();
    },
  };
}
