import { addMonths } from 'date-fns/addMonths';

import { parseLocalDate, toLocalDate } from './localDate';

/** The `yyyy-MM` of a `yyyy-MM-dd`. */
export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

export function parseMonth(month: string): Date {
  return parseLocalDate(`${month}-01`);
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(toLocalDate(addMonths(parseMonth(month), monthCount)));
}
