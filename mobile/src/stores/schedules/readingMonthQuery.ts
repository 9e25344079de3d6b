import { queryOptions } from '@tanstack/react-query';

import type { Group } from '@streamside/domain/groups/group';
import { readingMonthSchema, type ReadingMonth } from '@streamside/domain/schedules/reading';

import type { ServiceContext } from '@/services/firebase/serviceContext';
import { fetchReadingMonth } from '@/services/schedules/readingDocuments';

import { getGroupQueryKey } from '../groups/groupStore';

const OUTDATED_REFETCH_INTERVAL_MS = 10_000;

/** It is enabled only while the cached month is older than the version that `group` names. */
export function getReadingMonthQuery(context: ServiceContext, group: Group, month: string) {
  const version = group.scheduleVersions[month] ?? 0;

  return queryOptions({
    queryKey: [...getGroupQueryKey(group.id), 'readingMonth', month],
    queryFn: async (): Promise<ReadingMonth> =>
      (await fetchReadingMonth(context, group.id, month)) ?? {
        groupId: group.id,
        version,
        days: {},
      },
    enabled: ({ state }) => (state.data?.version ?? 0) < version,
    staleTime: 0,
    refetchInterval: OUTDATED_REFETCH_INTERVAL_MS,
    meta: { cacheSchema: readingMonthSchema },
  });
}
