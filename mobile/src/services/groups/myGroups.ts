import { collection, query, where } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { groupSchema, type Group } from '@streamside/domain/groups/group';

import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import type { ServiceContext } from '../firebase/serviceContext';

/** `memberIds` changes in the same transaction as the access list that the rules read. */
export function listenToMyGroups(
  { firestore, userId }: ServiceContext,
  observer: Observer<Group[]>,
): Unsubscribe {
  const groups = collection(firestore, COLLECTIONS.groups);
  return listenToQuery(
    query(groups, where('memberIds', 'array-contains', userId)),
    groupSchema,
    observer,
  );
}
