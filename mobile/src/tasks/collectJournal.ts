import { onlineManager } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { Comment } from '@streamside/domain/comments/comment';
import type { JournalExport, Omission } from '@streamside/domain/journal/journalExport';
import { compareLatestWrittenFirst } from '@streamside/domain/journal/journalPosts';
import type { Post } from '@streamside/domain/posts/post';
import { createRecords } from '@streamside/domain/records';
import { listHighlightRuns } from '@streamside/domain/scripture/highlight';

import { isNetworkError } from '@/services/firebase/errors';
import { fetchCommentedPosts } from '@/services/journal/commentedPosts';
import type { MirrorStatus } from '@/stores/core/mirror';
import type { Session } from '@/stores/session';

import { collectOwnReadings } from './collectOwnReadings';

/** Resolves to whether the mirror now holds everything that the server does. */
async function syncMirror(mirror: {
  status: Pick<StoreApi<Pick<MirrorStatus, 'syncError'>>, 'getState'>;
  syncRecords(): Promise<void>;
}): Promise<boolean> {
  await mirror.syncRecords();
  return onlineManager.isOnline() && mirror.status.getState().syncError === null;
}

/** Null when the server cannot be reached. */
async function findCommentedPosts(
  session: Session,
  comments: Comment[],
): Promise<JournalExport['commentedPostsById'] | null> {
  const { postsById } = session.posts.ownPosts.getState();
  const otherPostIds = comments.map(({ postId }) => postId).filter((id) => !(id in postsById));
  try {
    return await fetchCommentedPosts(session, otherPostIds);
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
  const { highlights } = session.scripture;
  const [hasAllPosts, hasAllNotes, hasAllComments, hasAllHighlights] = await Promise.all([
    syncMirror(posts.mirror),
    syncMirror(notes.mirror),
    syncMirror(session.comments.mirror),
    syncMirror(highlights.mirror),
  ]);
  const comments = Object.values(session.comments.mirror.state.getState())
    .filter(({ deletedAt }) => deletedAt === null)
    .sort((first, second) => first.createdAt - second.createdAt);
  const commentedPostsById = await findCommentedPosts(session, comments);
  const readings = await collectOwnReadings(session);
  const omissions: Omission[] = [];
  if (!hasAllPosts) omissions.push('posts');
  if (!hasAllNotes) omissions.push('notes');
  if (!hasAllHighlights) omissions.push('highlights');
  if (!readings) omissions.push('readings');
  if (!hasAllComments || !commentedPostsById) omissions.push('comments');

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
    highlights: listHighlightRuns(highlights.highlightsByVerse.getState()).reverse(),
    readings: readings ?? [],
    comments,
    commentedPostsById: commentedPostsById ?? createRecords(),
    groupNamesById: createRecords(...joinedGroups.map(({ id, name }) => ({ [id]: name }))),
    photoPathsByKey: {},
    omissions,
  };
}
