import { writeGroupNotice } from './groupNotice';
import { getRefusalReason } from '../../../tests/support/fixtures';
import { createIsolatedGroup } from '../../../tests/support/groupFixtures';

async function createGroupWithNotice() {
  const fixture = await createIsolatedGroup();
  const { firestore, leader, groupId } = fixture;
  await writeGroupNotice(leader, { groupId, body: 'Tonight at 7:30' });
  const query = firestore.collection('notifications').where('type', '==', 'groupNotice');
  const readNotifications = async () => (await query.get()).docs.map((snapshot) => snapshot.data());
  return { ...fixture, readNotifications };
}

it('notifies each member but its writer', async () => {
  const { readNotifications } = await createGroupWithNotice();

  expect(await readNotifications()).toMatchObject([{ recipientId: 'member' }]);
});

it('does not notify again when the same text is sent twice', async () => {
  const { leader, groupId, readNotifications } = await createGroupWithNotice();
  const expectedNotifications = await readNotifications();

  await writeGroupNotice(leader, { groupId, body: 'Tonight at 7:30' });

  expect(await readNotifications()).toEqual(expectedNotifications);
});

it('removes the notice and its notifications for an empty body', async () => {
  const { leader, groupId, readData, readNotifications } = await createGroupWithNotice();

  await writeGroupNotice(leader, { groupId, body: '' });

  expect((await readData(`groups/${groupId}`)).notice).toBeNull();
  expect(await readNotifications()).toEqual([]);
});

it('refuses a member', async () => {
  const { member, groupId } = await createIsolatedGroup();

  expect(await getRefusalReason(writeGroupNotice(member, { groupId, body: 'Hello' }))).toBe(
    'notLeader',
  );
});

it.each([
  ['Buy vitamins', 'accountSuspended'],
  ['', 'accepted'],
])('answers a suspended leader’s body "%s" with %s', async (body, expectedReason) => {
  const { firestore, leader, groupId } = await createGroupWithNotice();
  await firestore.doc('accessLists/leader').update({ suspensionReason: 'Advertising' });

  expect(await getRefusalReason(writeGroupNotice(leader, { groupId, body }))).toBe(expectedReason);
});
