import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';

import type { AppDependencies } from '@/platform/appDependencies';
import { createKeyValueStorage } from '@/platform/keyValueStorage';
import { createFirestoreMediaStore } from '@/platform/mediaStoreFirestore';

import { createEmulatorClient } from '../emulatorClient';
import { DEVELOPMENT_ENVIRONMENT, getPagesUrl, TEST_ENVIRONMENT } from '../emulators';
import { createCommonDependencies } from '../fakes/commonDependencies';
import { createCrashingCredentialProvider } from '../fakes/fakeCredentialProvider';
import { createFakeNotifier } from '../fakes/fakeNotifier';
import { createMemoryFileStore } from '../fakes/memoryFileStore';

/**
 * `?emulators=test` selects the test emulators, `?firestorePort=` reaches Firestore through a proxy,
 * `?userId=` signs in as that user, `?notifications=denied` refuses the notification permission,
 * and `?crash` shows the crash screen.
 */
export function createBrowserDependencies(): AppDependencies {
  const params = new URLSearchParams(location.search);
  // As an uncaught error, which fails the screenshot run.
  const errorReporter = { reportError: (error: unknown) => window.reportError(error) };
  const environment =
    params.get('emulators') === 'test' ? TEST_ENVIRONMENT : DEVELOPMENT_ENVIRONMENT;
  const firestorePort = Number(params.get('firestorePort') ?? environment.ports.firestore);
  const firebaseClient = createEmulatorClient({
    ...errorReporter,
    ...environment,
    ports: { ...environment.ports, firestore: firestorePort },
    host: location.hostname,
    persistence: browserLocalPersistence,
  });
  const uid = params.get('userId');
  // The Auth emulator accepts unsigned JSON as a custom token.
  if (uid) void signInWithCustomToken(firebaseClient.auth, JSON.stringify({ uid }));
  const fileStore = createMemoryFileStore();

  return {
    ...createCommonDependencies(getPagesUrl(environment, location.hostname)),
    firebaseClient,
    errorReporter,
    storage: createKeyValueStorage(errorReporter),
    localNotifier: createFakeNotifier(
      params.get('notifications') === 'denied' ? 'denied' : 'granted',
    ),
    fileStore,
    mediaStore: createFirestoreMediaStore(firebaseClient, fileStore),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    // A browser makes a PDF only through its print dialog, so the preview downloads the page.
    pdfPrinter: {
      printToFile: (html) =>
        fileStore.writeBytes('cache', 'print.html', new TextEncoder().encode(html)),
    },
    shareSheet: {
      shareText: async (message) => console.info('Shared text:', message),
      async shareFile(uri) {
        Object.assign(document.createElement('a'), { href: uri, download: '' }).click();
      },
    },
    systemUi: {
      async applyTheme(_themeMode, backgroundColor) {
        document.body.style.backgroundColor = backgroundColor;
      },
      openAppSettings: async () => console.info('Opened the system settings'),
    },
    ...(params.has('crash') && {
      errorReporter: { reportError: console.error },
      credentialProvider: createCrashingCredentialProvider(),
    }),
  };
}
