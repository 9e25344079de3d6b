import { z } from 'zod';

import { getVariantKeys } from '@streamside/domain/photos/photoKeys';
import { postFieldsSchema, type PostFields, type PostRecord } from '@streamside/domain/posts/post';

import { i18n } from '@/i18n/i18n';
import { MediaNotFoundError } from '@/platform/mediaStore';
import { getConflictCopyId } from '@/services/firebase/revisions';
import { discardStagedPhotos } from '@/services/photos/photoFiles';
import { uploadPostPhotos } from '@/services/photos/postPhotoUpload';
import { writePost } from '@/services/posts/postDocuments';

import type { Mirror } from '../core/mirror';
import type { StoreContext } from '../core/storeContext';
import { createWriteQueue, type QueuedWrite, type WriteQueue } from '../core/writeQueue';
import { showNotice } from '../overlayStore';

const postWriteSchema = z.object({
  /** Null deletes the post. */
  fields: postFieldsSchema.nullable(),
  baseRevision: z.number(),
});
export type PostWrite = z.infer<typeof postWriteSchema>;

export async function createPostWriteQueue(
  context: StoreContext,
  mirror: Mirror<PostRecord>,
): Promise<WriteQueue<PostWrite>> {
  const createStamp = ({ writeId, payload }: QueuedWrite<PostWrite>) => ({
    writeId,
    deviceId: context.deviceId,
    baseRevision: payload.baseRevision,
  });

  function saveAsDraft(postId: string, fields: PostFields, baseRevision: number): void {
    void queue.enqueueWrite(postId, { fields: { ...fields, status: 'draft' }, baseRevision });
  }

  const isPublished = (postId: string): boolean =>
    mirror.state.getState()[postId]?.status === 'published';

  // No retry can bring the photo back, and the text must not wait for it forever.
  function dropMissingPhoto(write: QueuedWrite<PostWrite>, missingKey: string): void {
    const { documentId: postId, payload } = write;
    if (!payload.fields || queue.isSuperseded(write)) return;
    const isEdit = isPublished(postId);
    const fields: PostFields = {
      ...payload.fields,
      photos: payload.fields.photos.filter(({ key }) => !getVariantKeys(key).includes(missingKey)),
      status: isEdit ? 'published' : 'draft',
    };
    void queue.enqueueWrite(postId, { ...payload, fields });
    const message = i18n.t(isEdit ? 'photos.missing.edited' : 'photos.missing.inDrafts');
    showNotice(i18n.t('photos.missing.title'), message);
  }

  async function storePost(write: QueuedWrite<PostWrite>): Promise<void> {
    const { documentId: postId, payload } = write;
    const stamp = createStamp(write);
    const fields =
      payload.fields && (await uploadPostPhotos(context, postId, payload.fields, stamp));
    // During the upload the user may have deleted the post or made it private.
    if (queue.isSuperseded(write)) return;

    const { isConflict, stored } = await writePost(context, postId, fields, stamp);
    await mirror.putRecords([stored]);
    if (!isConflict) return discardStagedPhotos(context, fields?.photos ?? []);
    if (context.isDisposed()) return;

    // An autosave may have replaced this write in the meantime; the copy takes the latest text.
    const { fields: latestFields } = queue.state.getState()[postId]?.payload ?? payload;
    if (latestFields) {
      saveAsDraft(getConflictCopyId(postId, stamp), latestFields, 0);
      showNotice(i18n.t('posts.conflict.title'), i18n.t('posts.conflict.copyKept'));
    } else if (stored.status !== 'deleted') {
      showNotice(i18n.t('posts.conflict.title'), i18n.t('posts.conflict.notDeleted'));
    }
    queue.removeWrite(postId);
  }

  async function sendWrite(write: QueuedWrite<PostWrite>): Promise<void> {
    try {
      await storePost(write);
    } catch (error) {
      if (!(error instanceof MediaNotFoundError)) throw error;
      dropMissingPhoto(write, error.key);
    }
  }

  // A refused draft (one past a length limit) stays in the queue, where the composer finds it.
  function handleRefusal(write: QueuedWrite<PostWrite>): void {
    const { documentId: postId, payload } = write;
    if (payload.fields?.status === 'draft') return;
    queue.removeWrite(postId);
    if (!payload.fields) return showNotice(i18n.t('posts.refusal.notDeleted'));

    const isEdit = isPublished(postId);
    if (isEdit) saveAsDraft(getConflictCopyId(postId, createStamp(write)), payload.fields, 0);
    else saveAsDraft(postId, payload.fields, payload.baseRevision);
    showNotice(i18n.t('posts.refusal.title'), i18n.t('posts.refusal.backInDrafts'));
  }

  const queue: WriteQueue<PostWrite> = await createWriteQueue(context, {
    name: 'posts',
    payloadSchema: postWriteSchema,
    mergePayloads: (queued, next) => ({ ...next, baseRevision: queued.baseRevision }),
    sendWrite,
    handleRefusal,
  });
  return queue;
}
