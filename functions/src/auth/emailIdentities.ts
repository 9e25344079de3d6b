import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';

import { getDocumentRef, parseSnapshot } from '../core/documents';
import { hashText } from '../core/hash';

// The email method is a document, not a field of the Auth record: Firebase would otherwise merge
// it with an Apple or Google account of the same address.
const emailIdentitySchema = z.object({ userId: z.string(), email: z.string() });

export function getEmailIdentityRef(firestore: Firestore, email: string): DocumentReference {
  return getDocumentRef(firestore, COLLECTIONS.emailIdentities, hashText(email));
}

/** Returns the user that `email` signs in to, assigning a new id on its first use. */
export function resolveEmailUserId(firestore: Firestore, email: string): Promise<string> {
  const ref = getEmailIdentityRef(firestore, email);
  return firestore.runTransaction(async (transaction) => {
    const identity = parseSnapshot(await transaction.get(ref), emailIdentitySchema);
    if (identity) return identity.userId;
    const userId = firestore.collection(COLLECTIONS.users).doc().id;
    transaction.create(ref, { userId, email, createdAt: FieldValue.serverTimestamp() });
    return userId;
  });
}
