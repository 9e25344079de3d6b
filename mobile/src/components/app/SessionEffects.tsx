import type { ReactElement } from 'react';

import { useIsAppConcealed } from '@/hooks/accounts/useAppLock';
import { useTimezoneSync } from '@/hooks/accounts/useTimezoneSync';
import { usePendingInvite } from '@/hooks/groups/useInviteLink';
import { useAlerts, useNotificationTaps } from '@/hooks/notifications/useAlerts';

import { UpcomingPassageLoader } from '../schedules/UpcomingPassageLoader';

/** Opens a tapped notification or an invitation. Both are held while this is not mounted. */
function PendingNavigation(): null {
  useNotificationTaps();
  usePendingInvite();
  return null;
}

/** Runs what must go on whichever screen is open, for a member who has finished setup. */
export function SessionEffects(): ReactElement {
  useTimezoneSync();
  useAlerts();
  const isConcealed = useIsAppConcealed();
  return (
    <>
      <UpcomingPassageLoader />
      {!isConcealed && <PendingNavigation />}
    </>
  );
}
