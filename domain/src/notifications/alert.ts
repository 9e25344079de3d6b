import { z } from 'zod';

import { activityNotificationSchema } from './activityNotification';

const notificationLinkSchema = activityNotificationSchema.pick({
  type: true,
  postId: true,
  commentId: true,
  groupId: true,
});

/** What a tap on a notification opens. */
export const alertSubjectSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('activity'), notification: notificationLinkSchema }),
  z.object({ type: z.literal('conversation'), conversationId: z.string() }),
  z.object({ type: z.literal('newSharing') }),
  z.object({ type: z.literal('passage'), passageRef: z.string() }),
  z.object({ type: z.literal('meditation'), passageRef: z.string() }),
]);
export type AlertSubject = z.infer<typeof alertSubjectSchema>;

/** An activity or a message that the user may be told of. It holds no user's writing. */
export const alertSchema = z.object({
  /**
   * The id of the notification or conversation document. With `createdAt` it identifies the item on
   * every path (listener, background task, push), so that it shows once.
   */
  id: z.string(),
  actorId: z.string().nullable(),
  createdAt: z.number(),
  title: z.string(),
  body: z.string(),
  subject: alertSubjectSchema,
});
export type Alert = z.infer<typeof alertSchema>;

interface AlertPolicy {
  isActivityOn: boolean;
  mutedConversationIds: string[];
  blockedUserIds: string[];
}

export function isAlertAllowed(
  { actorId, subject }: Pick<Alert, 'actorId' | 'subject'>,
  policy: AlertPolicy,
): boolean {
  const isMuted =
    subject.type === 'conversation' && policy.mutedConversationIds.includes(subject.conversationId);
  const isBlocked = actorId !== null && policy.blockedUserIds.includes(actorId);
  return policy.isActivityOn && !isMuted && !isBlocked;
}
