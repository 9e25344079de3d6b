import { collection, query, where } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { joinRequestSchema, type JoinRequest } from '@streamside/domain/groups/group';

import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import type { ServiceContext } from '../firebase/serviceContext';

/** The requests with one of `statuses` whose `field` equals `id`, newest first. */
export function listenToRequests(
  { firestore }: ServiceContext,
  field: 'userId' | 'groupId',
  id: string,
  statuses: JoinRequest['status'][],
  { onData, onError }: Observer<JoinRequest[]>,
): Unsubscribe {
  const requests = collection(firestore, COLLECTIONS.joinRequests);
  return listenToQuery(
    query(requests, where(field, '==', id), where('status', 'in', statuses)),
    joinRequestSchema,
    {
      onData: (data) => onData(data.sort((first, second) => second.createdAt - first.createdAt)),
      onError,
    },
  );
}
