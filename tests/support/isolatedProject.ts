import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';

import type { AppDependencies } from '@/platform/appDependencies';
import { createFirebaseClient, getRequestOptions } from '@/platform/firebaseClient';
import { createFirestoreMediaStore } from '@/platform/mediaStoreFirestore';

import { registerCleanup } from './cleanup';
import { writeDocuments } from './database';
import { acquireProjectId } from './projectPool';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../dev/emulators';

/** An empty Firestore project with the real rules and no triggers, as `userId` sees it. */
export function createIsolatedProject(userId: string) {
  const projectId = acquireProjectId();

  function createClient(
    port: number,
    options = { reportError: jest.fn(), requestTimeoutMs: REQUEST_TIMEOUT_MS },
  ) {
    const app = initializeApp({ projectId, apiKey: 'emulator' }, randomUUID());
    const { firestore } = createFirebaseClient(app, inMemoryPersistence, options);
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, port, {
      mockUserToken: { user_id: userId },
    });
    return firestore;
  }

  return {
    projectId,
    connectFirestore() {
      const firestore = createClient(TEST_ENVIRONMENT.ports.firestore);
      registerCleanup(() => deleteApp(firestore.app));
      return firestore;
    },
    writeDocuments: (dataByPath) => writeDocuments(dataByPath, projectId),
    /** For `renderApp` or `startHeadlessApp`. */
    deviceOptions: {
      user: { userId },
      overrides(defaults: AppDependencies, firestorePort: number) {
        const firebaseClient = {
          ...defaults.firebaseClient,
          firestore: createClient(
            firestorePort,
            getRequestOptions(defaults.firebaseClient.firestore),
          ),
        };
        const mediaStore = createFirestoreMediaStore(firebaseClient, defaults.fileStore);
        return { firebaseClient, mediaStore };
      },
    },
  };
}
