import { useEffect } from 'react';
import { useStore } from 'zustand';

import { i18n } from '@/i18n/i18n';
import { requestConfirmation } from '@/stores/overlayStore';
import type { Session } from '@/stores/session';

import { formatTimeOfDay } from './timeOfDay';
import { ensureReminderPermission } from './useNotificationPermission';
import { useSession } from '../core/appContexts';
import { useOwnPosts } from '../posts/useOwnPosts';

async function offerReminders(session: Session): Promise<void> {
  const { notificationPrefs } = session;
  const prefs = notificationPrefs.state.getState();
  if (!prefs || prefs.hasSeenReminderOffer) return;
  notificationPrefs.updateFields({ hasSeenReminderOffer: true });

  const isAccepted = await requestConfirmation({
    title: i18n.t('alerts.offer.title'),
    message: i18n.t('alerts.offer.message', {
      dailyWordTime: formatTimeOfDay(prefs.dailyWordTime),
      reminderTime: formatTimeOfDay(prefs.reminderTime),
    }),
    confirmLabel: i18n.t('alerts.offer.accept'),
    cancelLabel: i18n.t('alerts.offer.decline'),
  });
  if (!isAccepted) return;
  notificationPrefs.updateFields({ dailyWord: true, meditationReminder: true });
  await ensureReminderPermission(session);
}

/** Offers the two daily reminders once, after the user's first meditation. */
export function useReminderOffer(): void {
  const session = useSession();
  const isOfferPending = useStore(
    session.notificationPrefs.state,
    (prefs) => prefs?.hasSeenReminderOffer === false,
  );
  const isOfferDue = useOwnPosts(
    ({ publishedPosts }) =>
      isOfferPending && publishedPosts.some(({ kind }) => kind === 'meditation'),
  );

  useEffect(() => {
    if (isOfferDue) void offerReminders(session);
  }, [isOfferDue, session]);
}
