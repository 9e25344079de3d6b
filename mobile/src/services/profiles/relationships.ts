import { collection, doc, query, serverTimestamp, where } from 'firebase/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { followSchema } from '@streamside/domain/profiles/follow';

import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import { commitTransaction } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { blockedIdSchema, createBlocksQuery } from '../moderation/blocks';

export function listenToFolloweeIds(
  { firestore, userId }: ServiceContext,
  observer: Observer<string[]>,
): Unsubscribe {
  return listenToQuery(
    query(collection(firestore, COLLECTIONS.follows), where('followerId', '==', userId)),
    followSchema.transform((follow) => follow.followeeId),
    observer,
  );
}

export function listenToFollowerIds(
  { firestore, userId }: ServiceContext,
  maxCount: number,
  observer: Observer<string[]>,
): Unsubscribe {
  return listenToQuery(
    query(collection(firestore, COLLECTIONS.follows), where('followeeId', '==', userId)),
    followSchema.transform((follow) => follow.followerId),
    observer,
    maxCount,
  );
}

/** Idempotent, so a retry after a lost acknowledgement succeeds. */
export function setFollowing(
  { firestore, userId: followerId }: ServiceContext,
  followeeId: string,
  isFollowing: boolean,
): Promise<void> {
  const ref = doc(firestore, COLLECTIONS.follows, createCompositeId(followerId, followeeId));
  return commitTransaction(firestore, async (transaction) => {
    if ((await transaction.get(ref)).exists() === isFollowing) return;
    if (isFollowing) transaction.set(ref, { followerId, followeeId, createdAt: serverTimestamp() });
    else transaction.delete(ref);
  });
}

export function listenToBlockedUserIds(
  context: ServiceContext,
  observer: Observer<string[]>,
): Unsubscribe {
  return listenToQuery(createBlocksQuery(context), blockedIdSchema, observer);
}
