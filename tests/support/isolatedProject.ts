import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import type { AppDependencies } from '@/platform/appDependencies';
import { createFirestoreMediaStore } from '@/platform/mediaStoreFirestore';

import { registerCleanup } from './cleanup';
import { writeDocuments } from './database';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../dev/emulators';

/** An empty Firestore project with the real rules and no triggers, as `userId` sees it. */
export function createIsolatedProject(userId: string) {
  const projectId = `demo-${randomUUID()}`;

  function createClient(port: number) {
    const app = initializeApp({ projectId }, randomUUID());
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, port, {
      mockUserToken: { user_id: userId },
    });
    return firestore;
  }

  return {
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
          firestore: createClient(firestorePort),
        };
        const mediaStore = createFirestoreMediaStore(firebaseClient, defaults.fileStore);
        return { firebaseClient, mediaStore };
      },
    },
  };
}
