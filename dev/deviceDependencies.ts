import Constants from 'expo-constants';

import type { AppDependencies } from '@/platform/appDependencies';
import { nativeBiometrics } from '@/platform/biometrics';
import { nativeFileStore } from '@/platform/fileStore';
import { createKeyValueStorage } from '@/platform/keyValueStorage';
import { createNativeNotifier } from '@/platform/localNotifier';
import { createFirestoreMediaStore } from '@/platform/mediaStoreFirestore';
import { nativePdfPrinter } from '@/platform/pdfPrinter';
import { createSecurePersistence, createSecureStorage } from '@/platform/secureStorage';
import { nativeShareSheet } from '@/platform/shareSheet';
import { nativeSystemUi } from '@/platform/systemUi';

import { createEmulatorClient } from './emulatorClient';
import { DEVELOPMENT_ENVIRONMENT, getPagesUrl, LOOPBACK_HOST } from './emulators';
import { createCommonDependencies } from './fakes/commonDependencies';
import { createFileMediaStore } from './fakes/fileMediaStore';

export function createDeviceDependencies(): AppDependencies {
  // The emulators run on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  const commonDependencies = createCommonDependencies(getPagesUrl(DEVELOPMENT_ENVIRONMENT, host));
  const storage = createKeyValueStorage(commonDependencies.errorReporter);
  const persistence = createSecurePersistence(storage);
  const firebaseClient = createEmulatorClient({ ...DEVELOPMENT_ENVIRONMENT, host, persistence });
  return {
    ...commonDependencies,
    storage,
    firebaseClient,
    // The fake keeps photos on this device, so it cannot show seeded ones or another member's.
    mediaStore:
      process.env.EXPO_PUBLIC_MEDIA_STORE === 'fake'
        ? createFileMediaStore(nativeFileStore)
        : createFirestoreMediaStore(firebaseClient, nativeFileStore),
    localNotifier: createNativeNotifier(),
    fileStore: nativeFileStore,
    secureStorage: createSecureStorage(storage),
    biometrics: nativeBiometrics,
    pdfPrinter: nativePdfPrinter,
    shareSheet: nativeShareSheet,
    systemUi: nativeSystemUi,
  };
}
