import type { Post, PostRecord } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';
import { createRecords, type Records } from '@streamside/domain/records';

import { compareNewestFirst } from './feedFilter';
import { findPendingChange, type PendingChange, type QueuedPostWrite } from './pendingChanges';

/** The user's posts with their queued text. A post keeps its audience for as long as that can read it. */
export interface OwnPosts {
  /** Null for a deleted post. */
  postsById: Records<Post | null>;
  /** In feed order. */
  publishedPosts: Post[];
  /** Newest first. */
  drafts: Post[];
  /** By post id. Every label and toast about an unsent change reads it. */
  pendingChanges: ReadonlyMap<string, PendingChange>;
}

interface PostSources {
  /** With the post queue applied. */
  recordsById: Records<Post | null>;
  storedRecords: Records<PostRecord>;
  writes: Records<QueuedPostWrite>;
  privacyWrites: Records<{ writeId: string }>;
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
  { recordsById, storedRecords, writes, privacyWrites }: PostSources,
  previous?: OwnPosts,
): OwnPosts {
  const postsById = createRecords(recordsById);
  const pendingChanges = new Map<string, PendingChange>();
  for (const postId of [...Object.keys(writes), ...Object.keys(privacyWrites)]) {
    const stored = storedRecords[postId];
    const change = findPendingChange(stored, writes[postId], privacyWrites[postId]);
    if (!change) continue;
    pendingChanges.set(postId, change);
    if (stored?.status === 'published' && !isPrivatePost(stored) && change.type !== 'edit') {
      postsById[postId] = {
        ...(postsById[postId] ?? stored),
        targetGroupIds: stored.targetGroupIds,
      };
    }
  }
  const posts = Object.values(postsById).filter((post) => post !== null);
  return {
    postsById,
    publishedPosts: selectPosts(posts, 'published', previous?.publishedPosts),
    drafts: selectPosts(posts, 'draft', previous?.drafts),
    pendingChanges,
  };
}
