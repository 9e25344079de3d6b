import { bcv_parser as BcvParser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';

import { BOOKS, isBookId, type BookId } from './books';
import { normalizeSearchText } from '../search/normalizeSearchText';

const ALIASES: Partial<Record<BookId, string[]>> = {
  '1Sam': ['사무엘기상'],
  '2Sam': ['사무엘기하'],
  '1Kgs': ['열왕상'],
  '2Kgs': ['열왕하'],
  '1Chr': ['역대기상'],
  '2Chr': ['역대기하'],
  Ps: ['Psalms'],
  Lam: ['애가'],
  John: ['요한'],
  '1John': ['요한1서'],
  '2John': ['요한2서'],
  '3John': ['요한3서'],
  Rev: ['계시록'],
};

const FINAL_CONSONANT_PATTERN = /[\u11A8-\u11C2]$/;
const LATIN_LETTER_PATTERN = /[a-z]/i;

interface BookNames {
  bookId: BookId;
  names: string[];
}

// Both are built on first use, so that they add nothing to the app's startup.
let bookNames: BookNames[] | undefined;
let englishParser: BcvParser | undefined;

/** Hangul is decomposed, so that a half-typed syllable is a prefix of the whole one. */
function normalizeName(name: string): string {
  return normalizeSearchText(name).normalize('NFD');
}

function findBookIds(isMatch: (name: string) => boolean): BookId[] {
  bookNames ??= BOOKS.map(({ id, en, ko, koAbbreviation }) => ({
    bookId: id,
    names: [en, ko, `${ko}서`, koAbbreviation, ...(ALIASES[id] ?? [])].map(normalizeName),
  }));
  return bookNames.filter(({ names }) => names.some(isMatch)).map(({ bookId }) => bookId);
}

/** The library knows English abbreviations and misspellings; its Korean lacks common names. */
function findEnglishBookId(name: string): BookId | null {
  if (!LATIN_LETTER_PATTERN.test(name)) return null;
  englishParser ??= new BcvParser(english);
  const reference = `${name} 1:1`;
  const [match] = englishParser.parse(reference).osis_and_indices();
  const bookId = /^(\w+)\.1\.1$/.exec(match?.osis ?? '')?.[1];
  // The library skips words that it does not know, and would read "4 John" as John.
  const isWholeName = match?.indices[0] === 0 && match.indices[1] === reference.length;
  return bookId && isWholeName && isBookId(bookId) ? bookId : null;
}

/** Takes a name, an abbreviation or an unambiguous beginning, in either language. */
export function findBookId(name: string): BookId | null {
  const normalizedName = normalizeName(name);
  // A lone digit is a chapter without its book, not the beginning of "3 John".
  if (normalizedName.length < 2) return null;
  const [exactId] = findBookIds((bookName) => bookName === normalizedName);
  const knownId = exactId ?? findEnglishBookId(name.trim());
  if (knownId) return knownId;
  const [prefixId, otherId] = findBookIds((bookName) => bookName.startsWith(normalizedName));
  return prefixId && !otherId ? prefixId : null;
}

/** The books that a name being typed could become, in canonical order. */
export function findBookIdsByPrefix(text: string): BookId[] {
  // A final consonant may belong to the next syllable: 사무 is typed as 사, 삼, 사무.
  const prefix = normalizeName(text).replace(FINAL_CONSONANT_PATTERN, '');
  return findBookIds((bookName) => bookName.startsWith(prefix));
}
