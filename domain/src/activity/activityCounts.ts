import { getMonth } from '../dates/month';
import type { SermonNote } from '../journal/sermonNote';
import type { Post } from '../posts/post';

type CountedPost = Pick<Post, 'id' | 'kind' | 'localDate' | 'sourcePostId'>;

export interface MonthCounts {
  meditations: number;
  lifePosts: number;
  attendanceDays: number;
}

export interface ActivityCounts {
  /** Each day with attendance, and how many records it has (0 once they were deleted). */
  recordCountsByDate: Map<string, number>;
  /** By `yyyy-MM`. */
  countsByMonth: Map<string, MonthCounts>;
}

export function createEmptyMonthCounts(): MonthCounts {
  return { meditations: 0, lifePosts: 0, attendanceDays: 0 };
}

/** A post and its shared copies count once, on the earliest of their days. */
export function removeCopies<Item extends CountedPost>(posts: Item[]): Item[] {
  const earliestBySource = new Map<string, Item>();
  for (const post of posts) {
    const sourceId = post.sourcePostId ?? post.id;
    const earliest = earliestBySource.get(sourceId);
    if (!earliest || post.localDate < earliest.localDate) earliestBySource.set(sourceId, post);
  }
  return [...earliestBySource.values()];
}

/** Adds the device's own records to the server's attendance, so that a queued one counts at once. */
export function countActivity(
  attendanceDates: string[],
  posts: CountedPost[],
  notes: Pick<SermonNote, 'localDates'>[],
): ActivityCounts {
  const countedPosts = removeCopies(posts);
  const recordCountsByDate = new Map(
    [...attendanceDates, ...posts.map((post) => post.localDate)].map((date) => [date, 0]),
  );
  for (const date of [
    ...countedPosts.map((post) => post.localDate),
    ...notes.flatMap((note) => note.localDates),
  ]) {
    recordCountsByDate.set(date, (recordCountsByDate.get(date) ?? 0) + 1);
  }

  const countsByMonth = new Map<string, MonthCounts>();
  function incrementCount(localDate: string, name: keyof MonthCounts): void {
    const counts = countsByMonth.get(getMonth(localDate)) ?? createEmptyMonthCounts();
    counts[name] += 1;
    countsByMonth.set(getMonth(localDate), counts);
  }
  for (const date of recordCountsByDate.keys()) incrementCount(date, 'attendanceDays');
  for (const { localDate, kind } of countedPosts) {
    incrementCount(localDate, kind === 'meditation' ? 'meditations' : 'lifePosts');
  }
  return { recordCountsByDate, countsByMonth };
}
