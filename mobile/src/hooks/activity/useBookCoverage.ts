import { getBookLevel, groupMeditationsByBook } from '@streamside/domain/activity/review';
import { BOOKS, type BookId } from '@streamside/domain/scripture/books';

import { useOwnPosts } from '../posts/useOwnPosts';

export interface BookCoverage {
  bookId: BookId;
  count: number;
  /** From 0, for no meditation, to `MAX_BOOK_LEVEL`. */
  level: number;
}

/** The 66 books in canonical order, with how much the user has meditated on each. */
export function useBookCoverage(): BookCoverage[] {
  const meditationsByBook = groupMeditationsByBook(
    useOwnPosts(({ publishedPosts }) => publishedPosts),
  );
  const topCount = Math.max(0, ...[...meditationsByBook.values()].map(({ length }) => length));
  return BOOKS.map(({ id: bookId }) => {
    const count = meditationsByBook.get(bookId)?.length ?? 0;
    return { bookId, count, level: getBookLevel(count, topCount) };
  });
}
