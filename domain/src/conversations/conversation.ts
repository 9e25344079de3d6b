import { z } from 'zod';

import { timestampSchema } from '../fields';

export const conversationSchema = z.object({
  id: z.string(),
  kind: z.enum(['dm', 'group']),
  groupId: z.string().nullable(),
  memberIds: z.array(z.string()),
  lastMessage: z
    .object({
      id: z.string(),
      senderId: z.string(),
      body: z.string(),
      hasPhoto: z.boolean(),
      isErased: z.boolean(),
    })
    .nullable(),
  /** The creation time until the first message. */
  lastMessageAt: timestampSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export function getGroupConversationId(groupId: string): string {
  return `group_${groupId}`;
}
