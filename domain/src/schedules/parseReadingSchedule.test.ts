import {
  MAX_SCHEDULE_TEXT_LENGTH,
  parseReadingSchedule,
  type ParsedSchedule,
} from './parseReadingSchedule';
import { formatPassageRef } from '../scripture/passage';

const parseText = (text: string, options = {}) =>
  parseReadingSchedule(text, { referenceDate: '2027-01-01', locale: 'ko', ...options });

/** Each day as `MM-dd reference; reference`, in English. */
function describeDays({ days }: ParsedSchedule) {
  return days.map(
    ({ date, passageRefs }) =>
      `${date.replace('2027-', '')} ${passageRefs.map((ref) => formatPassageRef(ref, 'en')).join('; ')}`,
  );
}

const CHAT_MESSAGE =
  '1월 큐티 본문\n1/4(월) 룻 1:1-14 빈손으로 돌아오는 길\n1/5(화) 1:15~2:7\n10일(주일) 시편 23편';
const BOOKLET_PAGE = '2027.01.04\n그물을 내려놓고\n본문 : 누가복음(Luke) 5:1 - 5:11 찬송가 324장';
const SECTIONED_PAGE =
  '2027.01.05\n룻기\u00A01\u00A0:\u00A01~14\n빈손으로 돌아오는 길\n흉년을 피해 떠난 가족 1:1~5';
const LABELLED_FIELDS =
  '다시 세우는 손 날  짜 : 2027년 1월 6일 수요일 찬  송 : 383장  성  경 : 느헤미야 2:11~20\n성벽 앞의 눈물 날  짜 : 2027년 1월 5일 화요일 찬  송 : 365장  성  경 : 느헤미야 1:1~11';
const UNDATED_TEXT = 'Saturday: Romans 13 – 16\nSunday: 2 Kings 1 – 3';

