import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createRecords, type Records } from '@streamside/domain/records';

import { listenToRecord } from '@/services/firebase/changedRecords';
import {
  getConflictCopyId,
  isConflicting,
  writeRevision,
  type RecordSource,
  type RevisionedRecord,
  type RevisionStamp,
} from '@/services/firebase/revisions';

import { createDerivedStore } from './derivedStore';
import { createMirror, type Mirror } from './mirror';
import type { StoreContext } from './storeContext';
import { createWriteQueue, type QueuedWrite, type WriteQueue } from './writeQueue';

/** Names a record and the revision that the user's change starts from; 0 for a new record. */
export type RecordVersion = Pick<RevisionedRecord, 'id' | 'revision'>;

export interface RecordWrite<Fields> {
  /** Null deletes the record. */
  fields: Fields | null;
  baseRevision: number;
}

type ActiveRecord<Stored> = Exclude<Stored, { status: 'deleted' }>;

/** What distinguishes one kind of private record. `Fields` are those that the device decides. */
export interface CollectionConfig<Stored, Fields> extends RecordSource<Stored, Fields> {
  fieldsSchema: z.ZodType<Fields>;
  /** The record as it will be once `fields` are stored. `base` has its id and revision fields. */
  applyFields(
    fields: Fields,
    base: Omit<RevisionedRecord, 'status'>,
    stored?: Stored,
  ): ActiveRecord<Stored>;
  /** Wraps the document's write, for files. `writeFields` resolves to whether they were stored. */
  sendFields?(
    write: QueuedWrite<RecordWrite<Fields>>,
    fields: Fields,
    writeFields: (fields: Fields) => Promise<boolean>,
  ): Promise<void>;
  /** The fields of the copy that keeps this device's text after a conflict. */
  createConflictCopy(fields: Fields): Fields;
  /** Whether an open editor may continue in this conflict copy. */
  isEditableCopy(copy: ActiveRecord<Stored>): boolean;
  handleConflict(outcome: 'copyKept' | 'notDeleted'): void;
  handleRefusal(write: QueuedWrite<RecordWrite<Fields>>): void;
}

/** The user's own documents of one collection: a mirror, with a write queue applied over it. */
export interface SyncedCollection<Stored, Fields> {
  /** The records as they will be once the queue is sent. Null for a deleted one. */
  recordsById: StoreApi<Records<ActiveRecord<Stored> | null>>;
  mirror: Mirror<Stored>;
  queue: WriteQueue<RecordWrite<Fields>>;
  /** After a conflict, an open editor continues in the copy; otherwise this returns `version`. */
  resolveVersion(version: RecordVersion): RecordVersion;
  /**
   * Listens to the record on the server. `onChange` gets another device's later revision, unless
   * this device has changes of its own, which become a conflict copy.
   */
  watchRecord(getVersion: () => RecordVersion, onChange: (stored: Stored) => void): () => void;
  /** Null `fields` deletes the record. Resolves to whether the device has stored the write. */
  saveRecord(version: RecordVersion, fields: Fields | null, delayMs?: number): Promise<boolean>;
}

