import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { planReminders, type ReminderPrefs } from '@streamside/domain/notifications/reminders';
import { isOriginalMeditation } from '@streamside/domain/posts/postContent';

import { subscribeToForeground } from '@/platform/appActivity';
import { getDeviceTimezone } from '@/platform/deviceLocale';
import { enqueueNotifierTask } from '@/services/notifications/notifierQueue';
import { createReminderNotification } from '@/services/notifications/reminderNotifications';

import { getChannelNames, useNotificationPermission } from './useNotificationPermission';
import { useSession } from '../core/appContexts';
import { useToday } from '../core/useClock';
import { useLocale } from '../core/useLocale';
import { useOwnPosts } from '../posts/useOwnPosts';
import { useMyReadings } from '../schedules/useMyReadings';
import { useDailyPassages } from '../scripture/useDailyPassages';

function selectReminderPrefs(prefs: ReminderPrefs | null | undefined): ReminderPrefs | null {
  if (!prefs) return null;
  const { dailyWord, dailyWordTime, meditationReminder, reminderTime } = prefs;
  return { dailyWord, dailyWordTime, meditationReminder, reminderTime };
}

/** Schedules again on any change and on each foreground. Closing the app leaves the schedule. */
export function useReminderSchedule(): void {
  const session = useSession();
  const prefs = useStore(session.notificationPrefs.state, useShallow(selectReminderPrefs));
  const permission = useNotificationPermission();
  const locale = useLocale();
  const today = useToday();
  const { readings } = useMyReadings();
  const passagesByDate = useDailyPassages(readings).data;
  const hasMeditationToday = useOwnPosts(({ publishedPosts }) =>
    publishedPosts.some((post) => isOriginalMeditation(post) && post.localDate === today),
  );

  useEffect(() => {
    if (!permission || !prefs) return;
    const { dependencies } = session;
    let isCurrent = true;

    const scheduleReminders = (): Promise<void> =>
      enqueueNotifierTask(dependencies, async () => {
        if (!isCurrent || session.isDisposed()) return;
        if (permission !== 'granted') return dependencies.localNotifier.replaceSchedule([]);
        const timezone = getDeviceTimezone();
        const reminders = planReminders({ prefs, nowMs: Date.now(), timezone, hasMeditationToday });
        await dependencies.localNotifier.activate(getChannelNames());
        await dependencies.localNotifier.replaceSchedule(
          reminders.map((reminder) =>
            createReminderNotification(reminder, passagesByDate, readings),
          ),
        );
      });

    void scheduleReminders();
    const unsubscribeFromForeground = subscribeToForeground(scheduleReminders);
    return () => {
      isCurrent = false;
      unsubscribeFromForeground();
    };
  }, [hasMeditationToday, locale, passagesByDate, permission, prefs, readings, session, today]);
}
