import { z } from 'zod';

import { groupInputSchema } from './group';
import { directoryEntrySchema } from './groupDirectory';
import { defineCallable, emptyOutputSchema } from '../callable';
import { idSchema } from '../fields';
import { LONG_REQUEST_TIMEOUT_MS } from '../limits';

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

/** Calls by one user with the same `requestId` create one group. */
export const createGroupContract = defineCallable(
  'createGroup',
  groupInputSchema.extend({ requestId: idSchema.optional() }),
  z.object({ groupId: z.string() }),
);

export const updateGroupContract = defineCallable(
  'updateGroup',
  groupInputSchema.extend(groupTargetSchema.shape),
  emptyOutputSchema,
);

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
  groupTargetSchema,
  emptyOutputSchema,
);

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
