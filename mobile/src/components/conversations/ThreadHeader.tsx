import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPartnerId, type Conversation } from '@streamside/domain/conversations/conversation';

import { useConversationMute } from '@/hooks/conversations/useConversation';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useGroup } from '@/hooks/groups/useMyGroups';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { Caption } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { StackHeader } from '../ui/StackHeader';

interface ThreadHeaderProps {
  conversation: Conversation;
}

function MuteButton({ conversation }: ThreadHeaderProps): ReactElement {
  const { isMuted, toggleLabel, toggleMute } = useConversationMute(conversation.id);
  return (
    <IconButton
      icon={isMuted ? 'notifications-off-outline' : 'notifications-outline'}
      size={22}
      label={toggleLabel}
      onPress={toggleMute}
    />
  );
}

function GroupHeader({ conversation }: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const group = useGroup(conversation.groupId);
  return (
    <StackHeader
      title={group?.name}
      subtitle={
        <Caption>{t('groups.memberCount', { count: conversation.memberIds.length })}</Caption>
      }
      trailing={
        <>
          <MuteButton conversation={conversation} />
          {group && (
            <IconButton
              icon="people-outline"
              label={t('conversations.thread.viewMembers')}
              onPress={() => navigation.push('GroupDetail', { groupId: group.id, tab: 'members' })}
            />
          )}
        </>
      }
    />
  );
}

function DirectHeader({
  conversation,
  partnerId,
}: ThreadHeaderProps & { partnerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StackHeader
      title={useDisplayName(partnerId)}
      trailing={
        <>
          <MuteButton conversation={conversation} />
          <IconButton
            icon="person-outline"
            size={22}
            label={t('conversations.thread.viewProfile')}
            onPress={() => navigation.push('Profile', { userId: partnerId })}
          />
        </>
      }
    />
  );
}

export function ThreadHeader({ conversation }: ThreadHeaderProps): ReactElement {
  const partnerId = getPartnerId(conversation, useSession().userId);
  return partnerId === null ? (
    <GroupHeader conversation={conversation} />
  ) : (
    <DirectHeader conversation={conversation} partnerId={partnerId} />
  );
}
