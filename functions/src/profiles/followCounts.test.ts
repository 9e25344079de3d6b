import { recountFollows } from './followCounts';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { readDocument, writeDocuments } from '../../../tests/support/database';
import { createSignedInUser } from '../../../tests/support/fixtures';
import { waitUntil } from '../../../tests/support/waitUntil';

const FOLLOW = { followerId: 'hannah', followeeId: 'grace' };

async function createUsers(counts: { followerCount: number; followingCount: number }) {
  const firestore = createIsolatedFirestore();
  await firestore.doc('users/hannah').set(counts);
  await firestore.doc('users/grace').set(counts);
  const readUser = async (userId: string) => (await firestore.doc(`users/${userId}`).get()).data();
  return { firestore, readUser };
}

it('counts a follow once when its event is repeated', async () => {
  const { firestore, readUser } = await createUsers({ followerCount: 0, followingCount: 0 });
  await firestore.doc('follows/hannah_grace').set(FOLLOW);

  await recountFollows(firestore, FOLLOW);
  await recountFollows(firestore, FOLLOW);

  expect(await readUser('hannah')).toEqual({ followerCount: 0, followingCount: 1 });
  expect(await readUser('grace')).toEqual({ followerCount: 1, followingCount: 0 });
});

it('recounts the remaining user, and does not restore a deleted one', async () => {
  const { firestore, readUser } = await createUsers({ followerCount: 1, followingCount: 0 });
  await firestore.doc('users/hannah').delete();

  await recountFollows(firestore, FOLLOW);

  expect(await readUser('hannah')).toBeUndefined();
  expect((await readUser('grace')).followerCount).toBe(0);
});

it('recounts from the trigger after a follow and an unfollow', async () => {
  const [follower, followee] = await Promise.all([createSignedInUser(), createSignedInUser()]);
  const follow = { followerId: follower.userId, followeeId: followee.userId };
  const followPath = `follows/${follower.userId}_${followee.userId}`;
  const waitForFollowerCount = (followerCount: number) =>
    waitUntil(async () =>
      expect(await readDocument(`users/${followee.userId}`)).toMatchObject({ followerCount }),
    );

  await writeDocuments({ [followPath]: { ...follow, createdAt: new Date() } });
  await waitForFollowerCount(1);
  await writeDocuments({ [followPath]: null });
  await waitForFollowerCount(0);
});
