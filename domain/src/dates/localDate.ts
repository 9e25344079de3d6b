import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const formattersByTimezone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timezone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimezone.get(timezone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formattersByTimezone.set(timezone, formatter);
  }
  return formatter;
}

/** The calendar day (`yyyy-MM-dd`) of `timeMs` in the IANA zone `timezone`. */
export function getLocalDate(timeMs: number, timezone: string): string {
  const [month, day, year] = getFormatter(timezone).format(timeMs).split('/');
  return `${year}-${month}-${day}`;
}

/** Noon of `localDate` in the runtime's zone, for date-fns arithmetic and formatting. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(`${localDate}T12:00:00`);
}

/** The inverse of `parseLocalDate`. */
export function toLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function isValidTimezone(timezone: string): boolean {
  try {
    getFormatter(timezone);
    return true;
  } catch {
    return false;
  }
}
