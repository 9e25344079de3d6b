import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Message } from '@streamside/domain/conversations/message';
import {
  applyMessageChanges,
  isLoadedSince,
} from '@streamside/domain/conversations/messageHistory';
import { buildThreadRows, type ThreadRow } from '@streamside/domain/conversations/threadRows';

import { getDeviceTimezone } from '@/platform/deviceLocale';
import { getQueuedErasures, getUnsentMessages } from '@/stores/conversations/messageWrites';
import {
  createThreadStore,
  type ThreadState,
  type ThreadStore,
} from '@/stores/conversations/threadStore';

import { useSession } from '../core/appContexts';
import { useVisibleItems } from '../moderation/useVisibility';

export interface Thread
  extends ThreadState, Pick<ThreadStore, 'retry' | 'loadOlder' | 'revealMessage'> {
  rows: ThreadRow[];
  /** False while the first unread message is in a page that has not loaded. */
  isUnreadStartLoaded: boolean;
  /** Finds a loaded or unsent message, also one of a blocked user. */
  findMessage(messageId: string | null): Message | undefined;
}

/** `conversationId` must stay the same while the component is mounted. */
export function useThread(conversationId: string): Thread {
  const session = useSession();
  const [thread] = useState(() => createThreadStore(session, conversationId));
  useEffect(() => thread.start(), [thread]);
  const state = useStore(thread.state);
  const { messages, hasOlder, unreadRange } = state;
  const writes = useStore(session.messages.queue.state);
  const confirmedMessages = useStore(
    session.messages.confirmedMessages,
    (all) => all[conversationId],
  );

  const currentMessages = useMemo(() => {
    const ownChanges = [...(confirmedMessages ?? []), ...getQueuedErasures(writes, conversationId)];
    return applyMessageChanges(messages, ownChanges);
  }, [confirmedMessages, conversationId, messages, writes]);
  const visibleMessages = useVisibleItems(currentMessages, 'senderId');
  const isUnreadStartLoaded = unreadRange === null || isLoadedSince(state, unreadRange.start);
  const messagesById = useMemo(
    () => new Map(currentMessages.map((message) => [message.id, message])),
    [currentMessages],
  );

  const rows = useMemo(() => {
    const allRows = buildThreadRows(visibleMessages, getUnsentMessages(writes, conversationId), {
      userId: session.userId,
      timezone: getDeviceTimezone(),
      unreadRange: isUnreadStartLoaded ? unreadRange : null,
    });
    // The labels of the oldest row depend on the message before it. Showing that row only once
    // the next page is loaded keeps every row's height constant, so paging moves nothing.
    return hasOlder && visibleMessages.length > 1 ? allRows.slice(1) : allRows;
  }, [
    conversationId,
    hasOlder,
    isUnreadStartLoaded,
    session,
    unreadRange,
    visibleMessages,
    writes,
  ]);

  return {
    ...state,
    rows,
    isUnreadStartLoaded,
    retry: thread.retry,
    loadOlder: thread.loadOlder,
    revealMessage: thread.revealMessage,
    findMessage: (messageId) =>
      messageId === null
        ? undefined
        : (messagesById.get(messageId) ?? writes[messageId]?.payload.message),
  };
}
