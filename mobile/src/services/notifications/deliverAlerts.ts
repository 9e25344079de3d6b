import type { LocalNotification } from '@/platform/localNotifier';

import type { AlertCandidate } from './alertCandidates';
import { findUnhandledAlerts, markAlertsHandled, type AlertRecipient } from './handledAlerts';
import { enqueueNotifierTask } from './notifierQueue';

async function createNotification({
  id,
  createdAt,
  subject,
  fetchText,
}: AlertCandidate): Promise<LocalNotification & { createdAt: number }> {
  const channelId = subject.type === 'conversation' ? 'messages' : 'activity';
  return { id, createdAt, subject, channelId, ...(await fetchText()) };
}

/**
 * Shows the candidates that pass `shouldShow`, oldest first. Each is decided once: one that is
 * suppressed now does not show later, after an unmute or once its screen is closed.
 */
export async function deliverAlerts(
  recipient: AlertRecipient,
  candidates: AlertCandidate[],
  shouldShow: (candidate: AlertCandidate) => boolean,
): Promise<void> {
  const { dependencies, isDisposed } = recipient;
  const allowedIds = new Set(candidates.filter(shouldShow).map(({ id }) => id));
  const newCandidates = await findUnhandledAlerts(recipient, candidates);
  if (newCandidates.length === 0) return;
  const notifications = await Promise.all(
    newCandidates
      .filter(({ id }) => allowedIds.has(id))
      .sort((first, second) => first.createdAt - second.createdAt)
      .map(createNotification),
  );

  await enqueueNotifierTask(dependencies, async () => {
    if (isDisposed()) return;
    // Another path may have delivered the same items while their text was being fetched.
    for (const notification of await findUnhandledAlerts(recipient, notifications)) {
      await dependencies.localNotifier.showNotification(notification);
    }
    await markAlertsHandled(recipient, newCandidates);
  });
}
