import { findCachedPost } from '@/services/posts/postCache';

import type { StoreContext } from '../core/storeContext';
import { createLivePostSource } from '../posts/livePost';
import type { PostStore } from '../posts/postStore';

// Longer than a cold start of the trigger that recounts.
const RECOUNT_TIMEOUT_MS = 30_000;

/**
 * Runs a write that changes the post's `commentCount` by `delta`. The server owns the count and
 * updates it later, so the post's listener stays open for the recount, also after its screen has
 * closed. Until then, the cached copies hold the expected count.
 */
export async function writeCountedChange(
  context: StoreContext,
  posts: PostStore,
  { postId, delta }: { postId: string; delta: number },
  sendWrite: () => Promise<unknown>,
): Promise<void> {
  const livePost = context.getLiveQuery(createLivePostSource(context, posts, postId));
  const previousPost = livePost.getData() ?? findCachedPost(context.queryClient, postId);
  const stopListener = livePost.start();
  try {
    await sendWrite();
    if (context.isDisposed()) return;
    // The recount can arrive before the write's acknowledgement.
    posts.updateCachedPost(postId, (post) =>
      post.commentCount === previousPost?.commentCount
        ? { ...post, commentCount: Math.max(0, post.commentCount + delta) }
        : post,
    );
  } finally {
    if (!context.isDisposed()) {
      const timer = setTimeout(stopListener, RECOUNT_TIMEOUT_MS);
      context.onDispose(() => clearTimeout(timer));
    }
  }
}
