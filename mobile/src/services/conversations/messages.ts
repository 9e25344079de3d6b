import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  where,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  MESSAGE_PAGE_SIZE,
  messageSchema,
  type Message,
} from '@streamside/domain/conversations/message';

import {
  listenToDocument,
  listenToQuery,
  type Observer,
  type Unsubscribe,
} from '../firebase/listeners';
import {
  commitTransaction,
  createDocumentOnce,
  fetchPage,
  parseSnapshot,
} from '../firebase/requests';
import { fetchCommittedDocument } from '../firebase/revisions';
import type { ServiceContext } from '../firebase/serviceContext';
import { createTimestamp } from '../firebase/timestamps';

export function getMessagesRef(
  { firestore }: ServiceContext,
  conversationId: string,
): CollectionReference {
  return collection(firestore, COLLECTIONS.conversations, conversationId, COLLECTIONS.messages);
}

function createNewestFirstQuery(context: ServiceContext, conversationId: string): Query {
  return query(
    getMessagesRef(context, conversationId),
    orderBy('sentAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
}

export function listenToNewestMessages(
  context: ServiceContext,
  conversationId: string,
  observer: Observer<Message[]>,
): Unsubscribe {
  return listenToQuery(
    createNewestFirstQuery(context, conversationId),
    messageSchema,
    observer,
    MESSAGE_PAGE_SIZE,
  );
}

export function fetchOlderMessages(
  context: ServiceContext,
  conversationId: string,
  cursor: Message,
  pageSize: number,
): Promise<Message[]> {
  const cursorConstraint = startAfter(createTimestamp(cursor.sentAt), cursor.id);
  return fetchPage(
    query(createNewestFirstQuery(context, conversationId), cursorConstraint),
    messageSchema,
    pageSize,
  );
}

export function listenToMessage(
  context: ServiceContext,
  conversationId: string,
  messageId: string,
  observer: Observer<Message | null>,
): Unsubscribe {
  const ref = doc(getMessagesRef(context, conversationId), messageId);
  return listenToDocument(ref, messageSchema, observer);
}

/** The most recently erased messages, however old they are. */
export function listenToErasedMessages(
  context: ServiceContext,
  conversationId: string,
  observer: Observer<Message[]>,
): Unsubscribe {
  const erasedMessages = query(
    getMessagesRef(context, conversationId),
    where('erasedAt', '>', createTimestamp(0)),
    orderBy('erasedAt', 'desc'),
    limit(MESSAGE_PAGE_SIZE),
  );
  return listenToQuery(erasedMessages, messageSchema, observer);
}

/** Creates the message unless an earlier attempt did. */
export function createMessage(
  context: ServiceContext,
  conversationId: string,
  { id, senderId, body, photo, replyToId }: Message,
): Promise<void> {
  const ref = doc(getMessagesRef(context, conversationId), id);
  return createDocumentOnce(ref, {
    senderId,
    body,
    photo,
    replyToId,
    sentAt: serverTimestamp(),
    erasedAt: null,
  });
}

export function fetchCommittedMessage(
  context: ServiceContext,
  conversationId: string,
  messageId: string,
): Promise<Message> {
  const ref = doc(getMessagesRef(context, conversationId), messageId);
  return fetchCommittedDocument(ref, messageSchema);
}

/** Erases the message's content, and returns what the server holds: null if it never arrived. */
export async function eraseMessage(
  context: ServiceContext,
  conversationId: string,
  messageId: string,
): Promise<Message | null> {
  const ref = doc(getMessagesRef(context, conversationId), messageId);
  const isStored = await commitTransaction(context.firestore, async (transaction) => {
    const stored = parseSnapshot(await transaction.get(ref), messageSchema);
    if (stored?.erasedAt === null) {
      transaction.update(ref, { body: '', photo: null, erasedAt: serverTimestamp() });
    }
    return stored !== null;
  });
  return isStored ? fetchCommittedDocument(ref, messageSchema) : null;
}
