// Android's share call resolves before its chooser has paused the app.
const LAUNCH_DURATION_MS = 2000;

let openCount = 0;
let lastOpenedAt = 0;

/**
 * Runs a call that shows a picker, the camera, the share sheet or a prompt. Android reports each
 * as leaving the app, which the app lock must tell from the user leaving it.
 */
export async function runSystemPrompt<Result>(openPrompt: () => Promise<Result>): Promise<Result> {
  openCount += 1;
  lastOpenedAt = Date.now();
  try {
    return await openPrompt();
  } finally {
    openCount -= 1;
  }
}

/** Call when the app enters the background. One prompt accounts for one such event. */
export function consumeSystemPrompt(): boolean {
  const isOpen = openCount > 0 || Math.abs(Date.now() - lastOpenedAt) < LAUNCH_DURATION_MS;
  lastOpenedAt = 0;
  return isOpen;
}
