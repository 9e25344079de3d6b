import { LIMITS } from '@streamside/domain/limits';

import { deleteSharedGroup } from './deleteGroup';
import { findInvitedGroup, joinByCode } from './joinByCode';
import { decideRequest, submitRequest } from './joinRequests';
import { leaveSharedGroup, removeGroupMember } from './memberActions';
import { getRefusalReason } from '../../../tests/support/fixtures';
import {
  createCallers,
  createIds,
  createIsolatedGroup,
  MEMBER_RECORDS,
  NON_MEMBER_RECORDS,
} from '../../../tests/support/groupFixtures';

const WRONG_CODE = { inviteCode: 'AAAAAAAA' };

it('adds the user to the group and its chat', async () => {
  const { outsider, groupId, inviteCode, readMembershipRecords } = await createIsolatedGroup();

  const result = await joinByCode(outsider, { inviteCode: inviteCode.toLowerCase() });

  expect(result).toEqual({ groupId, joinStatus: 'joined' });
  expect(await readMembershipRecords('outsider')).toEqual(MEMBER_RECORDS);
});

it('admits 30 users who join at once', async () => {
  const { firestore, groupId, inviteCode, readData } = await createIsolatedGroup();
  const callers = await createCallers(firestore, 30);

  const results = await Promise.all(callers.map((caller) => joinByCode(caller, { inviteCode })));

  expect(results).toEqual(Array(30).fill({ groupId, joinStatus: 'joined' }));
  expect((await readData(`groups/${groupId}`)).memberIds).toHaveLength(32);
  expect((await readData(`conversations/group_${groupId}`)).memberIds).toHaveLength(32);
});

it('admits only one of two users who join at once for the last vacancy', async () => {
  const { firestore, groupId, inviteCode } = await createIsolatedGroup();
  const memberIds = createIds('user', LIMITS.groupMemberCount - 1);
  await firestore.doc(`groups/${groupId}`).update({ memberIds });
  const callers = await createCallers(firestore, 2);

  const reasons = await Promise.all(
    callers.map((caller) => getRefusalReason(joinByCode(caller, { inviteCode }))),
  );

  expect(reasons.sort()).toEqual(['accepted', 'groupFull']);
});

it('leaves no member in a group that is deleted during their join', async () => {
  const { leader, outsider, groupId, inviteCode, readMembershipRecords } =
    await createIsolatedGroup();

  await Promise.all([
    getRefusalReason(joinByCode(outsider, { inviteCode })),
    deleteSharedGroup(leader, { groupId }),
  ]);

  expect(await readMembershipRecords('outsider')).toEqual(NON_MEMBER_RECORDS);
});

it('keeps the role of a leader who enters their own code', async () => {
  const { leader, groupId, inviteCode, readData } = await createIsolatedGroup();

  expect((await joinByCode(leader, { inviteCode })).joinStatus).toBe('alreadyMember');
  expect((await readData(`groups/${groupId}`)).leaderIds).toEqual(['leader']);
});

it('closes the pending request of a user who joins by code', async () => {
  const { outsider, groupId, inviteCode, readData } = await createIsolatedGroup();
  await submitRequest(outsider, { groupId });

  await joinByCode(outsider, { inviteCode });

  expect((await readData(`joinRequests/${groupId}_outsider`)).status).toBe('cancelled');
});

it('gives a removed member a join request instead of a membership', async () => {
  const { leader, member, groupId, inviteCode, readData, readMembershipRecords } =
    await createIsolatedGroup();
  await removeGroupMember(leader, { groupId, userId: 'member' });

  expect((await joinByCode(member, { inviteCode })).joinStatus).toBe('requested');
  expect((await readData(`joinRequests/${groupId}_member`)).status).toBe('pending');
  expect(await readMembershipRecords('member')).toEqual(NON_MEMBER_RECORDS);
});

it('forgets a removal once a leader has approved the user again', async () => {
  const { leader, member, groupId, inviteCode } = await createIsolatedGroup();
  await removeGroupMember(leader, { groupId, userId: 'member' });
  await submitRequest(member, { groupId });
  await decideRequest(leader, { groupId, userId: 'member', decision: 'approved' });
  await leaveSharedGroup(member, { groupId });

  expect((await joinByCode(member, { inviteCode })).joinStatus).toBe('joined');
});

it('refuses a full group', async () => {
  const { firestore, outsider, groupId, inviteCode } = await createIsolatedGroup();
  const memberIds = createIds('user', LIMITS.groupMemberCount);
  await firestore.doc(`groups/${groupId}`).update({ memberIds });

  expect(await getRefusalReason(joinByCode(outsider, { inviteCode }))).toBe('groupFull');
});

it('refuses even the right code after 10 wrong ones, previews included', async () => {
  const { outsider, inviteCode } = await createIsolatedGroup();
  const reasons = [];
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    reasons.push(await getRefusalReason(joinByCode(outsider, WRONG_CODE)));
    reasons.push(await getRefusalReason(findInvitedGroup(outsider, WRONG_CODE)));
  }

  expect(reasons).toEqual(Array(10).fill('inviteCodeNotFound'));
  expect(await getRefusalReason(joinByCode(outsider, { inviteCode }))).toBe(
    'inviteCodeRateLimited',
  );
});

it('previews only what the directory shows, and joins nothing', async () => {
  const { outsider, groupId, inviteCode, readMembershipRecords } = await createIsolatedGroup();

  expect(await findInvitedGroup(outsider, { inviteCode })).toEqual({
    id: groupId,
    name: 'Tuesday QT',
    churchName: 'Grace Church',
  });
  expect(await readMembershipRecords('outsider')).toEqual(NON_MEMBER_RECORDS);
});

it('moves the read mark of a returning member to the time of rejoining', async () => {
  const { member, groupId, inviteCode, readData } = await createIsolatedGroup();
  await leaveSharedGroup(member, { groupId });

  await joinByCode(member, { inviteCode });

  const { joinedAt } = await readData(`memberships/${groupId}_member`);
  expect((await readData(`readMarks/group_${groupId}_member`))?.lastReadAt).toEqual(joinedAt);
});
