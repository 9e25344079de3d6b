import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import { groupSchema, type Group } from '@streamside/domain/groups/group';

import { getGroupQueryKey, listenToMyGroups } from '@/services/groups/groupDocuments';
import { evictCachedPhotos } from '@/services/photos/stagedPhotos';
import { FEEDS_QUERY_KEY, POST_LISTS_QUERY_KEY, POSTS_QUERY_KEY } from '@/services/posts/postCache';
import { reloadQueries } from '@/services/storage/queryClient';

import type { LiveQuery } from '../core/liveQueries';
import { getSessionQuery, type StoreContext } from '../core/storeContext';

function findMissingIds(groups: Group[], otherGroups: Group[]): string[] {
  return groups.map(({ id }) => id).filter((id) => !otherGroups.some((other) => other.id === id));
}

/** The user's groups and personal space. Leaving a group or its leadership evicts its cached content. */
export function createGroupStore(context: StoreContext): LiveQuery<Group[]> {
  const myGroups = getSessionQuery(context, 'groups', z.array(groupSchema), listenToMyGroups);
  myGroups.state.subscribe(({ data: groups }, { data: previousGroups }) => {
    if (!groups || !previousGroups) return;
    const isLed = ({ leaderIds }: Group): boolean => leaderIds.includes(context.userId);
    // The invite code, join requests and reports are cached under the group's key.
    findMissingIds(previousGroups.filter(isLed), groups.filter(isLed))
      .map(getGroupQueryKey)
      .forEach(context.evictQueries);
    const leftGroupIds = findMissingIds(previousGroups, groups);
    if (leftGroupIds.length > 0) {
      [
        FEEDS_QUERY_KEY,
        POST_LISTS_QUERY_KEY,
        POSTS_QUERY_KEY,
        ...leftGroupIds.map(getGroupQueryKey),
      ].forEach(context.evictQueries);
      void evictCachedPhotos(context, COLLECTIONS.posts);
    } else if (findMissingIds(groups, previousGroups).length > 0) {
      void reloadQueries(context.queryClient, FEEDS_QUERY_KEY);
    }
  });
  return myGroups;
}

/** Applies what the server has confirmed, ahead of the listener. Null means not a member. */
export function setConfirmedGroup(
  myGroups: LiveQuery<Group[]>,
  groupId: string,
  group: Group | null,
): void {
  const groups = myGroups.getData();
  if (!groups) return;
  const otherGroups = groups.filter(({ id }) => id !== groupId);
  myGroups.setData(group ? [...otherGroups, group] : otherGroups);
}
