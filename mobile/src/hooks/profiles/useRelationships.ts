import { useStore } from 'zustand';

import { useSession } from '../core/appContexts';

const NO_USER_IDS: string[] = [];

export function useFolloweeIds(): string[] {
  return useStore(useSession().followeeIds.state, ({ value }) => value ?? NO_USER_IDS);
}

/** Every list of posts, comments, messages or notifications hides these users. */
export function useBlockedUserIds(): string[] {
  return useStore(useSession().blockedUserIds.state, ({ value }) => value ?? NO_USER_IDS);
}
