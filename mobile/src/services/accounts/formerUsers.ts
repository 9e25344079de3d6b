import type { AppDependencies } from '@/platform/appDependencies';
import { DEVICE_OWNER_ID } from '@/platform/storageKeys';

import { fetchIsAccountDeleted } from './account';
import { isNetworkError } from '../firebase/errors';

/** Erases the drafts, queued writes and photos that exist only on this device. */
export async function eraseUserData(
  { storage, fileStore }: AppDependencies,
  userId: string,
): Promise<void> {
  await storage.eraseRecords('data', userId);
  await fileStore.deletePath('document', userId);
}

/**
 * Finishes what a device could not do while it was offline: it gives up the push token after a
 * sign-out, and erases the data of accounts that were deleted elsewhere. It is safe to run again.
 */
export async function cleanUpFormerUsers(
  dependencies: AppDependencies,
  getCurrentUserId: () => string | null,
): Promise<void> {
  const { storage, pushGateway, firebaseClient, errorReporter } = dependencies;
  try {
    if (getCurrentUserId() === null) void pushGateway.unregister();
    for (const ownerId of await storage.listOwnerIds('data')) {
      if (ownerId === DEVICE_OWNER_ID || ownerId === getCurrentUserId()) continue;
      if (await fetchIsAccountDeleted(firebaseClient, ownerId))
        await eraseUserData(dependencies, ownerId);
    }
  } catch (error) {
    if (!isNetworkError(error)) errorReporter.reportError(error);
  }
}
