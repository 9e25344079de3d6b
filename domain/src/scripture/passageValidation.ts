import type { Locale } from '../fields';
import type { BookId } from './books';
import {
  comparePositions,
  MAX_PASSAGE_CHAPTER_COUNT,
  type Passage,
  type VersePosition,
} from './passage';
import { getChapterCount, getVerseCount } from './versification';

export type PassageError =
  | { reason: 'chapterOutOfRange'; bookId: BookId; chapterCount: number }
  | { reason: 'verseOutOfRange'; bookId: BookId; chapter: number; verseCount: number }
  | { reason: 'reversedRange' }
  | { reason: 'tooManyChapters' };

function findPositionError(
  bookId: BookId,
  { chapter, verse }: VersePosition,
  locale: Locale,
): PassageError | null {
  const verseCount = getVerseCount(bookId, chapter, locale);
  if (verseCount === 0) {
    return { reason: 'chapterOutOfRange', bookId, chapterCount: getChapterCount(bookId) };
  }
  if (verse >= 1 && verse <= verseCount) return null;
  return { reason: 'verseOutOfRange', bookId, chapter, verseCount };
}

/** Returns null when the passage exists in the verse numbering of `locale`. */
export function findPassageError(
  { bookId, start, end }: Passage,
  locale: Locale,
): PassageError | null {
  const positionError =
    findPositionError(bookId, start, locale) ?? findPositionError(bookId, end, locale);
  if (positionError) return positionError;
  if (comparePositions(start, end) > 0) return { reason: 'reversedRange' };
  const chapterCount = end.chapter - start.chapter + 1;
  return chapterCount > MAX_PASSAGE_CHAPTER_COUNT ? { reason: 'tooManyChapters' } : null;
}
