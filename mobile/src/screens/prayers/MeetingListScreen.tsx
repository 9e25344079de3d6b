import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingListForm } from '@/components/prayers/MeetingListForm';
import { UnavailableState } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useGroup } from '@/hooks/groups/useMyGroups';
import type { ScreenProps } from '@/types/routes';

export function MeetingListScreen({ route }: ScreenProps<'MeetingList'>): ReactElement {
  const { t } = useTranslation();
  const group = useGroup(route.params.groupId);
  if (group) return <MeetingListForm group={group} />;
  return (
    <Screen>
      <StackHeader isModal />
      <UnavailableState title={t('groups.unavailable')} message={t('groups.unavailableMessage')} />
    </Screen>
  );
}
