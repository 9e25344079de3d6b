import { queryOptions } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import type { Group } from '@streamside/domain/groups/group';
import { readingMonthSchema, type ReadingMonth } from '@streamside/domain/schedules/reading';

import { fetchDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { getGroupQueryKey } from '../groups/groupDocuments';

const OUTDATED_REFETCH_INTERVAL_MS = 10_000;

/** It is enabled only while the cached month is older than the version that `group` names. */
export function getReadingMonthQuery({ firestore }: ServiceContext, group: Group, month: string) {
  const version = group.scheduleVersions[month] ?? 0;

  const ref = doc(firestore, COLLECTIONS.readingMonths, createCompositeId(group.id, month));
  return queryOptions({
    queryKey: [...getGroupQueryKey(group.id), 'readingMonth', month],
    queryFn: async (): Promise<ReadingMonth> =>
      (await fetchDocument(ref, readingMonthSchema)) ?? { groupId: group.id, version, days: {} },
    enabled: ({ state }) => (state.data?.version ?? 0) < version,
    staleTime: 0,
    refetchInterval: OUTDATED_REFETCH_INTERVAL_MS,
    meta: { cacheSchema: readingMonthSchema },
  });
}
