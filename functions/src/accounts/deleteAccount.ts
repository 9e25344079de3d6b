import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';

import { revokeAppleToken } from './appleTokens';
import { closeAccount } from './closeAccount';
import { eraseUserContent } from './eraseUserContent';
import type { Caller } from '../core/callable';

function ignoreMissingUser(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}

/** Frees the user's Apple and Google accounts for a new sign-up while the cleanup still runs. */
async function unlinkProviders(userId: string): Promise<void> {
  const { providerData } = await getAuth().getUser(userId);
  if (providerData.length === 0) return;
  const providersToUnlink = providerData.map(({ providerId }) => providerId);
  await getAuth().updateUser(userId, { providersToUnlink });
}

export async function startAccountDeletion(caller: Caller): Promise<void> {
  await closeAccount(caller);
  await unlinkProviders(caller.userId).catch(ignoreMissingUser);
}

/** Idempotent. The Auth user goes last, so its absence means that the deletion is complete. */
export async function finishAccountDeletion(caller: Caller): Promise<void> {
  await eraseUserContent(caller);
  await revokeAppleToken(caller);
  await getAuth().deleteUser(caller.userId).catch(ignoreMissingUser);
}
