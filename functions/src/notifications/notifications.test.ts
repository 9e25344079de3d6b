import type { Firestore } from 'firebase-admin/firestore';

import { commentSchema } from '@streamside/domain/comments/comment';
import { postRecordSchema } from '@streamside/domain/posts/post';

import {
  updateCommentNotifications,
  notifyOfComment,
  notifyOfReaction,
} from './commentNotifications';
import { fanOutPostActivities } from './fanOut';
import { notifyOfJoinRequest, notifyOfNewMember } from './groupNotifications';
import { queryVisibleNotifications, recheckGroupAccess } from './notificationAccess';
import { notifyOfPostChange } from './postNotifications';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { createCommentData } from '../../../tests/support/commentDocuments';
import { createPostData } from '../../../tests/support/fixtures';
import { getReactionRef } from '../comments/projectReaction';
import { parseSnapshot } from '../core/documents';

const PRIVATE = { targetGroupIds: ['personal_grace'] };
const IN_BOTH_GROUPS = { targetGroupIds: ['tuesday', 'dawn'] };

let firestore: Firestore;

function setGroupIds(userId: string, groupIds: string[]) {
  return firestore.doc(`accessLists/${userId}`).set({ groupIds });
}

function createGroup(groupId: string, memberIds: string[]) {
  return firestore.doc(`groups/${groupId}`).set({
    name: groupId,
    churchName: '',
    description: '',
    isPersonal: false,
    ownerId: memberIds[0],
    memberIds,
    leaderIds: memberIds.slice(0, 1),
    createdAt: new Date(),
    deletedAt: null,
  });
}

/** Each as "recipientId type", sorted. */
async function listVisible(type?: string) {
  const { docs } = await queryVisibleNotifications(firestore).get();
  return docs
    .filter((snapshot) => !type || snapshot.get('type') === type)
    .map((snapshot) => `${snapshot.get('recipientId')} ${snapshot.get('type')}`)
    .sort();
}

async function markAllRead() {
  const { docs } = await firestore.collection('notifications').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ readAt: new Date() })));
}

async function countUnread() {
  return (await queryVisibleNotifications(firestore).where('readAt', '==', null).get()).size;
}

/** Merges `fields` into Grace's post, and handles the change as its trigger does. */
async function changePost(fields) {
  const ref = firestore.doc('posts/post');
  const before = parseSnapshot(await ref.get(), postRecordSchema);
  await ref.set({ updatedAt: new Date(), ...fields }, { merge: true });
  await notifyOfPostChange(firestore, before, parseSnapshot(await ref.get(), postRecordSchema));
}

function publishPost(fields = {}, time = new Date()) {
  return changePost(createPostData('grace', { targetGroupIds: ['tuesday'], ...fields }, time));
}

async function setReaction(userId: string, isSelected = true, type = 'amen') {
  const reaction = { userId, type, createdAt: Date.now() };
  const ref = getReactionRef(firestore, 'post', reaction);
  await (isSelected ? ref.set(reaction) : ref.delete());
  await notifyOfReaction(firestore, 'post', reaction);
}

async function addComment(
  id: string,
  authorId: string,
  parentCommentId: string | null = null,
  fields = {},
) {
  const ref = firestore.doc(`posts/post/comments/${id}`);
  await ref.set(createCommentData('post', authorId, { parentCommentId, ...fields }));
  const comment = parseSnapshot(await ref.get(), commentSchema);
  await notifyOfComment(firestore, comment);
  return comment;
}

beforeEach(async () => {
  firestore = createIsolatedFirestore();
  await Promise.all([
    createGroup('tuesday', ['hannah', 'grace', 'daniel']),
    createGroup('dawn', ['hannah', 'grace']),
    setGroupIds('hannah', ['tuesday', 'dawn']),
    setGroupIds('grace', ['tuesday', 'dawn']),
    setGroupIds('daniel', ['tuesday']),
    setGroupIds('esther', []),
  ]);
});

it('notifies nobody of a new post', async () => {
  await publishPost(IN_BOTH_GROUPS);
  expect(await listVisible()).toEqual([]);
});

it('lets a notification expire after 90 days', async () => {
  await publishPost();
  await setReaction('daniel');
  const [notification] = (await queryVisibleNotifications(firestore).get()).docs;
  const { createdAt, expiresAt } = notification.data();
  expect(expiresAt.toMillis() - createdAt.toMillis()).toBe(90 * 24 * 3_600_000);
});

