import { useEffect, useState, useSyncExternalStore } from 'react';
import { createStore, useStore } from 'zustand';

import { getRemainingWaitMs } from '@streamside/domain/accounts/appLock';

import type { BiometricType } from '@/platform/biometrics';
import { isAppConcealed, type AppLockState } from '@/stores/accounts/appLockStore';

import { useAppStore } from '../core/appContexts';

const signedOutState = createStore<AppLockState>(() => ({
  record: null,
  isLocked: false,
  isAppActive: true,
}));

/** Selects from the signed-in user's lock. It also works outside a session, where no lock exists. */
export function useAppLockState<Selection>(select: (state: AppLockState) => Selection): Selection {
  const session = useStore(useAppStore().session);
  return useStore(session?.appLock.state ?? signedOutState, select);
}

export function useIsAppConcealed(): boolean {
  return useAppLockState(isAppConcealed);
}

/** Null until it is known, and when the device has none enrolled. */
export function useBiometricType(): BiometricType | null {
  const { biometrics, errorReporter } = useAppStore().dependencies;
  const [type, setType] = useState<BiometricType | null>(null);
  useEffect(() => {
    biometrics.getEnrolledType().then(setType, errorReporter.reportError);
  }, [biometrics, errorReporter]);
  return type;
}

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** The seconds until a passcode is accepted again; 0 outside a lockout. */
export function useLockoutSeconds(): number {
  const record = useAppLockState((state) => state.record);

  return useSyncExternalStore(subscribeToSeconds, () =>
    record ? Math.ceil(getRemainingWaitMs(record, Date.now()) / 1000) : 0,
  );
}
