import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { isDailyLimitActive, type Restriction } from '@streamside/domain/moderation/restriction';

import { subscribeToClock } from '@/platform/clock';

import { useSession } from '../core/appContexts';

/** What restricts the user now. `limitEndsAt` is null once it has passed. */
export function useRestriction(): Restriction {
  const standing = useStore(useSession().standing.state, ({ data }) => data);
  const isLimited = useSyncExternalStore(subscribeToClock, () =>
    isDailyLimitActive(standing, Date.now()),
  );
  return {
    limitEndsAt: isLimited ? (standing?.limitEndsAt ?? null) : null,
    suspensionReason: standing?.suspensionReason ?? null,
  };
}
