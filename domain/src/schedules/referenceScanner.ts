import { FIELD_BREAK } from './dateMarks';
import { BOOKS, type BookId } from '../scripture/books';
import { findBookId, findExactBookId } from '../scripture/bookSearch';
import { getChapterCount } from '../scripture/versification';

/** The numbers of one reference, as written. */
export interface ScannedReference {
  /** Null when the numbers stand alone. */
  bookId: BookId | null;
  rangeText: string;
  /** A word that names no book comes right before the numbers: a title, or a misspelled book. */
  followsUnknownWord: boolean;
}

const NUMBER = String.raw`\d{1,3}(?!\d)`;
const VERSE = String.raw`${NUMBER}(?: ?절)?(?:[a-d](?![a-z])|[상중하](?![가-힣]))?`;
const BOUND = String.raw`(?:${NUMBER} ?(?:[:.장편]|verses?|vv?\.?) ?${VERSE}|${NUMBER} ?[장편]|${VERSE})`;
const RANGE_SEPARATOR = String.raw`(?: ?(?:[-~〜∼‐‑–—−]|부터|에서) ?| (?:to|through) )`;
const RANGE = String.raw`${BOUND}(?:${RANGE_SEPARATOR}${BOUND}(?:까지)?|ff\b)?`;
const RANGE_SEPARATOR_PATTERN = new RegExp(RANGE_SEPARATOR, 'iy');
const SINGLE_BOUND_PATTERN = new RegExp(`^${BOUND}$`, 'i');
// Not a time, or a count of days or people.
const RANGE_PATTERN = new RegExp(
  String.raw`${RANGE}(?!\d|[시분일주차강명월년]| ?[ap]m\b|:\d)`,
  'iy',
);
const LIST_SEPARATOR_PATTERN = / ?[,;&] ?(?=\d)/y;
// The start of a word or a number.
const TOKEN_PATTERN = /\d+|\p{L}+/gu;
const ORDINAL = String.raw`(?:[1-3](?:st|nd|rd)?|I{1,3}(?= )|First|Second|Third)`;
const NAME_PATTERN = new RegExp(
  String.raw`요한 ?[1-3] ?서|[가-힣]{1,7}(?: (?:복음|행전|계시록|애가|[전후]서|[상하]))?(?![가-힣])|Song of (?:Songs|Solomon)|(?:${ORDINAL} ?)?[a-z]{2,14}(?![a-z])`,
  'iy',
);
// Between a name and its numbers, as in `누가복음(Luke) 5:1` and `Gen. 1`.
const NAME_SUFFIX_PATTERN = /\.?(?: ?\([^()]{1,20}\))?[ \t,]?(?: ?(?:chapters?|ch\.|제) ?)?/iy;

function matchAt(pattern: RegExp, text: string, index: number): string {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0] ?? '';
}

/** The word at `index`, and the first range after it. */
function matchName(
  line: string,
  index: number,
): { name: string; rangeIndex: number; rangeText: string } {
  const name = matchAt(NAME_PATTERN, line, index);
  const rangeIndex =
    index + name.length + matchAt(NAME_SUFFIX_PATTERN, line, index + name.length).length;
  return { name, rangeIndex, rangeText: name && matchAt(RANGE_PATTERN, line, rangeIndex) };
}

/** The book that starts at `index` and has numbers after it, and where those start. */
function matchBook(line: string, index: number): { bookId: BookId; rangeIndex: number } | null {
  const { name, rangeIndex, rangeText } = matchName(line, index);
  // "is 5" and "am 6" are words.
  if (!rangeText || (/^[a-z]{2}$/.test(name) && !rangeText.includes(':'))) return null;
  const bookId = /^[가-힣]$|^[a-z]{2}$/i.test(name) ? findExactBookId(name) : findBookId(name);
  // In `Jude, 2 John 1` the number belongs to the next book.
  if (!bookId || (/^\d$/.test(rangeText) && startsNumberedBook(line, rangeIndex))) return null;
  return { bookId, rangeIndex };
}

/** Not the chapter and title in `Mark 1 The beginning`: such a book has numbers, or one chapter. */
function startsNumberedBook(line: string, index: number): boolean {
  const { name, rangeText } = matchName(line, index);
  const bookId = /^\d/.test(name) ? findBookId(name) : null;
  return bookId !== null && (rangeText !== '' || getChapterCount(bookId) === 1);
}

