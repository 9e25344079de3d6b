import type { Locale } from '../fields';
import {
  comparePositions,
  parsePassageRef,
  toPassageRef,
  type VersePosition,
} from '../scripture/passage';
import { getVerseCount } from '../scripture/versification';

/** Fits `passageRef` to `targetLocale`, in which a few chapters end at another verse number. */
export function convertPassageRef(
  passageRef: string,
  sourceLocale: Locale,
  targetLocale: Locale,
): string {
  const passage = parsePassageRef(passageRef);
  if (!passage || sourceLocale === targetLocale) return passageRef;
  const { bookId, start, end } = passage;
  const clampPosition = ({ chapter, verse }: VersePosition): VersePosition => ({
    chapter,
    verse: Math.min(verse, getVerseCount(bookId, chapter, targetLocale)),
  });
  const isChapterEnd = end.verse === getVerseCount(bookId, end.chapter, sourceLocale);
  return toPassageRef({
    bookId,
    start: clampPosition(start),
    end: clampPosition(isChapterEnd ? { ...end, verse: Infinity } : end),
  });
}

/** Whether `passageRef` has a verse in common with any of `otherRefs`. */
export function overlapsAnyPassage(passageRef: string | null, otherRefs: string[]): boolean {
  const passage = passageRef === null ? null : parsePassageRef(passageRef);
  if (!passage) return false;
  return otherRefs
    .map(parsePassageRef)
    .some(
      (other) =>
        other?.bookId === passage.bookId &&
        comparePositions(passage.start, other.end) <= 0 &&
        comparePositions(other.start, passage.end) <= 0,
    );
}
