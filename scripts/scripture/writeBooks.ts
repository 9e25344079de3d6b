import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { BookId } from '@streamside/domain/scripture/books';
import {
  getChapterId,
  scriptureChapterSchema,
  type ScriptureChapter,
  type Translation,
} from '@streamside/domain/scripture/scriptureText';
import { getBookDocumentId } from '@streamside/domain/scripture/translationManifest';
import { getChapterCount } from '@streamside/domain/scripture/versification';

import type { BookChapter } from './chapters';
import { normalizeVerses } from './verseMarks';
import { getDocumentRef, parseSnapshot } from '../../functions/src/core/documents';
import { hashText } from '../../functions/src/core/hash';

const CHECKSUM_LENGTH = 12;

/**
 * Stores a book's chapters, its download and its manifest entry in one batch. A stored chapter that
 * is not among `newChapters` is kept, in the current format.
 */
export async function writeBook(
  firestore: Firestore,
  translation: Translation,
  bookId: BookId,
  newChapters: ScriptureChapter[],
): Promise<void> {
  const { locale } = translation;
  const getChapterRef = (chapter: number) =>
    getDocumentRef(firestore, COLLECTIONS.scriptureChapters, getChapterId(locale, bookId, chapter));
  const otherRefs = Array.from({ length: getChapterCount(bookId) }, (_, index) => index + 1)
    .filter((number) => !newChapters.some(({ chapter }) => chapter === number))
    .map(getChapterRef);
  const snapshots = otherRefs.length > 0 ? await firestore.getAll(...otherRefs) : [];
  const keptChapters = snapshots
    .flatMap((snapshot) => parseSnapshot(snapshot, scriptureChapterSchema) ?? [])
    .map((chapter) => ({ ...chapter, verses: normalizeVerses(chapter.verses) }));

  const chapters = [...keptChapters, ...newChapters]
    .sort((first, second) => first.chapter - second.chapter)
    .map(({ translation, chapter, verses }) => ({ translation, chapter, verses }));
  const chaptersJson = JSON.stringify(chapters);
  const checksum = hashText(chaptersJson).slice(0, CHECKSUM_LENGTH);
  const bookEntry = { checksum, byteCount: Buffer.byteLength(chaptersJson) };

  const batch = firestore.batch();
  for (const data of chapters)
    batch.set(getChapterRef(data.chapter), { ...data, bookId, checksum });
  batch.set(
    getDocumentRef(firestore, COLLECTIONS.scriptureBooks, getBookDocumentId(locale, bookId)),
    { chaptersJson },
  );
  batch.set(
    getDocumentRef(firestore, COLLECTIONS.scriptureManifests, locale),
    { translation, booksById: { [bookId]: bookEntry } },
    { merge: true },
  );
  await batch.commit();
}

/** Each book is replaced atomically, so an interrupted import can be run again. */
export async function writeBooks(
  firestore: Firestore,
  translation: Translation,
  chapters: BookChapter[],
  onBookWritten?: (bookId: BookId) => void,
): Promise<void> {
  for (const bookId of new Set(chapters.map((chapter) => chapter.bookId))) {
    const bookChapters = chapters.filter((chapter) => chapter.bookId === bookId);
    await writeBook(firestore, translation, bookId, bookChapters);
    onBookWritten?.(bookId);
  }
}
