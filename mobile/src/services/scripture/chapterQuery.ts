import { queryOptions } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { Locale } from '@streamside/domain/fields';
import type { BookId } from '@streamside/domain/scripture/books';
import {
  getChapterId,
  getFallbackLocale,
  scriptureChapterSchema,
} from '@streamside/domain/scripture/scriptureText';

import { fetchDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

const CHAPTER_STALE_TIME_MS = 7 * 24 * 60 * 60_000;
// Shorter, so that a newly imported translation soon replaces the fallback.
const FALLBACK_STALE_TIME_MS = 10 * 60_000;

const cacheSchema = scriptureChapterSchema.nullable();

/** The data is the other locale's chapter when `locale` has none, and null when neither has. */
export function getChapterQuery(
  { firestore }: ServiceContext,
  locale: Locale,
  bookId: BookId,
  chapter: number,
) {
  const fetchChapter = (textLocale: Locale) =>
    fetchDocument(
      doc(firestore, COLLECTIONS.scriptureChapters, getChapterId(textLocale, bookId, chapter)),
      scriptureChapterSchema,
    );
  return queryOptions({
    queryKey: ['scriptureChapter', locale, bookId, chapter],
    queryFn: async () => (await fetchChapter(locale)) ?? fetchChapter(getFallbackLocale(locale)),
    staleTime: ({ state }) =>
      state.data?.translation.locale === locale ? CHAPTER_STALE_TIME_MS : FALLBACK_STALE_TIME_MS,
    meta: { cacheSchema },
  });
}
