import type { AlertSubject } from '@streamside/domain/notifications/alert';

import type {
  LocalNotification,
  LocalNotifier,
  NotificationPermission,
  ScheduledNotification,
} from '@/platform/localNotifier';

interface FakeNotifierState {
  permission: NotificationPermission;
  /** What the user answers at the system's prompt. */
  promptAnswer: NotificationPermission;
  isActive: boolean;
  shown: LocalNotification[];
  scheduled: ScheduledNotification[];
}

export interface FakeNotifier extends LocalNotifier {
  state: FakeNotifierState;
  /** With no subscriber, the tap is held for the next one, as after a cold start. */
  tapNotification(notification: Pick<LocalNotification, 'subject'>): void;
}

/** The system's notification center, in memory. */
export function createFakeNotifier(
  permission: NotificationPermission = 'undetermined',
): FakeNotifier {
  const state: FakeNotifierState = {
    permission,
    promptAnswer: 'granted',
    isActive: false,
    shown: [],
    scheduled: [],
  };
  let tapListener: ((subject: AlertSubject) => void) | undefined;
  const pendingTaps: AlertSubject[] = [];

  return {
    state,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptAnswer;
      return state.permission;
    },
    async activate() {
      state.isActive = true;
    },
    async deactivate() {
      Object.assign(state, { isActive: false, shown: [], scheduled: [] });
    },
    async showNotification(notification) {
      state.shown.push(notification);
    },
    async replaceSchedule(notifications) {
      state.scheduled = notifications;
    },
    async cancelScheduled(notificationId) {
      state.scheduled = state.scheduled.filter(({ id }) => id !== notificationId);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      pendingTaps.splice(0).forEach(listener);
      return () => (tapListener = undefined);
    },
    tapNotification({ subject }) {
      if (tapListener) tapListener(subject);
      else pendingTaps.push(subject);
    },
  };
}
