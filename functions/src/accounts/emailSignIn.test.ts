import { signInWithCustomToken } from 'firebase/auth';

import {
  EMAIL_CODE_MAX_ATTEMPTS,
  requestEmailCodeContract,
  verifyEmailCodeContract,
} from '@streamside/domain/accounts/emailCode';

import { invokeCallable } from '@/services/firebase/requests';

import { getEmailCodeRateLimits, getEmailRateLimitKey } from './emailCodeLimits';
import { consumeEmailCode } from './emailCodes';
import { UNDELIVERABLE_DOMAIN } from '../../../dev/server/smtpServer';
import { createIsolatedFirestore, getAdminFirestore } from '../../../tests/support/adminFirestore';
import { readEmailCode, readEmails } from '../../../tests/support/database';
import { issueEmailCode } from '../../../tests/support/emailCodes';
import {
  createSignedOutClient,
  createTestEmail,
  getRefusalReason,
} from '../../../tests/support/fixtures';
import { getRateLimitRef, reserveAttempt } from '../core/rateLimit';

const SECOND_MS = 1000;
const MINUTE_MS = 60_000;
const EMAIL = 'hannah@example.com';

const requestCode = (email: string, locale?: 'ko') =>
  invokeCallable(createSignedOutClient(), requestEmailCodeContract, { email, locale }, MINUTE_MS);

async function signInWithCode(email: string, code: string) {
  const client = createSignedOutClient();
  const input = { email, code };
  const { customToken } = await invokeCallable(client, verifyEmailCodeContract, input, MINUTE_MS);
  return (await signInWithCustomToken(client.auth, customToken)).user;
}

const getWrongCode = (code: string) => (code === '00000000' ? '11111111' : '00000000');

