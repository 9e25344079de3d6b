import { getCurrentLocale } from '@/i18n/i18n';
import { requestEmailCode } from '@/services/accounts/emailSignIn';

import { useAppStore } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';

export function useRequestEmailCode(): Action<[email: string]> {
  const { firebaseClient } = useAppStore().dependencies;
  return useAction((email) => requestEmailCode(firebaseClient, email, getCurrentLocale()), {
    errorDisplay: 'inline',
  });
}
