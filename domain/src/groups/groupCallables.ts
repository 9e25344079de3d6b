import { z } from 'zod';

import { defineCallable } from '../callable';
import { groupInputSchema } from './group';

export const createGroupContract = defineCallable(
  'createGroup',
  groupInputSchema,
  z.object({ groupId: z.string() }),
);

export const joinGroupByCodeContract = defineCallable(
  'joinGroupByCode',
  z.strictObject({ inviteCode: z.string().max(2000) }),
  z.object({ groupId: z.string(), joinStatus: z.enum(['joined', 'alreadyMember', 'requested']) }),
);
