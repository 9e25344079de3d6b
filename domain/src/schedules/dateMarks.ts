/** What one line says about its day. Any part can be missing. */
export interface DateMark {
  year?: number;
  month?: number;
  day?: number;
  /** 0 is Sunday. */
  weekday?: number;
  /** Written as `3/4`, so `month` and `day` may be swapped. */
  isOrderUnknown?: boolean;
  /** Written as `3.`, which numbers a list unless a month is known. */
  isListNumber?: boolean;
  /** The start of a span of days, such as `Jan 4-8`. */
  isSpanStart?: boolean;
}

/** Replaces each part of a line that has been read. */
export const FIELD_BREAK = '\t';

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const ENGLISH_WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const KOREAN_WEEKDAYS = '일월화수목금토';

const MONTH = String.raw`\b(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\.?`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?(?![\d:])`;
const YEAR = String.raw`(?:,? (20\d\d)\b)?`;
const ENGLISH_WEEKDAY = String.raw`\b(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?\b`;
const KOREAN_WEEKDAY = String.raw`(?:[${KOREAN_WEEKDAYS}]요일|주일|[${KOREAN_WEEKDAYS}])(?![가-힣])`;
const WEEKDAY_AT_START = new RegExp(
  String.raw`^[\s,;.([]{0,3}(${ENGLISH_WEEKDAY}|${KOREAN_WEEKDAY})[.)\]]?`,
  'i',
);
const WEEKDAY_AT_END = new RegExp(
  String.raw`(${ENGLISH_WEEKDAY}|(?<![가-힣])${KOREAN_WEEKDAY})[\s,;.)\]]{0,3}$`,
  'i',
);
// The end of `Jan 4-8` or `4일 ~ 9일`, but not the numbers of `Jan 4-8:1` or `Jan 4 - 1 John`.
const LAST_DAY_PATTERN =
  /^ ?[-~〜∼–—] ?(?:\d{1,2} ?일|(?![1-3] ?[a-z])\d{1,2}(?![\d:.장편절]| ?[-~〜∼–—] ?\d))/i;
const LEADING_WEEKDAY = String.raw`^([ \t•*-]{0,8})(${ENGLISH_WEEKDAY})`;
const LEADING_WEEKDAY_PATTERN = new RegExp(LEADING_WEEKDAY, 'gim');
const DAY_SEPARATOR = String.raw`[ \t,;:.|–—-]{0,7}[ \t]`;
// The `Mon 4` of `Mon 4 Mark 1`, but not of `Mon 4 May` or `Mon 4 pm`.
const WEEKDAY_AND_DAY_PATTERN = new RegExp(
  String.raw`${LEADING_WEEKDAY}${DAY_SEPARATOR}(\d{1,2})(?:st|nd|rd|th)?${DAY_SEPARATOR}(?!(?:of )?${MONTH}|[ap]\.?m\b)(?=(?:[1-3] ?)?[a-z])`,
  'gim',
);
const MAX_BOOK_NUMBER = 3;
const JOSHUA_PATTERN = /^\W{0,3}수 ?\d/;
const SEQUENCE_PATTERN = /^(?:day ?\d{1,3}\b|제? ?\d{1,3} ?일 ?[차째])/i;
const MONTH_HEADING_PATTERN = new RegExp(
  String.raw`(?:(20\d\d) ?년 ?)?(?<!\d)(\d{1,2}) ?월|^(?:\S+ ){0,3}${MONTH}${YEAR}(?: \S+){0,3}$`,
  'i',
);

const toNumber = (text: string | undefined): number | undefined =>
  text ? Number(text) : undefined;
const parseMonthName = (name = ''): number =>
  MONTH_NAMES.indexOf(name.slice(0, 3).toLowerCase()) + 1;

function createMark(
  year: string | undefined,
  month: string | number | undefined,
  day: string | undefined,
): DateMark {
  return { year: toNumber(year), month: Number(month), day: Number(day) };
}

/** A spreadsheet counts days from 1899-12-30. */
function parseSpreadsheetSerial(serial: number): DateMark {
  const date = new Date(Date.UTC(1899, 11, 30 + serial));
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** Of the formats that match, the one that starts first applies. */
const DATE_FORMATS: [RegExp, (match: string[]) => DateMark][] = [
  [
    /(?<!\d)(20\d\d) ?[-./년] ?(\d{1,2}) ?[-./월] ?(\d{1,2})(?!\d)(?: ?일(?!요일))?/,
    ([, year, month, day]) => createMark(year, month, day),
  ],
  [
    /(?<!\d)(\d{1,2}) ?월 ?(\d{1,2})(?: ?일(?!요일)|(?![\d:주]))/,
    ([, month, day]) => createMark(undefined, month, day),
  ],
  [
    new RegExp(`${MONTH} ?${DAY}${YEAR}`, 'i'),
    ([, month, day, year]) => createMark(year, parseMonthName(month), day),
  ],
  [
    new RegExp(String.raw`(?<![\d:-])${DAY}(?: of |[ -])?${MONTH}${YEAR}`, 'i'),
    ([, day, month, year]) => createMark(year, parseMonthName(month), day),
  ],
  [
    /(?<![\d:])(\d{1,2})[-./](\d{1,2})[-./](20\d\d)/,
    ([, month, day, year]) => ({ ...createMark(year, month, day), isOrderUnknown: true }),
  ],
  [
    /(?<![\d:])(\d{1,2}) ?\/ ?(\d{1,2})(?:\/(\d\d))?(?![\d:])/,
    ([, month, day, year]) => ({
      ...createMark(year && `20${year}`, month, day),
      isOrderUnknown: true,
    }),
  ],
  [
    /(?<!\d)(20\d\d)([01]\d)([0-3]\d)(?!\d)/,
    ([, year, month, day]) => createMark(year, month, day),
  ],
  [/^[45]\d{4}(?!\d)/, ([serial]) => parseSpreadsheetSerial(Number(serial))],
  // Elsewhere in a line, these forms are chapters and verses.
  [
    /^(\d\d)\. ?(\d{1,2})\. ?(\d{1,2})(?![\d:])/,
    ([, year, month, day]) => createMark(`20${year}`, month, day),
  ],
  [
    /^(\d{1,2})(?:[-.]|\. (?=\d{1,2}[.(]))(\d{1,2})(?![\d:장절])/,
    ([, month, day]) => createMark(undefined, month, day),
  ],
  [
    /^(\d{1,2})(?: ?일(?![가-힣])|(?:st|nd|rd|th)\b(?! [A-Z]))/,
    ([, day]) => ({ day: Number(day) }),
  ],
  [
    /^(\d{1,3})(?:[.)](?!\d)|(?=[\t,;(]| [가-힣]))/,
    ([, day]) => ({ day: Number(day), isListNumber: true }),
  ],
];

function parseWeekday(name: string | undefined): number | undefined {
  if (name === undefined) return undefined;
  if (name === '주일') return 0;
  const index = KOREAN_WEEKDAYS.indexOf(name.charAt(0));
  return index >= 0 ? index : ENGLISH_WEEKDAYS.indexOf(name.slice(0, 3).toLowerCase());
}

/** A lone 수 before a number is Joshua, unless the text writes other weekdays that way. */
function matchLeadingWeekday(text: string, hasBareWeekdays: boolean): string[] {
  if (!hasBareWeekdays && JOSHUA_PATTERN.test(text)) return [];
  return WEEKDAY_AT_START.exec(text) ?? [];
}

function findFirstDate(line: string): { match: RegExpExecArray; mark: DateMark } | undefined {
  const dates = DATE_FORMATS.flatMap(([pattern, parseMatch]) => {
    const match = pattern.exec(line);
    return match ? { match, mark: parseMatch(match) } : [];
  }).sort((first, second) => first.match.index - second.match.index);
  // Before a date, a list number only counts the rows.
  return dates.find(({ mark }) => !mark.isListNumber) ?? dates[0];
}

/** Takes the first date, with the weekday beside it, out of `line`. */
export function extractDateMark(
  line: string,
  hasBareWeekdays: boolean,
): { mark: DateMark | null; rest: string } {
  const [sequenceText] = SEQUENCE_PATTERN.exec(line) ?? [];
  const text = sequenceText ? FIELD_BREAK + line.slice(sequenceText.length) : line;
  const date = findFirstDate(text);
  if (!date) {
    const [weekdayText = '', name] = matchLeadingWeekday(text, hasBareWeekdays);
    const mark = name || sequenceText ? { weekday: parseWeekday(name) } : null;
    return { mark, rest: text.slice(weekdayText.length) };
  }
  const before = text.slice(0, date.match.index);
  const after = text.slice(date.match.index + date.match[0].length);
  const [textBefore = '', nameBefore] = WEEKDAY_AT_END.exec(before) ?? [];
  const [textAfter = '', nameAfter] = nameBefore ? [] : matchLeadingWeekday(after, hasBareWeekdays);
  const isSpanStart = LAST_DAY_PATTERN.test(after.slice(textAfter.length));
  return {
    mark: { ...date.mark, weekday: parseWeekday(nameBefore ?? nameAfter), isSpanStart },
    rest:
      before.slice(0, before.length - textBefore.length) +
      FIELD_BREAK +
      after.slice(textAfter.length),
  };
}

/**
 * Rewrites each `Mon 4` of `text` as the fields `4` and `Mon`, if every weekday has a number. It
 * leaves a text whose numbers could all start a book's name, as in `Mon 2 Kings 1`.
 */
export function moveDaysBeforeWeekdays(text: string): string {
  const days = [...text.matchAll(WEEKDAY_AND_DAY_PATTERN)].map(([, , , day]) => Number(day));
  const hasDayNumbers =
    days.length === text.match(LEADING_WEEKDAY_PATTERN)?.length &&
    days.some((day) => day > MAX_BOOK_NUMBER);
  return hasDayNumbers
    ? text.replace(WEEKDAY_AND_DAY_PATTERN, `$1$3${FIELD_BREAK}$2${FIELD_BREAK}`)
    : text;
}

/** Whether `text` holds a month and a day. */
export function hasFullDate(text: string): boolean {
  return findFirstDate(FIELD_BREAK + text)?.mark.month !== undefined;
}

/** The month that a heading such as `1월 큐티 본문` or `January 2027` names. */
export function findHeadingMonth(line: string): DateMark | null {
  const [, koreanYear, koreanMonth, name, year] = MONTH_HEADING_PATTERN.exec(line) ?? [];
  const month = name ? parseMonthName(name) : Number(koreanMonth);
  return month >= 1 && month <= 12 ? { year: toNumber(koreanYear ?? year), month } : null;
}
