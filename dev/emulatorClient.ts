import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient, type FirebaseClient } from '@/platform/firebaseClient';

import type { EmulatorEnvironment } from './emulators';

interface EmulatorClientOptions extends EmulatorEnvironment {
  host: string;
  persistence: Persistence;
  appName?: string;
}

export function createEmulatorClient(options: EmulatorClientOptions): FirebaseClient {
  const { projectId, ports, host, persistence, appName } = options;
  const app = initializeApp({ projectId, apiKey: 'emulator' }, appName);
  const client = createFirebaseClient(app, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
