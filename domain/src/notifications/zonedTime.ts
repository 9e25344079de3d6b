function createFormatter(timezone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone: timezone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
}

/** The wall clock of `timezone` at `timeMs`, read as if it were UTC. */
function getWallClockMs(timeMs: number, formatter: Intl.DateTimeFormat): number {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = (
    formatter.format(timeMs).match(/\d+/g) ?? []
  ).map(Number);
  // Some engines write midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/**
 * Returns a function from a day and an `HH:mm` in `timezone` to epoch milliseconds. `new Date()`
 * would not do: Hermes keeps the zone that the app started in.
 */
export function createZonedTimeParser(
  timezone: string,
): (localDate: string, timeOfDay: string) => number {
  const formatter = createFormatter(timezone);
  const getOffsetMs = (timeMs: number): number => getWallClockMs(timeMs, formatter) - timeMs;

  return (localDate, timeOfDay) => {
    const wallClockMs = Date.parse(`${localDate}T${timeOfDay}:00Z`);
    // The second pass corrects an estimate that lies across a daylight saving change.
    const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
    return wallClockMs - getOffsetMs(estimateMs);
  };
}

/** The wall clock of `timezone` at `timeMs`, as `yyyy-MM-ddTHH:mm`. */
export function formatZonedTime(timeMs: number, timezone: string): string {
  return new Date(getWallClockMs(timeMs, createFormatter(timezone))).toISOString().slice(0, 16);
}
