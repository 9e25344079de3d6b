import { useStore } from 'zustand';
import type { OwnPosts } from '@/services/posts/ownPosts';
import { useSession } from '../core/appContexts';
import { useIsOnline } from '../core/useIsOnline';

export function useOwnPosts<Selection>(select: (ownPosts: OwnPosts) => Selection): Selection {
  return useStore(useSession().posts.ownPosts, select);
}

export type QueuedState = 'offline' | 'sending' | 'failing';

/** Null when no change to the post is waiting to be sent. */
export function useQueuedState(postId: string): QueuedState | null {
  const { queue } = useSession().posts;
  const isOnline = useIsOnline();
  const isQueued = useOwnPosts(({ queuedPostIds }) => queuedPostIds.has(postId));
  const hasFailed = useStore(queue.failureCounts, (counts) => postId in counts);
  if (!isQueued) return null;
  if (!isOnline) return 'offline';
  return hasFailed ? 'failing' : 'sending';
}
