import { isDailyLimitActive } from '@streamside/domain/moderation/restriction';

import { formatDate } from '@/i18n/dateText';
import { i18n } from '@/i18n/i18n';
import { isPermissionDenied } from '@/services/firebase/errors';
import type { Session } from '@/stores/session';

/** Explains a denial while the account is suspended or past its daily limit; otherwise undefined. */
export function describeRestriction(session: Session | null, error: unknown): string | undefined {
  const standing = session?.standing.getData();
  if (!standing || !isPermissionDenied(error)) return undefined;
  if (standing.suspensionReason !== null) return i18n.t('errors.reasons.accountSuspended');
  if (standing.limitEndsAt === null || !isDailyLimitActive(standing, Date.now())) return undefined;
  return i18n.t('restrictions.dailyLimit.refusal', {
    time: formatDate(standing.limitEndsAt, 'time'),
  });
}
