import { getPartnerId, type Conversation } from '@streamside/domain/conversations/conversation';
import type { Group } from '@streamside/domain/groups/group';
import { getUserPath } from '@streamside/domain/photos/photoKeys';

import { subscribeToForeground } from '@/platform/appActivity';
import { evictCachedPhotos } from '@/services/photos/stagedPhotos';
import {
  getProfileQuery,
  isProfileOutdated,
  PROFILES_QUERY_KEY,
} from '@/services/profiles/profileDocument';

import type { LiveQuery } from '../core/liveQueries';
import type { StoreContext } from '../core/storeContext';

/** Replaces the profile of a deleted account with null, and removes its name and photo from storage. */
function evictProfile(context: StoreContext, userId: string): void {
  const { queryKey } = getProfileQuery(context, userId);
  if (context.queryClient.getQueryData(queryKey) === null) return;
  context.evictStoredQueries(userId);
  context.queryClient.setQueryData(queryKey, null);
  void evictCachedPhotos(context, getUserPath(userId));
}

/** A direct conversation loses a member only when that account is deleted. */
function listDeletedPartnerIds(conversations: Conversation[], userId: string): string[] {
  return conversations.flatMap((conversation) => {
    const partnerId = getPartnerId(conversation, userId);
    return partnerId && !conversation.memberIds.includes(partnerId) ? partnerId : [];
  });
}

/** The users who left a group, and every member of a group in which a profile changed. */
function listChangedMemberIds(groups: Group[], previousGroups: Group[]): string[] {
  return groups.flatMap(({ id, memberIds, profilesChangedAt }) => {
    const previous = previousGroups.find((group) => group.id === id);
    if (!previous) return [];
    if (previous.profilesChangedAt !== profilesChangedAt)
      return [...previous.memberIds, ...memberIds];
    const currentIds = new Set(memberIds);
    return previous.memberIds.filter((memberId) => !currentIds.has(memberId));
  });
}

/** Reads names and photos again when they may have changed, and on any sign of a deleted account. */
export function trackProfileChanges(
  context: StoreContext,
  groups: LiveQuery<Group[]>,
  conversations: LiveQuery<Conversation[]>,
): void {
  const { queryClient } = context;
  const invalidateProfiles = (
    isAffected: (userId: unknown, fetchTimeMs: number) => boolean,
  ): void =>
    void queryClient.invalidateQueries(
      {
        queryKey: PROFILES_QUERY_KEY,
        predicate: ({ queryKey, state }) => isAffected(queryKey[1], state.dataUpdatedAt),
      },
      { cancelRefetch: false },
    );

  context.onDispose(
    subscribeToForeground(() =>
      invalidateProfiles((userId, fetchTimeMs) =>
        isProfileOutdated(queryClient, userId, fetchTimeMs),
      ),
    ),
  );
  groups.state.subscribe(({ data = [] }, { data: previousData = [] }) => {
    const changedIds = new Set<unknown>(listChangedMemberIds(data, previousData));
    if (changedIds.size > 0) invalidateProfiles((userId) => changedIds.has(userId));
  });
  conversations.state.subscribe(({ data = [] }) => {
    for (const userId of listDeletedPartnerIds(data, context.userId)) evictProfile(context, userId);
  });
}
