import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';

import { App } from '@/App';
import type { AppDependencies } from '@/platform/appDependencies';
import { phoneFileStore } from '@/platform/fileStore';
import { createFirebaseClient } from '@/platform/firebaseClient';
import { readReleaseConfig } from '@/platform/releaseConfig';
import { createSecurePersistence } from '@/platform/secureStorage';
import { phoneShareSheet } from '@/platform/shareSheet';
import { phoneSystemUi } from '@/platform/systemUi';

const { firebaseOptions, operatorConfig } = readReleaseConfig();

const dependencies: AppDependencies = {
  firebaseClient: createFirebaseClient(initializeApp(firebaseOptions), createSecurePersistence()),
  errorReporter: { reportError: console.error },
  fileStore: phoneFileStore,
  shareSheet: phoneShareSheet,
  systemUi: phoneSystemUi,
  operatorConfig,
};

registerRootComponent(() => createElement(App, { dependencies }));
