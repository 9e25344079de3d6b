import { getDeviceLocalDate } from './deviceLocale';
import { nativeState } from '../../../tests/support/nativeState';

it.each([
  ['Asia/Seoul', '2027-01-10'],
  ['GMT+9', '2027-01-10'],
  ['GMT+09:00', '2027-01-10'],
  ['GMT+0900', '2027-01-10'],
  ['GMT-8', '2027-01-09'],
  ['GMT', '2027-01-09'],
])('gives the local date of a device that reports the zone %s', (timezone, expectedDate) => {
  nativeState.timezone = timezone;

  expect(getDeviceLocalDate(Date.parse('2027-01-09T20:30Z'))).toBe(expectedDate);
});
