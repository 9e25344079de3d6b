import type { SignInProvider } from '@streamside/domain/accounts/signInMethods';

import { getCurrentLocale } from '@/i18n/i18n';
import { initializeAccount } from '@/services/accounts/accountSetup';
import { signInWithProvider, storeAppleToken } from '@/services/accounts/providerSignIn';

import { useAppStore } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';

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
        .then(() => storeAppleToken(firebaseClient, authorizationCode))
        .catch(errorReporter.reportError);
    },
    { errorDisplay: 'inline' },
  );
}
