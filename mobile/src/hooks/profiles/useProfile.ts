import { useQuery } from '@tanstack/react-query';

import { profileSchema, type Profile } from '@streamside/domain/profiles/profile';

import { i18n } from '@/i18n/i18n';
import { formatDisplayName } from '@/i18n/profileText';
import { getProfileQuery, listenToProfile } from '@/services/profiles/profileDocument';

import { useSession } from '../core/appContexts';
import { useLiveQuery, type LiveQueryResult } from '../core/useLiveQuery';
import { useLocale } from '../core/useLocale';

/** Undefined while loading; null for a deleted account. */
export function useProfile(userId: string): Profile | null | undefined {
  return useQuery(getProfileQuery(useSession(), userId)).data;
}

export function useDisplayName(userId: string): string {
  useLocale();
  return formatDisplayName(useProfile(userId));
}

/** Like `useDisplayName`, but "You" for the signed-in user. */
export function useSenderName(userId: string): string {
  const name = useDisplayName(userId);
  return userId === useSession().userId ? i18n.t('common.you') : name;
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
