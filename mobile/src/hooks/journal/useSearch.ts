import { useDeferredValue, useMemo, useState } from 'react';

import { searchIndex, type IndexEntry } from '@streamside/domain/search/searchIndex';
import { parseSearchQuery, type SearchQuery } from '@streamside/domain/search/searchQuery';

export interface Search<Item> {
  input: string;
  setInput(input: string): void;
  /** Null while the input is blank; `results` is then every item. */
  query: SearchQuery | null;
  results: Item[];
}

/** Searches as the user types. The field updates first, and nothing is indexed until it is used. */
export function useSearch<Item>(
  items: Item[],
  indexItems: (items: Item[]) => IndexEntry<Item>[],
): Search<Item> {
  const [input, setInput] = useState('');
  const deferredInput = useDeferredValue(input);
  const query = useMemo(() => parseSearchQuery(deferredInput), [deferredInput]);
  const isSearching = query !== null;
  const index = useMemo(
    () => (isSearching ? indexItems(items) : []),
    [isSearching, indexItems, items],
  );
  const results = useMemo(() => (query ? searchIndex(index, query) : items), [index, items, query]);
  return { input, setInput, query, results };
}
