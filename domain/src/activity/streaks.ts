const DAY_MS = 86_400_000;

// A date-only string parses as UTC, which has no daylight saving time.
function toDayNumber(localDate: string): number {
  return Date.parse(localDate) / DAY_MS;
}

/** Consecutive days ending today, or ending yesterday when today has no attendance yet. */
export function calculateCurrentStreak(attendanceDates: Iterable<string>, today: string): number {
  const days = new Set([...attendanceDates].map(toDayNumber));
  const lastDay = days.has(toDayNumber(today)) ? toDayNumber(today) : toDayNumber(today) - 1;
  let streak = 0;
  while (days.has(lastDay - streak)) streak += 1;
  return streak;
}

export function calculateLongestStreak(attendanceDates: Iterable<string>): number {
  const days = new Set([...attendanceDates].map(toDayNumber));
  let longestStreak = 0;
  for (const firstDay of days) {
    if (days.has(firstDay - 1)) continue;
    let streak = 1;
    while (days.has(firstDay + streak)) streak += 1;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}
