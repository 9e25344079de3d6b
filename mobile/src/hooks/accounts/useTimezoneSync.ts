import { useEffect } from 'react';

import { subscribeToForeground } from '@/platform/appActivity';
import { getDeviceTimezone } from '@/platform/deviceLocale';

import { useSession } from '../core/appContexts';

/** Keeps the account's timezone equal to the device's; the server checks attendance dates with it. */
export function useTimezoneSync(): void {
  const { settings } = useSession();
  useEffect(() => {
    function updateTimezone(): void {
      const timezone = getDeviceTimezone();
      if (settings.state.getState()?.timezone !== timezone) settings.updateFields({ timezone });
    }
    updateTimezone();
    return subscribeToForeground(updateTimezone);
  }, [settings]);
}
