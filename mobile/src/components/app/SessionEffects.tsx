import { useTimezoneSync } from '@/hooks/accounts/useTimezoneSync';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { usePendingInvite } from '@/hooks/groups/useInviteLink';

/** Runs what must go on whichever screen is open, for a member who has finished setup. */
export function SessionEffects(): null {
  useTimezoneSync();
  useAlerts();
  usePendingInvite();
  return null;
}
