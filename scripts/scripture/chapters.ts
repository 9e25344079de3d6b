import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { BookId } from '@streamside/domain/scripture/books';
import {
  getChapterId,
  type ScriptureChapter,
  type Translation,
} from '@streamside/domain/scripture/scriptureText';
import { getVerseCount } from '@streamside/domain/scripture/versification';

import type { SourceVerse } from './verseFile';

export interface BookChapter extends ScriptureChapter {
  bookId: BookId;
}

// A chapter is at most about 20 KB, so a batch stays far below Firestore's 10 MB a request.
const BATCH_SIZE = 100;

export function groupIntoChapters(verses: SourceVerse[], translation: Translation): BookChapter[] {
  const chaptersById = new Map<string, BookChapter>();
  for (const { bookId, chapter, verse, text } of verses) {
    const chapterId = getChapterId(translation.locale, bookId, chapter);
    const bookChapter = chaptersById.get(chapterId) ?? { translation, bookId, chapter, verses: [] };
    bookChapter.verses.push({ verse, text });
    chaptersById.set(chapterId, bookChapter);
  }
  const chapters = [...chaptersById.values()];
  for (const chapter of chapters)
    chapter.verses.sort((first, second) => first.verse - second.verse);
  return chapters;
}

/** The verses that the app lets a reader choose in these chapters, but that have no text. */
export function listMissingVerses(chapters: BookChapter[]): string[] {
  return chapters.flatMap(({ translation, bookId, chapter, verses }) => {
    const presentVerses = new Set(verses.map(({ verse }) => verse));
    const verseCount = getVerseCount(bookId, chapter, translation.locale);
    return Array.from({ length: verseCount }, (_, index) => index + 1)
      .filter((verse) => !presentVerses.has(verse))
      .map((verse) => `${bookId} ${chapter}:${verse}`);
  });
}

/** Replaces each chapter whole, in order, so an interrupted import can be run again. */
export async function writeChapters(
  firestore: Firestore,
  chapters: BookChapter[],
  onProgress?: (writtenCount: number) => void,
): Promise<void> {
  const collection = firestore.collection(COLLECTIONS.scriptureChapters);
  for (let offset = 0; offset < chapters.length; offset += BATCH_SIZE) {
    const batchChapters = chapters.slice(offset, offset + BATCH_SIZE);
    const batch = firestore.batch();
    for (const data of batchChapters) {
      const chapterId = getChapterId(data.translation.locale, data.bookId, data.chapter);
      batch.set(collection.doc(chapterId), data);
    }
    await batch.commit();
    onProgress?.(offset + batchChapters.length);
  }
}
