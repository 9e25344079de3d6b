import type { ReactElement } from 'react';

import type { Post } from '@streamside/domain/posts/post';

import { useIsNarrowerThan } from '@/hooks/core/useTextScale';

import { ReactionBar } from './ReactionBar';

// In a narrower window, the reactions' names would take a second line.
const MIN_NAMED_REACTIONS_WIDTH = 340;

/** The reactions under a whole post, with their names where those fit in one row. */
export function WideReactionBar({ post }: { post: Post }): ReactElement {
  const isNarrow = useIsNarrowerThan(MIN_NAMED_REACTIONS_WIDTH);
  return <ReactionBar post={post} size={isNarrow ? 'small' : 'large'} />;
}
