import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { Group } from '@streamside/domain/groups/group';
import { REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';
import { profileSchema, type Profile } from '@streamside/domain/profiles/profile';

import { listenToDocument, type Observer, type Unsubscribe } from '../firebase/listeners';
import { fetchDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

export const PROFILES_QUERY_KEY = ['profile'];

const PROFILE_STALE_TIME_MS = 7 * 24 * 60 * 60_000;
// A profile's fetch time is the device's, and a group's change time is the server's.
const MAX_CLOCK_SKEW_MS = 10 * 60_000;

/**
 * A group records when a member's profile changes, so a fellow member's is current until then.
 * No document signals a change to any other user's.
 */
export function isProfileOutdated(
  queryClient: QueryClient,
  userId: unknown,
  fetchTimeMs: number,
): boolean {
  const groups = queryClient.getQueryData<Group[]>(['groups']) ?? [];
  const commonGroups = groups.filter(({ memberIds }) => memberIds.some((id) => id === userId));
  return (
    commonGroups.length === 0 ||
    commonGroups.some(
      ({ profilesChangedAt = 0 }) => profilesChangedAt + MAX_CLOCK_SKEW_MS > fetchTimeMs,
    )
  );
}

/** The data is null when the account was deleted. */
export function getProfileQuery({ firestore }: ServiceContext, userId: string) {
  return queryOptions({
    queryKey: [...PROFILES_QUERY_KEY, userId],
    queryFn: () => fetchDocument(doc(firestore, COLLECTIONS.users, userId), profileSchema),
    staleTime: PROFILE_STALE_TIME_MS,
    // A name has no Retry button of its own.
    refetchInterval: ({ state }) => (state.error ? REQUEST_TIMEOUT_MS : false),
    meta: {
      cacheSchema: profileSchema.nullable(),
      isStaleOnRestore: (queryClient: QueryClient, fetchTimeMs: number) =>
        isProfileOutdated(queryClient, userId, fetchTimeMs),
    },
  });
}

export function listenToProfile(
  { firestore }: ServiceContext,
  userId: string,
  observer: Observer<Profile | null>,
): Unsubscribe {
  return listenToDocument(doc(firestore, COLLECTIONS.users, userId), profileSchema, observer);
}
