import { z } from 'zod';

import type { Conversation } from './conversation';
import { timestampSchema } from '../fields';

export const readMarkSchema = z.object({
  conversationId: z.string(),
  /** The `sentAt` of the newest message that the user has seen, so no device clock is involved. */
  lastReadAt: timestampSchema,
});
export type ReadMark = z.infer<typeof readMarkSchema>;

export function hasMessagesAfter(conversation: Conversation, lastReadAt: number | null): boolean {
  return conversation.lastMessage !== null && conversation.lastMessageAt > (lastReadAt ?? 0);
}
