import { STORAGE_MIGRATIONS } from './storageMigrations';

/**
 * `cache` can be read again from the server, and is erased on sign-out. `data` exists only on this
 * device, and is erased only with the account.
 */
export type StorageClass = 'cache' | 'data';

/** The `ownerId` of the records that belong to no user. */
export const DEVICE_OWNER_ID = 'device';

export interface StorageKey {
  storageClass: string;
  version: number;
  ownerId: string;
  table: string;
  recordId: string;
}

export function formatKey({ storageClass, version, ownerId, table, recordId }: StorageKey): string {
  return `${storageClass}/v${version}/${ownerId}/${table}/${recordId}`;
}

export function parseKey(key: string): StorageKey {
  const [storageClass = '', version = '', ownerId = '', table = '', ...idParts] = key.split('/');
  return {
    storageClass,
    version: Number(version.slice(1)),
    ownerId,
    table,
    recordId: idParts.join('/'),
  };
}

/** That of the last migration that wrote `table`, so an upgrade copies only the changed tables. */
export function getTableVersion(table: string): number {
  return STORAGE_MIGRATIONS.findLast(({ targetTable }) => targetTable === table)?.version ?? 1;
}

/** `key` without its record id. */
export function getTablePrefix(key: string): string {
  return /^(?:[^/]*\/){4}/.exec(key)?.[0] ?? key;
}
