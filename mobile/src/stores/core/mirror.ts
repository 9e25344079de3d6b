import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Records } from '@streamside/domain/records';

import {
  fetchChangedRecords,
  SYNC_PAGE_SIZE,
  syncCursorSchema,
  type MirrorSource,
} from '@/services/firebase/changedRecords';
import type { RevisionedRecord } from '@/services/firebase/revisions';

import { createRecordStore } from './recordStore';
import type { StoreContext } from './storeContext';
import { createSyncTask } from './syncTask';

// Enough for the first page of a feed, and for whether the user has written today.
const STARTUP_RECORD_COUNT = 30;

export interface MirrorStatus {
  /** Every stored record is in memory. Until then, only the most recently changed ones are. */
  isLoaded: boolean;
  /** A sync has reached the end, in this run of the app or an earlier one. */
  isComplete: boolean;
  syncError: Error | null;
}

/** The device's full copy of the user's own documents in one collection, tombstones included. */
export interface Mirror<Stored> {
  state: StoreApi<Records<Stored>>;
  status: StoreApi<MirrorStatus>;
  /** Reads the documents that changed since the last sync. A failure sets `syncError`. */
  syncChanges(): Promise<void>;
  /** Loads every stored record into memory, then runs `syncChanges`. */
  syncRecords(): Promise<void>;
  /** Like `syncRecords`, but it does not repeat a sync that a screen has started in this run. */
  startSync(): Promise<void>;
  /** Stores server copies, except those older than the ones held. */
  putRecords(records: Stored[]): Promise<boolean>;
}

const checkpointSchema = z.object({
  cursor: syncCursorSchema.optional(),
  recordCount: z.number(),
  isComplete: z.boolean(),
});

export async function createMirror<Stored extends RevisionedRecord>(
  context: StoreContext,
  source: MirrorSource<Stored>,
): Promise<Mirror<Stored>> {
  const { collectionName: name, schema } = source;
  const [checkpoints, recentIds] = await Promise.all([
    createRecordStore(context, 'cache', `sync-${name}`, checkpointSchema),
    createRecordStore(context, 'cache', `recent-${name}`, z.array(z.string())),
  ]);
  const records = await createRecordStore(
    context,
    'cache',
    `mirror-${name}`,
    schema,
    recentIds.getRecord('value'),
  );

  // An evicted or corrupt record lies before the cursor, so the sync must start again.
  let checkpoint = checkpoints.getRecord('checkpoint');
  if ((await records.countStoredRecords()) < (checkpoint?.recordCount ?? 0)) checkpoint = undefined;
  let hasCorruptRecord = false;
  let hasUnstoredPage = false;
  let hasStartedSync = false;
  let loadPromise: Promise<void> | undefined;
  const status = createStore<MirrorStatus>(() => ({
    isLoaded: false,
    isComplete: checkpoint?.isComplete ?? false,
    syncError: null,
  }));

  async function putRecords(serverRecords: Stored[]): Promise<boolean> {
    const getUpdateTime = (id: string): number => records.getRecord(id)?.updatedAt ?? 0;
    const newerRecords = serverRecords.filter(
      ({ id, updatedAt }) => updatedAt >= getUpdateTime(id),
    );
    if (newerRecords.length === 0 && recentIds.getRecord('value')) return true;
    const newerById = Object.fromEntries(newerRecords.map((record) => [record.id, record]));
    const storePromise = records.putRecords(newerById);

    const previousIds = recentIds.getRecord('value') ?? Object.keys(records.state.getState());
    const ids = [...new Set([...previousIds, ...Object.keys(newerById)])];
    ids.sort((first, second) => getUpdateTime(second) - getUpdateTime(first));
    void recentIds.putRecords({ value: ids.slice(0, STARTUP_RECORD_COUNT) });
    return storePromise;
  }

  async function fetchAllChanges(): Promise<void> {
    hasStartedSync = true;
    if (hasCorruptRecord) checkpoint = undefined;
    hasCorruptRecord = false;
    let hasMore = true;
    while (hasMore && !context.isDisposed()) {
      const page = await fetchChangedRecords(context, source, checkpoint?.cursor);
      if (!(await putRecords(page))) hasUnstoredPage = true;
      hasMore = page.length === SYNC_PAGE_SIZE;
      checkpoint = {
        cursor: page.length > 0 ? syncCursorSchema.parse(page.at(-1)) : checkpoint?.cursor,
        recordCount: Math.max(await records.countStoredRecords(), checkpoint?.recordCount ?? 0),
        isComplete: checkpoint?.isComplete || !hasMore,
      };
      // With full storage, the next start continues from the last page that was stored.
      if (!hasUnstoredPage) await checkpoints.putRecords({ checkpoint });
      status.setState({ isComplete: checkpoint.isComplete, syncError: null });
    }
  }
  const syncChanges = createSyncTask(context, fetchAllChanges, (syncError) =>
    status.setState({ syncError }),
  );

  async function loadRecords(): Promise<void> {
    hasCorruptRecord = !(await records.loadRecords());
    status.setState({ isLoaded: true });
  }

  async function syncRecords(): Promise<void> {
    await (loadPromise ??= loadRecords());
    await syncChanges();
  }

  async function startSync(): Promise<void> {
    await (loadPromise ??= loadRecords());
    if (hasCorruptRecord || !hasStartedSync) await syncChanges();
  }

  return { state: records.state, status, syncChanges, syncRecords, startSync, putRecords };
}
