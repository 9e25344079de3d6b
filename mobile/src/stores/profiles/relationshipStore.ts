import { z } from 'zod';

import { getFeedQueryKey } from '@/services/posts/postCache';
import { listenToBlockedUserIds, listenToFolloweeIds } from '@/services/profiles/relationships';

import { createLiveValue, type LiveValue } from '../core/liveValue';
import type { StoreContext } from '../core/storeContext';

const userIdsSchema = z.array(z.string());

export async function createFolloweeStore(context: StoreContext): Promise<LiveValue<string[]>> {
  const followeeIds = await createLiveValue(context, 'followees', userIdsSchema, (observer) =>
    listenToFolloweeIds(context, observer),
  );
  followeeIds.state.subscribe(({ value }, { value: previousValue }) => {
    if (value === previousValue) return;
    void context.queryClient.invalidateQueries({
      queryKey: getFeedQueryKey({ type: 'following' }),
    });
  });
  return followeeIds;
}

export function createBlockStore(context: StoreContext): Promise<LiveValue<string[]>> {
  return createLiveValue(context, 'blocks', userIdsSchema, (observer) =>
    listenToBlockedUserIds(context, observer),
  );
}
