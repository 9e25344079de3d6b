import { onlineManager } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import {
  getFailureReason,
  isNetworkError,
  isPermissionDenied,
  OfflineError,
} from '@/services/firebase/errors';

/** What happened, in the user's words. */
export function describeError(error: unknown): string {
  const reason = getFailureReason(error);
  if (reason) return i18n.t(`errors.reasons.${reason}`);
  if (isPermissionDenied(error)) return i18n.t('errors.denied');
  if (error instanceof OfflineError || !onlineManager.isOnline())
    return i18n.t('common.needsConnection');
  return i18n.t(isNetworkError(error) ? 'errors.network' : 'errors.unknown');
}
