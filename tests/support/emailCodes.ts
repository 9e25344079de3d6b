import type { Firestore } from 'firebase-admin/firestore';

import { generateEmailCode, storeEmailCode } from '../../functions/src/accounts/emailCodes';

/** Stores a new code for `email` without sending it, and returns the code. */
export async function issueEmailCode(firestore: Firestore, email: string) {
  const code = generateEmailCode();
  await storeEmailCode(firestore, email, code);
  return code;
}
