import { z } from 'zod';

import { localeSchema, revisionFields, timestampSchema, type Locale } from '../fields';
import { isBookId, type BookId } from './books';
import { toPassageRef } from './passage';
import { isNumberedDifferently } from './versification';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'purple', 'red'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

/** One verse, so that two devices never write the same record. A record is never edited. */
export const highlightFieldsSchema = z.object({
  bookId: z.custom<BookId>((value) => typeof value === 'string' && isBookId(value)),
  chapter: z.number(),
  verse: z.number(),
  passageLocale: localeSchema,
  color: z.enum(HIGHLIGHT_COLORS),
  createdAt: timestampSchema,
});
export type HighlightFields = z.infer<typeof highlightFieldsSchema>;

const recordFields = { id: z.string(), ownerId: z.string(), ...revisionFields };
const highlightSchema = highlightFieldsSchema.extend({
  ...recordFields,
  status: z.literal('active'),
});
export type Highlight = z.infer<typeof highlightSchema>;

/** A document of the `highlights` collection. */
export const highlightRecordSchema = z.discriminatedUnion('status', [
  highlightSchema,
  z.object({ ...recordFields, status: z.literal('deleted') }),
]);
export type HighlightRecord = z.infer<typeof highlightRecordSchema>;

export type VerseAddress = Pick<HighlightFields, 'bookId' | 'chapter' | 'verse' | 'passageLocale'>;

/** Consecutive verses that were highlighted together. */
export interface HighlightRun {
  passageRef: string;
  passageLocale: Locale;
  color: HighlightColor;
  createdAt: number;
  verses: VerseAddress[];
}

/** The same in both translations, except where they number the verse differently. */
export function getVerseKey({ bookId, chapter, verse, passageLocale }: VerseAddress): string {
  const key = `${bookId}.${chapter}.${verse}`;
  return isNumberedDifferently(bookId, chapter, verse) ? `${key}.${passageLocale}` : key;
}

function compareNewestFirst(first: Highlight, second: Highlight): number {
  return (
    second.createdAt - first.createdAt ||
    first.verse - second.verse ||
    (first.id < second.id ? -1 : 1)
  );
}

/** By `getVerseKey`, newest first. Where two devices highlighted one verse, the newer one shows. */
export function indexHighlights(highlights: Highlight[]): Map<string, Highlight> {
  const highlightsByVerse = new Map<string, Highlight>();
  for (const highlight of [...highlights].sort(compareNewestFirst)) {
    const verseKey = getVerseKey(highlight);
    if (!highlightsByVerse.has(verseKey)) highlightsByVerse.set(verseKey, highlight);
  }
  return highlightsByVerse;
}

function isContinuation(previous: Highlight, next: Highlight): boolean {
  return (
    next.createdAt === previous.createdAt &&
    next.color === previous.color &&
    next.bookId === previous.bookId &&
    next.chapter === previous.chapter &&
    next.verse === previous.verse + 1
  );
}

/** Newest first. `highlightsByVerse` is the result of `indexHighlights`. */
export function listHighlightRuns(highlightsByVerse: Map<string, Highlight>): HighlightRun[] {
  const groups: { first: Highlight; last: Highlight; verses: Highlight[] }[] = [];
  for (const highlight of highlightsByVerse.values()) {
    const group = groups.at(-1);
    if (group && isContinuation(group.last, highlight)) {
      group.last = highlight;
      group.verses.push(highlight);
    } else {
      groups.push({ first: highlight, last: highlight, verses: [highlight] });
    }
  }
  return groups.map(({ first, last, verses }) => ({
    passageRef: toPassageRef({ bookId: first.bookId, start: first, end: last }),
    passageLocale: first.passageLocale,
    color: first.color,
    createdAt: first.createdAt,
    verses,
  }));
}
