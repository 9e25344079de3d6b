import { useSyncExternalStore } from 'react';

import { parseLocalDate } from '@streamside/domain/dates/localDate';

import { formatRelativeTime } from '@/i18n/dateText';
import { subscribeToClock } from '@/platform/clock';
import { getDeviceLocalDate } from '@/platform/deviceLocale';

import { useLocale } from './useLocale';

/** Today as `yyyy-MM-dd`. It moves on at midnight and when the device changes zone. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getDeviceLocalDate);
}

/**
 * "12m" or "Yesterday". The component renders again only when that text changes. With `localDate`,
 * the day is the one on which it was written, whichever zone it is read in.
 */
export function useRelativeTime(timeMs: number, localDate?: string | null): string {
  useLocale();
  const day = localDate ? parseLocalDate(localDate) : timeMs;
  return useSyncExternalStore(subscribeToClock, () => formatRelativeTime(timeMs, Date.now(), day));
}
