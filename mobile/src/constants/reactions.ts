import type { ReactionType } from '@streamside/domain/comments/reaction';

export const REACTION_EMOJI: Record<ReactionType, string> = {
  amen: '🙌',
  heart: '❤️',
  praying: '🙏',
};
