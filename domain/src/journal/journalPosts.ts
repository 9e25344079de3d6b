import { subMonths } from 'date-fns/subMonths';

import { createSectionRows, type SectionRow } from './sections';
import { parseLocalDate, toLocalDate } from '../dates/localDate';
import { getMonth } from '../dates/month';
import type { Post } from '../posts/post';
import { getPostTexts, getPostTopic } from '../posts/postContent';
import { createIndexer } from '../search/searchIndex';

export const JOURNAL_FILTERS = ['all', 'meditation', 'prayer', 'thanks', 'grace'] as const;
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

export function matchesFilter(post: Post, filter: JournalFilter): boolean {
  return filter === 'all' || getPostTopic(post) === filter;
}

export function getSearchableTexts(post: Post): string[] {
  return [...getPostTexts(post), post.answerNote].filter(Boolean);
}

export const indexPosts = createIndexer(getSearchableTexts);

/** Sections are months, except that prayer requests are `openPrayers`, then `answeredPrayers`. */
export function createJournalRows(posts: Post[], filter: JournalFilter): SectionRow<Post>[] {
  if (filter !== 'prayer') return createSectionRows(posts, (post) => getMonth(post.localDate));
  const openPrayers = posts.filter((post) => post.answeredAt === null);
  const answeredPrayers = posts.filter((post) => post.answeredAt !== null);
  return [
    ...createSectionRows(openPrayers, () => 'openPrayers'),
    ...createSectionRows(answeredPrayers, () => 'answeredPrayers'),
  ];
}

/** Undefined when that month lacks the day, as February lacks the 30th. */
function findPostMonthsAgo(posts: Post[], today: string, monthCount: number): Post | undefined {
  const date = toLocalDate(subMonths(parseLocalDate(today), monthCount));
  if (date.slice(-2) !== today.slice(-2)) return undefined;
  return posts.find((post) => post.localDate === date && getPostTexts(post).length > 0);
}

/** A post with text from a year ago today, else from a month ago today. */
export function findMemory(posts: Post[], today: string): Memory | null {
  const yearOldPost = findPostMonthsAgo(posts, today, 12);
  if (yearOldPost) return { post: yearOldPost, age: 'year' };
  const monthOldPost = findPostMonthsAgo(posts, today, 1);
  return monthOldPost ? { post: monthOldPost, age: 'month' } : null;
}
