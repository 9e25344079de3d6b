import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecords, type Records } from '@streamside/domain/records';

import { i18n } from '@/i18n/i18n';
import { parseRecord } from '@/platform/keyValueStorage';
import type { StorageClass } from '@/platform/storageKeys';

import type { StoreContext } from './storeContext';
import { showToast } from '../overlayStore';

/** Records by id, held in memory and persisted one key a record. Changes apply synchronously. */
export interface RecordStore<Value> {
  state: StoreApi<Records<Value>>;
  getRecord(recordId: string): Value | undefined;
  /** Resolves to false when the records were not stored; for `data`, the user has then been told. */
  putRecords(records: Records<Value>): Promise<boolean>;
  removeRecord(recordId: string): void;
  /** Reads stored records into `state`, all by default. Resolves to whether each of them parsed. */
  loadRecords(recordIds?: string[]): Promise<boolean>;
  countStoredRecords(): Promise<number>;
}

/** Sets a record of an in-memory store; an undefined `value` removes it. */
export function setRecord<Value>(
  store: StoreApi<Records<Value>>,
  recordId: string,
  value: Value | undefined,
): void {
  if (store.getState()[recordId] === value) return;
  const records = createRecords(store.getState());
  if (value === undefined) delete records[recordId];
  else records[recordId] = value;
  store.setState(records, true);
}

/** Resolves once the records with `initialIds`, or all records, are in `state`. */
export async function createRecordStore<Value>(
  { dependencies: { storage, errorReporter }, userId, isDisposed }: StoreContext,
  storageClass: StorageClass,
  name: string,
  schema: z.ZodType<Value>,
  initialIds?: string[],
): Promise<RecordStore<Value>> {
  const table = storage.openTable(storageClass, userId, name);
  const state = createStore<Records<Value>>(() => createRecords());

  function handleStorageError(error: unknown): false {
    errorReporter.reportError(error);
    if (storageClass === 'data') showToast(i18n.t('errors.storageFull'));
    return false;
  }

  // A record that fails to parse stays in storage, where a later release can recover it.
  async function loadRecords(recordIds?: string[]): Promise<boolean> {
    const records = createRecords<Value>();
    let corruptCount = 0;
    for (const [recordId, json] of await table.readRecords(recordIds)) {
      const value = parseRecord(json, schema);
      if (value === undefined) corruptCount += 1;
      else records[recordId] = value;
    }
    state.setState(createRecords(records, state.getState()), true);
    if (corruptCount > 0)
      errorReporter.reportError(
        new Error(`table (${name}) has corruptCount (${corruptCount}) records`),
      );
    return corruptCount === 0;
  }
  await loadRecords(initialIds);

  return {
    state,
    loadRecords,
    countStoredRecords: table.countRecords,
    getRecord: (recordId) => state.getState()[recordId],
    async putRecords(records) {
      if (isDisposed() && storageClass === 'cache') return false;
      state.setState(createRecords(state.getState(), records), true);
      return table
        .writeRecords(Object.entries(records).map(([id, value]) => [id, JSON.stringify(value)]))
        .then(() => true, handleStorageError);
    },
    removeRecord(recordId) {
      if (state.getState()[recordId] === undefined) return;
      setRecord(state, recordId, undefined);
      table.removeRecords([recordId]).catch(handleStorageError);
    },
  };
}
