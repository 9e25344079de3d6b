import { createStore, type StoreApi } from 'zustand/vanilla';

import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import {
  postContentSchema,
  type Post,
  type PostContent,
  type PostKind,
} from '@streamside/domain/posts/post';
import {
  createEmptyContent,
  findPublishError,
  hasWrittenContent,
  type PublishError,
} from '@streamside/domain/posts/postContent';
import { restrictTargets } from '@streamside/domain/posts/postTargets';

import { getCurrentLocale, i18n } from '@/i18n/i18n';
import { createRandomId } from '@/platform/randomId';
import { findCachedPost } from '@/services/posts/postCache';
import type { ComposerParams } from '@/types/routes';

import { createAutosave, type Autosave, type SaveState } from '../core/autosave';
import type { RecordVersion } from '../core/syncedCollection';
import { showNotice } from '../overlayStore';
import type { Session } from '../session';

export interface ComposerState {
  version: RecordVersion;
  content: PostContent;
  /** The published post being edited; null for a new post or a draft. */
  editedPost: Post | null;
  /** The user has changed something, or resumed an unsaved edit. */
  hasChanges: boolean;
  /** Why the last attempt to post failed; cleared by the next change. */
  publishError: PublishError | null;
}

/** The state of one open composer. Each field subscribes to its own part of `state`. */
export interface Composer {
  state: StoreApi<ComposerState>;
  autosave: Autosave;
  updateContent(changes: Partial<PostContent>): void;
  resumeDraft(draft: Post): void;
  /** Returns false, with `publishError` set, when the content is incomplete. */
  publish(): boolean;
  discardEdit(): void;
  /** Saves what is unsaved, and deletes a stored draft that the user has emptied. */
  close(): void;
}

/** Drops the groups that the user has left; with none remaining, the personal space. */
function filterJoinedTargets({ groups, userId }: Session, targetGroupIds: string[]): string[] {
  const joinedIds = (groups.getData() ?? []).map(({ id }) => id);
  return restrictTargets(targetGroupIds, joinedIds, userId);
}

function createDraftState(
  session: Session,
  draft: Post,
): Pick<ComposerState, 'version' | 'content'> {
  const targetGroupIds = filterJoinedTargets(session, draft.targetGroupIds);
  return { version: draft, content: { ...postContentSchema.parse(draft), targetGroupIds } };
}

function createCopyContent({ groups, userId }: Session, source: Post): PostContent {
  const otherGroups = (groups.getData() ?? []).filter(
    ({ id, isPersonal }) => !isPersonal && !source.targetGroupIds.includes(id),
  );
  // With several groups to choose from, none is chosen for the user.
  const onlyGroupId = otherGroups.length === 1 ? otherGroups[0]?.id : undefined;
  return {
    ...postContentSchema.parse(source),
    targetGroupIds: [onlyGroupId ?? getPersonalSpaceId(userId)],
    // The composer does not show the answer, so a copy would share it unseen.
    answeredAt: null,
    answerNote: '',
    sourcePostId: source.sourcePostId ?? source.id,
  };
}

function createNewContent(session: Session, kind: PostKind, params: ComposerParams): PostContent {
  const defaultTargets = params.targetGroupId
    ? [params.targetGroupId]
    : (session.settings.state.getState()?.lastTargetGroupIds ?? []);
  const content = createEmptyContent(kind, filterJoinedTargets(session, defaultTargets));
  if (!params.passageRef) return content;
  return { ...content, passageRef: params.passageRef, passageLocale: getCurrentLocale() };
}

function createInitialState(
  session: Session,
  kind: PostKind,
  params: ComposerParams,
): ComposerState {
  const { postsById } = session.posts.ownPosts.getState();
  // A post from another device can be in a feed before the mirror has it.
  const findPost = (postId?: string): Post | undefined =>
    postId ? (postsById[postId] ?? findCachedPost(session.queryClient, postId)) : undefined;
  const post = findPost(params.postId);
  const source = findPost(params.sourcePostId);
  const defaults = { editedPost: null, hasChanges: false, publishError: null };

  if (post?.status === 'draft') return { ...defaults, ...createDraftState(session, post) };
  if (post) {
    const unsavedEdit = session.posts.unsavedEdits.getRecord(post.id);
    const content = unsavedEdit?.content ?? postContentSchema.parse(post);
    // The post may have been made private since the edit was left unsaved.
    const targetGroupIds = restrictTargets(
      content.targetGroupIds,
      post.targetGroupIds,
      post.authorId,
    );
    return {
      ...defaults,
      editedPost: post,
      version: { id: post.id, revision: unsavedEdit?.revision ?? post.revision },
      content: { ...content, targetGroupIds },
      hasChanges: unsavedEdit !== undefined,
    };
  }
  return {
    ...defaults,
    version: { id: createRandomId(), revision: 0 },
    content: source ? createCopyContent(session, source) : createNewContent(session, kind, params),
  };
}

/** Only the latest revision names its device, so an earlier one counts as another device's. */
function hasChangedElsewhere({ deviceId }: Session, post: Post, version: RecordVersion): boolean {
  const ownRevisionCount = post.deviceId === deviceId ? 1 : 0;
  return post.revision - version.revision > ownRevisionCount;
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
    const { version, content, editedPost } = state.getState();
    if (!editedPost && !hasWrittenContent(content) && !hasStoredDraft()) return 'untouched';
    const isStored = await (editedPost
      ? posts.unsavedEdits.putRecords({ [version.id]: { content, revision: version.revision } })
      : posts.saveDraft(version, content));
    return isStored ? 'saved' : 'failed';
  }
  const autosave = createAutosave(saveContent);

  function discardEdit(): void {
    isFinished = true;
    autosave.cancelSave();
    posts.unsavedEdits.removeRecord(state.getState().version.id);
  }

  return {
    state,
    autosave,
    discardEdit,

    updateContent(changes) {
      if (isFinished) return;
      const content = { ...state.getState().content, ...changes };
      state.setState({ content, hasChanges: true, publishError: null });
      autosave.scheduleSave();
    },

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
      if (editedPost && !hasChangedElsewhere(session, editedPost, version)) {
        posts.editPost(editedPost, content);
      } else if (editedPost) {
        // The edit was restored after another device changed the post, and must not overwrite that.
        void posts.saveDraft({ id: createRandomId(), revision: 0 }, content);
        showNotice(i18n.t('posts.conflict.title'), i18n.t('posts.conflict.copyKept'));
      } else {
        posts.publishPost(version, content);
        settings.updateFields({ lastTargetGroupIds: content.targetGroupIds });
      }
      return true;
    },

    close() {
      autosave.flushSave();
      if (!hasStoredDraft()) return;
      const version = getDraftVersion();
      if (hasWrittenContent(state.getState().content)) posts.queue.retryWrite(version.id);
      else posts.deletePost(version);
    },
  };
}
