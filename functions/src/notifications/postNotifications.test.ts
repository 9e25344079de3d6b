import { fanOutPostActivities } from './fanOut';
import { recheckGroupAccess } from './notificationAccess';
import {
  changePost,
  countUnread,
  createGroups,
  firestore,
  getPostRef,
  listVisible,
  markAllRead,
  publishPost,
  setGroupIds,
  setReaction,
} from '../../../tests/support/notificationScenario';
import { runPostTask } from '../comments/postTask';
import { getReactionRef } from '../comments/projectReaction';

const PRIVATE = { targetGroupIds: ['personal_grace'] };
const IN_BOTH_GROUPS = { targetGroupIds: ['tuesday', 'dawn'] };

beforeEach(createGroups);

it('notifies nobody of a new post', async () => {
  await publishPost(IN_BOTH_GROUPS);
  expect(await listVisible()).toEqual([]);
});

describe('an answered prayer', () => {
  beforeEach(async () => {
    await publishPost({ kind: 'life', category: 'prayer' });
    await Promise.all([setReaction('daniel', true, 'praying'), setReaction('hannah')]);
  });

  it('notifies those who tapped Praying', async () => {
    await changePost({ answeredAt: new Date() });
    expect(await listVisible('prayerAnswered')).toEqual(['daniel prayerAnswered']);
  });

  it('reaches everyone when more prayed than one transaction holds', async () => {
    const userIds = Array.from({ length: 120 }, (_, index) => `user-${index}`);
    const batch = firestore.batch();
    for (const userId of userIds) {
      batch.set(firestore.doc(`accessLists/${userId}`), { groupIds: ['tuesday'] });
      batch.set(getReactionRef(firestore, 'post', { userId, type: 'praying' }), {
        userId,
        type: 'praying',
      });
    }
    await batch.commit();
    await changePost({ answeredAt: new Date() });
    expect(await listVisible('prayerAnswered')).toHaveLength(121);
  });

  it.each([
    ['blocked the author', () => firestore.doc('blocks/daniel_grace').set({})],
    ['deleted their account', () => firestore.doc('accessLists/daniel').delete()],
    ['can no longer read the post', () => setGroupIds('daniel', [])],
  ])('skips one who %s', async (_name, arrange) => {
    await arrange();
    await changePost({ answeredAt: new Date() });
    expect(await listVisible('prayerAnswered')).toEqual([]);
  });

  it('notifies again when it is reopened and answered again', async () => {
    await changePost({ answeredAt: new Date() });
    await markAllRead();
    await changePost({ answeredAt: null });
    await changePost({ answeredAt: new Date() });
    expect(await countUnread()).toBe(1);
  });

  it('hides its notifications when the answer is withdrawn', async () => {
    await changePost({ answeredAt: new Date() });
    await changePost({ answeredAt: null });
    expect(await listVisible('prayerAnswered')).toEqual([]);
  });
});

describe('losing access to a post', () => {
  beforeEach(async () => {
    await publishPost({ ...IN_BOTH_GROUPS, kind: 'life', category: 'prayer' });
    await setReaction('daniel', true, 'praying');
    await setReaction('hannah', true, 'praying');
    await changePost({ answeredAt: new Date() });
  });

  it.each([
    ['deleted', { status: 'deleted' }],
    ['made private', PRIVATE],
  ])('hides all of its notifications when it is %s', async (_name, fields) => {
    await changePost(fields);
    expect(await listVisible()).toEqual([]);
  });

  it('hides it from the members of a group that it left', async () => {
    await changePost({ targetGroupIds: ['dawn'] });
    expect(await listVisible('prayerAnswered')).toEqual(['hannah prayerAnswered']);
  });

  it('hides it from a member only once they have left all of its groups', async () => {
    await setGroupIds('hannah', ['dawn']);
    await recheckGroupAccess(firestore, 'tuesday', 'hannah');
    expect(await listVisible()).toContain('hannah prayerAnswered');

    await setGroupIds('hannah', []);
    await recheckGroupAccess(firestore, 'dawn', 'hannah');
    expect(await listVisible()).not.toContain('hannah prayerAnswered');
  });

  it('hides a notification that was being written when the post became private', async () => {
    await runPostTask(getPostRef(), (post) =>
      fanOutPostActivities(post, async () => {
        await changePost(PRIVATE);
        return [
          { type: 'reply', actorId: 'grace', createdAt: Date.now(), recipientIds: ['daniel'] },
        ];
      }),
    );
    expect(await listVisible()).toEqual([]);
  });
});
