import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Profile } from '@streamside/domain/profiles/profile';

import { listenToProfile } from '@/services/profiles/profileDocument';
import { getProfileQuery } from '@/services/profiles/profileQuery';

import { useSession } from '../core/appContexts';

interface LiveProfile {
  /** Undefined while loading; null for a deleted account. */
  profile: Profile | null | undefined;
  error: Error | null;
  retry(): void;
}

/** Keeps the shared profile cache current while mounted, so that follow counts are up to date. */
export function useLiveProfile(userId: string): LiveProfile {
  const session = useSession();
  const { data, error, isFetching, refetch } = useQuery(getProfileQuery(session, userId));

  useEffect(() => {
    const { queryClient } = session;
    const { queryKey } = getProfileQuery(session, userId);
    return listenToProfile(session, userId, {
      onData: (profile) => queryClient.setQueryData(queryKey, profile),
      // Falls back to a single read, whose error the screen shows.
      onError: () => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
    });
  }, [session, userId]);

  return { profile: data, error: isFetching ? null : error, retry: refetch };
}
