import { useStore } from 'zustand';

import { useSession } from '../core/appContexts';

/** Muted conversations show their count in the list only. */
export function useTotalUnreadCount(): number {
  return useStore(useSession().messages.summaries, (summaries = []) =>
    summaries.reduce((sum, { isMuted, unreadCount }) => (isMuted ? sum : sum + unreadCount), 0),
  );
}
