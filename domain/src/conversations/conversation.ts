import { z } from 'zod';

import type { Message } from './message';
import { COLLECTIONS } from '../collections';
import { timestampSchema } from '../fields';

const messagePreviewSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  body: z.string(),
  hasPhoto: z.boolean(),
  isErased: z.boolean(),
  isRemoved: z.boolean().default(false),
});
export type MessagePreview = z.infer<typeof messagePreviewSchema>;

export const conversationSchema = z.object({
  id: z.string(),
  kind: z.enum(['dm', 'group']),
  groupId: z.string().nullable(),
  memberIds: z.array(z.string()),
  lastMessage: messagePreviewSchema.nullable(),
  /** The creation time until the first message. */
  lastMessageAt: timestampSchema,
  /** When a message was last erased, which can lower a member's unread count. */
  lastErasedAt: timestampSchema.nullable().default(null),
});
export type Conversation = z.infer<typeof conversationSchema>;

export function getConversationPath(conversationId: string): string {
  return `${COLLECTIONS.conversations}/${conversationId}`;
}

export function getGroupConversationId(groupId: string): string {
  return `group_${groupId}`;
}

export function isGroupConversationId(conversationId: string): boolean {
  return conversationId.startsWith(getGroupConversationId(''));
}

/** The same for both users, whichever of them asks. */
export function getDirectConversationId(firstUserId: string, secondUserId: string): string {
  return ['dm', ...[firstUserId, secondUserId].sort()].join('_');
}

/**
 * The other user of a direct conversation; null for a group's. It comes from the id, since a
 * deleted account is no longer in `memberIds`.
 */
export function getPartnerId({ id, kind }: Conversation, userId: string): string | null {
  if (kind === 'group') return null;
  const [, ...userIds] = id.split('_');
  return userIds.find((otherUserId) => otherUserId !== userId) ?? null;
}

export function createMessagePreview(message: Message): MessagePreview {
  const { id, senderId, body, photo, erasedAt, isRemoved } = message;
  return { id, senderId, body, hasPhoto: photo !== null, isErased: erasedAt !== null, isRemoved };
}
