import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppCover } from '@/components/accounts/AppCover';
import { useAppLockState, useIsAppConcealed } from '@/hooks/accounts/useAppLock';
import { SessionContext, useAppStore } from '@/hooks/core/appContexts';
import { LockScreen } from '@/screens/accounts/LockScreen';

/** Hides `children` behind the lock screen or the cover. They stay mounted, so a draft survives. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const session = useStore(useAppStore().session);
  const isLocked = useAppLockState((state) => state.isLocked);
  const isConcealed = useIsAppConcealed();

  return (
    <>
      <View
        aria-hidden={isConcealed}
        collapsable={false}
        style={[styles.app, isConcealed && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <SessionContext value={session}>
            <LockScreen />
          </SessionContext>
        </View>
      )}
      {isConcealed && !isLocked && <AppCover />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
