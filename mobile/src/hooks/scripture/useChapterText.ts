import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { toPassageRef } from '@streamside/domain/scripture/passage';
import { listChapterVerses } from '@streamside/domain/scripture/scriptureText';

import { getChapterQuery } from '@/services/scripture/chapterQuery';

import { useDailyText, type PassageTextResult } from './usePassageText';
import type { Reader } from './useReader';
import { useSession } from '../core/appContexts';

interface ChapterTextResult extends PassageTextResult {
  /** The chapter could not be loaded, and `text` is only the daily passage within it. */
  isPartial: boolean;
}

export function useChapterText({ position, passage, locale }: Reader): ChapterTextResult {
  const { bookId, chapter } = position;
  const { data, error, refetch } = useQuery(getChapterQuery(useSession(), locale, bookId, chapter));
  const dailyText = useDailyText(passage?.bookId === bookId ? toPassageRef(passage) : '', locale);
  const isPartial = data === undefined && error !== null;

  const text = useMemo(() => {
    if (!isPartial)
      return data && { translation: data.translation, verses: listChapterVerses(data) };
    const verses = dailyText?.verses.filter((verse) => verse.chapter === chapter) ?? [];
    return dailyText && verses.length > 0
      ? { translation: dailyText.translation, verses }
      : undefined;
  }, [chapter, dailyText, data, isPartial]);

  return { text, isPartial, error, retry: () => void refetch() };
}
