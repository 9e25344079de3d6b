import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { splitIntoChunks } from '@streamside/domain/chunks';

import type { ErrorReporter } from './errorReporter';
import {
  formatKey,
  getTablePrefix,
  getTableVersion,
  parseKey,
  type StorageClass,
  type StorageKey,
} from './storageKeys';
import { STORAGE_MIGRATIONS, type StorageMigration } from './storageMigrations';

// Android reads a result through a 2 MB window and SQLite allows 999 parameters.
const BATCH_SIZE = 200;
// SQLITE_FULL on Android, NSFileWriteOutOfSpaceError on iOS.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|Code=640|No space left/;
const agedRecordSchema = z.object({ updatedAt: z.number() });

type Entry = [key: string, json: string];

export interface StorageTable {
  /** The JSON text of the records with `recordIds`, or of every record, by record id. */
  readRecords(recordIds?: string[]): Promise<Map<string, string>>;
  writeRecords(entries: Entry[]): Promise<void>;
  removeRecords(recordIds: string[]): Promise<void>;
  countRecords(): Promise<number>;
}

/** AsyncStorage as tables. Every operation waits for the migrations. */
export interface KeyValueStorage {
  openTable(storageClass: StorageClass, ownerId: string, table: string): StorageTable;
  eraseRecords(storageClass: StorageClass, ownerId: string): Promise<void>;
  listOwnerIds(storageClass: StorageClass): Promise<string[]>;
  isNewInstallation(): Promise<boolean>;
  /** True once a write has run out of space. */
  isFull: StoreApi<boolean>;
}

/** Returns undefined for a corrupt record, so that it affects no other record. */
export function parseRecord<Value>(
  json: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return json === undefined ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

async function readEntries(keys: string[]): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const batch of splitIntoChunks(keys, BATCH_SIZE)) {
    const pairs = await AsyncStorage.multiGet(batch);
    for (const [key, json] of pairs) if (json !== null) entries.push([key, json]);
  }
  return entries;
}

/** Lists the keys once and then tracks them, so a process must create only one. */
export function createKeyValueStorage({ reportError }: ErrorReporter): KeyValueStorage {
  const keysByPrefix = new Map<string, Set<string>>();
  const isFull = createStore(() => false);

  function getTableKeys(key: string): Set<string> {
    const prefix = getTablePrefix(key);
    const tableKeys = keysByPrefix.get(prefix) ?? new Set();
    keysByPrefix.set(prefix, tableKeys);
    return tableKeys;
  }

  /** The keys of every table that passes `isMatch`. */
  function findKeys(isMatch: (table: StorageKey) => boolean): string[] {
    return [...keysByPrefix].flatMap(([prefix, keys]) =>
      isMatch(parseKey(prefix)) ? [...keys] : [],
    );
  }

  async function removeKeys(removedKeys: string[]): Promise<void> {
    for (const key of removedKeys) getTableKeys(key).delete(key);
    if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
  }

  /**
   * Frees space for `entries` by removing the older half of the cached queries. With none left, only
   * a `data` write evicts mirrored records. Returns false when nothing can be evicted.
   */
  async function evictRecords(entries: Entry[]): Promise<boolean> {
    const writtenKeys = entries.map(([key]) => key);
    let candidates = findKeys(({ table }) => table === 'queries').filter(
      (key) => !writtenKeys.includes(key),
    );
    if (candidates.length === 0 && writtenKeys.some((key) => key.startsWith('data/'))) {
      candidates = findKeys(({ table }) => table.startsWith('mirror-'));
    }
    const times = new Map(
      (await readEntries(candidates)).map(([key, json]) => [
        key,
        parseRecord(json, agedRecordSchema)?.updatedAt,
      ]),
    );
    candidates.sort((first, second) => (times.get(first) ?? 0) - (times.get(second) ?? 0));
    await removeKeys(candidates.slice(0, Math.ceil(candidates.length / 2)));
    return candidates.length > 0;
  }

  async function writeEntries(entries: Entry[]): Promise<void> {
    if (entries.length === 0) return;
    try {
      await AsyncStorage.multiSet(entries);
      for (const [key] of entries) getTableKeys(key).add(key);
    } catch (error) {
      if (!STORAGE_FULL_PATTERN.test(String(error))) throw error;
      isFull.setState(true);
      if (!(await evictRecords(entries))) throw error;
      await writeEntries(entries);
    }
  }

  /** Writes each record before it removes the source, so an interrupted run can be repeated. */
  async function runMigration(migration: StorageMigration): Promise<void> {
    const { version, sourceTable, targetTable: table, convertRecord } = migration;
    const sourceKeys = findKeys(
      (source) => source.table === sourceTable && source.version < version,
    );
    for (const [key, json] of await readEntries(sourceKeys)) {
      const target = { ...parseKey(key), version, table };
      let entry: Entry = [formatKey(target), json];
      try {
        if (convertRecord) {
          const [recordId, value] = convertRecord(JSON.parse(json), target.recordId);
          entry = [formatKey({ ...target, recordId }), JSON.stringify(value)];
        }
      } catch (cause) {
        reportError(
          new Error(`A record of sourceTable (${sourceTable}) was not migrated`, { cause }),
        );
        continue;
      }
      await writeEntries([entry]);
      await removeKeys([key]);
    }
  }

  async function loadKeys(): Promise<{ wasEmpty: boolean }> {
    for (const key of await AsyncStorage.getAllKeys()) getTableKeys(key).add(key);
    for (const migration of STORAGE_MIGRATIONS) await runMigration(migration);
    return { wasEmpty: keysByPrefix.size === 0 };
  }
  const loadPromise = loadKeys();

  // Changes run one at a time, so that a write that is retried after an eviction overtakes none.
  let lastChange: Promise<unknown> = Promise.resolve();
  function enqueueChange(applyChange: () => Promise<void>): Promise<void> {
    const change = lastChange.then(() => loadPromise).then(applyChange);
    lastChange = Promise.allSettled([change]);
    return change;
  }

  function openTable(storageClass: StorageClass, ownerId: string, table: string): StorageTable {
    const version = getTableVersion(table);
    const prefix = formatKey({ storageClass, version, ownerId, table, recordId: '' });
    const addPrefix = (recordId: string): string => prefix + recordId;

    return {
      async readRecords(recordIds) {
        await Promise.all([loadPromise, lastChange]);
        const entries = await readEntries(recordIds?.map(addPrefix) ?? [...getTableKeys(prefix)]);
        return new Map(entries.map(([key, json]) => [key.slice(prefix.length), json]));
      },
      writeRecords: (entries) =>
        enqueueChange(() => writeEntries(entries.map(([id, json]) => [addPrefix(id), json]))),
      removeRecords: (recordIds) => enqueueChange(() => removeKeys(recordIds.map(addPrefix))),
      countRecords: () =>
        Promise.all([loadPromise, lastChange]).then(() => getTableKeys(prefix).size),
    };
  }

  return {
    openTable,
    isFull,
    isNewInstallation: async () => (await loadPromise).wasEmpty,
    async listOwnerIds(storageClass) {
      await loadPromise;
      const classKeys = findKeys((table) => table.storageClass === storageClass);
      return [...new Set(classKeys.map((key) => parseKey(key).ownerId))];
    },
    eraseRecords: (storageClass, ownerId) =>
      enqueueChange(() =>
        removeKeys(
          findKeys((table) => table.storageClass === storageClass && table.ownerId === ownerId),
        ),
      ),
  };
}
