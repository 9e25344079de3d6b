import { addLocalDate, createEmptyNote, hasNoteContent, suggestServiceType } from './noteContent';
import { suggestPreachers } from './noteSearch';
import { addLocalDays } from '../dates/localDate';

it.each([
  ['Sunday', 5, '2027-01-03', 'dawn'],
  ['Sunday', 7, '2027-01-03', 'sundayMorning'],
  ['Sunday', 11, '2027-01-03', 'sundayMorning'],
  ['Sunday', 14, '2027-01-03', 'sundayAfternoon'],
  ['Tuesday', 5, '2027-01-05', 'dawn'],
  ['Tuesday', 19, '2027-01-05', 'other'],
  ['Wednesday', 6, '2027-01-06', 'dawn'],
  ['Wednesday', 19, '2027-01-06', 'wednesday'],
  ['Friday', 21, '2027-01-08', 'fridayPrayer'],
])('suggests the service for %s at %i:00', (_weekday, hour, localDate, expectedType) => {
  expect(suggestServiceType(localDate, hour)).toBe(expectedType);
});

it.each([
  [{}, false],
  [{ title: ' ', body: '\n\n' }, false],
  [{ preacher: 'Pastor Jung' }, true],
  [{ passageRef: 'John.3.16' }, true],
])('hasNoteContent(%j) is %s', (fields, expected) => {
  expect(hasNoteContent({ ...createEmptyNote('2027-01-03', 'dawn'), ...fields })).toBe(expected);
});

describe('addLocalDate', () => {
  it('records a day once', () => {
    expect(addLocalDate(['2027-01-03'], '2027-01-03')).toEqual(['2027-01-03']);
  });

  it('drops the oldest day past 366', () => {
    const days = Array.from({ length: 367 }, (_, index) => addLocalDays('2026-01-01', index));

    expect(addLocalDate(days.slice(0, -1), days.at(-1))).toEqual(days.slice(1));
  });
});

it.each([
  ['', ['Pastor John Jung', 'Rev. Hope Han']],
  ['hope', ['Rev. Hope Han']],
  ['Rev. Hope Han', []],
])('suggests preachers for "%s"', (input, expectedNames) => {
  expect(suggestPreachers(['Pastor John Jung', 'Rev. Hope Han'], input)).toEqual(expectedNames);
});
