import { z } from 'zod';

import { postFieldsSchema, type PostFields, type PostRecord } from '@streamside/domain/posts/post';

import { i18n } from '@/i18n/i18n';
import { getConflictCopyId } from '@/services/firebase/revisions';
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

  async function sendWrite(write: QueuedWrite<PostWrite>): Promise<void> {
    const { documentId: postId, payload } = write;
    const stamp = createStamp(write);
    const { isConflict, stored } = await writePost(context, postId, payload.fields, stamp);
    await mirror.putRecords([stored]);
    if (!isConflict) return;

    if (payload.fields) {
      saveAsDraft(getConflictCopyId(postId, stamp), payload.fields, 0);
      showNotice(i18n.t('posts.conflict.title'), i18n.t('posts.conflict.copyKept'));
    } else if (stored.status !== 'deleted') {
      showNotice(i18n.t('posts.conflict.title'), i18n.t('posts.conflict.notDeleted'));
    }
  }

  // A refused draft (one past a length limit) stays in the queue, where the composer finds it.
  function handleRefusal(write: QueuedWrite<PostWrite>): void {
    const { documentId: postId, payload } = write;
    if (payload.fields?.status === 'draft') return;
    queue.removeWrite(postId);
    if (!payload.fields) return showNotice(i18n.t('posts.refusal.notDeleted'));

    const isEdit = mirror.state.getState()[postId]?.status === 'published';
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
