import { getEditableRange, type ReadingDay } from './reading';

export interface PreviewDay extends ReadingDay {
  /** The stored passages that saving would replace with others. */
  replacedRefs: string[];
  /** False for a day that is too far from today to be saved. */
  isEditable: boolean;
}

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
