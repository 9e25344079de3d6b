import { getPostPath } from '@streamside/domain/photos/photoKeys';

import { isPermissionDenied } from '@/services/firebase/errors';
import { evictCachedPhotos } from '@/services/photos/stagedPhotos';
import { getPostQueryKey, updateCachedPost } from '@/services/posts/postCache';
import { fetchReadablePost } from '@/services/posts/postDocuments';

import type { StoreContext } from '../core/storeContext';

/** Removes a post that the user can no longer read, with its comments and photos, from every cache. */
export function evictPost(context: StoreContext, postId: string): void {
  context.evictStoredQueries(postId);
  updateCachedPost(context.queryClient, postId, () => null);
  context.evictQueries([...getPostQueryKey(postId), 'comments']);
  void evictCachedPhotos(context, getPostPath(postId));
}

/**
 * Runs a write under a post. A refusal has other causes too, such as a block, so the post is read
 * again, and evicted only if that fails as well. Rejects with the write's error either way.
 */
export async function writeUnderPost<Result>(
  context: StoreContext,
  postId: string,
  write: Promise<Result>,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    if (isPermissionDenied(error)) {
      const post = await fetchReadablePost(context, postId).catch(() => undefined);
      if (post === null && !context.isDisposed()) evictPost(context, postId);
    }
    throw error;
  }
}
