import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { displaySettingsSchema } from '@streamside/domain/accounts/userSettings';

import { i18n } from '@/i18n/i18n';
import { subscribeToResume, trackAppActivity } from '@/platform/appActivity';
import type { AppDependencies } from '@/platform/appDependencies';
import { signOutUser, subscribeToUserId } from '@/services/accounts/authState';
import { cleanUpFormerUsers, eraseUserData } from '@/services/accounts/formerUsers';
import { clearNotifications } from '@/services/notifications/notifierQueue';

import { getAppLockKey } from './accounts/appLockStore';
import { createSignedOutState, loadDeviceStore, type DeviceStore } from './deviceStore';
import { clearOverlays, showToast } from './overlayStore';
import { createReleaseStore, type ReleaseStore } from './releaseStore';
import { createSession, type Session } from './session';

/** The root of the app's state. It opens and closes a Session as the signed-in user changes. */
export interface AppStore {
  dependencies: AppDependencies;
  device: DeviceStore;
  release: ReleaseStore;
  session: StoreApi<Session | null>;
  /** Keeps the user's drafts and queued writes for their next sign-in, unless the account is gone. */
  signOut(options?: { isAccountDeleted: boolean }): Promise<void>;
  dispose(): Promise<void>;
}

export async function createAppStore(dependencies: AppDependencies): Promise<AppStore> {
  const { firebaseClient, errorReporter, fileStore, storage } = dependencies;
  const device = await loadDeviceStore(dependencies);
  const release = createReleaseStore(dependencies, device);
  const sessionStore = createStore<Session | null>(() => null);
  const getCurrentUserId = (): string | null => device.getState().userId;
  const stopTrackingActivity = trackAppActivity(dependencies);
  const unsubscribeFromResume = subscribeToResume(() => {
    void release.checkSupport();
    void cleanUpFormerUsers(dependencies, getCurrentUserId);
  });

  let lastTransition: Promise<void> = Promise.resolve();

  function syncDisplaySettings({ settings }: Session): void {
    settings.state.subscribe((userSettings) => {
      // Before profile setup, the account has only the default settings.
      if (!userSettings?.guidelinesAcceptedAt) return;
      const { display } = device.getState();
      device.setState({
        display: replaceEqualDeep(display, displaySettingsSchema.parse(userSettings)),
      });
    });
  }

  async function switchSession(userId: string | null): Promise<void> {
    const previousSession = sessionStore.getState();
    if (userId === (previousSession?.userId ?? null)) return;
    if (previousSession) {
      sessionStore.setState(null, true);
      clearOverlays();
      await previousSession.dispose();
      await clearNotifications(dependencies);
      await storage.eraseRecords('cache', previousSession.userId);
      await fileStore.deletePath('cache', previousSession.userId);
      device.setState(createSignedOutState());
    }
    device.setState({ userId });
    if (userId === null) return;
    const session = await createSession(dependencies, userId, device.getState().deviceId, release);
    syncDisplaySettings(session);
    sessionStore.setState(session, true);
  }

  /** Transitions run one at a time, so that two sessions never overlap. */
  function scheduleSwitch(userId: string | null): Promise<void> {
    lastTransition = lastTransition
      .then(() => switchSession(userId))
      .catch(errorReporter.reportError);
    return lastTransition;
  }

  await i18n.changeLanguage(device.getState().display.locale);
  device.subscribe(({ display: { locale } }) => {
    if (locale !== i18n.language) void i18n.changeLanguage(locale);
  });
  const showStorageNotice = (): void => showToast(i18n.t('errors.storageFull'));
  if (storage.isFull.getState()) showStorageNotice();
  const unsubscribeFromStorage = storage.isFull.subscribe(showStorageNotice);
  await scheduleSwitch(getCurrentUserId());
  const unsubscribeFromAuth = subscribeToUserId(firebaseClient, async (userId) => {
    await scheduleSwitch(userId);
    await cleanUpFormerUsers(dependencies, getCurrentUserId);
  });
  void release.checkSupport();

  return {
    dependencies,
    device,
    release,
    session: sessionStore,

    async signOut(options) {
      const userId = getCurrentUserId();
      await scheduleSwitch(null);
      await signOutUser(firebaseClient);
      // Only now, so that closing the app during a sign-out cannot leave it signed in and unlocked.
      if (userId !== null) await dependencies.secureStorage.removeItem(getAppLockKey(userId));
      if (userId !== null && options?.isAccountDeleted) await eraseUserData(dependencies, userId);
    },

    async dispose() {
      unsubscribeFromAuth();
      unsubscribeFromResume();
      unsubscribeFromStorage();
      stopTrackingActivity();
      clearOverlays();
      await lastTransition;
      await sessionStore.getState()?.dispose();
    },
  };
}
