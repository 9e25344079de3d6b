import type { AppDependencies } from '@/platform/appDependencies';
import { fetchIsAccountDeleted } from '@/services/accounts/account';
import { isNetworkError } from '@/services/firebase/errors';

import { DEVICE_OWNER_ID, type DeviceStore } from '../deviceStore';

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
  device: DeviceStore,
): Promise<void> {
  const { storage, pushGateway, firebaseClient, errorReporter } = dependencies;
  try {
    if (device.getState().userId === null) void pushGateway.unregister();
    for (const ownerId of await storage.listOwnerIds('data')) {
      if (ownerId === DEVICE_OWNER_ID || ownerId === device.getState().userId) continue;
      if (await fetchIsAccountDeleted(firebaseClient, ownerId))
        await eraseUserData(dependencies, ownerId);
    }
  } catch (error) {
    if (!isNetworkError(error)) errorReporter.reportError(error);
  }
}
