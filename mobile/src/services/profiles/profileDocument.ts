import { queryOptions } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';
import {
  profileSchema,
  type Profile,
  type ProfileInput,
} from '@streamside/domain/profiles/profile';

import { listenToDocument, type Observer, type Unsubscribe } from '../firebase/listeners';
import { commitTransaction, fetchDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

export const PROFILES_QUERY_KEY = ['profile'];

const PROFILE_STALE_TIME_MS = 30 * 60_000;

/** The data is null when the account was deleted. */
export function getProfileQuery({ firestore }: ServiceContext, userId: string) {
  return queryOptions({
    queryKey: [...PROFILES_QUERY_KEY, userId],
    queryFn: () => fetchDocument(doc(firestore, COLLECTIONS.users, userId), profileSchema),
    staleTime: PROFILE_STALE_TIME_MS,
    // A name has no Retry button of its own.
    refetchInterval: ({ state }) => (state.error ? REQUEST_TIMEOUT_MS : false),
    meta: { cacheSchema: profileSchema.nullable(), isStaleOnRestore: true },
  });
}

export function listenToProfile(
  { firestore }: ServiceContext,
  userId: string,
  observer: Observer<Profile | null>,
): Unsubscribe {
  return listenToDocument(doc(firestore, COLLECTIONS.users, userId), profileSchema, observer);
}

export function updateProfile(
  { firestore, userId }: ServiceContext,
  input: Partial<ProfileInput>,
): Promise<void> {
  return commitTransaction(firestore, (transaction) => {
    transaction.update(doc(firestore, COLLECTIONS.users, userId), input);
  });
}
