import {
  joinGroupByCodeContract,
  leaveGroupContract,
} from '@streamside/domain/groups/groupCallables';

import { advanceReadMark } from '@/services/conversations/readMarks';
import { fetchUnreadConversations } from '@/services/conversations/unreadCounts';
import { invokeCallable } from '@/services/firebase/requests';

import {
  createChatMembers,
  createDirectChat,
  readMessages,
  storeBlock,
  storeErasure,
  storeMessages,
} from '../support/conversationFixtures';
import { readDocument } from '../support/database';
import { createTestUser, signInUser } from '../support/fixtures';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

async function startReader(user) {
  const device = await startHeadlessApp({ user });
  const waitForSummary = (conversationId: string, expectedFields: object) =>
    waitUntil(() => {
      const summaries = device.getSession().messages.summaries.getState();
      expect(summaries.find(({ id }) => id === conversationId)).toMatchObject(expectedFields);
    });
  return { ...device, waitForSummary };
}

describe('unread counts', () => {
  it.each(['groupChatId', 'directChatId'])('leave out my own messages (%s)', async (idName) => {
    const chat = await createDirectChat();
    const conversationId = chat[idName];
    await storeMessages(conversationId, chat.grace, ['One', 'Two']);
    await storeMessages(conversationId, chat.hannah, ['Mine']);

    const device = await startReader(chat.hannah);

    await device.waitForSummary(conversationId, { unreadCount: 2 });
  });

  it('drop the messages of a user whom I block', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['One']);
    const device = await startReader(hannah);
    await device.waitForSummary(groupChatId, { unreadCount: 1 });

    await storeBlock(hannah, grace);

    await device.waitForSummary(groupChatId, { unreadCount: 0, lastMessage: null });
  });

  it('start at the time of joining a group', async () => {
    const { grace, groupId, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['Before']);
    const newMember = await createTestUser();
    await invokeCallable(await signInUser(newMember), joinGroupByCodeContract, {
      inviteCode: (await readDocument(`groupInvites/${groupId}`)).inviteCode,
    });
    await storeMessages(groupChatId, grace, ['After']);

    const unreadConversations = await fetchUnreadConversations(await signInUser(newMember), []);

    expect(unreadConversations).toMatchObject([
      { conversation: { id: groupChatId }, unreadCount: 1 },
    ]);
  });

  it('start again when I rejoin a group', async () => {
    const { hannah, grace, groupId, groupChatId } = await createChatMembers();
    const client = await signInUser(hannah);
    await advanceReadMark(client, { conversationId: groupChatId, lastReadAt: 1 });
    await invokeCallable(client, leaveGroupContract, { groupId });
    await storeMessages(groupChatId, grace, ['While away']);

    const { inviteCode } = await readDocument(`groupInvites/${groupId}`);
    await invokeCallable(client, joinGroupByCodeContract, { inviteCode });

    expect(await fetchUnreadConversations(client, [])).toEqual([]);
  });

  it.each(['One', 'Two'])('drop the message %s when it is erased', async (body) => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['One', 'Two']);
    const device = await startReader(hannah);
    await device.waitForSummary(groupChatId, { unreadCount: 2 });

    await storeErasure(groupChatId, body);

    await device.waitForSummary(groupChatId, { unreadCount: 1 });
  });

  it('follow what I read on another device', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['One', 'Two', 'Three']);
    const device = await startReader(hannah);
    await device.waitForSummary(groupChatId, { unreadCount: 3 });

    const [firstMessage] = await readMessages(groupChatId);
    const lastReadAt = firstMessage.sentAt.toMillis();
    await advanceReadMark(await signInUser(hannah), { conversationId: groupChatId, lastReadAt });

    await device.waitForSummary(groupChatId, { unreadCount: 2 });
  });

  it('are on the device after an offline restart', async () => {
    const { hannah, grace, groupChatId } = await createChatMembers();
    await storeMessages(groupChatId, grace, ['One']);
    const device = await startReader(hannah);
    await device.waitForSummary(groupChatId, { unreadCount: 1 });

    device.goOffline();
    await device.restart();

    await device.waitForSummary(groupChatId, { unreadCount: 1 });
  });
});

describe('read marks', () => {
  it('never move back', async () => {
    const user = await createTestUser();
    await advanceReadMark(await signInUser(user), { conversationId: 'chat', lastReadAt: 2000 });

    await advanceReadMark(await signInUser(user), { conversationId: 'chat', lastReadAt: 1000 });

    expect((await readDocument(`readMarks/chat_${user.userId}`)).lastReadAt.toMillis()).toBe(2000);
  });
});
