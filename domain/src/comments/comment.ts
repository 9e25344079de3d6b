import { z } from 'zod';

import { timestampSchema } from '../fields';

export const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  parentCommentId: z.string().nullable(),
  /** The user whom a reply answers. A reply without it answers its parent's writer. */
  addresseeId: z.string().optional(),
  body: z.string(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
});
export type Comment = z.infer<typeof commentSchema>;
