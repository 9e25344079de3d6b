import { BOOKS, type BookId } from './books';
import { getChapterCount } from './versification';

export interface ChapterAddress {
  bookId: BookId;
  chapter: number;
}

let allChapters: ChapterAddress[] | undefined;

function listAllChapters(): ChapterAddress[] {
  return (allChapters ??= BOOKS.flatMap(({ id: bookId }) =>
    Array.from({ length: getChapterCount(bookId) }, (_, index) => ({ bookId, chapter: index + 1 })),
  ));
}

/** From 0 for Genesis 1; -1 for a chapter that does not exist. */
export function getChapterIndex({ bookId, chapter }: ChapterAddress): number {
  return listAllChapters().findIndex(
    (other) => other.bookId === bookId && other.chapter === chapter,
  );
}

/** Undefined before Genesis 1 and after Revelation 22. */
export function findAdjacentChapter(
  address: ChapterAddress,
  offset: -1 | 1,
): ChapterAddress | undefined {
  return listAllChapters()[getChapterIndex(address) + offset];
}
