import { collection, limit, query, where } from 'firebase/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import { getReminderId, type Reminder } from '@streamside/domain/notifications/reminders';
import type { ReadingDay } from '@streamside/domain/schedules/reading';
import { parsePassageRef } from '@streamside/domain/scripture/passage';
import { getPlanPassageRef } from '@streamside/domain/scripture/readingPlan';

import { i18n } from '@/i18n/i18n';
import { formatPassageRefs } from '@/i18n/scheduleText';
import type { ScheduledNotification } from '@/platform/localNotifier';

import { fetchDocuments } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import type { PassagesByDate } from '../scripture/dailyPassagesQuery';

/** Names the day's first item of `readings`, or else its stored passage, or else the reading plan's. */
export function createReminderNotification(
  reminder: Reminder,
  passagesByDate: PassagesByDate = {},
  readings: ReadingDay[] = [],
): ScheduledNotification {
  const { kind, localDate, triggerAt } = reminder;
  const storedRef = passagesByDate[localDate]?.passageRef;
  const dailyRef =
    storedRef && parsePassageRef(storedRef) ? storedRef : getPlanPassageRef(localDate);
  const passageRefs = readings.find(({ date }) => date === localDate)?.passageRefs ?? [dailyRef];
  const [passageRef = dailyRef] = passageRefs;
  const reference = formatPassageRefs(passageRefs);
  return {
    id: getReminderId(reminder),
    channelId: 'reminders',
    title: i18n.t(`alerts.reminders.${kind}.title`),
    body: i18n.t(`alerts.reminders.${kind}.body`, { reference }),
    subject: { type: kind === 'dailyWord' ? 'passage' : 'meditation', passageRef },
    triggerAt,
  };
}

/** Leaves out copies, as `isOriginalMeditation` does. */
export async function fetchHasMeditation(
  { firestore, userId }: ServiceContext,
  localDate: string,
): Promise<boolean> {
  const meditations = query(
    collection(firestore, COLLECTIONS.posts),
    where('authorId', '==', userId),
    where('localDate', '==', localDate),
    where('kind', '==', 'meditation'),
    where('sourcePostId', '==', null),
    where('status', '==', 'published'),
    limit(1),
  );
  return (await fetchDocuments(meditations, z.unknown())).length > 0;
}
