import type { ReactElement } from 'react';

import { addLocalDays } from '@streamside/domain/dates/localDate';

import { useToday } from '@/hooks/core/useClock';
import { useLocale } from '@/hooks/core/useLocale';
import { useMyReadings } from '@/hooks/schedules/useMyReadings';
import { usePassageText } from '@/hooks/scripture/usePassageText';

const OFFLINE_DAY_COUNT = 14;

function PassageLoader({ passageRef }: { passageRef: string }): null {
  usePassageText(passageRef, useLocale());
  return null;
}

/** Renders nothing. It stores the text of today's readings and of each upcoming day's leading one. */
export function UpcomingPassageLoader(): ReactElement[] {
  const today = useToday();
  const { readings } = useMyReadings();
  const lastDate = addLocalDays(today, OFFLINE_DAY_COUNT);
  const passageRefs = readings
    .filter(
      ({ date }, index) =>
        date === today || (date > today && date <= lastDate && date !== readings[index - 1]?.date),
    )
    .flatMap((reading) => reading.passageRefs);
  return [...new Set(passageRefs)].map((passageRef) => (
    <PassageLoader key={passageRef} passageRef={passageRef} />
  ));
}
