import { eraseGroupMessage } from './messageRemoval';
import { createMessageData } from '../../../tests/support/conversationFixtures';
import { getRefusalReason } from '../../../tests/support/fixtures';
import { createIsolatedGroup } from '../../../tests/support/groupFixtures';

async function createMemberMessage() {
  const group = await createIsolatedGroup();
  const messagePath = `conversations/group_${group.groupId}/messages/message`;
  await group.firestore.doc(messagePath).set(createMessageData('member', 'Buy my vitamins'));
  return {
    ...group,
    messagePath,
    removeMessage: (caller) =>
      eraseGroupMessage(caller, { groupId: group.groupId, messageId: 'message' }),
  };
}

it('erases the message as removed, and tells its sender', async () => {
  const { leader, groupId, messagePath, readData, removeMessage } = await createMemberMessage();

  await removeMessage(leader);

  expect(await readData(messagePath)).toMatchObject({ body: '', photo: null, isRemoved: true });
  expect(await readData(`notifications/messageRemoved_${groupId}_member`)).toBeDefined();
});

it('resolves the report on the message', async () => {
  const { firestore, leader, groupId, readData, removeMessage } = await createMemberMessage();
  await firestore.doc('reports/report').set({ groupId, target: { messageId: 'message' } });

  await removeMessage(leader);

  expect(await readData('reports/report')).toBeUndefined();
});

it('does not mark as removed what the sender has erased', async () => {
  const { firestore, leader, messagePath, readData, removeMessage } = await createMemberMessage();
  await firestore.doc(messagePath).update({ body: '', erasedAt: new Date() });

  await removeMessage(leader);

  expect((await readData(messagePath)).isRemoved).toBeUndefined();
});

it.each(['member', 'outsider'])('refuses the %s', async (role) => {
  const group = await createMemberMessage();

  expect(await getRefusalReason(group.removeMessage(group[role]))).toBe('notLeader');
});
