import { replaceEqualDeep } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { Group } from '@streamside/domain/groups/group';
import { createItemKey, getTargetKey } from '@streamside/domain/moderation/hiddenItems';
import type { ReportTarget } from '@streamside/domain/moderation/report';

import type { StandingStore } from './standingStore';
import { createDerivedStore } from '../core/derivedStore';
import type { LiveQuery } from '../core/liveQueries';
import type { StoreContext } from '../core/storeContext';

/** The keys of the items that the user reported, and of others' items that a group has hidden. */
export function createHiddenItemStore(
  { standing, userId }: StoreContext,
  groups: LiveQuery<Group[]>,
): StoreApi<string[]> {
  // The server drops a key with its author's account, while a loaded list may still hold the item.
  const reportedKeys = new Set<string>();
  return createDerivedStore<string[]>([standing.state, groups.state], (previousKeys) => {
    for (const key of standing.getData()?.reportedItemKeys ?? []) reportedKeys.add(key);
    const groupKeys = (groups.getData() ?? [])
      .flatMap(({ hiddenItemKeys = [] }) => hiddenItemKeys)
      .filter((key) => !key.startsWith(createItemKey(userId, '')));
    return replaceEqualDeep(previousKeys, [...reportedKeys, ...groupKeys]);
  });
}

/** Applies what the server has confirmed, ahead of the listener. */
export function setConfirmedReport(standing: StandingStore, target: ReportTarget): void {
  const data = standing.getData();
  const itemKey = getTargetKey(target);
  if (data && itemKey)
    standing.setData({ ...data, reportedItemKeys: [...data.reportedItemKeys, itemKey] });
}
