import { signInWithCredential, updateProfile } from 'firebase/auth';

import { storeAppleTokenContract } from '@streamside/domain/accounts/signInMethods';

import type { ProviderCredential } from '@/platform/credentialProvider';
import type { FirebaseClient } from '@/platform/firebaseClient';

import { invokeCallable, runWithTimeout } from '../firebase/requests';

/** Resolves to the id of the signed-in user. */
export async function signInWithProvider(
  { auth }: FirebaseClient,
  { credential, displayName }: ProviderCredential,
): Promise<string> {
  const { user } = await runWithTimeout(signInWithCredential(auth, credential));
  if (displayName) await runWithTimeout(updateProfile(user, { displayName }));
  return user.uid;
}

/** Lets the server revoke the Apple authorization when the user unlinks it or leaves. */
export async function storeAppleToken(
  client: FirebaseClient,
  authorizationCode: string,
): Promise<void> {
  await invokeCallable(client, storeAppleTokenContract, { authorizationCode });
}
