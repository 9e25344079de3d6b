import { useMemo } from 'react';
import { useStore } from 'zustand';

import { addLocalDays } from '@streamside/domain/dates/localDate';
import { listReadingMonths } from '@streamside/domain/schedules/reading';
import { overlapsAnyPassage } from '@streamside/domain/schedules/readingPassages';

import { useReadings, type Readings, type ScheduledReading } from './useReadings';
import { useSession } from '../core/appContexts';
import { useToday } from '../core/useClock';

// Reminders are planned 30 days ahead; a day missed in the last two weeks keeps its question.
const DAY_OFFSETS = [-14, 0, 15, 29];

/**
 * The readings around today from all of the user's schedules. Of one day's, the first leads: that of
 * the schedule chosen on the Feed card, or else of the oldest group, with the personal space last.
 */
export function useMyReadings(): Readings {
  const session = useSession();
  const today = useToday();
  const groups = useStore(session.groups.state, ({ data }) => data);
  const preferredId = useStore(session.settings.state, (settings) => settings?.preferredScheduleId);
  const orderedGroups = [...(groups ?? [])].sort(
    (first, second) =>
      Number(second.id === preferredId) - Number(first.id === preferredId) ||
      Number(first.isPersonal) - Number(second.isPersonal) ||
      first.createdAt - second.createdAt,
  );
  const months = listReadingMonths(DAY_OFFSETS.map((offset) => addLocalDays(today, offset)));
  return useReadings(orderedGroups, months);
}

/** The reading nearest to today that has `passageRef` and a question. */
export function useReadingWithQuestion(passageRef: string | null): ScheduledReading | undefined {
  const { readings } = useMyReadings();
  const today = useToday();
  return useMemo(() => {
    const getDistanceMs = ({ date }: ScheduledReading): number =>
      Math.abs(Date.parse(date) - Date.parse(today));
    return readings
      .filter(
        ({ passageRefs, question }) =>
          question !== '' && overlapsAnyPassage(passageRef, passageRefs),
      )
      .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
  }, [passageRef, readings, today]);
}
