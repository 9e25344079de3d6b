import { getEmailCodeRateLimits } from './emailCodeLimits';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { reserveAttempt } from '../core/rateLimit';

it.each([
  ['hannah+2@example.com', false],
  ['grace+1@example.com', true],
])('after a code for hannah+1@example.com, allows one for %s: %s', async (email, isExpected) => {
  const firestore = createIsolatedFirestore();
  await reserveAttempt(firestore, getEmailCodeRateLimits('hannah+1@example.com', 'client'));

  const reservation = await reserveAttempt(firestore, getEmailCodeRateLimits(email, 'client'));

  expect(reservation !== null).toBe(isExpected);
});
