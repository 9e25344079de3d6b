import type { ReactElement } from 'react';

import { useTimezoneSync } from '@/hooks/accounts/useTimezoneSync';
import { usePendingInvite } from '@/hooks/groups/useInviteLink';
import { useAlerts } from '@/hooks/notifications/useAlerts';

import { UpcomingPassageLoader } from '../schedules/UpcomingPassageLoader';

/** Runs what must go on whichever screen is open, for a member who has finished setup. */
export function SessionEffects(): ReactElement {
  useTimezoneSync();
  useAlerts();
  usePendingInvite();
  return <UpcomingPassageLoader />;
}
