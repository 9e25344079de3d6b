import { z } from 'zod';

import { reactionTypeSchema } from '../comments/reaction';
import { nameSchema, timestampSchema } from '../fields';

/** Firestore's TTL policy on `expiresAt` deletes a notification at this age. */
export const NOTIFICATION_LIFETIME_MS = 90 * 24 * 3_600_000;

/** What a named user did. */
const USER_ACTIVITY_TYPES = [
  'reaction',
  'comment',
  'reply',
  'threadReply',

  'prayerAnswered',
  'joinRequest',
  'memberJoined',
  'joinApproved',
] as const;
export type UserActivityType = (typeof USER_ACTIVITY_TYPES)[number];

/** These name no actor, so they expose no leader or reporter, and no block suppresses them. */
const GROUP_CHANGE_TYPES = [
  'joinDeclined',
  'promoted',
  'demoted',
  'groupInherited',
  'memberRemoved',
  'groupDeleted',
  'postRemoved',
  'commentRemoved',
  'messageRemoved',
  'contentReported',
  'groupNotice',
] as const;
export type GroupChangeType = (typeof GROUP_CHANGE_TYPES)[number];

export const activityNotificationSchema = z.object({
  id: z.string(),
  recipientId: z.string(),
  /** Null for a group change. */
  actorId: z.string().nullable(),
  type: z.enum([...USER_ACTIVITY_TYPES, ...GROUP_CHANGE_TYPES]),
  postId: z.string().nullable(),
  commentId: z.string().nullable(),
  groupId: z.string().nullable(),
  /** Stored with a group change, whose recipient may be unable to read the group. */
  groupName: nameSchema.nullable().default(null),
  reactionType: reactionTypeSchema.nullable(),
  createdAt: timestampSchema,
  /** When its comment was last edited. */
  editedAt: timestampSchema.optional(),
  readAt: timestampSchema.nullable(),
  isHidden: z.boolean(),
});
export type ActivityNotification = z.infer<typeof activityNotificationSchema>;
export type NotificationType = ActivityNotification['type'];

/** True for the types that stay visible to a recipient who is not in the group. */
export function isKeptWithoutMembership(type: NotificationType): boolean {
  return ['joinDeclined', 'memberRemoved', 'groupDeleted', 'postRemoved'].includes(type);
}
