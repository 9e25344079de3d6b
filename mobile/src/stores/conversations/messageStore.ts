import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { UserSettings } from '@streamside/domain/accounts/userSettings';
import {
  conversationSchema,
  getConversationPath,
  isGroupConversationId,
  type Conversation,
} from '@streamside/domain/conversations/conversation';
import { messageSchema, type Message } from '@streamside/domain/conversations/message';
import type { Records } from '@streamside/domain/records';

import { i18n } from '@/i18n/i18n';
import { createRandomId } from '@/platform/randomId';
import {
  getConversationQueryKey,
  listenToConversations,
  MAX_LISTED_CONVERSATIONS,
} from '@/services/conversations/conversations';
import {
  discardStagedPath,
  discardStagedPhotos,
  evictCachedPhotos,
} from '@/services/photos/stagedPhotos';

import {
  createMessageWriteQueue,
  getConversationWrites,
  getUnsentMessages,
  type MessageWrite,
} from './messageWrites';
import { createReservedPhoto } from './queuedPhotos';
import { createReadMarkStore, type ReadMarkStore } from './readMarkStore';
import { createSummaryStore, type SummaryStore } from './summaryStore';
import { createUnreadCountStore } from './unreadCountStore';
import { createUnsendableTexts } from './unsendableTexts';
import type { UserDocumentStore } from '../accounts/userDocumentStore';
import type { LiveQuery } from '../core/liveQueries';
import { createRecordStore, type RecordStore } from '../core/recordStore';
import { getSessionQuery, type StoreContext } from '../core/storeContext';
import type { WriteQueue } from '../core/writeQueue';

interface MessageStoreSources {
  settings: UserDocumentStore<UserSettings>;
  blockedUserIds: LiveQuery<string[]>;
  hiddenItemKeys: StoreApi<string[]>;
  /** A message input keeps its text under the conversation's id. */
  unsentTexts: RecordStore<string>;
}

export interface MessageStore {
  conversations: LiveQuery<Conversation[]>;
  summaries: SummaryStore;
  readMarks: ReadMarkStore;
  queue: WriteQueue<MessageWrite>;
  /** The latest sends and erasures by conversation id, which a listener may not have seen yet. */
  confirmedMessages: StoreApi<Records<Message[]>>;
  /** By conversation id, the message that the user's next one will answer. */
  replyTargets: RecordStore<string>;
  /** Resolves to whether the device has stored the message. It shows at once. */
  sendMessage(conversationId: string, body: string): Promise<boolean>;
  /** Like `sendMessage`, for a picked image that is not encoded yet. */
  sendPhoto(conversationId: string, sourceUri: string): Promise<boolean>;
  /** Erases one of the user's messages for everyone, or cancels it if it is unsent. */
  deleteMessage(conversationId: string, message: Message): void;
  markAllAsRead(conversationId: string): void;
  /** Starts the listeners, and returns their stop function. */
  start(): () => void;
}

export async function createMessageStore(
  context: StoreContext,
  { settings, blockedUserIds, hiddenItemKeys, unsentTexts }: MessageStoreSources,
): Promise<MessageStore> {
  const conversations = getSessionQuery(
    context,
    'conversations',
    z.array(conversationSchema),
    listenToConversations,
  );
  const [replyTargets, confirmed, readMarks, unsendableTexts] = await Promise.all([
    createRecordStore(context, 'data', 'reply-targets', z.string()),
    createRecordStore(context, 'cache', 'own-messages', z.array(messageSchema)),
    createReadMarkStore(context),
    createUnsendableTexts(context),
  ]);
  const [queue, unreadCounts] = await Promise.all([
    createMessageWriteQueue(context, confirmed),
    createUnreadCountStore(context, { conversations, readMarks, blockedUserIds }),
  ]);

  function enqueueMessage(
    conversationId: string,
    body: string,
    photoSourceUri?: string,
  ): Promise<boolean> {
    const message: Message = {
      id: createRandomId(),
      senderId: context.userId,
      body: body.trim(),
      photo: photoSourceUri ? createReservedPhoto(conversationId) : null,
      sentAt: Date.now(),
      erasedAt: null,
      isRemoved: false,
      replyToId: replyTargets.getRecord(conversationId) ?? null,
    };
    replyTargets.removeRecord(conversationId);
    return queue.enqueueWrite(message.id, {
      conversationId,
      message,
      wasSent: false,
      photoSourceUri,
    });
  }

  /** Evicts a conversation from local storage. Text that can no longer be sent is offered to copy. */
  function evictConversation(conversationId: string): void {
    const writes = queue.state.getState();
    const unsentBodies = getUnsentMessages(writes, conversationId).map(
      ({ message }) => message.body || i18n.t('conversations.message.photo'),
    );
    const inputText = unsentTexts.getRecord(conversationId)?.trim();
    if (inputText) unsentBodies.push(inputText);
    if (unsentBodies.length > 0) unsendableTexts.addText(unsentBodies.join('\n'));
    for (const { documentId } of getConversationWrites(writes, conversationId)) {
      queue.removeWrite(documentId);
    }
    confirmed.removeRecord(conversationId);
    unsentTexts.removeRecord(conversationId);
    replyTargets.removeRecord(conversationId);
    unreadCounts.removeCount(conversationId);
    void discardStagedPath(context, getConversationPath(conversationId));
    void evictCachedPhotos(context, getConversationPath(conversationId));
    context.evictQueries(getConversationQueryKey(conversationId));
  }

  conversations.state.subscribe(({ data }, { data: previousData = [] }) => {
    if (!data || data === previousData) return;
    const lostIds = new Set([
      ...previousData.map(({ id }) => id),
      ...Object.values(queue.state.getState()).map(({ payload }) => payload.conversationId),
    ]);
    for (const { id } of data) lostIds.delete(id);
    for (const conversationId of lostIds) {
      // A full list leaves out the least recent direct conversations, which the user is still in.
      const isDisplaced =
        data.length === MAX_LISTED_CONVERSATIONS && !isGroupConversationId(conversationId);
      if (!isDisplaced) evictConversation(conversationId);
    }
  });

  return {
    conversations,
    summaries: createSummaryStore(context.userId, {
      conversations,
      unreadCounts,
      queue,
      confirmed,
      settings,
      blockedUserIds,
      hiddenItemKeys,
    }),
    readMarks,
    queue,
    confirmedMessages: confirmed.state,
    replyTargets,

    sendMessage: (conversationId, body) => enqueueMessage(conversationId, body),
    sendPhoto: (conversationId, sourceUri) => enqueueMessage(conversationId, '', sourceUri),

    // An unsent message is erased too: the server may hold it after a lost acknowledgement.
    deleteMessage(conversationId, message) {
      void queue.enqueueWrite(message.id, {
        conversationId,
        message: { ...message, body: '', photo: null, erasedAt: Date.now() },
        wasSent: queue.state.getState()[message.id] === undefined,
        erasedPhotoKey: message.photo?.key,
      });
      if (message.photo) void discardStagedPhotos(context, [message.photo]);
    },

    // The summary's time can be a device's, so the mark comes from the stored conversation.
    markAllAsRead(conversationId) {
      const stored = conversations.getData()?.find(({ id }) => id === conversationId);
      if (stored) readMarks.markAsRead(conversationId, stored.lastMessageAt);
    },

    start() {
      const unsubscribes = [conversations.start(), readMarks.start()];
      void unreadCounts.updateCounts();
      unsendableTexts.offerTexts();
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
