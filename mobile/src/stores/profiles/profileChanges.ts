import { getPartnerId, type Conversation } from '@streamside/domain/conversations/conversation';
import type { Group } from '@streamside/domain/groups/group';
import { getUserPath } from '@streamside/domain/photos/photoKeys';

import { subscribeToForeground } from '@/platform/appActivity';
import { evictCachedPhotos } from '@/services/photos/stagedPhotos';
import { getProfileQuery, PROFILES_QUERY_KEY } from '@/services/profiles/profileDocument';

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

function listFormerMemberIds(groups: Group[], previousGroups: Group[]): string[] {
  return groups.flatMap(({ id, memberIds }) => {
    const currentIds = new Set(memberIds);
    const previousIds = previousGroups.find((group) => group.id === id)?.memberIds ?? [];
    return previousIds.filter((memberId) => !currentIds.has(memberId));
  });
}

/** Reads names and photos again on each return to the app, and on any sign of a deleted account. */
export function trackProfileChanges(
  context: StoreContext,
  groups: LiveQuery<Group[]>,
  conversations: LiveQuery<Conversation[]>,
): void {
  const invalidateProfiles = (userId?: string): void =>
    void context.queryClient.invalidateQueries(
      { queryKey: userId ? [...PROFILES_QUERY_KEY, userId] : PROFILES_QUERY_KEY },
      { cancelRefetch: false },
    );

  context.onDispose(subscribeToForeground(() => invalidateProfiles()));
  groups.state.subscribe(({ data = [] }, { data: previousData = [] }) => {
    for (const userId of listFormerMemberIds(data, previousData)) invalidateProfiles(userId);
  });
  conversations.state.subscribe(({ data = [] }) => {
    for (const userId of listDeletedPartnerIds(data, context.userId)) evictProfile(context, userId);
  });
}
