import { createItemKey } from '@streamside/domain/moderation/hiddenItems';
import type { Post } from '@streamside/domain/posts/post';
import { canViewPost } from '@streamside/domain/posts/postTargets';

import { reconcilePost } from './mergeOwnPosts';

export type PostStatus =
  | { status: 'available'; post: Post }
  /** `unavailable`: it is deleted, or no longer visible to the viewer. `hidden`: by reports or a block. */
  | { status: 'loading' | 'unavailable' | 'hidden'; post?: undefined };

interface PostSources {
  /** The server's version, as last seen. Null when it is absent or denied. */
  fetchedPost: Post | null | undefined;
  /** The viewer's own copy, with queued changes. Null when deleted. */
  ownPost: Post | null | undefined;
  isQueued: boolean;
  viewerId: string;
  /** Undefined until known. */
  viewerGroupIds: string[] | undefined;
  isAuthorBlocked: boolean;
  hiddenItemKeys: string[];
}

function selectPost(sources: PostSources): Post | null | undefined {
  const { fetchedPost, ownPost, isQueued, viewerId, viewerGroupIds } = sources;
  if (ownPost?.status === 'draft') return null;
  if (!fetchedPost) return fetchedPost === null && !isQueued ? null : ownPost;
  if (fetchedPost.authorId === viewerId) return reconcilePost(fetchedPost, ownPost, isQueued);
  const isVisible = !viewerGroupIds || canViewPost(fetchedPost, viewerId, viewerGroupIds);
  return isVisible ? fetchedPost : null;
}

export function selectPostStatus(sources: PostSources): PostStatus {
  const post = selectPost(sources);
  if (!post) return { status: post === null ? 'unavailable' : 'loading' };
  const isHidden =
    sources.isAuthorBlocked ||
    sources.hiddenItemKeys.includes(createItemKey(post.authorId, post.id));
  return isHidden ? { status: 'hidden' } : { status: 'available', post };
}