export async function createSyncedCollection<Stored extends RevisionedRecord, Fields>(
  context: StoreContext,
  config: CollectionConfig<Stored, Fields>,
): Promise<SyncedCollection<Stored, Fields>> {
  type Write = QueuedWrite<RecordWrite<Fields>>;
  const { deviceId } = context;
  const mirror = await createMirror(context, config);

  const saveRecord = ({ id, revision }: RecordVersion, fields: Fields | null, delayMs?: number) =>
    queue.enqueueWrite(id, { fields, baseRevision: revision }, delayMs);

  const createStamp = ({ writeId, payload }: Write): RevisionStamp => ({
    writeId,
    deviceId,
    baseRevision: payload.baseRevision,
  });

  function resolveConflict({ documentId, payload }: Write, stored: Stored): void {
    // An autosave may have replaced the write in the meantime; the copy takes the latest text.
    const { fields } = queue.state.getState()[documentId]?.payload ?? payload;
    if (fields) {
      const id = getConflictCopyId(documentId, { deviceId, baseRevision: payload.baseRevision });
      void saveRecord({ id, revision: 0 }, config.createConflictCopy(fields));
    }
    if (fields || stored.status !== 'deleted')
      config.handleConflict(fields ? 'copyKept' : 'notDeleted');
    queue.removeWrite(documentId);
  }

  async function writeFields(write: Write, fields: Fields | null): Promise<boolean> {
    const stamp = createStamp(write);
    const { isConflict, stored } = await writeRevision(
      context,
      config,
      write.documentId,
      fields,
      stamp,
    );
    await mirror.putRecords([stored]);
    if (isConflict && !context.isDisposed()) resolveConflict(write, stored);
    return !isConflict;
  }

  const queue: WriteQueue<RecordWrite<Fields>> = await createWriteQueue(context, {
    name: config.collectionName,
    payloadSchema: z.object({ fields: config.fieldsSchema.nullable(), baseRevision: z.number() }),
    mergePayloads: (queued, next) => ({ ...next, baseRevision: queued.baseRevision }),
    handleRefusal: config.handleRefusal,
    async sendWrite(write) {
      const { fields } = write.payload;
      if (!fields || !config.sendFields) await writeFields(write, fields);
      else await config.sendFields(write, fields, (finalFields) => writeFields(write, finalFields));
    },
  });

  const recordsById = createDerivedStore([mirror.state, queue.state], () => {
    const storedRecords = mirror.state.getState();
    const records = createRecords<ActiveRecord<Stored> | null>();
    for (const record of Object.values(storedRecords)) {
      records[record.id] = record.status === 'deleted' ? null : (record as ActiveRecord<Stored>);
    }
    for (const { documentId: id, writeId, payload } of Object.values(queue.state.getState())) {
      const base = { id, writeId, revision: payload.baseRevision, deviceId: '', updatedAt: 0 };
      records[id] = payload.fields && config.applyFields(payload.fields, base, storedRecords[id]);
    }
    return records;
  });

  // A refused or delayed write is not being sent, so only the mirror reveals its conflict.
  mirror.state.subscribe((storedRecords) => {
    for (const write of Object.values(queue.state.getState())) {
      const stored = storedRecords[write.documentId];
      if (!stored || !isConflicting(stored, createStamp(write))) continue;
      if (write.isRefused) resolveConflict(write, stored);
      else if (write.sendAfter > 0) queue.retryWrite(write.documentId);
    }
  });

  function resolveVersion(version: RecordVersion): RecordVersion {
    const id = getConflictCopyId(version.id, { deviceId, baseRevision: version.revision });
    const copy = recordsById.getState()[id];
    return copy && config.isEditableCopy(copy) ? { id, revision: 0 } : version;
  }

  function watchRecord(
    getVersion: () => RecordVersion,
    onChange: (stored: Stored) => void,
  ): () => void {
    const { id } = getVersion();
    const unsubscribeFromMirror = mirror.state.subscribe(({ [id]: stored }, previousRecords) => {
      if (!stored || stored === previousRecords[id]) return;
      const version = getVersion();
      const hasLocalChanges = id in queue.state.getState() || resolveVersion(version).id !== id;
      if (stored.revision > version.revision && stored.deviceId !== deviceId && !hasLocalChanges) {
        onChange(stored);
      }
    });
    const unsubscribeFromServer = listenToRecord(context, config, id, {
      onData(stored) {
        if (stored) void mirror.putRecords([stored]);
      },
      // The listener restarts by itself; until then the editor works from the mirror.
      onError: () => undefined,
    });
    return () => {
      unsubscribeFromMirror();
      unsubscribeFromServer();
    };
  }

  return { recordsById, mirror, queue, saveRecord, resolveVersion, watchRecord };
}
