import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@streamside/domain/groups/group';

import { useGroup } from '@/hooks/groups/useMyGroups';

import { UnavailableState } from '../ui/LoadStates';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

interface GroupGateProps {
  groupId: string;
  /** The screen is presented as a modal. */
  isModal?: boolean;
  children(group: Group): ReactElement;
}

/** Renders `children` while the user belongs to the group or owns the personal space. */
export function GroupGate({ groupId, isModal, children }: GroupGateProps): ReactElement {
  const { t } = useTranslation();
  const group = useGroup(groupId);
  if (group) return children(group);
  return (
    <Screen>
      <StackHeader isModal={isModal} />
      <UnavailableState title={t('groups.unavailable')} message={t('groups.unavailableMessage')} />
    </Screen>
  );
}
