import { onlineManager } from '@tanstack/react-query';

import type { ReadingDay } from '@streamside/domain/schedules/reading';

import { getReadingMonthQuery } from '@/services/schedules/readingMonthQuery';
import type { Session } from '@/stores/session';

/** The schedule of the user's personal space, by date. Null when a month cannot be read. */
export async function collectOwnReadings(session: Session): Promise<ReadingDay[] | null> {
  const personalSpace = session.groups.getData()?.find(({ isPersonal }) => isPersonal);
  if (!personalSpace) return [];
  const days: ReadingDay[] = [];
  for (const [month, version] of Object.entries(personalSpace.scheduleVersions)) {
    const query = getReadingMonthQuery(session, personalSpace, month);
    if (onlineManager.isOnline()) await session.queryClient.prefetchQuery(query);
    const readingMonth = session.queryClient.getQueryData(query.queryKey);
    if (!readingMonth || readingMonth.version < version) return null;
    for (const [date, { passageRefs, title, question }] of Object.entries(readingMonth.days)) {
      days.push({ date, passageRefs, title, question });
    }
  }
  return days.sort((first, second) => first.date.localeCompare(second.date));
}
