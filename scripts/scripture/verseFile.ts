import { LOCALES } from '@streamside/domain/fields';
import type { BookId } from '@streamside/domain/scripture/books';
import { findBookId } from '@streamside/domain/scripture/bookSearch';
import { getChapterCount, getVerseCount } from '@streamside/domain/scripture/versification';

export interface SourceVerse {
  bookId: BookId;
  chapter: number;
  verse: number;
  text: string;
}

export interface VerseFile {
  verses: SourceVerse[];
  /** The lines above the first verse. */
  titleLines: string[];
  /** Each names a line and its cause. A file with any error must not be imported. */
  errors: string[];
}

const BOOK_NAME_PATTERN = /^\d?\D+(?:\d서)?/;
const VERSE_PATTERN = /^\s*(\d+):(\d+)(?:\s+(.*))?$/s;
const VERSE_NUMBER_PATTERN = /\d:\d/;
// TextDecoder writes U+FFFD for a byte that is not UTF-8. UTF-16 text is full of NUL bytes.
const INVALID_ENCODING_PATTERN = /[\uFFFD\0]/;
const EXCERPT_LENGTH = 40;

const bookIdsByName = new Map<string, BookId | null>();

function findCachedBookId(bookName: string): BookId | null {
  if (!bookIdsByName.has(bookName)) bookIdsByName.set(bookName, findBookId(bookName));
  return bookIdsByName.get(bookName) ?? null;
}

type ParsedLine =
  | { type: 'verse'; sourceVerse: SourceVerse }
  | { type: 'error'; cause: string; canBeTitle?: boolean };

function findVerseError({ bookId, chapter, verse, text }: SourceVerse): string | null {
  // Either numbering is accepted: some English translations number 3 John as 개역한글 does.
  const verseCount = Math.max(...LOCALES.map((locale) => getVerseCount(bookId, chapter, locale)));
  if (verseCount === 0) {
    return `chapter (${chapter}) is outside 1-${getChapterCount(bookId)} for ${bookId}`;
  }
  if (verse < 1 || verse > verseCount) {
    return `verse (${verse}) is outside 1-${verseCount} for ${bookId} ${chapter}`;
  }
  if (text.includes('\t')) return 'the text has a tab; delete any column after the text';
  if (text.includes('""')) return 'the text has doubled quotation marks; save it without quoting';
  return text === '' ? 'the verse has no text; delete the line of an omitted verse' : null;
}

function parseLine(line: string): ParsedLine {
  const bookName = BOOK_NAME_PATTERN.exec(line)?.[0] ?? '';
  const rest = line.slice(bookName.length);
  const [, chapter, verse, text = ''] = VERSE_PATTERN.exec(rest) ?? [];
  const bookId = findCachedBookId(bookName);
  if (!chapter) {
    const cause = `expected "BOOK CHAPTER:VERSE TEXT", found "${line.slice(0, EXCERPT_LENGTH)}"`;
    // Even at the top of the file, a line that looks like a verse is a damaged one.
    const isLikeVerse = (bookId !== null && rest !== '') || VERSE_NUMBER_PATTERN.test(line);
    return { type: 'error', cause, canBeTitle: !isLikeVerse };
  }
  if (!bookId) return { type: 'error', cause: `book (${bookName.trim()}) is unknown` };

  const sourceVerse = { bookId, chapter: Number(chapter), verse: Number(verse), text };
  const cause = findVerseError(sourceVerse);
  return cause ? { type: 'error', cause } : { type: 'verse', sourceVerse };
}

/** Parses UTF-8 text with one verse a line: `창1:1 …`, `Gen 1:1 …` or `Genesis 1:1<TAB>…`. */
export function parseVerseFile(bytes: Uint8Array): VerseFile {
  const file: VerseFile = { verses: [], titleLines: [], errors: [] };
  const lineNumbersByVerse = new Map<string, number>();
  const lines = new TextDecoder()
    .decode(bytes)
    .normalize('NFC')
    .split(/\r\n|\r|\n/);

  for (const [lineIndex, rawLine] of lines.entries()) {
    const lineNumber = lineIndex + 1;
    const line = rawLine.replace(/[^\S\t]+/g, ' ').trim();
    if (INVALID_ENCODING_PATTERN.test(line)) {
      const cause = 'a byte is NUL or not valid UTF-8; save the file as UTF-8 text';
      return { ...file, errors: [`line ${lineNumber}: ${cause}`] };
    }
    if (line === '') continue;

    const parsedLine = parseLine(line);
    if (parsedLine.type === 'error') {
      if (parsedLine.canBeTitle && file.verses.length === 0) file.titleLines.push(line);
      else file.errors.push(`line ${lineNumber}: ${parsedLine.cause}`);
      continue;
    }

    const { bookId, chapter, verse } = parsedLine.sourceVerse;
    const reference = `${bookId} ${chapter}:${verse}`;
    const firstLineNumber = lineNumbersByVerse.get(reference);
    if (firstLineNumber) {
      file.errors.push(`line ${lineNumber}: ${reference} duplicates line ${firstLineNumber}`);
    } else {
      lineNumbersByVerse.set(reference, lineNumber);
      file.verses.push(parsedLine.sourceVerse);
    }
  }

  if (file.verses.length === 0 && file.errors.length === 0) {
    file.errors.push('line 1: no line has the form "BOOK CHAPTER:VERSE TEXT"');
  }
  return file;
}
