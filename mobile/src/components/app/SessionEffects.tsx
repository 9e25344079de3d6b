import { useTimezoneSync } from '@/hooks/accounts/useTimezoneSync';

/** Runs what must go on whichever screen is open, for a member who has finished setup. */
export function SessionEffects(): null {
  useTimezoneSync();
  return null;
}
