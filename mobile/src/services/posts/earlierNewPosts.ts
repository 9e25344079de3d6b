import { query, where } from 'firebase/firestore';

import { postSchema, type Post } from '@streamside/domain/posts/post';
import { isNewPost, type PostReader } from '@streamside/domain/posts/readState';

import { compareNewestFirst } from './feedFilter';
import { createLatestPostsQuery } from './groupPosts';
import { fetchPage } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { createTimestamp } from '../firebase/timestamps';

/** Only the newest posts are listened to, which bounds the reads of each start. */
export const LIVE_POST_COUNT = 30;

/** It bounds the cache and the reads of a member who never catches up. */
export const MAX_NEW_POST_COUNT = 200;

interface EarlierPostsRequest {
  reader: PostReader;
  /** No post before this time is new. */
  startTime: number;
  /** The listener's snapshot, newest first. */
  livePosts: Post[];
  /** The previous `livePosts` and the new posts before them, newest first. */
  cachedPosts: Post[];
}

/** The new posts that are older than `livePosts`, newest first. Each is read from the server once. */
export async function fetchEarlierNewPosts(
  context: ServiceContext,
  { reader, startTime, livePosts, cachedPosts }: EarlierPostsRequest,
): Promise<Post[]> {
  const lastLivePost = livePosts[LIVE_POST_COUNT - 1];
  if (!lastLivePost?.publishedAt) return [];
  const isEarlierNewPost = (post: Post): boolean =>
    compareNewestFirst(post, lastLivePost) > 0 && isNewPost(post, reader);

  const keptPosts = cachedPosts.filter(isEarlierNewPost).slice(0, MAX_NEW_POST_COUNT);
  const gapStartTime = Math.max(startTime, cachedPosts[0]?.publishedAt ?? 0);
  const remainingCount = MAX_NEW_POST_COUNT - keptPosts.length;
  if (lastLivePost.publishedAt <= gapStartTime || remainingCount <= 0) return keptPosts;

  const gapQuery = query(
    createLatestPostsQuery(context, [...reader.joinTimes.keys()], gapStartTime),
    where('publishedAt', '<=', createTimestamp(lastLivePost.publishedAt)),
  );
  const gapPosts = await fetchPage(gapQuery, postSchema, remainingCount);
  const keptIds = new Set(keptPosts.map(({ id }) => id));
  return [
    ...gapPosts.filter((post) => isEarlierNewPost(post) && !keptIds.has(post.id)),
    ...keptPosts,
  ];
}
