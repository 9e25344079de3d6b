import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { AppDependencies } from './appDependencies';
import { resetConnection } from './firebaseClient';

/** Makes TanStack Query's managers the app's one source for connectivity and foreground state. */
export function trackAppActivity({ firebaseClient, errorReporter }: AppDependencies): () => void {
  // Called before a manager changes, so that no subscriber reads through the old connection.
  const reconnectFirestore = (): void =>
    void resetConnection(firebaseClient.firestore).catch(errorReporter.reportError);

  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline && !onlineManager.isOnline()) reconnectFirestore();
    onlineManager.setOnline(isOnline);
  });
  // The manager outlives an Android activity, and iOS can launch the app in the background.
  focusManager.setFocused(AppState.currentState === 'active');
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    // iOS reports `inactive` for a system prompt or the notification shade.
    if (status === 'inactive') return;
    if (status === 'active' && !focusManager.isFocused()) reconnectFirestore();
    focusManager.setFocused(status === 'active');
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe((isFocused) => isFocused && listener());
}

export function subscribeToBackground(listener: () => void): () => void {
  return focusManager.subscribe((isFocused) => !isFocused && listener());
}

/** Calls `listener` when the app returns to the foreground or the device reconnects. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribeFromForeground = subscribeToForeground(listener);
  const unsubscribeFromOnline = onlineManager.subscribe((isOnline) => isOnline && listener());
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromOnline();
  };
}
