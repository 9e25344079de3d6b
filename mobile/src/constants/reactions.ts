import type { ReactionType } from '@streamside/domain/reactions/reaction';

export const REACTION_EMOJI: Record<ReactionType, string> = {
  amen: '🙌',
  heart: '❤️',
  praying: '🙏',
};
