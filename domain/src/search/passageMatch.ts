import { foldText } from './foldText';
import { hasTerm, type SearchQuery } from './searchQuery';
import { LOCALES } from '../fields';
import {
  comparePositions,
  formatPassageRef,
  parsePassageRef,
  type Passage,
} from '../scripture/passage';

export function isOverlapping(first: Passage | null, second: Passage): boolean {
  return (
    first?.bookId === second.bookId &&
    comparePositions(first.start, second.end) <= 0 &&
    comparePositions(second.start, first.end) <= 0
  );
}

/** The reference in every language, so that `요한복음` finds a note on John. */
export function foldPassageLabels(passageRef: string): string {
  return foldText(LOCALES.map((locale) => formatPassageRef(passageRef, locale)).join('\n'));
}

/** True when the passage is a reason for a result, in whichever language it is shown. */
export function isPassageMatch(passageRef: string, query: SearchQuery): boolean {
  const labels = foldPassageLabels(passageRef);
  return query.terms.some((term) =>
    term.passage ? isOverlapping(parsePassageRef(passageRef), term.passage) : hasTerm(labels, term),
  );
}
