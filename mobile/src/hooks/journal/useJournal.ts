import { useMemo, useState } from 'react';

import {
  compareLatestWrittenFirst,
  createJournalRows,
  findMemory,
  indexPosts,
  matchesFilter,
  type JournalFilter,
  type Memory,
} from '@streamside/domain/journal/journalPosts';
import type { SectionRow } from '@streamside/domain/journal/sections';
import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { useSearch, type Search } from './useSearch';
import { useToday } from '../core/useClock';
import { useOwnPosts } from '../posts/useOwnPosts';

export interface Journal {
  rows: SectionRow<Post>[];
  search: Search<Post>;
  /** Null while the list is searched or filtered. */
  memory: Memory | null;
  filter: JournalFilter;
  setFilter(filter: JournalFilter): void;
  includesShared: boolean;
  setIncludesShared(includesShared: boolean): void;
}

export function useJournal(): Journal {
  const today = useToday();
  const ownPosts = useOwnPosts(({ publishedPosts }) => publishedPosts);
  const [filter, setFilter] = useState<JournalFilter>('all');
  const [includesShared, setIncludesShared] = useState(false);

  const posts = useMemo(
    () =>
      ownPosts
        .filter((post) => (includesShared || isPrivatePost(post)) && matchesFilter(post, filter))
        .sort(compareLatestWrittenFirst),
    [ownPosts, includesShared, filter],
  );
  const search = useSearch(posts, indexPosts);
  const rows = useMemo(() => createJournalRows(search.results, filter), [search.results, filter]);
  const isNarrowed = filter !== 'all' || search.query !== null;
  const memory = useMemo(
    () => (isNarrowed ? null : findMemory(posts, today)),
    [isNarrowed, posts, today],
  );

  return { rows, search, memory, filter, setFilter, includesShared, setIncludesShared };
}
