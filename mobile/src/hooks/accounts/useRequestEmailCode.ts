import { useAppStore } from '@/hooks/core/appContexts';
import { useAction, type Action } from '@/hooks/core/useAction';
import { getCurrentLocale } from '@/i18n/i18n';
import { requestEmailCode } from '@/services/accounts/emailSignIn';

export function useRequestEmailCode(): Action<[email: string]> {
  const { firebaseClient } = useAppStore().dependencies;
  return useAction((email) => requestEmailCode(firebaseClient, email, getCurrentLocale()), {
    errorDisplay: 'inline',
  });
}
