import { getVariantKeys } from '@streamside/domain/photos/photoKeys';
import {
  postFieldsSchema,
  postSchema,
  type PostFields,
  type PostRecord,
} from '@streamside/domain/posts/post';
import { restrictTargets } from '@streamside/domain/posts/postTargets';

import { i18n } from '@/i18n/i18n';
import { MediaNotFoundError } from '@/platform/mediaStore';
import { getConflictCopyId } from '@/services/firebase/revisions';
import { uploadPostPhotos } from '@/services/photos/postPhotoUpload';
import { discardStagedPhotos } from '@/services/photos/stagedPhotos';
import { POST_SOURCE } from '@/services/posts/postDocuments';

import type { StoreContext } from '../core/storeContext';
import {
  createSyncedCollection,
  type RecordWrite,
  type SyncedCollection,
} from '../core/syncedCollection';
import type { QueuedWrite } from '../core/writeQueue';
import { showNotice } from '../overlayStore';

export type PostCollection = SyncedCollection<PostRecord, PostFields>;
type PostWrite = QueuedWrite<RecordWrite<PostFields>>;

const createDraftFields = (fields: PostFields): PostFields => ({ ...fields, status: 'draft' });

export async function createPostCollection(context: StoreContext): Promise<PostCollection> {
  const { userId: authorId, deviceId } = context;
  const isPublished = (postId: string): boolean =>
    posts.mirror.state.getState()[postId]?.status === 'published';

  // A missing photo file is a permanent error, and must not block the text.
  function dropMissingPhoto(write: PostWrite, fields: PostFields, missingKey: string): void {
    if (posts.queue.isSuperseded(write)) return;
    const isEdit = isPublished(write.documentId);
    const photos = fields.photos.filter(({ key }) => !getVariantKeys(key).includes(missingKey));
    const version = { id: write.documentId, revision: write.payload.baseRevision };
    void posts.saveRecord(version, { ...fields, photos, status: isEdit ? 'published' : 'draft' });
    const message = i18n.t(isEdit ? 'photos.missing.edited' : 'photos.missing.inDrafts');
    showNotice(i18n.t('photos.missing.title'), message);
  }

  // A refused draft (one past a length limit) stays in the queue, where the composer finds it.
  function handleRefusal({ documentId: id, payload: { fields, baseRevision } }: PostWrite): void {
    if (fields?.status === 'draft') return;
    posts.queue.removeWrite(id);
    if (!fields) return showNotice(i18n.t('posts.refusal.notDeleted'));
    const version = isPublished(id)
      ? { id: getConflictCopyId(id, { deviceId, baseRevision }), revision: 0 }
      : { id, revision: baseRevision };
    void posts.saveRecord(version, createDraftFields(fields));
    showNotice(i18n.t('posts.refusal.title'), i18n.t('posts.refusal.backInDrafts'));
  }

  const posts: PostCollection = await createSyncedCollection(context, {
    ...POST_SOURCE,
    fieldsSchema: postFieldsSchema,
    handleRefusal,
    createConflictCopy: createDraftFields,
    isEditableCopy: ({ status }) => status === 'draft',
    handleConflict: (outcome) =>
      showNotice(i18n.t('posts.conflict.title'), i18n.t(`posts.conflict.${outcome}`)),
    applyFields(fields, base, stored) {
      if (stored?.status !== 'published') {
        return postSchema.parse({
          ...fields,
          ...base,
          authorId,
          publishedAt: null,
          updatedAt: fields.createdAt,
        });
      }
      // Another device has posted this draft. The queued text becomes a conflict copy.
      if (fields.status === 'draft') return stored;
      const targetGroupIds = restrictTargets(
        fields.targetGroupIds,
        stored.targetGroupIds,
        authorId,
      );
      return { ...stored, ...fields, targetGroupIds, revision: base.revision };
    },
    async sendFields(write, fields, writeFields) {
      const stamp = { writeId: write.writeId, deviceId, baseRevision: write.payload.baseRevision };
      try {
        const finalFields = await uploadPostPhotos(context, write.documentId, fields, stamp);
        // During the upload the user may have deleted the post or made it private.
        if (posts.queue.isSuperseded(write)) return;
        if (await writeFields(finalFields)) await discardStagedPhotos(context, finalFields.photos);
      } catch (error) {
        if (!(error instanceof MediaNotFoundError)) throw error;
        dropMissingPhoto(write, fields, error.key);
      }
    },
  });
  return posts;
}
