import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { alertSubjectSchema, type AlertSubject } from '@streamside/domain/notifications/alert';

import { registerBackgroundTask, unregisterBackgroundTask } from './backgroundTask';
import { runSystemPrompt } from './systemPrompt';

/** `undetermined` means that the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

type ChannelId = 'reminders' | 'activity' | 'messages';
/** What Android's settings call each channel. */
export type ChannelNames = Record<ChannelId, string>;

export interface LocalNotification {
  id: string;
  channelId: ChannelId;
  title: string;
  body: string;
  subject: AlertSubject;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds. */
  triggerAt: number;
}

export interface LocalNotifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelNames: ChannelNames): Promise<NotificationPermission>;
  /** Creates or renames the channels, and starts the background task. */
  activate(channelNames: ChannelNames): Promise<void>;
  /** Stops the background task, and removes every scheduled and shown notification. */
  deactivate(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  cancelScheduled(notificationId: string): Promise<void>;
  /** Delivers each tap once, the one that launched the app included. */
  subscribeToTaps(listener: (subject: AlertSubject) => void): () => void;
}

export function isRemoteNotification({ request }: Notifications.Notification): boolean {
  return request.trigger !== null && 'type' in request.trigger && request.trigger.type === 'push';
}

// Android 13 reports `denied` before its first prompt, so `canAskAgain` decides.
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannels(channelNames: ChannelNames): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(channelNames)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function submitNotification(
  { id, title, body, subject }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { subject } },
    trigger,
  });
}

function subscribeToTaps(listener: (subject: AlertSubject) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { data } = response.notification.request.content;
    const subject = alertSubjectSchema.safeParse(data?.subject).data;
    if (subject) listener(subject);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativeNotifier(): LocalNotifier {
  // In the foreground a push goes to PushGateway, and the app decides whether to show it.
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown = !isRemoteNotification(notification);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    subscribeToTaps,
    cancelScheduled: Notifications.cancelScheduledNotificationAsync,
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission(channelNames) {
      // Android 13 shows no prompt until the app has a channel.
      await createChannels(channelNames);
      return toPermission(await runSystemPrompt(Notifications.requestPermissionsAsync));
    },

    async activate(channelNames) {
      await createChannels(channelNames);
      await registerBackgroundTask();
    },

    async deactivate() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
      await unregisterBackgroundTask();
    },

    showNotification: (notification) =>
      submitNotification(notification, { channelId: notification.channelId }),

    async replaceSchedule(notifications) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const notification of notifications) {
        await submitNotification(notification, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: notification.triggerAt,
          channelId: notification.channelId,
        });
      }
    },
  };
}
