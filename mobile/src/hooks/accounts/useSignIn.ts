import { useState } from 'react';
import { useStore } from 'zustand';

import {
  EMAIL_CODE_LIFETIME_MS,
  requestEmailCodeContract,
} from '@streamside/domain/accounts/emailCode';
import {
  storeAppleTokenContract,
  type SignInProvider,
} from '@streamside/domain/accounts/signInMethods';

import { getCurrentLocale } from '@/i18n/i18n';
import { createRandomId } from '@/platform/randomId';
import { initializeAccount } from '@/services/accounts/account';
import { signInWithEmailCode, signInWithProvider } from '@/services/accounts/signIn';
import { getFailureReason } from '@/services/firebase/errors';
import { invokeCallable } from '@/services/firebase/requests';

import { useAppStore } from '../core/appContexts';
import { describeError } from '../core/describeError';
import { useAction, type Action } from '../core/useAction';

/** The address that this device requested a code for, while that code can still be valid. */
export function usePendingEmail(): string | undefined {
  return useStore(useAppStore().device, ({ pendingEmailCode }) =>
    pendingEmailCode && Date.now() - pendingEmailCode.requestedAt < EMAIL_CODE_LIFETIME_MS
      ? pendingEmailCode.email
      : undefined,
  );
}

/** `onRateLimited` replaces the error of a refused request: an earlier code may still be valid. */
export function useRequestEmailCode(
  onRateLimited?: (message: string) => void,
): Action<[email: string]> {
  const { dependencies, device } = useAppStore();
  return useAction(
    async (email) => {
      try {
        const input = { email, locale: getCurrentLocale() };
        await invokeCallable(dependencies.firebaseClient, requestEmailCodeContract, input);
      } catch (error) {
        if (!onRateLimited || getFailureReason(error) !== 'emailCodeRateLimited') throw error;
        onRateLimited(describeError(error));
      }
      device.setState({ pendingEmailCode: { email, requestedAt: Date.now() } });
    },
    { errorDisplay: 'inline' },
  );
}

export function useEmailSignIn(email: string): (code: string) => Promise<void> {
  const { dependencies, device } = useAppStore();
  const [retryKey] = useState(createRandomId);
  return async (code) => {
    await signInWithEmailCode(dependencies.firebaseClient, { email, code, retryKey });
    device.setState({ lastSignInMethod: 'email', pendingEmailCode: null });
  };
}

export function useProviderSignIn(): Action<[provider: SignInProvider]> {
  const { dependencies, device } = useAppStore();
  const { credentialProvider, firebaseClient, errorReporter } = dependencies;

  return useAction(
    async (provider) => {
      const result = await credentialProvider[provider]?.requestCredential();
      if (!result) return;
      const userId = await signInWithProvider(firebaseClient, result);
      device.setState({ lastSignInMethod: provider });

      const { authorizationCode } = result;
      if (!authorizationCode) return;
      // The token is stored with the account, which a first sign-in does not have yet.
      initializeAccount({ ...firebaseClient, userId }, getCurrentLocale())
        .then(() => invokeCallable(firebaseClient, storeAppleTokenContract, { authorizationCode }))
        .catch(errorReporter.reportError);
    },
    { errorDisplay: 'inline' },
  );
}
