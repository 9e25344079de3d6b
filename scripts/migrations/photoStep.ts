import type { MigrationStep } from './migrationStep';
import {
  isUnreferencedFile,
  MAX_SWEPT_AGE_MS,
  queryFilesOlderThan,
} from '../../functions/src/photos/photoSweep';

export const PHOTO_STEP: MigrationStep = {
  description: 'Delete the unreferenced photo files that are too old for the daily sweep',
  queryDocuments: (firestore) => queryFilesOlderThan(firestore, Date.now() - MAX_SWEPT_AGE_MS),
  isPending: isUnreferencedFile,
  migrateDocument: ({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime }),
};
