import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { countActivity, type ActivityCounts } from '@streamside/domain/activity/activityCounts';
import {
  calculateCurrentStreak,
  calculateLongestStreak,
} from '@streamside/domain/activity/streaks';

import { getActivitySummaryQuery } from '@/services/activity/activitySummary';

import { useSession } from '../core/appContexts';
import { useToday } from '../core/useClock';
import { useOwnPosts } from '../posts/useOwnPosts';

export interface ActivityRecord extends ActivityCounts {
  today: string;
  currentStreak: number;
  longestStreak: number;
}

interface ActivityResult {
  /** Undefined until the device holds the server's summary or a full copy of the user's posts. */
  activity: ActivityRecord | undefined;
  error: Error | null;
  refresh(): void;
}

export function useActivity(): ActivityResult {
  const session = useSession();
  const today = useToday();
  const { data: summary, error, refetch } = useQuery(getActivitySummaryQuery(session));
  const posts = useOwnPosts(({ publishedPosts }) => publishedPosts);
  const notes = useStore(session.notes.ownNotes);
  const { isLoaded, isComplete, syncError } = useStore(session.posts.mirror.status);
  const isKnown = isLoaded && (isComplete || summary !== undefined);

  const refresh = useCallback(() => {
    void refetch({ cancelRefetch: false });
    void session.posts.mirror.syncRecords();
    void session.notes.mirror.syncRecords();
  }, [refetch, session]);
  useFocusEffect(refresh);

  const activity = useMemo(() => {
    const counts = countActivity(summary?.attendanceDates ?? [], posts, notes);
    const dates = [...counts.recordCountsByDate.keys()];
    return {
      ...counts,
      today,
      currentStreak: calculateCurrentStreak(dates, today),
      longestStreak: calculateLongestStreak(dates),
    };
  }, [notes, posts, summary, today]);

  return { activity: isKnown ? activity : undefined, error: error ?? syncError, refresh };
}
