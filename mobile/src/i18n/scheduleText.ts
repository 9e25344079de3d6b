import { parseLocalDate } from '@streamside/domain/dates/localDate';
import type { Group } from '@streamside/domain/groups/group';
import type { ParsedSchedule } from '@streamside/domain/schedules/parseReadingSchedule';
import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { formatDate } from './dateText';
import { getCurrentLocale, i18n } from './i18n';
import { describeReferenceError } from './referenceText';

/** "Mark 3:1–12 · Psalm 4:1–8". */
export function formatPassageRefs(passageRefs: string[]): string {
  return passageRefs
    .map((passageRef) => formatPassageRef(passageRef, getCurrentLocale()))
    .join(' · ');
}

/** "Tue, Jan 12". */
export function formatScheduleDate(date: string): string {
  return formatDate(parseLocalDate(date), 'weekdayMonthDay');
}

export function formatWeekdayInitial(date: string): string {
  return i18n.t('schedules.weekdayInitials').charAt(parseLocalDate(date).getDay());
}

export function formatScheduleName({ isPersonal, name }: Group): string {
  return isPersonal ? i18n.t('schedules.myShortName') : name;
}

export function describeScheduleProblem(problem: ParsedSchedule['problems'][number]): string {
  return problem.reason === 'chapterOutOfRange' || problem.reason === 'verseOutOfRange'
    ? describeReferenceError(problem)
    : i18n.t(`schedules.problems.${problem.reason}`);
}
