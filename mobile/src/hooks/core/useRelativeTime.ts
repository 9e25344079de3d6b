import { useSyncExternalStore } from 'react';

import { formatRelativeTime } from '@/i18n/dateText';
import { subscribeToClock } from '@/platform/clock';

import { useLocale } from './useLocale';

/** "12m" or "Yesterday". The component renders again only when that text changes. */
export function useRelativeTime(timeMs: number): string {
  useLocale();
  return useSyncExternalStore(subscribeToClock, () => formatRelativeTime(timeMs));
}
