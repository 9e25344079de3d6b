import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, type EmulatorEnvironment } from './emulators';

/** Points the Admin SDK at the emulators. The first project becomes its default app. */
export function connectAdminFirestore({ projectId, ports }: EmulatorEnvironment): Firestore {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const apps = getApps();
  const app =
    apps.find(({ options }) => options.projectId === projectId) ??
    initializeApp({ projectId }, apps.length === 0 ? undefined : projectId);
  return getFirestore(app);
}
