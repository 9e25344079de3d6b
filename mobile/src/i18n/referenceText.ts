import { getBookName, type BookId } from '@streamside/domain/scripture/books';
import type { ChapterAddress } from '@streamside/domain/scripture/chapterOrder';
import { MAX_PASSAGE_CHAPTER_COUNT } from '@streamside/domain/scripture/passage';
import type { TypedReferenceError } from '@streamside/domain/scripture/typedReference';

import { getCurrentLocale, i18n } from './i18n';

// Psalms has texts of its own, since its chapters are psalms (편, not 장).

export function formatChapter(bookId: BookId, chapter: number): string {
  return i18n.t(bookId === 'Ps' ? 'scripture.psalmNumber' : 'scripture.chapterNumber', { chapter });
}

export function describeReferenceError(error: TypedReferenceError): string {
  switch (error.reason) {
    case 'chapterOutOfRange': {
      const key = error.bookId === 'Ps' ? 'psalmOutOfRange' : error.reason;
      const book = getBookName(error.bookId, getCurrentLocale());
      return i18n.t(`scripture.errors.${key}`, { book, count: error.chapterCount });
    }
    case 'verseOutOfRange': {
      const { bookId, chapter, verseCount } = error;
      const key = bookId === 'Ps' ? 'psalmVerseOutOfRange' : error.reason;
      const book = getBookName(bookId, getCurrentLocale());
      return i18n.t(`scripture.errors.${key}`, { book, chapter, count: verseCount });
    }
    case 'tooManyChapters':
      return i18n.t('scripture.errors.tooManyChapters', { count: MAX_PASSAGE_CHAPTER_COUNT });
    default:
      return i18n.t(`scripture.errors.${error.reason}`);
  }
}

/** `John 15` or `요한복음 15장`. */
export function formatChapterReference({ bookId, chapter }: ChapterAddress): string {
  const book = getBookName(bookId, getCurrentLocale());
  return i18n.t(bookId === 'Ps' ? 'reader.psalmReference' : 'reader.chapterReference', {
    book,
    chapter,
  });
}
