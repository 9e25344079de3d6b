import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Locale } from '@streamside/domain/fields';
import type { Group } from '@streamside/domain/groups/group';
import { memberNamesSchema, type MemberNames } from '@streamside/domain/groups/memberNames';
import { normalizeSearchText } from '@streamside/domain/search/normalizeSearchText';

import { getGroupQueryKey } from '@/services/groups/groupDocuments';
import { listenToMemberNames } from '@/services/groups/memberNames';

import { useSession } from '../core/appContexts';
import { useIsOnline } from '../core/useIsOnline';
import { useLiveQueries, type LoadState } from '../core/useLiveQuery';
import { useLocale } from '../core/useLocale';
import { useSharedGroups } from '../groups/useMyGroups';
import { useVisibleItems } from '../moderation/useVisibility';

export interface Recipient {
  userId: string;
  /** Undefined until the server has listed it. */
  name: string | undefined;
  groupNames: string[];
}

interface Recipients extends LoadState {
  /** Undefined until the groups and, online, their name lists are loaded. */
  recipients: Recipient[] | undefined;
}

/** Sorted by name; those without one are last. */
function listRecipients(groups: Group[], nameLists: MemberNames[], locale: Locale): Recipient[] {
  const names = new Map(nameLists.flatMap(({ namesByUserId }) => Object.entries(namesByUserId)));
  const groupNamesByUserId = new Map<string, string[]>();
  for (const { name, memberIds } of groups) {
    for (const userId of memberIds) {
      groupNamesByUserId.set(userId, [...(groupNamesByUserId.get(userId) ?? []), name]);
    }
  }
  const collator = new Intl.Collator(locale);
  return [...groupNamesByUserId]
    .map(([userId, groupNames]) => ({ userId, name: names.get(userId), groupNames }))
    .sort(
      (first, second) =>
        Number(!first.name) - Number(!second.name) ||
        collator.compare(first.name ?? '', second.name ?? ''),
    );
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
  const locale = useLocale();
  const isOnline = useIsOnline();
  const groups = useSharedGroups();
  const groupsError = useStore(session.groups.state, ({ error }) => error);
  const {
    data: nameLists,
    error,
    retry,
  } = useLiveQueries<MemberNames>(
    (groups ?? []).map(({ id }) => ({
      queryKey: [...getGroupQueryKey(id), 'memberNames'],
      cacheSchema: memberNamesSchema,
      listen: (observer) => listenToMemberNames(session, id, observer),
    })),
  );
  const members = useMemo(
    () => listRecipients(groups ?? [], nameLists, locale),
    [groups, locale, nameLists],
  );
  const recipients = useVisibleItems(members, 'userId').filter(
    ({ userId, name = '' }) => userId !== session.userId && matchesName(name, searchText),
  );

  if (!groups) return { recipients: undefined, error: groupsError, retry: session.groups.retry };
  const isLoading = isOnline && nameLists.length < groups.length;
  return { recipients: isLoading ? undefined : recipients, error, retry };
}
