import { z } from 'zod';

import { nameSchema, timestampSchema } from '../fields';
import { photoSchema } from '../photos/photo';

export const profileSchema = z.object({
  id: z.string(),
  displayName: nameSchema,
  churchName: nameSchema,
  avatar: photoSchema.nullable(),
  followerCount: z.number(),
  followingCount: z.number(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export type ProfileInput = Pick<Profile, 'displayName' | 'churchName'>;
