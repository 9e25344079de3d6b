import { collection, query, where } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { joinRequestSchema, type JoinRequest } from '@streamside/domain/groups/group';

import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import type { ServiceContext } from '../firebase/serviceContext';

/** The pending requests whose `field` equals `id`, newest first. */
export function listenToPendingRequests(
  { firestore }: ServiceContext,
  field: 'userId' | 'groupId',
  id: string,
  { onData, onError }: Observer<JoinRequest[]>,
): Unsubscribe {
  const requests = collection(firestore, COLLECTIONS.joinRequests);
  return listenToQuery(
    query(requests, where(field, '==', id), where('status', '==', 'pending')),
    joinRequestSchema,
    {
      onData: (data) => onData(data.sort((first, second) => second.createdAt - first.createdAt)),
      onError,
    },
  );
}
