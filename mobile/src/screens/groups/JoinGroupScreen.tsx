import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useJoinGroup } from '@/hooks/groups/useJoinGroup';

export function JoinGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const join = useJoinGroup();
  return (
    <FormScreen
      title={t('groups.join.title')}
      message={t('groups.join.message')}
      submit={{
        label: t('groups.join.submit'),
        isBusy: join.isPending,
        onPress: () => join.run(input),
      }}
    >
      <TextField
        label={t('groups.inviteCode')}
        value={input}
        errorMessage={join.errorMessage}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setInput}
      />
    </FormScreen>
  );
}
