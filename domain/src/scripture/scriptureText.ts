import { z } from 'zod';

import { localeSchema, type Locale } from '../fields';
import type { BookId } from './books';
import { includesPosition, type Passage } from './passage';

const translationSchema = z.object({
  locale: localeSchema,
  name: z.string(),
  /** The rights holder; empty when the name is the whole credit. */
  attribution: z.string(),
});
export type Translation = z.infer<typeof translationSchema>;

/** A document of `scriptureChapters`. A verse that the translation omits has no item. */
export const scriptureChapterSchema = z.object({
  translation: translationSchema,
  chapter: z.number(),
  verses: z.array(z.object({ verse: z.number(), text: z.string() })),
});
export type ScriptureChapter = z.infer<typeof scriptureChapterSchema>;

const passageVerseSchema = z.object({
  chapter: z.number(),
  verse: z.number(),
  /** Greater than `verse` where the translation renders several verses as one sentence. */
  lastVerse: z.number(),
  text: z.string(),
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

function selectVerses(passage: Passage, { chapter, verses }: ScriptureChapter): PassageVerse[] {
  const selectedVerses: PassageVerse[] = [];
  for (const { verse, text } of verses) {
    if (!includesPosition(passage, { chapter, verse })) continue;
    // 개역한글 files repeat a combined verse under each of its numbers.
    const previousVerse = selectedVerses.at(-1);
    if (previousVerse?.text === text) previousVerse.lastVerse = verse;
    else selectedVerses.push({ chapter, verse, lastVerse: verse, text });
  }
  return selectedVerses;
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
    verses.push(...selectVerses(passage, chapter));
  }
  return verses.length > 0 ? { translation, verses } : null;
}

export function formatCredit({ name, attribution }: Translation): string {
  return attribution === '' ? name : `${name} · ${attribution}`;
}
