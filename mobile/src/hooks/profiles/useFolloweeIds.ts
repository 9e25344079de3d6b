import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../core/appContexts';

const NO_USER_IDS: string[] = [];

/** Runs the listener of the followed users while the component is mounted and `isEnabled`. */
export function useFolloweeListener(isEnabled = true): void {
  const { followeeIds } = useSession();
  useEffect(() => (isEnabled ? followeeIds.start() : undefined), [followeeIds, isEnabled]);
}

export function useFolloweeIds(): string[] {
  useFolloweeListener();
  return useStore(useSession().followeeIds.state, ({ data }) => data ?? NO_USER_IDS);
}