const LAYOUTS = [
  [
    'a book named once',
    CHAT_MESSAGE,
    ['01-04 Ruth 1:1–14', '01-05 Ruth 1:15–2:7', '01-10 Psalm 23:1–6'],
  ],
  ['a hymn', BOOKLET_PAGE, ['01-04 Luke 5:1–11']],
  ['a section inside the reading', SECTIONED_PAGE, ['01-05 Ruth 1:1–14']],
  [
    'days with no month',
    '5\t화\t빈손으로 돌아오는 길\t룻기 1:1~14\n6\t수\t이삭 줍는 아침\t룻기 1:15~2:7\n2027. 1. 7\t목\t룻기\t2:8-23',
    ['01-05 Ruth 1:1–14', '01-06 Ruth 1:15–2:7', '01-07 Ruth 2:8–23'],
  ],
  [
    'the date last',
    '[새벽] 사도행전 3장 1절-10절 _ 2027. 1. 4(월)\n[새벽] 사도행전 3장 11절-26절 _ 2027. 1. 5(화)',
    ['01-04 Acts 3:1–10', '01-05 Acts 3:11–26'],
  ],
  [
    'a change of year',
    '[아침] 12월 31일 함께 읽는 말씀 (시 90:1-12)\n[아침] 1월 1일 함께 읽는 말씀 (수 1:1-9)\n[아침] 1월 2일 함께 읽는 말씀 (요일 1:5-10)',
    ['2026-12-31 Psalm 90:1–12', '01-01 Joshua 1:1–9', '01-02 1 John 1:5–10'],
  ],
  [
    'labelled fields, newest first',
    LABELLED_FIELDS,
    ['01-05 Nehemiah 1:1–11', '01-06 Nehemiah 2:11–20'],
  ],
  [
    'several passages a day',
    '01-04 민3-4 눅2:1-21 욥5,6 몬',
    ['01-04 Numbers 3:1–4:49; Luke 2:1–21; Job 5:1–6:30; Philemon 1:1–25'],
  ],
  [
    'a CSV header',
    'Date,Passage1,Passage2,Passage3,Passage4\n2027-01-04,Lev 2, Mk 3-4, Neh 1, 2 Co 1,',
    ['01-04 Leviticus 2:1–16; Mark 3:1–4:41; Nehemiah 1:1–11; 2 Corinthians 1:1–24'],
  ],
  [
    'the book in the heading',
    'A winter walk through Luke\nSaturday 2nd January\t4:1-13\nSunday 3rd January\tRest\nMonday 4th January\t4:14-21a',
    ['01-02 Luke 4:1–13', '01-04 Luke 4:14–21'],
  ],
  [
    'no separator',
    "New Year's Day January 1 John 1:1-18\nSaturday January 2 John 1: 19-34",
    ['01-01 John 1:1–18', '01-02 John 1:19–34'],
  ],
  [
    'bullets under a date',
    'Monday, January 4\n• Psalm 27: 1-6 - Light in a dark week\n• 2 Timothy 1:3-7 - A faith handed down',
    ['01-04 Psalm 27:1–6; 2 Timothy 1:3–7'],
  ],
  [
    'a numbered list under a month',
    'January\n1. 1 Peter 1:3-9\n2. 2 Kings 5:1-14; Luke 4:27',
    ['01-01 1 Peter 1:3–9', '01-02 2 Kings 5:1–14; Luke 4:27'],
  ],
  [
    'a day after its weekday',
    'Sat 2 Mark 1:1\nSun 3 1 John 1:1\nMon 4th John 1:1',
    ['01-02 Mark 1:1', '01-03 1 John 1:1', '01-04 John 1:1'],
  ],
  [
    'bullets with a day after its weekday',
    '• Sun 3 John 1:1\n• Mon 4 John 1:2',
    ['01-03 John 1:1', '01-04 John 1:2'],
  ],
  [
    'separators after a day number',
    'Mon 4 - Mark 1:1\nTue 12, Mark 1:2\nWed  20:  Mark 1:3',
    ['01-04 Mark 1:1', '01-12 Mark 1:2', '01-20 Mark 1:3'],
  ],
  [
    'an hour after a weekday',
    'Mon 6 am Mark 1:1\nTue 6 am Mark 1:2',
    ['01-04 Mark 1:1', '01-05 Mark 1:2'],
  ],
  [
    'a number after only some weekdays',
    'Mon 1 John 1:1\nThu 5 loaves John 6:9\nFri Psalm 1:1',
    ['01-04 1 John 1:1', '01-07 John 6:9', '01-08 Psalm 1:1'],
  ],
  [
    'a numbered book after a weekday',
    'Sat 1 John 1:1\nSun 2 John 1:1',
    ['01-02 1 John 1:1', '01-03 2 John 1:1'],
  ],
  ['weekdays with no dates', UNDATED_TEXT, ['01-02 Romans 13:1–16:27', '01-03 2 Kings 1:1–3:27']],
  ['a spreadsheet’s date serial', '46391,Mark 1:1', ['01-04 Mark 1:1']],
  [
    'numbered days',
    'Day 1: Mark 1:1-8\nDay 2: Mark 1:9-15',
    ['01-01 Mark 1:1–8', '01-02 Mark 1:9–15'],
  ],
  ['the day before the month', '3/2 Mark 1:1\n4/2 Mark 1:2', ['02-03 Mark 1:1', '02-04 Mark 1:2']],
  [
    'Wednesday before a verse',
    '1/5 화 룻 1:1-14\n1/6 수 1:15-22',
    ['01-05 Ruth 1:1–14', '01-06 Ruth 1:15–22'],
  ],
  [
    'Joshua after a date',
    '1/5 수 1:1-9\n1/6 수 1:10-18',
    ['01-05 Joshua 1:1–9', '01-06 Joshua 1:10–18'],
  ],

  [
    'a meeting time after a weekday',
    '1/4(월) 눅 1:5~25\n금요일 7:30에 만나요!',
    ['01-04 Luke 1:5–25'],
  ],
  [
    'a meeting time in a sentence',
    'Jan 4 Luke 1:5-25\nSee you Friday at 7:30!',
    ['01-04 Luke 1:5–25'],
  ],
  ['one verse a day', 'Jan 4 Luke 7:29\nJan 5 7:30', ['01-04 Luke 7:29', '01-05 Luke 7:30']],
  ['two lines for one date', 'Jan 4 Psalm 1\nJan 4 Mark 1:1', ['01-04 Psalm 1:1–6; Mark 1:1']],
  [
    'days that run into the next month',
    '1월 31일 막 1:1\n1일 막 1:2',
    ['01-31 Mark 1:1', '02-01 Mark 1:2'],
  ],
  [
    'more than half a year',
    'Jan 4 Mark 1:1\nMay 4 Mark 1:2\nSep 4 Mark 1:3',
    ['01-04 Mark 1:1', '05-04 Mark 1:2', '09-04 Mark 1:3'],
  ],
  [
    'the book at both ends of a range',
    '1월 4일 창세기 1장~창세기 3장\n1월 5일 막 1:1~막 1:8',
    ['01-04 Genesis 1:1–3:24', '01-05 Mark 1:1–8'],
  ],
  ['a dash between two books', 'Jan 4 Psalm 1 - Mark 1:1', ['01-04 Psalm 1:1–6; Mark 1:1']],
  [
    'ranges in words',
    'Jan 4 Mark 1 v 1-8\nJan 5 Mark 1:9 to 15\n1월 6일 막 1장 16절에서 20절',
    ['01-04 Mark 1:1–8', '01-05 Mark 1:9–15', '01-06 Mark 1:16–20'],
  ],
  [
    'a title that would number a book',
    'Jan 4 John 2 The wedding\nJan 5 Mark 1 John the Baptist',
    ['01-04 John 2:1–25', '01-05 Mark 1:1–45'],
  ],
  [
    'a space inside a Korean name',
    '1월 4일 사무엘 상 1:1\n1월 5일 고린도 전서 1:1',
    ['01-04 1 Samuel 1:1', '01-05 1 Corinthians 1:1'],
  ],
  [
    'row numbers before the dates',
    '①1월4일 막1:1\n2) 1월 5일 막 1:2\n3\t20270106\t막 1:3',
    ['01-04 Mark 1:1', '01-05 Mark 1:2', '01-06 Mark 1:3'],
  ],
  [
    'a title that names a short book',
    'Jan 4 1 Kings 18:7 Obadiah meets Elijah',
    ['01-04 1 Kings 18:7'],
  ],
  ['an emoji as a bullet', '✅1.4(월) 막 1:1', ['01-04 Mark 1:1']],
  ['a chat app’s time stamp', '[김은혜] [오후 3:20] 1월 4일 막 1:1', ['01-04 Mark 1:1']],
  [
    'a dash after the date',
    'Jan 4 - 1 John 1:1\nJan 5 - 2:1-6',
    ['01-04 1 John 1:1', '01-05 1 John 2:1–6'],
  ],
];

