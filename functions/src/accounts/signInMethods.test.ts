import { signInWithCredential } from 'firebase/auth';

import {
  linkEmailContract,
  unlinkSignInMethodContract,
} from '@streamside/domain/accounts/signInMethods';

import { getSignInMethodsQuery, linkProvider } from '@/services/accounts/signInMethods';
import { invokeCallable } from '@/services/firebase/requests';

import { resolveEmailUserId } from './emailIdentities';
import { linkEmailMethod } from './signInMethods';
import { getAdminFirestore } from '../../../tests/support/adminFirestore';
import { issueEmailCode } from '../../../tests/support/emailCodes';
import {
  createSignedOutClient,
  createTestEmail,
  getRefusalReason,
} from '../../../tests/support/fixtures';
import {
  createProviderCredential,
  createUserWithMethods,
} from '../../../tests/support/signInMethods';

const METHODS = ['email', 'apple', 'google'] as const;
const getOtherMethod = (method) => (method === 'email' ? 'google' : 'email');

async function linkMethod(user, method, email: string) {
  if (method !== 'email')
    return linkProvider(user, method, createProviderCredential(method, email));
  return invokeCallable(user, linkEmailContract, {
    email,
    code: await issueEmailCode(getAdminFirestore(), email),
  });
}

async function listMethods(user) {
  const { methods } = await getSignInMethodsQuery(user).queryFn();
  return methods.map(({ method }) => method);
}

async function findSignInUserId(method, email: string) {
  if (method === 'email') return resolveEmailUserId(getAdminFirestore(), email);
  const credential = createProviderCredential(method, email);
  return (await signInWithCredential(createSignedOutClient().auth, credential)).user.uid;
}

describe.each(METHODS)('the %s method', (method) => {
  it('opens the account once linked', async () => {
    const user = await createUserWithMethods(getOtherMethod(method));
    const email = createTestEmail();

    await linkMethod(user, method, email);

    expect(await findSignInUserId(method, email)).toBe(user.userId);
  });

  it('stays with another account that has it', async () => {
    const [user, otherUser] = await Promise.all([
      createUserWithMethods(getOtherMethod(method)),
      createUserWithMethods(method),
    ]);

    const reason = await getRefusalReason(linkMethod(user, method, otherUser.email));

    expect(reason).toBe('signInMethodInUse');
    expect(await findSignInUserId(method, otherUser.email)).toBe(otherUser.userId);
  });

  it('no longer opens the account once unlinked, though another method has its address', async () => {
    const user = await createUserWithMethods(...METHODS);

    await invokeCallable(user, unlinkSignInMethodContract, { method });

    expect(await findSignInUserId(method, user.email)).not.toBe(user.userId);
  });

  it('cannot be unlinked as the last method', async () => {
    const user = await createUserWithMethods(method);

    expect(
      await getRefusalReason(invokeCallable(user, unlinkSignInMethodContract, { method })),
    ).toBe('lastSignInMethod');
  });
});

describe('linking', () => {
  it.each(['email', 'google'] as const)('refuses a second %s address', async (method) => {
    const user = await createUserWithMethods(method);

    const reason = await getRefusalReason(linkMethod(user, method, createTestEmail()));

    expect(reason).toBe('signInMethodAlreadyLinked');
  });

  it('says twice that an address belongs to another account', async () => {
    const user = await createUserWithMethods('google');
    const { email } = await createUserWithMethods('email');
    const input = { email, code: await issueEmailCode(getAdminFirestore(), email) };
    const caller = { firestore: getAdminFirestore(), userId: user.userId };
    await getRefusalReason(linkEmailMethod(caller, input));

    const reason = await getRefusalReason(linkEmailMethod(caller, input));

    expect(reason).toBe('signInMethodInUse');
  });

  it('succeeds again when the request is repeated', async () => {
    const user = await createUserWithMethods('google');
    const email = createTestEmail();
    const input = { email, code: await issueEmailCode(getAdminFirestore(), email) };
    await invokeCallable(user, linkEmailContract, input);

    const { methods } = await invokeCallable(user, linkEmailContract, input);

    expect(methods).toContainEqual({ method: 'email', email });
  });

  it('refuses an email without its code', async () => {
    const user = await createUserWithMethods('google');

    const reason = await getRefusalReason(
      invokeCallable(user, linkEmailContract, { email: createTestEmail(), code: '12345678' }),
    );

    expect(reason).toBe('emailCodeExpired');
  });

  it('accepts a provider that was unlinked on the same device', async () => {
    const user = await createUserWithMethods('email', 'google');
    await invokeCallable(user, unlinkSignInMethodContract, { method: 'google' });

    await linkMethod(user, 'google', user.email);

    expect(await listMethods(user)).toEqual(['email', 'google']);
  });
});

describe('unlinking', () => {
  it('keeps a method when the last two are unlinked at once', async () => {
    const user = await createUserWithMethods('email', 'google');

    await Promise.allSettled([
      invokeCallable(user, unlinkSignInMethodContract, { method: 'email' }),
      invokeCallable(user, unlinkSignInMethodContract, { method: 'google' }),
    ]);

    expect(await listMethods(user)).toHaveLength(1);
  });

  it('accepts a repeated request', async () => {
    const user = await createUserWithMethods('email', 'google');
    await invokeCallable(user, unlinkSignInMethodContract, { method: 'google' });

    expect(await invokeCallable(user, unlinkSignInMethodContract, { method: 'google' })).toEqual({
      methods: [{ method: 'email', email: user.email }],
    });
  });
});
