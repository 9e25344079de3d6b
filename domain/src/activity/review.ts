import { removeCopies } from './activityCounts';
import { toLocalDate } from '../dates/localDate';
import { getMonth } from '../dates/month';
import { groupByKey } from '../groupByKey';
import { compareLatestWrittenFirst, listEntries } from '../journal/journalPosts';
import { memoizeByIdentity } from '../memoize';
import type { Post } from '../posts/post';
import { parsePassageRef } from '../scripture/passage';

export const MAX_BOOK_LEVEL = 3;
/** Until one book has this many meditations, none gets the strongest tint. */
const MIN_TOP_COUNT = 10;

export interface MonthReview {
  dayCount: number;
  /** Each list is oldest first. */
  meditations: Post[];
  thanks: Post[];
  /** By the month of the answer, whenever they were asked. */
  answeredPrayers: Post[];
}

/** Latest first. Of a post and its shared copies, only the earliest is kept. */
const listOriginals = memoizeByIdentity((posts: Post[]) =>
  removeCopies([...listEntries(posts)].reverse()).sort(compareLatestWrittenFirst),
);

/** The meditations on each book, latest first. */
export const groupMeditationsByBook = memoizeByIdentity((posts: Post[]) =>
  groupByKey(listOriginals(posts), ({ passageRef }) => parsePassageRef(passageRef ?? '')?.bookId),
);

const groupOriginalsByMonth = memoizeByIdentity((posts: Post[]) =>
  groupByKey(listOriginals(posts), (post) => getMonth(post.localDate)),
);

const groupAnswersByMonth = memoizeByIdentity((posts: Post[]) =>
  groupByKey(removeCopies(posts.filter((post) => post.answeredAt !== null)), ({ answeredAt }) =>
    getMonth(toLocalDate(new Date(answeredAt ?? 0))),
  ),
);

/** From 0 to `MAX_BOOK_LEVEL`. The scale is logarithmic, so that one favorite book pales no other. */
export function getBookLevel(count: number, topCount: number): number {
  const share = Math.log1p(count) / Math.log1p(Math.max(topCount, MIN_TOP_COUNT));
  return Math.ceil(MAX_BOOK_LEVEL * share);
}

/** The months that have something to review, latest first. */
export function listReviewMonths(posts: Post[]): string[] {
  const months = [...groupOriginalsByMonth(posts).keys(), ...groupAnswersByMonth(posts).keys()];
  return [...new Set(months)].sort().reverse();
}

export function createMonthReview(posts: Post[], month: string): MonthReview {
  const entries = [...(groupOriginalsByMonth(posts).get(month) ?? [])].reverse();
  return {
    dayCount: new Set(entries.map((post) => post.localDate)).size,
    meditations: entries.filter((post) => post.kind === 'meditation'),
    thanks: entries.filter((post) => post.category === 'thanks'),
    answeredPrayers: [...(groupAnswersByMonth(posts).get(month) ?? [])].sort(
      (first, second) => (first.answeredAt ?? 0) - (second.answeredAt ?? 0),
    ),
  };
}
