import { getAuth } from 'firebase-admin/auth';

import {
  PROVIDER_IDS,
  type LinkedMethod,
  type LinkedMethods,
  type SignInMethod,
} from '@streamside/domain/accounts/signInMethods';

import { revokeAppleToken } from './appleTokens';
import { consumeEmailCode } from './emailCodes';
import { addEmailIdentity, emailIdentitySchema, queryEmailIdentity } from './emailIdentities';
import type { Caller } from '../core/callable';
import { createFailure } from '../core/failure';
import { reserveAttempt } from '../core/rateLimit';

// As long as a callable can run.
const LOCK_DURATION_MS = 60_000;

// Auth and Firestore share no transaction. A user's changes run one at a time, so that two devices
// cannot each remove one of the last two methods, or each add an email.
async function runWithLock<Result>(
  { firestore, userId }: Caller,
  changeMethods: () => Promise<Result>,
): Promise<Result> {
  const lock = await reserveAttempt(firestore, [
    { key: `signInMethods:${userId}`, maxCount: 1, windowMs: LOCK_DURATION_MS },
  ]);
  if (!lock) throw createFailure('rateLimited', 'another change of methods is in progress');
  try {
    return await changeMethods();
  } finally {
    await lock.release();
  }
}

export async function readSignInMethods(caller: Caller): Promise<LinkedMethods> {
  const [identities, { providerData }] = await Promise.all([
    queryEmailIdentity(caller).get(),
    getAuth().getUser(caller.userId),
  ]);
  const methods: LinkedMethod[] = identities.docs.map((identity) => ({
    method: 'email',
    email: emailIdentitySchema.parse(identity.data()).email,
  }));
  for (const method of ['apple', 'google'] as const) {
    const provider = providerData.find(({ providerId }) => providerId === PROVIDER_IDS[method]);
    if (provider) methods.push({ method, email: provider.email ?? null });
  }
  return { methods };
}

export async function linkEmailMethod(
  caller: Caller,
  { email, code }: { email: string; code: string },
): Promise<LinkedMethods> {
  await consumeEmailCode(caller.firestore, email, code, `link:${caller.userId}`);
  await runWithLock(caller, () => addEmailIdentity(caller, email));
  return readSignInMethods(caller);
}

async function removeMethod(caller: Caller, method: SignInMethod): Promise<void> {
  if (method === 'email') {
    for (const identity of (await queryEmailIdentity(caller).get()).docs)
      await identity.ref.delete();
    return;
  }
  if (method === 'apple') await revokeAppleToken(caller);
  await getAuth().updateUser(caller.userId, { providersToUnlink: [PROVIDER_IDS[method]] });
}

export function unlinkMethod(
  caller: Caller,
  { method }: { method: SignInMethod },
): Promise<LinkedMethods> {
  return runWithLock(caller, async () => {
    const { methods } = await readSignInMethods(caller);
    const otherMethods = methods.filter((linked) => linked.method !== method);
    if (otherMethods.length === 0) {
      throw createFailure('lastSignInMethod', `method (${method}) is the only sign-in method`);
    }
    if (otherMethods.length < methods.length) await removeMethod(caller, method);
    return { methods: otherMethods };
  });
}
