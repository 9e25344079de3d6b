import { z } from 'zod';

import { messageSchema, type Message } from '@streamside/domain/conversations/message';

import { getConversationQueryKey } from '@/services/conversations/conversations';
import {
  fetchCommittedMessage,
  listenToErasedMessages,
  listenToNewestMessages,
} from '@/services/conversations/messages';

import type { LiveQuery, LiveQueryState } from '../core/liveQueries';
import type { StoreContext } from '../core/storeContext';
import { waitForState } from '../core/waitForState';

const PAGE_LISTENERS = {
  newestMessages: listenToNewestMessages,
  erasedMessages: listenToErasedMessages,
};

const SNAPSHOT_TIMEOUT_MS = 1000;

export function getMessagePage(
  context: StoreContext,
  conversationId: string,
  name: keyof typeof PAGE_LISTENERS,
): LiveQuery<Message[]> {
  return context.getLiveQuery<Message[]>({
    queryKey: [...getConversationQueryKey(conversationId), name],
    cacheSchema: z.array(messageSchema),
    listen: (observer) => PAGE_LISTENERS[name](context, conversationId, observer),
  });
}

/** An open thread's listener delivers the committed message, which then needs no read of its own. */
export async function readCommittedMessage(
  context: StoreContext,
  conversationId: string,
  messageId: string,
): Promise<Message> {
  const page = getMessagePage(context, conversationId, 'newestMessages');
  const selectMessage = ({ data }: LiveQueryState<Message[]>): Message | undefined =>
    data?.find(({ id }) => id === messageId);
  const message = page.isStarted()
    ? await waitForState(page.state, selectMessage, SNAPSHOT_TIMEOUT_MS)
    : undefined;
  return message ?? fetchCommittedMessage(context, conversationId, messageId);
}
