import { getGroupConversationId } from '@streamside/domain/conversations/conversation';

import { openDirectConversation } from '@/services/conversations/directConversations';

import { readDocuments, writeDocuments } from './database';
import { createTestGroup, createTestUser } from './fixtures';

/** Hannah Lee and Grace Kim, who share the group "Tuesday QT". */
export async function createChatMembers() {
  const [hannah, grace] = await Promise.all([createTestUser(), createTestUser('Grace Kim')]);
  const { groupId } = await createTestGroup(grace, [hannah]);
  return { hannah, grace, groupId, groupChatId: getGroupConversationId(groupId) };
}

export async function createDirectChat() {
  const members = await createChatMembers();
  const directChatId = await openDirectConversation(members.hannah, members.grace.userId);
  return { ...members, directChatId };
}

/** The stored form of a text message. */
export function createMessageData(senderId: string, body: string, sentAt = new Date()) {
  return { senderId, body, photo: null, sentAt, erasedAt: null };
}

export function getMessagePath(conversationId: string, body: string) {
  return `conversations/${conversationId}/messages/${body.replace(/\W/g, '-')}`;
}

/** Stores one message for each of `bodies`, in order, the last one a moment before now. */
export async function storeMessages(
  conversationId: string,
  { userId }: { userId: string },
  bodies: string[],
) {
  const startTime = Date.now() - bodies.length + 1;
  await writeDocuments(
    Object.fromEntries(
      bodies.map((body, index) => [
        getMessagePath(conversationId, body),
        createMessageData(userId, body, new Date(startTime + index)),
      ]),
    ),
  );
}

/** Oldest first. */
export async function readMessages(conversationId: string) {
  const messages = await readDocuments(`conversations/${conversationId}/messages`);
  return messages.sort((first, second) => first.sentAt.toMillis() - second.sentAt.toMillis());
}

export async function readMessageBodies(conversationId: string): Promise<string[]> {
  return (await readMessages(conversationId)).map(({ body }) => body);
}

export function storeBlock(blocker: { userId: string }, blocked: { userId: string }) {
  return writeDocuments({
    [`blocks/${blocker.userId}_${blocked.userId}`]: {
      blockerId: blocker.userId,
      blockedId: blocked.userId,
      createdAt: new Date(),
    },
  });
}
