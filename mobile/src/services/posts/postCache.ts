import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { postSchema, type Post } from '@streamside/domain/posts/post';

import type { FeedFilter } from './feedFilter';
import type { FeedPage } from './feedPages';

export const FEEDS_QUERY_KEY = ['feed'];
export const POSTS_QUERY_KEY = ['post'];
/** The prefix of every query whose data is an array of posts. */
export const POST_LISTS_QUERY_KEY = ['post-list'];
export const postListSchema = z.array(postSchema);

export function getFeedQueryKey(filter: FeedFilter): QueryKey {
  return [...FEEDS_QUERY_KEY, filter];
}

/** Data that needs read access to the post (its comments) is cached under this prefix too. */
export function getPostQueryKey(postId: string): QueryKey {
  return [...POSTS_QUERY_KEY, postId];
}

function getCachedFeeds(queryClient: QueryClient): [QueryKey, InfiniteData<FeedPage>][] {
  return queryClient
    .getQueriesData<InfiniteData<FeedPage>>({ queryKey: FEEDS_QUERY_KEY })
    .flatMap(([queryKey, feed]) => (feed ? [[queryKey, feed] as const] : []));
}

function getCachedLists(queryClient: QueryClient): [QueryKey, Post[]][] {
  return queryClient
    .getQueriesData<Post[]>({ queryKey: POST_LISTS_QUERY_KEY })
    .map(([queryKey, posts = []]) => [queryKey, posts]);
}

export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return [
    ...getCachedLists(queryClient).flatMap(([, posts]) => posts),
    ...getCachedFeeds(queryClient).flatMap(([, feed]) => feed.pages.flatMap((page) => page.posts)),
  ].find((post) => post.id === postId);
}

/** Replaces the post in every cached feed and list, and in its own query; a null result removes it. */
export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: Post) => Post | null,
): void {
  const hasPost = ({ posts }: Pick<FeedPage, 'posts'>): boolean =>
    posts.some((post) => post.id === postId);
  const updatePosts = (posts: Post[]): Post[] =>
    posts.flatMap((post) => (post.id === postId ? (update(post) ?? []) : post));
  const updatePage = (page: FeedPage): FeedPage => ({ ...page, posts: updatePosts(page.posts) });

  for (const [queryKey, feed] of getCachedFeeds(queryClient)) {
    if (!feed.pages.some(hasPost)) continue;
    const pages = feed.pages.map((page) => (hasPost(page) ? updatePage(page) : page));
    // The feed keeps its age, so that a patch does not postpone its refetch.
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData(queryKey, { ...feed, pages }, { updatedAt });
  }
  for (const [queryKey, posts] of getCachedLists(queryClient)) {
    if (hasPost({ posts })) queryClient.setQueryData(queryKey, updatePosts(posts));
  }
  queryClient.setQueryData<Post | null>(getPostQueryKey(postId), (post) => post && update(post));
}
