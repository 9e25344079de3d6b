import type { BookId } from './books';
import { findBookId, findBookIdsByPrefix } from './bookSearch';
import { comparePositions, type Passage } from './passage';
import { findPassageError, type PassageError } from './passageValidation';
import { joinAdjacentPassages, parseVerseRanges } from './verseRanges';
import type { Locale } from '../fields';

export type TypedReferenceError =
  | PassageError
  | { reason: 'unknownBook' }
  /** `enclosingPassage` covers every range, where one valid passage can. */
  | { reason: 'multipleRanges'; enclosingPassage?: Passage }
  | { reason: 'unreadableNumbers' };

export type TypedReference =
  | { type: 'passage'; passage: Passage }
  /** The text is a book's name, or the beginning of one. */
  | { type: 'books'; bookIds: BookId[] }
  | { type: 'error'; error: TypedReferenceError };

/** A book's name, which has a digit only as in `1 John` or `요한1서`, and the rest. */
const REFERENCE_PATTERN = /^(\d?\D+(?:\d\s*서)?)(.*)$/;
const CHAPTER_WORD_PATTERN = /\s(?:chapters?|ch\.?|제)\s*(?=\d)/gi;
const LABEL_PATTERN = /^[^\d:]{1,20}:(?=\s?\d?\s?\p{L})|^\[?본문\]?/u;
// A name in the other language or a translation, as in `마태복음(Matthew)5:1` and `3:16 (개역개정)`.
const ANNOTATION_PATTERN = /(\S ?)[([]\d?[^\d()[\]]+\d{0,4}[)\]]/g;
const TRAILING_WORDS_PATTERN =
  /([\d장편절][a-d]?),? ?(?:(?:[A-Z]{3,5}\d{0,4}|niv|esv|kjv|말씀|개역개정|개역한글|새번역|공동번역|아멘)[ .]*)+$/;
const OUTER_PUNCTUATION_PATTERN = /^[\s([<〈《「『“"]+|[\s)\]>〉》」』”".,:~–-]+$/g;
const OTHER_BOOK_PATTERN = /[,;&] ?\d? ?\p{L}/u;

function normalizeReference(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LABEL_PATTERN, '')
    .trim()
    .replace(ANNOTATION_PATTERN, '$1')
    .replace(CHAPTER_WORD_PATTERN, ' ')
    .replace(OUTER_PUNCTUATION_PATTERN, '')
    .replace(TRAILING_WORDS_PATTERN, '$1');
}

function createError(error: TypedReferenceError): TypedReference {
  return { type: 'error', error };
}

function enclosePassages(first: Passage, second: Passage): Passage {
  return {
    bookId: first.bookId,
    start: comparePositions(first.start, second.start) < 0 ? first.start : second.start,
    end: comparePositions(first.end, second.end) > 0 ? first.end : second.end,
  };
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

  const ranges = parseVerseRanges(bookId, rangeText, locale);
  if (!ranges) {
    return createError({
      reason: OTHER_BOOK_PATTERN.test(rangeText) ? 'multipleRanges' : 'unreadableNumbers',
    });
  }
  const rangeError = ranges.map((range) => findPassageError(range, locale)).find(Boolean);
  if (rangeError) return createError(rangeError);

  const passage = ranges.reduce(enclosePassages);
  const error = findPassageError(passage, locale);
  if (joinAdjacentPassages(ranges, locale).length > 1) {
    return createError({ reason: 'multipleRanges', enclosingPassage: error ? undefined : passage });
  }
  return error ? createError(error) : { type: 'passage', passage };
}
