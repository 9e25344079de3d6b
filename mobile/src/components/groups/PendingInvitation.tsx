import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatInviteCode, normalizeInviteCode } from '@streamside/domain/groups/inviteCode';

import { useAppStore } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** On the sign-in screen: the invitation that waits for sign-in, or a way to enter one. */
export function PendingInvitation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const inviteCode = useStore(useAppStore().device, ({ pendingInviteCode }) =>
    normalizeInviteCode(pendingInviteCode ?? ''),
  );
  const formButton = (
    <Button
      label={t(inviteCode ? 'invitations.signIn.change' : 'invitations.signIn.action')}
      icon={inviteCode ? undefined : 'mail-open-outline'}
      variant="text"
      size="small"
      onPress={() => navigation.navigate('Invitation')}
    />
  );

  if (!inviteCode) return formButton;
  return (
    <Notice
      icon="mail-open-outline"
      title={t('invitations.signIn.savedTitle', { code: formatInviteCode(inviteCode) })}
      message={t('invitations.signIn.saved')}
      action={formButton}
    />
  );
}
