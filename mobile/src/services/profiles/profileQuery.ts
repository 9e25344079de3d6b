import { queryOptions } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { profileSchema } from '@streamside/domain/profiles/profile';

import { fetchDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

const PROFILE_STALE_TIME_MS = 30 * 60_000;

/** The data is null when the account was deleted. */
export function getProfileQuery({ firestore }: ServiceContext, userId: string) {
  return queryOptions({
    queryKey: ['profile', userId],
    queryFn: () => fetchDocument(doc(firestore, COLLECTIONS.users, userId), profileSchema),
    staleTime: PROFILE_STALE_TIME_MS,
    meta: { cacheSchema: profileSchema.nullable() },
  });
}
