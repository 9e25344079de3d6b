import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useGroupForm } from '@/hooks/groups/useGroupForm';
import type { ScreenProps } from '@/types/routes';

export function GroupFormScreen({ route }: ScreenProps<'GroupForm'>): ReactElement {
  const { t } = useTranslation();
  const groupId = route.params?.groupId;
  const isNew = groupId === undefined;
  const { form, isListed, setIsListed, submit } = useGroupForm(groupId);
  const churchInputRef = useRef<TextInput>(null);
  const descriptionInputRef = useRef<TextInput>(null);

  return (
    <FormScreen
      title={t(isNew ? 'groups.form.createTitle' : 'groups.form.editTitle')}
      message={isNew ? t('groups.form.createMessage') : undefined}
      errorMessage={submit.errorMessage}
      submit={{
        label: t(isNew ? 'groups.form.createSubmit' : 'common.save'),
        isBusy: submit.isPending,
        onPress: submit.run,
      }}
    >
      <TextField
        label={t('groups.form.name')}
        autoFocus={isNew}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => churchInputRef.current?.focus()}
        {...form.bindField('name')}
      />
      <TextField
        ref={churchInputRef}
        label={t('groups.form.church')}
        isOptional
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionInputRef.current?.focus()}
        {...form.bindField('churchName')}
      />
      <TextField
        ref={descriptionInputRef}
        label={t('groups.form.description')}
        placeholder={t('groups.form.descriptionPlaceholder')}
        isOptional
        multiline
        {...form.bindField('description')}
      />
      <RowCard>
        <SwitchRow
          icon="search"
          title={t('groups.form.isListed')}
          isOn={isListed}
          onChange={setIsListed}
        />
      </RowCard>
      <Notice
        icon={isListed ? 'eye-outline' : 'eye-off-outline'}
        message={t(isListed ? 'groups.form.listedVisibility' : 'groups.form.unlistedVisibility')}
      />
    </FormScreen>
  );
}
