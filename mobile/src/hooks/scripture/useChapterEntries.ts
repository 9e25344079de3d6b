import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ChapterAddress } from '@streamside/domain/scripture/chapterOrder';
import { listChapterEntries, type PassageEntry } from '@streamside/domain/scripture/passageEntries';

import { useSession } from '../core/appContexts';
import { useOwnPosts } from '../posts/useOwnPosts';

/** The user's meditations and sermon notes on a chapter, from the device's copy. */
export function useChapterEntries({ bookId, chapter }: ChapterAddress): PassageEntry[] {
  const posts = useOwnPosts(({ publishedPosts }) => publishedPosts);
  const notes = useStore(useSession().notes.ownNotes);
  return useMemo(
    () => listChapterEntries(posts, notes, { bookId, chapter }),
    [bookId, chapter, notes, posts],
  );
}
