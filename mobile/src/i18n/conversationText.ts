import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import type { MessagePreview } from '@streamside/domain/conversations/conversation';
import { parseLocalDate } from '@streamside/domain/dates/localDate';

import { getDeviceLocalDate } from '@/platform/deviceLocale';

import { formatDate, formatShortDate } from './dateText';
import { i18n } from './i18n';

/** "Today", "Yesterday", then the date with its weekday. Both arguments are `yyyy-MM-dd`. */
export function formatDayLabel(localDate: string, today: string): string {
  const date = parseLocalDate(localDate);
  const dayCount = differenceInCalendarDays(parseLocalDate(today), date);
  if (dayCount === 0) return i18n.t('dates.today');
  if (dayCount === 1) return i18n.t('dates.yesterday');
  const isThisYear = isSameYear(date, parseLocalDate(today));
  return formatDate(date, isThisYear ? 'weekdayMonthDay' : 'weekdayFullDate');
}

/** "6:34 AM", "Yesterday", "Thu", then the date. */
export function formatConversationTime(timeMs: number, today: string): string {
  const date = parseLocalDate(getDeviceLocalDate(timeMs));
  const dayCount = differenceInCalendarDays(parseLocalDate(today), date);
  if (dayCount <= 0) return formatDate(timeMs, 'time');
  if (dayCount === 1) return i18n.t('dates.yesterday');
  return dayCount < 7 ? formatDate(date, 'weekday') : formatShortDate(date);
}

/** A message on one line, or the label of its erasure. */
export function formatMessagePreview({ body, isErased, isRemoved }: MessagePreview): string {
  if (isRemoved) return i18n.t('conversations.message.removed');
  if (isErased) return i18n.t('conversations.message.erased');
  return body.replace(/\s+/g, ' ') || i18n.t('conversations.message.photo');
}
