import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';

import { App } from '@/App';
import type { AppDependencies } from '@/platform/appDependencies';
import { defineBackgroundTask } from '@/platform/backgroundTask';
import { nativeFileStore } from '@/platform/fileStore';
import { createFirebaseClient } from '@/platform/firebaseClient';
import { createNativeNotifier } from '@/platform/localNotifier';
import { createFirestoreMediaStore } from '@/platform/mediaStoreFirestore';
import { createNativeCredentialProvider } from '@/platform/nativeCredentialProvider';
import { nativePushGateway } from '@/platform/pushGateway';
import { readReleaseConfig } from '@/platform/releaseConfig';
import { createSecurePersistence } from '@/platform/secureStorage';
import { createSentryErrorReporter } from '@/platform/sentryErrorReporter';
import { nativeShareSheet } from '@/platform/shareSheet';
import { nativeSystemUi } from '@/platform/systemUi';
import { runBackgroundCheck } from '@/tasks/backgroundCheck';

const { firebaseOptions, googleClientIds, sentryDsn, operatorConfig } = readReleaseConfig();
const errorReporter = createSentryErrorReporter(sentryDsn);
const firebaseClient = createFirebaseClient(
  initializeApp(firebaseOptions),
  createSecurePersistence(),
);

const dependencies: AppDependencies = {
  errorReporter,
  firebaseClient,
  mediaStore: createFirestoreMediaStore(firebaseClient, nativeFileStore),
  credentialProvider: createNativeCredentialProvider(googleClientIds),
  pushGateway: nativePushGateway,
  localNotifier: createNativeNotifier(),
  fileStore: nativeFileStore,
  shareSheet: nativeShareSheet,
  systemUi: nativeSystemUi,
  operatorConfig,
};

defineBackgroundTask(() => runBackgroundCheck(dependencies));
registerRootComponent(() => createElement(App, { dependencies }));
