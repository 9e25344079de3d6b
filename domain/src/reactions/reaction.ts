import { z } from 'zod';

export const REACTION_TYPES = ['amen', 'heart', 'praying'] as const;
export const reactionTypeSchema = z.enum(REACTION_TYPES);
export type ReactionType = z.infer<typeof reactionTypeSchema>;

const userIdsSchema = z.array(z.string()).default([]);

export const reactionUserIdsSchema = z.object({
  amen: userIdsSchema,
  heart: userIdsSchema,
  praying: userIdsSchema,
});
