import { useTimezoneSync } from '@/hooks/accounts/useTimezoneSync';
import { usePendingInvite } from '@/hooks/groups/useInviteLink';
import { useAlerts } from '@/hooks/notifications/useAlerts';

/** Runs what must go on whichever screen is open, for a member who has finished setup. */
export function SessionEffects(): null {
  useTimezoneSync();
  useAlerts();
  usePendingInvite();
  return null;
}
