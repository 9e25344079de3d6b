import { EMAIL_CODE_RESEND_DELAY_MS } from '@streamside/domain/accounts/emailCode';

import type { RateLimit } from '../core/rateLimit';

const HOUR_MS = 3_600_000;

/** `name+alias@host` is delivered to `name@host`, so all of its aliases share one key. */
export function getEmailRateLimitKey(email: string): string {
  return `emailCode:${email.replace(/\+.*@/, '@')}`;
}

export function getEmailCodeRateLimits(email: string, clientAddress: string): RateLimit[] {
  const key = getEmailRateLimitKey(email);
  return [
    { key, maxCount: 1, windowMs: EMAIL_CODE_RESEND_DELAY_MS },
    { key, maxCount: 5, windowMs: HOUR_MS },
    // High, because a whole church may share one address.
    { key: `emailCodeIp:${clientAddress}`, maxCount: 300, windowMs: HOUR_MS },
  ];
}
