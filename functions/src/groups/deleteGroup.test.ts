import type { Firestore, Query } from 'firebase-admin/firestore';

import { LIMITS } from '@streamside/domain/limits';

import { cleanUpGroup, deleteSharedGroup } from './deleteGroup';
import { joinByCode } from './joinByCode';
import { submitRequest } from './joinRequests';
import { leaveSharedGroup } from './memberActions';
import { createPostData, getRefusalReason } from '../../../tests/support/fixtures';
import {
  createIds,
  createIsolatedGroup,
  NON_MEMBER_RECORDS,
} from '../../../tests/support/groupFixtures';

const WRITE_BATCH_SIZE = 400;

async function writeInBatches(firestore: Firestore, entries: [path: string, data: object][]) {
  for (let offset = 0; offset < entries.length; offset += WRITE_BATCH_SIZE) {
    const batch = firestore.batch();
    for (const [path, data] of entries.slice(offset, offset + WRITE_BATCH_SIZE)) {
      batch.set(firestore.doc(path), data);
    }
    await batch.commit();
  }
}

async function countMatches(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/** The same database, on which every transaction after the first `count` fails. */
function failAfterTransactions(firestore: Firestore, count: number): Firestore {
  let remainingCount = count;
  return Object.assign(Object.create(firestore), {
    runTransaction: (update) =>
      remainingCount-- > 0
        ? firestore.runTransaction(update)
        : Promise.reject(new Error('interrupted')),
  });
}

describe('deleteSharedGroup', () => {
  it('revokes the access of members before any cleanup', async () => {
    const { leader, groupId, readMembershipRecords } = await createIsolatedGroup();

    await deleteSharedGroup(leader, { groupId });

    expect(await readMembershipRecords('leader')).toEqual(NON_MEMBER_RECORDS);
    expect(await readMembershipRecords('member')).toEqual(NON_MEMBER_RECORDS);
  });

  it('closes the group to codes, search and requests', async () => {
    const { leader, outsider, groupId, inviteCode, readData } = await createIsolatedGroup();

    await deleteSharedGroup(leader, { groupId });

    expect(await getRefusalReason(joinByCode(outsider, { inviteCode }))).toBe('inviteCodeNotFound');
    expect(await getRefusalReason(submitRequest(outsider, { groupId }))).toBe('groupNotFound');
    expect(await readData(`groupDirectory/${groupId}`)).toBeUndefined();
  });

  it('revokes the access of a full group', async () => {
    const { firestore, leader, groupId } = await createIsolatedGroup();
    const userIds = createIds('user', LIMITS.groupMemberCount - 2);
    await writeInBatches(
      firestore,
      userIds.flatMap((userId): [string, object][] => [
        [`accessLists/${userId}`, { groupIds: [groupId] }],
        [`memberships/${groupId}_${userId}`, { groupId, userId }],
      ]),
    );
    await firestore
      .doc(`groups/${groupId}`)
      .update({ memberIds: ['leader', 'member', ...userIds] });

    await deleteSharedGroup(leader, { groupId });

    const accessLists = firestore.collection('accessLists');
    const memberships = firestore.collection('memberships');
    expect(await countMatches(accessLists.where('groupIds', 'array-contains', groupId))).toBe(0);
    expect(await countMatches(memberships.where('groupId', '==', groupId))).toBe(0);
  });
});

describe('cleanUpGroup', () => {
  it('removes the group with its requests, reports and chat', async () => {
    const { firestore, leader, groupId, readData } = await createIsolatedGroup();
    const conversationId = `group_${groupId}`;
    const entries: [string, object][] = [
      [`joinRequests/${groupId}_outsider`, { groupId }],
      ['reports/report', { groupId }],
      [`conversations/${conversationId}/messages/message`, { body: 'Amen' }],
      [`conversations/${conversationId}/photos/photo`, { ownerId: 'member' }],
      [`readMarks/${conversationId}_member`, { conversationId }],
    ];
    await writeInBatches(firestore, entries);
    await deleteSharedGroup(leader, { groupId });

    await cleanUpGroup(firestore, groupId);

    const paths = [`groups/${groupId}`, `conversations/${conversationId}`];
    const documents = await Promise.all([...paths, ...entries.map(([path]) => path)].map(readData));
    expect(documents.filter(Boolean)).toEqual([]);
  });

  it('moves the post of a former member to their personal space, where their device syncs it', async () => {
    const { firestore, leader, member, groupId, readData } = await createIsolatedGroup();
    const postData = createPostData('member', { targetGroupIds: [groupId] }, new Date(1000));
    await firestore.doc('posts/post').set(postData);
    await leaveSharedGroup(member, { groupId });
    await deleteSharedGroup(leader, { groupId });

    await cleanUpGroup(firestore, groupId);

    const post = await readData('posts/post');
    expect(post.targetGroupIds).toEqual(['personal_member']);
    expect(post.updatedAt.toMillis()).toBeGreaterThan(1000);
  });

  it('loses none of 1,200 posts when it is interrupted and run again', async () => {
    const { firestore, leader, groupId } = await createIsolatedGroup();
    const createPosts = (prefix: string, authorId: string, targetGroupIds: string[]) =>
      createIds(prefix, 400).map((postId): [string, object] => [
        `posts/${postId}`,
        createPostData(authorId, { targetGroupIds }),
      ]);
    await writeInBatches(firestore, [
      ...createPosts('leader', 'leader', [groupId]),
      ...createPosts('member', 'member', [groupId]),
      ...createPosts('shared', 'member', [groupId, 'otherGroup']),
    ]);
    await deleteSharedGroup(leader, { groupId });
    const countPosts = (targetGroupIds: string[]) =>
      countMatches(firestore.collection('posts').where('targetGroupIds', '==', targetGroupIds));

    await expect(cleanUpGroup(failAfterTransactions(firestore, 1), groupId)).rejects.toThrow(
      'interrupted',
    );
    expect(await countPosts([groupId])).toBe(600);
    await cleanUpGroup(firestore, groupId);

    expect(await countPosts(['personal_leader'])).toBe(400);
    expect(await countPosts(['personal_member'])).toBe(400);
    expect(await countPosts(['otherGroup'])).toBe(400);
  });
});

it('cleans up past a draft with a malformed target', async () => {
  const { firestore, leader, groupId, readData } = await createIsolatedGroup();
  const draft = { authorId: 'member', status: 'draft', targetGroupIds: [groupId, 1] };
  await firestore.doc('posts/draft').set(draft);
  await deleteSharedGroup(leader, { groupId });

  await cleanUpGroup(firestore, groupId);

  expect(await readData(`conversations/group_${groupId}`)).toBeUndefined();
});
