import { getPresetPeriod } from './period';

it.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['lastYear', '2027-01-10', '2026-01-01', '2026-12-31'],
] as const)('resolves %s on %s', (preset, today, startDate, endDate) => {
  expect(getPresetPeriod(preset, today)).toEqual({ startDate, endDate });
});
