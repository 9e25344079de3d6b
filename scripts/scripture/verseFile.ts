import iconv from 'iconv-lite';

import { LOCALES } from '@streamside/domain/fields';
import type { BookId } from '@streamside/domain/scripture/books';
import { findBookId } from '@streamside/domain/scripture/bookSearch';
import type { ChapterVerse } from '@streamside/domain/scripture/scriptureText';
import { getChapterCount, getVerseCount } from '@streamside/domain/scripture/versification';

import { findUsfmBookId } from './usfmCodes';
import { extractHeadings } from './verseMarks';

/** A verse as its file has it, marks and placeholders included. */
export interface SourceVerse extends ChapterVerse {
  bookId: BookId;
  chapter: number;
}

export interface VerseFile {
  verses: SourceVerse[];
  /** The lines above the first verse. */
  titleLines: string[];
  /** Each names a line and its cause. A file with any error must not be imported. */
  errors: string[];
}

const BOOK_NAME_PATTERN = /^\d?\D+(?:\d서)?/;
const VERSE_PATTERN = /^\s*(\d+):(\d+)(?:[-–~](\d+))?(?:\s+(.*))?$/s;
const VERSE_NUMBER_PATTERN = /\d:\d/;
// The decoder writes U+FFFD or a C1 control for a byte that it cannot decode. UTF-16 has NUL bytes.
const INVALID_ENCODING_PATTERN = /[\uFFFD\0\x80-\x9F]/;
const MARKUP_PATTERN = /[<>{}]/;
const EXCERPT_LENGTH = 40;

const bookIdsByName = new Map<string, BookId | null>();

function findCachedBookId(bookName: string): BookId | null {
  if (!bookIdsByName.has(bookName)) {
    bookIdsByName.set(bookName, findUsfmBookId(bookName) ?? findBookId(bookName));
  }
  return bookIdsByName.get(bookName) ?? null;
}

type ParsedLine =
  | { type: 'verse'; sourceVerse: SourceVerse }
  | { type: 'error'; cause: string; canBeTitle?: boolean };

function findVerseError(sourceVerse: SourceVerse): string | null {
  const { bookId, chapter, verse, lastVerse = verse, text } = sourceVerse;
  // Either numbering is accepted: some English translations number 3 John as 개역한글 does.
  const verseCount = Math.max(...LOCALES.map((locale) => getVerseCount(bookId, chapter, locale)));
  if (verseCount === 0) {
    return `chapter (${chapter}) is outside 1-${getChapterCount(bookId)} for ${bookId}`;
  }
  if (verse < 1 || verse > verseCount) {
    return `verse (${verse}) is outside 1-${verseCount} for ${bookId} ${chapter}`;
  }
  if (lastVerse < verse || lastVerse > verseCount) {
    return `lastVerse (${lastVerse}) is outside ${verse}-${verseCount} for ${bookId} ${chapter}`;
  }
  if (text.includes('\t')) return 'the text has a tab; delete any column after the text';
  if (text.includes('""')) return 'the text has doubled quotation marks; save it without quoting';
  const hasMarkup = MARKUP_PATTERN.test(extractHeadings(text).text);
  return hasMarkup ? 'the text has markup in <> or {}; only a leading heading may have it' : null;
}

function parseLine(line: string): ParsedLine {
  const bookName = BOOK_NAME_PATTERN.exec(line)?.[0] ?? '';
  const rest = line.slice(bookName.length);
  const [, chapter, verse, lastVerse, text = ''] = VERSE_PATTERN.exec(rest) ?? [];
  const bookId = findCachedBookId(bookName);
  if (!chapter) {
    const cause = `expected "BOOK CHAPTER:VERSE TEXT", found "${line.slice(0, EXCERPT_LENGTH)}"`;
    // Even at the top of the file, a line that looks like a verse is a damaged one.
    const isLikeVerse = (bookId !== null && rest !== '') || VERSE_NUMBER_PATTERN.test(line);
    return { type: 'error', cause, canBeTitle: !isLikeVerse };
  }
  if (!bookId) return { type: 'error', cause: `book (${bookName.trim()}) is unknown` };

  const sourceVerse: SourceVerse = { bookId, chapter: Number(chapter), verse: Number(verse), text };
  if (lastVerse) sourceVerse.lastVerse = Number(lastVerse);
  const cause = findVerseError(sourceVerse);
  return cause ? { type: 'error', cause } : { type: 'verse', sourceVerse };
}

function listReferences({ bookId, chapter, verse, lastVerse = verse }: SourceVerse): string[] {
  return Array.from(
    { length: lastVerse - verse + 1 },
    (_, index) => `${bookId} ${chapter}:${verse + index}`,
  );
}

function describeEncodingError(encoding: string): string {
  const remedy =
    encoding === 'utf-8'
      ? 'pass --encoding (euc-kr for a file from Korean Windows, utf-16le for "Unicode text")'
      : 'save the file as UTF-8 and omit --encoding';
  return `a byte is NUL or not valid ${encoding}; ${remedy}`;
}

/** Parses text with one verse a line: `창1:1 …`, `Gen 1:1-2 …` or `Genesis 1:1<TAB>…`. */
export function parseVerseFile(bytes: Uint8Array, encoding = 'utf-8'): VerseFile {
  const file: VerseFile = { verses: [], titleLines: [], errors: [] };
  const lineNumbersByVerse = new Map<string, number>();
  // Node's own euc-kr lacks the syllables that Korean Windows adds, which a whole Bible uses.
  const lines = iconv
    .decode(Buffer.from(bytes), encoding)
    .normalize('NFC')
    .split(/\r\n|\r|\n/);

  for (const [lineIndex, rawLine] of lines.entries()) {
    const lineNumber = lineIndex + 1;
    const line = rawLine.replace(/[^\S\t]+/g, ' ').trim();
    if (INVALID_ENCODING_PATTERN.test(line)) {
      return { ...file, errors: [`line ${lineNumber}: ${describeEncodingError(encoding)}`] };
    }
    if (line === '') continue;

    const parsedLine = parseLine(line);
    if (parsedLine.type === 'error') {
      if (parsedLine.canBeTitle && file.verses.length === 0) file.titleLines.push(line);
      else file.errors.push(`line ${lineNumber}: ${parsedLine.cause}`);
      continue;
    }

    const references = listReferences(parsedLine.sourceVerse);
    const duplicate = references.find((reference) => lineNumbersByVerse.has(reference));
    if (duplicate) {
      const firstLineNumber = lineNumbersByVerse.get(duplicate);
      file.errors.push(`line ${lineNumber}: ${duplicate} duplicates line ${firstLineNumber}`);
    } else {
      for (const reference of references) lineNumbersByVerse.set(reference, lineNumber);
      file.verses.push(parsedLine.sourceVerse);
    }
  }

  if (file.verses.length === 0 && file.errors.length === 0) {
    file.errors.push('line 1: no line has the form "BOOK CHAPTER:VERSE TEXT"');
  }
  return file;
}
