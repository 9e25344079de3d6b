import type { DateMark } from './dateMarks';
import { findHeadingBook } from './referenceScanner';
import { resolveDates, resolveSequence, type DateProblem } from './resolveDates';
import { splitScheduleLines, type ScheduleLine } from './scheduleLines';
import type { Locale } from '../fields';
import type { BookId } from '../scripture/books';
import { includesPosition, toPassageRef, type Passage } from '../scripture/passage';
import { findPassageError, type PassageError } from '../scripture/passageValidation';
import { joinAdjacentPassages, parseVerseRanges } from '../scripture/verseRanges';

export const MAX_SCHEDULE_TEXT_LENGTH = 100_000;
export const MAX_PASSAGES_PER_DAY = 5;

type LineProblemReason =
  | DateProblem
  | 'textTooLong'
  | 'unknownBook'
  | 'unreadableNumbers'
  | 'dateMissing'
  | 'passageMissing'
  | 'multipleDates'
  | 'duplicateDate'
  | 'tooManyPassages';

type ScheduleProblem = PassageError | { reason: LineProblemReason };

export interface ParsedSchedule {
  /** In date order. A day with a problem is left out. */
  days: { date: string; passageRefs: string[]; title: string }[];
  problems: ({ lineNumber: number } & ScheduleProblem)[];
  /** The date of each line that has one, with a problem or not. */
  datesByLineNumber: Record<number, string>;
  /** The text has no dates, so the user must confirm the first day's. */
  needsStartDate: boolean;
}

interface ScheduleOptions {
  /** The first date with no year is the one nearest to this. */
  referenceDate: string;
  /** Whose verse numbering applies. */
  locale: Locale;
  /** The first day of a text that has no dates. */
  startDate?: string;
}

/** The lines of one day, or a month heading. */
interface Entry {
  lineNumber: number;
  lastLineNumber: number;
  mark: DateMark;
  passages: Passage[];
  title: string;
  /** Its first line has no reference, so the lines under it belong to it. */
  isBlock: boolean;
  hasProblem: boolean;
}

const DAY_OFF_PATTERN =
  /^(?:rest|off|day off|break|catch.?up|no reading|review|쉼|휴식|쉬는 ?날|없음|보충|복습)/i;

const CLOCK_TIME_PATTERN = /^\d{1,2}:[0-5]\d$/;

const isMonthHeading = ({ month, day }: DateMark): boolean =>
  month !== undefined && day === undefined;
const hasDate = ({ mark }: ScheduleLine): boolean =>
  mark?.day !== undefined && (!mark.isListNumber || mark.weekday !== undefined);

/** Among dated lines, one such as `Friday 7:30` announces a meeting. */
function isMeetingTime({ mark, references }: ScheduleLine): boolean {
  const hasOnlyWeekday = mark?.weekday !== undefined && mark.day === undefined;
  return (
    hasOnlyWeekday &&
    references.length > 0 &&
    references.every(
      ({ bookId, rangeText }) => bookId === null && CLOCK_TIME_PATTERN.test(rangeText),
    )
  );
}

function isWithin(passage: Passage, outerPassages: Passage[]): boolean {
  return outerPassages.some(
    (outer) =>
      outer.bookId === passage.bookId &&
      includesPosition(outer, passage.start) &&
      includesPosition(outer, passage.end),
  );
}

