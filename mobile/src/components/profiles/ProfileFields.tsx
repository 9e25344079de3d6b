import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { ProfileForm } from '@/hooks/profiles/useEditProfile';

import { TextField } from '../ui/TextField';

export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const churchInputRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        label={t('setup.name')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => churchInputRef.current?.focus()}
        {...form.bindField('displayName')}
      />
      <TextField
        ref={churchInputRef}
        label={t('setup.church')}
        isOptional
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        {...form.bindField('churchName')}
      />
    </>
  );
}
