import { createSchedulePreview } from './schedulePreview';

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
