import { useTranslation } from 'react-i18next';

import { requestAccountDeletion } from '@/services/accounts/accountDeletion';
import { showToast } from '@/stores/overlayStore';

import { useAppStore, useSession } from '../core/appContexts';

/** Returns the function that deletes the account, and then its data on this device. */
export function useAccountDeletion(): () => Promise<void> {
  const { t } = useTranslation();
  const { device, signOut } = useAppStore();
  const session = useSession();

  return async () => {
    await requestAccountDeletion(session);
    // The settings listener may have seen the deletion and signed out already.
    if (!session.isDisposed()) await signOut({ isAccountDeleted: true });
    device.setState({ lastSignInMethod: null });
    showToast(t('accounts.deletion.done'));
  };
}
