import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { translationSchema } from '@streamside/domain/scripture/scriptureText';

import type { MigrationStep } from './migrationStep';
import { writeBook } from '../scripture/writeBooks';

/** An import may hold only part of a book, so its first stored chapter need not be chapter 1. */
async function isFirstStoredChapter(
  snapshot: QueryDocumentSnapshot,
  firestore: Firestore,
): Promise<boolean> {
  const { docs } = await firestore
    .collection(COLLECTIONS.scriptureChapters)
    .where('translation.locale', '==', snapshot.get('translation.locale'))
    .where('bookId', '==', snapshot.get('bookId'))
    .select()
    .limit(1)
    .get();
  return docs[0]?.id === snapshot.id;
}

/** A book is converted whole, when the step reaches its first stored chapter. */
export const SCRIPTURE_STEP: MigrationStep = {
  description: 'Remove placeholders from imported scripture, and make its books downloadable',
  queryDocuments: (firestore) =>
    firestore.collection(COLLECTIONS.scriptureChapters).select('translation', 'bookId', 'checksum'),
  isPending: (snapshot, firestore) =>
    snapshot.get('checksum') === undefined && isFirstStoredChapter(snapshot, firestore),
  migrateDocument: (snapshot, firestore) =>
    writeBook(
      firestore,
      translationSchema.parse(snapshot.get('translation')),
      snapshot.get('bookId'),
      [],
    ),
};
