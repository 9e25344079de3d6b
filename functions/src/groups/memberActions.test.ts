import {
  demoteGroupLeader,
  leaveSharedGroup,
  promoteGroupMember,
  removeGroupMember,
} from './memberActions';
import { createPostData, getRefusalReason } from '../../../tests/support/fixtures';
import { createIsolatedGroup, NON_MEMBER_RECORDS } from '../../../tests/support/groupFixtures';

async function createGroupWithTwoLeaders() {
  const group = await createIsolatedGroup();
  await promoteGroupMember(group.leader, { groupId: group.groupId, userId: 'member' });
  return group;
}

describe('leaving', () => {
  it('removes the user from the group and its chat', async () => {
    const { member, groupId, readMembershipRecords } = await createIsolatedGroup();

    await leaveSharedGroup(member, { groupId });

    expect(await readMembershipRecords('member')).toEqual(NON_MEMBER_RECORDS);
  });

  it('keeps their posts in the group', async () => {
    const { firestore, member, groupId, readData } = await createIsolatedGroup();
    await firestore.doc('posts/post').set(createPostData('member', { targetGroupIds: [groupId] }));

    await leaveSharedGroup(member, { groupId });

    expect((await readData('posts/post')).targetGroupIds).toEqual([groupId]);
  });

  it('refuses the last leader', async () => {
    const { leader, groupId } = await createIsolatedGroup();

    expect(await getRefusalReason(leaveSharedGroup(leader, { groupId }))).toBe('lastLeader');
  });

  it('keeps one of two leaders who leave at once', async () => {
    const { leader, member, groupId, readData } = await createGroupWithTwoLeaders();

    const reasons = await Promise.all(
      [leader, member].map((caller) => getRefusalReason(leaveSharedGroup(caller, { groupId }))),
    );

    expect(reasons.sort()).toEqual(['accepted', 'lastLeader']);
    expect((await readData(`groups/${groupId}`)).leaderIds).toHaveLength(1);
  });
});

describe('removal', () => {
  it('keeps one of two leaders who remove each other at once', async () => {
    const { leader, member, groupId, readData } = await createGroupWithTwoLeaders();

    const reasons = await Promise.all([
      getRefusalReason(removeGroupMember(leader, { groupId, userId: 'member' })),
      getRefusalReason(removeGroupMember(member, { groupId, userId: 'leader' })),
    ]);

    expect(reasons.sort()).toEqual(['accepted', 'notLeader']);
    expect((await readData(`groups/${groupId}`)).leaderIds).toHaveLength(1);
  });

  it('refuses a leader who removes themselves', async () => {
    const { leader, groupId } = await createIsolatedGroup();

    const removal = removeGroupMember(leader, { groupId, userId: 'leader' });

    expect(await getRefusalReason(removal)).toBe('notAllowed');
  });
});

describe('promotion', () => {
  it('records the role on the membership and on the group', async () => {
    const { groupId, readData } = await createGroupWithTwoLeaders();

    expect((await readData(`memberships/${groupId}_member`)).role).toBe('leader');
    expect((await readData(`groups/${groupId}`)).leaderIds).toEqual(['leader', 'member']);
  });

  it('refuses a user who is not a member', async () => {
    const { leader, groupId } = await createIsolatedGroup();

    const promotion = promoteGroupMember(leader, { groupId, userId: 'outsider' });

    expect(await getRefusalReason(promotion)).toBe('userUnavailable');
  });
});

describe('demotion', () => {
  it('makes another leader a member, and tells them', async () => {
    const { leader, groupId, readData } = await createGroupWithTwoLeaders();

    await demoteGroupLeader(leader, { groupId, userId: 'member' });

    expect((await readData(`memberships/${groupId}_member`)).role).toBe('member');
    expect((await readData(`groups/${groupId}`)).leaderIds).toEqual(['leader']);
    expect(await readData(`notifications/demoted_${groupId}_member`)).toBeDefined();
  });

  it('lets a leader step down, also when the call is repeated', async () => {
    const { leader, groupId, readData } = await createGroupWithTwoLeaders();

    await demoteGroupLeader(leader, { groupId, userId: 'leader' });
    await demoteGroupLeader(leader, { groupId, userId: 'leader' });

    expect((await readData(`groups/${groupId}`)).leaderIds).toEqual(['member']);
  });

  it.each([
    ['leader', 'lastLeader'],
    ['member', 'notLeader'],
  ])('of the only leader is refused to the %s', async (role, expectedReason) => {
    const group = await createIsolatedGroup();

    const demotion = demoteGroupLeader(group[role], { groupId: group.groupId, userId: 'leader' });

    expect(await getRefusalReason(demotion)).toBe(expectedReason);
  });

  it('keeps one of two leaders who step down at once', async () => {
    const { leader, member, groupId, readData } = await createGroupWithTwoLeaders();

    await Promise.all(
      [leader, member].map((caller) =>
        getRefusalReason(demoteGroupLeader(caller, { groupId, userId: caller.userId })),
      ),
    );

    expect((await readData(`groups/${groupId}`)).leaderIds).toHaveLength(1);
  });
});
