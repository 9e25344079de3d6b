import { useStore } from 'zustand';

import type { Group } from '@streamside/domain/groups/group';

import type { LiveQueryState } from '@/stores/core/liveQueries';

import { useSession } from '../core/appContexts';

// Every feed row reads the list, so it is sorted once for all of them.
const sharedGroupsByList = new WeakMap<Group[], Group[]>();

function selectSharedGroups({ data: groups }: LiveQueryState<Group[]>): Group[] | undefined {
  if (groups && !sharedGroupsByList.has(groups)) {
    const sharedGroups = groups.filter((group) => !group.isPersonal);
    sharedGroupsByList.set(
      groups,
      sharedGroups.sort((first, second) => first.name.localeCompare(second.name)),
    );
  }
  return groups && sharedGroupsByList.get(groups);
}

/** The groups that the user shares with others, by name. Undefined until known. */
export function useSharedGroups(): Group[] | undefined {
  return useStore(useSession().groups.state, selectSharedGroups);
}

/** Undefined unless the user is a member. */
export function useGroup(groupId: string | null | undefined): Group | undefined {
  return useStore(useSession().groups.state, ({ data }) => data?.find(({ id }) => id === groupId));
}
