import { foldText } from './foldText';
import { createTermPattern, type SearchQuery } from './searchQuery';

/** Short enough that the match stays within two lines on a narrow screen. */
const LEADING_CONTEXT_LENGTH = 20;
/** A match up to this index is within two lines anyway, so the text keeps its start. */
const MAX_UNCUT_MATCH_INDEX = 30;
/** More than any row shows; `numberOfLines` does the visible truncation. */
const EXCERPT_LENGTH = 240;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

// Cutting only at whitespace never splits an emoji.
function findWhitespaceIndex(text: string, fromIndex: number): number {
  const offset = text.slice(fromIndex).search(/\s/);
  return offset === -1 ? text.length : fromIndex + offset;
}

export function hasMatch(text: string, query: SearchQuery): boolean {
  return createTermPattern(query).test(foldText(text));
}

/** The start of `text`, or the part around its first match, on one line. */
export function createExcerpt(text: string, query: SearchQuery | null): string {
  const composedText = query ? text.normalize('NFC') : text;
  const matchIndex = query ? foldText(composedText).search(createTermPattern(query)) : -1;
  const contextIndex = matchIndex - LEADING_CONTEXT_LENGTH;
  const startIndex =
    matchIndex > MAX_UNCUT_MATCH_INDEX
      ? Math.min(findWhitespaceIndex(composedText, contextIndex), matchIndex)
      : 0;
  const endIndex = findWhitespaceIndex(composedText, startIndex + EXCERPT_LENGTH);
  const excerpt = composedText.slice(startIndex, endIndex).replace(/\s+/g, ' ').trim();
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}

/** Splits `text` into the parts that match `query` and the parts between them. */
export function splitByMatches(text: string, query: SearchQuery): TextSegment[] {
  const composedText = text.normalize('NFC');
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of foldText(composedText).matchAll(createTermPattern(query))) {
    segments.push({ text: composedText.slice(offset, match.index), isMatch: false });
    offset = match.index + match[0].length;
    segments.push({ text: composedText.slice(match.index, offset), isMatch: true });
  }
  segments.push({ text: composedText.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
