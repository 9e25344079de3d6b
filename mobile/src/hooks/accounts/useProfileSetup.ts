import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { completeProfileSetup } from '@/services/accounts/account';
import { getProviderDisplayName } from '@/services/accounts/authState';
import { getProfileQuery } from '@/services/profiles/profileDocument';
import { confirmDestructiveAction } from '@/stores/overlayStore';

import { useAccountDeletion } from './useAccountDeletion';
import { useAppStore, useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useProfileForm, type ProfileForm } from '../profiles/useEditProfile';

interface Agreements {
  minimumAge: boolean;
  guidelines: boolean;
  faithRecords: boolean;
}

interface ProfileSetup {
  form: ProfileForm;
  agreements: Agreements;
  agreementError: string | undefined;
  setAgreement(name: keyof Agreements, isAgreed: boolean): void;
  submit: Action<[]>;
  /** Asks with `message`, then removes the new account and signs out. */
  removeAccount: Action<[message: string]>;
}

export function useProfileSetup(onAgreementMissing: () => void): ProfileSetup {
  const { t } = useTranslation();
  const { device } = useAppStore();
  const deleteAccount = useAccountDeletion();
  const session = useSession();
  const form = useProfileForm({ displayName: getProviderDisplayName(session), churchName: '' });
  const [agreements, setAgreements] = useState({
    minimumAge: false,
    guidelines: false,
    faithRecords: false,
  });
  const [wasAgreementMissing, setWasAgreementMissing] = useState(false);
  const hasAgreed = Object.values(agreements).every(Boolean);

  const submit = useAction(
    async () => {
      const profile = form.validate();
      if (!profile) return;
      setWasAgreementMissing(!hasAgreed);
      if (!hasAgreed) return onAgreementMissing();
      await completeProfileSetup(session, profile, device.getState().display);
      await session.queryClient.invalidateQueries(getProfileQuery(session, session.userId));
      await session.settings.fetchDocument();
    },
    { errorDisplay: 'inline' },
  );

  const removeAccount = useAction(async (message: string) => {
    const isConfirmed = await confirmDestructiveAction(
      t('setup.leaveTitle'),
      message,
      t('setup.leaveConfirm'),
    );
    if (isConfirmed) await deleteAccount();
  });

  return {
    form,
    agreements,
    agreementError: wasAgreementMissing && !hasAgreed ? t('setup.agreementRequired') : undefined,
    setAgreement: (name, isAgreed) => setAgreements({ ...agreements, [name]: isAgreed }),
    submit,
    removeAccount,
  };
}
