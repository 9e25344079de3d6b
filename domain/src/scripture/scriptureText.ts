import { z } from 'zod';

import { localeSchema, type Locale } from '../fields';
import type { BookId } from './books';
import { comparePositions, type Passage } from './passage';

export const translationSchema = z.object({
  locale: localeSchema,
  name: z.string(),
  /** The rights holder; empty when the name is the whole credit. */
  attribution: z.string(),
});
export type Translation = z.infer<typeof translationSchema>;

const chapterVerseSchema = z.object({
  verse: z.number(),
  /** Present where the translation renders several verses as one sentence. */
  lastVerse: z.number().optional(),
  /** A section heading or a psalm's title, shown above the verse. */
  heading: z.string().optional(),
  text: z.string(),
});
export type ChapterVerse = z.infer<typeof chapterVerseSchema>;

/** A document of `scriptureChapters`. A verse that the translation omits has no item. */
export const scriptureChapterSchema = z.object({
  translation: translationSchema,
  chapter: z.number(),
  /** The checksum of its book at the last import; absent until a 1.0 import is migrated. */
  checksum: z.string().optional(),
  verses: z.array(chapterVerseSchema),
});
export type ScriptureChapter = z.infer<typeof scriptureChapterSchema>;

const passageVerseSchema = chapterVerseSchema.extend({
  chapter: z.number(),
  lastVerse: z.number(),
});
export type PassageVerse = z.infer<typeof passageVerseSchema>;

export const passageTextSchema = z.object({
  translation: translationSchema,
  verses: z.array(passageVerseSchema),
});
export type PassageText = z.infer<typeof passageTextSchema>;

export function getChapterId(locale: Locale, bookId: BookId, chapter: number): string {
  return `${locale}_${bookId}_${chapter}`;
}

/** The locale whose text stands in where `locale` has no imported translation. */
export function getFallbackLocale(locale: Locale): Locale {
  return locale === 'ko' ? 'en' : 'ko';
}

export function listChapterVerses({ chapter, verses }: ScriptureChapter): PassageVerse[] {
  return verses.map((verse) => ({ ...verse, chapter, lastVerse: verse.lastVerse ?? verse.verse }));
}

/** A combined verse is in a passage that includes any of its numbers. */
export function includesVerse({ start, end }: Passage, verse: PassageVerse): boolean {
  const lastPosition = { chapter: verse.chapter, verse: verse.lastVerse };
  return comparePositions(start, lastPosition) <= 0 && comparePositions(verse, end) <= 0;
}

/** Returns null unless one translation has every chapter, since a part would pass for the whole. */
export function extractPassageText(
  passage: Passage,
  chapters: (ScriptureChapter | null)[],
): PassageText | null {
  const translation = chapters[0]?.translation;
  if (!translation) return null;
  const verses: PassageVerse[] = [];
  for (const chapter of chapters) {
    if (chapter?.translation.name !== translation.name) return null;
    verses.push(...listChapterVerses(chapter).filter((verse) => includesVerse(passage, verse)));
  }
  return verses.length > 0 ? { translation, verses } : null;
}

export function formatCredit({ name, attribution }: Translation): string {
  return attribution === '' ? name : `${name} · ${attribution}`;
}
