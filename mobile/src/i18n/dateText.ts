import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import { getCurrentLocale, i18n, translateCached } from './i18n';
import type { en } from './resources';

const DATE_LOCALES = { en: enUS, ko };
const MINUTE_MS = 60_000;

export type DatePattern = keyof typeof en.dates.patterns;

/** For a `yyyy-MM-dd` day, pass `parseLocalDate(localDate)`. */
export function formatDate(date: Date | number, pattern: DatePattern): string {
  return format(date, translateCached(`dates.patterns.${pattern}`), {
    locale: DATE_LOCALES[getCurrentLocale()],
  });
}

/** "Jan 8", with the year when it is not the current one. */
export function formatShortDate(date: Date | number, nowMs: number = Date.now()): string {
  return formatDate(date, isSameYear(date, nowMs) ? 'monthDay' : 'fullDate');
}

/** "12m", "3h", "Yesterday", "Wed", then the date. `day` replaces the day of `timeMs` in this zone. */
export function formatRelativeTime(
  timeMs: number,
  nowMs: number = Date.now(),
  day: Date | number = timeMs,
): string {
  const minuteCount = Math.floor((nowMs - timeMs) / MINUTE_MS);
  const dayCount = differenceInCalendarDays(nowMs, day);
  if (minuteCount < 1) return i18n.t('dates.justNow');
  if (minuteCount < 60) return i18n.t('dates.minutesAgo', { count: minuteCount });
  if (dayCount <= 0 || minuteCount < 6 * 60) {
    return i18n.t('dates.hoursAgo', { count: Math.floor(minuteCount / 60) });
  }
  if (dayCount === 1) return i18n.t('dates.yesterday');
  return dayCount < 7 ? formatDate(day, 'weekday') : formatShortDate(day, nowMs);
}
