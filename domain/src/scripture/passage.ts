import type { Locale } from '../fields';
import { getBookName, isBookId, type BookId } from './books';
import { getVerseCount } from './versification';

export interface VersePosition {
  chapter: number;
  verse: number;
}

/** An inclusive range of verses within one book. */
export interface Passage {
  bookId: BookId;
  start: VersePosition;
  end: VersePosition;
}

/** Bounds the reads and the text of one passage. */
export const MAX_PASSAGE_CHAPTER_COUNT = 10;

const PASSAGE_REF_PATTERN = /^(\w+)\.(\d+)\.(\d+)(?:-\1\.(\d+)\.(\d+))?$/;

/** The stored OSIS form: `John.3.16` or `John.3.16-John.3.18`. */
export function toPassageRef({ bookId, start, end }: Passage): string {
  const startRef = `${bookId}.${start.chapter}.${start.verse}`;
  const endRef = `${bookId}.${end.chapter}.${end.verse}`;
  return startRef === endRef ? startRef : `${startRef}-${endRef}`;
}

/** Returns null when `passageRef` is not in the form that `toPassageRef` writes. */
export function parsePassageRef(passageRef: string): Passage | null {
  const [, bookId, startChapter, startVerse, endChapter, endVerse] =
    PASSAGE_REF_PATTERN.exec(passageRef) ?? [];
  if (bookId === undefined || !isBookId(bookId)) return null;
  return {
    bookId,
    start: { chapter: Number(startChapter), verse: Number(startVerse) },
    end: { chapter: Number(endChapter ?? startChapter), verse: Number(endVerse ?? startVerse) },
  };
}

function formatVerseRange({ start, end }: Passage): string {
  const startLabel = `${start.chapter}:${start.verse}`;
  if (start.chapter !== end.chapter) return `${startLabel}–${end.chapter}:${end.verse}`;
  return start.verse === end.verse ? startLabel : `${startLabel}–${end.verse}`;
}

/** `John 3:16–18` or `요한복음 3:16–18`. */
export function formatPassageRef(passageRef: string, locale: Locale): string {
  const passage = parsePassageRef(passageRef);
  if (!passage) return passageRef;
  return `${getBookName(passage.bookId, locale)} ${formatVerseRange(passage)}`;
}

export function createChapterPassage(bookId: BookId, chapter: number, locale: Locale): Passage {
  return {
    bookId,
    start: { chapter, verse: 1 },
    end: { chapter, verse: getVerseCount(bookId, chapter, locale) },
  };
}

export function comparePositions(first: VersePosition, second: VersePosition): number {
  return first.chapter - second.chapter || first.verse - second.verse;
}

export function includesPosition({ start, end }: Passage, position: VersePosition): boolean {
  return comparePositions(start, position) <= 0 && comparePositions(position, end) <= 0;
}

/** Empty for a range that is reversed or too long, which a stored `passageRef` can be. */
export function listPassageChapters({ start, end }: Passage): number[] {
  const chapterCount = end.chapter - start.chapter + 1;
  if (chapterCount > MAX_PASSAGE_CHAPTER_COUNT) return [];
  return Array.from({ length: chapterCount }, (_, index) => start.chapter + index);
}
