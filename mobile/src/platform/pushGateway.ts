import {
  addNotificationReceivedListener,
  getDevicePushTokenAsync,
  getPermissionsAsync,
} from 'expo-notifications';

import { alertSchema, type Alert } from '@streamside/domain/notifications/alert';

import { isRemoteNotification } from './localNotifier';

export interface PushGateway {
  /** The device's token; null without permission or without a push service. It never prompts. */
  register(): Promise<string | null>;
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

  onReceive(listener) {
    const subscription = addNotificationReceivedListener((notification) => {
      const alert = alertSchema.safeParse(notification.request.content.data).data;
      if (alert && isRemoteNotification(notification)) listener(alert);
    });
    return () => subscription.remove();
  },
};
