const POLL_INTERVAL_MS = 100;

/** Polls until `assertion` stops throwing, and returns its result. */
export async function waitUntil<Result>(
  assertion: () => Result | Promise<Result>,
  timeoutMs = 60_000,
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}
