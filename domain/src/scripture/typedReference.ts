import type { Locale } from '../fields';
import type { BookId } from './books';
import { findBookId, findBookIdsByPrefix } from './bookSearch';
import type { Passage } from './passage';
import { findPassageError, type PassageError } from './passageValidation';
import { getChapterCount, getVerseCount } from './versification';

export type TypedReferenceError =
  | PassageError
  | { reason: 'unknownBook' }
  | { reason: 'multipleRanges' }
  | { reason: 'unreadableNumbers' };

export type TypedReference =
  | { type: 'passage'; passage: Passage }
  /** The text is a book's name, or the beginning of one. */
  | { type: 'books'; bookIds: BookId[] }
  | { type: 'error'; error: TypedReferenceError };

/** One end of a range, as typed. */
interface RangeBound {
  chapter?: number;
  verse?: number;
}

/** A book's name, which has a digit only as in `1 John` or `요한1서`, and the rest. */
const REFERENCE_PATTERN = /^(\d?\D+(?:\d\s*서)?)(.*)$/;
const CHAPTER_WORD_PATTERN = /\s(?:chapters?|ch\.?|제)\s*(?=\d)/gi;
const OUTER_PUNCTUATION_PATTERN = /^[\s([“"]+|[\s)\]”".:-]+$/g;
const RANGE_SEPARATOR_PATTERN = /[~〜∼‐‑–—−]|부터|에서|\s(?:to|through)\s/gi;
const CHAPTER_AND_VERSE_PATTERN = /^(\d+)\s*(?:[:.장편\s]|verses?|vv?\.?)\s*(\d+)\s*절?$/i;
const SINGLE_NUMBER_PATTERN = /^(\d+)\s*([장편절])?$/;
const LIST_SEPARATOR_PATTERN = /[,;&]|\sand\s/i;

function normalizeReference(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(CHAPTER_WORD_PATTERN, ' ')
    .replace(RANGE_SEPARATOR_PATTERN, '-')
    .replace('까지', '')
    .replace(OUTER_PUNCTUATION_PATTERN, '');
}

/** A number with no 장, 편 or 절 after it counts in `defaultUnit`. */
function parseBound(text: string, defaultUnit: keyof RangeBound): RangeBound | null {
  const [, chapter, verse] = CHAPTER_AND_VERSE_PATTERN.exec(text.trim()) ?? [];
  if (chapter) return { chapter: Number(chapter), verse: Number(verse) };
  const [, number, suffix] = SINGLE_NUMBER_PATTERN.exec(text.trim()) ?? [];
  if (!number) return null;
  const isVerse = suffix ? suffix === '절' : defaultUnit === 'verse';
  return isVerse ? { verse: Number(number) } : { chapter: Number(number) };
}

// The library's range grammar is not used: it shortens John 3:16-40 to 3:16-36, reads 3:18-16 as
// two verses, and misreads 장, 편 and 절.
function parseRange(bookId: BookId, rangeText: string, locale: Locale): Passage | null {
  const [startText = '', endText, extraText] = rangeText.split('-');
  const hasOneChapter = getChapterCount(bookId) === 1;
  // "Jude 3" is a verse, but "Jude 1" is the chapter.
  const start = parseBound(startText, hasOneChapter && rangeText !== '1' ? 'verse' : 'chapter');
  const startChapter = start?.chapter ?? (hasOneChapter ? 1 : undefined);
  if (!start || startChapter === undefined || extraText !== undefined) return null;

  const endUnit = start.verse === undefined ? 'chapter' : 'verse';
  const end = endText === undefined ? start : parseBound(endText, endUnit);
  if (!end) return null;
  const endChapter = end.chapter ?? startChapter;
  return {
    bookId,
    start: { chapter: startChapter, verse: start.verse ?? 1 },
    end: { chapter: endChapter, verse: end.verse ?? getVerseCount(bookId, endChapter, locale) },
  };
}

function createError(error: TypedReferenceError): TypedReference {
  return { type: 'error', error };
}

/** Reads a reference in either language, and validates it in the verse numbering of `locale`. */
export function parseTypedReference(text: string, locale: Locale): TypedReference {
  const reference = normalizeReference(text);
  const bookIds = findBookIdsByPrefix(reference);
  if (bookIds.length > 0) return { type: 'books', bookIds };

  const [, bookName = '', rangeText = ''] = REFERENCE_PATTERN.exec(reference) ?? [];
  const bookId = findBookId(bookName);
  if (!bookId) return createError({ reason: 'unknownBook' });
  if (rangeText === '') return { type: 'books', bookIds: [bookId] };
  if (LIST_SEPARATOR_PATTERN.test(rangeText)) return createError({ reason: 'multipleRanges' });

  const passage = parseRange(bookId, rangeText.trim(), locale);
  if (!passage) return createError({ reason: 'unreadableNumbers' });
  const error = findPassageError(passage, locale);
  return error ? createError(error) : { type: 'passage', passage };
}
