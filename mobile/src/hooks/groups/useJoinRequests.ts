import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { addLocalDays } from '@streamside/domain/dates/localDate';
import { joinRequestSchema, type Group, type JoinRequest } from '@streamside/domain/groups/group';
import {
  cancelJoinRequestContract,
  decideJoinRequestContract,
  type JoinRequestDecision,
} from '@streamside/domain/groups/groupCallables';

import { getDeviceLocalDate } from '@/platform/deviceLocale';
import { invokeCallable } from '@/services/firebase/requests';
import { getDirectoryEntryQuery } from '@/services/groups/groupDirectory';
import { getGroupQueryKey } from '@/services/groups/groupDocuments';
import { listenToRequests } from '@/services/groups/joinRequests';
import { showToast } from '@/stores/overlayStore';

import { useSharedGroups } from './useMyGroups';
import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useToday } from '../core/useClock';
import { useLiveQuery, type LiveQueryResult } from '../core/useLiveQuery';

const REJECTION_LISTED_DAY_COUNT = 14;
const cacheSchema = z.array(joinRequestSchema);

// The Groups tab stays mounted, so both listeners run only while their screen is focused.

/** The user's own pending requests, and the recently rejected ones to groups that they are not in. */
export function useMyJoinRequests(): JoinRequest[] {
  const session = useSession();
  const groups = useSharedGroups();
  const oldestListedDate = addLocalDays(useToday(), -REJECTION_LISTED_DAY_COUNT);
  const { data = [] } = useLiveQuery<JoinRequest[]>({
    queryKey: ['myJoinRequests'],
    cacheSchema,
    isEnabled: useIsFocused(),
    listen: (observer) =>
      listenToRequests(session, 'userId', session.userId, ['pending', 'rejected'], observer),
  });
  return data.filter(
    ({ status, groupId, rejectedAt, createdAt }) =>
      status === 'pending' ||
      (getDeviceLocalDate(rejectedAt ?? createdAt) >= oldestListedDate &&
        !groups?.some(({ id }) => id === groupId)),
  );
}

/** The pending requests to join `group`. It has no data unless the user leads the group. */
export function useGroupJoinRequests(group: Group): LiveQueryResult<JoinRequest[]> {
  const session = useSession();
  return useLiveQuery<JoinRequest[]>({
    queryKey: [...getGroupQueryKey(group.id), 'joinRequests'],
    cacheSchema,
    isEnabled: useIsFocused() && group.leaderIds.includes(session.userId),
    listen: (observer) => listenToRequests(session, 'groupId', group.id, ['pending'], observer),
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
