import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `flushChanges` when the editor closes or the app stops being active, as in the app switcher. */
export function useFlushOnExit(flushChanges: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') flushChanges();
    });
    return () => {
      subscription.remove();
      flushChanges();
    };
  }, [flushChanges]);
}
