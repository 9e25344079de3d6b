import { useSyncExternalStore } from 'react';

import { subscribeToClock } from '@/platform/clock';
import { getDeviceLocalDate } from '@/platform/deviceLocale';

/** Today as `yyyy-MM-dd`. It moves on at midnight and when the device changes zone. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getDeviceLocalDate);
}
