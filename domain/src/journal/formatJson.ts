import type { JournalExport } from './journalExport';
import { noteContentSchema, type SermonNote } from './sermonNote';
import type { Comment } from '../comments/comment';
import { postContentSchema, type Post } from '../posts/post';
import { isPrivatePost } from '../posts/postTargets';
import type { HighlightRun } from '../scripture/highlight';

/** Changes when a field is renamed or removed. */
const FORMAT_VERSION = 1;

const postTextSchema = postContentSchema.omit({ targetGroupIds: true });

function formatTime(timeMs: number | null): string | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

// Reactions are left out: they name other users.
function serializePost(post: Post, { groupNamesById, photoPathsByKey }: JournalExport): object {
  const groupIds = isPrivatePost(post) ? [] : post.targetGroupIds;
  return {
    id: post.id,
    date: post.localDate,
    createdAt: formatTime(post.createdAt),
    ...postTextSchema.parse(post),
    answeredAt: formatTime(post.answeredAt),
    photos: post.photos.map(({ key, ...photo }) => ({
      ...photo,
      // An archived file has the brightness in its pixels.
      brightness: photoPathsByKey[key] ? 0 : photo.brightness,
      path: photoPathsByKey[key] ?? null,
    })),
    groups: groupIds.map((id) => ({ id, name: groupNamesById[id] ?? null })),
  };
}

function serializeNote(note: SermonNote): object {
  return { id: note.id, createdAt: formatTime(note.createdAt), ...noteContentSchema.parse(note) };
}

function serializeHighlight({ passageRef, passageLocale, color, createdAt }: HighlightRun): object {
  return { passageRef, passageLocale, color, createdAt: formatTime(createdAt) };
}

function serializeComment({ id, postId, parentCommentId, createdAt, body }: Comment): object {
  return { id, postId, parentCommentId, createdAt: formatTime(createdAt), body };
}

export function formatJson(journal: JournalExport): string {
  const serializePosts = (posts: Post[]) => posts.map((post) => serializePost(post, journal));
  const document = {
    formatVersion: FORMAT_VERSION,
    exportedAt: formatTime(journal.exportedAt),
    omissions: journal.omissions,
    posts: serializePosts(journal.posts),
    drafts: serializePosts(journal.drafts),
    unsavedEdits: serializePosts(journal.unsavedEdits),
    sermonNotes: journal.notes.map(serializeNote),
    highlights: journal.highlights.map(serializeHighlight),
    readingSchedule: journal.readings,
    comments: journal.comments.map(serializeComment),
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
