import { queryOptions, useQuery } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import type { ChannelNames, NotificationPermission } from '@/platform/localNotifier';
import type { Session } from '@/stores/session';

import { useSession } from '../core/appContexts';

function getPermissionQuery({ dependencies }: Session) {
  return queryOptions({
    queryKey: ['notificationPermission'],
    queryFn: dependencies.localNotifier.getPermission,
    networkMode: 'always',
    // The user may have changed it in the system's settings.
    refetchOnWindowFocus: 'always',
  });
}

export function getChannelNames(): ChannelNames {
  return i18n.t('alerts.channels', { returnObjects: true });
}

/** Undefined until the system has answered. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return useQuery(getPermissionQuery(useSession())).data;
}

/** Shows the system's prompt, unless the user has already answered it for good. */
export function requestNotificationPermission(session: Session): void {
  const { localNotifier, errorReporter } = session.dependencies;
  localNotifier
    .requestPermission(getChannelNames())
    .then((permission) =>
      session.queryClient.setQueryData(getPermissionQuery(session).queryKey, permission),
    )
    .catch(errorReporter.reportError);
}
