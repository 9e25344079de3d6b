import { z } from 'zod';

import { isGroupConversationId } from '../conversations/conversation';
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
  return target.type !== 'message' || isGroupConversationId(target.conversationId);
}

const reportedContentSchema = z.object({ text: z.string(), photoCount: z.number() });
export type ReportedContent = z.infer<typeof reportedContentSchema>;

/**
 * What a group's leaders see: one document for each reported item, deleted once it is resolved.
 * It names no reporter.
 */
export const reportSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  target: contentTargetSchema,
  reasons: z.array(reportReasonSchema),
  /** The item when it was first reported. Null in a report that version 1.0 stored. */
  content: reportedContentSchema.nullable().default(null),
  reporterCount: z.number().default(1),
  reportedAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** What the operator sees: one document for each reported item and reporter. */
export const reportSubmissionSchema = z.object({
  /** The same for every report on one item. The operator's commands take it. */
  reportId: z.string(),
  path: z.string(),
  target: reportTargetSchema,
  /** Null for a report of version 1.0, whose reporter and text are only in its email. */
  reporterId: z.string().nullable(),
  reason: reportReasonSchema,
  details: z.string(),
  text: z.string(),
  photoKeys: z.array(z.string()),
  groupIds: z.array(z.string()),
  reportedAt: timestampSchema,
});
export type ReportSubmission = z.infer<typeof reportSubmissionSchema>;
