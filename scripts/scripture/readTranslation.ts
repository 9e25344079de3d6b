import { readFile } from 'node:fs/promises';

import type { Translation } from '@streamside/domain/scripture/scriptureText';

import { groupIntoChapters, type BookChapter } from './chapters';
import { parseVerseFile } from './verseFile';

const MAX_LISTED_COUNT = 10;
const HANGUL_PATTERN = /[가-힣]/;

export function formatList(items: string[]): string {
  const remainingCount = items.length - MAX_LISTED_COUNT;
  const lines = items.slice(0, MAX_LISTED_COUNT);
  if (remainingCount > 0) lines.push(`and ${remainingCount} more`);
  return lines.map((line) => `\n  ${line}`).join('');
}

/** Reads and validates the whole file. It throws with every cause, before anything is written. */
export async function readTranslation(
  filePath: string,
  translation: Translation,
  encoding?: string,
): Promise<{ chapters: BookChapter[]; titleLines: string[] }> {
  const { verses, titleLines, errors } = parseVerseFile(await readFile(filePath), encoding);
  if (errors.length > 0) {
    throw new Error(`${filePath} was refused, and nothing was written:${formatList(errors)}`);
  }

  // The wrong --locale would replace the other language's translation.
  const koreanVerseCount = verses.filter(({ text }) => HANGUL_PATTERN.test(text)).length;
  const textLocale = koreanVerseCount > verses.length / 2 ? 'ko' : 'en';
  if (textLocale !== translation.locale) {
    throw new Error(
      `locale (${translation.locale}) is not the language of ${filePath} (${textLocale}). Nothing was written.`,
    );
  }
  return { chapters: groupIntoChapters(verses, translation), titleLines };
}
