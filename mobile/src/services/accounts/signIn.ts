import { signInWithCredential, signInWithCustomToken, updateProfile } from 'firebase/auth';

import { verifyEmailCodeContract } from '@streamside/domain/accounts/emailCode';

import type { ProviderCredential } from '@/platform/credentialProvider';
import type { FirebaseClient } from '@/platform/firebaseClient';

import { invokeCallable, runWithTimeout } from '../firebase/requests';

export async function signInWithEmailCode(
  client: FirebaseClient,
  input: { email: string; code: string; retryKey: string },
): Promise<void> {
  const { customToken } = await invokeCallable(client, verifyEmailCodeContract, input);
  await runWithTimeout(signInWithCustomToken(client.auth, customToken));
}

/** Resolves to the id of the signed-in user. */
export async function signInWithProvider(
  { auth }: FirebaseClient,
  { credential, displayName }: ProviderCredential,
): Promise<string> {
  const { user } = await runWithTimeout(signInWithCredential(auth, credential));
  if (displayName) await runWithTimeout(updateProfile(user, { displayName }));
  return user.uid;
}
