import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { groupInviteSchema, type Group } from '@streamside/domain/groups/group';
import type { JoinResult } from '@streamside/domain/groups/groupCallables';
import {
  directoryEntrySchema,
  type DirectoryEntry,
} from '@streamside/domain/groups/groupDirectory';
import { normalizeInviteCode } from '@streamside/domain/groups/inviteCode';
import { LIMITS } from '@streamside/domain/limits';

import { assertBelowGroupLimit, assertBelowMemberLimit, readSharedGroup } from './groupGuards';
import { getInviteRef, queryInviteByCode } from './inviteCodes';
import { readJoinRequest, writePendingRequest, writeRequestCancellation } from './joinRequests';
import { writeMembershipChange } from './membershipWrites';
import type { Caller } from '../core/callable';
import { getDocumentRef, parseSnapshot } from '../core/documents';
import { createFailure } from '../core/failure';
import { reserveAttempt } from '../core/rateLimit';

const WRONG_CODE_RATE_LIMIT = { maxCount: 10, windowMs: 10 * 60_000 };

/** Within this many members of the limit, joins lock the group so that they cannot exceed it. */
const MEMBER_LIMIT_MARGIN = 100;

/** Only a wrong code counts against the caller's rate limit. */
async function resolveInviteCode(
  { firestore, userId }: Caller,
  input: string,
): Promise<{ groupId: string; inviteCode: string }> {
  const reservation = await reserveAttempt(firestore, [
    { key: `inviteCode:${userId}`, ...WRONG_CODE_RATE_LIMIT },
  ]);
  if (!reservation) throw createFailure('inviteCodeRateLimited', 'wrong inviteCode limit exceeded');

  const inviteCode = normalizeInviteCode(input);
  const invite = inviteCode && (await queryInviteByCode(firestore, inviteCode).get()).docs[0];
  if (!invite) throw createFailure('inviteCodeNotFound', 'inviteCode matches no group');
  await reservation.release();
  return { groupId: invite.id, inviteCode };
}

function fetchSharedGroup(firestore: Firestore, groupId: string): Promise<Group> {
  return firestore.runTransaction(
    (transaction) => readSharedGroup(firestore, transaction, groupId),
    { readOnly: true },
  );
}

/** Names the group of a code, so that an invite link can ask before it joins. */
export async function findInvitedGroup(
  caller: Caller,
  input: { inviteCode: string },
): Promise<DirectoryEntry> {
  const { firestore } = caller;
  const { groupId } = await resolveInviteCode(caller, input.inviteCode);
  return directoryEntrySchema.parse(await fetchSharedGroup(firestore, groupId));
}

/**
 * A user whom a leader removed gets a join request instead of a membership.
 *
 * The transaction appends to the group without reading it: simultaneous joins that each held a read
 * lock on the group would deadlock on the write. It reads the invite instead, which a join never
 * writes and which deletion, regeneration and removal all do.
 */
export async function joinByCode(
  caller: Caller,
  input: { inviteCode: string },
): Promise<JoinResult> {
  const { firestore, userId } = caller;
  const { groupId, inviteCode } = await resolveInviteCode(caller, input.inviteCode);

  const { memberIds } = await fetchSharedGroup(firestore, groupId);
  const isNearMemberLimit = memberIds.length >= LIMITS.groupMemberCount - MEMBER_LIMIT_MARGIN;

  return firestore.runTransaction(async (transaction) => {
    const [membership, inviteSnapshot] = await transaction.getAll(
      getDocumentRef(firestore, COLLECTIONS.memberships, createCompositeId(groupId, userId)),
      getInviteRef(firestore, groupId),
    );
    if (membership?.exists) return { groupId, joinStatus: 'alreadyMember' };
    const invite = parseSnapshot(inviteSnapshot, groupInviteSchema);
    if (invite?.inviteCode !== inviteCode) {
      throw createFailure('inviteCodeNotFound', 'inviteCode was revoked during the call');
    }
    if (isNearMemberLimit) {
      assertBelowMemberLimit(await readSharedGroup(firestore, transaction, groupId));
    }
    await assertBelowGroupLimit(firestore, transaction, userId);
    const request = await readJoinRequest(caller, transaction, groupId);

    if (invite.removedUserIds.includes(userId)) {
      writePendingRequest(transaction, request);
      return { groupId, joinStatus: 'requested' };
    }
    writeRequestCancellation(transaction, request);
    writeMembershipChange(
      firestore,
      transaction,
      { groupId, userId },
      { type: 'add', role: 'member', joinMethod: 'inviteCode' },
    );
    return { groupId, joinStatus: 'joined' };
  });
}
