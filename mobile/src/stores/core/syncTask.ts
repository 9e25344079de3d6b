import { onlineManager } from '@tanstack/react-query';

import { subscribeToResume } from '@/platform/appActivity';
import { calculateRetryDelayMs } from '@/services/firebase/backoff';

import type { StoreContext } from './storeContext';

/**
 * Returns a function that runs `performSync`, and resolves once a run that began after the call has
 * ended. Runs never overlap. A failed one is retried with backoff, and on resume.
 */
export function createSyncTask(
  context: StoreContext,
  performSync: () => Promise<unknown>,
  handleError?: (error: Error) => void,
): () => Promise<void> {
  let activeRun: Promise<void> | undefined;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runRequestedSyncs(): Promise<void> {
    while (isRequested && !context.isDisposed()) {
      isRequested = false;
      clearTimeout(retryTimer);
      try {
        await performSync();
        failureCount = 0;
      } catch (error) {
        // A resume resets the connection, which fails the active run, and requests the next one.
        if (isRequested) continue;
        handleError?.(error as Error);
        failureCount += 1;
        if (!onlineManager.isOnline() || context.isDisposed()) continue;
        retryTimer = setTimeout(requestSync, calculateRetryDelayMs(failureCount));
      }
    }
    activeRun = undefined;
  }

  function requestSync(): Promise<void> {
    isRequested = true;
    return (activeRun ??= runRequestedSyncs());
  }

  context.onDispose(subscribeToResume(requestSync));
  context.onDispose(() => clearTimeout(retryTimer));
  return requestSync;
}
