import { randomInt } from 'node:crypto';

import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { GroupTarget } from '@streamside/domain/groups/groupCallables';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@streamside/domain/groups/inviteCode';

import { readGroupAsLeader } from './groupGuards';
import type { Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';

export function getInviteRef(firestore: Firestore, groupId: string): DocumentReference {
  return getDocumentRef(firestore, COLLECTIONS.groupInvites, groupId);
}

export function queryInviteByCode(firestore: Firestore, inviteCode: string): Query {
  return firestore
    .collection(COLLECTIONS.groupInvites)
    .where('inviteCode', '==', inviteCode)
    .limit(1);
}

/** Reads outside any transaction, since a query inside one would contend with other groups. */
export async function generateUniqueInviteCode(firestore: Firestore): Promise<string> {
  for (;;) {
    const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, () =>
      INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
    ).join('');
    const matches = await queryInviteByCode(firestore, inviteCode).get();
    if (matches.empty) return inviteCode;
  }
}

export async function replaceInviteCode(
  caller: Caller,
  { groupId }: GroupTarget,
): Promise<{ inviteCode: string }> {
  const { firestore } = caller;
  const inviteCode = await generateUniqueInviteCode(firestore);
  await firestore.runTransaction(async (transaction) => {
    await readGroupAsLeader(caller, transaction, groupId);
    transaction.update(getInviteRef(firestore, groupId), { inviteCode });
  });
  return { inviteCode };
}
