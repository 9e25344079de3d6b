import { signInWithCustomToken } from 'firebase/auth';

import {
  requestEmailCodeContract,
  verifyEmailCodeContract,
} from '@streamside/domain/accounts/emailCode';
import type { Locale } from '@streamside/domain/fields';

import type { FirebaseClient } from '@/platform/firebaseClient';

import { invokeCallable, runWithTimeout } from '../firebase/requests';

export async function requestEmailCode(
  client: FirebaseClient,
  email: string,
  locale: Locale,
): Promise<void> {
  await invokeCallable(client, requestEmailCodeContract, { email, locale });
}

export async function signInWithEmailCode(
  client: FirebaseClient,
  email: string,
  code: string,
): Promise<void> {
  const { customToken } = await invokeCallable(client, verifyEmailCodeContract, { email, code });
  await runWithTimeout(signInWithCustomToken(client.auth, customToken));
}
