import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupInvitation } from '@/components/groups/GroupInvitation';
import { PendingState, UnavailableState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSession } from '@/hooks/core/appContexts';
import { useGroupAccess } from '@/hooks/groups/useGroupAccess';
import type { ScreenProps } from '@/types/routes';

export function GroupInviteScreen({ route }: ScreenProps<'GroupInvite'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { group, error, retry } = useGroupAccess(route.params.groupId);

  function renderContent(): ReactNode {
    if (group === undefined) return <PendingState error={error} onRetry={retry} />;
    if (group?.leaderIds.includes(userId)) return <GroupInvitation group={group} />;
    return (
      <UnavailableState
        title={t(group ? 'invitations.leadersOnly' : 'groups.unavailable')}
        message={t(group ? 'invitations.leadersOnlyMessage' : 'groups.unavailableMessage')}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('invitations.title')} isModal />
      <OfflineBanner />
      {renderContent()}
    </Screen>
  );
}
