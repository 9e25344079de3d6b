import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/**
 * `cache` can be read again from the server: it is dropped on sign-out, on a version change and
 * when storage is full. `data` exists only on this device: it is erased only with the account, and
 * a new version needs a migration.
 */
export type StorageClass = 'cache' | 'data';

const FORMAT_VERSIONS: Record<StorageClass, number> = { cache: 1, data: 1 };

// Android reads a result through a 2 MB window and SQLite allows 999 parameters.
const READ_BATCH_SIZE = 200;

/** One record a key, as `{class}/v{version}/{ownerId}/{name}/{recordId}`. */
export interface StorageTable {
  /** The JSON text of one record. */
  read(recordId: string): Promise<string | undefined>;
  /** The JSON text of every record, by record id. */
  readAll(): Promise<Map<string, string>>;
  write(entries: [recordId: string, json: string][]): Promise<void>;
  remove(recordIds: string[]): Promise<void>;
}

function getVersionPrefix(storageClass: StorageClass): string {
  return `${storageClass}/v${FORMAT_VERSIONS[storageClass]}/`;
}

async function findKeys(isMatch: (key: string) => boolean): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(isMatch);
}

async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function removeAllCaches(): Promise<void> {
  await removeKeys(await findKeys((key) => key.startsWith('cache/')));
}

export function openTable(storageClass: StorageClass, ownerId: string, name: string): StorageTable {
  const prefix = `${getVersionPrefix(storageClass)}${ownerId}/${name}/`;
  return {
    read: async (recordId) => (await AsyncStorage.getItem(prefix + recordId)) ?? undefined,

    async readAll() {
      const keys = await findKeys((key) => key.startsWith(prefix));
      const records = new Map<string, string>();
      for (let offset = 0; offset < keys.length; offset += READ_BATCH_SIZE) {
        const pairs = await AsyncStorage.multiGet(keys.slice(offset, offset + READ_BATCH_SIZE));
        for (const [key, json] of pairs) {
          if (json !== null) records.set(key.slice(prefix.length), json);
        }
      }
      return records;
    },

    async write(entries) {
      if (entries.length === 0) return;
      const pairs = entries.map(([recordId, json]): [string, string] => [prefix + recordId, json]);
      try {
        await AsyncStorage.multiSet(pairs);
      } catch {
        // Storage is full. A second failure reaches the caller.
        await removeAllCaches();
        await AsyncStorage.multiSet(pairs);
      }
    },

    remove: (recordIds) => removeKeys(recordIds.map((recordId) => prefix + recordId)),
  };
}

/** Returns undefined for a corrupt record, so that it costs only itself. */
export function parseRecord<Value>(
  json: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (json === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export async function eraseUserStorage(storageClass: StorageClass, userId: string): Promise<void> {
  const prefix = `${getVersionPrefix(storageClass)}${userId}/`;
  await removeKeys(await findKeys((key) => key.startsWith(prefix)));
}

export async function removeOutdatedCaches(): Promise<void> {
  const currentPrefix = getVersionPrefix('cache');
  await removeKeys(
    await findKeys((key) => key.startsWith('cache/') && !key.startsWith(currentPrefix)),
  );
}
