import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { previewInviteContract } from '@streamside/domain/groups/groupCallables';
import type { DirectoryEntry } from '@streamside/domain/groups/groupDirectory';

import { getFailureReason } from '@/services/firebase/errors';
import { invokeCallable } from '@/services/firebase/requests';

import { useGroup } from './useMyGroups';
import { useSession } from '../core/appContexts';
import { useAppNavigation } from '../core/useAppNavigation';
import type { LoadState } from '../core/useLiveQuery';

interface Invitation extends LoadState {
  /** Undefined while loading; null when the code matches no group. */
  entry: DirectoryEntry | null | undefined;
}

/** The group behind an invite link. A member goes straight to it, unless `isJoining`. */
export function useInvitation(inviteCode: string, isJoining: boolean): Invitation {
  const session = useSession();
  const navigation = useAppNavigation();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['invitation', inviteCode],
    queryFn: () => invokeCallable(session, previewInviteContract, { inviteCode }),
    gcTime: 0,
    // Each read of a wrong code counts against the rate limit.
    retry: false,
    refetchOnWindowFocus: false,
  });

  const joinedGroupId = useGroup(data?.id)?.id;
  useEffect(() => {
    if (!joinedGroupId || isJoining || !navigation.isFocused()) return;
    navigation.replace('GroupDetail', { groupId: joinedGroupId });
  }, [isJoining, joinedGroupId, navigation]);

  return {
    entry: getFailureReason(error) === 'inviteCodeNotFound' ? null : data,
    error: isFetching ? null : error,
    retry: refetch,
  };
}
