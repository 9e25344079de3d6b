import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getGroupConversationId } from '@streamside/domain/conversations/conversation';

import { GroupTabs } from '@/components/groups/GroupTabs';
import { IconButton } from '@/components/ui/IconButton';
import { PendingState, UnavailableState } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSession } from '@/hooks/core/appContexts';
import { useGroupAccess } from '@/hooks/groups/useGroupAccess';
import { useGroupMenu } from '@/hooks/groups/useGroupMenu';
import type { ScreenProps } from '@/types/routes';

export function GroupDetailScreen({ route, navigation }: ScreenProps<'GroupDetail'>): ReactElement {
  const { t } = useTranslation();
  const { groupId, tab = 'posts' } = route.params;
  const { userId } = useSession();
  const { group, error, retry } = useGroupAccess(groupId);
  const { isExiting, openMenu, confirmDeletion } = useGroupMenu(groupId);

  if (!group || isExiting) {
    return (
      <Screen>
        <StackHeader />
        {group === null && !isExiting ? (
          <UnavailableState
            title={t('groups.unavailable')}
            message={t('groups.unavailableMessage')}
          />
        ) : (
          <PendingState error={error} onRetry={retry} />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader
        trailing={
          <>
            {group.leaderIds.includes(userId) && (
              <IconButton
                icon="person-add-outline"
                label={t('invitations.open')}
                onPress={() => navigation.navigate('GroupInvite', { groupId })}
              />
            )}
            <IconButton
              icon="chatbubble-outline"
              label={t('groups.openChat')}
              onPress={() =>
                navigation.navigate('Thread', { conversationId: getGroupConversationId(groupId) })
              }
            />
            <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />
          </>
        }
      />
      <GroupTabs
        group={group}
        requestedTab={tab}
        onSelectTab={(selectedTab) => navigation.setParams({ tab: selectedTab })}
        onDelete={confirmDeletion}
      />
    </Screen>
  );
}
