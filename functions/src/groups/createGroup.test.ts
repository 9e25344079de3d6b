import { LIMITS } from '@streamside/domain/limits';

import { createSharedGroup } from './createGroup';
import { updateGroupDetails } from './groupDetails';
import { getRefusalReason } from '../../../tests/support/fixtures';
import {
  createIds,
  createIsolatedGroup,
  GROUP_DETAILS,
  MEMBER_RECORDS,
} from '../../../tests/support/groupFixtures';

it('makes the creator a member and the only leader', async () => {
  const { groupId, readData, readMembershipRecords } = await createIsolatedGroup();

  expect(await readMembershipRecords('leader')).toEqual(MEMBER_RECORDS);
  expect((await readData(`groups/${groupId}`)).leaderIds).toEqual(['leader']);
});

it('lists the name and church in the directory, and nothing else', async () => {
  const { groupId, readData } = await createIsolatedGroup();

  expect(await readData(`groupDirectory/${groupId}`)).toEqual({
    name: 'Tuesday QT',
    churchName: 'Grace Church',
    isListed: true,
    searchTokens: expect.arrayContaining(['grace', 'qt']),
  });
});

it('creates one group, with the latest details, when a request is retried', async () => {
  const { outsider, readData } = await createIsolatedGroup();
  const request = { ...GROUP_DETAILS, requestId: 'request' };

  const { groupId } = await createSharedGroup(outsider, request);
  await createSharedGroup(outsider, { ...request, name: 'Friday QT' });

  expect((await readData('accessLists/outsider')).groupIds).toEqual(['personal_outsider', groupId]);
  expect((await readData(`groups/${groupId}`)).name).toBe('Friday QT');
});

it('gives two users with the same requestId separate groups', async () => {
  const { member, outsider } = await createIsolatedGroup();
  const request = { ...GROUP_DETAILS, requestId: 'request' };

  expect(await createSharedGroup(member, request)).not.toEqual(
    await createSharedGroup(outsider, request),
  );
});

it('refuses a user who is in the most groups allowed', async () => {
  const { firestore, outsider } = await createIsolatedGroup();
  const groupIds = createIds('group', LIMITS.joinedGroupCount);
  await firestore.doc('accessLists/outsider').set({ groupIds });

  expect(await getRefusalReason(createSharedGroup(outsider, GROUP_DETAILS))).toBe(
    'groupLimitReached',
  );
});

it('makes a renamed group searchable by its new name only', async () => {
  const { leader, groupId, readData } = await createIsolatedGroup();

  await updateGroupDetails(leader, { ...GROUP_DETAILS, groupId, name: 'Friday QT' });

  const { searchTokens } = await readData(`groupDirectory/${groupId}`);
  expect(searchTokens).toContain('friday');
  expect(searchTokens).not.toContain('tuesday');
});

it('keeps the fields that an update leaves out', async () => {
  const { leader, groupId, readData } = await createIsolatedGroup();
  await updateGroupDetails(leader, { groupId, description: 'Tuesdays at 7', isListed: false });

  await updateGroupDetails(leader, { groupId, name: 'Friday QT' });

  expect((await readData(`groups/${groupId}`)).description).toBe('Tuesdays at 7');
  expect((await readData(`groupDirectory/${groupId}`)).isListed).toBe(false);
});
