import { LIMITS } from '@streamside/domain/limits';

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
  await submitRequest(outsider, { groupId });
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

it('leaves a pending request as it is when the user asks again', async () => {
  const { outsider, groupId, readRequest } = await createPendingRequest();
  const expectedRequest = await readRequest();

  await submitRequest(outsider, { groupId });

  expect(await readRequest()).toEqual(expectedRequest);
});

it('lets a rejected user ask again', async () => {
  const { outsider, groupId, decidePendingRequest, readRequest } = await createPendingRequest();
  await decidePendingRequest('rejected');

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
