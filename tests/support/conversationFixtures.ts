import {
  getDirectConversationId,
  getGroupConversationId,
} from '@streamside/domain/conversations/conversation';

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
  const memberIds = [members.hannah.userId, members.grace.userId].sort();
  const directChatId = getDirectConversationId(...memberIds);
  await writeDocuments({
    [`conversations/${directChatId}`]: {
      kind: 'dm',
      groupId: null,
      memberIds,
      lastMessage: null,
      lastMessageAt: new Date(),
    },
  });
  return { ...members, directChatId };
}

/** The stored form of a text message. */
export function createMessageData(senderId: string, body: string, sentAt = new Date()) {
  return { senderId, body, photo: null, sentAt, erasedAt: null };
}

export function getMessageId(body: string) {
  return body.replace(/\W/g, '-');
}

export function getMessagePath(conversationId: string, body: string) {
  return `conversations/${conversationId}/messages/${getMessageId(body)}`;
}

/**
 * Stores one message for each of `bodies`, in order and up to now. It writes the preview as the
 * trigger will, so that a test need not wait for that.
 */
export async function storeMessages(
  conversationId: string,
  { userId: senderId }: { userId: string },
  bodies: string[],
) {
  const startTime = Date.now() - bodies.length + 1;
  const dataByPath = {};
  bodies.forEach((body, index) => {
    const sentAt = new Date(startTime + index);
    const id = getMessageId(body);
    dataByPath[getMessagePath(conversationId, body)] = createMessageData(senderId, body, sentAt);
    dataByPath[`conversations/${conversationId}`] = {
      lastMessage: { id, senderId, body, hasPhoto: false, isErased: false, isRemoved: false },
      lastMessageAt: sentAt,
    };
  });
  await writeDocuments(dataByPath);
}

export function storeReadMark(conversationId: string, { userId }, lastReadAt = new Date()) {
  return writeDocuments({
    [`readMarks/${conversationId}_${userId}`]: { conversationId, userId, lastReadAt },
  });
}

export function storeErasure(conversationId: string, body: string) {
  return writeDocuments({
    [getMessagePath(conversationId, body)]: { body: '', erasedAt: new Date() },
  });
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
