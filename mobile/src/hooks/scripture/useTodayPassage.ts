import type { DailyPassage } from '@streamside/domain/scripture/dailyPassage';
import { parsePassageRef } from '@streamside/domain/scripture/passage';

import { useDailyPassages } from './useDailyPassages';
import { useToday } from '../core/useClock';
import type { LoadState } from '../core/useLiveQuery';
import { useMyReadings } from '../schedules/useMyReadings';
import type { ScheduledReading } from '../schedules/useReadings';

interface DayPassage {
  passageRefs: string[];
  /** The first of `passageRefs`. */
  passageRef: string;
  /** Only the app's daily passage has a key verse. */
  keyVerseText?: string;
}

export interface TodayPassage extends LoadState {
  today: string;
  /** Today's reading of each of the user's schedules. The first is the source of `passage`. */
  readings: ScheduledReading[];
  /** Undefined until it is known; null when today has none. */
  passage: DayPassage | null | undefined;
}

function toDayPassage(dailyPassage: DailyPassage | null): DayPassage | null {
  if (!dailyPassage || !parsePassageRef(dailyPassage.passageRef)) return null;
  const { passageRef, text } = dailyPassage;
  const keyVerseText = text?.passageRef === passageRef ? text.keyVerseText : undefined;
  return { passageRef, passageRefs: [passageRef], keyVerseText };
}

/** A scheduled reading, or on a day without one the app's daily passage. */
export function useTodayPassage(): TodayPassage {
  const today = useToday();
  const schedules = useMyReadings();
  const { data, error, refetch } = useDailyPassages(schedules.readings);

  const readings = schedules.readings.filter(({ date }) => date === today);
  const passageRefs = readings[0]?.passageRefs ?? [];
  const [passageRef] = passageRefs;
  const result = { today, readings, error: schedules.error, retry: schedules.retry };
  if (passageRef) return { ...result, passage: { passageRef, passageRefs } };
  if (!schedules.isLoaded) return { ...result, passage: undefined };

  const dailyPassage = data?.[today];
  const passage = dailyPassage === undefined ? undefined : toDayPassage(dailyPassage);
  return { today, readings, passage, error, retry: () => void refetch() };
}
