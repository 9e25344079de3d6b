import type { Comment } from './comment';
import { createItemKey } from '../moderation/hiddenItems';

export interface CommentEntry {
  comment: Comment;
  isReply: boolean;
  /** Why its text is not shown. A deleted comment is listed only to hold its replies. */
  placeholder: 'deleted' | 'blocked' | 'reported' | null;
}

/**
 * Flattens `comments`, given oldest first, into each thread's comment followed by its replies.
 * A reply whose parent is not among them is listed as a thread of its own.
 */
export function listCommentEntries(
  comments: Comment[],
  blockedUserIds: string[],
  hiddenItemKeys: string[],
): CommentEntry[] {
  function createEntry(comment: Comment, isReply: boolean): CommentEntry {
    if (comment.deletedAt !== null) return { comment, isReply, placeholder: 'deleted' };
    if (hiddenItemKeys.includes(createItemKey(comment.authorId, comment.id)))
      return { comment, isReply, placeholder: 'reported' };
    const isBlocked = blockedUserIds.includes(comment.authorId);
    return { comment, isReply, placeholder: isBlocked ? 'blocked' : null };
  }

  const threadsById = new Map<string | null, CommentEntry[]>();
  for (const comment of comments) {
    const parentThread = threadsById.get(comment.parentCommentId);
    const entry = createEntry(comment, parentThread !== undefined);
    if (!parentThread) threadsById.set(comment.id, [entry]);
    else if (entry.placeholder !== 'deleted') parentThread.push(entry);
  }
  return [...threadsById.values()]
    .filter((thread) => thread.some(({ placeholder }) => placeholder !== 'deleted'))
    .flat();
}

/** The parents of the replies in `comments` that are not among them. */
export function findMissingParentIds(comments: Comment[]): string[] {
  const parentIds = new Set(
    comments.flatMap(({ parentCommentId, deletedAt }) =>
      deletedAt === null && parentCommentId !== null ? [parentCommentId] : [],
    ),
  );
  for (const { id } of comments) parentIds.delete(id);
  return [...parentIds];
}
