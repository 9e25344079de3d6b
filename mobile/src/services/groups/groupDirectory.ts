import { queryOptions } from '@tanstack/react-query';
import { collection, doc, documentId, orderBy, query, startAfter, where } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  directoryEntrySchema,
  type DirectoryEntry,
} from '@streamside/domain/groups/groupDirectory';

import { fetchDocument, fetchPage } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** The most that the rules allow in one query. */
export const SEARCH_PAGE_SIZE = 20;

/** One page of the groups that have `queryToken`, by name, after `lastEntry`. */
export function searchGroups(
  { firestore }: Pick<ServiceContext, 'firestore'>,
  queryToken: string,
  lastEntry: DirectoryEntry | null = null,
): Promise<DirectoryEntry[]> {
  return fetchPage(
    query(
      collection(firestore, COLLECTIONS.groupDirectory),
      where('searchTokens', 'array-contains', queryToken),
      orderBy('name'),
      orderBy(documentId()),
      ...(lastEntry ? [startAfter(lastEntry.name, lastEntry.id)] : []),
    ),
    directoryEntrySchema,
    SEARCH_PAGE_SIZE,
  );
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
