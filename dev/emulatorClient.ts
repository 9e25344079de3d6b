import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { REQUEST_TIMEOUT_MS } from '@streamside/domain/limits';

import {
  createFirebaseClient,
  type FirebaseClient,
  type RequestOptions,
} from '@/platform/firebaseClient';

import type { EmulatorEnvironment } from './emulators';

interface EmulatorClientOptions extends EmulatorEnvironment, Partial<RequestOptions> {
  host: string;
  persistence: Persistence;
  appName?: string;
}

export function createEmulatorClient(options: EmulatorClientOptions): FirebaseClient {
  const { projectId, ports, host, persistence, appName } = options;
  const app = initializeApp({ projectId, apiKey: 'emulator' }, appName);
  const { reportError = console.error, requestTimeoutMs = REQUEST_TIMEOUT_MS } = options;
  const client = createFirebaseClient(app, persistence, { reportError, requestTimeoutMs });
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
