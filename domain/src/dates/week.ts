import { addLocalDays, parseLocalDate } from './localDate';

export const DAYS_PER_WEEK = 7;

/** The Sunday on or before `localDate`. */
export function getWeekStart(localDate: string): string {
  return addLocalDays(localDate, -parseLocalDate(localDate).getDay());
}

export function listLocalDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addLocalDays(startDate, dayIndex));
}
