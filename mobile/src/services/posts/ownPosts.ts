import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import type { Post } from '@streamside/domain/posts/post';
import { createRecords, type Records } from '@streamside/domain/records';

import { compareNewestFirst } from './feedFilter';

/** The user's posts as they will be once the queues are sent. */
export interface OwnPosts {
  /** Null for a deleted post. */
  postsById: Records<Post | null>;
  /** In feed order. */
  publishedPosts: Post[];
  /** Newest first. */
  drafts: Post[];
  /** The posts with a change that is waiting to be sent. */
  queuedPostIds: ReadonlySet<string>;
}

/** Returns `previousPosts` when they are unchanged, so that an autosave recomputes no list. */
function selectPosts(posts: Post[], status: Post['status'], previousPosts: Post[] = []): Post[] {
  const selectedPosts = new Set(posts.filter((post) => post.status === status));
  const isUnchanged =
    selectedPosts.size === previousPosts.length &&
    previousPosts.every((post) => selectedPosts.has(post));
  return isUnchanged ? previousPosts : [...selectedPosts].sort(compareNewestFirst);
}

export function computeOwnPosts(
  recordsById: Records<Post | null>,
  queuedIds: string[],
  queuedPrivateIds: string[],
  previous?: OwnPosts,
): OwnPosts {
  const postsById = createRecords(recordsById);
  for (const postId of queuedPrivateIds) {
    const post = postsById[postId];
    if (post) postsById[postId] = { ...post, targetGroupIds: [getPersonalSpaceId(post.authorId)] };
  }
  const posts = Object.values(postsById).filter((post) => post !== null);
  return {
    postsById,
    publishedPosts: selectPosts(posts, 'published', previous?.publishedPosts),
    drafts: selectPosts(posts, 'draft', previous?.drafts),
    queuedPostIds: new Set([...queuedIds, ...queuedPrivateIds]),
  };
}
