import { queryOptions } from '@tanstack/react-query';
import { collection, doc, documentId, orderBy, query, startAfter, where } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  directoryEntrySchema,
  matchesDirectoryQuery,
  type DirectoryEntry,
  type DirectoryQuery,
} from '@streamside/domain/groups/groupDirectory';

import { fetchDocument, fetchPage } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** The most that the rules allow in one query. */
export const SEARCH_PAGE_SIZE = 20;

export interface SearchPage {
  entries: DirectoryEntry[];
  /** The last entry read; null when the directory has no more. */
  cursor: DirectoryEntry | null;
}

function fetchEntriesWithToken(
  { firestore }: Pick<ServiceContext, 'firestore'>,
  queryToken: string,
  lastEntry: DirectoryEntry | null,
): Promise<DirectoryEntry[]> {
  return fetchPage(
    query(
      collection(firestore, COLLECTIONS.groupDirectory),
      where('isListed', '==', true),
      where('searchTokens', 'array-contains', queryToken),
      orderBy('name'),
      orderBy(documentId()),
      ...(lastEntry ? [startAfter(lastEntry.name, lastEntry.id)] : []),
    ),
    directoryEntrySchema,
    SEARCH_PAGE_SIZE,
  );
}

/** A page or more of the groups that match every word, by name, after `startCursor`. */
export async function searchGroups(
  context: Pick<ServiceContext, 'firestore'>,
  directoryQuery: DirectoryQuery,
  startCursor: DirectoryEntry | null = null,
): Promise<SearchPage> {
  const entries: DirectoryEntry[] = [];
  let cursor = startCursor;
  do {
    const page = await fetchEntriesWithToken(context, directoryQuery.token, cursor);
    entries.push(...page.filter((entry) => matchesDirectoryQuery(entry, directoryQuery)));
    cursor = page[SEARCH_PAGE_SIZE - 1] ?? null;
  } while (cursor && entries.length < SEARCH_PAGE_SIZE);
  return { entries, cursor };
}

/** The data is null when the group was deleted. */
export function getDirectoryEntryQuery({ firestore }: ServiceContext, groupId: string) {
  return queryOptions({
    queryKey: ['directoryEntry', groupId],
    queryFn: () =>
      fetchDocument(doc(firestore, COLLECTIONS.groupDirectory, groupId), directoryEntrySchema),
    meta: { cacheSchema: directoryEntrySchema.nullable() },
  });
}
