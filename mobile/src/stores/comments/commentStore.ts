import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { commentSchema, type Comment } from '@streamside/domain/comments/comment';
import { removeCommentContract } from '@streamside/domain/moderation/moderationCallables';

import { createRandomId } from '@/platform/randomId';
import {
  addCachedComment,
  isCachedCommentErased,
  updateCachedComment,
} from '@/services/comments/commentCache';
import {
  createComment,
  eraseComment,
  updateCommentBody,
  type CommentKey,
} from '@/services/comments/commentDocuments';
import { invokeCallable } from '@/services/firebase/requests';

import { writeCountedChange } from './commentCount';
import { createCommentMirror, type CommentMirror } from './commentMirror';
import { createRecordStore, type RecordStore } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';
import { writeUnderPost } from '../posts/postAccess';
import type { PostStore } from '../posts/postStore';

const inputTargetSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('reply'), parentCommentId: z.string(), userId: z.string() }),
  z.object({ mode: z.literal('edit'), commentId: z.string() }),
]);

/** What the text in a post's input is for, when it is not a new top-level comment. */
export type InputTarget = z.infer<typeof inputTargetSchema>;

/** An edit has text of its own, so that starting one never replaces an unsent comment. */
export function getCommentInputId(postId: string, target?: InputTarget): string {
  return target?.mode === 'edit' ? `comment-edit-${target.commentId}` : `comment-${postId}`;
}

export interface CommentStore {
  mirror: CommentMirror;
  /** The user's comments that the server has not confirmed, by id. They survive a restart. */
  unsentComments: RecordStore<Comment>;
  /** The unsent comments that are in flight. Every other one has failed. */
  sendingIds: StoreApi<string[]>;
  /** By post id. Kept like the input's text, so that an unsent reply stays a reply. */
  inputTargets: RecordStore<InputTarget>;
  /** Adds to `unsentComments`. */
  addComment(fields: Pick<Comment, 'postId' | 'parentCommentId' | 'addresseeId' | 'body'>): Comment;
  /** Rejects when the comment stays unsent. It is safe to call again. */
  sendComment(comment: Comment): Promise<void>;
  editComment(key: CommentKey, body: string): Promise<void>;
  deleteComment(key: CommentKey): Promise<void>;
  /** Erases another user's comment, as a moderator of the post. */
  removeComment(key: CommentKey): Promise<void>;
}

export async function createCommentStore(
  context: StoreContext,
  posts: PostStore,
): Promise<CommentStore> {
  const { userId, queryClient } = context;
  const [mirror, unsentComments, inputTargets] = await Promise.all([
    createCommentMirror(context),
    createRecordStore(context, 'data', 'unsent-comments', commentSchema),
    createRecordStore(context, 'data', 'comment-targets', inputTargetSchema),
  ]);
  const sendingIds = createStore<string[]>(() => []);

  async function applyErasure(key: CommentKey, sendWrite: () => Promise<unknown>): Promise<void> {
    // A moderator or another device can erase it while the confirmation is open.
    const delta = isCachedCommentErased(queryClient, key) ? 0 : -1;
    await writeCountedChange(context, posts, { postId: key.postId, delta }, sendWrite);
    if (context.isDisposed()) return;
    const changes = { body: '', deletedAt: Date.now() };
    updateCachedComment(queryClient, key, changes);
    mirror.updateComment(key.id, changes);
  }

  return {
    mirror,
    unsentComments,
    sendingIds,
    inputTargets,

    addComment({ body, ...fields }) {
      const comment = {
        ...fields,
        id: createRandomId(),
        authorId: userId,
        body: body.trim(),
        createdAt: Date.now(),
        editedAt: null,
        deletedAt: null,
      };
      void unsentComments.putRecords({ [comment.id]: comment });
      return comment;
    },

    async sendComment(comment) {
      if (sendingIds.getState().includes(comment.id)) return;
      sendingIds.setState((ids) => [...ids, comment.id], true);
      try {
        const { postId } = comment;
        await writeCountedChange(context, posts, { postId, delta: 1 }, () =>
          writeUnderPost(context, postId, createComment(context, comment)),
        );
        if (context.isDisposed()) return;
        addCachedComment(queryClient, comment);
        mirror.putComment(comment);
        unsentComments.removeRecord(comment.id);
      } catch (error) {
        // Only the acknowledgement was lost if a listener has delivered the comment meanwhile.
        if (unsentComments.getRecord(comment.id) && !context.isDisposed()) throw error;
      } finally {
        sendingIds.setState((ids) => ids.filter((id) => id !== comment.id), true);
      }
    },

    async editComment(key, text) {
      const body = text.trim();
      await updateCommentBody(context, key, body);
      updateCachedComment(queryClient, key, { body });
      mirror.updateComment(key.id, { body });
    },

    deleteComment: (key) => applyErasure(key, () => eraseComment(context, key)),

    removeComment(key) {
      const request = { postId: key.postId, commentId: key.id };
      return applyErasure(key, () => invokeCallable(context, removeCommentContract, request));
    },
  };
}
