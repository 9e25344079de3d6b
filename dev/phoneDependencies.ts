import Constants from 'expo-constants';

import type { AppDependencies } from '@/platform/appDependencies';
import { phoneFileStore } from '@/platform/fileStore';
import { createSecurePersistence } from '@/platform/secureStorage';
import { phoneShareSheet } from '@/platform/shareSheet';
import { phoneSystemUi } from '@/platform/systemUi';

import { createEmulatorClient } from './emulatorClient';
import { DEVELOPMENT_ENVIRONMENT, LOOPBACK_HOST } from './emulators';
import { createCommonDependencies } from './fakes/commonDependencies';

export function createPhoneDependencies(): AppDependencies {
  // The emulators run on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  return {
    ...createCommonDependencies(),
    firebaseClient: createEmulatorClient({
      ...DEVELOPMENT_ENVIRONMENT,
      host,
      persistence: createSecurePersistence(),
    }),
    fileStore: phoneFileStore,
    shareSheet: phoneShareSheet,
    systemUi: phoneSystemUi,
  };
}
