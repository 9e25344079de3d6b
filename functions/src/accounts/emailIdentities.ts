import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';

import type { Caller } from '../core/callable';
import { getDocumentRef, parseSnapshot } from '../core/documents';
import { createFailure } from '../core/failure';
import { hashText } from '../core/hash';

// The email method is a document, not a field of the Auth record: Firebase would otherwise merge
// it with an Apple or Google account of the same address.
export const emailIdentitySchema = z.object({ userId: z.string(), email: z.string() });

export function getEmailIdentityRef(firestore: Firestore, email: string): DocumentReference {
  return getDocumentRef(firestore, COLLECTIONS.emailIdentities, hashText(email));
}

/** Matches at most one document. */
export function queryEmailIdentity({ firestore, userId }: Caller): Query {
  return firestore.collection(COLLECTIONS.emailIdentities).where('userId', '==', userId);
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

export async function addEmailIdentity(caller: Caller, email: string): Promise<void> {
  const { firestore, userId } = caller;
  const ref = getEmailIdentityRef(firestore, email);
  const [linkedIdentity] = (await queryEmailIdentity(caller).get()).docs;
  // An earlier request succeeded, and its response was lost.
  if (linkedIdentity?.id === ref.id) return;
  if (linkedIdentity) {
    throw createFailure('signInMethodAlreadyLinked', `userId (${userId}) already has an email`);
  }
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(ref)).exists) {
      throw createFailure('signInMethodInUse', 'email belongs to another account');
    }
    transaction.create(ref, { userId, email, createdAt: FieldValue.serverTimestamp() });
  });
}
