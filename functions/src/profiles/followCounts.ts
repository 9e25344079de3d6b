import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { Follow } from '@streamside/domain/profiles/follow';

import { getDocumentRef } from '../core/documents';

const COUNT_FIELDS = { followerId: 'followingCount', followeeId: 'followerCount' } as const;

function recountSide(firestore: Firestore, follow: Follow, side: keyof Follow): Promise<void> {
  const userRef = getDocumentRef(firestore, COLLECTIONS.users, follow[side]);
  const countQuery = firestore
    .collection(COLLECTIONS.follows)
    .where(side, '==', follow[side])
    .count();
  return firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(userRef);
    if (!user.exists) return;
    // The lock on the user orders concurrent recounts, so the count needs no lock of its own.
    const { count } = (await countQuery.get()).data();
    if (user.get(COUNT_FIELDS[side]) !== count) {
      transaction.update(userRef, { [COUNT_FIELDS[side]]: count });
    }
  });
}

/** A recount, so that repeated or reordered events give the same result. */
export async function recountFollows(firestore: Firestore, follow: Follow): Promise<void> {
  await Promise.all([
    recountSide(firestore, follow, 'followerId'),
    recountSide(firestore, follow, 'followeeId'),
  ]);
}
