import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createItemKey } from '@streamside/domain/moderation/hiddenItems';

import { useSession } from '../core/appContexts';

const NO_USER_IDS: string[] = [];

export function useBlockedUserIds(): string[] {
  return useStore(useSession().blockedUserIds.state, ({ data }) => data ?? NO_USER_IDS);
}

export function useIsBlocked(userId: string | null | undefined): boolean {
  return useBlockedUserIds().some((blockedId) => blockedId === userId);
}

/** `userIds` without the blocked users. */
export function useVisibleUserIds(userIds: string[]): string[] {
  const blockedUserIds = useBlockedUserIds();
  return userIds.filter((userId) => !blockedUserIds.includes(userId));
}

export function useHiddenItemKeys(): string[] {
  return useStore(useSession().hiddenItemKeys);
}

/** A post, comment or message has an `id`; a notification names the post or comment that it quotes. */
type ItemIds = Partial<Record<'id' | 'postId' | 'commentId', string | null>>;

/**
 * `items` without those whose `userIdField` names a blocked user, and without those that a report
 * hides. Every list goes through this.
 */
export function useVisibleItems<Field extends string, Item extends Record<Field, string | null>>(
  items: Item[],
  userIdField: Field,
): Item[] {
  const blockedUserIds = useBlockedUserIds();
  const hiddenItemKeys = useHiddenItemKeys();
  return useMemo(
    () =>
      items.filter((item) => {
        const userId = item[userIdField];
        if (userId === null) return true;
        const { id, postId, commentId } = item as ItemIds;
        const isHidden = [id, postId, commentId].some(
          (itemId) => itemId && hiddenItemKeys.includes(createItemKey(userId, itemId)),
        );
        return !isHidden && !blockedUserIds.includes(userId);
      }),
    [blockedUserIds, hiddenItemKeys, items, userIdField],
  );
}
