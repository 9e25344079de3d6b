/** Moves the records of one table to their next format. */
export interface StorageMigration {
  /** The format version that introduced it, and the version in the keys that it writes. */
  version: number;
  sourceTable: string;
  targetTable: string;
  /** Without it, records keep their id and their text. */
  convertRecord?(value: unknown, recordId: string): [recordId: string, value: unknown];
}

const SESSION_QUERY_NAMES = [
  'blocks',
  'conversations',
  'followees',
  'groups',
  'notificationPrefs',
  'read-marks',
  'userSettings',
];

/** In ascending `version`. A released entry never changes. */
export const STORAGE_MIGRATIONS: StorageMigration[] = [
  { version: 2, sourceTable: 'queue-notes', targetTable: 'queue-sermonNotes' },
  ...SESSION_QUERY_NAMES.map((name): StorageMigration => ({
    version: 2,
    sourceTable: name,
    targetTable: 'session-queries',
    convertRecord: (data) => [JSON.stringify([name]), { updatedAt: 1, data }],
  })),
];
