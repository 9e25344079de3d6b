import { collection, doc, limit, orderBy, query, where, type Query } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  conversationSchema,
  type Conversation,
} from '@streamside/domain/conversations/conversation';

import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import { fetchDocument, fetchDocuments } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** The prefix of every cached query that only a member of the conversation may see. */
export function getConversationQueryKey(conversationId: string): string[] {
  return ['conversation', conversationId];
}

export const MAX_LISTED_CONVERSATIONS = 100;

/** Every group's chat, since `group` sorts after `dm`, then the most recent direct conversations. */
function createConversationsQuery({ firestore, userId }: ServiceContext): Query {
  return query(
    collection(firestore, COLLECTIONS.conversations),
    where('memberIds', 'array-contains', userId),
    orderBy('kind', 'desc'),
    orderBy('lastMessageAt', 'desc'),
    limit(MAX_LISTED_CONVERSATIONS),
  );
}

export function listenToConversations(
  context: ServiceContext,
  observer: Observer<Conversation[]>,
): Unsubscribe {
  return listenToQuery(createConversationsQuery(context), conversationSchema, observer);
}

export function fetchConversations(context: ServiceContext): Promise<Conversation[]> {
  return fetchDocuments(createConversationsQuery(context), conversationSchema);
}

/** Rejects with `permission-denied` when the conversation is gone or the user is not in it. */
export function fetchConversation(
  { firestore }: ServiceContext,
  conversationId: string,
): Promise<Conversation | null> {
  const ref = doc(firestore, COLLECTIONS.conversations, conversationId);
  return fetchDocument(ref, conversationSchema);
}
