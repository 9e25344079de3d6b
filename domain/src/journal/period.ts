import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { toLocalDate } from '../dates/localDate';
import { getMonth, parseMonth, shiftMonth } from '../dates/month';

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'all'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Both dates are `yyyy-MM-dd`, and inclusive. */
export interface Period {
  startDate: string;
  endDate: string;
}

export const ALL_TIME: Period = { startDate: '0001-01-01', endDate: '9999-12-31' };

function createMonthPeriod(month: string): Period {
  return { startDate: `${month}-01`, endDate: toLocalDate(lastDayOfMonth(parseMonth(month))) };
}

function createYearPeriod(year: number): Period {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  const month = getMonth(today);
  const year = Number(today.slice(0, 4));
  const periods = {
    thisMonth: createMonthPeriod(month),
    lastMonth: createMonthPeriod(shiftMonth(month, -1)),
    thisYear: createYearPeriod(year),
    lastYear: createYearPeriod(year - 1),
    all: ALL_TIME,
  };
  return periods[preset];
}

export function isInPeriod(localDate: string, { startDate, endDate }: Period): boolean {
  return startDate <= localDate && localDate <= endDate;
}
