import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import {
  cancelJoinRequestContract,
  createGroupContract,
  createJoinRequestContract,
  decideJoinRequestContract,
  deleteGroupContract,
  leaveGroupContract,
  promoteMemberContract,
  regenerateInviteCodeContract,
  removeMemberContract,
  updateGroupContract,
} from '@streamside/domain/groups/groupCallables';
import { LONG_REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';

import { invokeCallable } from '@/services/firebase/requests';

import { readDocument } from '../../../tests/support/database';
import {
  createTestGroup,
  createTestPost,
  createSignedInUser,
  getRefusalReason,
  type TestUser,
} from '../../../tests/support/fixtures';
import { waitUntil } from '../../../tests/support/waitUntil';

function createLeaderCalls(groupId: string, userId: string) {
  return [
    [updateGroupContract, { groupId, name: 'Renamed' }],
    [deleteGroupContract, { groupId }],
    [regenerateInviteCodeContract, { groupId }],
    [promoteMemberContract, { groupId, userId }],
    [removeMemberContract, { groupId, userId }],
    [decideJoinRequestContract, { groupId, userId, decision: 'approved' }],
  ] as const;
}

function invokeAs(user: TestUser, contract, input) {
  return getRefusalReason(invokeCallable(user, contract, input, LONG_REQUEST_TIMEOUT_MS));
}

async function expectRefusals(user: TestUser, calls, expectedReason: string) {
  for (const [contract, input] of calls) {
    const reason = await invokeAs(user, contract, input);
    expect(`${contract.name}: ${reason}`).toBe(`${contract.name}: ${expectedReason}`);
  }
}

describe('a shared group', () => {
  it('refuses every leader action from a member', async () => {
    const [leader, member] = await Promise.all([createSignedInUser(), createSignedInUser()]);
    const { groupId } = await createTestGroup(leader, [member]);

    await expectRefusals(member, createLeaderCalls(groupId, member.userId), 'notLeader');
  });

  it('refuses a short name, a blank name and a role among its details', async () => {
    const user = await createSignedInUser();
    const inputs = [{ name: 'A' }, { name: '   ' }, { name: 'QT', leaderIds: ['other'] }];

    await expectRefusals(
      user,
      inputs.map((input) => [createGroupContract, input]),
      'invalidInput',
    );
  });

  it('is cleaned up by the trigger after its deletion', async () => {
    const leader = await createSignedInUser();
    const { groupId } = await createTestGroup(leader);
    const postId = await createTestPost(leader, { targetGroupIds: [groupId] });

    await invokeAs(leader, deleteGroupContract, { groupId });

    await waitUntil(async () => expect(await readDocument(`groups/${groupId}`)).toBeUndefined());
    expect((await readDocument(`posts/${postId}`)).targetGroupIds).toEqual([
      getPersonalSpaceId(leader.userId),
    ]);
  });
});

describe('the personal space', () => {
  it('cannot be left, renamed, deleted, given a code or given a member by its owner', async () => {
    const owner = await createSignedInUser();
    const groupId = getPersonalSpaceId(owner.userId);
    const calls = [[leaveGroupContract, { groupId }], ...createLeaderCalls(groupId, 'other')];

    await expectRefusals(owner, calls, 'personalSpace');
  });

  it('takes no join request from another user', async () => {
    const [owner, otherUser] = await Promise.all([createSignedInUser(), createSignedInUser()]);
    const input = { groupId: getPersonalSpaceId(owner.userId) };
    const calls = [
      [createJoinRequestContract, input],
      [cancelJoinRequestContract, input],
    ];

    await expectRefusals(otherUser, calls, 'personalSpace');
  });

  it('has no invite code, directory entry or chat', async () => {
    const groupId = getPersonalSpaceId((await createSignedInUser()).userId);

    expect(await readDocument(`groups/${groupId}`)).toMatchObject({ isPersonal: true });
    expect(await readDocument(`groupInvites/${groupId}`)).toBeUndefined();
    expect(await readDocument(`groupDirectory/${groupId}`)).toBeUndefined();
    expect(await readDocument(`conversations/group_${groupId}`)).toBeUndefined();
  });
});
