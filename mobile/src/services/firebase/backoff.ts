const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff with jitter; `failureCount` starts at 1. */
export function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
