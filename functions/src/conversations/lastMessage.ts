import { isDeepStrictEqual } from 'node:util';

import { GrpcStatus, type Firestore, type Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import { createMessagePreview } from '@streamside/domain/conversations/conversation';
import { messageSchema } from '@streamside/domain/conversations/message';

import { getDocumentRef, parseSnapshot } from '../core/documents';

const preconditionErrorSchema = z.object({ code: z.literal(GrpcStatus.FAILED_PRECONDITION) });

/**
 * Copies the newest message into the conversation's preview, whichever message's event caused the
 * call. It uses a precondition, not a transaction: a burst of messages would queue on its lock.
 * `erasedAt` is that of the event's message, and advances `lastErasedAt`.
 */
export async function updateLastMessage(
  firestore: Firestore,
  conversationId: string,
  erasedAt: Timestamp | null = null,
): Promise<void> {
  const conversationRef = getDocumentRef(firestore, COLLECTIONS.conversations, conversationId);
  // Read before the message, so that the precondition fails if a newer preview is written since.
  const conversation = await conversationRef.get();
  const { docs } = await conversationRef
    .collection(COLLECTIONS.messages)
    .orderBy('sentAt', 'desc')
    .limit(1)
    .get();
  const message = parseSnapshot(docs[0], messageSchema);
  if (!conversation.exists || !message) return;

  const lastMessage = createMessagePreview(message);
  const isNewErasure =
    (erasedAt?.toMillis() ?? 0) > (conversation.get('lastErasedAt')?.toMillis() ?? 0);
  if (!isNewErasure && isDeepStrictEqual(conversation.get('lastMessage'), lastMessage)) return;
  try {
    await conversationRef.update(
      {
        lastMessage,
        lastMessageAt: docs[0]?.get('sentAt'),
        ...(isNewErasure && { lastErasedAt: erasedAt }),
      },
      { lastUpdateTime: conversation.updateTime },
    );
  } catch (error) {
    if (!preconditionErrorSchema.safeParse(error).success) throw error;
    await updateLastMessage(firestore, conversationId, erasedAt);
  }
}
