import { useMemo } from 'react';

import { parseLocalDate } from '@streamside/domain/dates/localDate';
import type { Group } from '@streamside/domain/groups/group';
import {
  listInactiveMembers,
  sharingSummarySchema,
  sharingWeekSchema,
  type InactiveMember,
  type SharingSummary,
  type SharingWeek,
} from '@streamside/domain/schedules/sharingMarks';

import { getGroupQueryKey } from '@/services/groups/groupDocuments';
import { listenToSharingSummary, listenToSharingWeek } from '@/services/schedules/sharingDocuments';

import { useSession } from '../core/appContexts';
import { useToday } from '../core/useClock';
import { useLiveQuery, type LiveQueryResult } from '../core/useLiveQuery';
import { useVisibleItems } from '../moderation/useVisibility';

/** The marks of one week, from one document. The data is null for a week with none. */
export function useSharingWeek(
  groupId: string,
  weekStart: string,
): LiveQueryResult<SharingWeek | null> {
  const session = useSession();
  return useLiveQuery<SharingWeek | null>({
    queryKey: [...getGroupQueryKey(groupId), 'sharingWeek', weekStart],
    cacheSchema: sharingWeekSchema.nullable(),
    listen: (observer) => listenToSharingWeek(session, groupId, weekStart, observer),
  });
}

/** Empty unless the user leads `group`. It leaves out the user and anyone whom they have blocked. */
export function useInactiveMembers(group: Group): InactiveMember[] {
  const session = useSession();
  const today = useToday();
  const isLeader = group.leaderIds.includes(session.userId);
  const { data: summary } = useLiveQuery<SharingSummary | null>({
    queryKey: [...getGroupQueryKey(group.id), 'sharingSummary'],
    cacheSchema: sharingSummarySchema.nullable(),
    isEnabled: isLeader,
    listen: (observer) => listenToSharingSummary(session, group.id, observer),
  });
  const members = useMemo(
    () =>
      isLeader && summary
        ? listInactiveMembers(group, summary, parseLocalDate(today)).filter(
            ({ userId }) => userId !== session.userId,
          )
        : [],
    [group, isLeader, session, summary, today],
  );
  return useVisibleItems(members, 'userId');
}
