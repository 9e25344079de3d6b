import { useEffect } from 'react';

import { subscribeToBackground } from '@/platform/appActivity';

/** Calls `flushChanges` when the app goes to the background and when the editor closes. */
export function useFlushOnExit(flushChanges: () => void): void {
  useEffect(() => {
    const unsubscribe = subscribeToBackground(flushChanges);
    return () => {
      unsubscribe();
      flushChanges();
    };
  }, [flushChanges]);
}
