import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';

import { REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';

import { App } from '@/App';
import type { AppDependencies } from '@/platform/appDependencies';
import { defineBackgroundTask } from '@/platform/backgroundTask';
import { nativeBiometrics } from '@/platform/biometrics';
import { nativeFileStore } from '@/platform/fileStore';
import { createFirebaseClient } from '@/platform/firebaseClient';
import { createKeyValueStorage } from '@/platform/keyValueStorage';
import { createNativeNotifier } from '@/platform/localNotifier';
import { createFirestoreMediaStore } from '@/platform/mediaStoreFirestore';
import { createNativeCredentialProvider } from '@/platform/nativeCredentialProvider';
import { nativePdfPrinter } from '@/platform/pdfPrinter';
import { nativePushGateway } from '@/platform/pushGateway';
import { readReleaseConfig } from '@/platform/releaseConfig';
import { createSecurePersistence, createSecureStorage } from '@/platform/secureStorage';
import { createSentryErrorReporter } from '@/platform/sentryErrorReporter';
import { nativeShareSheet } from '@/platform/shareSheet';
import { nativeSystemUi } from '@/platform/systemUi';
import { runBackgroundCheck } from '@/tasks/backgroundCheck';

import appJson from './app.json';

const { firebaseOptions, googleClientIds, sentryDsn, operatorConfig } = readReleaseConfig();
const errorReporter = createSentryErrorReporter(sentryDsn);
const storage = createKeyValueStorage(errorReporter);
const firebaseClient = createFirebaseClient(
  initializeApp(firebaseOptions),
  createSecurePersistence(storage),
  { ...errorReporter, requestTimeoutMs: REQUEST_TIMEOUT_MS },
);

const dependencies: AppDependencies = {
  appVersion: appJson.expo.version,
  storage,
  errorReporter,
  firebaseClient,
  mediaStore: createFirestoreMediaStore(firebaseClient, nativeFileStore),
  credentialProvider: createNativeCredentialProvider(googleClientIds),
  pushGateway: nativePushGateway,
  localNotifier: createNativeNotifier(),
  fileStore: nativeFileStore,
  secureStorage: createSecureStorage(storage),
  biometrics: nativeBiometrics,
  pdfPrinter: nativePdfPrinter,
  shareSheet: nativeShareSheet,
  systemUi: nativeSystemUi,
  operatorConfig,
};

defineBackgroundTask(() => runBackgroundCheck(dependencies));
registerRootComponent(() => createElement(App, { dependencies }));
