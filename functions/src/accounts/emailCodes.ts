import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MS,
  EMAIL_CODE_MAX_ATTEMPTS,
} from '@streamside/domain/accounts/emailCode';
import type { FailureReason } from '@streamside/domain/callable';
import { COLLECTIONS } from '@streamside/domain/collections';
import { timestampSchema } from '@streamside/domain/fields';

import { getDocumentRef, parseSnapshot } from '../core/documents';
import { createFailure } from '../core/failure';
import { hashText } from '../core/hash';

const storedCodeSchema = z.object({
  salt: z.string(),
  codeHash: z.string(),
  attemptCount: z.number(),
  expiresAt: timestampSchema,
  retryKeyHash: z.string().optional(),
});

function getEmailCodeRef(firestore: Firestore, email: string): DocumentReference {
  return getDocumentRef(firestore, COLLECTIONS.emailCodes, hashText(email));
}

export function generateEmailCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

/** Replaces any earlier code for `email`. Only a salted hash is stored. */
export async function storeEmailCode(
  firestore: Firestore,
  email: string,
  code: string,
): Promise<void> {
  const salt = randomBytes(16).toString('hex');
  await getEmailCodeRef(firestore, email).set({
    salt,
    codeHash: hashText(salt + code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + EMAIL_CODE_LIFETIME_MS),
  });
}

/**
 * Marks the stored code as used if `code` matches it; otherwise counts the attempt and throws. A used
 * code is accepted again only with the same `retryKey`, since the step after it can fail.
 */
export async function consumeEmailCode(
  firestore: Firestore,
  email: string,
  code: string,
  retryKey: string = randomUUID(),
): Promise<void> {
  const retryKeyHash = hashText(retryKey);
  const ref = getEmailCodeRef(firestore, email);
  // The reason is returned, since throwing inside the transaction would roll back attemptCount.
  const reason = await firestore.runTransaction<FailureReason | null>(async (transaction) => {
    const stored = parseSnapshot(await transaction.get(ref), storedCodeSchema);
    if (!stored || stored.expiresAt <= Date.now()) return 'emailCodeExpired';
    if (stored.retryKeyHash && stored.retryKeyHash !== retryKeyHash) return 'emailCodeExpired';
    if (stored.attemptCount >= EMAIL_CODE_MAX_ATTEMPTS) return 'emailCodeAttemptsExceeded';
    if (hashText(stored.salt + code) !== stored.codeHash) {
      transaction.update(ref, { attemptCount: stored.attemptCount + 1 });
      return 'emailCodeWrong';
    }
    transaction.update(ref, { retryKeyHash });
    return null;
  });
  if (reason) throw createFailure(reason, `code was refused (${reason})`);
}
