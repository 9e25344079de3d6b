import { useState } from 'react';

import { useFolloweeIds } from './useFolloweeIds';
import { useSession } from '../core/appContexts';
import { useSharedGroups } from '../groups/useMyGroups';
import { useBlockedUserIds } from '../moderation/useVisibility';

const MAX_SUGGESTION_COUNT = 10;

interface FollowSuggestion {
  userId: string;
  groupName: string;
}

/** Members of the user's groups, smallest group first. */
export function useFollowSuggestions(): FollowSuggestion[] {
  const { userId: viewerId } = useSession();
  const groups = [...(useSharedGroups() ?? [])].sort(
    (first, second) => first.memberIds.length - second.memberIds.length,
  );
  // Fixed at mount, so that a row stays in place when the user follows that person.
  const [initialFolloweeIds] = useState(useFolloweeIds());
  const excludedIds = new Set([viewerId, ...initialFolloweeIds, ...useBlockedUserIds()]);

  const suggestions: FollowSuggestion[] = [];
  for (const { name: groupName, memberIds } of groups) {
    for (const userId of memberIds) {
      if (!excludedIds.has(userId)) suggestions.push({ userId, groupName });
      excludedIds.add(userId);
    }
  }
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
