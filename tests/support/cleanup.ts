const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test. Later registrations run first. */
export function registerCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
