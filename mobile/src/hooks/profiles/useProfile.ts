import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { profileSchema, type Profile } from '@streamside/domain/profiles/profile';

import { getProfileQuery, listenToProfile } from '@/services/profiles/profileDocument';

import { useSession } from '../core/appContexts';
import { useLiveQuery, type LiveQueryResult } from '../core/useLiveQuery';

/** Undefined while loading; null for a deleted account. */
export function useProfile(userId: string): Profile | null | undefined {
  return useQuery(getProfileQuery(useSession(), userId)).data;
}

/** "Deleted user" for a deleted account; an ellipsis while loading. */
export function useDisplayName(userId: string): string {
  const { t } = useTranslation();
  const profile = useProfile(userId);
  if (profile === null) return t('common.deletedUser');
  return profile?.displayName ?? '…';
}

/** Keeps the shared profile cache current while mounted, so that follow counts are up to date. */
export function useLiveProfile(userId: string): LiveQueryResult<Profile | null> {
  const session = useSession();
  return useLiveQuery<Profile | null>({
    queryKey: getProfileQuery(session, userId).queryKey,
    cacheSchema: profileSchema.nullable(),
    listen: (observer) => listenToProfile(session, userId, observer),
  });
}
