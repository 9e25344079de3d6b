import { parseReadingSchedule } from './parseReadingSchedule';
import {
  createSchedulePreview,
  isPreviewProblem,
  listPreviewProblems,
  mergePreviewItems,
} from './schedulePreview';

const TODAY = '2027-01-01';
const STORED_DAY = { date: TODAY, passageRefs: ['Ps.1.1'], title: 'Two ways', question: 'Which?' };
const NEW_DAY = { date: TODAY, passageRefs: ['Mark.1.1'], title: '', question: '' };

it('names the passages that a day replaces', () => {
  expect(createSchedulePreview([NEW_DAY], [STORED_DAY], TODAY)).toEqual([
    { ...NEW_DAY, replacedRefs: ['Ps.1.1'], isEditable: true },
  ]);
});

it('keeps the title and question of a day whose passages stay the same', () => {
  expect(
    createSchedulePreview([{ ...NEW_DAY, passageRefs: ['Ps.1.1'] }], [STORED_DAY], TODAY),
  ).toEqual([{ ...STORED_DAY, replacedRefs: [], isEditable: true }]);
});

it.each([
  ['2028-01-02', true],
  ['2028-01-03', false],
])('marks %s as isEditable: %s', (date, isEditable) => {
  expect(createSchedulePreview([{ ...NEW_DAY, date }], [], TODAY)).toMatchObject([{ isEditable }]);
});

describe('the problems of a paste', () => {
  /** Each row as its date, and a problem as its line and its own date. */
  function describeRows(text: string) {
    const schedule = parseReadingSchedule(text, { referenceDate: TODAY, locale: 'en' });
    const days = schedule.days.map((day) => ({ ...day, question: '' }));
    return mergePreviewItems(
      createSchedulePreview(days, [], TODAY),
      listPreviewProblems(text, schedule),
    ).map((item) =>
      isPreviewProblem(item) ? [item.line, item.hasOwnDate && item.date] : item.date,
    );
  }

  it('lists a problem at its date', () => {
    expect(describeRows('Jan 6 Mark 3:1\nJan 5 Mark 2:13-71\nJan 4 Mark 1:1')).toEqual([
      '2027-01-04',
      ['Jan 5 Mark 2:13-71', '2027-01-05'],
      '2027-01-06',
    ]);
  });

  it('gives a line under a date heading that date', () => {
    expect(describeRows('Monday, January 4\n• Mark 2:13-71')).toEqual([
      ['• Mark 2:13-71', '2027-01-04'],
    ]);
  });

  it('lists a line with no valid date after the day above it', () => {
    expect(describeRows('Feb 27 Mark 1:1\nFeb 30 Mark 1:2\nMar 1 Mark 1:3')).toEqual([
      '2027-02-27',
      ['Feb 30 Mark 1:2', false],
      '2027-03-01',
    ]);
  });
});
