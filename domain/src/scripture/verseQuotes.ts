import type { PassageVerse } from './scriptureText';
import { isBlank } from '../fields';

const QUOTE_PATTERN = /^(.+) \((\d+:\d+(?:–\d+)?)\)$/;

interface RhemaBlock {
  text: string;
  /** As `2:4`. Null for the author's own words. */
  verseLabel: string | null;
}

/** `Be still. (46:10)`. The number also tells apart two verses that have the same words. */
export function formatQuote({ text, chapter, verse, lastVerse }: PassageVerse): string {
  const verses = lastVerse === verse ? verse : `${verse}–${lastVerse}`;
  return `${text.replace(/\s+/g, ' ')} (${chapter}:${verses})`;
}

/** Separates the quoted verses of `rhema` from the text between them. */
export function splitQuotes(rhema: string): RhemaBlock[] {
  const blocks: RhemaBlock[] = [];
  for (const line of rhema.split('\n')) {
    const [, text = line, verseLabel = null] = QUOTE_PATTERN.exec(line) ?? [];
    const previous = blocks.at(-1);
    if (verseLabel === null && previous?.verseLabel === null) previous.text += `\n${line}`;
    else blocks.push({ text, verseLabel });
  }
  return blocks
    .map((block) => ({ ...block, text: block.text.trim() }))
    .filter(({ text }) => text !== '');
}

/** A quote is a line of its own, so the same words inside the author's sentence are not one. */
export function hasQuote(rhema: string, quote: string): boolean {
  return rhema.split('\n').includes(quote);
}

/** Appends `quote` as a line, or removes that line if it is there unchanged. */
export function toggleQuote(rhema: string, quote: string): string {
  if (hasQuote(rhema, quote)) {
    return rhema
      .split('\n')
      .filter((line) => line !== quote)
      .join('\n');
  }
  if (isBlank(rhema)) return quote;
  return rhema.endsWith('\n') ? `${rhema}${quote}` : `${rhema}\n${quote}`;
}
