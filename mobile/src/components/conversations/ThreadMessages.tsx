import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Conversation } from '@streamside/domain/conversations/conversation';

import type { Thread } from '@/hooks/conversations/useThread';

import { MessageList } from './MessageList';
import { EmptyState } from '../ui/EmptyState';
import { InlineError, PendingState } from '../ui/LoadStates';

interface ThreadMessagesProps {
  conversation: Conversation;
  thread: Thread;
}

/** The messages of a thread with all of their states. */
export function ThreadMessages({ conversation, thread }: ThreadMessagesProps): ReactElement {
  const { t } = useTranslation();
  // The list mounts after a seek, so that its first frame is at the first unread message.
  if (!thread.isSeekingUnread && (thread.rows.length > 0 || thread.hasOlder)) {
    return (
      <>
        <InlineError error={thread.error} onRetry={thread.retry} />
        {/* A new anchor mounts a new list: FlashList answers new rows by scrolling to its end,
            which overrides a `scrollToIndex`. */}
        <MessageList key={thread.anchor.revision} conversation={conversation} thread={thread} />
      </>
    );
  }

  const isEmpty = !thread.isSeekingUnread && (thread.isLoaded || conversation.lastMessage === null);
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
