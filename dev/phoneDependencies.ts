import Constants from 'expo-constants';

import type { AppDependencies } from '@/platform/appDependencies';
import { phoneFileStore } from '@/platform/fileStore';
import { createPhoneNotifier } from '@/platform/localNotifier';
import { createFirestoreMediaStore } from '@/platform/mediaStoreFirestore';
import { createSecurePersistence } from '@/platform/secureStorage';
import { phoneShareSheet } from '@/platform/shareSheet';
import { phoneSystemUi } from '@/platform/systemUi';

import { createEmulatorClient } from './emulatorClient';
import { DEVELOPMENT_ENVIRONMENT, LOOPBACK_HOST } from './emulators';
import { createCommonDependencies } from './fakes/commonDependencies';
import { createFileMediaStore } from './fakes/fileMediaStore';

export function createPhoneDependencies(): AppDependencies {
  // The emulators run on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  const persistence = createSecurePersistence();
  const firebaseClient = createEmulatorClient({ ...DEVELOPMENT_ENVIRONMENT, host, persistence });
  return {
    ...createCommonDependencies(),
    firebaseClient,
    // The fake keeps photos on this phone, so it cannot show seeded ones or another member's.
    mediaStore:
      process.env.EXPO_PUBLIC_MEDIA_STORE === 'fake'
        ? createFileMediaStore(phoneFileStore)
        : createFirestoreMediaStore(firebaseClient, phoneFileStore),
    localNotifier: createPhoneNotifier(),
    fileStore: phoneFileStore,
    shareSheet: phoneShareSheet,
    systemUi: phoneSystemUi,
  };
}
