import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import firebaseJson from '../firebase.json';

const EMULATOR_TIMEOUT_MS = 10_000;

/** A `demo-` project exists only in an emulator. Any other takes Application Default Credentials. */
export async function connectFirestore(projectId: string): Promise<Firestore> {
  if (projectId.startsWith('demo-')) {
    const { host, port } = firebaseJson.emulators.firestore;
    process.env.FIRESTORE_EMULATOR_HOST ??= `${host}:${port}`;
  }
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (emulatorHost) {
    // Auth follows, so that a command never mixes emulated data with real users.
    const { host, port } = firebaseJson.emulators.auth;
    process.env.FIREBASE_AUTH_EMULATOR_HOST ??= `${host}:${port}`;
    process.env.METADATA_SERVER_DETECTION = 'none';
    // The Admin SDK would retry an emulator that is not running for minutes.
    const signal = AbortSignal.timeout(EMULATOR_TIMEOUT_MS);
    await fetch(`http://${emulatorHost}`, { signal }).catch((cause: unknown) => {
      const remedy = 'Start "npm run dev", or pass --project.';
      throw new Error(`No Firestore emulator answers at ${emulatorHost}. ${remedy}`, { cause });
    });
  }
  console.log(`Target: ${projectId}${emulatorHost ? ` on the emulator at ${emulatorHost}` : ''}`);
  return getFirestore(initializeApp({ projectId }));
}
