import { GoogleAuthProvider, linkWithCredential, OAuthProvider } from 'firebase/auth';

import { writeDocuments } from './database';
import { createTestEmail, createSignedInUser } from './fixtures';
import { hashText } from '../../functions/src/core/hash';

/** The credential that the fake credential provider gives for `email`. */
export function createProviderCredential(provider: 'apple' | 'google', email: string) {
  const idToken = JSON.stringify({ sub: email, email, email_verified: true });
  return provider === 'google'
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider('apple.com').credential({ idToken });
}

/** A member who can sign in by each of `methods`, all with one address. */
export async function createUserWithMethods(...methods: ('email' | 'apple' | 'google')[]) {
  const user = await createSignedInUser();
  const email = createTestEmail();
  for (const method of methods) {
    if (method === 'email') {
      await writeDocuments({
        [`emailIdentities/${hashText(email)}`]: { userId: user.userId, email },
      });
    } else {
      await linkWithCredential(user.auth.currentUser, createProviderCredential(method, email));
    }
  }
  return { ...user, email };
}
