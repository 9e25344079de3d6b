import { isDeepStrictEqual } from 'node:util';

import {
  GrpcStatus,
  type DocumentSnapshot,
  type Firestore,
  type Timestamp,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import { createMessagePreview } from '@streamside/domain/conversations/conversation';
import { messageSchema } from '@streamside/domain/conversations/message';

import { getDocumentRef, parseSnapshot } from '../core/documents';

const preconditionErrorSchema = z.object({ code: z.literal(GrpcStatus.FAILED_PRECONDITION) });

/**
 * A `createdMessage` that is newer than the preview needs no query: any later message or erasure
 * has an event that is still to be applied.
 */
async function findNewestMessage(
  conversation: DocumentSnapshot,
  createdMessage: DocumentSnapshot | undefined,
): Promise<DocumentSnapshot | undefined> {
  const previewTimeMs = conversation.get('lastMessageAt')?.toMillis() ?? 0;
  if (createdMessage?.get('sentAt').toMillis() > previewTimeMs) return createdMessage;
  const messages = conversation.ref.collection(COLLECTIONS.messages);
  return (await messages.orderBy('sentAt', 'desc').limit(1).get()).docs[0];
}

/**
 * Copies the newest message into the conversation's preview, whichever message's event caused the
 * call. It uses a precondition, not a transaction: a burst of messages would queue on its lock.
 * `erasedAt` is that of the event's message, and advances `lastErasedAt`.
 * `createdMessage` is the snapshot of a creation event.
 */
export async function updateLastMessage(
  firestore: Firestore,
  conversationId: string,
  erasedAt: Timestamp | null = null,
  createdMessage?: DocumentSnapshot,
): Promise<void> {
  const conversationRef = getDocumentRef(firestore, COLLECTIONS.conversations, conversationId);
  // Read before the message, so that the precondition fails if a newer preview is written since.
  const conversation = await conversationRef.get();
  const snapshot = await findNewestMessage(conversation, createdMessage);
  const message = parseSnapshot(snapshot, messageSchema);
  if (!conversation.exists || !message) return;

  const lastMessage = createMessagePreview(message);
  const isNewErasure =
    (erasedAt?.toMillis() ?? 0) > (conversation.get('lastErasedAt')?.toMillis() ?? 0);
  if (!isNewErasure && isDeepStrictEqual(conversation.get('lastMessage'), lastMessage)) return;
  try {
    await conversationRef.update(
      {
        lastMessage,
        lastMessageAt: snapshot?.get('sentAt'),
        ...(isNewErasure && { lastErasedAt: erasedAt }),
      },
      { lastUpdateTime: conversation.updateTime },
    );
  } catch (error) {
    if (!preconditionErrorSchema.safeParse(error).success) throw error;
    await updateLastMessage(firestore, conversationId, erasedAt);
  }
}