/** The ranges from `index` on, up to the next book: `1` in `Neh 1, 2 Co 1`. */
function matchRangeList(line: string, index: number): string {
  let endIndex = index + matchAt(RANGE_PATTERN, line, index).length;
  for (;;) {
    const nextIndex = endIndex + matchAt(LIST_SEPARATOR_PATTERN, line, endIndex).length;
    const nextRange =
      nextIndex > endIndex &&
      !startsNumberedBook(line, nextIndex) &&
      matchAt(RANGE_PATTERN, line, nextIndex);
    if (!nextRange) return line.slice(index, endIndex);
    endIndex = nextIndex + nextRange.length;
  }
}

/**
 * Extends a range whose end names a book, as in `막 1:1~막 1:8`. The name of the next book, as in
 * `Gen 50 - Exod 2`, stays in `rangeText`, which then fails to parse: no passage spans two books.
 */
function matchBookRange(
  line: string,
  bookId: BookId,
  index: number,
): { rangeText: string; endIndex: number } {
  const startText = matchRangeList(line, index);
  const startEndIndex = index + startText.length;
  const separator = matchAt(RANGE_SEPARATOR_PATTERN, line, startEndIndex);
  const endBook =
    separator &&
    SINGLE_BOUND_PATTERN.test(startText) &&
    matchBook(line, startEndIndex + separator.length);
  if (!endBook || ![bookId, findNextBookId(bookId)].includes(endBook.bookId))
    return { rangeText: startText, endIndex: startEndIndex };

  const endText = matchRangeList(line, endBook.rangeIndex);
  const endIndex = endBook.rangeIndex + endText.length;
  const rangeText =
    endBook.bookId === bookId ? `${startText}-${endText}` : line.slice(index, endIndex);
  return { rangeText, endIndex };
}

function findNextBookId(bookId: BookId): BookId | undefined {
  return BOOKS[BOOKS.findIndex(({ id }) => id === bookId) + 1]?.id;
}

/** Whether a word that starts no reference follows `index`. */
function isBeforeProse(line: string, index: number): boolean {
  return /^ \p{L}/u.test(line.slice(index, index + 2)) && !matchBook(line, index + 1);
}

function matchReference(
  line: string,
  index: number,
  isFirst: boolean,
): { reference: ScannedReference; endIndex: number } | null {
  const book = matchBook(line, index);
  if (book) {
    const { rangeText, endIndex } = matchBookRange(line, book.bookId, book.rangeIndex);
    return { reference: { bookId: book.bookId, rangeText, followsUnknownWord: false }, endIndex };
  }
  // A book of one chapter needs no numbers, but in `1 Kgs 18 Obadiah meets Elijah` it starts a title.
  const name = matchAt(NAME_PATTERN, line, index);
  const bookId = name ? findExactBookId(name) : null;
  if (
    bookId &&
    getChapterCount(bookId) === 1 &&
    (isFirst || !isBeforeProse(line, index + name.length))
  ) {
    return {
      reference: { bookId, rangeText: '1', followsUnknownWord: false },
      endIndex: index + name.length,
    };
  }
  if (!/[:장편]/.test(matchAt(RANGE_PATTERN, line, index))) return null;
  const rangeText = matchRangeList(line, index);
  const followsUnknownWord = /\p{L}\.? ?$/u.test(line.slice(Math.max(0, index - 3), index));
  return {
    reference: { bookId: null, rangeText, followsUnknownWord },
    endIndex: index + rangeText.length,
  };
}

/** Takes every reference out of `line`. */
export function extractReferences(line: string): { references: ScannedReference[]; rest: string } {
  const references: ScannedReference[] = [];
  let rest = '';
  let endIndex = 0;
  for (const { index } of line.matchAll(TOKEN_PATTERN)) {
    const match = index >= endIndex && matchReference(line, index, references.length === 0);
    if (!match) continue;
    references.push(match.reference);
    rest += line.slice(endIndex, index) + FIELD_BREAK;
    endIndex = match.endIndex;
  }
  return { references, rest: rest + line.slice(endIndex) };
}

/** The book that a heading such as `A winter walk through Luke` names in full. */
export function findHeadingBook(line: string): BookId | null {
  for (const { index } of line.matchAll(TOKEN_PATTERN)) {
    const name = matchAt(NAME_PATTERN, line, index);
    const bookId = /^[가-힣]{2}|^[A-Z\d].{2}/.test(name) ? findExactBookId(name) : null;
    if (bookId) return bookId;
  }
  return null;
}
