import {
  and,
  collection,
  documentId,
  limit,
  or,
  orderBy,
  query,
  startAfter,
  where,
  type QueryFilterConstraint,
} from 'firebase/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import { getSharedGroupIds } from '@streamside/domain/groups/group';
import { postSchema, type Post } from '@streamside/domain/posts/post';

import { compareNewestFirst, type FeedFilter } from './feedFilter';
import { fetchDocuments } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { createTimestamp } from '../firebase/timestamps';

export const FEED_PAGE_SIZE = 20;

// Firestore's limit on the product of `in` and `array-contains-any` values in one query.
const MAX_DISJUNCTIONS = 30;
const MIN_CHUNK_LIMIT = 4;
const SCAN_LIMIT = 100;

const feedCursorSchema = z.object({ publishedAt: z.number(), id: z.string() });
export type FeedCursor = z.infer<typeof feedCursorSchema>;

export const feedPageSchema = z.object({
  posts: z.array(postSchema),
  nextCursor: feedCursorSchema.nullable(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export interface FeedAudience {
  groupIds: string[];
  followeeIds: string[];
}

/** One condition for each query of the feed; none when the feed can have no posts. */
function createConditions(
  viewerId: string,
  filter: FeedFilter,
  { groupIds, followeeIds }: FeedAudience,
): QueryFilterConstraint[] {
  const sharedGroupIds = getSharedGroupIds(groupIds);
  const isMine = where('authorId', '==', viewerId);
  const isInMyGroups = where('targetGroupIds', 'array-contains-any', sharedGroupIds);

  if (filter.type === 'group') return [where('targetGroupIds', 'array-contains', filter.groupId)];
  if (filter.type === 'all') return [sharedGroupIds.length > 0 ? or(isInMyGroups, isMine) : isMine];
  if (filter.type === 'author' && filter.authorId === viewerId) return [isMine];
  if (sharedGroupIds.length === 0) return [];

  const authorIds = filter.type === 'author' ? [filter.authorId] : followeeIds;
  const chunkSize = Math.floor(MAX_DISJUNCTIONS / sharedGroupIds.length);
  return Array.from({ length: Math.ceil(authorIds.length / chunkSize) }, (_, chunkIndex) => {
    const offset = chunkIndex * chunkSize;
    return and(where('authorId', 'in', authorIds.slice(offset, offset + chunkSize)), isInMyGroups);
  });
}

/** `posts` are in feed order, with no gap between them. */
function createPage(posts: Post[], hasOlderPosts: boolean): FeedPage {
  const pagePosts = posts.slice(0, FEED_PAGE_SIZE);
  const hasMore = hasOlderPosts || pagePosts.length < posts.length;
  return {
    posts: pagePosts,
    nextCursor: hasMore ? feedCursorSchema.parse(pagePosts.at(-1)) : null,
  };
}

/** A chunk that reached `chunkLimit` may have more posts, so the page ends at its last one. */
function mergeChunks(chunks: Post[][], chunkLimit: number): FeedPage {
  const posts = chunks.flat().sort(compareNewestFirst);
  const [firstBoundary] = chunks
    .flatMap((chunk) => chunk[chunkLimit - 1] ?? [])
    .sort(compareNewestFirst);
  const completeCount = firstBoundary ? posts.indexOf(firstBoundary) + 1 : posts.length;
  return createPage(posts.slice(0, completeCount), firstBoundary !== undefined);
}

function fetchPosts(
  { firestore }: ServiceContext,
  condition: QueryFilterConstraint,
  cursor: FeedCursor | null,
  maxCount: number,
): Promise<Post[]> {
  return fetchDocuments(
    query(
      collection(firestore, COLLECTIONS.posts),
      and(where('status', '==', 'published'), condition),
      orderBy('publishedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(cursor ? [startAfter(createTimestamp(cursor.publishedAt), cursor.id)] : []),
      limit(maxCount),
    ),
    postSchema,
  );
}

/**
 * Filters the newest SCAN_LIMIT posts of the viewer's groups by `followeeIds`, in one query.
 * Null when followed users wrote too few of them to fill half a page.
 */
async function scanFollowingPage(
  context: ServiceContext,
  { groupIds, followeeIds }: FeedAudience,
  cursor: FeedCursor | null,
): Promise<FeedPage | null> {
  const condition = where('targetGroupIds', 'array-contains-any', getSharedGroupIds(groupIds));
  const scannedPosts = await fetchPosts(context, condition, cursor, SCAN_LIMIT);
  const posts = scannedPosts.filter(({ authorId }) => followeeIds.includes(authorId));
  const isLastScan = scannedPosts.length < SCAN_LIMIT;
  if (!isLastScan && posts.length < FEED_PAGE_SIZE / 2) return null;
  return createPage(posts, !isLastScan);
}

export async function fetchFeedPage(
  context: ServiceContext,
  filter: FeedFilter,
  audience: FeedAudience,
  cursor: FeedCursor | null,
): Promise<FeedPage> {
  const conditions = createConditions(context.userId, filter, audience);
  const chunkLimit = Math.min(
    FEED_PAGE_SIZE,
    Math.max(MIN_CHUNK_LIMIT, Math.ceil((2 * FEED_PAGE_SIZE) / conditions.length)),
  );
  // Only the Following feed has enough conditions for a scan to be cheaper.
  if (conditions.length * chunkLimit > SCAN_LIMIT) {
    const page = await scanFollowingPage(context, audience, cursor);
    if (page) return page;
  }
  const chunks = await Promise.all(
    conditions.map((condition) => fetchPosts(context, condition, cursor, chunkLimit)),
  );
  return mergeChunks(chunks, chunkLimit);
}