describe.each([
  ['as pasted', (text: string) => text],
  [
    'with a byte order mark, CRLF and blank rows',
    (text: string) => `\uFEFF${text.replaceAll('\n', ' \r\n\r\n')}`,
  ],
])('a schedule %s', (_name, convertText) => {
  it.each(LAYOUTS)('is read with %s', (_layout, text, expectedDays) => {
    const schedule = parseText(convertText(text));

    expect([describeDays(schedule), schedule.problems]).toEqual([expectedDays, []]);
  });
});

it.each([
  [CHAT_MESSAGE, ['빈손으로 돌아오는 길', '', '']],
  [BOOKLET_PAGE, ['그물을 내려놓고']],
  ['Jan 4,Mark 1,Grace (part one) 🙏,checked', ['Grace (part one) 🙏']],
  ['Jan 4,Mark 1,Our family 👩‍👧', ['Our family 👩‍👧']],
  ['2027-01-05;화;빈손으로;룻기 1:1~14', ['빈손으로']],
  ['Jan 4 Luke 1:26-38 (Let it be)', ['Let it be']],
  [SECTIONED_PAGE, ['빈손으로 돌아오는 길']],
  [LABELLED_FIELDS, ['성벽 앞의 눈물', '다시 세우는 손']],
])('finds the titles of layout %#', (text, expectedTitles) => {
  expect(parseText(text).days.map(({ title }) => title)).toEqual(expectedTitles);
});

it('asks for a start date only when the text has no dates', () => {
  expect([UNDATED_TEXT, CHAT_MESSAGE].map((text) => parseText(text).needsStartDate)).toEqual([
    true,
    false,
  ]);
});

it('starts an undated text on the confirmed date', () => {
  expect(parseText(UNDATED_TEXT, { startDate: '2027-02-10' }).days.map(({ date }) => date)).toEqual(
    ['2027-02-10', '2027-02-11'],
  );
});

it.each([
  ['weekdayMismatch', '1월 4일(화) 막 1:1', 1],
  ['invalidDate', '2/30 막 1:1', 1],
  ['verseOutOfRange', '1월 4일 막 2:13-71', 1],
  ['duplicateDate', 'Jan 4 Mark 1\nJan 5 Mark 2\nJan 4 Mark 3', 3],
  ['ambiguousDate', '3/4 Mark 1', 1],
  ['unknownBook', 'Jan 4 Ruth 1:1\nJan 5 Tobit 1:2', 2],
  ['dateMissing', 'Jan 4 Mark 1\n\nMark 2', 3],
  ['passageMissing', 'Jan 4 Mark 1\nJan 5 To be announced', 2],
  ['multipleDates', 'Jan 4 Mark 1 Jan 5 Mark 2', 1],
  ['multipleDates', 'Jan 4-8 Mark 1', 1],
  ['multipleDates', '1월 4일(월) ~ 9일(토) 막 1장', 1],
  ['unreadableNumbers', 'Jan 4 Genesis 50 - Exodus 2', 1],
  ['tooManyPassages', 'Jan 4 창1 출1 레1 민1 신1 삿1', 1],
  ['textTooLong', 'x'.repeat(MAX_SCHEDULE_TEXT_LENGTH + 1), 1],
])('reports %s with its line', (reason, text, lineNumber) => {
  expect(parseText(text).problems).toMatchObject([{ lineNumber, reason }]);
});
