import type { ParsedSchedule } from './parseReadingSchedule';
import { getEditableRange, type ReadingDay } from './reading';
import { LINE_BREAK_PATTERN } from './scheduleLines';

export interface PreviewDay extends ReadingDay {
  /** The stored passages that saving would replace with others. */
  replacedRefs: string[];
  /** False for a day that is too far from today to be saved. */
  isEditable: boolean;
}

export type PreviewProblem = ParsedSchedule['problems'][number] & {
  line: string;
  /** The line's own date, or else that of the nearest dated line above it; empty without one. */
  date: string;
  hasOwnDate: boolean;
};

export type PreviewItem = PreviewDay | PreviewProblem;

/** A day whose passages stay the same keeps its stored title and question, unless it brings its own. */
export function createSchedulePreview(
  days: ReadingDay[],
  storedDays: ReadingDay[],
  today: string,
): PreviewDay[] {
  const storedByDate = new Map(storedDays.map((day) => [day.date, day]));
  const [firstDate, lastDate] = getEditableRange(today);
  return [...days]
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(({ date, passageRefs, title, question }) => {
      const stored = storedByDate.get(date);
      const kept = stored?.passageRefs.join() === passageRefs.join() ? stored : undefined;
      return {
        date,
        passageRefs,
        title: title || (kept?.title ?? ''),
        question: question || (kept?.question ?? ''),
        replacedRefs: stored && !kept ? stored.passageRefs : [],
        isEditable: date >= firstDate && date <= lastDate,
      };
    });
}

/** The problems of `schedule`, which was parsed from `text`. */
export function listPreviewProblems(
  text: string,
  { problems, datesByLineNumber }: ParsedSchedule,
): PreviewProblem[] {
  let lastDate = '';
  const datedLines = text.split(LINE_BREAK_PATTERN).map((line, index) => {
    const ownDate = datesByLineNumber[index + 1];
    lastDate = ownDate ?? lastDate;
    return { line, date: lastDate, hasOwnDate: ownDate !== undefined };
  });
  return problems.flatMap((problem) => {
    const datedLine = datedLines[problem.lineNumber - 1];
    return datedLine ? { ...problem, ...datedLine } : [];
  });
}

export const isPreviewProblem = (item: PreviewItem): item is PreviewProblem => 'reason' in item;

/** In date order; a problem follows the day that has its date. */
export function mergePreviewItems(days: PreviewDay[], problems: PreviewProblem[]): PreviewItem[] {
  return [...days, ...problems].sort((first, second) => first.date.localeCompare(second.date));
}
