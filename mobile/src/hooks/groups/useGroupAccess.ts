import { useQuery } from '@tanstack/react-query';

import type { Group } from '@streamside/domain/groups/group';

import { fetchMyGroup, getGroupQueryKey } from '@/services/groups/groupDocuments';
import { setConfirmedGroup } from '@/stores/groups/groupStore';

import { useGroup } from './useMyGroups';
import { useSession } from '../core/appContexts';
import type { LoadState } from '../core/useLiveQuery';

interface GroupAccess extends LoadState {
  /** Undefined while loading; null when it is not a shared group that the user belongs to. */
  group: Group | null | undefined;
}

/** The groups listener can lag a join, so a group that it lacks is checked with the server. */
export function useGroupAccess(groupId: string): GroupAccess {
  const session = useSession();
  const listenedGroup = useGroup(groupId);
  const groupQuery = useQuery({
    queryKey: [...getGroupQueryKey(groupId), 'document'],
    enabled: !listenedGroup,
    staleTime: 0,
    gcTime: 0,
    async queryFn() {
      const fetchedGroup = await fetchMyGroup(session, groupId);
      if (fetchedGroup) setConfirmedGroup(session.groups, groupId, fetchedGroup);
      return fetchedGroup;
    },
  });

  const group = listenedGroup ?? groupQuery.data;
  return {
    group: group?.isPersonal ? null : group,
    error: groupQuery.isFetching ? null : groupQuery.error,
    retry: groupQuery.refetch,
  };
}
