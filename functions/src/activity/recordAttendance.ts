import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { userSettingsSchema } from '@streamside/domain/accounts/userSettings';
import {
  activitySummarySchema,
  isPlausibleAttendanceDate,
  type AttendanceSource,
} from '@streamside/domain/activity/attendance';
import { calculateLongestStreak } from '@streamside/domain/activity/streaks';
import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { getLocalDate, isValidTimezone } from '@streamside/domain/dates/localDate';
import { profileSchema } from '@streamside/domain/profiles/profile';

import { getDocumentRef, parseSnapshot } from '../core/documents';

function filterPlausibleDates(
  localDates: string[],
  userSnapshot: DocumentSnapshot | undefined,
  settingsSnapshot: DocumentSnapshot | undefined,
): string[] {
  const user = parseSnapshot(userSnapshot, profileSchema);
  const settings = parseSnapshot(settingsSnapshot, userSettingsSchema);
  if (!user || !settings) return [];
  const timezone = isValidTimezone(settings.timezone) ? settings.timezone : 'UTC';
  const creationDate = getLocalDate(user.createdAt, timezone);
  const today = getLocalDate(Date.now(), timezone);
  return localDates.filter((date) => isPlausibleAttendanceDate(date, creationDate, today));
}

/** Creates the attendance row of each date that has none, and updates the user's summary. */
export async function recordAttendance(
  firestore: Firestore,
  userId: string,
  localDates: string[],
  source: AttendanceSource,
): Promise<void> {
  const [user, settings] = await firestore.getAll(
    getDocumentRef(firestore, COLLECTIONS.users, userId),
    getDocumentRef(firestore, COLLECTIONS.userSettings, userId),
  );
  const plausibleDates = filterPlausibleDates([...new Set(localDates)], user, settings);
  if (plausibleDates.length === 0) return;

  const summaryRef = getDocumentRef(firestore, COLLECTIONS.activitySummaries, userId);
  await firestore.runTransaction(async (transaction) => {
    // The access list is read here, so that a late event cannot write to a deleted account.
    const [summary, accessList] = await transaction.getAll(
      summaryRef,
      getDocumentRef(firestore, COLLECTIONS.accessLists, userId),
    );
    const storedDates = parseSnapshot(summary, activitySummarySchema)?.attendanceDates ?? [];
    const newDates = plausibleDates.filter((date) => !storedDates.includes(date));
    if (!accessList?.exists || newDates.length === 0) return;

    for (const localDate of newDates) {
      transaction.set(
        getDocumentRef(firestore, COLLECTIONS.attendance, createCompositeId(userId, localDate)),
        { userId, localDate, source },
      );
    }
    const attendanceDates = [...storedDates, ...newDates].sort();
    transaction.set(summaryRef, {
      attendanceDates,
      longestStreak: calculateLongestStreak(attendanceDates),
    });
  });
}