describe('a reaction', () => {
  beforeEach(() => publishPost());

  it('notifies the author', async () => {
    await setReaction('daniel');
    expect(await listVisible('reaction')).toEqual(['grace reaction']);
  });

  it('notifies nobody when it is the author’s own', async () => {
    await setReaction('grace');
    expect(await listVisible('reaction')).toEqual([]);
  });

  it('notifies nobody when its user has deleted their account', async () => {
    await setReaction('deleted');
    expect(await listVisible('reaction')).toEqual([]);
  });

  it('hides its notification when removed', async () => {
    await setReaction('daniel');
    await setReaction('daniel', false);
    expect(await listVisible('reaction')).toEqual([]);
  });

  it('notifies once when toggled repeatedly', async () => {
    await setReaction('daniel');
    await markAllRead();
    await setReaction('daniel', false);
    await setReaction('daniel');
    expect(await listVisible('reaction')).toEqual(['grace reaction']);
    expect(await countUnread()).toBe(0);
  });
});

describe('a comment', () => {
  beforeEach(() => publishPost());

  it('notifies the post’s author', async () => {
    await addComment('first', 'daniel');
    expect(await listVisible('comment')).toEqual(['grace comment']);
  });

  it('notifies the writer of the comment that it replies to', async () => {
    await addComment('first', 'daniel');
    await addComment('reply', 'grace', 'first');
    expect(await listVisible('reply')).toEqual(['daniel reply']);
  });

  it('tells only its addressee that it replies to them', async () => {
    await addComment('first', 'daniel');
    await addComment('reply', 'hannah', 'first');
    await markAllRead();
    await addComment('answer', 'grace', 'first', { addresseeId: 'hannah' });
    const { docs } = await queryVisibleNotifications(firestore).where('readAt', '==', null).get();
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
      { type: 'reply', recipientId: 'hannah' },
      { type: 'threadReply', recipientId: 'daniel' },
    ]);
  });

  it('does not notify an addressee who is not in the thread', async () => {
    await addComment('first', 'daniel');
    await addComment('reply', 'grace', 'first', { addresseeId: 'hannah' });
    expect(await listVisible('reply')).toEqual([]);
  });

  it('notifies the post’s author once when it replies to them', async () => {
    await addComment('first', 'grace');
    await addComment('reply', 'daniel', 'first');
    expect(await listVisible()).toEqual(['grace reply']);
  });

  it('skips a writer who can no longer read the post', async () => {
    await addComment('first', 'daniel');
    await setGroupIds('daniel', []);
    await addComment('reply', 'grace', 'first');
    expect(await listVisible('reply')).toEqual([]);
  });

  it('stays hidden after deletion, even if its creation event arrives again', async () => {
    const comment = await addComment('first', 'daniel');
    await firestore.doc('posts/post/comments/first').update({ deletedAt: new Date() });
    await updateCommentNotifications(
      firestore,
      { postId: 'post', commentId: 'first' },
      { isHidden: true },
    );
    await notifyOfComment(firestore, comment);
    expect(await listVisible('comment')).toEqual([]);
  });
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
    await fanOutPostActivities(firestore, 'post', async () => {
      await changePost(PRIVATE);
      return [{ type: 'reply', actorId: 'grace', createdAt: Date.now(), recipientIds: ['daniel'] }];
    });
    expect(await listVisible()).toEqual([]);
  });
});

describe('joining a group', () => {
  async function setRequestStatus(status: string, createdAt = Date.now() - 60_000) {
    const decidedBy = ['approved', 'rejected'].includes(status) ? 'hannah' : null;
    const request = { groupId: 'tuesday', userId: 'esther', status, createdAt, decidedBy };
    await firestore.doc('joinRequests/tuesday_esther').set(request);
    await notifyOfJoinRequest(firestore, { ...request, id: 'tuesday_esther' }, Date.now());
  }

  it('notifies the leaders of a pending request', async () => {
    await setRequestStatus('pending');
    expect(await listVisible()).toEqual(['hannah joinRequest']);
  });

  it.each(['rejected', 'cancelled'])('hides a request once it is %s', async (status) => {
    await setRequestStatus('pending');
    await setRequestStatus(status);
    expect(await listVisible()).toEqual([]);
  });

  it('notifies only the requester of an approval', async () => {
    await setRequestStatus('pending');
    await setGroupIds('esther', ['tuesday']);
    await setRequestStatus('approved');
    expect(await listVisible()).toEqual(['esther joinApproved']);
  });

  it('notifies again of a later request', async () => {
    await setRequestStatus('pending');
    await markAllRead();
    await setRequestStatus('rejected');
    await setRequestStatus('pending', Date.now());
    expect(await countUnread()).toBe(1);
  });

  it.each([
    ['inviteCode', ['hannah memberJoined']],
    ['joinRequest', []],
  ])('tells the leaders of a member who joined by %s: %j', async (joinMethod, expectedList) => {
    const membership = { groupId: 'tuesday', userId: 'daniel', role: 'member', joinMethod };
    await notifyOfNewMember(firestore, { ...membership, joinedAt: Date.now() });
    expect(await listVisible()).toEqual(expectedList);
  });
});
