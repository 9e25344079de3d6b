import { createBlock } from '@/services/moderation/blocks';

import { deleteFollowsBetween } from './blockFollows';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { readDocument, writeDocuments } from '../../../tests/support/database';
import { createSignedInUser } from '../../../tests/support/fixtures';
import { waitUntil } from '../../../tests/support/waitUntil';

it('ends the follows both ways when one user blocks the other', async () => {
  const [blocker, blocked] = await Promise.all([createSignedInUser(), createSignedInUser()]);
  const follows = Object.fromEntries(
    [
      [blocker.userId, blocked.userId],
      [blocked.userId, blocker.userId],
    ].map(([followerId, followeeId]) => [
      `follows/${followerId}_${followeeId}`,
      { followerId, followeeId, createdAt: new Date() },
    ]),
  );
  await writeDocuments(follows);

  await createBlock(blocker, blocked.userId);

  await waitUntil(async () =>
    expect(await Promise.all(Object.keys(follows).map(readDocument))).toEqual([
      undefined,
      undefined,
    ]),
  );
});

it('keeps a follow made after the block, when the block’s event arrives late', async () => {
  const firestore = createIsolatedFirestore();
  const followRef = firestore.doc('follows/first_second');
  await followRef.set({ createdAt: new Date(2000) });

  await deleteFollowsBetween(firestore, {
    blockerId: 'first',
    blockedId: 'second',
    createdAt: 1000,
  });

  expect((await followRef.get()).exists).toBe(true);
});
