import type { PostTopic } from '@streamside/domain/posts/postContent';
import type { HighlightColor } from '@streamside/domain/scripture/highlight';

/** Highlights reuse the four tints of the post topics. */
export const HIGHLIGHT_TINT_NAMES: Record<HighlightColor, PostTopic> = {
  yellow: 'thanks',
  green: 'grace',
  purple: 'meditation',
  red: 'prayer',
};
