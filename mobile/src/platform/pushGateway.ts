import {
  addNotificationReceivedListener,
  getDevicePushTokenAsync,
  getPermissionsAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';

import { alertSchema, type Alert } from '@streamside/domain/notifications/alert';

import { isRemoteNotification } from './localNotifier';

export interface PushGateway {
  /** The device's token; null without permission or without a push service. It never prompts. */
  register(): Promise<string | null>;
  /** Invalidates the device's token. It never rejects. */
  unregister(): Promise<void>;
  /** Delivers the pushes that arrive while the app is open. Returns the unsubscribe function. */
  onReceive(listener: (alert: Alert) => void): () => void;
}

/** A sender puts the fields of `Alert` in the push's data. */
export const nativePushGateway: PushGateway = {
  async register() {
    if (!(await getPermissionsAsync()).granted) return null;
    // Rejects on an Android build that has no FCM configuration.
    return getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    );
  },

  // Android rejects offline, and without an FCM configuration. The next resume calls it again.
  unregister: () => unregisterForNotificationsAsync().catch(() => undefined),

  onReceive(listener) {
    const subscription = addNotificationReceivedListener((notification) => {
      const alert = alertSchema.safeParse(notification.request.content.data).data;
      if (alert && isRemoteNotification(notification)) listener(alert);
    });
    return () => subscription.remove();
  },
};
