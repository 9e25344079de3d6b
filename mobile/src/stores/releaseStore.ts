import type { StoreApi } from 'zustand/vanilla';

import { isOlderVersion } from '@streamside/domain/release';

import type { AppDependencies } from '@/platform/appDependencies';
import { fetchMinimumAppVersion } from '@/services/accounts/account';
import { isNetworkError } from '@/services/firebase/errors';

import { createDerivedStore } from './core/derivedStore';
import type { DeviceStore } from './deviceStore';

export interface ReleaseStore {
  /** True while the server requires a newer app. The write queues are then paused. */
  isOutdated: StoreApi<boolean>;
  /** Reads the server's minimum version. Resolves to true only if it confirms this app's version. */
  checkSupport(): Promise<boolean>;
}

export function createReleaseStore(
  { appVersion, firebaseClient, errorReporter }: AppDependencies,
  device: DeviceStore,
): ReleaseStore {
  const isOutdated = createDerivedStore([device], () =>
    isOlderVersion(appVersion, device.getState().minimumAppVersion ?? appVersion),
  );
  return {
    isOutdated,
    async checkSupport() {
      try {
        const minimumAppVersion = await fetchMinimumAppVersion(firebaseClient);
        if (minimumAppVersion !== device.getState().minimumAppVersion)
          device.setState({ minimumAppVersion });
        return !isOutdated.getState();
      } catch (error) {
        if (!isNetworkError(error)) errorReporter.reportError(error);
        return false;
      }
    },
  };
}
