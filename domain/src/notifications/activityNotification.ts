import { z } from 'zod';

import { reactionTypeSchema } from '../comments/reaction';
import { timestampSchema } from '../fields';

export const activityNotificationSchema = z.object({
  id: z.string(),
  recipientId: z.string(),
  actorId: z.string(),
  type: z.enum([
    'reaction',
    'comment',
    'reply',
    'groupPost',
    'prayerAnswered',
    'joinRequest',
    'memberJoined',
    'joinApproved',
  ]),
  postId: z.string().nullable(),
  commentId: z.string().nullable(),
  groupId: z.string().nullable(),
  reactionType: reactionTypeSchema.nullable(),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
  isHidden: z.boolean(),
});
export type ActivityNotification = z.infer<typeof activityNotificationSchema>;
