import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '@/i18n/i18n';
import { openTable, parseRecord, type StorageClass } from '@/platform/keyValueStorage';

import type { StoreContext } from './storeContext';
import { showToast } from '../overlayStore';

export type Records<Value> = Readonly<Record<string, Value>>;

/** Records by id, held in memory and persisted one key a record. Changes apply synchronously. */
export interface RecordStore<Value> {
  state: StoreApi<Records<Value>>;
  /** Resolves to the number of stored records once they are in `state`. */
  loadPromise: Promise<number>;
  getRecord(recordId: string): Value | undefined;
  /** Resolves to false when the device could not store the records; the user has then been told. */
  putRecords(records: Records<Value>): Promise<boolean>;
  removeRecord(recordId: string): void;
}

export function createRecordStore<Value>(
  context: StoreContext,
  storageClass: StorageClass,
  name: string,
  schema: z.ZodType<Value>,
): RecordStore<Value> {
  const table = openTable(storageClass, context.userId, name);
  const state = createStore<Records<Value>>(() => ({}));

  function handleStorageError(error: unknown): false {
    context.dependencies.errorReporter.reportError(error);
    if (storageClass === 'data') showToast(i18n.t('errors.storageFull'));
    return false;
  }

  async function loadRecords(): Promise<number> {
    const records: Record<string, Value> = {};
    for (const [recordId, json] of await table.readAll()) {
      const value = parseRecord(json, schema);
      if (value !== undefined) records[recordId] = value;
    }
    state.setState({ ...records, ...state.getState() }, true);
    return Object.keys(records).length;
  }

  return {
    state,
    loadPromise: loadRecords(),
    getRecord: (recordId) => state.getState()[recordId],

    async putRecords(records) {
      if (context.isDisposed() && storageClass === 'cache') return false;
      state.setState(records);
      return table
        .write(Object.entries(records).map(([id, value]) => [id, JSON.stringify(value)]))
        .then(() => true, handleStorageError);
    },

    removeRecord(recordId) {
      const { [recordId]: removedRecord, ...remainingRecords } = state.getState();
      if (removedRecord === undefined) return;
      state.setState(remainingRecords, true);
      table.remove([recordId]).catch(handleStorageError);
    },
  };
}
