import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';
import { getMonth } from '@streamside/domain/dates/month';

/** The date `dayOffset` days from today, on a test device. */
export function getTestDate(dayOffset = 0) {
  return addLocalDays(getLocalDate(Date.now(), 'UTC'), dayOffset);
}

/** The documents to merge for a schedule with these days, keyed by their offset from today. */
export function createScheduleDocuments(groupId: string, daysByOffset: Record<number, object>) {
  const scheduleVersions = {};
  const documents = {};
  for (const [dayOffset, day] of Object.entries(daysByOffset)) {
    const date = getTestDate(Number(dayOffset));
    const path = `readingMonths/${groupId}_${getMonth(date)}`;
    scheduleVersions[getMonth(date)] = 1;
    documents[path] ??= { groupId, version: 1, days: {} };
    documents[path].days[date] = { passageLocale: 'en', title: '', question: '', ...day };
  }
  return { ...documents, [`groups/${groupId}`]: { scheduleVersions } };
}
