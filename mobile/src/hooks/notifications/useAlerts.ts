import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useStore } from 'zustand';

import { subscribeToForeground } from '@/platform/appActivity';
import { getAlertRoute, isSubjectOpen } from '@/services/notifications/notificationRoutes';
import { startLiveAlerts } from '@/tasks/liveAlerts';
import { syncPushToken } from '@/tasks/pushToken';

import { useNotificationPermission, useReminderPermissionCheck } from './useNotificationPermission';
import { useReminderOffer } from './useReminderOffer';
import { useReminderSchedule } from './useReminderSchedule';
import { useSession } from '../core/appContexts';

export function useNotificationTaps(): void {
  const { localNotifier } = useSession().dependencies;
  const navigation = use(NavigationContainerRefContext);
  useEffect(
    () =>
      localNotifier.subscribeToTaps((subject) => {
        const [name, params] = getAlertRoute(subject);
        // `navigate` would reuse an open screen of the same name, and lose what is typed in it.
        if (isSubjectOpen(subject, navigation?.getCurrentRoute())) navigation?.setParams(params);
        else navigation?.dispatch(StackActions.push(name, params));
      }),
    [localNotifier, navigation],
  );
}

function useLiveAlerts(isPermitted: boolean): void {
  const session = useSession();
  const navigation = use(NavigationContainerRefContext);
  const areBlocksKnown = useStore(session.blockedUserIds.state, ({ data }) => data !== undefined);
  useEffect(() => {
    if (!isPermitted || !areBlocksKnown) return;
    return startLiveAlerts(session, () =>
      session.appLock.state.getState().isLocked ? undefined : navigation?.getCurrentRoute(),
    );
  }, [areBlocksKnown, isPermitted, navigation, session]);
}

function usePushToken(isPermitted: boolean): void {
  const session = useSession();
  useEffect(() => {
    if (!isPermitted) return;
    const updateToken = (): Promise<void> =>
      syncPushToken(session).catch(session.dependencies.errorReporter.reportError);
    void updateToken();
    return subscribeToForeground(updateToken);
  }, [isPermitted, session]);
}

/** Everything about notifications that runs for the whole session. Needs a ready navigator. */
export function useAlerts(): void {
  const permission = useNotificationPermission();
  const arePrefsKnown = useStore(useSession().notificationPrefs.state, Boolean);
  const isPermitted = permission === 'granted' && arePrefsKnown;

  useReminderOffer();
  useReminderPermissionCheck();
  useReminderSchedule();
  useLiveAlerts(isPermitted);
  usePushToken(isPermitted);
}
