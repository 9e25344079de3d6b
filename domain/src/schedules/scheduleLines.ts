import {
  extractDateMark,
  FIELD_BREAK,
  findHeadingMonth,
  hasFullDate,
  moveDaysBeforeWeekdays,
  type DateMark,
} from './dateMarks';
import { extractReferences, type ScannedReference } from './referenceScanner';

/** One non-blank line of a pasted schedule, split into its parts. */
export interface ScheduleLine {
  lineNumber: number;
  mark: DateMark | null;
  hasSecondDate: boolean;
  references: ScannedReference[];
  /** What is left of the line. */
  title: string;
  /** Indented or bulleted, so it continues the line above. */
  isNested: boolean;
}

export const LINE_BREAK_PATTERN = /\r\n?|\n/;

const NESTING_PATTERN = /^(?:\s*[-•*·▪▶○●◦■□※]|\s)\s*/;
const EMOJI_BULLET_PATTERN = /^\p{Extended_Pictographic}\uFE0F? ?(?=\d)/u;
const HYMN_PATTERN = /(?:찬 ?송 ?가?|hymn) ?:? ?#?\d{1,3} ?장?(?: ?\(통 ?\d{1,3} ?장?\))?/gi;
// A chat app's time stamp, or a meeting's time. `오후 1:10-20` is a reference.
const TIME_PATTERN = /(?:오[전후]|\bat) ?\d{1,2}:\d\d(?!\d| ?[-~〜∼–—] ?\d)/g;
const LABEL_PATTERN =
  /(?:날 ?짜|성 ?경|본 ?문|말 ?씀|제 ?목|\b(?:date|passage|reading|scripture|title)) ?:/gi;
const TAG_PATTERN = /\[[^[\]]{0,20}\]/g;
const BARE_WEEKDAY_PATTERN = /(?:^|\d[일.]?[ \t,;])[월화목금토][ \t,;]/m;
// From the first to the last character that is neither a separator nor a stray bracket.
const TITLE_PATTERN = /[^\s,;:_\-–—~/)\]>.](?:.*[^\s,;:_\-–—~/([<])?/u;
const PARENTHESIZED_PATTERN = /^\(([^()]*)\)$/;
// A comma or semicolon with no space after it separates the cells of a CSV row.
const FIELD_BREAK_PATTERN = /\t|[,;](?=\p{L})/u;
// A joiner between two emoji makes them one.
const INVISIBLE_PATTERN = /(?!\u200D\p{Extended_Pictographic})\p{Cf}/gu;
const CIRCLED_NUMBER_PATTERN = /[①-⑳㉑-㉟]/g;

function findTitle(rest: string): string {
  const fields = rest.replace(TAG_PATTERN, FIELD_BREAK).split(FIELD_BREAK_PATTERN);
  const titles = fields
    .flatMap((field) => TITLE_PATTERN.exec(field) ?? [])
    .map((title) => title.replace(PARENTHESIZED_PATTERN, '$1').trim());
  return titles.find((title) => /\p{L}/u.test(title) && !/^(?:and|본문|말씀)$/.test(title)) ?? '';
}

export function splitScheduleLines(text: string): ScheduleLine[] {
  // NFKC alone would turn `①1월` into November.
  const normalizedText = text
    .replace(CIRCLED_NUMBER_PATTERN, '$&) ')
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '');
  const hasBareWeekdays = BARE_WEEKDAY_PATTERN.test(normalizedText);
  const writtenLines = moveDaysBeforeWeekdays(normalizedText).split(LINE_BREAK_PATTERN);
  return writtenLines.flatMap((writtenLine, lineIndex) => {
    const spacedLine = writtenLine.replace(/\s+/g, (space) =>
      space.includes('\t') ? FIELD_BREAK : ' ',
    );
    const line = spacedLine
      .replace(NESTING_PATTERN, '')
      .replace(EMOJI_BULLET_PATTERN, '')
      .replace(/[;,]?"[;,]?|\|/g, FIELD_BREAK)
      .replace(HYMN_PATTERN, FIELD_BREAK)
      .replace(TIME_PATTERN, '')
      .replace(LABEL_PATTERN, FIELD_BREAK)
      .trim();
    if (line === '') return [];
    const { mark, rest: undatedText } = extractDateMark(line, hasBareWeekdays);
    const { references, rest } = extractReferences(undatedText);
    const isHeading = mark === null && references.length === 0;
    return {
      lineNumber: lineIndex + 1,
      mark: isHeading ? findHeadingMonth(line) : mark,
      hasSecondDate: mark?.isSpanStart || hasFullDate(undatedText),
      references,
      title: findTitle(rest),
      isNested: NESTING_PATTERN.test(spacedLine),
    };
  });
}
