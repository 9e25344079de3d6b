import {
  and,
  collection,
  documentId,
  or,
  orderBy,
  query,
  startAfter,
  where,
  type QueryFilterConstraint,
} from 'firebase/firestore';
import { z } from 'zod';

import { splitIntoChunks } from '@streamside/domain/chunks';
import { COLLECTIONS } from '@streamside/domain/collections';
import { getSharedGroupIds } from '@streamside/domain/groups/group';
import { postSchema, type Post } from '@streamside/domain/posts/post';

import { compareNewestFirst, type FeedFilter } from './feedFilter';
import { fetchPage } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { createTimestamp } from '../firebase/timestamps';

export const FEED_PAGE_SIZE = 12;

// Firestore's limit on the product of `in` and `array-contains-any` values in one query.
const MAX_DISJUNCTIONS = 30;
const MAX_QUERIES_PER_PAGE = 10;

// For a query that also matches authors who are not followed.
const UNFILTERED_QUERY_LIMIT = 50;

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

interface FeedPlan {
  /** One for each query; none when the feed can have no posts. */
  conditions: QueryFilterConstraint[];
  queryLimit: number;
}

/** Filters by author on the server as far as MAX_QUERIES_PER_PAGE allows. */
function planFeed(
  viewerId: string,
  filter: FeedFilter,
  { groupIds, followeeIds }: FeedAudience,
): FeedPlan {
  const createPlan = (...conditions: QueryFilterConstraint[]): FeedPlan => ({
    conditions,
    queryLimit: Math.min(FEED_PAGE_SIZE, Math.ceil((2 * FEED_PAGE_SIZE) / conditions.length)),
  });
  const sharedGroupIds = getSharedGroupIds(groupIds);
  const isMine = where('authorId', '==', viewerId);
  const isInMyGroups = where('targetGroupIds', 'array-contains-any', sharedGroupIds);

  if (filter.type === 'group') {
    const isInGroup = where('targetGroupIds', 'array-contains', filter.groupId);
    return createPlan(
      filter.localDate ? and(isInGroup, where('localDate', '==', filter.localDate)) : isInGroup,
    );
  }
  if (filter.type === 'all')
    return createPlan(sharedGroupIds.length > 0 ? or(isInMyGroups, isMine) : isMine);
  if (filter.type === 'author' && filter.authorId === viewerId) return createPlan(isMine);
  if (sharedGroupIds.length === 0) return createPlan();

  const authorIds = filter.type === 'author' ? [filter.authorId] : followeeIds;
  const chunks = splitIntoChunks(authorIds, Math.floor(MAX_DISJUNCTIONS / sharedGroupIds.length));
  return chunks.length > MAX_QUERIES_PER_PAGE
    ? { conditions: [isInMyGroups], queryLimit: UNFILTERED_QUERY_LIMIT }
    : createPlan(...chunks.map((ids) => and(where('authorId', 'in', ids), isInMyGroups)));
}

/** A result that reached `queryLimit` may have more posts, so the page ends at its last one. */
function mergeResults(results: Post[][], queryLimit: number): FeedPage {
  const posts = results.flat().sort(compareNewestFirst);
  const [boundary] = results
    .flatMap((result) => result[queryLimit - 1] ?? [])
    .sort(compareNewestFirst);
  if (!boundary) return { posts, nextCursor: null };
  return {
    posts: posts.slice(0, posts.indexOf(boundary) + 1),
    nextCursor: feedCursorSchema.parse(boundary),
  };
}

function fetchPosts(
  { firestore }: ServiceContext,
  condition: QueryFilterConstraint,
  cursor: FeedCursor | null,
  maxCount: number,
): Promise<Post[]> {
  return fetchPage(
    query(
      collection(firestore, COLLECTIONS.posts),
      and(where('status', '==', 'published'), condition),
      orderBy('publishedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(cursor ? [startAfter(createTimestamp(cursor.publishedAt), cursor.id)] : []),
    ),
    postSchema,
    maxCount,
  );
}

/** Repeats the queries until half a page is filled. A page can be empty and have a `nextCursor`. */
export async function fetchFeedPage(
  context: ServiceContext,
  filter: FeedFilter,
  audience: FeedAudience,
  cursor: FeedCursor | null,
): Promise<FeedPage> {
  const { conditions, queryLimit } = planFeed(context.userId, filter, audience);
  const isListed = ({ authorId }: Post): boolean =>
    filter.type !== 'following' || audience.followeeIds.includes(authorId);

  let page: FeedPage = { posts: [], nextCursor: cursor };
  let queryCount = 0;
  do {
    const results = await Promise.all(
      conditions.map((condition) => fetchPosts(context, condition, page.nextCursor, queryLimit)),
    );
    const { posts, nextCursor } = mergeResults(results, queryLimit);
    page = { posts: [...page.posts, ...posts.filter(isListed)], nextCursor };
    queryCount += conditions.length;
  } while (
    page.nextCursor &&
    page.posts.length < FEED_PAGE_SIZE / 2 &&
    queryCount + conditions.length <= MAX_QUERIES_PER_PAGE
  );
  return page;
}

/** The first page of the All feed. It starts with `leadingPosts`, and reads only the rest. */
export async function completeFirstPage(
  context: ServiceContext,
  audience: FeedAudience,
  leadingPosts: Post[],
): Promise<FeedPage> {
  const posts = leadingPosts.slice(0, FEED_PAGE_SIZE);
  const missingCount = FEED_PAGE_SIZE - posts.length;
  const { conditions } = planFeed(context.userId, { type: 'all' }, audience);
  const cursor = feedCursorSchema.nullable().parse(posts.at(-1) ?? null);
  if (missingCount > 0) {
    // The All feed has one condition.
    for (const condition of conditions)
      posts.push(...(await fetchPosts(context, condition, cursor, missingCount)));
  }
  return mergeResults([posts], FEED_PAGE_SIZE);
}
