import { listEntries } from './journalPosts';
import { getNoteTexts } from './noteSearch';
import type { SermonNote } from './sermonNote';
import type { Comment } from '../comments/comment';
import type { Post } from '../posts/post';
import { getPostTexts } from '../posts/postContent';
import { createIndexer } from '../search/searchIndex';

/** A post, with what its author later wrote under it. */
export type AnnotatedPost = Post & { followUpNotes?: string[] };
export type JournalItem = AnnotatedPost | SermonNote;

export function isSermonNote(item: JournalItem): item is SermonNote {
  return 'serviceDate' in item;
}

export function getItemDate(item: JournalItem): string {
  return isSermonNote(item) ? item.serviceDate : item.localDate;
}

/** Latest first. A post without notes keeps its identity, so the index does not fold it again. */
export function listJournalItems(
  posts: Post[],
  notes: SermonNote[],
  ownComments: Comment[],
): JournalItem[] {
  const bodiesByPostId = new Map<string, string[]>();
  for (const { postId, body, deletedAt } of ownComments) {
    if (deletedAt === null)
      bodiesByPostId.set(postId, [...(bodiesByPostId.get(postId) ?? []), body]);
  }
  const annotatedPosts = listEntries(posts).map((post) => {
    const followUpNotes = bodiesByPostId.get(post.id);
    return followUpNotes ? { ...post, followUpNotes } : post;
  });
  return [...annotatedPosts, ...notes].sort((first, second) => {
    if (getItemDate(first) === getItemDate(second)) return second.createdAt - first.createdAt;
    return getItemDate(first) < getItemDate(second) ? 1 : -1;
  });
}

export const indexJournalItems = createIndexer((item: JournalItem) =>
  isSermonNote(item)
    ? getNoteTexts(item)
    : [...getPostTexts(item), item.answerNote, ...(item.followUpNotes ?? [])],
);
