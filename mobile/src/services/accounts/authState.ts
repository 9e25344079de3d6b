import { onAuthStateChanged, signOut } from 'firebase/auth';

import type { FirebaseClient } from '@/platform/firebaseClient';

import type { ServiceContext } from '../firebase/serviceContext';

export function subscribeToUserId(
  { auth }: FirebaseClient,
  listener: (userId: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
}

/** A session starts from the device's storage, before Firebase has restored its own. */
export async function isAuthenticated({ auth, userId }: ServiceContext): Promise<boolean> {
  await auth.authStateReady();
  return auth.currentUser?.uid === userId;
}

/** The name that Apple or Google gave at sign-in; empty for an email sign-in. */
export function getProviderDisplayName({ auth }: FirebaseClient): string {
  return auth.currentUser?.displayName ?? '';
}

export function signOutUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}
