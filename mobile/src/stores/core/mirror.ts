import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { subscribeToResume } from '@/platform/appActivity';
import {
  fetchChangedRecords,
  SYNC_PAGE_SIZE,
  syncCursorSchema,
  type MirrorSource,
} from '@/services/firebase/changedRecords';
import type { RevisionedRecord } from '@/services/firebase/revisions';

import { createRecordStore, type Records } from './recordStore';
import type { StoreContext } from './storeContext';

export interface MirrorStatus {
  /** The device's copy has been read into memory. */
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
  syncRecords(): Promise<void>;
  /** Stores server copies, except those older than the ones held. */
  putRecords(records: Stored[]): Promise<boolean>;
}

const checkpointSchema = z.object({
  cursor: syncCursorSchema.optional(),
  recordCount: z.number(),
  isComplete: z.boolean(),
});

export function createMirror<Stored extends RevisionedRecord>(
  context: StoreContext,
  source: MirrorSource<Stored>,
): Mirror<Stored> {
  const { collectionName, schema } = source;
  const records = createRecordStore(context, 'cache', `mirror-${collectionName}`, schema);
  const checkpoints = createRecordStore(
    context,
    'cache',
    `sync-${collectionName}`,
    checkpointSchema,
  );
  const status = createStore<MirrorStatus>(() => ({
    isLoaded: false,
    isComplete: false,
    syncError: null,
  }));
  let activeSync: Promise<void> | undefined;

  async function loadMirror(): Promise<void> {
    const [recordCount] = await Promise.all([records.loadPromise, checkpoints.loadPromise]);
    // A corrupt or evicted record lies before the cursor, so the sync must start again.
    if (recordCount < (checkpoints.getRecord('checkpoint')?.recordCount ?? 0)) {
      checkpoints.removeRecord('checkpoint');
    }
    const isComplete = checkpoints.getRecord('checkpoint')?.isComplete ?? false;
    status.setState({ isLoaded: true, isComplete });
  }
  const loadPromise = loadMirror();

  async function putRecords(serverRecords: Stored[]): Promise<boolean> {
    const newerRecords = serverRecords.filter(
      (record) => record.updatedAt >= (records.getRecord(record.id)?.updatedAt ?? 0),
    );
    if (newerRecords.length === 0) return true;
    return records.putRecords(
      Object.fromEntries(newerRecords.map((record) => [record.id, record])),
    );
  }

  async function fetchAllChanges(): Promise<void> {
    await loadPromise;
    let cursor = checkpoints.getRecord('checkpoint')?.cursor;
    let hasMore = true;
    while (hasMore && !context.isDisposed()) {
      const page = await fetchChangedRecords(context, source, cursor);
      await putRecords(page);
      hasMore = page.length === SYNC_PAGE_SIZE;
      cursor = page.length > 0 ? syncCursorSchema.parse(page.at(-1)) : cursor;
      const isComplete = status.getState().isComplete || !hasMore;
      const recordCount = Object.keys(records.state.getState()).length;
      await checkpoints.putRecords({ checkpoint: { cursor, recordCount, isComplete } });
      status.setState({ isComplete, syncError: null });
    }
  }

  function syncRecords(): Promise<void> {
    activeSync ??= fetchAllChanges()
      .catch((syncError: Error) => status.setState({ syncError }))
      .finally(() => (activeSync = undefined));
    return activeSync;
  }

  context.onDispose(subscribeToResume(syncRecords));
  void syncRecords();
  return { state: records.state, status, syncRecords, putRecords };
}
