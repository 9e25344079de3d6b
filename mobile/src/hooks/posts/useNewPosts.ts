import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Post } from '@streamside/domain/posts/post';
import { isNewPost } from '@streamside/domain/posts/readState';

import { useSession } from '../core/appContexts';
import { useIsScreenVisible } from '../core/useIsScreenVisible';
import type { LoadState } from '../core/useLiveQuery';
import { useVisibleItems } from '../moderation/useVisibility';

/** Returns a predicate, whose identity changes with the read state. */
export function useIsNewPost(): (post: Post) => boolean {
  const reader = useStore(useSession().newPosts.reader);
  return useCallback((post) => reader !== undefined && isNewPost(post, reader), [reader]);
}

interface NewPosts extends LoadState {
  /** Oldest first. */
  posts: Post[];
  isLoaded: boolean;
}

export function useNewPosts(): NewPosts {
  const { newPosts } = useSession();
  const { data, error } = useStore(newPosts.latestPosts);
  const isNew = useIsNewPost();
  const posts = useVisibleItems(
    useMemo(() => (data ?? []).filter(isNew).reverse(), [data, isNew]),
    'authorId',
  );
  return { posts, isLoaded: data !== undefined, error, retry: newPosts.retry };
}

/** The post counts as read once the calling component shows it on a visible screen. */
export function useMarkPostAsSeen(post: Post): void {
  const { newPosts } = useSession();
  const isNew = useIsNewPost()(post);
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isNew && isVisible) newPosts.markAsRead(post);
  }, [isNew, isVisible, newPosts, post]);
}
