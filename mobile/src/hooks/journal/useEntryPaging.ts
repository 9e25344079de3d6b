import { listEntries } from '@streamside/domain/journal/journalPosts';
import type { Post } from '@streamside/domain/posts/post';

import { useAppNavigation } from '../core/useAppNavigation';
import { useOwnPosts } from '../posts/useOwnPosts';

interface EntryPaging {
  /** Grows toward the latest entry. */
  pageIndex: number;
  /** Undefined at the earliest entry. */
  onPrevious?(): void;
  /** Undefined at the latest entry. */
  onNext?(): void;
}

/** Moves Post Detail through the user's private entries, in the order they were written. */
export function useEntryPaging(postId: string): EntryPaging {
  const navigation = useAppNavigation();
  const entries = useOwnPosts(({ publishedPosts }) => listEntries(publishedPosts, 'private'));
  const entryIndex = entries.findIndex(({ id }) => id === postId);
  if (entryIndex === -1) return { pageIndex: 0 };

  function createHandler(entry: Post | undefined): (() => void) | undefined {
    return (
      entry &&
      (() => navigation.setParams({ postId: entry.id, commentId: undefined, isCommenting: false }))
    );
  }

  return {
    pageIndex: -entryIndex,
    onPrevious: createHandler(entries[entryIndex + 1]),
    onNext: createHandler(entries[entryIndex - 1]),
  };
}
