import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@streamside/domain/profiles/profile';

import { getProfileQuery } from '@/services/profiles/profileQuery';

import { useSession } from '../core/appContexts';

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
