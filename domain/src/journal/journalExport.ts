import { isInPeriod, type Period } from './period';
import type { SermonNote } from './sermonNote';
import type { Comment } from '../comments/comment';
import type { Photo } from '../photos/photo';
import type { Post } from '../posts/post';
import type { Records } from '../records';
import type { ReadingDay } from '../schedules/reading';
import type { HighlightRun } from '../scripture/highlight';

export const EXPORT_FORMATS = ['pdf', 'markdown', 'json', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** A part of the user's writing that could not be read in full. */
export type Omission = 'posts' | 'notes' | 'highlights' | 'readings' | 'comments' | 'photos';

/** What names another user's post without quoting it. */
export interface CommentedPost {
  /** Null for a deleted account. */
  authorName: string | null;
  localDate: string;
}

/** Everything that one user wrote. Each list is oldest first. */
export interface JournalExport {
  exportedAt: number;
  posts: Post[];
  drafts: Post[];
  /** Published posts with the changes that the user typed and did not save. */
  unsavedEdits: Post[];
  notes: SermonNote[];
  highlights: HighlightRun[];
  /** The schedule of the personal space. */
  readings: ReadingDay[];
  comments: Comment[];
  /** The other users' posts that `comments` are on, if the user can still read them. */
  commentedPostsById: Records<CommentedPost>;
  /** Of the groups that the user still belongs to. */
  groupNamesById: Record<string, string>;
  /** The path in the archive of each photo that it holds, by photo key. */
  photoPathsByKey: Record<string, string>;
  omissions: Omission[];
}

export interface ArchivePhoto {
  photo: Photo;
  path: string;
}

/** Each photo once, named by the day of its post: `photos/2027-01-03-2.jpg`. */
export function listArchivePhotos({ posts, drafts, unsavedEdits }: JournalExport): ArchivePhoto[] {
  const photosByKey = new Map<string, ArchivePhoto>();
  const countsByDate = new Map<string, number>();
  for (const { photos, localDate } of [...posts, ...drafts, ...unsavedEdits]) {
    for (const photo of photos.filter(({ key }) => !photosByKey.has(key))) {
      const count = (countsByDate.get(localDate) ?? 0) + 1;
      countsByDate.set(localDate, count);
      photosByKey.set(photo.key, { photo, path: `photos/${localDate}-${count}.jpg` });
    }
  }
  return [...photosByKey.values()];
}

type CommentsByPostId = Map<string, Comment[]>;

/** Separates the comments on the exported posts from those on other users' posts. */
export function groupCommentsByPost({
  posts,
  comments,
}: JournalExport): Record<'commentsByOwnPostId' | 'commentsByOtherPostId', CommentsByPostId> {
  const commentsByOwnPostId: CommentsByPostId = new Map(posts.map(({ id }) => [id, []]));
  const commentsByOtherPostId: CommentsByPostId = new Map();
  for (const comment of comments) {
    const { postId } = comment;
    const commentsByPostId = commentsByOwnPostId.has(postId)
      ? commentsByOwnPostId
      : commentsByOtherPostId;
    commentsByPostId.set(postId, [...(commentsByPostId.get(postId) ?? []), comment]);
  }
  return { commentsByOwnPostId, commentsByOtherPostId };
}

/** What is printed: the posts and sermon notes of `period`, and no unfinished writing. */
export function selectPeriod(journal: JournalExport, period: Period): JournalExport {
  return {
    ...journal,
    posts: journal.posts.filter(({ localDate }) => isInPeriod(localDate, period)),
    notes: journal.notes.filter(({ serviceDate }) => isInPeriod(serviceDate, period)),
    drafts: [],
    unsavedEdits: [],
    highlights: [],
    readings: [],
    omissions: journal.omissions.filter(
      (omission) => omission !== 'highlights' && omission !== 'readings',
    ),
  };
}
