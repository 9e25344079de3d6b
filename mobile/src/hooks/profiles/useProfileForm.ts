import { LIMITS } from '@streamside/domain/limits';
import type { ProfileInput } from '@streamside/domain/profiles/profile';

import { useTextForm, type TextForm } from '../core/useTextForm';

export type ProfileForm = TextForm<keyof ProfileInput>;

export function useProfileForm(initialValues: ProfileInput): ProfileForm {
  return useTextForm(initialValues, {
    displayName: [1, LIMITS.displayNameLength],
    churchName: [0, LIMITS.churchNameLength],
  });
}
