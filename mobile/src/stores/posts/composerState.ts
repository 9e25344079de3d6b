import { getPersonalSpaceId, getSharedGroupIds } from '@streamside/domain/groups/group';
import {
  postContentSchema,
  type Post,
  type PostContent,
  type PostKind,
} from '@streamside/domain/posts/post';
import { createEmptyContent, type PublishError } from '@streamside/domain/posts/postContent';
import { restrictTargets } from '@streamside/domain/posts/postTargets';

import { getCurrentLocale } from '@/i18n/i18n';
import { createRandomId } from '@/platform/randomId';
import { findCachedPost } from '@/services/posts/postCache';
import type { ComposerParams } from '@/types/routes';

import type { RecordVersion } from '../core/syncedCollection';
import type { Session } from '../session';

export interface ComposerState {
  version: RecordVersion;
  /** Its `targetGroupIds` are empty until the user has chosen who can see it. */
  content: PostContent;
  /** The published post being edited, with its intended targets; null for a new post or a draft. */
  editedPost: Post | null;
  /** What the edit started from. It differs from `editedPost` only for a restored edit. */
  baseContent: PostContent | undefined;
  /** The user has changed something, or resumed an unsaved edit. */
  hasChanges: boolean;
  /** Why the last attempt to post failed; cleared by the next change. */
  publishError: PublishError | null;
}

const UNCHANGED_STATE = {
  editedPost: null,
  baseContent: undefined,
  hasChanges: false,
  publishError: null,
};

/** Undefined until the user's groups are known. */
export function findSharedGroupIds({ groups }: Session): string[] | undefined {
  const joinedGroups = groups.getData();
  return joinedGroups && getSharedGroupIds(joinedGroups.map(({ id }) => id));
}

/** Drops the targets that the user cannot post to. It chooses for them only when they have no group. */
export function filterTargets(session: Session, content: PostContent): PostContent {
  const groupIds = findSharedGroupIds(session);
  if (!groupIds) return content;
  const personalIds = content.sourcePostId ? [] : [getPersonalSpaceId(session.userId)];
  if (groupIds.length === 0) return { ...content, targetGroupIds: personalIds };
  const allowedIds = [...personalIds, ...groupIds];
  return {
    ...content,
    targetGroupIds: content.targetGroupIds.filter((id) => allowedIds.includes(id)),
  };
}

export function createDraftState(session: Session, draft: Post): ComposerState {
  const content = filterTargets(session, postContentSchema.parse(draft));
  return { ...UNCHANGED_STATE, version: draft, content };
}

function createEditState({ posts }: Session, post: Post): ComposerState {
  const editedPost = { ...post, targetGroupIds: posts.getIntendedTargets(post) };
  const currentContent = postContentSchema.parse(editedPost);
  const unsavedEdit = posts.unsavedEdits.getRecord(post.id);
  const state = { ...UNCHANGED_STATE, editedPost };
  if (!unsavedEdit) {
    return { ...state, version: post, content: currentContent, baseContent: currentContent };
  }

  // Since the edit was left unsaved, the post may have been answered or have lost a group.
  const { content, revision, baseContent } = unsavedEdit;
  const { answeredAt, answerNote, isArchived } = content.category === 'prayer' ? post : content;
  const targetGroupIds = restrictTargets(
    content.targetGroupIds,
    editedPost.targetGroupIds,
    post.authorId,
  );
  return {
    ...state,
    version: { id: post.id, revision },
    content: { ...content, answeredAt, answerNote, isArchived, targetGroupIds },
    baseContent,
    hasChanges: true,
  };
}

function createCopyContent(session: Session, source: Post): PostContent {
  const otherGroupIds = (findSharedGroupIds(session) ?? []).filter(
    (groupId) => !source.targetGroupIds.includes(groupId),
  );
  return {
    ...postContentSchema.parse(source),
    // With several groups to choose from, none is chosen for the user.
    targetGroupIds: otherGroupIds.length === 1 ? otherGroupIds : [],
    // The composer does not show the answer, so a copy would share it unseen.
    answeredAt: null,
    answerNote: '',
    isArchived: false,
    sourcePostId: source.sourcePostId ?? source.id,
  };
}

function createNewContent(session: Session, kind: PostKind, params: ComposerParams): PostContent {
  const defaultTargets = params.targetGroupId
    ? [params.targetGroupId]
    : (session.settings.state.getState()?.lastTargetGroupIds ?? []);
  const content = filterTargets(session, createEmptyContent(kind, defaultTargets));
  if (params.category) return { ...content, category: params.category };
  if (!params.passageRef) return content;
  return {
    ...content,
    passageRef: params.passageRef,
    passageLocale: params.passageLocale ?? getCurrentLocale(),
    rhema: params.quotation ?? '',
  };
}

export function createInitialState(
  session: Session,
  kind: PostKind,
  params: ComposerParams,
): ComposerState {
  const { postsById } = session.posts.ownPosts.getState();
  // A post from another device can be in a feed before the mirror has it.
  const findPost = (postId?: string): Post | undefined =>
    postId ? (postsById[postId] ?? findCachedPost(session.queryClient, postId)) : undefined;
  const post = findPost(params.postId);
  if (post)
    return post.status === 'draft'
      ? createDraftState(session, post)
      : createEditState(session, post);

  const source = findPost(params.sourcePostId);
  return {
    ...UNCHANGED_STATE,
    version: { id: `${params.newPostIdPrefix ?? ''}${createRandomId()}`, revision: 0 },
    content: source ? createCopyContent(session, source) : createNewContent(session, kind, params),
  };
}
