import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/overlayStore';
import { clearPushToken } from '@/tasks/pushToken';

import { useAppStore, useSession } from '../core/appContexts';
import { useAction } from '../core/useAction';

interface SignOut {
  isPending: boolean;
  signOut(): Promise<boolean>;
  confirmSignOut(): Promise<void>;
}

export function useSignOut(): SignOut {
  const { t } = useTranslation();
  const appStore = useAppStore();
  const session = useSession();
  const signOut = useAction(
    async () => {
      await clearPushToken(session);
      await appStore.signOut();
    },
    { worksOffline: true },
  );

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) await signOut.run();
  }

  return { isPending: signOut.isPending, signOut: signOut.run, confirmSignOut };
}
