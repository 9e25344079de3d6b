import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Group } from '@streamside/domain/groups/group';

import { useSession } from '../core/appContexts';

/** The groups that the user shares with others, by name. Undefined until known. */
export function useSharedGroups(): Group[] | undefined {
  const groups = useStore(useSession().groups.state, ({ data }) => data);
  return useMemo(
    () =>
      groups
        ?.filter((group) => !group.isPersonal)
        .sort((first, second) => first.name.localeCompare(second.name)),
    [groups],
  );
}

/** Undefined unless the user is a member. */
export function useGroup(groupId: string | null | undefined): Group | undefined {
  return useStore(useSession().groups.state, ({ data }) => data?.find(({ id }) => id === groupId));
}
