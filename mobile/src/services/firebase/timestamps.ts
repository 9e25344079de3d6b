import { Timestamp } from 'firebase/firestore';

/** The inverse of `toMillis`. `Timestamp.fromMillis` rounds down, and can miss a cursor by 1 µs. */
export function createTimestamp(timeMs: number): Timestamp {
  const timeUs = Math.round(timeMs * 1000);
  return new Timestamp(Math.floor(timeUs / 1e6), (timeUs % 1e6) * 1000);
}
