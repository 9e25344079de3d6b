import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { COLLECTIONS } from '@streamside/domain/collections';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import {
  postContentSchema,
  postFieldsSchema,
  type Post,
  type PostContent,
  type PostFields,
} from '@streamside/domain/posts/post';
import { trimPostTexts } from '@streamside/domain/posts/postContent';
import { restrictTargets } from '@streamside/domain/posts/postTargets';

import { i18n } from '@/i18n/i18n';
import { getDeviceLocalDate } from '@/platform/deviceLocale';
import { discardStagedPath } from '@/services/photos/stagedPhotos';
import { computeOwnPosts, type OwnPosts } from '@/services/posts/ownPosts';
import { findCachedPost, updateCachedPost } from '@/services/posts/postCache';
import { writePrivateTarget } from '@/services/posts/postDocuments';

import { createPendingPhotoStore, type PendingPhotoStore } from './pendingPhotoStore';
import { createPostCollection, type PostCollection } from './postCollection';
import { announcePendingChanges } from './postToasts';
import { SERVER_AUTOSAVE_DELAY_MS } from '../core/autosave';
import { createDerivedStore } from '../core/derivedStore';
import { createRecordStore, type RecordStore } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';
import type { RecordVersion } from '../core/syncedCollection';
import { createWriteQueue, type WriteQueue } from '../core/writeQueue';
import { showNotice } from '../overlayStore';

const unsavedEditSchema = z.object({
  content: postContentSchema,
  revision: z.number(),
  /** The post when the edit began. Format version 1 did not store it. */
  baseContent: postContentSchema.optional(),
});

export interface PostStore extends PostCollection {
  ownPosts: StoreApi<OwnPosts>;
  privacyQueue: WriteQueue<null>;
  /** Changes to published posts that were typed but not yet saved, by post id. */
  unsavedEdits: RecordStore<z.infer<typeof unsavedEditSchema>>;

  pendingPhotos: PendingPhotoStore;
  saveDraft(version: RecordVersion, content: PostContent): Promise<boolean>;
  publishPost(version: RecordVersion, content: PostContent): void;
  /** The post's targets once its queued changes are sent. */
  getIntendedTargets(post: Post): string[];
  editPost(post: Post, changes: Partial<PostContent>): void;
  makePostPrivate(post: Post): void;
  deletePost(version: RecordVersion): void;
  /** Patches every cached copy of a post with what the server holds, the mirror's included. */
  updateCachedPost(postId: string, update: (post: Post) => Post | null): void;
}

function createFields(content: PostContent, status: PostFields['status']): PostFields {
  const createdAt = Date.now();
  return { ...content, status, createdAt, localDate: getDeviceLocalDate(createdAt) };
}

export async function createPostStore(context: StoreContext): Promise<PostStore> {
  const [collection, unsavedEdits] = await Promise.all([
    createPostCollection(context),
    createRecordStore(context, 'data', 'post-edits', unsavedEditSchema),
  ]);
  const { recordsById, mirror, queue, resolveVersion, saveRecord } = collection;
  // Separate from the post queue, so that neither a conflict nor a slow upload can block it.
  const privacyQueue: WriteQueue<null> = await createWriteQueue(context, {
    name: 'post-privacy',
    payloadSchema: z.null(),
    async sendWrite({ documentId }) {
      const stored = await writePrivateTarget(context, documentId);
      if (stored) await mirror.putRecords([stored]);
    },
    handleRefusal({ documentId }): void {
      privacyQueue.removeWrite(documentId);
      showNotice(i18n.t('posts.refusal.notPrivate'));
    },
  });

  // Only at startup can no open composer or upload need a photo that was removed or replaced.
  const unsentContents = [
    ...Object.values(queue.state.getState()).flatMap(({ payload }) => payload.fields ?? []),
    ...Object.values(unsavedEdits.state.getState()).map(({ content }) => content),
  ];
  if (unsentContents.every(({ photos }) => photos.length === 0))
    await discardStagedPath(context, COLLECTIONS.posts);

  const ownPosts = createDerivedStore<OwnPosts>([recordsById, privacyQueue.state], (previous) =>
    computeOwnPosts(
      {
        recordsById: recordsById.getState(),
        storedRecords: mirror.state.getState(),
        writes: queue.state.getState(),
        privacyWrites: privacyQueue.state.getState(),
      },
      previous,
    ),
  );
  context.onDispose(announcePendingChanges(context, ownPosts, mirror.state));

  function getIntendedTargets({ id, targetGroupIds }: Post): string[] {
    if (id in privacyQueue.state.getState()) return [getPersonalSpaceId(context.userId)];
    return queue.state.getState()[id]?.payload.fields?.targetGroupIds ?? targetGroupIds;
  }

  // A change is pending against the mirror, which can get another device's post later than a feed.
  function mirrorCachedPost(postId: string): void {
    const post = findCachedPost(context.queryClient, postId);
    if (post && !(postId in mirror.state.getState())) void mirror.putRecords([post]);
  }

  function editPost(post: Post, changes: Partial<PostContent>): void {
    // An edit would replace a queued deletion.
    if (queue.state.getState()[post.id]?.payload.fields === null) return;
    mirrorCachedPost(post.id);
    const content = trimPostTexts({ ...post, ...changes });
    const targetGroupIds = restrictTargets(
      content.targetGroupIds,
      getIntendedTargets(post),
      post.authorId,
    );
    void saveRecord(post, postFieldsSchema.parse({ ...post, ...content, targetGroupIds }));
  }

  return {
    ...collection,
    privacyQueue,
    unsavedEdits,
    pendingPhotos: createPendingPhotoStore(context),
    editPost,
    getIntendedTargets,
    ownPosts,
    saveDraft: (version, content) =>
      saveRecord(resolveVersion(version), createFields(content, 'draft'), SERVER_AUTOSAVE_DELAY_MS),

    publishPost(version, content) {
      void saveRecord(resolveVersion(version), createFields(trimPostTexts(content), 'published'));
    },

    makePostPrivate(post) {
      mirrorCachedPost(post.id);
      // A post that is still queued must not reach its groups first.
      if (queue.state.getState()[post.id]) {
        editPost(post, { targetGroupIds: [getPersonalSpaceId(context.userId)] });
      }
      void privacyQueue.enqueueWrite(post.id, null);
    },

    deletePost(version) {
      mirrorCachedPost(version.id);
      unsavedEdits.removeRecord(version.id);
      void saveRecord(version, null);
    },

    updateCachedPost(postId, update) {
      updateCachedPost(context.queryClient, postId, update);
      const stored = mirror.state.getState()[postId];
      const updatedPost = stored && stored.status !== 'deleted' && update(stored);
      if (updatedPost) void mirror.putRecords([updatedPost]);
    },
  };
}
