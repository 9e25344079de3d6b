import type { BookId } from './books';
import { comparePositions, type Passage, type VersePosition } from './passage';
import { getChapterCount, getVerseCount } from './versification';
import type { Locale } from '../fields';

/** One end of a range, as typed. */
interface RangeBound {
  chapter?: number;
  verse?: number;
}

const RANGE_SEPARATOR_PATTERN = /[-~〜∼‐‑–—−]|부터|에서|\s(?:to|through)\s/i;
const LIST_SEPARATOR_PATTERN = /([,;&]|\sand\s)/i;
// A half verse (16a, 16상) stands for the whole verse.
const IGNORED_SUFFIX_PATTERN = /(\d\s?절?)(?:[a-d]|\s?[상중하](?:반절)?)(?![a-z])|까지/gi;
const OPEN_END_PATTERN = /\s?(?:ff\.?|이하)$/i;
const CHAPTER_AND_VERSE_PATTERN = /^(\d+)\s*(?:[:.장편\s]|verses?|vv?\.?)\s*(\d+)\s*절?$/i;
const SINGLE_NUMBER_PATTERN = /^(\d+)\s*([장편절])?$/;

/** A number with no 장, 편 or 절 after it counts in `defaultUnit`. */
function parseBound(text: string, defaultUnit: keyof RangeBound): RangeBound | null {
  const [, chapter, verse] = CHAPTER_AND_VERSE_PATTERN.exec(text.trim()) ?? [];
  if (chapter) return { chapter: Number(chapter), verse: Number(verse) };
  const [, number, suffix] = SINGLE_NUMBER_PATTERN.exec(text.trim()) ?? [];
  if (!number) return null;
  const isVerse = suffix ? suffix === '절' : defaultUnit === 'verse';
  return isVerse ? { verse: Number(number) } : { chapter: Number(number) };
}

/** With a `currentChapter`, a lone number is one of its verses. */
function parseRange(
  bookId: BookId,
  text: string,
  currentChapter: number | undefined,
  locale: Locale,
): { passage: Passage; hasVerse: boolean } | null {
  const isOpenEnded = OPEN_END_PATTERN.test(text);
  const [startText = '', endText, extraText] = text
    .replace(OPEN_END_PATTERN, '')
    .split(RANGE_SEPARATOR_PATTERN);
  const start = parseBound(startText, currentChapter === undefined ? 'chapter' : 'verse');
  const startChapter = start?.chapter ?? currentChapter;
  if (!start || startChapter === undefined || extraText !== undefined) return null;

  const end =
    endText === undefined
      ? start
      : parseBound(endText, start.verse === undefined ? 'chapter' : 'verse');
  if (!end) return null;
  const endChapter = end.chapter ?? startChapter;
  const endVerse = isOpenEnded ? undefined : end.verse;
  const passage = {
    bookId,
    start: { chapter: startChapter, verse: start.verse ?? 1 },
    end: { chapter: endChapter, verse: endVerse ?? getVerseCount(bookId, endChapter, locale) },
  };
  return { passage, hasVerse: end.verse !== undefined };
}

/** Reads the numbers after a book's name, such as `3:16-18, 21`. It does not validate them. */
export function parseVerseRanges(bookId: BookId, text: string, locale: Locale): Passage[] | null {
  // "Jude 3" is a verse, but "Jude 1" is the chapter.
  let currentChapter = getChapterCount(bookId) === 1 && text.trim() !== '1' ? 1 : undefined;
  const passages: Passage[] = [];
  for (const part of text.replace(IGNORED_SUFFIX_PATTERN, '$1').split(LIST_SEPARATOR_PATTERN)) {
    if (part === ';' && getChapterCount(bookId) > 1) currentChapter = undefined;
    if (LIST_SEPARATOR_PATTERN.test(part)) continue;
    const range = parseRange(bookId, part.trim(), currentChapter, locale);
    if (!range) return null;
    passages.push(range.passage);
    currentChapter = range.hasVerse ? range.passage.end.chapter : undefined;
  }
  return passages;
}

/** Joins each passage to the one before it, when it starts at the very next verse. */
export function joinAdjacentPassages(passages: Passage[], locale: Locale): Passage[] {
  const joinedPassages: Passage[] = [];
  for (const passage of passages) {
    const previous = joinedPassages.at(-1);
    if (
      previous?.bookId === passage.bookId &&
      comparePositions(getNextPosition(previous, locale), passage.start) === 0
    ) {
      joinedPassages[joinedPassages.length - 1] = { ...previous, end: passage.end };
    } else {
      joinedPassages.push(passage);
    }
  }
  return joinedPassages;
}

function getNextPosition(
  { bookId, end: { chapter, verse } }: Passage,
  locale: Locale,
): VersePosition {
  return verse < getVerseCount(bookId, chapter, locale)
    ? { chapter, verse: verse + 1 }
    : { chapter: chapter + 1, verse: 1 };
}
