import { useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Group } from '@streamside/domain/groups/group';
import { normalizeSearchText } from '@streamside/domain/search/normalizeSearchText';

import { getProfileQuery } from '@/services/profiles/profileDocument';

import { useSession } from '../core/appContexts';
import { useSharedGroups } from '../groups/useMyGroups';
import { useBlockedUserIds } from '../profiles/useRelationships';

const PROFILE_BATCH_SIZE = 50;

export interface Recipient {
  userId: string;
  groupNames: string[];
}

interface Recipients {
  /** Undefined until the user's groups are known. */
  recipients: Recipient[] | undefined;
  /** Names are still loading, so more results may follow. */
  isSearching: boolean;
}

function listRecipients(groups: Group[], excludedUserIds: string[]): Recipient[] {
  const groupNamesByUserId = new Map<string, string[]>();
  for (const { name, memberIds } of groups) {
    for (const userId of memberIds) {
      groupNamesByUserId.set(userId, [...(groupNamesByUserId.get(userId) ?? []), name]);
    }
  }
  for (const userId of excludedUserIds) groupNamesByUserId.delete(userId);
  return [...groupNamesByUserId].map(([userId, groupNames]) => ({ userId, groupNames }));
}

/** Punctuation and emoji, which normalization drops, are matched as typed. */
function matchesName(displayName: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(searchText);
  return normalizedText === ''
    ? displayName.includes(searchText.trim())
    : normalizeSearchText(displayName).includes(normalizedText);
}

/** The members of the user's groups whose name contains `searchText`. */
export function useRecipients(searchText: string): Recipients {
  const session = useSession();
  const groups = useSharedGroups();
  const blockedUserIds = useBlockedUserIds();
  const allRecipients = useMemo(
    () => groups && listRecipients(groups, [session.userId, ...blockedUserIds]),
    [blockedUserIds, groups, session.userId],
  );

  // Without a search, each row reads its own profile. A search needs all, a batch at a time.
  const hasSearch = searchText.trim() !== '';
  const [searchedCount, setSearchedCount] = useState(PROFILE_BATCH_SIZE);
  const candidates = hasSearch ? (allRecipients ?? []) : [];
  const profiles = useQueries({
    queries: candidates
      .slice(0, searchedCount)
      .map(({ userId }) => getProfileQuery(session, userId)),
  });
  const isSearching = profiles.some(({ isLoading }) => isLoading);
  if (!isSearching && searchedCount < candidates.length) {
    setSearchedCount(searchedCount + PROFILE_BATCH_SIZE);
  }

  const matches = candidates.filter((_recipient, index) => {
    const profile = profiles[index]?.data;
    return profile && matchesName(profile.displayName, searchText);
  });
  return { recipients: hasSearch ? matches : allRecipients, isSearching };
}
