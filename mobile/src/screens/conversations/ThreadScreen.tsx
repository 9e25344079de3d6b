import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadContent } from '@/components/conversations/ThreadContent';
import { ThreadHeader } from '@/components/conversations/ThreadHeader';
import { RestrictionBanner } from '@/components/moderation/RestrictionBanner';
import { GroupNoticeCard } from '@/components/schedules/GroupNoticeCard';
import { PendingState, UnavailableState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { KeyboardScreen, Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useConversation } from '@/hooks/conversations/useConversation';
import type { ScreenProps } from '@/types/routes';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const { conversation, isUnavailable, error, retry } = useConversation(conversationId);

  if (!conversation) {
    return (
      <Screen>
        <StackHeader />
        {isUnavailable ? (
          <UnavailableState
            title={t('conversations.thread.unavailableTitle')}
            message={t('conversations.thread.unavailableMessage')}
          />
        ) : (
          <PendingState error={error} onRetry={retry} />
        )}
      </Screen>
    );
  }

  // A notification can point this screen at another conversation; the key resets its state.
  return (
    <KeyboardScreen key={conversationId}>
      <ThreadHeader conversation={conversation} />
      <OfflineBanner />
      <RestrictionBanner />
      <GroupNoticeCard groupId={conversation.groupId} isCompact />
      <ThreadContent conversation={conversation} />
    </KeyboardScreen>
  );
}
