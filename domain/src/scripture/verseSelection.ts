import type { BookId } from './books';
import type { VerseAddress } from './highlight';
import { formatPassageRef, toPassageRef, type Passage } from './passage';
import { formatCredit, type PassageText, type PassageVerse } from './scriptureText';

/** A run of verses in one chapter. */
export interface VerseSelection extends PassageText {
  passage: Passage;
}

/**
 * The verses that are selected after a tap on `tapped`. A tap outside the run extends it, a tap on
 * one of its ends shortens it, and a tap inside it keeps only that verse.
 */
export function toggleVerse(
  verses: PassageVerse[],
  selected: PassageVerse[],
  tapped: PassageVerse,
): PassageVerse[] {
  const numbers = selected.map(({ verse }) => verse);
  if (tapped.verse === numbers[0]) return selected.slice(1);
  if (tapped.verse === numbers.at(-1)) return selected.slice(0, -1);
  if (numbers.includes(tapped.verse)) return [tapped];
  const firstNumber = Math.min(tapped.verse, ...numbers);
  const lastNumber = Math.max(tapped.verse, ...numbers);
  return verses.filter(({ verse }) => verse >= firstNumber && verse <= lastNumber);
}

/** Returns null when `text` has no verse. */
export function createSelection(bookId: BookId, text: PassageText): VerseSelection | null {
  const [start] = text.verses;
  const last = text.verses.at(-1);
  if (!start || !last) return null;
  return {
    ...text,
    passage: { bookId, start, end: { chapter: last.chapter, verse: last.lastVerse } },
  };
}

/** A combined verse has one address for each of its numbers. */
export function listVerseAddresses(
  bookId: BookId,
  { verses, translation }: PassageText,
): VerseAddress[] {
  return verses.flatMap(({ chapter, verse, lastVerse }) =>
    Array.from({ length: lastVerse - verse + 1 }, (_, index) => ({
      bookId,
      chapter,
      verse: verse + index,
      passageLocale: translation.locale,
    })),
  );
}

/** The text to copy or share. Its reference is in the language of the translation. */
export function formatSelection({ passage, verses, translation }: VerseSelection): string {
  const reference = formatPassageRef(toPassageRef(passage), translation.locale);
  return `${verses.map(({ text }) => text).join(' ')}\n\n${reference} (${formatCredit(translation)})`;
}