function collectEntries(
  lines: ScheduleLine[],
  isDated: boolean,
  locale: Locale,
  problems: ParsedSchedule['problems'],
): Entry[] {
  const entries: Entry[] = [];
  let currentBookId: BookId | null = null;

  /** The line's passages, except the sections of `dayPassages`; or the first problem among them. */
  function readPassages(
    { references }: ScheduleLine,
    dayPassages: Passage[],
  ): Passage[] | ScheduleProblem {
    const passages: Passage[] = [];
    for (const { bookId, rangeText, followsUnknownWord } of references) {
      currentBookId = bookId ?? currentBookId;
      if (!currentBookId) return { reason: 'unknownBook' };
      const ranges = parseVerseRanges(currentBookId, rangeText, locale);
      if (!ranges) return { reason: 'unreadableNumbers' };
      const newRanges = ranges.filter((range) => !isWithin(range, [...dayPassages, ...passages]));
      if (followsUnknownWord && newRanges.length > 0) return { reason: 'unknownBook' };
      const joinedRanges = joinAdjacentPassages(newRanges, locale);
      const error = [...newRanges, ...joinedRanges]
        .map((range) => findPassageError(range, locale))
        .find(Boolean);
      if (error) return error;
      passages.push(...joinedRanges);
      if (dayPassages.length + passages.length > MAX_PASSAGES_PER_DAY) {
        return { reason: 'tooManyPassages' };
      }
    }
    return passages;
  }

  for (const line of lines) {
    const { lineNumber, references, title, isNested } = line;
    const previous = entries.at(-1);
    const isContinuation = previous !== undefined && (previous.isBlock || (isNested && isDated));
    const mark = line.mark ?? (!isDated && !isContinuation && references.length > 0 ? {} : null);
    if (mark) {
      const isBlock =
        references.length === 0 && !isMonthHeading(mark) && !DAY_OFF_PATTERN.test(title);
      entries.push({
        lineNumber,
        lastLineNumber: lineNumber,
        mark,
        passages: [],
        title: '',
        isBlock,
        hasProblem: false,
      });
    }
    const entry = mark || isContinuation ? entries.at(-1) : undefined;
    if (entry) entry.lastLineNumber = lineNumber;
    const isTitle = entry !== undefined && entry.title === '' && !isMonthHeading(entry.mark);
    if (references.length === 0 && !isTitle)
      currentBookId = findHeadingBook(title) ?? currentBookId;

    const result: Passage[] | ScheduleProblem = line.hasSecondDate
      ? { reason: 'multipleDates' }
      : readPassages(line, entry?.passages ?? []);
    if ('reason' in result) {
      problems.push({ lineNumber, ...result });
      if (entry) entry.hasProblem = true;
    } else if (!entry || isMonthHeading(entry.mark)) {
      if (result.length > 0) problems.push({ lineNumber, reason: 'dateMissing' });
    } else {
      entry.passages.push(...result);
      // The heading of a section inside the reading is not the day's title.
      if (isTitle && (result.length > 0 || references.length === 0)) entry.title = title;
    }
  }
  return entries;
}

/** Finds the dates and references in a pasted schedule, whatever its layout. It never throws. */
export function parseReadingSchedule(
  text: string,
  { referenceDate, locale, startDate }: ScheduleOptions,
): ParsedSchedule {
  if (text.length > MAX_SCHEDULE_TEXT_LENGTH) {
    return {
      days: [],
      problems: [{ lineNumber: 1, reason: 'textTooLong' }],
      datesByLineNumber: {},
      needsStartDate: false,
    };
  }
  const lines = splitScheduleLines(text);
  const hasMonth = lines.some(({ mark }) => mark?.month !== undefined);
  const isDated = lines.some((line) => hasDate(line) || (hasMonth && line.mark?.isListNumber));
  const problems: ParsedSchedule['problems'] = [];
  const readingLines = isDated ? lines.filter((line) => !isMeetingTime(line)) : lines;
  const entries = collectEntries(readingLines, isDated, locale, problems).filter(
    ({ mark }) => isDated || !isMonthHeading(mark),
  );
  const marks = entries.map(({ mark }) => mark);
  const dateResults = isDated
    ? resolveDates(marks, referenceDate)
    : resolveSequence(marks, referenceDate, startDate);

  const daysByDate = new Map<string, ParsedSchedule['days'][number]>();
  let previousDate: string | undefined;
  function addEntry(
    { passages, title, hasProblem }: Entry,
    date: string,
  ): LineProblemReason | undefined {
    // Neighboring lines with one date, such as a morning and an evening reading, make one day.
    const day = daysByDate.get(date);
    if (day && date !== previousDate) return 'duplicateDate';
    previousDate = date;
    if (hasProblem) return undefined;
    if (passages.length === 0) return DAY_OFF_PATTERN.test(title) ? undefined : 'passageMissing';
    const passageRefs = [...new Set([...(day?.passageRefs ?? []), ...passages.map(toPassageRef)])];
    if (passageRefs.length > MAX_PASSAGES_PER_DAY) return 'tooManyPassages';
    daysByDate.set(date, { date, passageRefs, title: day?.title || title });
    return undefined;
  }
  const datesByLineNumber: ParsedSchedule['datesByLineNumber'] = {};
  entries.forEach((entry, index) => {
    const result = dateResults[index];
    const reason = result && ('date' in result ? addEntry(entry, result.date) : result.problem);
    if (reason) problems.push({ lineNumber: entry.lineNumber, reason });
    if (!result || !('date' in result)) return;
    for (let lineNumber = entry.lineNumber; lineNumber <= entry.lastLineNumber; lineNumber++) {
      datesByLineNumber[lineNumber] = result.date;
    }
  });

  return {
    days: [...daysByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1)),
    problems: problems.sort((first, second) => first.lineNumber - second.lineNumber),
    datesByLineNumber,
    needsStartDate: !isDated && daysByDate.size > 0,
  };
}
