import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { timestampSchema } from '@streamside/domain/fields';

import { getDocumentRef, parseSnapshot } from '../core/documents';

export const blockSchema = z.object({
  blockerId: z.string(),
  blockedId: z.string(),
  createdAt: timestampSchema,
});

const followTimeSchema = z.object({ createdAt: timestampSchema });

/** A follow newer than the block was made after an unblock, so a late event leaves it. */
export async function deleteFollowsBetween(
  firestore: Firestore,
  { blockerId, blockedId, createdAt }: z.infer<typeof blockSchema>,
): Promise<void> {
  const refs = [
    createCompositeId(blockerId, blockedId),
    createCompositeId(blockedId, blockerId),
  ].map((followId) => getDocumentRef(firestore, COLLECTIONS.follows, followId));

  await firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...refs)) {
      const follow = parseSnapshot(snapshot, followTimeSchema);
      if (follow && follow.createdAt <= createdAt) transaction.delete(snapshot.ref);
    }
  });
}
