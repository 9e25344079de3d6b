import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Photo } from '@streamside/domain/photos/photo';
import type { Post, PostContent, PostKind, PostRecord } from '@streamside/domain/posts/post';
import {
  findPublishError,
  hasWrittenContent,
  isSameWriting,
} from '@streamside/domain/posts/postContent';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { i18n } from '@/i18n/i18n';
import { createRandomId } from '@/platform/randomId';
import { discardStagedPhotos } from '@/services/photos/stagedPhotos';
import type { ComposerParams } from '@/types/routes';

import {
  createDraftState,
  createInitialState,
  filterTargets,
  findSharedGroupIds,
  type ComposerState,
} from './composerState';
import { createAutosave, type Autosave, type SaveState } from '../core/autosave';
import type { RecordVersion } from '../core/syncedCollection';
import { showNotice, showToast } from '../overlayStore';
import type { Session } from '../session';

/** The state of one open composer. Each field subscribes to its own part of `state`. */
export interface Composer {
  state: StoreApi<ComposerState>;
  autosave: Autosave;
  updateContent(changes: Partial<PostContent>): void;
  /** Attaches the picked images once they are encoded, even if the composer has closed by then. */
  addPhotos(selection: Promise<string[]>): Promise<void>;
  resumeDraft(draft: Post): void;
  /** Keeps the composer current with the user's groups and other devices, for the id that it has now. */
  watchChanges(): () => void;
  /** Returns false, with `publishError` set, when the content is incomplete. */
  publish(): boolean;
  discardEdit(): void;
  /** Saves what is unsaved, and deletes a stored draft that the user has emptied. */
  close(): void;
}

/** Whether another device changed what was written after this edit began. */
function hasChangedElsewhere(
  { deviceId }: Session,
  post: Post,
  { version, baseContent }: ComposerState,
): boolean {
  if (post.revision === version.revision) return false;
  return baseContent ? !isSameWriting(post, baseContent) : post.deviceId !== deviceId;
}

export function createComposer(session: Session, kind: PostKind, params: ComposerParams): Composer {
  const { posts, settings } = session;
  const state = createStore<ComposerState>(() => createInitialState(session, kind, params));
  // A field can still report text while the screen closes, as when a Hangul syllable commits.
  let isFinished = false;

  // An edit of a published post never continues in a conflicted copy.
  function getDraftVersion(): RecordVersion {
    const { version, editedPost } = state.getState();
    return editedPost ? version : posts.resolveVersion(version);
  }

  const hasStoredDraft = (): boolean =>
    posts.ownPosts.getState().postsById[getDraftVersion().id]?.status === 'draft';

  async function saveContent(): Promise<SaveState> {
    const { version, content, editedPost, baseContent } = state.getState();
    if (!editedPost && !hasWrittenContent(content) && !hasStoredDraft()) return 'untouched';
    const isStored = await (editedPost
      ? posts.unsavedEdits.putRecords({
          [version.id]: { content, baseContent, revision: version.revision },
        })
      : posts.saveDraft(version, content));
    return isStored ? 'saved' : 'failed';
  }
  const autosave = createAutosave(saveContent);

  function updateContent(changes: Partial<PostContent>): void {
    if (isFinished) return;
    const content = { ...state.getState().content, ...changes };
    state.setState({ content, hasChanges: true, publishError: null });
    autosave.scheduleSave();
  }

  const hasPendingPhotos = (): boolean =>
    state.getState().version.id in posts.pendingPhotos.imageCounts.getState();

  function attachPhotos(photos: Photo[]): void {
    const isDeleted = posts.ownPosts.getState().postsById[getDraftVersion().id] === null;
    if (isFinished || isDeleted || session.isDisposed())
      return void discardStagedPhotos(session, photos);
    updateContent({ photos: [...state.getState().content.photos, ...photos] });
    autosave.flushSave();
  }

  function discardEdit(): void {
    isFinished = true;
    autosave.cancelSave();
    posts.unsavedEdits.removeRecord(state.getState().version.id);
  }

  function showNewerVersion(stored: PostRecord): void {
    const { editedPost, hasChanges } = state.getState();
    const hasUnsavedChanges = editedPost ? hasChanges : autosave.hasUnsavedChanges();
    if (isFinished || hasUnsavedChanges || hasPendingPhotos()) return;
    if (stored.status === (editedPost ? 'published' : 'draft')) {
      state.setState(createInitialState(session, kind, { postId: stored.id }));
      showToast(i18n.t('common.updatedElsewhere'));
    } else if (!editedPost) {
      const { targetGroupId, category, newPostIdPrefix } = params;
      state.setState(
        createInitialState(session, kind, { targetGroupId, category, newPostIdPrefix }),
      );
      autosave.cancelSave();
      showNotice(
        i18n.t(`composer.drafts.${stored.status === 'deleted' ? 'discarded' : 'posted'}Elsewhere`),
      );
    }
  }

  // The groups can arrive after the composer has opened.
  function updateTargets(): void {
    const { content, editedPost } = state.getState();

    if (editedPost || content.targetGroupIds.length > 0) return;
    state.setState({ content: filterTargets(session, content) });
  }

  /** Stores `lastTargetGroupIds`, unless the targets were preset or the user has no group. */
  function saveDefaultTargets({ targetGroupIds, sourcePostId }: PostContent): void {
    if (params.targetGroupId || sourcePostId || !findSharedGroupIds(session)?.length) return;
    if (settings.state.getState()?.lastTargetGroupIds.join() === targetGroupIds.join()) return;
    settings.updateFields({ lastTargetGroupIds: targetGroupIds });
  }

  return {
    state,
    autosave,
    updateContent,
    discardEdit,

    watchChanges() {
      posts.pendingPhotos.replaceHandler(state.getState().version.id, attachPhotos);
      const unsubscribeFromGroups = session.groups.state.subscribe(updateTargets);
      const unwatchRecord = posts.watchRecord(() => state.getState().version, showNewerVersion);
      return () => {
        unsubscribeFromGroups();
        unwatchRecord();
      };
    },

    addPhotos: (selection) =>
      posts.pendingPhotos.stageSelection(state.getState().version.id, selection, attachPhotos),

    resumeDraft(draft) {
      state.setState(createDraftState(session, draft));
      autosave.state.setState('saved');
    },

    publish() {
      const { version, content, editedPost } = state.getState();
      const publishError = findPublishError(content);
      state.setState({ publishError });
      if (publishError || isFinished) return false;

      discardEdit();
      if (editedPost && !hasChangedElsewhere(session, editedPost, state.getState())) {
        posts.editPost(editedPost, content);
        // The privacy queue applies even if the edit meets a conflict.
        if (isPrivatePost(content) && !isPrivatePost(editedPost))
          void posts.privacyQueue.enqueueWrite(editedPost.id, null);
      } else if (editedPost) {
        // The edit was restored after another device changed the post, and must not overwrite that.
        void posts.saveDraft({ id: createRandomId(), revision: 0 }, content);
        showNotice(i18n.t('posts.conflict.title'), i18n.t('posts.conflict.copyKept'));
      } else {
        posts.publishPost(version, content);
        saveDefaultTargets(content);
      }
      return true;
    },

    close() {
      autosave.flushSave();
      if (!hasStoredDraft()) return;
      const version = getDraftVersion();
      if (hasWrittenContent(state.getState().content)) posts.queue.retryWrite(version.id);
      else if (!hasPendingPhotos()) posts.deletePost(version);
    },
  };
}
