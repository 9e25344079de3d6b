import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCodeForm } from '@/components/groups/InviteCodeForm';
import { InviteConfirmation } from '@/components/groups/InviteConfirmation';
import { Button } from '@/components/ui/Button';
import { useJoinGroup } from '@/hooks/groups/useJoinGroup';
import type { ScreenProps } from '@/types/routes';

export function JoinGroupScreen({ route, navigation }: ScreenProps<'JoinGroup'>): ReactElement {
  const { t } = useTranslation();
  const join = useJoinGroup();
  const inviteCode = route.params?.inviteCode;
  if (inviteCode !== undefined)
    return <InviteConfirmation key={inviteCode} inviteCode={inviteCode} />;
  return (
    <InviteCodeForm
      title={t('groups.join.title')}
      submitLabel={t('groups.join.submit')}
      submission={join}
    >
      <Button
        label={t('groups.join.searchInstead')}
        variant="text"
        size="small"
        onPress={() => navigation.replace('GroupSearch')}
      />
    </InviteCodeForm>
  );
}
