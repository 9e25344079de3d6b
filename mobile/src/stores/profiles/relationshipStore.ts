import { z } from 'zod';

import { getFeedQueryKey } from '@/services/posts/postCache';
import { listenToFolloweeIds } from '@/services/profiles/relationships';
import { reloadQueries } from '@/services/storage/queryClient';

import type { LiveQuery } from '../core/liveQueries';
import { getSessionQuery, type StoreContext } from '../core/storeContext';

export function createFolloweeStore(context: StoreContext): LiveQuery<string[]> {
  const followeeIds = getSessionQuery(
    context,
    'followees',
    z.array(z.string()),
    listenToFolloweeIds,
  );
  followeeIds.state.subscribe(({ data }, { data: previousData }) => {
    if (data === previousData) return;
    void reloadQueries(context.queryClient, getFeedQueryKey({ type: 'following' }));
  });
  return followeeIds;
}

/** Applies what the server has confirmed, ahead of the listener and in the listener's order. */
export function setConfirmedFollow(
  followeeIds: LiveQuery<string[]>,
  followeeId: string,
  isFollowing: boolean,
): void {
  const otherIds = followeeIds.getData()?.filter((id) => id !== followeeId);
  if (otherIds) followeeIds.setData(isFollowing ? [...otherIds, followeeId].sort() : otherIds);
}
