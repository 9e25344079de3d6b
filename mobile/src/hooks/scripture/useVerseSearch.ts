import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';

import type { Locale } from '@streamside/domain/fields';
import type { BookId } from '@streamside/domain/scripture/books';
import {
  countByBook,
  searchVerses,
  type IndexedVerse,
} from '@streamside/domain/scripture/verseSearch';
import { parseSearchQuery, type SearchQuery } from '@streamside/domain/search/searchQuery';

import { getVerseIndexQuery } from '@/services/scripture/translationQueries';

import { useSession } from '../core/appContexts';
import type { LoadState } from '../core/useLiveQuery';

interface VerseSearch extends LoadState {
  /** Null while `input` is blank. */
  query: SearchQuery | null;
  /** Within the selected book. Undefined while the download is being read. */
  results: IndexedVerse[] | undefined;
  totalCount: number;
  countsByBook: Map<BookId, number>;
  selectedBookId: BookId | null;
  selectBook(bookId: BookId | null): void;
}

/** Searches the downloaded translation of `locale` as the user types. The field updates first. */
export function useVerseSearch(locale: Locale, input: string): VerseSearch {
  const {
    data: index,
    error,
    refetch,
  } = useQuery(getVerseIndexQuery(useSession().dependencies.fileStore, locale));
  const [chosenBookId, selectBook] = useState<BookId | null>(null);
  const deferredInput = useDeferredValue(input);
  const query = useMemo(() => parseSearchQuery(deferredInput), [deferredInput]);
  const matches = useMemo(() => (index && query ? searchVerses(index, query) : []), [index, query]);
  const countsByBook = useMemo(() => countByBook(matches), [matches]);
  const selectedBookId = chosenBookId && countsByBook.has(chosenBookId) ? chosenBookId : null;
  const results = useMemo(
    () => (selectedBookId ? matches.filter(({ bookId }) => bookId === selectedBookId) : matches),
    [matches, selectedBookId],
  );
  return {
    query,
    results: index && results,
    totalCount: matches.length,
    countsByBook,
    selectedBookId,
    selectBook,
    error,
    retry: () => void refetch(),
  };
}
