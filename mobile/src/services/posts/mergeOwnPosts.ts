import type { Post } from '@streamside/domain/posts/post';

import { compareNewestFirst, matchesFeedFilter, type FeedFilter } from './feedFilter';
import { FEED_PAGE_SIZE, type FeedPage } from './feedPages';
import type { OwnPosts } from './ownPosts';

/**
 * Combines a fetched post with the author's own copy (null when deleted). The newer text wins;
 * the counts come from the fetched post, since a reaction or comment does not change `updatedAt`.
 */
export function reconcilePost(
  fetchedPost: Post,
  ownPost: Post | null | undefined,
  isQueued: boolean,
): Post | null {
  if (ownPost === null) return null;
  if (!ownPost || (!isQueued && ownPost.updatedAt <= fetchedPost.updatedAt)) return fetchedPost;
  const { reactionUserIds, commentCount } = fetchedPost;
  return { ...ownPost, reactionUserIds, commentCount };
}

/** Applies the viewer's own new, edited and deleted posts to the fetched pages of a feed. */
export function mergeOwnPosts(
  pages: FeedPage[],
  filter: FeedFilter,
  { postsById, publishedPosts, pendingChanges }: OwnPosts,
): Post[] {
  const fetchedPosts = pages.flatMap((page) => page.posts);
  const fetchedIds = new Set(fetchedPosts.map((post) => post.id));
  const currentPosts = fetchedPosts.flatMap((fetchedPost) => {
    const { id } = fetchedPost;
    const post = reconcilePost(fetchedPost, postsById[id], pendingChanges.has(id));
    return post && (post === fetchedPost || matchesFeedFilter(filter, post)) ? post : [];
  });

  // An own post older than the last page waits for its page, so that no gap opens above it.
  const cursor = pages.at(-1)?.nextCursor;
  const missingPosts: Post[] = [];
  for (const post of publishedPosts) {
    const isBeyondPages = cursor && (post.publishedAt ?? Infinity) < cursor.publishedAt;
    if (isBeyondPages || (pages.length === 0 && missingPosts.length === FEED_PAGE_SIZE)) break;
    if (!fetchedIds.has(post.id) && matchesFeedFilter(filter, post)) missingPosts.push(post);
  }
  return missingPosts.length === 0
    ? currentPosts
    : [...missingPosts, ...currentPosts].sort(compareNewestFirst);
}
