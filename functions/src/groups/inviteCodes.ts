import { randomInt } from 'node:crypto';

import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@streamside/domain/groups/inviteCode';

export function queryInviteByCode(firestore: Firestore, inviteCode: string): Query {
  return firestore
    .collection(COLLECTIONS.groupInvites)
    .where('inviteCode', '==', inviteCode)
    .limit(1);
}

export async function generateUniqueInviteCode(
  firestore: Firestore,
  transaction: Transaction,
): Promise<string> {
  for (;;) {
    const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, () =>
      INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
    ).join('');
    const matches = await transaction.get(queryInviteByCode(firestore, inviteCode));
    if (matches.empty) return inviteCode;
  }
}
