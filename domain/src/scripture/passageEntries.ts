import type { ChapterAddress } from './chapterOrder';
import { parsePassageRef, type Passage } from './passage';
import type { SermonNote } from '../journal/sermonNote';
import type { Post } from '../posts/post';
import { getPostTexts } from '../posts/postContent';
import { isOverlapping } from '../search/passageMatch';

/** A meditation or a sermon note of the user's, as the reader lists it beside a verse. */
export interface PassageEntry {
  kind: 'meditation' | 'sermonNote';
  id: string;
  localDate: string;
  passage: Passage;
  preview: string;
}

function describePost(post: Post): Omit<PassageEntry, 'passage'> {
  // The rhema comes first, and often only quotes the verse that the entry is shown beside.
  const [firstText = '', secondText] = getPostTexts(post);
  return {
    kind: 'meditation',
    id: post.id,
    localDate: post.localDate,
    preview: secondText ?? firstText,
  };
}

function describeNote({ id, serviceDate, title, body }: SermonNote): Omit<PassageEntry, 'passage'> {
  return { kind: 'sermonNote', id, localDate: serviceDate, preview: title || body };
}

/** The entries whose passage touches the chapter, latest first. A shared copy is listed once. */
export function listChapterEntries(
  posts: Post[],
  notes: SermonNote[],
  { bookId, chapter }: ChapterAddress,
): PassageEntry[] {
  const wholeChapter = { bookId, start: { chapter, verse: 1 }, end: { chapter, verse: Infinity } };
  const findPassage = ({ passageRef }: Post | SermonNote): Passage | null => {
    const passage = passageRef?.startsWith(`${bookId}.`) ? parsePassageRef(passageRef) : null;
    return isOverlapping(passage, wholeChapter) ? passage : null;
  };

  const entriesBySource = new Map<string, PassageEntry>();
  for (const post of posts) {
    const passage = findPassage(post);
    if (passage)
      entriesBySource.set(post.sourcePostId ?? post.id, { ...describePost(post), passage });
  }
  for (const note of notes) {
    const passage = findPassage(note);
    if (passage) entriesBySource.set(note.id, { ...describeNote(note), passage });
  }
  return [...entriesBySource.values()].sort((first, second) =>
    second.localDate.localeCompare(first.localDate),
  );
}
