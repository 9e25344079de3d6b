import { queryOptions } from '@tanstack/react-query';
import { collection, documentId, query, where } from 'firebase/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import { addLocalDays } from '@streamside/domain/dates/localDate';
import type { Locale } from '@streamside/domain/fields';
import { dailyPassageSchema, getDailyPassageId } from '@streamside/domain/scripture/dailyPassage';

import { getDeviceLocalDate } from '@/platform/deviceLocale';

import { fetchDocuments } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

export const CACHED_DAY_COUNT = 14;
const STALE_TIME_MS = 6 * 60 * 60_000;
const MISSING_PASSAGE_STALE_TIME_MS = 10 * 60_000;

/** Each requested date, the first being the day of the request; null where it has no passage. */
const passagesByDateSchema = z.record(z.string(), dailyPassageSchema.nullable());
export type PassagesByDate = z.infer<typeof passagesByDateSchema>;

/** Reads today's passage, which the operator may have changed, and the days that lack a cached text. */
async function fetchDailyPassages(
  { firestore }: ServiceContext,
  locale: Locale,
  cachedPassages: PassagesByDate = {},
): Promise<PassagesByDate> {
  const today = getDeviceLocalDate();
  const dates = Array.from({ length: CACHED_DAY_COUNT }, (_, index) => addLocalDays(today, index));
  const isCached = (date: string): boolean => date !== today && !!cachedPassages[date]?.text;
  const ids = dates
    .filter((date) => !isCached(date))
    .map((date) => getDailyPassageId(date, locale));
  const passages = await fetchDocuments(
    query(collection(firestore, COLLECTIONS.dailyPassages), where(documentId(), 'in', ids)),
    dailyPassageSchema,
  );
  const findPassage = (date: string) =>
    isCached(date)
      ? cachedPassages[date]
      : passages.find(({ id }) => id === getDailyPassageId(date, locale));
  return Object.fromEntries(dates.map((date) => [date, findPassage(date) ?? null]));
}

function getStaleTimeMs(passagesByDate: PassagesByDate = {}): number {
  const today = getDeviceLocalDate();
  if (Object.keys(passagesByDate)[0] !== today) return 0;
  return passagesByDate[today] ? STALE_TIME_MS : MISSING_PASSAGE_STALE_TIME_MS;
}

/** The key has no date, so that a device that is offline on a later day finds the cached days. */
export function getDailyPassagesQuery(context: ServiceContext, locale: Locale) {
  return queryOptions({
    queryKey: ['dailyPassages', locale],
    queryFn: ({ client, queryKey }): Promise<PassagesByDate> =>
      fetchDailyPassages(context, locale, client.getQueryData(queryKey)),
    staleTime: ({ state }) => getStaleTimeMs(state.data),
    meta: { cacheSchema: passagesByDateSchema },
  });
}
