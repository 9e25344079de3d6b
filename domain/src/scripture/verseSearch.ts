import type { BookId } from './books';
import {
  includesVerse,
  listChapterVerses,
  type PassageVerse,
  type ScriptureChapter,
} from './scriptureText';
import { foldText } from '../search/foldText';
import { hasTerm, type SearchQuery, type SearchTerm } from '../search/searchQuery';

export interface IndexedVerse {
  bookId: BookId;
  verse: PassageVerse;
  foldedText: string;
}

export function indexBook(bookId: BookId, chapters: ScriptureChapter[]): IndexedVerse[] {
  return chapters
    .flatMap(listChapterVerses)
    .map((verse) => ({ bookId, verse, foldedText: foldText(verse.text) }));
}

/** `John 3` names a passage to look in, but `John` alone is a word. */
function filterByTerm(verses: IndexedVerse[], term: SearchTerm): IndexedVerse[] {
  const { passage } = term;
  return passage && Number.isFinite(passage.end.chapter)
    ? verses.filter(
        ({ bookId, verse }) => bookId === passage.bookId && includesVerse(passage, verse),
      )
    : verses.filter(({ foldedText }) => hasTerm(foldedText, term));
}

/** The verses that match every term, in the order of `index`. */
export function searchVerses(index: IndexedVerse[], { terms }: SearchQuery): IndexedVerse[] {
  return terms.reduce(filterByTerm, index);
}

/** `verses` are in canonical order, so each book's are consecutive. */
export function countByBook(verses: IndexedVerse[]): Map<BookId, number> {
  const counts = new Map<BookId, number>();
  let firstIndex = 0;
  verses.forEach(({ bookId }, index) => {
    if (verses[index + 1]?.bookId === bookId) return;
    counts.set(bookId, index + 1 - firstIndex);
    firstIndex = index + 1;
  });
  return counts;
}
