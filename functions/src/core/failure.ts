import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';

import type { FailureReason } from '@streamside/domain/callable';

const CODES_BY_REASON: Partial<Record<FailureReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  invalidInput: 'invalid-argument',
  emailCodeRateLimited: 'resource-exhausted',
  inviteCodeRateLimited: 'resource-exhausted',
  rateLimited: 'resource-exhausted',
  emailSendFailed: 'unavailable',
  inviteCodeNotFound: 'not-found',
  groupNotFound: 'not-found',
  joinRequestNotFound: 'not-found',
  contentNotFound: 'not-found',
  accountSuspended: 'permission-denied',
  notLeader: 'permission-denied',
  notAllowed: 'permission-denied',
};

/** An error whose `details.reason` the app maps to translated text. */
export function createFailure(reason: FailureReason, message: string): HttpsError {
  return new HttpsError(CODES_BY_REASON[reason] ?? 'failed-precondition', message, { reason });
}
