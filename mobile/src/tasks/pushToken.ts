import { onlineManager } from '@tanstack/react-query';

import { COLLECTIONS } from '@streamside/domain/collections';

import { updateUserDocument } from '@/services/accounts/userDocuments';
import { isNetworkError } from '@/services/firebase/errors';
import { runWithTimeout } from '@/services/firebase/requests';
import type { Session } from '@/stores/session';

const CLEAR_TIMEOUT_MS = 3000;

/** Stores this device's token, so that the device used last is the one that a sender reaches. */
export async function syncPushToken(session: Session): Promise<void> {
  const pushToken = await session.dependencies.pushGateway.register();
  const prefs = session.notificationPrefs.state.getState();
  if (session.isDisposed() || !prefs || pushToken === null || pushToken === prefs.pushToken) return;
  session.notificationPrefs.updateFields({ pushToken });
}

/** Called before sign-out, which must also work offline: it never rejects, and waits only briefly. */
export async function clearPushToken(session: Session): Promise<void> {
  if (!session.notificationPrefs.state.getState()?.pushToken || !onlineManager.isOnline()) return;
  try {
    await runWithTimeout(
      updateUserDocument(session, COLLECTIONS.notificationPrefs, { pushToken: null }),
      CLEAR_TIMEOUT_MS,
    );
  } catch (error) {
    if (!isNetworkError(error)) session.dependencies.errorReporter.reportError(error);
  }
}
