import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { terminate } from 'firebase/firestore';

import type { AppDependencies } from '@/platform/appDependencies';
import { createKeyValueStorage } from '@/platform/keyValueStorage';
import { createFirestoreMediaStore } from '@/platform/mediaStoreFirestore';
import { createSecurePersistence, createSecureStorage } from '@/platform/secureStorage';
import { createAppStore } from '@/stores/appStore';

import { registerCleanup } from './cleanup';
import { signInAs } from './fixtures';
import { setConnected } from './nativeState';
import { createNetworkProxy } from './networkProxy';
import { waitUntil } from './waitUntil';
import { createEmulatorClient } from '../../dev/emulatorClient';
import { getPagesUrl, LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../dev/emulators';
import { createCommonDependencies } from '../../dev/fakes/commonDependencies';
import { createMemoryFileStore } from '../../dev/fakes/memoryFileStore';

export interface DeviceOptions {
  /** Already signed in on the device; omit for a fresh install. */
  user?: { userId: string };
  /** For a test that waits for a request to time out. */
  requestTimeoutMs?: number;
  /** Replaces dependencies. A function is called again at each launch, with that launch's client. */
  overrides?:
    | Partial<AppDependencies>
    | ((defaults: AppDependencies, firestorePort: number) => Partial<AppDependencies>);
}

/**
 * One device: its network, files and stored sign-in. `start` launches the app on it and returns the
 * function that kills it. The mocked storage is global, so only one device runs at a time.
 */
export async function createTestDevice(
  { user, requestTimeoutMs, overrides = {} }: DeviceOptions,
  start: (dependencies: AppDependencies) => Promise<() => Promise<void>>,
) {
  const proxy = await createNetworkProxy();
  const appName = randomUUID();
  const fileStore = createMemoryFileStore();
  const fakes = {
    ...createCommonDependencies(getPagesUrl(TEST_ENVIRONMENT)),
    errorReporter: { reportError: jest.fn() },
    fileStore,
    pdfPrinter: {
      printToFile: jest.fn((html: string) =>
        fileStore.writeBytes('cache', 'print.pdf', new TextEncoder().encode(html)),
      ),
    },
    shareSheet: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    systemUi: { applyTheme: jest.fn(async () => {}), openAppSettings: jest.fn(async () => {}) },
  };
  let dependencies: AppDependencies;
  let stopApp: (() => Promise<void>) | undefined;

  async function launchApp(userId?: string) {
    const storage = createKeyValueStorage(fakes.errorReporter);
    const firebaseClient = createEmulatorClient({
      ...TEST_ENVIRONMENT,
      ...fakes.errorReporter,
      requestTimeoutMs,
      ports: proxy.ports,
      host: LOOPBACK_HOST,
      persistence: createSecurePersistence(storage),
      appName,
    });
    const mediaStore = createFirestoreMediaStore(firebaseClient, fakes.fileStore);
    const defaults = {
      ...fakes,
      firebaseClient,
      mediaStore,
      storage,
      secureStorage: createSecureStorage(storage),
    };
    dependencies = {
      ...defaults,
      ...(typeof overrides === 'function' ? overrides(defaults, proxy.ports.firestore) : overrides),
    };
    if (userId) await signInAs(firebaseClient, userId);
    stopApp = await start(dependencies);
  }

  async function terminateApp() {
    if (!stopApp) return;
    await stopApp();
    stopApp = undefined;
    const { auth, firestore } = dependencies.firebaseClient;
    // A Firestore client that is still starting waits for Auth, so Auth must outlive it.
    await proxy.runWithoutStall(() => terminate(firestore));
    await Promise.all([...new Set([auth.app, firestore.app])].map(deleteApp));
    await proxy.removeListeners();
  }

  registerCleanup(async () => {
    proxy.setMode('pass');
    await terminateApp();
    proxy.close();
  });
  await launchApp(user?.userId);

  return {
    proxy,
    fakes,
    terminateApp,
    getDependencies: () => dependencies,
    /** Kills the app if it runs, and launches it with the device's storage intact. */
    async restart() {
      await terminateApp();
      await launchApp();
    },
    goOffline() {
      proxy.setMode('refuse');
      setConnected(false);
    },
    goOnline() {
      proxy.setMode('pass');
      setConnected(true);
    },
  };
}

/** The app's stores with no screens, for tests of queueing and syncing. */
export async function startHeadlessApp(options: DeviceOptions) {
  let appStore: Awaited<ReturnType<typeof createAppStore>>;
  const device = await createTestDevice(options, async (dependencies) => {
    appStore = await createAppStore(dependencies);
    await waitUntil(() => expect(appStore.session.getState()).not.toBeNull());
    appStore.session.getState().startSync();
    return appStore.dispose;
  });
  return { ...device, getAppStore: () => appStore, getSession: () => appStore.session.getState() };
}
