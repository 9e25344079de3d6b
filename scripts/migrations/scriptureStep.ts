import { COLLECTIONS } from '@streamside/domain/collections';
import { translationSchema } from '@streamside/domain/scripture/scriptureText';

import type { MigrationStep } from './migrationStep';
import { writeBook } from '../scripture/writeBooks';

/** A book is converted whole, when the step reaches its first chapter. */
export const SCRIPTURE_STEP: MigrationStep = {
  description: 'Remove placeholders from imported scripture, and make its books downloadable',
  queryDocuments: (firestore) =>
    firestore.collection(COLLECTIONS.scriptureChapters).where('chapter', '==', 1),
  isPending: (snapshot) => snapshot.get('checksum') === undefined,
  migrateDocument: (snapshot, firestore) =>
    writeBook(
      firestore,
      translationSchema.parse(snapshot.get('translation')),
      snapshot.get('bookId'),
      [],
    ),
};
