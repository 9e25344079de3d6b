import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Conversation } from '@streamside/domain/conversations/conversation';

import { useMarkThreadAsRead } from '@/hooks/conversations/useMarkThreadAsRead';
import { useThread } from '@/hooks/conversations/useThread';

import { MessageList } from './MessageList';
import { EmptyState } from '../ui/EmptyState';
import { InlineError, PendingState } from '../ui/LoadStates';

/** The messages of a thread with all of their states. */
export function ThreadMessages({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const thread = useThread(conversation.id);
  useMarkThreadAsRead(conversation.id, thread.messages.at(-1));

  if (thread.rows.length > 0 || thread.hasOlder) {
    return (
      <>
        <InlineError error={thread.error} onRetry={thread.retry} />
        <MessageList conversation={conversation} thread={thread} />
      </>
    );
  }

  const isEmpty = thread.isLoaded || conversation.lastMessage === null;
  return (
    <ScrollView contentContainerStyle={isEmpty && styles.centered}>
      {isEmpty ? (
        <EmptyState
          title={t('conversations.thread.emptyTitle')}
          message={t(
            conversation.kind === 'group'
              ? 'conversations.thread.emptyGroupMessage'
              : 'conversations.thread.emptyDirectMessage',
          )}
        />
      ) : (
        <PendingState error={thread.error} onRetry={thread.retry} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
