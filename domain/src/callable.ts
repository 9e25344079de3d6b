import { z } from 'zod';

export const FUNCTIONS_REGION = 'asia-northeast3';

/** What the app and the server agree on for one callable function. */
export interface CallableContract<Input extends z.ZodType, Output extends z.ZodType> {
  name: string;
  inputSchema: Input;
  outputSchema: Output;
  /** For a call that can outlast the usual request timeout. */
  timeoutMs?: number;
}

export function defineCallable<Input extends z.ZodType, Output extends z.ZodType>(
  name: string,
  inputSchema: Input,
  outputSchema: Output,
  timeoutMs?: number,
): CallableContract<Input, Output> {
  return { name, inputSchema, outputSchema, timeoutMs };
}

export const emptyInputSchema = z.strictObject({});
export const emptyOutputSchema = z.object({});

/** The values of `details.reason` on a failed call. The app has a message for each. */
export const failureReasonSchema = z.enum([
  'unauthenticated',
  'invalidInput',
  'accountMissing',
  'accountDeleted',
  'accountSuspended',
  'emailCodeWrong',
  'emailCodeExpired',
  'emailCodeAttemptsExceeded',
  'emailCodeRateLimited',
  'emailSendFailed',
  'signInMethodInUse',
  'signInMethodAlreadyLinked',
  'lastSignInMethod',
  'inviteCodeNotFound',
  'inviteCodeRateLimited',
  'groupNotFound',
  'groupFull',
  'groupLimitReached',
  'personalSpace',
  'notLeader',
  'lastLeader',
  'joinRequestNotFound',
  'joinRequestDeclined',
  'requesterGroupLimitReached',
  'noSharedGroup',
  'userUnavailable',
  'contentNotFound',
  'notAllowed',
  'rateLimited',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;
