import { getConversationPath } from '@streamside/domain/conversations/conversation';
import type { Photo } from '@streamside/domain/photos/photo';
import { createPhotoKey } from '@streamside/domain/photos/photoKeys';

import { i18n } from '@/i18n/i18n';
import { UnreadableImageError } from '@/platform/imageEncoder';
import { createRandomId } from '@/platform/randomId';
import { discardStagedPhotos, stageReservedPhoto } from '@/services/photos/stagedPhotos';

import type { MessageWrite } from './messageWrites';
import type { StoreContext } from '../core/storeContext';
import type { QueuedWrite, WriteQueue } from '../core/writeQueue';
import { showToast } from '../overlayStore';

/** The photo of a message whose image is not encoded yet. Its size is replaced afterwards. */
export function createReservedPhoto(conversationId: string): Photo {
  const key = createPhotoKey(getConversationPath(conversationId), createRandomId());
  return { key, width: 1, height: 1, brightness: 0 };
}

/** Encodes the picked image of each queued message, whatever screen is open, and after a restart. */
export function encodeQueuedPhotos(context: StoreContext, queue: WriteQueue<MessageWrite>): void {
  const { fileStore, errorReporter } = context.dependencies;
  const startedIds = new Set<string>();

  async function encodePhoto(
    write: QueuedWrite<MessageWrite>,
    sourceUri: string,
    key: string,
  ): Promise<void> {
    const { documentId, payload } = write;
    try {
      const photo = await stageReservedPhoto(context, sourceUri, key);
      if (context.isDisposed()) return;
      const message = { ...payload.message, photo };
      if (queue.isSuperseded(write)) await discardStagedPhotos(context, [photo]);
      else await queue.enqueueWrite(documentId, { ...payload, message, photoSourceUri: undefined });
    } catch (error) {
      if (context.isDisposed()) return;
      const isUnreadable = error instanceof UnreadableImageError;
      if (!isUnreadable) errorReporter.reportError(error);
      queue.removeWrite(documentId);
      showToast(
        isUnreadable ? i18n.t('photos.unreadable') : i18n.t('conversations.message.refusedToast'),
      );
    }
    // The picker's copy holds the original's location.
    await fileStore.deleteTemporaryFile(sourceUri);
  }

  function startEncodings(): void {
    for (const write of Object.values(queue.state.getState())) {
      const { photoSourceUri, message } = write.payload;
      if (!photoSourceUri || !message.photo || startedIds.has(write.documentId)) continue;
      startedIds.add(write.documentId);
      encodePhoto(write, photoSourceUri, message.photo.key).catch(errorReporter.reportError);
    }
  }

  context.onDispose(queue.state.subscribe(startEncodings));
  startEncodings();
}
