import { useStore } from 'zustand';

import type { OwnPosts } from '@/services/posts/ownPosts';
import type { PendingChange } from '@/services/posts/pendingChanges';

import { useSession } from '../core/appContexts';
import { useIsOnline } from '../core/useIsOnline';

export function useOwnPosts<Selection>(select: (ownPosts: OwnPosts) => Selection): Selection {
  return useStore(useSession().posts.ownPosts, select);
}

/** The key, under `posts.queued`, of the label of a pending change. */
export type QueuedState =
  | `${PendingChange['type']}.${'offline' | 'sending'}`
  | 'failing'
  | 'limited'
  | 'limitedWhileShared';

export function usePendingChangeType(postId: string): PendingChange['type'] | undefined {
  return useOwnPosts(({ pendingChanges }) => pendingChanges.get(postId)?.type);
}

/** Null when no change to the post is waiting to be sent. */
export function useQueuedState(postId: string): QueuedState | null {
  const { queue, privacyQueue } = useSession().posts;
  const isOnline = useIsOnline();
  const type = usePendingChangeType(postId);
  const hasWriteFailed = useStore(queue.failureCounts, (counts) => postId in counts);
  const hasPrivacyFailed = useStore(privacyQueue.failureCounts, (counts) => postId in counts);
  const isDeferred = useStore(queue.deferredIds, (ids) => postId in ids);
  if (!type) return null;
  const isStillShared = type !== 'post' && type !== 'edit';
  if (isDeferred) return isStillShared ? 'limitedWhileShared' : 'limited';
  if (!isOnline) return `${type}.offline`;
  if (!hasWriteFailed && !hasPrivacyFailed) return `${type}.sending`;
  return isStillShared ? `${type}.offline` : 'failing';
}
