import { z } from 'zod';

import { getConversationPath } from '@streamside/domain/conversations/conversation';
import {
  MESSAGE_PAGE_SIZE,
  messageSchema,
  type Message,
  type UnsentMessage,
} from '@streamside/domain/conversations/message';
import type { Records } from '@streamside/domain/records';

import { i18n } from '@/i18n/i18n';
import { MediaNotFoundError } from '@/platform/mediaStore';
import { createMessage, eraseMessage } from '@/services/conversations/messages';
import { removeUploadedPhoto, uploadPhotos } from '@/services/photos/photoUploads';
import { discardStagedPhotos } from '@/services/photos/stagedPhotos';

import { readCommittedMessage } from './messagePages';
import { encodeQueuedPhotos } from './queuedPhotos';
import type { RecordStore } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';
import { createWriteQueue, type QueuedWrite, type WriteQueue } from '../core/writeQueue';
import { showToast } from '../overlayStore';

const messageWriteSchema = z.object({
  conversationId: z.string(),
  /** With `erasedAt` set, the write erases the message, or cancels it if it never arrived. */
  message: messageSchema,
  /** Whether the user has seen the message as sent. */
  wasSent: z.boolean(),
  /** The photo of the erased message, which may have been uploaded although it never arrived. */
  erasedPhotoKey: z.string().optional(),
  /** The picked image, until it has been encoded as `message.photo`. */
  photoSourceUri: z.string().optional(),
});
export type MessageWrite = z.infer<typeof messageWriteSchema>;
type MessageWrites = Records<QueuedWrite<MessageWrite>>;

export function getConversationWrites(
  writes: MessageWrites,
  conversationId: string,
): QueuedWrite<MessageWrite>[] {
  return Object.values(writes)
    .filter(({ payload }) => payload.conversationId === conversationId)
    .sort((first, second) => first.sequence - second.sequence);
}

/** In the order in which they were written. */
export function getUnsentMessages(writes: MessageWrites, conversationId: string): UnsentMessage[] {
  return getConversationWrites(writes, conversationId)
    .filter(({ payload }) => payload.message.erasedAt === null)
    .map(({ payload, isRefused }) => ({
      message: payload.message,
      status: isRefused ? 'refused' : 'queued',
    }));
}

export function getQueuedErasures(writes: MessageWrites, conversationId: string): Message[] {
  return getConversationWrites(writes, conversationId)
    .filter(({ payload }) => payload.wasSent)
    .map(({ payload }) => payload.message);
}

/** Sends each conversation's messages in order, and records each result in `confirmedMessages`. */
export async function createMessageWriteQueue(
  context: StoreContext,
  confirmedMessages: RecordStore<Message[]>,
): Promise<WriteQueue<MessageWrite>> {
  async function confirmMessage(conversationId: string, message: Message): Promise<void> {
    const otherMessages = (confirmedMessages.getRecord(conversationId) ?? []).filter(
      ({ id }) => id !== message.id,
    );
    await confirmedMessages.putRecords({
      [conversationId]: [...otherMessages, message].slice(-MESSAGE_PAGE_SIZE),
    });
  }

  async function deliverMessage(write: QueuedWrite<MessageWrite>): Promise<void> {
    const { conversationId, message } = write.payload;
    const photos = message.photo ? [message.photo] : [];
    await uploadPhotos(context, photos, getConversationPath(conversationId));
    if (queue.isSuperseded(write)) return;
    await createMessage(context, conversationId, message);
    const stored = await readCommittedMessage(context, conversationId, message.id);
    await confirmMessage(conversationId, stored);
    await discardStagedPhotos(context, photos);
  }

  async function deliverErasure(payload: MessageWrite): Promise<void> {
    const { conversationId, message, erasedPhotoKey } = payload;
    const stored = await eraseMessage(context, conversationId, message.id);
    if (stored) await confirmMessage(conversationId, stored);
    else if (erasedPhotoKey) await removeUploadedPhoto(context, erasedPhotoKey);
  }

  async function sendWrite(write: QueuedWrite<MessageWrite>): Promise<void> {
    if (write.payload.message.erasedAt !== null) return deliverErasure(write.payload);
    try {
      await deliverMessage(write);
    } catch (error) {
      // A missing photo file is a permanent error, and would block the later messages.
      if (!(error instanceof MediaNotFoundError)) throw error;
      if (!queue.isSuperseded(write)) showToast(i18n.t('conversations.message.refusedToast'));
    }
  }

  // A refused message stays in the queue, where the thread shows it with Copy and Delete.
  function handleRefusal({ documentId, payload }: QueuedWrite<MessageWrite>): void {
    if (payload.message.erasedAt === null) {
      return showToast(i18n.t('conversations.message.refusedToast'));
    }
    queue.removeWrite(documentId);
    showToast(i18n.t('conversations.message.deleteRefusedToast'));
  }

  const queue: WriteQueue<MessageWrite> = await createWriteQueue(context, {
    name: 'messages',
    payloadSchema: messageWriteSchema,
    getOrderingKey: ({ payload }) => payload.conversationId,
    sendWrite,
    handleRefusal,
  });
  encodeQueuedPhotos(context, queue);
  return queue;
}
