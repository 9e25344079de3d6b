import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { commentSchema, type Comment } from '@streamside/domain/comments/comment';
import type { Records } from '@streamside/domain/records';

import {
  COMMENT_TIME_FIELDS,
  commentCursorSchema,
  createCommentCursor,
  fetchChangedComments,
  type CommentTimeField,
} from '@/services/comments/changedComments';
import { SYNC_PAGE_SIZE } from '@/services/firebase/changedRecords';

import type { MirrorStatus } from '../core/mirror';
import { createRecordStore } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';
import { createSyncTask } from '../core/syncTask';

/** The device's copy of the user's own comments, for search and export offline. */
export interface CommentMirror {
  /** Empty until `syncRecords` or `startSync` is first called. */
  state: StoreApi<Records<Comment>>;
  status: StoreApi<Pick<MirrorStatus, 'syncError'>>;
  /** Loads the stored comments, then reads those that changed since the last sync. */
  syncRecords(): Promise<void>;
  /** Like `syncRecords`, but it reads nothing within `BACKGROUND_SYNC_INTERVAL_MS` of a sync. */
  startSync(): Promise<void>;
  putComment(comment: Comment): void;
  updateComment(commentId: string, changes: Partial<Comment>): void;
  /** The server deletes a post's comments with it, which no sync reports. */
  eraseComments(isPostDeleted: (postId: string) => boolean): void;
}

// Search and export request their own sync, so this one only keeps the offline copy recent.
const BACKGROUND_SYNC_INTERVAL_MS = 24 * 60 * 60_000;

const checkpointSchema = z.object({
  cursors: z.partialRecord(z.enum(COMMENT_TIME_FIELDS), commentCursorSchema),
  recordCount: z.number(),
  syncedAt: z.number().default(0),
});

export async function createCommentMirror(context: StoreContext): Promise<CommentMirror> {
  const [checkpoints, records] = await Promise.all([
    createRecordStore(context, 'cache', 'sync-comments', checkpointSchema),
    createRecordStore(context, 'cache', 'mirror-comments', commentSchema, []),
  ]);
  const checkpoint = checkpoints.getRecord('checkpoint');
  // An evicted record lies before the cursors, so the sync must start again.
  const isIntact = checkpoint && (await records.countStoredRecords()) >= checkpoint.recordCount;
  const cursors = isIntact ? { ...checkpoint.cursors } : {};
  const status = createStore<Pick<MirrorStatus, 'syncError'>>(() => ({ syncError: null }));
  let { recordCount, syncedAt } = isIntact ? checkpoint : { recordCount: 0, syncedAt: 0 };
  /** The calls of `syncRecords`, and how many of them a finished sync has served. */
  let requestCount = 0;
  let completedRequestCount = 0;
  let hasUnstoredPage = false;
  let loadPromise: Promise<boolean> | undefined;

  async function storeCheckpoint(): Promise<void> {
    if (hasUnstoredPage || context.isDisposed()) return;
    recordCount = Math.max(recordCount, await records.countStoredRecords());
    await checkpoints.putRecords({ checkpoint: { cursors, recordCount, syncedAt } });
  }

  async function fetchChanges(field: CommentTimeField): Promise<void> {
    const page = await fetchChangedComments(context, field, cursors[field]);
    const lastComment = page.at(-1);
    if (!lastComment || context.isDisposed()) return;
    const isStored = await records.putRecords(
      Object.fromEntries(page.map((comment) => [comment.id, comment])),
    );
    hasUnstoredPage ||= !isStored;
    cursors[field] = createCommentCursor(lastComment, field);
    await storeCheckpoint();
    if (page.length === SYNC_PAGE_SIZE) await fetchChanges(field);
  }

  async function fetchAllChanges(): Promise<void> {
    const isRecent = Math.abs(Date.now() - syncedAt) < BACKGROUND_SYNC_INTERVAL_MS;
    if (isRecent && completedRequestCount === requestCount) return;
    const startedRequestCount = requestCount;
    for (const field of COMMENT_TIME_FIELDS) await fetchChanges(field);
    completedRequestCount = startedRequestCount;
    syncedAt = Date.now();
    await storeCheckpoint();
    status.setState({ syncError: null });
  }

  const syncChanges = createSyncTask(context, fetchAllChanges, (syncError) =>
    status.setState({ syncError }),
  );

  async function startSync(): Promise<void> {
    await (loadPromise ??= records.loadRecords());
    await syncChanges();
  }

  const putComment = (comment: Comment): void => void records.putRecords({ [comment.id]: comment });

  return {
    state: records.state,
    status,
    putComment,
    startSync,
    syncRecords() {
      requestCount += 1;
      return startSync();
    },
    updateComment(commentId, changes) {
      const comment = records.getRecord(commentId);
      if (comment) putComment({ ...comment, ...changes });
    },
    eraseComments(isPostDeleted) {
      for (const comment of Object.values(records.state.getState())) {
        // Kept as a tombstone, since the checkpoint counts the records.
        if (comment.deletedAt === null && isPostDeleted(comment.postId)) {
          putComment({ ...comment, body: '', deletedAt: Date.now() });
        }
      }
    },
  };
}
