import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { z } from 'zod';

import {
  MESSAGE_PAGE_SIZE,
  messageSchema,
  type Message,
} from '@streamside/domain/conversations/message';
import {
  addNewestPage,
  addOlderPage,
  applyMessageChanges,
  EMPTY_HISTORY,
  type MessageHistory,
} from '@streamside/domain/conversations/messageHistory';

import { getConversationQueryKey } from '@/services/conversations/conversations';
import {
  fetchOlderMessages,
  listenToErasedMessages,
  listenToNewestMessages,
} from '@/services/conversations/messages';

import { useSession } from '../core/appContexts';
import { useIsOnline } from '../core/useIsOnline';
import { useLiveQuery } from '../core/useLiveQuery';

const pageSchema = z.array(messageSchema);

export interface LiveMessageHistory extends MessageHistory {
  /** False until the cache or the server provides data. */
  isLoaded: boolean;
  error: Error | null;
  retry(): void;
  isLoadingOlder: boolean;
  hasOlderError: boolean;
  loadOlder(): void;
}

/** The newest page is live and persisted locally; older pages last while the thread is open. */
export function useMessageHistory(conversationId: string): LiveMessageHistory {
  const session = useSession();
  const isOnline = useIsOnline();
  const queryKey = getConversationQueryKey(conversationId);
  const [history, setHistory] = useState(EMPTY_HISTORY);

  const newestPage = useLiveQuery({
    queryKey: [...queryKey, 'newestMessages'],
    cacheSchema: pageSchema,
    listen: (observer) => listenToNewestMessages(session, conversationId, observer),
  });
  const [addedPage, setAddedPage] = useState<Message[]>();
  if (newestPage.data && newestPage.data !== addedPage) {
    setAddedPage(newestPage.data);
    setHistory(addNewestPage(history, newestPage.data));
  }

  // The newest page reports its own erasures; this listener covers the messages before it.
  const { data: erasedMessages } = useLiveQuery({
    queryKey: [...queryKey, 'erasedMessages'],
    cacheSchema: pageSchema,
    listen: (observer) => listenToErasedMessages(session, conversationId, observer),
    isEnabled: history.messages.length > MESSAGE_PAGE_SIZE,
  });
  const messages = useMemo(() => {
    const newestTime = history.messages.at(-1)?.sentAt ?? 0;
    const erasures = erasedMessages?.filter(({ sentAt }) => sentAt <= newestTime) ?? [];
    return applyMessageChanges(history.messages, erasures);
  }, [erasedMessages, history.messages]);

  const olderPage = useMutation({
    mutationFn: (cursor: Message) => fetchOlderMessages(session, conversationId, cursor),
    onSuccess: (page, cursor) => setHistory((current) => addOlderPage(current, cursor, page)),
  });

  function loadOlder(): void {
    const [cursor] = history.messages;
    if (cursor && history.hasOlder && isOnline && !olderPage.isPending) olderPage.mutate(cursor);
  }

  return {
    ...history,
    messages,
    isLoaded: addedPage !== undefined,
    error: newestPage.error,
    retry: newestPage.retry,
    isLoadingOlder: olderPage.isPending,
    hasOlderError: olderPage.isError,
    loadOlder,
  };
}
