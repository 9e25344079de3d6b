import { z } from 'zod';

import { groupInputSchema } from './group';
import { directoryEntrySchema } from './groupDirectory';
import { defineCallable, emptyOutputSchema } from '../callable';
import { createTextSchema, idSchema } from '../fields';
import { LIMITS, LONG_REQUEST_TIMEOUT_MS } from '../limits';

const groupTargetSchema = z.strictObject({ groupId: idSchema });
export type GroupTarget = z.infer<typeof groupTargetSchema>;

const memberTargetSchema = groupTargetSchema.extend({ userId: idSchema });
export type MemberTarget = z.infer<typeof memberTargetSchema>;

const inviteInputSchema = z.strictObject({ inviteCode: z.string().max(2000) });

const joinResultSchema = z.object({
  groupId: z.string(),
  joinStatus: z.enum(['joined', 'alreadyMember', 'requested']),
});
export type JoinResult = z.infer<typeof joinResultSchema>;

const newGroupSchema = groupInputSchema.extend({
  churchName: groupInputSchema.shape.churchName.default(''),
  description: groupInputSchema.shape.description.default(''),
  isListed: z.boolean().optional(),
  requestId: idSchema.optional(),
});
export type NewGroup = z.infer<typeof newGroupSchema>;

/** Calls by one user with the same `requestId` create one group. */
export const createGroupContract = defineCallable(
  'createGroup',
  newGroupSchema,
  z.object({ groupId: z.string() }),
);

/** A field that is left out keeps its stored value, so two leaders can edit at once. */
export const updateGroupContract = defineCallable(
  'updateGroup',
  groupInputSchema.extend({ isListed: z.boolean() }).partial().extend(groupTargetSchema.shape),
  emptyOutputSchema,
);
export type GroupUpdate = z.infer<typeof updateGroupContract.inputSchema>;

export const deleteGroupContract = defineCallable(
  'deleteGroup',
  groupTargetSchema,
  emptyOutputSchema,
  LONG_REQUEST_TIMEOUT_MS,
);

export const previewInviteContract = defineCallable(
  'previewInvite',
  inviteInputSchema,
  directoryEntrySchema,
);

export const joinGroupByCodeContract = defineCallable(
  'joinGroupByCode',
  inviteInputSchema,
  joinResultSchema,
);

export const regenerateInviteCodeContract = defineCallable(
  'regenerateInviteCode',
  groupTargetSchema,
  z.object({ inviteCode: z.string() }),
);

export const createJoinRequestContract = defineCallable(
  'createJoinRequest',
  groupTargetSchema.extend({
    introduction: createTextSchema(0, LIMITS.introductionLength).optional(),
  }),
  emptyOutputSchema,
);
export type NewJoinRequest = z.infer<typeof createJoinRequestContract.inputSchema>;

export const cancelJoinRequestContract = defineCallable(
  'cancelJoinRequest',
  groupTargetSchema,
  emptyOutputSchema,
);

export const decideJoinRequestContract = defineCallable(
  'decideJoinRequest',
  memberTargetSchema.extend({ decision: z.enum(['approved', 'rejected']) }),
  emptyOutputSchema,
);
export type JoinRequestDecision = z.infer<typeof decideJoinRequestContract.inputSchema>;

export const leaveGroupContract = defineCallable(
  'leaveGroup',
  groupTargetSchema,
  emptyOutputSchema,
);

export const removeMemberContract = defineCallable(
  'removeMember',
  memberTargetSchema,
  emptyOutputSchema,
);

export const promoteMemberContract = defineCallable(
  'promoteMember',
  memberTargetSchema,
  emptyOutputSchema,
);

/** `userId` is the caller or another leader. */
export const demoteLeaderContract = defineCallable(
  'demoteLeader',
  memberTargetSchema,
  emptyOutputSchema,
);
