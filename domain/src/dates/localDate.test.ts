import { addLocalDays, getLocalDate, isValidTimezone } from './localDate';

describe('getLocalDate', () => {
  it.each([
    ['2027-01-09T20:30Z', 'Asia/Seoul', '2027-01-10'],
    ['2027-01-09T14:59Z', 'Asia/Seoul', '2027-01-09'],
    ['2027-01-09T15:00Z', 'Asia/Seoul', '2027-01-10'],
    ['2027-01-10T03:00Z', 'America/Los_Angeles', '2027-01-09'],
  ])('puts %s in %s on %s', (time, timezone, expectedDate) => {
    expect(getLocalDate(Date.parse(time), timezone)).toBe(expectedDate);
  });
});

describe('addLocalDays', () => {
  it('crosses a leap day', () => {
    expect(addLocalDays('2028-02-28', 2)).toBe('2028-03-01');
  });
});

describe('isValidTimezone', () => {
  it('rejects a name that is not an IANA zone', () => {
    expect(isValidTimezone('Seoul')).toBe(false);
  });
});
