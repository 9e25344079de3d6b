import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import { postSchema, type Post, type PostRecord } from '@streamside/domain/posts/post';
import { restrictTargets } from '@streamside/domain/posts/postTargets';

import { compareNewestFirst } from '@/services/posts/feedFilter';

import type { PostWrite } from './postWrites';
import type { Records } from '../core/recordStore';
import type { QueuedWrite } from '../core/writeQueue';

/** The user's posts as they will be once the queue is sent. */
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

function applyWrite(
  authorId: string,
  stored: PostRecord | undefined,
  { documentId, writeId, payload }: QueuedWrite<PostWrite>,
): Post | null {
  const { fields, baseRevision } = payload;
  if (!fields) return null;
  if (stored?.status === 'published') {
    const targetGroupIds = restrictTargets(fields.targetGroupIds, stored.targetGroupIds, authorId);
    return { ...stored, ...fields, targetGroupIds, revision: baseRevision };
  }
  return postSchema.parse({
    ...fields,
    id: documentId,
    authorId,
    publishedAt: null,
    revision: baseRevision,
    writeId,
    deviceId: '',
    updatedAt: fields.createdAt,
  });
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
  authorId: string,
  storedRecords: Records<PostRecord>,
  queuedWrites: Records<QueuedWrite<PostWrite>>,
  queuedPrivateIds: string[],
  previous?: OwnPosts,
): OwnPosts {
  const postsById: Record<string, Post | null> = {};
  for (const record of Object.values(storedRecords)) {
    postsById[record.id] = record.status === 'deleted' ? null : record;
  }
  for (const write of Object.values(queuedWrites)) {
    postsById[write.documentId] = applyWrite(authorId, storedRecords[write.documentId], write);
  }
  for (const postId of queuedPrivateIds) {
    const post = postsById[postId];
    if (post) postsById[postId] = { ...post, targetGroupIds: [getPersonalSpaceId(authorId)] };
  }

  const posts = Object.values(postsById).filter((post) => post !== null);
  return {
    postsById,
    publishedPosts: selectPosts(posts, 'published', previous?.publishedPosts),
    drafts: selectPosts(posts, 'draft', previous?.drafts),
    queuedPostIds: new Set([...Object.keys(queuedWrites), ...queuedPrivateIds]),
  };
}
