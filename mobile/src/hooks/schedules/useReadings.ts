import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Locale } from '@streamside/domain/fields';
import type { Group } from '@streamside/domain/groups/group';
import type { ReadingDay, ReadingMonth } from '@streamside/domain/schedules/reading';
import { convertPassageRef } from '@streamside/domain/schedules/readingPassages';

import { getReadingMonthQuery } from '@/services/schedules/readingMonthQuery';

import { useSession } from '../core/appContexts';
import type { LoadState } from '../core/useLiveQuery';
import { useLocale } from '../core/useLocale';
import { useStableArray } from '../core/useStableArray';

export interface ScheduledReading extends ReadingDay {
  groupId: string;
}

export interface Readings extends LoadState {
  /** By date, with passages in the verse numbering of the user's language. */
  readings: ScheduledReading[];
  /** False while a month that exists is not on the device. */
  isLoaded: boolean;
}

/** What the schedules of `groups` hold in `months`. A month without a schedule costs no read. */
export function useReadings(groups: Group[], months: string[]): Readings {
  const session = useSession();
  const locale = useLocale();
  const queries = groups.flatMap((group) =>
    months
      .filter((month) => month in group.scheduleVersions)
      .map((month) => getReadingMonthQuery(session, group, month)),
  );
  const results = useQueries({ queries });
  const readingMonths = useStableArray(results.flatMap(({ data }) => data ?? []));

  const readings = useMemo(
    () =>
      readingMonths
        .flatMap((readingMonth) => listReadings(readingMonth, locale))
        .sort((first, second) => first.date.localeCompare(second.date)),
    [locale, readingMonths],
  );
  return {
    readings,
    isLoaded: readingMonths.length === queries.length,
    error: results.find(({ error }) => error)?.error ?? null,
    retry: () => results.forEach(({ error, refetch }) => error && void refetch()),
  };
}

function listReadings({ groupId, days }: ReadingMonth, locale: Locale): ScheduledReading[] {
  return Object.entries(days).map(([date, { passageRefs, passageLocale, ...texts }]) => ({
    ...texts,
    groupId,
    date,
    passageRefs: passageRefs.map((passageRef) =>
      convertPassageRef(passageRef, passageLocale, locale),
    ),
  }));
}
