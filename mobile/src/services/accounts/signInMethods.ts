import { queryOptions } from '@tanstack/react-query';
import { linkWithCredential, unlink, type AuthCredential, type User } from 'firebase/auth';

import {
  linkedMethodsSchema,
  listSignInMethodsContract,
  PROVIDER_IDS,
  type LinkedMethod,
  type LinkedMethods,
  type SignInProvider,
} from '@streamside/domain/accounts/signInMethods';
import type { FailureReason } from '@streamside/domain/callable';

import { getErrorCode } from '../firebase/errors';
import { invokeCallable, runWithTimeout } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

const METHOD_IN_USE_CODES = ['auth/credential-already-in-use', 'auth/email-already-in-use'];

/** Has the shape of a callable's failure, so that both get the same message. */
class LinkError extends Error {
  readonly details: { reason: FailureReason };

  constructor(reason: FailureReason) {
    super(`The provider was not linked (${reason})`);
    this.details = { reason };
  }
}

function fetchSignInMethods(context: ServiceContext): Promise<LinkedMethods> {
  return invokeCallable(context, listSignInMethodsContract, {});
}

export function getSignInMethodsQuery(context: ServiceContext) {
  return queryOptions({
    queryKey: ['signInMethods'],
    queryFn: () => fetchSignInMethods(context),
    meta: { cacheSchema: linkedMethodsSchema },
  });
}

// The SDK's reload() only adds to `providerData`. A provider that the server unlinked stays
// listed, and linkWithCredential() refuses it until the client has unlinked it too.
async function removeStaleProvider(
  context: ServiceContext,
  user: User,
  provider: SignInProvider,
): Promise<void> {
  if (!user.providerData.some(({ providerId }) => providerId === PROVIDER_IDS[provider])) return;
  const { methods } = await fetchSignInMethods(context);
  if (methods.some(({ method }) => method === provider)) return;
  await runWithTimeout(unlink(user, PROVIDER_IDS[provider]));
}

/** Resolves to the new method. */
export async function linkProvider(
  context: ServiceContext,
  provider: SignInProvider,
  credential: AuthCredential,
): Promise<LinkedMethod> {
  const user = context.auth.currentUser;
  if (!user) throw new LinkError('unauthenticated');
  await removeStaleProvider(context, user, provider);
  try {
    await runWithTimeout(linkWithCredential(user, credential));
  } catch (error) {
    const code = getErrorCode(error) ?? '';
    if (METHOD_IN_USE_CODES.includes(code)) throw new LinkError('signInMethodInUse');
    if (code === 'auth/provider-already-linked') throw new LinkError('signInMethodAlreadyLinked');
    throw error;
  }
  const linked = user.providerData.find(({ providerId }) => providerId === PROVIDER_IDS[provider]);
  return { method: provider, email: linked?.email ?? null };
}
