import type { ChapterVerse } from '@streamside/domain/scripture/scriptureText';

// Korean files also put a heading inside a verse. Elsewhere, such a mark is not known to be one.
const HEADING_PATTERN =
  /(?<=^(?:\s*(?:<[^<>]*>|\{[^{}]*\}))*\s*)(?:<[^<>]*>|\{[^{}]*\})|<[가-힣][^<>]*>/g;
const OMITTED_PATTERN = /^(?:[([](?:절 ?)?(?:없음|omitted)\.?[)\]])?$/i;
const INCLUDED_PATTERN = /^[([](\d+) ?절(?:에 포함[가-힣 ]*|과 같음)\.?[)\]]$/;

/** Separates a verse's leading `<heading>` and `{title}` from its text, and drops `¶`. */
export function extractHeadings(rawText: string): { headings: string[]; text: string } {
  const markedText = rawText.replaceAll('¶', ' ');
  const marks = markedText.match(HEADING_PATTERN) ?? [];
  return {
    headings: marks.map((mark) => mark.slice(1, -1).trim()),
    text: markedText.replace(HEADING_PATTERN, ' ').replace(/ +/g, ' ').trim(),
  };
}

export function getLastVerse({ verse, lastVerse }: ChapterVerse): number {
  return lastVerse ?? verse;
}

/**
 * Turns one chapter's verses, in order, into their stored form. A placeholder is not text: it leaves
 * the verse out or joins it to a neighbor, as does a word-for-word repetition.
 */
export function normalizeVerses(rawVerses: ChapterVerse[]): ChapterVerse[] {
  const verses: ChapterVerse[] = [];
  const headings: string[] = [];
  // Where a placeholder names a later verse, that verse starts at the placeholder's number.
  const firstNumbersByVerse = new Map<number, number>();

  for (const rawVerse of rawVerses) {
    const { text, headings: markedHeadings } = extractHeadings(rawVerse.text);
    headings.push(...(rawVerse.heading ? [rawVerse.heading] : markedHeadings));
    if (OMITTED_PATTERN.test(text)) continue;

    const previous = verses.at(-1);
    const lastVerse = getLastVerse(rawVerse);
    const isAdjacent = previous !== undefined && getLastVerse(previous) + 1 === rawVerse.verse;
    const includingVerse = Number(INCLUDED_PATTERN.exec(text)?.[1] ?? 0);
    if (includingVerse > lastVerse) {
      const firstNumber = firstNumbersByVerse.get(includingVerse) ?? rawVerse.verse;
      firstNumbersByVerse.set(includingVerse, firstNumber);
    } else if (isAdjacent && (includingVerse >= previous.verse || previous.text === text)) {
      previous.lastVerse = lastVerse;
    } else if (includingVerse === 0) {
      const verse = firstNumbersByVerse.get(rawVerse.verse) ?? rawVerse.verse;
      const heading = headings.splice(0).join('\n');
      verses.push({
        verse,
        text,
        ...(lastVerse > verse && { lastVerse }),
        ...(heading && { heading }),
      });
    }
  }
  return verses;
}
