import { useQueries, useQuery } from '@tanstack/react-query';

import type { Locale } from '@streamside/domain/fields';
import { listPassageChapters, parsePassageRef } from '@streamside/domain/scripture/passage';
import { extractPassageText, type PassageText } from '@streamside/domain/scripture/scriptureText';

import { getChapterQuery } from '@/services/scripture/chapterQuery';
import { getDailyPassagesQuery } from '@/services/scripture/dailyPassagesQuery';

import { useSession } from '../core/appContexts';
import type { LoadState } from '../core/useLiveQuery';

export interface PassageTextResult extends LoadState {
  /** Undefined until it is known; null when no imported translation has it. */
  text: PassageText | null | undefined;
}

/** The text of the cached daily passage with this reference, if there is one. It costs no read. */
export function useDailyText(passageRef: string, locale: Locale): PassageText | null | undefined {
  return useQuery({
    ...getDailyPassagesQuery(useSession(), locale),
    enabled: false,
    select: (passagesByDate) =>
      Object.values(passagesByDate).find((daily) => daily?.text?.passageRef === passageRef)?.text,
  }).data;
}

/** A cached daily passage brings its own text; any other is taken from its chapters. */
export function usePassageText(passageRef: string, locale: Locale): PassageTextResult {
  const session = useSession();
  const dailyText = useDailyText(passageRef, locale);
  const passage = parsePassageRef(passageRef);
  const chapterQueries =
    passage && !dailyText
      ? listPassageChapters(passage).map((chapter) =>
          getChapterQuery(session, locale, passage.bookId, chapter),
        )
      : [];

  return useQueries({
    queries: chapterQueries,
    combine(results) {
      const chapters = results.map(({ data }) => data);
      const isLoaded = chapters.every((chapter) => chapter !== undefined);
      return {
        text: isLoaded
          ? (dailyText ?? (passage && extractPassageText(passage, chapters)))
          : undefined,
        error: results.find(({ error }) => error)?.error ?? null,
        retry: () => results.forEach(({ refetch }) => void refetch()),
      };
    },
  });
}
