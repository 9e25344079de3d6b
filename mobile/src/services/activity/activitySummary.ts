import { queryOptions } from '@tanstack/react-query';

import { activitySummarySchema } from '@streamside/domain/activity/attendance';
import { COLLECTIONS } from '@streamside/domain/collections';

import { fetchUserDocument } from '../accounts/userDocuments';
import type { ServiceContext } from '../firebase/serviceContext';

const SOURCE = { collectionName: COLLECTIONS.activitySummaries, schema: activitySummarySchema };

/** One document, however long the history. The data is null before the first attendance. */
export function getActivitySummaryQuery(context: ServiceContext) {
  return queryOptions({
    queryKey: ['activitySummary'],
    queryFn: () => fetchUserDocument(context, SOURCE),
    meta: { cacheSchema: activitySummarySchema.nullable() },
  });
}
