import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCodeForm } from '@/components/groups/InviteCodeForm';
import { useAppStore } from '@/hooks/core/appContexts';
import { useAction } from '@/hooks/core/useAction';
import type { ScreenProps } from '@/types/routes';

/** Keeps a code until sign-in, since only a signed-in user can check one. */
export function InvitationScreen({ navigation }: ScreenProps<'Invitation'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useAppStore();
  const saveCode = useAction(
    async (pendingInviteCode: string) => {
      device.setState({ pendingInviteCode });
      navigation.goBack();
    },
    { worksOffline: true },
  );
  return (
    <InviteCodeForm
      title={t('invitations.signIn.title')}
      submitLabel={t('invitations.signIn.submit')}
      submission={saveCode}
    />
  );
}
