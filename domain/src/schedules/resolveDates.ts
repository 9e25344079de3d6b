import type { DateMark } from './dateMarks';

export type DateProblem = 'invalidDate' | 'weekdayMismatch' | 'ambiguousDate';

/** Null for a month heading. */
export type DateResult = { date: string } | { problem: DateProblem } | null;

const DAY_MS = 86_400_000;
// In a list of days with no month, a larger step back starts the next month.
const MAX_BACKWARD_DAY_COUNT = 14;

// Dates are UTC midnights here, so that a day is always DAY_MS long.
const getWeekday = (timeMs: number): number => new Date(timeMs).getUTCDay();
const formatTime = (timeMs: number): string => new Date(timeMs).toISOString().slice(0, 10);

/** Empty when the month lacks `day`. A `monthIndex` outside 0 to 11 lies in another year. */
function createTimes(year: number, monthIndex: number, day: number): number[] {
  const timeMs = Date.UTC(year, monthIndex, day);
  return new Date(timeMs).getUTCDate() === day ? [timeMs] : [];
}

function findNearest(times: number[], anchorMs: number): number | undefined {
  return times.sort((first, second) => Math.abs(first - anchorMs) - Math.abs(second - anchorMs))[0];
}

/** `anchorMs` is the date above the mark, or the reference date while `isMonthKnown` is false. */
function findTime(
  { year, month, day = 1, weekday }: DateMark,
  anchorMs: number,
  isMonthKnown: boolean,
): number | undefined {
  const anchor = new Date(anchorMs);
  const [anchorYear, anchorMonth] = [anchor.getUTCFullYear(), anchor.getUTCMonth()];
  if (month !== undefined) {
    if (month < 1 || month > 12) return undefined;
    const years = year ? [year] : [anchorYear - 1, anchorYear, anchorYear + 1];
    const monthMs = findNearest(
      years.map((other) => Date.UTC(other, month - 1, day)),
      anchorMs,
    );
    return monthMs !== undefined && new Date(monthMs).getUTCDate() === day ? monthMs : undefined;
  }
  if (isMonthKnown) {
    const isNextMonth = anchor.getUTCDate() - day > MAX_BACKWARD_DAY_COUNT;
    return createTimes(anchorYear, anchorMonth + Number(isNextMonth), day)[0];
  }
  const times = [-1, 0, 1].flatMap((offset) => createTimes(anchorYear, anchorMonth + offset, day));
  const matchingTimes = times.filter((timeMs) => getWeekday(timeMs) === weekday);
  return findNearest(matchingTimes.length > 0 ? matchingTimes : times, anchorMs);
}

/** The first day from `startMs` on that has `weekday`; `startMs` itself without one. */
function findNextTime(startMs: number, weekday = getWeekday(startMs)): number {
  return startMs + ((weekday - getWeekday(startMs) + 7) % 7) * DAY_MS;
}

/** `cost` is low when the dates are valid, agree with their weekdays and lie close together. */
function resolveInOrder(
  marks: DateMark[],
  referenceDate: string,
  isDayFirst: boolean,
): { results: DateResult[]; cost: number } {
  let anchorMs = Date.parse(referenceDate);
  let isMonthKnown = false;
  let cost = 0;
  const results = marks.map((writtenMark): DateResult => {
    const { month, day, weekday, isOrderUnknown } = writtenMark;
    const mark =
      isOrderUnknown && isDayFirst ? { ...writtenMark, month: day, day: month } : writtenMark;
    const timeMs =
      month === undefined && day === undefined
        ? findNextTime(anchorMs + DAY_MS, weekday)
        : findTime(mark, anchorMs, isMonthKnown);
    if (timeMs === undefined || (weekday !== undefined && getWeekday(timeMs) !== weekday)) {
      cost += 1000;
      return { problem: timeMs === undefined ? 'invalidDate' : 'weekdayMismatch' };
    }
    if (isMonthKnown) cost += Math.abs(timeMs - anchorMs) / DAY_MS;
    anchorMs = timeMs;
    isMonthKnown = true;
    return month !== undefined && day === undefined ? null : { date: formatTime(timeMs) };
  });
  return { results, cost };
}

/** A missing year or month comes from the date above, and for the first date from `referenceDate`. */
export function resolveDates(marks: DateMark[], referenceDate: string): DateResult[] {
  const monthFirst = resolveInOrder(marks, referenceDate, false);
  const dayFirst = resolveInOrder(marks, referenceDate, true);
  if (monthFirst.cost !== dayFirst.cost)
    return (monthFirst.cost < dayFirst.cost ? monthFirst : dayFirst).results;
  return monthFirst.results.map((result, index) =>
    result && 'date' in result && JSON.stringify(result) !== JSON.stringify(dayFirst.results[index])
      ? { problem: 'ambiguousDate' }
      : result,
  );
}

/**
 * For a text with no dates: consecutive days, which skip the weekdays that the text skips. Without
 * a `startDate`, they begin on the first mark's weekday, on or after `referenceDate`.
 */
export function resolveSequence(
  marks: DateMark[],
  referenceDate: string,
  startDate: string | undefined,
): DateResult[] {
  let timeMs = startDate
    ? Date.parse(startDate)
    : findNextTime(Date.parse(referenceDate), marks[0]?.weekday);
  return marks.map(({ weekday }, index) => {
    const previousWeekday = marks[index - 1]?.weekday;
    const hasWeekdays = weekday !== undefined && previousWeekday !== undefined;
    if (index > 0) timeMs += (hasWeekdays ? (weekday - previousWeekday + 7) % 7 || 7 : 1) * DAY_MS;
    return { date: formatTime(timeMs) };
  });
}
