import { collection, query, where } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { joinRequestSchema, type JoinRequest } from '@streamside/domain/groups/group';
import {
  cancelJoinRequestContract,
  createJoinRequestContract,
  decideJoinRequestContract,
  type JoinRequestDecision,
} from '@streamside/domain/groups/groupCallables';

import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import { invokeCallable } from '../firebase/requests';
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

export async function createJoinRequest(context: ServiceContext, groupId: string): Promise<void> {
  await invokeCallable(context, createJoinRequestContract, { groupId });
}

export async function cancelJoinRequest(context: ServiceContext, groupId: string): Promise<void> {
  await invokeCallable(context, cancelJoinRequestContract, { groupId });
}

export async function decideJoinRequest(
  context: ServiceContext,
  decision: JoinRequestDecision,
): Promise<void> {
  await invokeCallable(context, decideJoinRequestContract, decision);
}
