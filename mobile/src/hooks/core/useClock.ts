import { useSyncExternalStore } from 'react';

import { formatRelativeTime } from '@/i18n/dateText';
import { subscribeToClock } from '@/platform/clock';
import { getDeviceLocalDate } from '@/platform/deviceLocale';

import { useLocale } from './useLocale';

/** Today as `yyyy-MM-dd`. It moves on at midnight and when the device changes zone. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getDeviceLocalDate);
}

/** "12m" or "Yesterday". The component renders again only when that text changes. */
export function useRelativeTime(timeMs: number): string {
  useLocale();
  return useSyncExternalStore(subscribeToClock, () => formatRelativeTime(timeMs));
}
