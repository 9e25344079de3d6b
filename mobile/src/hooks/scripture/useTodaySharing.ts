import { notifyManager, type InfiniteData } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Post } from '@streamside/domain/posts/post';
import { isOriginalMeditation } from '@streamside/domain/posts/postContent';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';
import { overlapsAnyPassage } from '@streamside/domain/schedules/readingPassages';

import { getDeviceLocalDate } from '@/platform/deviceLocale';
import type { FeedPage } from '@/services/posts/feedPages';
import { getFeedQueryKey } from '@/services/posts/postCache';

import { useSession } from '../core/appContexts';
import { useVisibleItems } from '../moderation/useVisibility';
import { useOwnPosts } from '../posts/useOwnPosts';

const ALL_FEED_QUERY_KEY = getFeedQueryKey({ type: 'all' });

export interface TodaySharing {
  /** The user has posted a meditation on the passage today, in private or not. */
  hasWritten: boolean;
  /** The passages that the check and the count concern: once the user has written, only theirs. */
  passageRefs: string[];
  /** Who shared a meditation on `passageRefs` with one of the user's groups today, the user first. */
  sharerIds: string[];
  /** The loaded pages do not reach back to yesterday, so there may be more sharers. */
  isPartial: boolean;
}

/** Watches the cache without observing the query, so it never causes a read. */
function useCachedAllFeed(): FeedPage[] | undefined {
  const { queryClient } = useSession();
  const subscribe = useCallback(
    (listener: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  return useSyncExternalStore(
    subscribe,
    () => queryClient.getQueryData<InfiniteData<FeedPage>>(ALL_FEED_QUERY_KEY)?.pages,
  );
}

/** `posts` is in feed order, so the scan ends at the first post published before `today`. */
function findTodayMeditations(posts: Post[], today: string): Post[] {
  const meditations: Post[] = [];
  for (const post of posts) {
    if (post.publishedAt !== null && getDeviceLocalDate(post.publishedAt) < today) break;
    const isWrittenToday = getDeviceLocalDate(post.createdAt) === today;
    if (post.kind === 'meditation' && isWrittenToday) meditations.push(post);
  }
  return meditations;
}

/** With no `todayRefs`, a meditation on any passage counts. */
export function useTodaySharing(today: string, todayRefs: string[]): TodaySharing {
  const { userId } = useSession();
  const pages = useCachedAllFeed();
  const ownPosts = useOwnPosts(({ publishedPosts }) => publishedPosts);
  const feedMeditations = useVisibleItems(
    useMemo(
      () => findTodayMeditations(pages?.flatMap(({ posts }) => posts) ?? [], today),
      [pages, today],
    ),
    'authorId',
  );

  const allOwnMeditations = findTodayMeditations(ownPosts, today);
  const writtenRefs = todayRefs.filter((todayRef) =>
    allOwnMeditations.some(
      (post) => isOriginalMeditation(post) && overlapsAnyPassage(post.passageRef, [todayRef]),
    ),
  );
  const passageRefs = writtenRefs.length > 0 ? writtenRefs : todayRefs;
  const isOnPassage = ({ passageRef }: Post): boolean =>
    passageRefs.length === 0 || overlapsAnyPassage(passageRef, passageRefs);

  const ownMeditations = allOwnMeditations.filter(isOnPassage);
  const hasShared = ownMeditations.some((post) => !isPrivatePost(post));
  const otherIds = feedMeditations
    .filter(isOnPassage)
    .map(({ authorId }) => authorId)
    .filter((id) => id !== userId);
  const cursor = pages?.at(-1)?.nextCursor;
  return {
    hasWritten: ownMeditations.some(isOriginalMeditation),
    passageRefs,
    sharerIds: [...new Set(hasShared ? [userId, ...otherIds] : otherIds)],
    isPartial: cursor ? getDeviceLocalDate(cursor.publishedAt) >= today : pages === undefined,
  };
}
