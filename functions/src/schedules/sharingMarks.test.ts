import { getLocalDate } from '@streamside/domain/dates/localDate';
import { postRecordSchema } from '@streamside/domain/posts/post';

import { writeGroupNotice } from './groupNotice';
import { writeGroupReadings } from './groupReadings';
import { getSharingWeekRef, updateSharingMarks } from './sharingMarks';
import { runMigrations } from '../../../scripts/migrations/runMigrations';
import { createPostData } from '../../../tests/support/fixtures';
import { createIsolatedGroup } from '../../../tests/support/groupFixtures';
import { closeAccount } from '../accounts/closeAccount';
import { eraseUserContent } from '../accounts/eraseUserContent';
import { parseSnapshot } from '../core/documents';
import { cleanUpGroup, deleteSharedGroup } from '../groups/deleteGroup';

const DAY_MS = 24 * 60 * 60_000;
const JOINED_AT = new Date('2020-01-01');
const today = getLocalDate(Date.now(), 'UTC');

async function createSharingGroup() {
  const fixture = await createIsolatedGroup();
  const { firestore, groupId, readData } = fixture;
  await firestore.doc(`memberships/${groupId}_leader`).update({ joinedAt: JOINED_AT });

  /** Stores the leader's post, runs the trigger's work, and returns a function that runs it again. */
  async function writePost(postId: string, fields = {}, time = new Date()) {
    const ref = firestore.doc(`posts/${postId}`);
    const before = parseSnapshot(await ref.get(), postRecordSchema);
    await ref.set(createPostData('leader', { targetGroupIds: [groupId], ...fields }, time));
    const after = parseSnapshot(await ref.get(), postRecordSchema);
    const deliverEvent = () => updateSharingMarks(firestore, before, after);
    await deliverEvent();
    return deliverEvent;
  }

  return {
    ...fixture,
    writePost,
    readMark: async () =>
      (await getSharingWeekRef(firestore, groupId, today).get()).get('postIds')?.leader?.[today],
    readLastActiveTime: async () =>
      (await readData(`sharingSummaries/${groupId}`)).lastActiveTimes.leader,
  };
}

it.each([
  ['a private post', { targetGroupIds: ['personal_leader'] }],
  ['a post for another group', { targetGroupIds: ['other'] }],
  ['a draft', { status: 'draft' }],
])('makes no mark for %s', async (_description, fields) => {
  const { writePost, readMark } = await createSharingGroup();

  await writePost('first', fields);

  expect(await readMark()).toBeUndefined();
});

it.each([
  ['deleted', { status: 'deleted' }],
  ['made private', { targetGroupIds: ['personal_leader'] }],
])('removes the mark and the activity of a post that is %s', async (_description, fields) => {
  const { writePost, readMark, readLastActiveTime } = await createSharingGroup();
  await writePost('first');
  expect(await readMark()).toBe('first');

  await writePost('first', fields);

  expect(await readMark()).toBeUndefined();
  expect(await readLastActiveTime()).toBe(JOINED_AT.getTime());
});

it('falls back to another post of the same day', async () => {
  const { writePost, readMark } = await createSharingGroup();
  await writePost('first');
  await writePost('second');

  await writePost('second', { status: 'deleted' });

  expect(await readMark()).toBe('first');
});

it('ignores a publication event that arrives after the deletion', async () => {
  const { writePost, readMark } = await createSharingGroup();
  const deliverPublication = await writePost('first');
  await writePost('first', { status: 'deleted' });

  await deliverPublication();

  expect(await readMark()).toBeUndefined();
});

it('records the time of a post that is too old for a mark', async () => {
  const { firestore, writePost, readLastActiveTime } = await createSharingGroup();
  const time = new Date(Date.now() - 60 * DAY_MS);

  await writePost('first', {}, time);

  expect(await readLastActiveTime()).toBe(time.getTime());
  expect((await firestore.collection('sharingWeeks').get()).empty).toBe(true);
});

it('migrates existing posts, and changes nothing on a second run', async () => {
  const { firestore, groupId, readMark, readLastActiveTime } = await createSharingGroup();
  const post = createPostData('leader', { targetGroupIds: [groupId] });
  await firestore.doc('posts/first').set(post);
  const migrateData = () => runMigrations(firestore, { isDryRun: false, printLine() {} });

  await migrateData();

  expect(await readMark()).toBe('first');
  expect(await readLastActiveTime()).toBe(post.publishedAt.getTime());
  expect(await migrateData()).toBe(0);
});

describe('erasure', () => {
  async function createGroupWithData() {
    const fixture = await createSharingGroup();
    const { firestore, leader, groupId, writePost } = fixture;
    const days = [{ date: today, passageRefs: ['Ps.1.1'], title: '', question: '' }];
    for (const id of [groupId, 'personal_leader']) {
      await writeGroupReadings(leader, { groupId: id, passageLocale: 'en', days });
    }
    await writeGroupNotice(leader, { groupId, body: 'Tonight at 7:30' });
    const deliverPublication = await writePost('first');
    async function readStoredText() {
      const names = ['readingMonths', 'sharingWeeks', 'sharingSummaries'];
      const results = await Promise.all(names.map((name) => firestore.collection(name).get()));
      return JSON.stringify(results.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data())));
    }
    return { ...fixture, deliverPublication, readStoredText };
  }

  it('leaves nothing of a deleted group, even after a late event', async () => {
    const { firestore, leader, groupId, deliverPublication, readStoredText } =
      await createGroupWithData();

    await deleteSharedGroup(leader, { groupId });
    await cleanUpGroup(firestore, groupId);
    await deliverPublication();

    expect(await readStoredText()).not.toContain(groupId);
  });

  it('leaves nothing of a deleted account', async () => {
    const { leader, groupId, readData, readStoredText } = await createGroupWithData();

    await closeAccount(leader);
    await eraseUserContent(leader);

    expect(await readStoredText()).not.toContain('leader');
    expect((await readData(`groups/${groupId}`)).notice).toBeNull();
  });
});
