import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarPicker } from '@/components/photos/AvatarPicker';
import { ProfileFields } from '@/components/profiles/ProfileFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { useEditProfile } from '@/hooks/profiles/useEditProfile';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, submit } = useEditProfile();
  return (
    <FormScreen
      title={t('profiles.edit')}
      errorMessage={submit.errorMessage}
      submit={{ label: t('common.save'), isBusy: submit.isPending, onPress: submit.run }}
    >
      <AvatarPicker displayName={form.values.displayName} />
      <ProfileFields form={form} />
    </FormScreen>
  );
}
