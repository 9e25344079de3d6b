import { collection, query, where, type Query } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { membershipSchema, type Membership } from '@streamside/domain/groups/group';

import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import { fetchDocuments } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

function createMyMembershipsQuery({ firestore, userId }: ServiceContext): Query {
  return query(collection(firestore, COLLECTIONS.memberships), where('userId', '==', userId));
}

export function listenToMyMemberships(
  context: ServiceContext,
  observer: Observer<Membership[]>,
): Unsubscribe {
  return listenToQuery(createMyMembershipsQuery(context), membershipSchema, observer);
}

export function fetchMyMemberships(context: ServiceContext): Promise<Membership[]> {
  return fetchDocuments(createMyMembershipsQuery(context), membershipSchema);
}

/** `joinedAt` by group id. */
export function getJoinTimes(memberships: Membership[]): Map<string, number> {
  return new Map(memberships.map(({ groupId, joinedAt }) => [groupId, joinedAt]));
}
