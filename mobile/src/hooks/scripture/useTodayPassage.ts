import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DailyPassage } from '@streamside/domain/scripture/dailyPassage';
import { parsePassageRef } from '@streamside/domain/scripture/passage';

import { getDailyPassagesQuery } from '@/services/scripture/dailyPassagesQuery';

import { useSession } from '../core/appContexts';
import { useToday } from '../core/useClock';
import type { LoadState } from '../core/useLiveQuery';
import { useLocale } from '../core/useLocale';

export interface TodayPassage extends LoadState {
  today: string;
  /** Undefined until it is known; null when today has none. */
  passage: DailyPassage | null | undefined;
}

export function useTodayPassage(): TodayPassage {
  const session = useSession();
  const locale = useLocale();
  const today = useToday();
  const { data, error, refetch } = useQuery(getDailyPassagesQuery(session, locale));

  // The query's key does not change at midnight, so nothing else would extend the cached days.
  useEffect(() => {
    void session.queryClient.prefetchQuery(getDailyPassagesQuery(session, locale));
  }, [session, locale, today]);

  const passage = data?.[today];
  return {
    today,
    passage: passage && (parsePassageRef(passage.passageRef) ? passage : null),
    error,
    retry: () => void refetch(),
  };
}
