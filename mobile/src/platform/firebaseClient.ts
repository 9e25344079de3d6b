import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@streamside/domain/callable';

import type { ErrorReporter } from './errorReporter';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface RequestOptions extends ErrorReporter {
  requestTimeoutMs: number;
}

// Keyed by app, so that any document reference or query leads to its client's options.
const optionsByApp = new WeakMap<FirebaseApp, RequestOptions>();

export function getRequestOptions({ app }: { app: FirebaseApp }): RequestOptions {
  const options = optionsByApp.get(app);
  if (!options) throw new Error(`app (${app.name}) was not passed to createFirebaseClient`);
  return options;
}

export function createFirebaseClient(
  app: FirebaseApp,
  persistence: Persistence,
  options: RequestOptions,
): FirebaseClient {
  optionsByApp.set(app, options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/**
 * Firestore's React Native build has no connectivity monitor, so it would wait out a backoff of up
 * to a minute. The SDK runs operations in order: a request made after this call needs no `await`.
 */
export async function resetConnection(firestore: Firestore): Promise<void> {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
