import { z } from 'zod';

import { createTextSchema, nameSchema, timestampSchema } from '../fields';
import { LIMITS } from '../limits';
import { groupNoticeSchema } from '../schedules/groupNotice';

export const groupSchema = z.object({
  id: z.string(),
  name: nameSchema,
  churchName: nameSchema,
  description: z.string(),
  isPersonal: z.boolean(),
  /** False when the group is left out of search, so that only its invite code admits people. */
  isListed: z.boolean().default(true),
  ownerId: z.string(),
  /** In order of joining. */
  memberIds: z.array(z.string()),
  leaderIds: z.array(z.string()),
  /** The items that several members reported (moderation/hiddenItems.ts). */
  hiddenItemKeys: z.array(z.string()).optional(),
  /** When a member last changed their name, church or photo. */
  profilesChangedAt: timestampSchema.optional(),
  notice: groupNoticeSchema.nullable().default(null),
  /** The version of each month (`yyyy-MM`) that the group's reading schedule has. */
  scheduleVersions: z.record(z.string(), z.number()).default({}),
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type Group = z.infer<typeof groupSchema>;

export const groupInputSchema = z.strictObject({
  name: createTextSchema(LIMITS.groupNameMinLength, LIMITS.groupNameLength),
  churchName: createTextSchema(0, LIMITS.churchNameLength),
  description: createTextSchema(0, LIMITS.groupDescriptionLength),
});
export type GroupInput = z.infer<typeof groupInputSchema>;

export const membershipSchema = z.object({
  groupId: z.string(),
  userId: z.string(),
  role: z.enum(['leader', 'member']),
  joinMethod: z.enum(['creation', 'inviteCode', 'joinRequest']),
  joinedAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const joinRequestSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  userId: z.string(),
  status: z.enum(['pending', 'approved', 'rejected', 'cancelled']),
  createdAt: timestampSchema,
  decidedBy: z.string().nullable(),
  rejectedAt: timestampSchema.nullish(),
  /** For the leaders. It is erased once the request is no longer pending. */
  introduction: z.string().default(''),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const groupInviteSchema = z.object({
  inviteCode: z.string(),
  removedUserIds: z.array(z.string()),
});

export const accessListSchema = z.object({ groupIds: z.array(z.string()) });

const PERSONAL_SPACE_PREFIX = 'personal_';

export function getPersonalSpaceId(userId: string): string {
  return `${PERSONAL_SPACE_PREFIX}${userId}`;
}

export function isPersonalSpaceId(groupId: string): boolean {
  return groupId.startsWith(PERSONAL_SPACE_PREFIX);
}

export function getSharedGroupIds(groupIds: string[]): string[] {
  return groupIds.filter((groupId) => !isPersonalSpaceId(groupId));
}

export function isLastLeader({ leaderIds }: Pick<Group, 'leaderIds'>, userId: string): boolean {
  return leaderIds.length === 1 && leaderIds[0] === userId;
}
