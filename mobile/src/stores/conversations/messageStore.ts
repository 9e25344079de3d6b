import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { UserSettings } from '@streamside/domain/accounts/userSettings';
import {
  conversationSchema,
  getConversationPath,
  type Conversation,
} from '@streamside/domain/conversations/conversation';
import {
  isListed,
  summarizeConversation,
  type ConversationSummary,
} from '@streamside/domain/conversations/conversationSummary';
import { messageSchema, type Message } from '@streamside/domain/conversations/message';
import type { Photo } from '@streamside/domain/photos/photo';

import { i18n } from '@/i18n/i18n';
import { createRandomId } from '@/platform/randomId';
import {
  getConversationQueryKey,
  listenToConversations,
} from '@/services/conversations/conversations';
import {
  discardStagedPath,
  discardStagedPhotos,
  evictCachedPhotos,
} from '@/services/photos/photoFiles';
import type { UserDocumentStore } from '@/stores/accounts/userDocumentStore';

import {
  createMessageWriteQueue,
  getConversationWrites,
  getQueuedErasures,
  getUnsentMessages,
  type MessageWrite,
} from './messageWrites';
import { createReadMarkStore, type ReadMarkStore } from './readMarkStore';
import { createUnreadCountStore } from './unreadCountStore';
import { createDerivedStore } from '../core/derivedStore';
import { createLiveValue, type LiveValue } from '../core/liveValue';
import { createRecordStore, type Records, type RecordStore } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';
import type { WriteQueue } from '../core/writeQueue';
import { showNotice } from '../overlayStore';

interface MessageStoreSources {
  settings: UserDocumentStore<UserSettings>;
  blockedUserIds: LiveValue<string[]>;
  /** A message input keeps its text under the conversation's id. */
  unsentTexts: RecordStore<string>;
}

export interface MessageStore {
  conversations: LiveValue<Conversation[]>;
  /** The conversation list, most recent first. Undefined until first read. */
  summaries: StoreApi<ConversationSummary[] | undefined>;
  readMarks: ReadMarkStore;
  queue: WriteQueue<MessageWrite>;
  /** The latest sends and erasures by conversation id, which a listener may not have seen yet. */
  confirmedMessages: StoreApi<Records<Message[]>>;
  /** Resolves to whether the device has stored the message. It shows at once. */
  sendMessage(conversationId: string, body: string, photo?: Photo): Promise<boolean>;
  /** Erases one of the user's messages for everyone, or cancels it if it is unsent. */
  deleteMessage(conversationId: string, message: Message): void;
  markAllAsRead(conversationId: string): void;
  startListener(): void;
}

export async function createMessageStore(
  context: StoreContext,
  { settings, blockedUserIds, unsentTexts }: MessageStoreSources,
): Promise<MessageStore> {
  const confirmed = createRecordStore(context, 'cache', 'own-messages', z.array(messageSchema));
  const [conversations, readMarks] = await Promise.all([
    createLiveValue(context, 'conversations', z.array(conversationSchema), (observer) =>
      listenToConversations(context, observer),
    ),
    createReadMarkStore(context),
    confirmed.loadPromise,
  ]);
  const [queue, unreadCounts] = await Promise.all([
    createMessageWriteQueue(context, confirmed),
    createUnreadCountStore(context, { conversations, readMarks, blockedUserIds }),
  ]);

  /** Evicts a conversation from local storage. Text that can no longer be sent is shown once more. */
  function evictConversation(conversationId: string): void {
    const writes = queue.state.getState();
    const unsentBodies = getUnsentMessages(writes, conversationId).map(
      ({ message }) => message.body || i18n.t('conversations.message.photo'),
    );
    const inputText = unsentTexts.getRecord(conversationId)?.trim();
    if (inputText) unsentBodies.push(inputText);
    if (unsentBodies.length > 0) {
      showNotice(i18n.t('conversations.message.lostAccessTitle'), unsentBodies.join('\n'));
    }
    for (const { documentId } of getConversationWrites(writes, conversationId)) {
      queue.removeWrite(documentId);
    }
    confirmed.removeRecord(conversationId);
    unsentTexts.removeRecord(conversationId);
    unreadCounts.removeCount(conversationId);
    void discardStagedPath(context, getConversationPath(conversationId));
    void evictCachedPhotos(context, getConversationPath(conversationId));
    context.evictQueries(getConversationQueryKey(conversationId));
  }

  conversations.state.subscribe(({ value }, { value: previousValue = [] }) => {
    if (!value || value === previousValue) return;
    const lostIds = new Set([
      ...previousValue.map(({ id }) => id),
      ...Object.values(queue.state.getState()).map(({ payload }) => payload.conversationId),
    ]);
    for (const { id } of value) lostIds.delete(id);
    for (const conversationId of lostIds) evictConversation(conversationId);
  });

  function computeSummaries(): ConversationSummary[] | undefined {
    const blockedIds = blockedUserIds.state.getState().value ?? [];
    const mutedIds = settings.state.getState()?.mutedConversationIds ?? [];
    const writes = queue.state.getState();
    return conversations.state
      .getState()
      .value?.map((conversation) => {
        const { id } = conversation;
        return summarizeConversation(conversation, {
          userId: context.userId,
          blockedUserIds: blockedIds,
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
  const summaries = createDerivedStore<ConversationSummary[] | undefined>(
    [conversations, unreadCounts, queue, confirmed, settings, blockedUserIds].map(
      ({ state }) => state,
    ),
    (previousSummaries) => replaceEqualDeep(previousSummaries, computeSummaries()),
  );

  return {
    conversations,
    summaries,
    readMarks,
    queue,
    confirmedMessages: confirmed.state,

    sendMessage(conversationId, body, photo) {
      const message: Message = {
        id: createRandomId(),
        senderId: context.userId,
        body: body.trim(),
        photo: photo ?? null,
        sentAt: Date.now(),
        erasedAt: null,
      };
      return queue.enqueueWrite(message.id, { conversationId, message, wasSent: false });
    },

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
      const stored = conversations.state.getState().value?.find(({ id }) => id === conversationId);
      if (stored) readMarks.markAsRead(conversationId, stored.lastMessageAt);
    },

    startListener() {
      conversations.startListener();
      readMarks.startListener();
    },
  };
}
