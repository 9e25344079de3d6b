import { getRemainingWaitMs } from './appLock';

it.each([
  [0, 0],
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 300_000],
  [9, 3_600_000],
  [50, 3_600_000],
])('after %i wrong passcodes waits %i ms', (failureCount, expectedMs) => {
  expect(getRemainingWaitMs({ failureCount, lastFailureAt: 1000 }, 1000)).toBe(expectedMs);
});

it('counts the wait from the last failure', () => {
  expect(getRemainingWaitMs({ failureCount: 5, lastFailureAt: 1000 }, 11_000)).toBe(20_000);
});

it('does not lengthen the wait when the clock is set back', () => {
  expect(getRemainingWaitMs({ failureCount: 5, lastFailureAt: 11_000 }, 1000)).toBeLessThan(30_000);
});
