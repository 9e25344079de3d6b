import { BOOK_ALIASES } from './bookAliases';
import { BOOKS, type BookId } from './books';
import { normalizeSearchText } from '../search/normalizeSearchText';

const FINAL_CONSONANT_PATTERN = /[\u11A8-\u11C2]$/;
const TITLE_PATTERN = /^(?:the )?(?:(?:book|gospel) (?:of|according to) )?(?:(?:saint|st\.?) )?/i;
const ORDINAL_PATTERNS = [
  /^(?:I|1st|first)\.? /i,
  /^(?:II|2nd|second)\.? /i,
  /^(?:III|3rd|third)\.? /i,
];

// Built on first use, so that it adds nothing to the app's startup.
let bookIdsByName: Map<string, BookId> | undefined;

/** Hangul is decomposed, so that a half-typed syllable is a prefix of the whole one. */
function normalizeName(name: string): string {
  const numberedName = ORDINAL_PATTERNS.reduce(
    (text, pattern, index) => text.replace(pattern, String(index + 1)),
    name.trim().replace(TITLE_PATTERN, ''),
  );
  return normalizeSearchText(numberedName).normalize('NFD');
}

function getBookIdsByName(): Map<string, BookId> {
  bookIdsByName ??= new Map(
    BOOKS.flatMap(({ id, en, ko, koAbbreviation }) =>
      [id, en, ko, `${ko}서`, koAbbreviation, ...(BOOK_ALIASES[id] ?? [])].map(
        (name) => [normalizeName(name), id] as const,
      ),
    ),
  );
  return bookIdsByName;
}

function findBookIds(prefix: string): BookId[] {
  const bookIds = new Set<BookId>();
  for (const [name, bookId] of getBookIdsByName()) if (name.startsWith(prefix)) bookIds.add(bookId);
  return [...bookIds];
}

/** Takes a name or a listed abbreviation, in either language. */
export function findExactBookId(name: string): BookId | null {
  return getBookIdsByName().get(normalizeName(name)) ?? null;
}

/** Also takes an unambiguous prefix. */
export function findBookId(name: string): BookId | null {
  const normalizedName = normalizeName(name);
  // A lone digit is a chapter without its book, not the beginning of "3 John".
  if (normalizedName.length < 2) return null;
  const exactId = getBookIdsByName().get(normalizedName);
  if (exactId) return exactId;
  const [prefixId, otherId] = findBookIds(normalizedName);
  return prefixId && !otherId ? prefixId : null;
}

/** The books that a name being typed could become, in canonical order. */
export function findBookIdsByPrefix(text: string): BookId[] {
  // A final consonant may belong to the next syllable: 사무 is typed as 사, 삼, 사무.
  return findBookIds(normalizeName(text).replace(FINAL_CONSONANT_PATTERN, ''));
}
