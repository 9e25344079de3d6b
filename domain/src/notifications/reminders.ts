import type { NotificationPrefs } from './notificationPrefs';
import { createZonedTimeParser } from './zonedTime';
import { addLocalDays, getLocalDate } from '../dates/localDate';

export const REMINDER_KINDS = ['dailyWord', 'meditationReminder'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** The field of NotificationPrefs that holds each reminder's time of day. */
export const REMINDER_TIME_FIELDS = {
  dailyWord: 'dailyWordTime',
  meditationReminder: 'reminderTime',
} as const;

// iOS keeps at most 64 pending notifications, and a day has two.
const SCHEDULED_DAY_COUNT = 30;

export interface Reminder {
  kind: ReminderKind;
  localDate: string;
  triggerAt: number;
}

export type ReminderPrefs = Pick<
  NotificationPrefs,
  ReminderKind | (typeof REMINDER_TIME_FIELDS)[ReminderKind]
>;

export interface ReminderConditions {
  prefs: ReminderPrefs;
  nowMs: number;
  timezone: string;
  hasMeditationToday: boolean;
}

export function getReminderId({ kind, localDate }: Pick<Reminder, 'kind' | 'localDate'>): string {
  return `${kind}-${localDate}`;
}

/** One entry a day rather than a repeating one, since each day has its own passage. */
export function planReminders({
  prefs,
  nowMs,
  timezone,
  hasMeditationToday,
}: ReminderConditions): Reminder[] {
  const today = getLocalDate(nowMs, timezone);
  const parseZonedTime = createZonedTimeParser(timezone);
  const enabledKinds = REMINDER_KINDS.filter((kind) => prefs[kind]);

  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) => addLocalDays(today, dayIndex))
    .filter((localDate) => !(hasMeditationToday && localDate === today))
    .flatMap((localDate) =>
      enabledKinds.map((kind) => ({
        kind,
        localDate,
        triggerAt: parseZonedTime(localDate, prefs[REMINDER_TIME_FIELDS[kind]]),
      })),
    )
    .filter(({ triggerAt }) => triggerAt > nowMs);
}
