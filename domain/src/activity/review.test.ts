import {
  createMonthReview,
  getBookLevel,
  groupMeditationsByBook,
  listReviewMonths,
} from './review';
import type { Post } from '../posts/post';
import { createEmptyContent } from '../posts/postContent';

function createPost(id: string, localDate: string, fields: Partial<Post>) {
  const content = createEmptyContent(fields.category ? 'life' : 'meditation', []);
  return { ...content, id, localDate, createdAt: 0, ...fields } as Post;
}

const getIds = (posts: Post[]) => posts.map(({ id }) => id);

it('counts a meditation and its shared copy once for their book', () => {
  const posts = [
    createPost('copy', '2027-01-06', { passageRef: 'Mark.2.1', sourcePostId: 'first' }),
    createPost('first', '2027-01-05', { passageRef: 'Mark.2.1' }),
    createPost('second', '2027-01-07', { passageRef: 'Mark.3.1-Mark.3.6' }),
    createPost('thanks', '2027-01-07', { category: 'thanks' }),
  ];

  const meditationsByBook = groupMeditationsByBook(posts);

  expect([...meditationsByBook.keys()]).toEqual(['Mark']);
  expect(getIds(meditationsByBook.get('Mark'))).toEqual(['second', 'first']);
});

it('reviews only the passages and thanks of the month', () => {
  const posts = [
    createPost('december', '2026-12-31', { passageRef: 'Mark.1.1' }),
    createPost('january', '2027-01-05', { passageRef: 'Mark.2.1' }),
    createPost('thanks', '2027-01-05', { category: 'thanks' }),
  ];

  expect(createMonthReview(posts, '2027-01')).toMatchObject({
    dayCount: 1,
    meditations: [{ id: 'january' }],
    thanks: [{ id: 'thanks' }],
  });
});

it('reviews a prayer in the month of its answer', () => {
  const answeredAt = new Date(2027, 0, 15).getTime();
  const posts = [createPost('prayer', '2026-10-01', { category: 'prayer', answeredAt })];

  expect(listReviewMonths(posts)).toEqual(['2027-01', '2026-10']);
  expect(getIds(createMonthReview(posts, '2027-01').answeredPrayers)).toEqual(['prayer']);
  expect(createMonthReview(posts, '2026-10').answeredPrayers).toEqual([]);
});

it.each([
  [0, 0, 0],
  [1, 1, 1],
  [3, 8, 2],
  [10, 10, 3],
  [1, 500, 1],
  [500, 500, 3],
])('gives %i meditations, with %i on the top book, level %i', (count, topCount, expectedLevel) => {
  expect(getBookLevel(count, topCount)).toBe(expectedLevel);
});
