import { z } from 'zod';

import type { Post } from './post';
import { createCompositeId } from '../collections';
import { REACTION_TYPES } from '../comments/reaction';

export const NEW_POST_MAX_AGE_MS = 7 * 24 * 3_600_000;

/** For each list of a read state. firestore.rules has a copy. */
export const MAX_READ_STATE_KEYS = 300;

/** What one user has read and prayed for. A key starts with a time, so keys sort oldest first. */
export const readStateSchema = z.object({
  /** `{publishedAt}_{postId}` */
  readKeys: z.array(z.string()),
  /** `{localDate}_{postId}` */
  prayedKeys: z.array(z.string()),
});
export type ReadState = z.infer<typeof readStateSchema>;

export const EMPTY_READ_STATE: ReadState = { readKeys: [], prayedKeys: [] };

export function getReadKey({ id, publishedAt }: Pick<Post, 'id' | 'publishedAt'>): string {
  return createCompositeId(String(Math.floor(publishedAt ?? 0)), id);
}

export function getPrayedKey(localDate: string, postId: string): string {
  return createCompositeId(localDate, postId);
}

function mergeKeys(firstKeys: string[], secondKeys: string[]): string[] {
  return [...new Set([...firstKeys, ...secondKeys])].sort().slice(-MAX_READ_STATE_KEYS);
}

/** The union, without the oldest keys past the limit. The order of the arguments does not matter. */
export function mergeReadStates(first: ReadState, second: ReadState): ReadState {
  return {
    readKeys: mergeKeys(first.readKeys, second.readKeys),
    prayedKeys: mergeKeys(first.prayedKeys, second.prayedKeys),
  };
}

export interface PostReader {
  userId: string;
  readKeys: string[];
  /** `joinedAt` by group id. */
  joinTimes: ReadonlyMap<string, number>;
}

/** A full list may have dropped the key of an older post, so such a post counts as read. */
function isRead(post: Post, { userId, readKeys }: PostReader): boolean {
  const key = getReadKey(post);
  const [oldestKey = ''] = readKeys;
  return (
    readKeys.includes(key) ||
    (readKeys.length >= MAX_READ_STATE_KEYS && key < oldestKey) ||
    REACTION_TYPES.some((type) => post.reactionUserIds[type].includes(userId))
  );
}

/** True for another member's unread post of the last 7 days, from after the reader joined. */
export function isNewPost(post: Post, reader: PostReader, nowMs: number = Date.now()): boolean {
  const { publishedAt, authorId, targetGroupIds } = post;
  return (
    publishedAt !== null &&
    authorId !== reader.userId &&
    publishedAt > nowMs - NEW_POST_MAX_AGE_MS &&
    targetGroupIds.some((groupId) => publishedAt >= (reader.joinTimes.get(groupId) ?? Infinity)) &&
    !isRead(post, reader)
  );
}