describe('requestEmailCode', () => {
  it.each([
    [undefined, /^Your Streamside code: \d{8}$/],
    ['ko' as const, /^시냇가 인증 코드: \d{8}$/],
  ])('sends an 8-digit code for locale %s', async (locale, expectedSubject) => {
    const email = createTestEmail();

    await requestCode(email, locale);

    expect(await readEmails(email)).toMatchObject([
      { subject: expect.stringMatching(expectedSubject) },
    ]);
  });

  it('sends one email for two requests at once', async () => {
    const email = createTestEmail();

    const results = await Promise.all([1, 2].map(() => getRefusalReason(requestCode(email))));

    expect(results.sort()).toEqual(['accepted', 'emailCodeRateLimited']);
    expect(await readEmails(email)).toHaveLength(1);
  });

  it('does not count a failed send against the limit', async () => {
    const email = createTestEmail().replace('example.com', UNDELIVERABLE_DOMAIN);
    await getRefusalReason(requestCode(email));

    expect(await getRefusalReason(requestCode(email))).toBe('emailSendFailed');
  });

  it('keeps the earlier code valid after a failed resend', async () => {
    const email = createTestEmail().replace('example.com', UNDELIVERABLE_DOMAIN);
    const earlierCode = await issueEmailCode(getAdminFirestore(), email);

    await getRefusalReason(requestCode(email));

    expect(await getRefusalReason(signInWithCode(email, earlierCode))).toBe('accepted');
  });

  it.each(['hannah@', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
    'refuses the address %j',
    async (email) => {
      expect(await getRefusalReason(requestCode(email))).toBe('invalidInput');
    },
  );
});

describe('verifyEmailCode', () => {
  it('accepts the emailed code pasted with a space', async () => {
    const email = createTestEmail();
    await requestCode(email);
    const code = await readEmailCode(email);

    const user = await signInWithCode(email, `${code.slice(0, 4)} ${code.slice(4)}`);

    expect(user.uid).toEqual(expect.any(String));
  });

  it('opens the same account for an address typed with capitals and spaces', async () => {
    const email = createTestEmail();
    const firstUser = await signInWithCode(email, await issueEmailCode(getAdminFirestore(), email));
    const code = await issueEmailCode(getAdminFirestore(), email);

    const secondUser = await signInWithCode(` ${email.toUpperCase()} `, code);

    expect(secondUser.uid).toBe(firstUser.uid);
  });

  it('keeps the address out of the Auth record', async () => {
    const email = createTestEmail();

    const user = await signInWithCode(email, await issueEmailCode(getAdminFirestore(), email));

    expect(user.email).toBeNull();
  });
});

describe('an issued code', () => {
  async function issueCode() {
    const firestore = createIsolatedFirestore();
    const code = await issueEmailCode(firestore, EMAIL);
    const tryCode = (input: string, email = EMAIL) =>
      getRefusalReason(consumeEmailCode(firestore, email, input));
    const [stored] = (await firestore.collection('emailCodes').get()).docs;
    return { firestore, code, tryCode, stored };
  }

  it('is stored without the code or the address', async () => {
    const { code, stored } = await issueCode();

    expect(stored.id + JSON.stringify(stored.data())).not.toMatch(new RegExp(`${code}|${EMAIL}`));
  });

  it('expires 10 minutes after it was issued', async () => {
    const startTime = Date.now();
    const { stored } = await issueCode();

    const issueTime = stored.get('expiresAt').toMillis() - 10 * MINUTE_MS;
    expect(issueTime).toBeGreaterThanOrEqual(startTime);
    expect(issueTime).toBeLessThanOrEqual(Date.now());
  });

  it('is refused once expired', async () => {
    const { code, tryCode, stored } = await issueCode();
    await stored.ref.update({ expiresAt: new Date(Date.now() - 1) });

    expect(await tryCode(code)).toBe('emailCodeExpired');
  });

  it.each([
    ['first', 'accepted'],
    ['second', 'emailCodeExpired'],
  ])(
    'once used with the key "first", with the key "%s" is %s',
    async (retryKey, expectedResult) => {
      const { firestore, code } = await issueCode();
      await consumeEmailCode(firestore, EMAIL, code, 'first');

      const result = await getRefusalReason(consumeEmailCode(firestore, EMAIL, code, retryKey));

      expect(result).toBe(expectedResult);
    },
  );

  it('works once, also for two uses at the same time', async () => {
    const { code, tryCode } = await issueCode();

    const results = await Promise.all([tryCode(code), tryCode(code)]);

    expect(results.sort()).toEqual(['accepted', 'emailCodeExpired']);
  });

  it.each([
    [EMAIL_CODE_MAX_ATTEMPTS - 1, 'accepted'],
    [EMAIL_CODE_MAX_ATTEMPTS, 'emailCodeAttemptsExceeded'],
  ])('after %i wrong attempts is %s', async (wrongAttemptCount, expectedResult) => {
    const { code, tryCode } = await issueCode();
    for (let count = 0; count < wrongAttemptCount; count++) {
      expect(await tryCode(getWrongCode(code))).toBe('emailCodeWrong');
    }

    expect(await tryCode(code)).toBe(expectedResult);
  });

  it.each([
    ['first', 'accepted'],
    ['second', 'emailCodeExpired'],
  ])(
    'once used with the retryKey first, is answered for %s with %s',
    async (retryKey, expectedResult) => {
      const { firestore, code } = await issueCode();
      await consumeEmailCode(firestore, EMAIL, code, 'first');

      const result = await getRefusalReason(consumeEmailCode(firestore, EMAIL, code, retryKey));

      expect(result).toBe(expectedResult);
    },
  );

  it('is replaced by a newer code', async () => {
    const { firestore, code, tryCode } = await issueCode();
    await issueEmailCode(firestore, EMAIL);

    expect(await tryCode(code)).toBe('emailCodeWrong');
  });

  it('does not work for another address', async () => {
    const { code, tryCode } = await issueCode();

    expect(await tryCode(code, 'grace@example.com')).toBe('emailCodeExpired');
  });
});

describe('the request limits', () => {
  const limits = getEmailCodeRateLimits(EMAIL, '127.0.0.1');
  const keys = { address: getEmailRateLimitKey(EMAIL), 'IP address': limits.at(-1).key };

  it.each([
    ['address', 1, 10 * SECOND_MS, false],
    ['address', 1, 31 * SECOND_MS, true],
    ['address', 4, 59 * MINUTE_MS, true],
    ['address', 5, 59 * MINUTE_MS, false],
    ['address', 5, 61 * MINUTE_MS, true],
    ['IP address', 299, 59 * MINUTE_MS, true],
    ['IP address', 300, 59 * MINUTE_MS, false],
    ['IP address', 300, 61 * MINUTE_MS, true],
  ])(
    'for one %s with %i requests %i ms ago, allow another: %s',
    async (keyName, requestCount, ageMs, isAllowed) => {
      const firestore = createIsolatedFirestore();
      const attemptTimes = Array.from({ length: requestCount }, () => Date.now() - ageMs);
      await getRateLimitRef(firestore, keys[keyName]).set({ attemptTimes });

      expect((await reserveAttempt(firestore, limits)) !== null).toBe(isAllowed);
    },
  );
});
