import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { REMINDER_KINDS } from '@streamside/domain/notifications/reminders';

import { i18n } from '@/i18n/i18n';
import type { ChannelNames, NotificationPermission } from '@/platform/localNotifier';
import { requestConfirmation } from '@/stores/overlayStore';
import type { Session } from '@/stores/session';

import { useAppStore, useSession } from '../core/appContexts';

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
export async function requestNotificationPermission(
  session: Session,
): Promise<NotificationPermission | undefined> {
  const { localNotifier, errorReporter } = session.dependencies;
  try {
    const permission = await localNotifier.requestPermission(getChannelNames());
    session.queryClient.setQueryData(getPermissionQuery(session).queryKey, permission);
    return permission;
  } catch (error) {
    errorReporter.reportError(error);
    return undefined;
  }
}

/** Asks for the permission. Without it, says that no reminder will come and offers the settings. */
export async function ensureReminderPermission(session: Session): Promise<void> {
  if ((await requestNotificationPermission(session)) === 'granted') return;
  const { systemUi, errorReporter } = session.dependencies;
  const isAccepted = await requestConfirmation({
    title: i18n.t('alerts.permission.remindersBlocked'),
    message: i18n.t('alerts.permission.remindersBlockedMessage'),
    confirmLabel: i18n.t('alerts.permission.openSettings'),
    cancelLabel: i18n.t('alerts.offer.decline'),
  });
  if (isAccepted) await systemUi.openAppSettings().catch(errorReporter.reportError);
}

/** Once for each sign-in: reminders that were turned on elsewhere need this device's permission. */
export function useReminderPermissionCheck(): void {
  const { device } = useAppStore();
  const session = useSession();
  const hasReminder = useStore(session.notificationPrefs.state, (prefs) =>
    prefs ? REMINDER_KINDS.some((kind) => prefs[kind]) : undefined,
  );
  useEffect(() => {
    if (hasReminder === undefined || device.getState().hasCheckedReminders) return;
    device.setState({ hasCheckedReminders: true });
    if (hasReminder) void ensureReminderPermission(session);
  }, [device, hasReminder, session]);
}
