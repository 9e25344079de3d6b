import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { joinRequestSchema, type Group, type JoinRequest } from '@streamside/domain/groups/group';
import {
  cancelJoinRequestContract,
  decideJoinRequestContract,
  type JoinRequestDecision,
} from '@streamside/domain/groups/groupCallables';

import { invokeCallable } from '@/services/firebase/requests';
import { getDirectoryEntryQuery } from '@/services/groups/groupDirectory';
import { listenToPendingRequests } from '@/services/groups/joinRequests';
import { getGroupQueryKey } from '@/stores/groups/groupStore';
import { showToast } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useLiveQuery, type LiveQueryResult } from '../core/useLiveQuery';

const cacheSchema = z.array(joinRequestSchema);

// The Groups tab stays mounted, so both listeners run only while their screen is focused.

/** The user's own pending requests. */
export function useMyJoinRequests(): LiveQueryResult<JoinRequest[]> {
  const session = useSession();
  return useLiveQuery<JoinRequest[]>({
    queryKey: ['myJoinRequests'],
    cacheSchema,
    isEnabled: useIsFocused(),
    listen: (observer) => listenToPendingRequests(session, 'userId', session.userId, observer),
  });
}

/** The pending requests to join `group`. It has no data unless the user leads the group. */
export function useGroupJoinRequests(group: Group): LiveQueryResult<JoinRequest[]> {
  const session = useSession();
  return useLiveQuery<JoinRequest[]>({
    queryKey: [...getGroupQueryKey(group.id), 'joinRequests'],
    cacheSchema,
    isEnabled: useIsFocused() && group.leaderIds.includes(session.userId),
    listen: (observer) => listenToPendingRequests(session, 'groupId', group.id, observer),
  });
}

/** The name of a group that the user is not in; an ellipsis while loading. */
export function useRequestedGroupName(groupId: string): string {
  return useQuery(getDirectoryEntryQuery(useSession(), groupId)).data?.name ?? '…';
}

export function useCancelJoinRequest(groupId: string): Action<[]> {
  const { t } = useTranslation();
  const session = useSession();
  return useAction(async () => {
    await invokeCallable(session, cancelJoinRequestContract, { groupId });
    showToast(t('groups.requests.cancelled'));
  });
}

export function useJoinRequestDecision(
  { groupId, userId }: JoinRequest,
  decision: JoinRequestDecision['decision'],
  requesterName: string,
): Action<[]> {
  const { t } = useTranslation();
  const session = useSession();
  return useAction(async () => {
    await invokeCallable(session, decideJoinRequestContract, { groupId, userId, decision });
    showToast(t(`groups.requests.${decision}`, { name: requesterName }));
  });
}
