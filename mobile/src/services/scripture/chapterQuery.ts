import { onlineManager, queryOptions, type QueryClient } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { Locale } from '@streamside/domain/fields';
import type { BookId } from '@streamside/domain/scripture/books';
import type { ChapterAddress } from '@streamside/domain/scripture/chapterOrder';
import {
  getChapterId,
  getFallbackLocale,
  scriptureChapterSchema,
  type ScriptureChapter,
} from '@streamside/domain/scripture/scriptureText';
import { findManifest, resolveTextLocale } from '@streamside/domain/scripture/translationManifest';

import type { AppDependencies } from '@/platform/appDependencies';

import { readChapterFile, writeChapterFile } from './scriptureFiles';
import {
  getDownloadedBookQuery,
  getManifestsQuery,
  SCRIPTURE_TEXT_QUERY_KEY,
} from './translationQueries';
import { isNetworkError, OfflineError } from '../firebase/errors';
import { fetchDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

interface ChapterContext extends ServiceContext {
  dependencies: AppDependencies;
  queryClient: QueryClient;
}

async function fetchChapter(
  { firestore }: ServiceContext,
  locale: Locale,
  { bookId, chapter }: ChapterAddress,
): Promise<ScriptureChapter | null> {
  if (!onlineManager.isOnline()) throw new OfflineError();
  const fetchInLocale = (textLocale: Locale) =>
    fetchDocument(
      doc(firestore, COLLECTIONS.scriptureChapters, getChapterId(textLocale, bookId, chapter)),
      scriptureChapterSchema,
    );
  return (await fetchInLocale(locale)) ?? fetchInLocale(getFallbackLocale(locale));
}

/** From the download, else from the chapter's own file, else from the server. */
async function loadChapter(
  context: ChapterContext,
  locale: Locale,
  address: ChapterAddress,
): Promise<ScriptureChapter | null> {
  const {
    queryClient,
    userId,
    dependencies: { fileStore, errorReporter },
  } = context;
  const { bookId } = address;
  // Not awaited: a changed manifest invalidates this query.
  const manifestsQuery = getManifestsQuery(context);
  void queryClient.prefetchQuery(manifestsQuery);
  const manifests = queryClient.getQueryData(manifestsQuery.queryKey);
  const textLocale = resolveTextLocale(manifests, locale);

  const book = await queryClient.fetchQuery(getDownloadedBookQuery(fileStore, textLocale, bookId));
  const downloadedChapter = book.find(({ chapter }) => chapter === address.chapter);
  if (downloadedChapter) return downloadedChapter;

  const chapterId = getChapterId(locale, bookId, address.chapter);
  const storedChapter = await readChapterFile(fileStore, userId, chapterId);
  const checksum = findManifest(manifests, textLocale)?.booksById[bookId]?.checksum;
  if (storedChapter && (!checksum || checksum === storedChapter.checksum)) return storedChapter;

  try {
    const chapter = await fetchChapter(context, textLocale, address);
    if (chapter)
      await writeChapterFile(fileStore, userId, chapterId, chapter).catch(
        errorReporter.reportError,
      );
    return chapter;
  } catch (error) {
    if (storedChapter && isNetworkError(error)) return storedChapter;
    throw error;
  }
}

/**
 * The data is the other locale's chapter when `locale` has none, and null when neither has. A
 * chapter that has been loaded once stays readable offline.
 */
export function getChapterQuery(
  context: ChapterContext,
  locale: Locale,
  bookId: BookId,
  chapter: number,
) {
  return queryOptions({
    queryKey: [...SCRIPTURE_TEXT_QUERY_KEY, 'chapter', locale, bookId, chapter],
    queryFn: () => loadChapter(context, locale, { bookId, chapter }),
    staleTime: Infinity,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
}
