import { compareLatestWrittenFirst, findMemory } from './journalPosts';
import { createSectionRows } from './sections';
import { getMonth } from '../dates/month';
import type { Post } from '../posts/post';
import { createEmptyContent } from '../posts/postContent';

function createPost(localDate: string, fields: Partial<Post> = {}) {
  const content = { ...createEmptyContent('life', []), body: 'Text' };
  return { ...content, id: localDate, localDate, createdAt: 0, ...fields } as Post;
}

it('orders a post by the day it was written, not the day it was sent', () => {
  const posts = [
    createPost('2027-01-01', { publishedAt: 2000 }),
    createPost('2027-01-05', { publishedAt: 1000 }),
  ];

  expect(posts.sort(compareLatestWrittenFirst)[0].id).toBe('2027-01-05');
});

it('puts a heading before each month', () => {
  const posts = ['2027-01-08', '2027-01-01', '2026-01-31'].map((date) => createPost(date));

  const rows = createSectionRows(posts, (post) => getMonth(post.localDate));

  expect(rows.map((row) => row.section ?? row.item.id)).toEqual([
    '2027-01',
    '2027-01-08',
    '2027-01-01',
    '2026-01',
    '2026-01-31',
  ]);
});

describe('findMemory', () => {
  it.each([
    ['a year ago over a month ago', '2027-01-10', ['2026-12-10', '2026-01-10'], 'year'],
    ['a month ago without a year ago', '2027-01-10', ['2026-12-10', '2026-01-09'], 'month'],
    ['nothing from other days', '2027-01-10', ['2026-12-11', '2025-01-10'], undefined],
    ['nothing when last month lacks the day', '2027-03-30', ['2027-02-28'], undefined],
    ['nothing from last year on a leap day', '2028-02-29', ['2027-02-28'], undefined],
  ])('finds %s', (_case, today, dates, expectedAge) => {
    const posts = dates.map((date) => createPost(date));

    expect(findMemory(posts, today)?.age).toBe(expectedAge);
  });

  it('skips a post with no text to show', () => {
    expect(findMemory([createPost('2026-01-10', { body: '' })], '2027-01-10')).toBeNull();
  });
});
