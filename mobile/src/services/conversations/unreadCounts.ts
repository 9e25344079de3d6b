import { getCountFromServer, orderBy, query, where, type Query } from 'firebase/firestore';

import { splitIntoChunks } from '@streamside/domain/chunks';
import { getPartnerId, type Conversation } from '@streamside/domain/conversations/conversation';
import { hasMessagesAfter } from '@streamside/domain/conversations/readMark';

import { getRequestOptions } from '@/platform/firebaseClient';

import { fetchConversations } from './conversations';
import { getMessagesRef } from './messages';
import { fetchReadMarks } from './readMarks';
import { runWithTimeout } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { createTimestamp } from '../firebase/timestamps';

const MAX_IN_FILTER_SIZE = 30;
const MAX_NOT_IN_FILTER_SIZE = 10;

async function fetchCount(messages: Query): Promise<number> {
  const { requestTimeoutMs } = getRequestOptions(messages.firestore);
  return (await runWithTimeout(getCountFromServer(messages), requestTimeoutMs)).data().count;
}

async function fetchCountFromSenders(messages: Query, senderIds: string[]): Promise<number> {
  let count = 0;
  for (const chunk of splitIntoChunks(senderIds, MAX_IN_FILTER_SIZE)) {
    count += await fetchCount(query(messages, where('senderId', 'in', chunk)));
  }
  return count;
}

/** The order selects the index that starts with `sentAt`, so no earlier message is scanned. */
function fetchCountExceptSenders(messages: Query, senderIds: string[]): Promise<number> {
  return fetchCount(
    query(messages, where('senderId', 'not-in', senderIds), orderBy('sentAt'), orderBy('senderId')),
  );
}

/** Counts up to `lastMessageAt`, without erased messages, the user's own and blocked users'. */
export async function fetchUnreadCount(
  context: ServiceContext,
  conversation: Conversation,
  lastReadAt: number | null,
  blockedUserIds: string[],
): Promise<number> {
  if (!hasMessagesAfter(conversation, lastReadAt)) return 0;

  const messages = query(
    getMessagesRef(context, conversation.id),
    where('erasedAt', '==', null),
    where('sentAt', '>', createTimestamp(lastReadAt ?? 0)),
    where('sentAt', '<=', createTimestamp(conversation.lastMessageAt)),
  );

  const partnerId = getPartnerId(conversation, context.userId);
  if (partnerId !== null) {
    return blockedUserIds.includes(partnerId) ? 0 : fetchCountFromSenders(messages, [partnerId]);
  }
  const ignoredIds = [context.userId, ...blockedUserIds];
  const [count, ignoredCount] = await Promise.all([
    fetchCountExceptSenders(messages, ignoredIds.slice(0, MAX_NOT_IN_FILTER_SIZE)),
    fetchCountFromSenders(messages, ignoredIds.slice(MAX_NOT_IN_FILTER_SIZE)),
  ]);
  return count - ignoredCount;
}

export interface UnreadConversation {
  conversation: Conversation;
  unreadCount: number;
}

/** For callers that run without the session's listeners. Muted conversations are included. */
export async function fetchUnreadConversations(
  context: ServiceContext,
  blockedUserIds: string[],
): Promise<UnreadConversation[]> {
  const [conversations, readMarks] = await Promise.all([
    fetchConversations(context),
    fetchReadMarks(context),
  ]);
  const results = await Promise.all(
    conversations.map(async (conversation) => {
      const readMark = readMarks.find(({ conversationId }) => conversationId === conversation.id);
      const lastReadAt = readMark?.lastReadAt ?? null;
      const unreadCount = await fetchUnreadCount(context, conversation, lastReadAt, blockedUserIds);
      return { conversation, unreadCount };
    }),
  );
  return results.filter(({ unreadCount }) => unreadCount > 0);
}
