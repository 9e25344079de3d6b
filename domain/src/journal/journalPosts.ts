import { subMonths } from 'date-fns/subMonths';

import { parseLocalDate, toLocalDate } from '../dates/localDate';
import { getMonth } from '../dates/month';
import { groupByKey } from '../groupByKey';
import { memoizeByIdentity } from '../memoize';
import type { Post } from '../posts/post';
import { getPostTexts, getPostTopic } from '../posts/postContent';
import { isPrivatePost } from '../posts/postTargets';

export const JOURNAL_FILTERS = ['all', 'private', 'meditation', 'thanks', 'grace'] as const;
export type JournalFilter = (typeof JOURNAL_FILTERS)[number];

export interface Memory {
  post: Post;
  age: 'year' | 'month';
}

/** By the day of writing: a post sent a week late still sits on its own day. */
export function compareLatestWrittenFirst(first: Post, second: Post): number {
  if (first.localDate === second.localDate) return second.createdAt - first.createdAt;
  return first.localDate < second.localDate ? 1 : -1;
}

function matchesFilter(post: Post, filter: JournalFilter): boolean {
  if (filter === 'private') return isPrivatePost(post);
  return filter === 'all' || getPostTopic(post) === filter;
}

const getListsByFilter = memoizeByIdentity(
  (posts: Post[]) =>
    new Map<JournalFilter, Post[]>([['all', [...posts].sort(compareLatestWrittenFirst)]]),
);

/** The `posts` that pass `filter`, latest first. Each list is computed once for one `posts` array. */
export function listEntries(posts: Post[], filter: JournalFilter = 'all'): Post[] {
  const lists = getListsByFilter(posts);
  const entries =
    lists.get(filter) ?? listEntries(posts).filter((post) => matchesFilter(post, filter));
  lists.set(filter, entries);
  return entries;
}

/** By `yyyy-MM`. Months and their entries are latest first. */
const groupEntriesByMonth = memoizeByIdentity((posts: Post[]) =>
  groupByKey(listEntries(posts), (post) => getMonth(post.localDate)),
);

/** Undefined when that month lacks the day, as February lacks the 30th. */
function findPostMonthsAgo(posts: Post[], today: string, monthCount: number): Post | undefined {
  const date = toLocalDate(subMonths(parseLocalDate(today), monthCount));
  if (date.slice(-2) !== today.slice(-2)) return undefined;
  return groupEntriesByMonth(posts)
    .get(getMonth(date))
    ?.find((post) => post.localDate === date && getPostTexts(post).length > 0);
}

/** A post with text from a year ago today, else from a month ago today. */
export function findMemory(posts: Post[], today: string): Memory | null {
  const yearOldPost = findPostMonthsAgo(posts, today, 12);
  if (yearOldPost) return { post: yearOldPost, age: 'year' };
  const monthOldPost = findPostMonthsAgo(posts, today, 1);
  return monthOldPost ? { post: monthOldPost, age: 'month' } : null;
}
