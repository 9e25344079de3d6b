import { z } from 'zod';

import { changeTimesSchema } from '../accounts/settingChanges';

/** A time of day as `HH:mm`. */
const timeOfDaySchema = z.iso.time({ precision: -1 });

export const notificationPrefsSchema = z.object({
  dailyWord: z.boolean(),
  dailyWordTime: timeOfDaySchema,
  meditationReminder: z.boolean(),
  reminderTime: timeOfDaySchema,
  activity: z.boolean(),
  hasSeenReminderOffer: z.boolean(),
  pushToken: z.string().nullable(),
  changeTimes: changeTimesSchema,
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const DEFAULT_NOTIFICATION_PREFS: NotificationPrefs = {
  dailyWord: false,
  dailyWordTime: '06:00',
  meditationReminder: false,
  reminderTime: '21:00',
  activity: true,
  hasSeenReminderOffer: false,
  pushToken: null,
};
