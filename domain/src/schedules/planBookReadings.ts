import { createEmptyDay, type ReadingDay } from './reading';
import { addLocalDays, parseLocalDate } from '../dates/localDate';
import { DAYS_PER_WEEK, listLocalDates } from '../dates/week';
import type { Locale } from '../fields';
import type { BookId } from '../scripture/books';
import { toPassageRef, type VersePosition } from '../scripture/passage';
import { getChapterCount, getVerseCount } from '../scripture/versification';

export const BOOK_PACES = ['chapter', 'verses'] as const;

export interface BookPlan {
  bookId: BookId;
  startDate: string;
  /** 0 is Sunday. */
  weekdays: number[];
  pace: (typeof BOOK_PACES)[number];
}

const TARGET_VERSE_COUNT = 15;
const MIN_VERSE_COUNT = 8;

function listChapterVerses(bookId: BookId, locale: Locale): VersePosition[][] {
  return Array.from({ length: getChapterCount(bookId) }, (_, chapterIndex) => {
    const chapter = chapterIndex + 1;
    const verseCount = getVerseCount(bookId, chapter, locale);
    return Array.from({ length: verseCount }, (_item, verseIndex) => ({
      chapter,
      verse: verseIndex + 1,
    }));
  });
}

/** Joins a chapter of under MIN_VERSE_COUNT verses to the next, or at the end to the previous. */
function joinShortChapters(chapters: VersePosition[][]): VersePosition[][] {
  const sections: VersePosition[][] = [];
  let pendingVerses: VersePosition[] = [];
  for (const verses of chapters) {
    pendingVerses.push(...verses);
    if (pendingVerses.length < MIN_VERSE_COUNT) continue;
    sections.push(pendingVerses);
    pendingVerses = [];
  }
  return [...sections.slice(0, -1), [...(sections.at(-1) ?? []), ...pendingVerses]];
}

function splitEvenly(verses: VersePosition[]): VersePosition[][] {
  const partCount = Math.max(1, Math.round(verses.length / TARGET_VERSE_COUNT));
  const getBoundary = (partIndex: number): number =>
    Math.round((partIndex * verses.length) / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    verses.slice(getBoundary(index), getBoundary(index + 1)),
  );
}

/** The whole book in order, one passage on each chosen weekday. Empty when `weekdays` is. */
export function planBookReadings(
  { bookId, startDate, weekdays, pace }: BookPlan,
  locale: Locale,
): ReadingDay[] {
  if (weekdays.length === 0) return [];
  const chapters = listChapterVerses(bookId, locale);
  const portions = pace === 'chapter' ? chapters : joinShortChapters(chapters).flatMap(splitEvenly);
  const firstWeekDates = listLocalDates(startDate, DAYS_PER_WEEK).filter((date) =>
    weekdays.includes(parseLocalDate(date).getDay()),
  );

  return portions.flatMap((verses, index) => {
    const [start] = verses;
    const end = verses.at(-1);
    const firstDate = firstWeekDates[index % firstWeekDates.length];
    if (!start || !end || !firstDate) return [];
    const weekIndex = Math.floor(index / firstWeekDates.length);
    const date = addLocalDays(firstDate, weekIndex * DAYS_PER_WEEK);
    return { ...createEmptyDay(date), passageRefs: [toPassageRef({ bookId, start, end })] };
  });
}
