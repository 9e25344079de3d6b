import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { COLLECTIONS } from '@streamside/domain/collections';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import {
  postContentSchema,
  postFieldsSchema,
  postRecordSchema,
  type Post,
  type PostContent,
  type PostFields,
  type PostRecord,
} from '@streamside/domain/posts/post';
import { trimPostTexts } from '@streamside/domain/posts/postContent';

import { i18n } from '@/i18n/i18n';
import { getDeviceLocalDate } from '@/platform/deviceLocale';
import { resolveEditedVersion } from '@/services/firebase/revisions';
import { updateCachedPost } from '@/services/posts/postCache';
import { writePrivateTarget } from '@/services/posts/postDocuments';

import { computeOwnPosts, type OwnPosts } from './ownPosts';
import { discardUnusedStagedPhotos } from './postPhotos';
import { createPostWriteQueue, type PostWrite } from './postWrites';
import { SERVER_AUTOSAVE_DELAY_MS } from '../core/autosave';
import { createDerivedStore } from '../core/derivedStore';
import { createMirror, type Mirror } from '../core/mirror';
import { createRecordStore, type RecordStore } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';
import { createWriteQueue, type WriteQueue } from '../core/writeQueue';
import { showNotice } from '../overlayStore';

/** Names a post and the revision that the user's change starts from. */
export type PostVersion = Pick<Post, 'id' | 'revision'>;

const unsavedEditSchema = z.object({ content: postContentSchema, revision: z.number() });

export interface PostStore {
  ownPosts: StoreApi<OwnPosts>;
  mirror: Mirror<PostRecord>;
  queue: WriteQueue<PostWrite>;
  privacyQueue: WriteQueue<null>;
  /** Changes to published posts that were typed but not yet saved, by post id. */
  unsavedEdits: RecordStore<z.infer<typeof unsavedEditSchema>>;
  /** The conflicted copy of `version` if there is one, otherwise `version`. */
  resolveVersion(version: PostVersion): PostVersion;
  saveDraft(version: PostVersion, content: PostContent): Promise<boolean>;
  publishPost(version: PostVersion, content: PostContent): void;
  editPost(post: Post, changes: Partial<PostContent>): void;
  makePostPrivate(post: Post): void;
  deletePost(version: PostVersion): void;
  /** Patches every cached copy of a post with what the server holds, the mirror's included. */
  updateCachedPost(postId: string, update: (post: Post) => Post | null): void;
}

function createFields(content: PostContent, status: PostFields['status']): PostFields {
  const createdAt = Date.now();
  return { ...content, status, createdAt, localDate: getDeviceLocalDate(createdAt) };
}

export async function createPostStore(context: StoreContext): Promise<PostStore> {
  const mirror = createMirror(context, {
    collectionName: COLLECTIONS.posts,
    ownerField: 'authorId',
    schema: postRecordSchema,
  });
  const unsavedEdits = createRecordStore(context, 'data', 'post-edits', unsavedEditSchema);
  const [queue, privacyQueue] = await Promise.all([
    createPostWriteQueue(context, mirror),
    // Separate from the post queue, so that neither a conflict nor a slow upload can block it.
    createWriteQueue(context, {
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
    }),
    unsavedEdits.loadPromise,
  ]);

  const editedContents = Object.values(unsavedEdits.state.getState()).map(({ content }) => content);
  await discardUnusedStagedPhotos(context, queue, editedContents);

  const ownPosts = createDerivedStore<OwnPosts>(
    [mirror.state, queue.state, privacyQueue.state],
    (previous) =>
      computeOwnPosts(
        context.userId,
        mirror.state.getState(),
        queue.state.getState(),
        Object.keys(privacyQueue.state.getState()),
        previous,
      ),
  );

  const resolveVersion = (version: PostVersion): PostVersion =>
    resolveEditedVersion(
      version,
      context.deviceId,
      (postId) => ownPosts.getState().postsById[postId]?.status === 'draft',
    );

  function enqueuePost(
    { id, revision }: PostVersion,
    fields: PostFields | null,
    delayMs?: number,
  ): Promise<boolean> {
    return queue.enqueueWrite(id, { fields, baseRevision: revision }, delayMs);
  }

  function editPost(post: Post, changes: Partial<PostContent>): void {
    void enqueuePost(
      post,
      postFieldsSchema.parse({ ...post, ...trimPostTexts({ ...post, ...changes }) }),
    );
  }

  return {
    mirror,
    queue,
    privacyQueue,
    unsavedEdits,
    editPost,
    ownPosts,
    resolveVersion,

    saveDraft: (version, content) =>
      enqueuePost(
        resolveVersion(version),
        createFields(content, 'draft'),
        SERVER_AUTOSAVE_DELAY_MS,
      ),

    publishPost(version, content) {
      void enqueuePost(resolveVersion(version), createFields(trimPostTexts(content), 'published'));
    },

    makePostPrivate(post) {
      // A post that is still queued must not reach its groups first.
      if (queue.state.getState()[post.id]) {
        editPost(post, { targetGroupIds: [getPersonalSpaceId(context.userId)] });
      }
      void privacyQueue.enqueueWrite(post.id, null);
    },

    deletePost(version) {
      unsavedEdits.removeRecord(version.id);
      void enqueuePost(version, null);
    },

    updateCachedPost(postId, update) {
      updateCachedPost(context.queryClient, postId, update);
      const stored = mirror.state.getState()[postId];
      const updatedPost = stored && stored.status !== 'deleted' && update(stored);
      if (updatedPost) void mirror.putRecords([updatedPost]);
    },
  };
}
