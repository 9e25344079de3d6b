import { z } from 'zod';

import { addLocalDays } from '../dates/localDate';
import { getMonth } from '../dates/month';
import { localDateSchema, localeSchema } from '../fields';

export const READING_LIMITS = {
  titleLength: 100,
  questionLength: 300,
  /** How far from today a day can be changed, in either direction. */
  dayOffset: 366,
} as const;

const readingSchema = z.object({
  passageRefs: z.array(z.string()),
  title: z.string(),
  question: z.string(),
});

/** What a schedule holds for one day. `title` and `question` may be empty. */
export type Reading = z.infer<typeof readingSchema>;

export interface ReadingDay extends Reading {
  date: string;
}

/** A document of `readingMonths`. */
export const readingMonthSchema = z.object({
  groupId: z.string(),
  /** Equal to this month's item of the group's `scheduleVersions`. */
  version: z.number(),
  days: z
    .record(localDateSchema, readingSchema.extend({ passageLocale: localeSchema }))
    .default({}),
});
export type ReadingMonth = z.infer<typeof readingMonthSchema>;

export function getEditableRange(today: string): [firstDate: string, lastDate: string] {
  return [
    addLocalDays(today, -READING_LIMITS.dayOffset),
    addLocalDays(today, READING_LIMITS.dayOffset),
  ];
}

export function isEditableDate(date: string, today: string): boolean {
  const [firstDate, lastDate] = getEditableRange(today);
  return date >= firstDate && date <= lastDate;
}

/** The months in which `dates` fall. */
export function listReadingMonths(dates: string[]): string[] {
  return [...new Set(dates.map(getMonth))];
}

/** The value that clears `date` when it is saved. */
export function createEmptyDay(date: string): ReadingDay {
  return { date, passageRefs: [], title: '', question: '' };
}
