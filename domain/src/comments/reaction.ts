import { z } from 'zod';

import { timestampSchema } from '../fields';

export const REACTION_TYPES = ['amen', 'heart', 'praying'] as const;
export const reactionTypeSchema = z.enum(REACTION_TYPES);
export type ReactionType = z.infer<typeof reactionTypeSchema>;

const userIdsSchema = z.array(z.string()).default([]);

export const reactionUserIdsSchema = z.object({
  amen: userIdsSchema,
  heart: userIdsSchema,
  praying: userIdsSchema,
});
export type ReactionUserIds = z.infer<typeof reactionUserIdsSchema>;

export const reactionSchema = z.object({
  userId: z.string(),
  type: reactionTypeSchema,
  createdAt: timestampSchema,
});
export type Reaction = z.infer<typeof reactionSchema>;

/** One user's latest choice for each type. A type that is absent has no choice. */
export type ReactionChoices = Partial<Record<ReactionType, boolean>>;

/** Adds `userId` to, or removes it from, each type that has a choice. */
export function applyReactionChoices(
  reactionUserIds: ReactionUserIds,
  userId: string,
  choices: ReactionChoices,
): ReactionUserIds {
  const result = { ...reactionUserIds };
  for (const type of REACTION_TYPES) {
    const isSelected = choices[type];
    if (isSelected === undefined || isSelected === result[type].includes(userId)) continue;
    result[type] = isSelected
      ? [...result[type], userId]
      : result[type].filter((id) => id !== userId);
  }
  return result;
}

/** Everyone who reacted, once each, with `viewerId` first. */
export function listReactorIds(reactionUserIds: ReactionUserIds, viewerId: string): string[] {
  const userIds = new Set(REACTION_TYPES.flatMap((type) => reactionUserIds[type]));
  return userIds.delete(viewerId) ? [viewerId, ...userIds] : [...userIds];
}
