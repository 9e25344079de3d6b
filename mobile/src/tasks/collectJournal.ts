import { onlineManager } from '@tanstack/react-query';

import type { JournalExport, Omission } from '@streamside/domain/journal/journalExport';
import { compareLatestWrittenFirst } from '@streamside/domain/journal/journalPosts';
import type { Post } from '@streamside/domain/posts/post';
import { createRecords } from '@streamside/domain/records';

import { isNetworkError } from '@/services/firebase/errors';
import { fetchCommentedPosts } from '@/services/journal/commentedPosts';
import { fetchOwnComments } from '@/services/journal/ownComments';
import type { Mirror } from '@/stores/core/mirror';
import type { Session } from '@/stores/session';

/** Resolves to whether the mirror now holds everything that the server does. */
async function syncMirror(
  mirror: Pick<Mirror<unknown>, 'status' | 'syncRecords'>,
): Promise<boolean> {
  if (!onlineManager.isOnline()) return false;
  await mirror.syncRecords();
  return mirror.status.getState().syncError === null;
}

type OwnComments = Pick<JournalExport, 'comments' | 'commentedPostsById'>;

/** Null when the server cannot be reached: comments are not kept on the device. */
async function findOwnComments(session: Session): Promise<OwnComments | null> {
  if (!onlineManager.isOnline()) return null;
  try {
    const comments = await fetchOwnComments(session);
    const { postsById } = session.posts.ownPosts.getState();
    const otherPostIds = comments.map(({ postId }) => postId).filter((id) => !(id in postsById));
    return { comments, commentedPostsById: await fetchCommentedPosts(session, otherPostIds) };
  } catch (error) {
    if (isNetworkError(error)) return null;
    throw error;
  }
}

function sortOldestFirst(posts: Post[]): Post[] {
  return [...posts].sort(compareLatestWrittenFirst).reverse();
}

/** Reads the user's writing, queued changes included, and names what it could not read. */
export async function collectJournal(session: Session): Promise<JournalExport> {
  const { posts, notes, groups } = session;
  const [hasAllPosts, hasAllNotes] = await Promise.all([
    syncMirror(posts.mirror),
    syncMirror(notes.mirror),
  ]);
  const ownComments = await findOwnComments(session);
  const omissions: Omission[] = [];
  if (!hasAllPosts) omissions.push('posts');
  if (!hasAllNotes) omissions.push('notes');
  if (!ownComments) omissions.push('comments');

  const { publishedPosts, drafts } = posts.ownPosts.getState();
  const unsavedEdits = publishedPosts.flatMap((post) => {
    const edit = posts.unsavedEdits.getRecord(post.id);
    return edit ? { ...post, ...edit.content } : [];
  });
  const joinedGroups = groups.getData() ?? [];
  return {
    exportedAt: Date.now(),
    posts: sortOldestFirst(publishedPosts),
    drafts: sortOldestFirst(drafts),
    unsavedEdits: sortOldestFirst(unsavedEdits),
    notes: [...notes.ownNotes.getState()].reverse(),
    comments: ownComments?.comments ?? [],
    commentedPostsById: ownComments?.commentedPostsById ?? createRecords(),
    groupNamesById: createRecords(...joinedGroups.map(({ id, name }) => ({ [id]: name }))),
    photoPathsByKey: {},
    omissions,
  };
}
