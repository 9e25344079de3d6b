import { z } from 'zod';

import { getFeedQueryKey } from '@/services/posts/postCache';
import { listenToBlockedUserIds, listenToFolloweeIds } from '@/services/profiles/relationships';
import { reloadQueries } from '@/services/storage/reloadQueries';

import { createLiveValue, type LiveValue } from '../core/liveValue';
import type { StoreContext } from '../core/storeContext';

const userIdsSchema = z.array(z.string());

export async function createFolloweeStore(context: StoreContext): Promise<LiveValue<string[]>> {
  const followeeIds = await createLiveValue(context, 'followees', userIdsSchema, (observer) =>
    listenToFolloweeIds(context, observer),
  );
  followeeIds.state.subscribe(({ value }, { value: previousValue }) => {
    if (value === previousValue) return;
    void reloadQueries(context.queryClient, getFeedQueryKey({ type: 'following' }));
  });
  return followeeIds;
}

/** Applies what the server has confirmed, ahead of the listener and in the listener's order. */
export function setConfirmedFollow(
  followeeIds: LiveValue<string[]>,
  followeeId: string,
  isFollowing: boolean,
): void {
  const otherIds = followeeIds.state.getState().value?.filter((id) => id !== followeeId);
  if (otherIds) followeeIds.setValue(isFollowing ? [...otherIds, followeeId].sort() : otherIds);
}

export function createBlockStore(context: StoreContext): Promise<LiveValue<string[]>> {
  return createLiveValue(context, 'blocks', userIdsSchema, (observer) =>
    listenToBlockedUserIds(context, observer),
  );
}
