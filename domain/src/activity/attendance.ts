import { z } from 'zod';

import { addLocalDays } from '../dates/localDate';
import { localDateSchema } from '../fields';

export type AttendanceSource = 'meditation' | 'life' | 'sermon';

export const activitySummarySchema = z.object({
  attendanceDates: z.array(localDateSchema),
  longestStreak: z.number(),
});

/**
 * Whether a device's `localDate` is plausible. One day of slack on each side allows for a device in
 * another timezone than the stored one.
 */
export function isPlausibleAttendanceDate(
  localDate: string,
  accountCreationDate: string,
  today: string,
): boolean {
  return (
    localDateSchema.safeParse(localDate).success &&
    localDate >= addLocalDays(accountCreationDate, -1) &&
    localDate <= addLocalDays(today, 1)
  );
}
