import { LIMITS } from '@streamside/domain/limits';

import { updateGroupDetails } from './groupDetails';
import { cancelRequest, decideRequest, submitRequest } from './joinRequests';
import { getRefusalReason } from '../../../tests/support/fixtures';
import {
  createIds,
  createIsolatedGroup,
  MEMBER_RECORDS,
  NON_MEMBER_RECORDS,
} from '../../../tests/support/groupFixtures';

async function createPendingRequest() {
  const group = await createIsolatedGroup();
  const { leader, outsider, groupId, readData } = group;
  await submitRequest(outsider, { groupId, introduction: 'Grace invited me' });
  return {
    ...group,
    readRequest: () => readData(`joinRequests/${groupId}_outsider`),
    decidePendingRequest: (decision) =>
      decideRequest(leader, { groupId, userId: 'outsider', decision }),
  };
}

it.each([
  ['approved', MEMBER_RECORDS],
  ['rejected', NON_MEMBER_RECORDS],
])('applies the decision %s', async (decision, expectedRecords) => {
  const { decidePendingRequest, readRequest, readMembershipRecords } = await createPendingRequest();

  await decidePendingRequest(decision);

  expect(await readRequest()).toMatchObject({ status: decision, decidedBy: 'leader' });
  expect(await readMembershipRecords('outsider')).toEqual(expectedRecords);
});

it('tells the requester of a rejection', async () => {
  const { decidePendingRequest, readData, groupId } = await createPendingRequest();

  await decidePendingRequest('rejected');

  expect(await readData(`notifications/joinDeclined_${groupId}_outsider`)).toMatchObject({
    readAt: null,
  });
});

it('leaves a pending request as it is when the user asks again', async () => {
  const { outsider, groupId, readRequest } = await createPendingRequest();
  const expectedRequest = await readRequest();

  await submitRequest(outsider, { groupId });

  expect(await readRequest()).toEqual(expectedRequest);
});

it('keeps the introduction only while the request is pending', async () => {
  const { decidePendingRequest, readRequest } = await createPendingRequest();
  expect((await readRequest()).introduction).toBe('Grace invited me');

  await decidePendingRequest('rejected');

  expect((await readRequest()).introduction).toBe('');
});

it('refuses a request to a group that is left out of search', async () => {
  const { leader, outsider, groupId } = await createIsolatedGroup();
  await updateGroupDetails(leader, { groupId, isListed: false });

  expect(await getRefusalReason(submitRequest(outsider, { groupId }))).toBe('groupNotFound');
});

it('refuses a rejected user who asks again within a day', async () => {
  const { outsider, groupId, decidePendingRequest } = await createPendingRequest();
  await decidePendingRequest('rejected');
  await cancelRequest(outsider, { groupId });

  expect(await getRefusalReason(submitRequest(outsider, { groupId }))).toBe('joinRequestDeclined');
});

it('lets a rejected user ask again after a day', async () => {
  const { firestore, outsider, groupId, decidePendingRequest, readRequest } =
    await createPendingRequest();
  await decidePendingRequest('rejected');
  const rejectedAt = new Date(Date.now() - 24 * 60 * 60_000);
  await firestore.doc(`joinRequests/${groupId}_outsider`).update({ rejectedAt });

  await submitRequest(outsider, { groupId });

  expect(await readRequest()).toMatchObject({ status: 'pending', decidedBy: null });
});

it('creates no request for a member', async () => {
  const { member, groupId, readData } = await createIsolatedGroup();

  await submitRequest(member, { groupId });

  expect(await readData(`joinRequests/${groupId}_member`)).toBeUndefined();
});

it('cannot approve a cancelled request', async () => {
  const { outsider, groupId, decidePendingRequest } = await createPendingRequest();

  await cancelRequest(outsider, { groupId });

  expect(await getRefusalReason(decidePendingRequest('approved'))).toBe('joinRequestNotFound');
});

it('tells the leader when the requester has since reached the group limit', async () => {
  const { firestore, decidePendingRequest } = await createPendingRequest();
  const groupIds = createIds('group', LIMITS.joinedGroupCount);
  await firestore.doc('accessLists/outsider').set({ groupIds });

  expect(await getRefusalReason(decidePendingRequest('approved'))).toBe(
    'requesterGroupLimitReached',
  );
});

it('tells the leader when the requester has deleted their account', async () => {
  const { firestore, decidePendingRequest } = await createPendingRequest();
  await firestore.doc('accessLists/outsider').delete();

  expect(await getRefusalReason(decidePendingRequest('approved'))).toBe('userUnavailable');
});
