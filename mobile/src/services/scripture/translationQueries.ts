import { queryOptions } from '@tanstack/react-query';
import { collection, doc } from 'firebase/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { Locale } from '@streamside/domain/fields';
import { BOOKS, type BookId } from '@streamside/domain/scripture/books';
import {
  getBookDocumentId,
  scriptureBookSchema,
  translationManifestSchema,
} from '@streamside/domain/scripture/translationManifest';
import { indexBook, type IndexedVerse } from '@streamside/domain/scripture/verseSearch';

import type { FileStore } from '@/platform/fileStore';

import { readBookFile } from './scriptureFiles';
import { fetchDocument, fetchDocuments } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** The prefix of every query whose data changes with a download or a new import. */
export const SCRIPTURE_TEXT_QUERY_KEY = ['scriptureText'];

const MANIFEST_STALE_TIME_MS = 60 * 60_000;

// A book or an index is large, so it leaves memory soon after its last use.
const FILE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 60_000,
  structuralSharing: false,
} as const;

const manifestsSchema = z.array(translationManifestSchema);

/** The translations that an operator has imported. */
export function getManifestsQuery({ firestore }: ServiceContext) {
  return queryOptions({
    queryKey: ['scriptureManifests'],
    queryFn: () =>
      fetchDocuments(
        collection(firestore, COLLECTIONS.scriptureManifests),
        translationManifestSchema,
      ),
    staleTime: MANIFEST_STALE_TIME_MS,
    meta: { cacheSchema: manifestsSchema, isSessionData: true },
  });
}

export async function fetchBookJson(
  { firestore }: ServiceContext,
  locale: Locale,
  bookId: BookId,
): Promise<string> {
  const ref = doc(firestore, COLLECTIONS.scriptureBooks, getBookDocumentId(locale, bookId));
  const book = await fetchDocument(ref, scriptureBookSchema);
  if (!book) throw new Error(`The document (${ref.path}) is in its manifest but does not exist`);
  return book.chaptersJson;
}

/** The data is empty for a book that is not downloaded. */
export function getDownloadedBookQuery(fileStore: FileStore, locale: Locale, bookId: BookId) {
  return queryOptions({
    ...FILE_QUERY_OPTIONS,
    queryKey: [...SCRIPTURE_TEXT_QUERY_KEY, 'book', locale, bookId],
    queryFn: async () => (await readBookFile(fileStore, locale, bookId)) ?? [],
  });
}

/** Every downloaded verse, folded for search. One book at a time, so that typing stays responsive. */
export function getVerseIndexQuery(fileStore: FileStore, locale: Locale) {
  return queryOptions({
    ...FILE_QUERY_OPTIONS,
    queryKey: [...SCRIPTURE_TEXT_QUERY_KEY, 'index', locale],
    async queryFn() {
      const index: IndexedVerse[] = [];
      for (const { id } of BOOKS)
        index.push(...indexBook(id, (await readBookFile(fileStore, locale, id)) ?? []));
      return index;
    },
  });
}
