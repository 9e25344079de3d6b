import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from '@/i18n/dateText';

// Any day with no daylight saving change would do: only the time is used.
const REFERENCE_DAY = '2000-01-01';

/** An `HH:mm` as the `Date` that a time picker takes. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return parseISO(`${REFERENCE_DAY}T${timeOfDay}`);
}

export function toTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

export function formatTimeOfDay(timeOfDay: string): string {
  return formatDate(parseTimeOfDay(timeOfDay), 'time');
}
