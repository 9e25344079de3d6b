import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../core/appContexts';

const NO_USER_IDS: string[] = [];

export function useFolloweeIds(): string[] {
  return useStore(useSession().followeeIds.state, ({ data }) => data ?? NO_USER_IDS);
}

export function useBlockedUserIds(): string[] {
  return useStore(useSession().blockedUserIds.state, ({ data }) => data ?? NO_USER_IDS);
}

export function useIsBlocked(userId: string | null | undefined): boolean {
  return useBlockedUserIds().some((blockedId) => blockedId === userId);
}

/** `items` without those whose `userIdField` names a blocked user. Every list goes through this. */
export function useUnblockedItems<Field extends string, Item extends Record<Field, string | null>>(
  items: Item[],
  userIdField: Field,
): Item[] {
  const blockedUserIds = useBlockedUserIds();
  return useMemo(
    () => items.filter((item) => !blockedUserIds.some((userId) => userId === item[userIdField])),
    [blockedUserIds, items, userIdField],
  );
}
