import { z } from 'zod';

export const PASSCODE_LENGTH = 6;
export const LOCK_DELAY_MINUTES = [0, 1, 5, 15, 60] as const;

const FREE_ATTEMPT_COUNT = 4;
const RETRY_DELAYS_MS = [30_000, 60_000, 300_000, 900_000, 3_600_000];

export const appLockSchema = z.object({
  salt: z.string(),
  passcodeHash: z.string(),
  delayMinutes: z.number(),
  usesBiometrics: z.boolean(),
  /** Wrong passcodes since the last unlock. */
  failureCount: z.number(),
  lastFailureAt: z.number(),
});
export type AppLockRecord = z.infer<typeof appLockSchema>;

/** How long until a passcode is accepted again. A clock that is set back does not lengthen it. */
export function getRemainingWaitMs(
  { failureCount, lastFailureAt }: Pick<AppLockRecord, 'failureCount' | 'lastFailureAt'>,
  nowMs: number,
): number {
  const delayIndex = Math.min(failureCount - FREE_ATTEMPT_COUNT, RETRY_DELAYS_MS.length) - 1;
  const delayMs = RETRY_DELAYS_MS[delayIndex] ?? 0;
  return Math.max(0, delayMs - Math.abs(nowMs - lastFailureAt));
}
