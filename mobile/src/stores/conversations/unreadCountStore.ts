import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Conversation } from '@streamside/domain/conversations/conversation';
import { hasMessagesAfter } from '@streamside/domain/conversations/readMark';
import type { Records } from '@streamside/domain/records';

import { fetchUnreadCount } from '@/services/conversations/unreadCounts';

import type { ReadMarkStore } from './readMarkStore';
import { createDerivedStore } from '../core/derivedStore';
import type { LiveQuery } from '../core/liveQueries';
import { createRecordStore } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';
import { createSyncTask } from '../core/syncTask';

const countRecordSchema = z.object({
  count: z.number(),
  lastReadAt: z.number().nullable(),
  /** Everything that the count depends on; it is fetched again when this changes. */
  inputKey: z.string(),
});

interface UnreadCountSources {
  conversations: LiveQuery<Conversation[]>;
  readMarks: ReadMarkStore;
  blockedUserIds: LiveQuery<string[]>;
}

export interface UnreadCountStore {
  /** The number of unread messages by conversation id. */
  state: StoreApi<Records<number>>;
  removeCount(conversationId: string): void;
  updateCounts(): Promise<void>;
}

/** Counts on the server, and only in conversations with a message after their read mark. */
export async function createUnreadCountStore(
  context: StoreContext,
  { conversations, readMarks, blockedUserIds }: UnreadCountSources,
): Promise<UnreadCountStore> {
  const records = await createRecordStore(context, 'cache', 'unread-counts', countRecordSchema);
  const getConversations = (): Conversation[] => conversations.getData() ?? [];
  const getLastReadAt = ({ id }: Conversation): number | null =>
    readMarks.state.getState()?.[id] ?? null;

  async function updateCount(conversation: Conversation, blockedIds: string[]): Promise<void> {
    const { id, lastMessage, lastMessageAt, lastErasedAt } = conversation;
    const lastReadAt = getLastReadAt(conversation);
    const inputKey = JSON.stringify([
      lastReadAt,
      lastMessageAt,
      lastMessage?.id,
      lastErasedAt,
      blockedIds,
    ]);
    if (!hasMessagesAfter(conversation, lastReadAt) || records.getRecord(id)?.inputKey === inputKey)
      return;
    const count = await fetchUnreadCount(context, conversation, lastReadAt, blockedIds);
    if (getConversations().some((other) => other.id === id)) {
      await records.putRecords({ [id]: { count, lastReadAt, inputKey } });
    }
  }

  const updateCounts = createSyncTask(context, async () => {
    const blockedIds = blockedUserIds.getData();
    if (!onlineManager.isOnline() || !blockedIds || !readMarks.state.getState()) return;
    await Promise.all(
      getConversations().map((conversation) => updateCount(conversation, blockedIds)),
    );
  });
  for (const { state } of [conversations, readMarks, blockedUserIds])
    state.subscribe(() => updateCounts());

  // A count from before the read mark moved would bring a cleared badge back.
  function getCount(conversation: Conversation): number {
    const record = records.getRecord(conversation.id);
    return record?.lastReadAt === getLastReadAt(conversation) ? record.count : 0;
  }

  return {
    state: createDerivedStore([records.state, conversations.state, readMarks.state], () =>
      Object.fromEntries(
        getConversations().map((conversation) => [conversation.id, getCount(conversation)]),
      ),
    ),
    removeCount: records.removeRecord,
    updateCounts,
  };
}
