import { collection, limit, query, where } from 'firebase/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import { getReminderId, type Reminder } from '@streamside/domain/notifications/reminders';
import { formatPassageRef, parsePassageRef } from '@streamside/domain/scripture/passage';
import { getPlanPassageRef } from '@streamside/domain/scripture/readingPlan';

import { getCurrentLocale, i18n } from '@/i18n/i18n';
import type { ScheduledNotification } from '@/platform/localNotifier';

import { fetchDocuments } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import type { PassagesByDate } from '../scripture/dailyPassagesQuery';

/** Names the day's stored passage, or the reading plan's where `passagesByDate` has none. */
export function createReminderNotification(
  reminder: Reminder,
  passagesByDate: PassagesByDate = {},
): ScheduledNotification {
  const { kind, localDate, triggerAt } = reminder;
  const storedRef = passagesByDate[localDate]?.passageRef;
  const passageRef =
    storedRef && parsePassageRef(storedRef) ? storedRef : getPlanPassageRef(localDate);
  const reference = formatPassageRef(passageRef, getCurrentLocale());
  return {
    id: getReminderId(reminder),
    channelId: 'reminders',
    title: i18n.t(`alerts.reminders.${kind}.title`),
    body: i18n.t(`alerts.reminders.${kind}.body`, { reference }),
    subject: { type: kind === 'dailyWord' ? 'passage' : 'meditation', passageRef },
    triggerAt,
  };
}

export async function fetchHasMeditation(
  { firestore, userId }: ServiceContext,
  localDate: string,
): Promise<boolean> {
  const meditations = query(
    collection(firestore, COLLECTIONS.posts),
    where('authorId', '==', userId),
    where('localDate', '==', localDate),
    where('kind', '==', 'meditation'),
    where('status', '==', 'published'),
    limit(1),
  );
  return (await fetchDocuments(meditations, z.unknown())).length > 0;
}
