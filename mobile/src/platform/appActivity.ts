import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Makes TanStack Query's managers the app's one source for connectivity and foreground state. */
export function trackAppActivity(): () => void {
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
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
