import { z } from 'zod';

import { failureReasonSchema, type FailureReason } from '@streamside/domain/callable';

export class RequestTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The request exceeded timeoutMs (${timeoutMs})`);
    this.name = 'RequestTimeoutError';
  }
}

export class OfflineError extends Error {
  constructor() {
    super('The device is offline');
    this.name = 'OfflineError';
  }
}

const codedErrorSchema = z.object({ code: z.string() });
const callableErrorSchema = z.object({ details: z.object({ reason: failureReasonSchema }) });

const NETWORK_ERROR_CODES = [
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'auth/timeout',
  'functions/deadline-exceeded',
  'functions/unavailable',
  // The functions SDK reports a failed fetch with this code.
  'functions/internal',
];

export function getErrorCode(error: unknown): string | undefined {
  return codedErrorSchema.safeParse(error).data?.code;
}

export function getFailureReason(error: unknown): FailureReason | undefined {
  return callableErrorSchema.safeParse(error).data?.details.reason;
}

export function isPermissionDenied(error: unknown): boolean {
  return getErrorCode(error) === 'permission-denied';
}

export function isNetworkError(error: unknown): boolean {
  return (
    error instanceof RequestTimeoutError ||
    error instanceof OfflineError ||
    NETWORK_ERROR_CODES.includes(getErrorCode(error) ?? '')
  );
}

/** True when sending the same write again cannot succeed. */
export function isPermanentError(error: unknown): boolean {
  return isPermissionDenied(error) || getErrorCode(error) === 'invalid-argument';
}
