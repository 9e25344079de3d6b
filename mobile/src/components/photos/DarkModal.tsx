import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { createTheme } from '@/constants/theme';
import { useAppLockState, useIsAppConcealed } from '@/hooks/accounts/useAppLock';
import { ThemeContext, useAppStore } from '@/hooks/core/appContexts';

import { AppCover } from '../accounts/AppCover';

interface DarkModalProps {
  /** Called for Android's back button and the screen reader's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/** A full-screen, transparent modal in the dark theme. It covers the app's sheets and toasts. */
export function DarkModal({ onClose, children }: DarkModalProps): ReactElement {
  const display = useStore(useAppStore().device, (state) => state.display);
  const theme = useMemo(() => createTheme('dark', display), [display]);
  const isLocked = useAppLockState((state) => state.isLocked);
  const isConcealed = useIsAppConcealed();

  // A modal is drawn above the app's root, and so above the lock screen and the cover.
  return (
    <Modal
      visible={!isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView aria-modal onAccessibilityEscape={onClose} style={styles.root}>
        <ThemeContext value={theme}>{children}</ThemeContext>
        {isConcealed && <AppCover />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
