import type { Profile } from '@streamside/domain/profiles/profile';

import { i18n } from './i18n';

/** "Deleted user" for null; an ellipsis for a profile that has not loaded. */
export function formatDisplayName(profile: Profile | null | undefined): string {
  return profile === null ? i18n.t('common.deletedUser') : (profile?.displayName ?? '…');
}
