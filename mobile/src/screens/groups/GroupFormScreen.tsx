import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useGroupForm } from '@/hooks/groups/useGroupForm';

export function GroupFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, submit } = useGroupForm();
  return (
    <FormScreen
      title={t('groups.form.createTitle')}
      errorMessage={submit.errorMessage}
      submit={{
        label: t('groups.form.createSubmit'),
        isBusy: submit.isPending,
        onPress: submit.run,
      }}
    >
      <TextField label={t('groups.form.name')} autoFocus {...form.bindField('name')} />
      <TextField label={t('groups.form.church')} isOptional {...form.bindField('churchName')} />
      <TextField
        label={t('groups.form.description')}
        isOptional
        multiline
        {...form.bindField('description')}
      />
    </FormScreen>
  );
}
