import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';

import { App } from '@/App';
import type { AppDependencies } from '@/platform/appDependencies';
import { defineBackgroundTask } from '@/platform/backgroundTask';
import { phoneFileStore } from '@/platform/fileStore';
import { createFirebaseClient } from '@/platform/firebaseClient';
import { createPhoneNotifier } from '@/platform/localNotifier';
import { createFirestoreMediaStore } from '@/platform/mediaStoreFirestore';
import { createNativeCredentialProvider } from '@/platform/nativeCredentialProvider';
import { phonePushGateway } from '@/platform/pushGateway';
import { readReleaseConfig } from '@/platform/releaseConfig';
import { createSecurePersistence } from '@/platform/secureStorage';
import { createSentryErrorReporter } from '@/platform/sentryErrorReporter';
import { phoneShareSheet } from '@/platform/shareSheet';
import { phoneSystemUi } from '@/platform/systemUi';
import { runBackgroundCheck } from '@/stores/alerts/backgroundCheck';

const { firebaseOptions, googleClientIds, sentryDsn, operatorConfig } = readReleaseConfig();
const errorReporter = createSentryErrorReporter(sentryDsn);
const firebaseClient = createFirebaseClient(
  initializeApp(firebaseOptions),
  createSecurePersistence(),
);

const dependencies: AppDependencies = {
  errorReporter,
  firebaseClient,
  mediaStore: createFirestoreMediaStore(firebaseClient, phoneFileStore),
  credentialProvider: createNativeCredentialProvider(googleClientIds),
  pushGateway: phonePushGateway,
  localNotifier: createPhoneNotifier(),
  fileStore: phoneFileStore,
  shareSheet: phoneShareSheet,
  systemUi: phoneSystemUi,
  operatorConfig,
};

defineBackgroundTask(() => runBackgroundCheck(dependencies));
registerRootComponent(() => createElement(App, { dependencies }));
