import { collection, query, where } from 'firebase/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';

import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import type { ServiceContext } from '../firebase/serviceContext';

export function listenToFolloweeIds(
  { firestore, userId }: ServiceContext,
  observer: Observer<string[]>,
): Unsubscribe {
  return listenToQuery(
    query(collection(firestore, COLLECTIONS.follows), where('followerId', '==', userId)),
    z.object({ followeeId: z.string() }).transform((follow) => follow.followeeId),
    observer,
  );
}

export function listenToBlockedUserIds(
  { firestore, userId }: ServiceContext,
  observer: Observer<string[]>,
): Unsubscribe {
  return listenToQuery(
    query(collection(firestore, COLLECTIONS.blocks), where('blockerId', '==', userId)),
    z.object({ blockedId: z.string() }).transform((block) => block.blockedId),
    observer,
  );
}
