import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listLocalDates } from '@streamside/domain/dates/week';
import type { ReadingDay } from '@streamside/domain/schedules/reading';

import {
  CACHED_DAY_COUNT,
  getDailyPassagesQuery,
  type PassagesByDate,
} from '@/services/scripture/dailyPassagesQuery';

import { useSession } from '../core/appContexts';
import { useToday } from '../core/useClock';
import { useLocale } from '../core/useLocale';

/** The app's daily passages. They are not read while `readings` cover every day that they would. */
export function useDailyPassages(readings: ReadingDay[]): UseQueryResult<PassagesByDate> {
  const session = useSession();
  const locale = useLocale();
  const today = useToday();
  const isNeeded = listLocalDates(today, CACHED_DAY_COUNT).some(
    (date) => !readings.some((reading) => reading.date === date),
  );

  // The query's key does not change at midnight, so nothing else would extend the cached days.
  useEffect(() => {
    if (isNeeded) void session.queryClient.prefetchQuery(getDailyPassagesQuery(session, locale));
  }, [isNeeded, session, locale, today]);

  return useQuery({ ...getDailyPassagesQuery(session, locale), enabled: isNeeded });
}
