import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Conversation } from '@streamside/domain/conversations/conversation';
import { hasMessagesAfter } from '@streamside/domain/conversations/readMark';

import { getConversationQueryKey } from '@/services/conversations/conversations';
import { fetchUnreadCount } from '@/services/conversations/unreadCounts';
import { isPermissionDenied } from '@/services/firebase/errors';

import type { ReadMarkStore } from './readMarkStore';
import { createDerivedStore } from '../core/derivedStore';
import type { LiveValue } from '../core/liveValue';
import { createRecordStore, type Records } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';

const countRecordSchema = z.object({
  count: z.number(),
  lastReadAt: z.number().nullable(),
  /** Everything that the count depends on; it is fetched again when this changes. */
  inputKey: z.string(),
});

interface UnreadCountSources {
  conversations: LiveValue<Conversation[]>;
  readMarks: ReadMarkStore;
  blockedUserIds: LiveValue<string[]>;
}

export interface UnreadCountStore {
  /** The number of unread messages by conversation id. */
  state: StoreApi<Records<number>>;
  removeCount(conversationId: string): void;
}

/** Counts on the server, and only in conversations with a message after their read mark. */
export async function createUnreadCountStore(
  context: StoreContext,
  { conversations, readMarks, blockedUserIds }: UnreadCountSources,
): Promise<UnreadCountStore> {
  const records = createRecordStore(context, 'cache', 'unread-counts', countRecordSchema);
  await records.loadPromise;
  const latestInputKeys = new Map<string, string>();

  const getConversations = (): Conversation[] => conversations.state.getState().value ?? [];
  const getLastReadAt = ({ id }: Conversation): number | null =>
    readMarks.state.getState()?.[id] ?? null;

  function refreshCount(conversation: Conversation, blockedIds: string[]): void {
    const { id, lastMessage, lastMessageAt } = conversation;
    const lastReadAt = getLastReadAt(conversation);
    const inputKey = JSON.stringify([lastReadAt, lastMessageAt, lastMessage?.id, blockedIds]);
    latestInputKeys.set(id, inputKey);
    if (!hasMessagesAfter(conversation, lastReadAt)) return;
    if (records.getRecord(id)?.inputKey === inputKey) return;

    const isLatest = (): boolean => latestInputKeys.get(id) === inputKey;
    // The query client shares a request in flight, waits while offline and retries with backoff.
    void context.queryClient.prefetchQuery({
      queryKey: [...getConversationQueryKey(id), 'unreadCount', inputKey],
      gcTime: 0,
      retry: (_failureCount, error) => isLatest() && !isPermissionDenied(error),
      async queryFn() {
        const count = await fetchUnreadCount(context, conversation, lastReadAt, blockedIds);
        if (isLatest()) await records.putRecords({ [id]: { count, lastReadAt, inputKey } });
        return count;
      },
    });
  }

  function refreshCounts(): void {
    const blockedIds = blockedUserIds.state.getState().value;
    if (context.isDisposed() || !blockedIds || !readMarks.state.getState()) return;
    for (const conversation of getConversations()) refreshCount(conversation, blockedIds);
  }

  // A count from before the read mark moved would bring a cleared badge back.
  function getCount(conversation: Conversation): number {
    const record = records.getRecord(conversation.id);
    return record?.lastReadAt === getLastReadAt(conversation) ? record.count : 0;
  }

  conversations.state.subscribe(refreshCounts);
  readMarks.state.subscribe(refreshCounts);
  blockedUserIds.state.subscribe(refreshCounts);

  return {
    state: createDerivedStore([records.state, conversations.state, readMarks.state], () =>
      Object.fromEntries(
        getConversations().map((conversation) => [conversation.id, getCount(conversation)]),
      ),
    ),
    removeCount(conversationId) {
      latestInputKeys.delete(conversationId);
      records.removeRecord(conversationId);
    },
  };
}
