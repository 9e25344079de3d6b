import type { AppDependencies } from '@/platform/appDependencies';
import type { LocalNotification } from '@/platform/localNotifier';

import type { AlertCandidate } from './alertCandidates';
import { findUnhandledAlerts, markAlertsHandled } from './handledAlerts';
import { enqueueNotifierTask } from './notifierQueue';

export interface AlertRecipient {
  userId: string;
  dependencies: AppDependencies;
  /** True once the sign-in has ended. */
  isDisposed(): boolean;
}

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
  { userId, dependencies, isDisposed }: AlertRecipient,
  candidates: AlertCandidate[],
  shouldShow: (candidate: AlertCandidate) => boolean,
): Promise<void> {
  const allowedIds = new Set(candidates.filter(shouldShow).map(({ id }) => id));
  const newCandidates = await findUnhandledAlerts(userId, candidates);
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
    for (const notification of await findUnhandledAlerts(userId, notifications)) {
      await dependencies.localNotifier.showNotification(notification);
    }
    await markAlertsHandled(userId, newCandidates);
  });
}
