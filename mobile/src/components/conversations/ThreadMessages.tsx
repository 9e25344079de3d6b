import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Conversation } from '@streamside/domain/conversations/conversation';

import { useMarkThreadAsRead } from '@/hooks/conversations/useMarkThreadAsRead';
import {
  useMessageHistory,
  type LiveMessageHistory,
} from '@/hooks/conversations/useMessageHistory';
import { useThreadRows } from '@/hooks/conversations/useThreadRows';

import { MessageList } from './MessageList';
import { EmptyState } from '../ui/EmptyState';
import { InlineError, PendingState } from '../ui/LoadStates';

interface ThreadMessagesProps {
  conversation: Conversation;
}

function HistoryView({
  conversation,
  history,
}: ThreadMessagesProps & { history: LiveMessageHistory }): ReactElement {
  const { t } = useTranslation();
  const { rows, isAwaitingUnread } = useThreadRows(conversation, history);

  if (rows.length > 0 || history.hasOlder) {
    return (
      <>
        <InlineError error={history.error} onRetry={history.retry} />
        {/* The key opens the list again at the divider once the unread messages are here. */}
        <MessageList
          key={String(isAwaitingUnread)}
          conversation={conversation}
          history={history}
          rows={rows}
        />
      </>
    );
  }

  const isEmpty = history.isLoaded || conversation.lastMessage === null;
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
        <PendingState error={history.error} onRetry={history.retry} />
      )}
    </ScrollView>
  );
}

/** The messages of a thread with all of their states. */
export function ThreadMessages({ conversation }: ThreadMessagesProps): ReactElement {
  const history = useMessageHistory(conversation.id);
  useMarkThreadAsRead(conversation.id, history.messages.at(-1));
  // The key places the "New messages" divider again for the first page and after a gap.
  const viewKey = `${history.isLoaded}-${history.resetCount}`;
  return <HistoryView key={viewKey} conversation={conversation} history={history} />;
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
