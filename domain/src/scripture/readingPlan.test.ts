import { BOOKS, OLD_TESTAMENT_BOOK_COUNT } from './books';
import { includesPosition, parsePassageRef } from './passage';
import { findPassageError } from './passageValidation';
import { getPlanEntry, getPlanPassageRef } from './readingPlan';
import { addLocalDays } from '../dates/localDate';
import { LOCALES } from '../fields';

const LEAP_YEAR_ENTRIES = Array.from({ length: 366 }, (_, dayIndex) => {
  const entry = getPlanEntry(addLocalDays('2028-01-01', dayIndex));
  return { ...entry, passage: parsePassageRef(entry.passageRef) };
});

it('has a different passage for each of 366 days', () => {
  expect(new Set(LEAP_YEAR_ENTRIES.map(({ passageRef }) => passageRef)).size).toBe(366);
});

it.each(LOCALES)('has only passages that are valid in %s', (locale) => {
  expect(LEAP_YEAR_ENTRIES.filter(({ passage }) => findPassageError(passage, locale))).toEqual([]);
});

it('keeps each passage to 5 to 20 verses of one chapter', () => {
  const invalidEntries = LEAP_YEAR_ENTRIES.filter(({ passage: { start, end } }) => {
    const verseCount = end.verse - start.verse + 1;
    return start.chapter !== end.chapter || verseCount < 5 || verseCount > 20;
  });

  expect(invalidEntries).toEqual([]);
});

it('takes each key verse from its passage', () => {
  const invalidEntries = LEAP_YEAR_ENTRIES.filter(
    ({ passage, keyVerse }) => !includesPosition(passage, { ...passage.start, verse: keyVerse }),
  );

  expect(invalidEntries).toEqual([]);
});

it('draws at least a third of the days from each testament', () => {
  const oldTestamentIds = BOOKS.slice(0, OLD_TESTAMENT_BOOK_COUNT).map(({ id }) => id);

  const { length: oldTestamentDayCount } = LEAP_YEAR_ENTRIES.filter(({ passage }) =>
    oldTestamentIds.includes(passage.bookId),
  );

  expect(oldTestamentDayCount).toBeGreaterThanOrEqual(122);
  expect(oldTestamentDayCount).toBeLessThanOrEqual(244);
});

it.each(['2027-12-25', '2028-12-25'])('reads the nativity on %s, leap year or not', (localDate) => {
  expect(getPlanPassageRef(localDate)).toBe('Luke.2.1-Luke.2.20');
});
