import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupTile } from '@/components/groups/GroupTile';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { TextField } from '@/components/ui/TextField';
import { useJoinRequestForm } from '@/hooks/groups/useJoinRequestForm';
import type { ScreenProps } from '@/types/routes';

export function JoinRequestScreen({ route }: ScreenProps<'JoinRequest'>): ReactElement {
  const { t } = useTranslation();
  const { id: groupId, name, churchName } = route.params;
  const { form, submit } = useJoinRequestForm(groupId);
  return (
    <FormScreen
      title={t('groups.requests.formTitle')}
      message={t('groups.requests.formMessage')}
      errorMessage={submit.errorMessage}
      submit={{ label: t('groups.requests.submit'), isBusy: submit.isPending, onPress: submit.run }}
    >
      <RowCard>
        <ListRow title={name} subtitle={churchName} leading={<GroupTile groupId={groupId} />} />
      </RowCard>
      <TextField
        label={t('groups.requests.introduction')}
        placeholder={t('groups.requests.introductionPlaceholder')}
        isOptional
        multiline
        {...form.bindField('introduction')}
      />
    </FormScreen>
  );
}
