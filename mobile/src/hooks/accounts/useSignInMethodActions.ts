import { useTranslation } from 'react-i18next';

import {
  linkEmailContract,
  storeAppleTokenContract,
  unlinkSignInMethodContract,
  type LinkedMethods,
  type SignInMethod,
  type SignInProvider,
} from '@streamside/domain/accounts/signInMethods';

import { getSignInMethodsQuery, linkProvider } from '@/services/accounts/signInMethods';
import { invokeCallable } from '@/services/firebase/requests';
import { showToast } from '@/stores/overlayStore';

import { useAppStore, useSession } from '../core/appContexts';

interface SignInMethodActions {
  linkEmail(email: string, code: string): Promise<void>;
  /** Does nothing when the user cancels the provider's prompt. */
  linkProvider(provider: SignInProvider): Promise<void>;
  unlinkMethod(method: SignInMethod): Promise<void>;
}

export function useSignInMethodActions(): SignInMethodActions {
  const { t } = useTranslation();
  const { device, dependencies } = useAppStore();
  const session = useSession();
  const { queryKey } = getSignInMethodsQuery(session);

  function showChange(
    change: 'linked' | 'unlinked',
    method: SignInMethod,
    result: LinkedMethods,
  ): void {
    session.queryClient.setQueryData(queryKey, result);
    showToast(t(`auth.methods.${change}`, { method: t(`auth.methods.names.${method}`) }));
  }

  return {
    async linkEmail(email, code) {
      showChange(
        'linked',
        'email',
        await invokeCallable(session, linkEmailContract, { email, code }),
      );
      device.setState({ pendingEmailCode: null });
    },

    async linkProvider(provider) {
      const result = await dependencies.credentialProvider[provider]?.requestCredential();
      if (!result) return;
      const linkedMethod = await linkProvider(session, provider, result.credential);
      const methods = session.queryClient.getQueryData(queryKey)?.methods ?? [];
      showChange('linked', provider, { methods: [...methods, linkedMethod] });
      if (!result.authorizationCode) return;
      invokeCallable(session, storeAppleTokenContract, {
        authorizationCode: result.authorizationCode,
      }).catch(dependencies.errorReporter.reportError);
    },

    async unlinkMethod(method) {
      showChange(
        'unlinked',
        method,
        await invokeCallable(session, unlinkSignInMethodContract, { method }),
      );
      // The mark would otherwise lead the user into a new, empty account.
      if (device.getState().lastSignInMethod === method)
        device.setState({ lastSignInMethod: null });
    },
  };
}
