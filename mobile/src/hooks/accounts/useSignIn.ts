import { requestEmailCodeContract } from '@streamside/domain/accounts/emailCode';
import {
  storeAppleTokenContract,
  type SignInProvider,
} from '@streamside/domain/accounts/signInMethods';

import { getCurrentLocale } from '@/i18n/i18n';
import { initializeAccount } from '@/services/accounts/account';
import { signInWithEmailCode, signInWithProvider } from '@/services/accounts/signIn';
import { invokeCallable } from '@/services/firebase/requests';

import { useAppStore } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';

export function useRequestEmailCode(): Action<[email: string]> {
  const { firebaseClient } = useAppStore().dependencies;
  return useAction(
    (email) =>
      invokeCallable(firebaseClient, requestEmailCodeContract, {
        email,
        locale: getCurrentLocale(),
      }),
    {
      errorDisplay: 'inline',
    },
  );
}

export function useEmailSignIn(email: string): (code: string) => Promise<void> {
  const { dependencies, device } = useAppStore();
  return async (code) => {
    await signInWithEmailCode(dependencies.firebaseClient, email, code);
    device.setState({ lastSignInMethod: 'email' });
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
