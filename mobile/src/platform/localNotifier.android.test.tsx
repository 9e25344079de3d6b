import * as Notifications from 'expo-notifications';

import { createNativeNotifier } from './localNotifier';
import { nativePushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-task-manager', () => ({}));

const nativeModule = jest.mocked(Notifications);
const CHANNEL_NAMES = { reminders: 'Reminders', activity: 'Activity', messages: 'Messages' };
const SUBJECT = { type: 'conversation', conversationId: 'chat' } as const;
const ALERT = { id: 'chat', actorId: 'a', createdAt: 1, title: 'A', body: 'B', subject: SUBJECT };

function createNativeNotification(triggerType: string, data: object) {
  return { request: { trigger: { type: triggerType }, content: { data } } };
}

beforeEach(() => jest.clearAllMocks());

describe('the device notifier', () => {
  it('creates the channels before it shows the permission prompt', async () => {
    let channelCountAtPrompt: number;
    nativeModule.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = nativeModule.setNotificationChannelAsync.mock.calls.length;
      return { granted: true };
    });

    await createNativeNotifier().requestPermission(CHANNEL_NAMES);

    expect(channelCountAtPrompt).toBe(3);
  });

  it.each([
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ])('reads the permission %j as %s', async (status, expectedPermission) => {
    nativeModule.getPermissionsAsync.mockResolvedValue(status);

    expect(await createNativeNotifier().getPermission()).toBe(expectedPermission);
  });

  it('delivers the tap that launched the app, and clears it', () => {
    const notification = createNativeNotification('date', { subject: SUBJECT });
    nativeModule.getLastNotificationResponse.mockReturnValue({ notification });
    const listener = jest.fn();

    createNativeNotifier().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[SUBJECT]]);
    expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it.each([
    ['date', true],
    ['push', false],
  ])('in the foreground, gives a %s notification a banner: %s', async (triggerType, isShown) => {
    createNativeNotifier();
    const [{ handleNotification }] = nativeModule.setNotificationHandler.mock.calls[0];

    const behavior = await handleNotification(createNativeNotification(triggerType, {}));

    expect(behavior.shouldShowBanner).toBe(isShown);
  });
});

describe('the device push gateway', () => {
  it('asks for no token without permission', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativePushGateway.register()).toBeNull();
    expect(nativeModule.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  it('has no token when the build has no push service', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ granted: true });
    nativeModule.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is missing'));

    expect(await nativePushGateway.register()).toBeNull();
  });

  it('delivers only the pushes that hold an alert', () => {
    const listener = jest.fn();
    nativePushGateway.onReceive(listener);
    const [handleNotification] = nativeModule.addNotificationReceivedListener.mock.calls[0];

    handleNotification(createNativeNotification('push', ALERT));
    handleNotification(createNativeNotification('push', { unknownField: 1 }));
    handleNotification(createNativeNotification('date', ALERT));

    expect(listener.mock.calls).toEqual([[ALERT]]);
  });
});
