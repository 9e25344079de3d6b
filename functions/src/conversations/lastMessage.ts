import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  conversationSchema,
  createMessagePreview,
  type Conversation,
} from '@streamside/domain/conversations/conversation';
import {
  compareMessages,
  messageSchema,
  type Message,
} from '@streamside/domain/conversations/message';

import { getDocumentRef, parseSnapshot } from '../core/documents';

function isLatestMessage({ lastMessage, lastMessageAt }: Conversation, message: Message): boolean {
  return !lastMessage || compareMessages(message, { ...lastMessage, sentAt: lastMessageAt }) >= 0;
}

/**
 * Copies a message into its conversation's preview, unless a newer one is there. It reads the
 * message again, so that a late event cannot restore the text of an erased one.
 */
export async function updateLastMessage(
  firestore: Firestore,
  conversationId: string,
  messageId: string,
): Promise<void> {
  const conversationRef = getDocumentRef(firestore, COLLECTIONS.conversations, conversationId);
  const messageRef = conversationRef.collection(COLLECTIONS.messages).doc(messageId);
  await firestore.runTransaction(async (transaction) => {
    const [conversationSnapshot, messageSnapshot] = await transaction.getAll(
      conversationRef,
      messageRef,
    );
    const conversation = parseSnapshot(conversationSnapshot, conversationSchema);
    const message = parseSnapshot(messageSnapshot, messageSchema);
    if (!conversation || !message || !isLatestMessage(conversation, message)) return;
    transaction.update(conversationRef, {
      lastMessage: createMessagePreview(message),
      lastMessageAt: messageSnapshot?.get('sentAt'),
    });
  });
}
