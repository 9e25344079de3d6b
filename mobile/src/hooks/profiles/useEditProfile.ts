import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COLLECTIONS } from '@streamside/domain/collections';
import { LIMITS } from '@streamside/domain/limits';
import type { ProfileInput } from '@streamside/domain/profiles/profile';

import { updateUserDocument } from '@/services/accounts/userDocuments';
import { getProfileQuery } from '@/services/profiles/profileDocument';
import { showToast } from '@/stores/overlayStore';

import { useProfile } from './useProfile';
import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useDiscardGuard } from '../core/useDiscardGuard';
import { selectChangedFields, useTextForm, type TextForm } from '../core/useTextForm';

export type ProfileForm = TextForm<keyof ProfileInput>;

export function useProfileForm(initialValues: ProfileInput): ProfileForm {
  return useTextForm(initialValues, {
    displayName: [1, LIMITS.displayNameLength],
    churchName: [0, LIMITS.churchNameLength],
  });
}

/** The Profile screen, which opens the form, has already loaded the user's profile. */
export function useEditProfile(): { form: ProfileForm; submit: Action<[]> } {
  const { t } = useTranslation();
  const session = useSession();
  const { displayName = '', churchName = '' } = useProfile(session.userId) ?? {};
  const [initialValues] = useState<ProfileInput>({ displayName, churchName });
  const form = useProfileForm(initialValues);
  const leaveScreen = useDiscardGuard(form.hasChanges);

  const submit = useAction(
    async () => {
      const input = form.validate();
      if (!input) return;
      const changes = selectChangedFields(input, initialValues);
      await updateUserDocument(session, COLLECTIONS.users, changes);
      session.queryClient.setQueryData(
        getProfileQuery(session, session.userId).queryKey,
        (profile) => profile && { ...profile, ...changes },
      );
      showToast(t('profiles.saved'));
      leaveScreen();
    },
    { errorDisplay: 'inline' },
  );
  return { form, submit };
}
