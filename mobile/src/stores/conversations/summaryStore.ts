import { replaceEqualDeep } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { UserSettings } from '@streamside/domain/accounts/userSettings';
import type { Conversation } from '@streamside/domain/conversations/conversation';
import {
  isListed,
  summarizeConversation,
  type ConversationSummary,
} from '@streamside/domain/conversations/conversationSummary';
import type { Message } from '@streamside/domain/conversations/message';

import { getQueuedErasures, getUnsentMessages, type MessageWrite } from './messageWrites';
import type { UnreadCountStore } from './unreadCountStore';
import type { UserDocumentStore } from '../accounts/userDocumentStore';
import { createDerivedStore } from '../core/derivedStore';
import type { LiveQuery } from '../core/liveQueries';
import type { RecordStore } from '../core/recordStore';
import type { WriteQueue } from '../core/writeQueue';

interface SummarySources {
  conversations: LiveQuery<Conversation[]>;
  unreadCounts: UnreadCountStore;
  queue: WriteQueue<MessageWrite>;
  confirmed: RecordStore<Message[]>;
  settings: UserDocumentStore<UserSettings>;
  blockedUserIds: LiveQuery<string[]>;
  hiddenItemKeys: StoreApi<string[]>;
}

/** The conversation list, most recent first. Undefined until first read. */
export type SummaryStore = StoreApi<ConversationSummary[] | undefined>;

export function createSummaryStore(userId: string, sources: SummarySources): SummaryStore {
  const { hiddenItemKeys, ...stores } = sources;
  const { conversations, unreadCounts, queue, confirmed, settings, blockedUserIds } = stores;

  function computeSummaries(): ConversationSummary[] | undefined {
    const blockedIds = blockedUserIds.getData() ?? [];
    const mutedIds = settings.state.getState()?.mutedConversationIds ?? [];
    const writes = queue.state.getState();
    return conversations
      .getData()
      ?.map((conversation) => {
        const { id } = conversation;
        return summarizeConversation(conversation, {
          userId,
          blockedUserIds: blockedIds,
          hiddenItemKeys: hiddenItemKeys.getState(),
          isMuted: mutedIds.includes(id),
          unreadCount: unreadCounts.state.getState()[id] ?? 0,
          ownChanges: [...(confirmed.getRecord(id) ?? []), ...getQueuedErasures(writes, id)],
          unsentMessages: getUnsentMessages(writes, id),
        });
      })
      .filter((summary) => isListed(summary, blockedIds))
      .sort((first, second) => second.lastMessageAt - first.lastMessageAt);
  }

  // An unchanged summary keeps its identity, so its row does not render again.
  return createDerivedStore(
    [hiddenItemKeys, ...Object.values(stores).map(({ state }) => state)],
    (previousSummaries) => replaceEqualDeep(previousSummaries, computeSummaries()),
  );
}
