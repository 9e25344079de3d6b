import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { CallableRequest } from 'firebase-functions/v2/https';

import {
  requestEmailCodeContract,
  verifyEmailCodeContract,
} from '@streamside/domain/accounts/emailCode';

import { getEmailCodeRateLimits } from './emailCodeLimits';
import { createEmailCodeMessage } from './emailCodeMessage';
import { consumeEmailCode, generateEmailCode, storeEmailCode } from './emailCodes';
import { resolveEmailUserId } from './emailIdentities';
import { createPublicCallable } from '../core/callable';
import { createFailure } from '../core/failure';
import { sendEmail, smtpPassword } from '../core/mailer';
import { reserveAttempt } from '../core/rateLimit';

// Google's front end appends the peer's address to X-Forwarded-For; earlier entries are the
// caller's own claim.
function getClientAddress({ rawRequest }: CallableRequest): string {
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwardedAddress ?? rawRequest.ip ?? 'unknown';
}

export const requestEmailCode = createPublicCallable(
  requestEmailCodeContract,
  async ({ email, locale }, request) => {
    const firestore = getFirestore();
    const reservation = await reserveAttempt(
      firestore,
      getEmailCodeRateLimits(email, getClientAddress(request)),
    );
    if (!reservation) throw createFailure('emailCodeRateLimited', 'request rate limit exceeded');

    const code = generateEmailCode();
    try {
      await sendEmail({ to: email, ...createEmailCodeMessage(code, locale) });
    } catch (error) {
      logError('sendEmail failed in requestEmailCode', error);
      await reservation.release();
      throw createFailure('emailSendFailed', 'the SMTP server did not accept the message');
    }
    // After the send, so that a failed resend leaves the earlier code and its attemptCount.
    await storeEmailCode(firestore, email, code);
  },
  { secrets: [smtpPassword] },
);

export const verifyEmailCode = createPublicCallable(
  verifyEmailCodeContract,
  async ({ email, code, retryKey }) => {
    const firestore = getFirestore();
    await consumeEmailCode(firestore, email, code, retryKey);
    const userId = await resolveEmailUserId(firestore, email);
    return { customToken: await getAuth().createCustomToken(userId) };
  },
);
