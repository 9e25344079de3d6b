import type { Post } from '@streamside/domain/posts/post';

export type FeedFilter =
  | { type: 'all' }
  | { type: 'following' }
  /** `localDate` narrows it to the posts written on that day. */
  | { type: 'group'; groupId: string; localDate?: string }
  | { type: 'author'; authorId: string };

/** Whether a readable, published post belongs in the feed. The viewer's own needs no `followeeIds`. */
export function matchesFeedFilter(
  filter: FeedFilter,
  post: Post,
  followeeIds: string[] = [],
): boolean {
  switch (filter.type) {
    case 'all':
      return true;
    case 'following':
      return followeeIds.includes(post.authorId);
    case 'group':
      return (
        post.targetGroupIds.includes(filter.groupId) &&
        (!filter.localDate || post.localDate === filter.localDate)
      );
    case 'author':
      return post.authorId === filter.authorId;
  }
}

/** Feed order: queued posts first, then by server time and id, descending. */
export function compareNewestFirst(first: Post, second: Post): number {
  if (first.publishedAt === null || second.publishedAt === null) {
    const queuedOrder = Number(second.publishedAt === null) - Number(first.publishedAt === null);
    return queuedOrder || second.createdAt - first.createdAt;
  }
  if (first.id === second.id) return 0;
  return second.publishedAt - first.publishedAt || (first.id < second.id ? 1 : -1);
}
