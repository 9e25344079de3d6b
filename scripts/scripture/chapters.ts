import type { BookId } from '@streamside/domain/scripture/books';
import {
  getChapterId,
  type ScriptureChapter,
  type Translation,
} from '@streamside/domain/scripture/scriptureText';
import { getVerseCount } from '@streamside/domain/scripture/versification';

import type { SourceVerse } from './verseFile';
import { getLastVerse, normalizeVerses } from './verseMarks';

export interface BookChapter extends ScriptureChapter {
  bookId: BookId;
}

export function groupIntoChapters(verses: SourceVerse[], translation: Translation): BookChapter[] {
  const chaptersById = new Map<string, BookChapter>();
  for (const { bookId, chapter, ...verse } of verses) {
    const chapterId = getChapterId(translation.locale, bookId, chapter);
    const bookChapter = chaptersById.get(chapterId) ?? { translation, bookId, chapter, verses: [] };
    bookChapter.verses.push(verse);
    chaptersById.set(chapterId, bookChapter);
  }
  return [...chaptersById.values()].map((chapter) => ({
    ...chapter,
    verses: normalizeVerses(chapter.verses.sort((first, second) => first.verse - second.verse)),
  }));
}

/** The ranges of verses that the app lets a reader choose in these chapters, but that have no text. */
export function listMissingVerses(chapters: BookChapter[]): string[] {
  return chapters.flatMap(({ translation, bookId, chapter, verses }) => {
    const endVerse = { verse: getVerseCount(bookId, chapter, translation.locale) + 1 };
    return [...verses, endVerse].flatMap(({ verse }, index) => {
      const previous = verses[index - 1];
      const first = previous ? getLastVerse(previous) + 1 : 1;
      const last = verse - 1;
      if (first > last) return [];
      return `${bookId} ${chapter}:${first === last ? first : `${first}-${last}`}`;
    });
  });
}
