import * as SecureStore from 'expo-secure-store';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import type { KeyValueStorage } from './keyValueStorage';

// SecureStore values must stay under 2,048 bytes; a code point takes at most 4.
const PART_PATTERN = /[^]{1,500}/gu;

// The background task reads the session while the device is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Lists the keys of a value's parts. It is written last, so an interrupted write keeps the old value. */
function getManifestKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

async function readPartKeys(key: string): Promise<string[]> {
  const manifest = await SecureStore.getItemAsync(getManifestKey(key), OPTIONS);
  return manifest === null ? [] : manifest.split(' ');
}

async function deleteKeys(keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));
}

async function readItem(key: string): Promise<string | null> {
  const partKeys = await readPartKeys(key);
  const parts = await Promise.all(
    partKeys.map((partKey) => SecureStore.getItemAsync(partKey, OPTIONS)),
  );
  return parts.length === 0 || parts.includes(null) ? null : parts.join('');
}

async function writeItem(key: string, value: string): Promise<void> {
  const oldPartKeys = await readPartKeys(key);
  const slot = oldPartKeys[0]?.endsWith('.a0') ? 'b' : 'a';
  const partKeys = await Promise.all(
    (value.match(PART_PATTERN) ?? ['']).map(async (part, partIndex) => {
      const partKey = `${getManifestKey(key)}.${slot}${partIndex}`;
      await SecureStore.setItemAsync(partKey, part, OPTIONS);
      return partKey;
    }),
  );
  await SecureStore.setItemAsync(getManifestKey(key), partKeys.join(' '), OPTIONS);
  await deleteKeys(oldPartKeys);
}

async function removeItem(key: string): Promise<void> {
  await deleteKeys([getManifestKey(key), ...(await readPartKeys(key))]);
}

/**
 * Holds the Firebase session in the keychain or keystore. The iOS keychain outlasts an uninstall,
 * so a new installation drops the items that it finds there.
 */
export function createSecureStorage(storage: KeyValueStorage): ReactNativeAsyncStorage {
  const writtenKeys = new Set<string>();
  return {
    async getItem(key) {
      if ((await storage.isNewInstallation()) && !writtenKeys.has(key)) await removeItem(key);
      return readItem(key);
    },
    setItem(key, value) {
      writtenKeys.add(key);
      return writeItem(key, value);
    },
    removeItem,
  };
}

export function createSecurePersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence(createSecureStorage(storage));
}
