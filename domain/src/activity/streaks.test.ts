import fc from 'fast-check';

import { calculateCurrentStreak, calculateLongestStreak } from './streaks';
import { addLocalDays } from '../dates/localDate';

const FIRST_DATE = '2027-02-20';
const SEED = 20270110;

const attendanceFlags = fc.array(fc.oneof(fc.constant(true), fc.boolean()), {
  minLength: 2,
  maxLength: 400,
  size: 'max',
});
const toDates = (flags: boolean[]) =>
  flags.flatMap((isPresent, dayIndex) => (isPresent ? addLocalDays(FIRST_DATE, dayIndex) : []));

function countRunsByDay(flags: boolean[]) {
  let run = 0;
  return flags.map((isPresent) => (run = isPresent ? run + 1 : 0));
}

describe('calculateCurrentStreak', () => {
  it.each([
    ['ends today', ['2027-01-08', '2027-01-09', '2027-01-10'], 3],
    ['ends yesterday while today is open', ['2027-01-08', '2027-01-09'], 2],
    ['is broken by a missed day', ['2027-01-07', '2027-01-08'], 0],
    ['ignores a day that lies ahead after a flight west', ['2027-01-10', '2027-01-11'], 1],
  ])('%s', (_description, dates, expectedStreak) => {
    expect(calculateCurrentStreak(dates, '2027-01-10')).toBe(expectedStreak);
  });

  it('runs across a change to daylight saving time', () => {
    const dates = ['2027-03-13', '2027-03-14', '2027-03-15'];
    expect(calculateCurrentStreak(dates, '2027-03-15')).toBe(3);
  });

  it('equals a day-by-day count', () => {
    const property = fc.property(attendanceFlags, (flags) => {
      const runs = countRunsByDay(flags);
      const today = addLocalDays(FIRST_DATE, flags.length - 1);
      expect(calculateCurrentStreak(toDates(flags), today)).toBe(runs.at(-1) || runs.at(-2));
    });
    fc.assert(property, { seed: SEED });
  });
});

describe('calculateLongestStreak', () => {
  it('equals a day-by-day count, in any order and with repeated dates', () => {
    const property = fc.property(attendanceFlags, (flags) => {
      const dates = [...toDates(flags).reverse(), ...toDates(flags)];
      expect(calculateLongestStreak(dates)).toBe(Math.max(...countRunsByDay(flags)));
    });
    fc.assert(property, { seed: SEED });
  });
});
