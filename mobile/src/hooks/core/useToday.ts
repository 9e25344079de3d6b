import { useSyncExternalStore } from 'react';

import { subscribeToForeground } from '@/platform/appActivity';
import { getDeviceLocalDate } from '@/platform/deviceLocale';

const CHECK_INTERVAL_MS = 30_000;

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const unsubscribeFromForeground = subscribeToForeground(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromForeground();
  };
}

/** Today as `yyyy-MM-dd`. It moves on at midnight and when the phone changes zone. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, getDeviceLocalDate);
}
