import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Conversation } from '@streamside/domain/conversations/conversation';
import {
  applyMessageChanges,
  type MessageHistory,
} from '@streamside/domain/conversations/messageHistory';
import {
  buildThreadRows,
  type ThreadRow,
  type UnreadRange,
} from '@streamside/domain/conversations/threadRows';

import { getDeviceTimezone } from '@/platform/deviceLocale';
import { getQueuedErasures, getUnsentMessages } from '@/stores/conversations/messageWrites';

import { useSession } from '../core/appContexts';
import { useBlockedUserIds } from '../profiles/useRelationships';

interface ThreadRows {
  rows: ThreadRow[];
  /** True while the device's copy lacks messages that were unread when the thread opened. */
  isAwaitingUnread: boolean;
}

/** The "New messages" divider is fixed when the calling component mounts. */
export function useThreadRows(
  { id: conversationId, lastMessageAt }: Conversation,
  { messages, hasOlder }: MessageHistory,
): ThreadRows {
  const { userId, messages: store } = useSession();
  const blockedUserIds = useBlockedUserIds();
  const writes = useStore(store.queue.state);
  const confirmedMessages = useStore(store.confirmedMessages, (all) => all[conversationId]);
  const newestTime = messages.at(-1)?.sentAt ?? 0;

  const [unreadRange] = useState((): UnreadRange | null => {
    const start = store.readMarks.state.getState()?.[conversationId];
    const end = Math.max(lastMessageAt, newestTime);
    return start !== undefined && start < end ? { start, end } : null;
  });

  const rows = useMemo(() => {
    const ownChanges = [...(confirmedMessages ?? []), ...getQueuedErasures(writes, conversationId)];
    const visibleMessages = applyMessageChanges(messages, ownChanges).filter(
      ({ senderId }) => !blockedUserIds.includes(senderId),
    );
    const isUnreadStartLoaded =
      !hasOlder || (messages[0]?.sentAt ?? Infinity) <= (unreadRange?.start ?? 0);
    const allRows = buildThreadRows(visibleMessages, getUnsentMessages(writes, conversationId), {
      userId,
      timezone: getDeviceTimezone(),
      unreadRange: isUnreadStartLoaded ? unreadRange : null,
    });
    // The labels of the oldest row depend on the message before it. Showing that row only once
    // the next page is here keeps every row's height constant, so paging moves nothing.
    return hasOlder && visibleMessages.length > 1 ? allRows.slice(1) : allRows;
  }, [
    blockedUserIds,
    confirmedMessages,
    conversationId,
    hasOlder,
    messages,
    unreadRange,
    userId,
    writes,
  ]);

  return { rows, isAwaitingUnread: unreadRange !== null && newestTime < unreadRange.end };
}
