import { z } from 'zod';

import { getGroupConversationId } from '../conversations/conversation';
import { idSchema, timestampSchema } from '../fields';

export const REPORT_REASONS = [
  'harassment',
  'inappropriate',
  'privacy',
  'spam',
  'impersonation',
  'danger',
  'other',
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** `userId` is the author of the content. */
const contentTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('post'), userId: idSchema, postId: idSchema }),
  z.object({ type: z.literal('comment'), userId: idSchema, postId: idSchema, commentId: idSchema }),
  z.object({
    type: z.literal('message'),
    userId: idSchema,
    conversationId: idSchema,
    messageId: idSchema,
  }),
]);

export const reportTargetSchema = z.discriminatedUnion('type', [
  contentTargetSchema,
  z.object({ type: z.literal('user'), userId: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** True when a report on `target` also reaches a group's leaders. */
export function isGroupContent(target: ReportTarget): boolean {
  if (target.type === 'user') return false;
  return target.type !== 'message' || target.conversationId.startsWith(getGroupConversationId(''));
}

/**
 * What a group's leaders see: one document for each reported item, deleted once it is resolved.
 * It names no reporter and holds no text, so a leader reads the content with their own access.
 */
export const reportSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  target: contentTargetSchema,
  reasons: z.array(reportReasonSchema),
  reportedAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
