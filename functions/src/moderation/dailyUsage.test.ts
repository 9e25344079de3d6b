import { getLocalDate } from '@streamside/domain/dates/localDate';
import { DAILY_ALLOWANCES, getUtcDayEndMs } from '@streamside/domain/moderation/restriction';

import { recordUsage } from './dailyUsage';
import { createIsolatedFirestore, getAdminFirestore } from '../../../tests/support/adminFirestore';
import { createChatMembers } from '../../../tests/support/conversationFixtures';
import { createTestPost } from '../../../tests/support/fixtures';
import { postTestComment, sendTestMessage } from '../../../tests/support/moderationFixtures';
import { waitUntil } from '../../../tests/support/waitUntil';

async function setUpAccount() {
  const firestore = createIsolatedFirestore();
  const accessListRef = firestore.doc('accessLists/hannah');
  await accessListRef.set({ groupIds: [] });
  return {
    accessListRef,
    createSnapshot: async () => (await firestore.collection('posts').add({})).get(),
    readLimitEnd: async () => (await accessListRef.get()).get('limitEndsAt')?.toMillis(),
  };
}

describe('recordUsage', () => {
  const HALF_ALLOWANCE = DAILY_ALLOWANCES.photoBytes / 2;

  it('limits the account until the day ends once an allowance is used up', async () => {
    const { createSnapshot, readLimitEnd } = await setUpAccount();
    const snapshots = await Promise.all([createSnapshot(), createSnapshot()]);

    await Promise.all(
      snapshots.map((snapshot) => recordUsage(snapshot, 'hannah', 'photoBytes', HALF_ALLOWANCE)),
    );

    expect(await readLimitEnd()).toBe(getUtcDayEndMs(Date.now()));
  });

  it('counts a repeated event once', async () => {
    const { createSnapshot, readLimitEnd } = await setUpAccount();
    const snapshot = await createSnapshot();

    await recordUsage(snapshot, 'hannah', 'photoBytes', HALF_ALLOWANCE);
    await recordUsage(snapshot, 'hannah', 'photoBytes', HALF_ALLOWANCE);

    expect(await readLimitEnd()).toBeUndefined();
  });

  it('does not restore the access list of a deleted account', async () => {
    const { accessListRef, createSnapshot } = await setUpAccount();
    await accessListRef.delete();

    await recordUsage(await createSnapshot(), 'hannah', 'posts', DAILY_ALLOWANCES.posts);

    expect((await accessListRef.get()).exists).toBe(false);
  });
});

it('counts posts, notes, comments, messages, photos and highlights in their triggers', async () => {
  const firestore = getAdminFirestore();
  const { hannah, groupChatId } = await createChatMembers();
  const { userId } = hannah;

  await postTestComment(hannah, await createTestPost(hannah));
  await sendTestMessage(hannah, groupChatId);
  await firestore.collection('highlights').add({ ownerId: userId, status: 'deleted' });
  await firestore.collection('sermonNotes').add({ ownerId: userId, status: 'deleted' });
  await firestore
    .doc(`users/${userId}/photos/photo`)
    .set({ ownerId: userId, bytes: Buffer.alloc(900_000), createdAt: new Date() });

  await waitUntil(async () => {
    const usage = await firestore
      .doc(`dailyUsage/${userId}_${getLocalDate(Date.now(), 'UTC')}`)
      .get();
    const listAmounts = (allowance: string) =>
      Object.values(usage.get(`amounts.${allowance}`) ?? {});
    expect(Object.keys(DAILY_ALLOWANCES).map(listAmounts)).toEqual([
      [1, 1],
      [1, 1],
      [900_000],
      [1],
    ]);
  });
});
