import { subscribeToForeground } from './appActivity';

const TICK_INTERVAL_MS = 30_000;

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;

function startTicking(): () => void {
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
  const unsubscribeFromForeground = subscribeToForeground(notifyListeners);
  return () => {
    clearInterval(timer);
    unsubscribeFromForeground();
  };
}

/** Calls `listener` twice a minute and on foreground. One timer serves every listener. */
export function subscribeToClock(listener: () => void): () => void {
  listeners.add(listener);
  stopTicking ??= startTicking();
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    stopTicking?.();
    stopTicking = undefined;
  };
}
