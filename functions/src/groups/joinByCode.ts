import { groupInviteSchema } from '@streamside/domain/groups/group';
import type { JoinResult } from '@streamside/domain/groups/groupCallables';
import {
  directoryEntrySchema,
  type DirectoryEntry,
} from '@streamside/domain/groups/groupDirectory';
import { normalizeInviteCode } from '@streamside/domain/groups/inviteCode';

import { assertBelowGroupLimit, assertBelowMemberLimit, readSharedGroup } from './groupGuards';
import { getInviteRef, queryInviteByCode } from './inviteCodes';
import { readJoinRequest, writePendingRequest, writeRequestCancellation } from './joinRequests';
import { writeMembershipChange } from './membershipWrites';
import type { Caller } from '../core/callable';
import { parseSnapshot } from '../core/documents';
import { createFailure } from '../core/failure';
import { reserveAttempt } from '../core/rateLimit';

const WRONG_CODE_RATE_LIMIT = { maxCount: 10, windowMs: 10 * 60_000 };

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

/** Names the group of a code, so that an invite link can ask before it joins. */
export async function findInvitedGroup(
  caller: Caller,
  input: { inviteCode: string },
): Promise<DirectoryEntry> {
  const { firestore } = caller;
  const { groupId } = await resolveInviteCode(caller, input.inviteCode);
  const group = await firestore.runTransaction(
    (transaction) => readSharedGroup(firestore, transaction, groupId),
    { readOnly: true },
  );
  return directoryEntrySchema.parse(group);
}

/** A user whom a leader removed gets a join request instead of a membership. */
export async function joinByCode(
  caller: Caller,
  input: { inviteCode: string },
): Promise<JoinResult> {
  const { firestore, userId } = caller;
  const { groupId, inviteCode } = await resolveInviteCode(caller, input.inviteCode);

  return firestore.runTransaction(async (transaction) => {
    const group = await readSharedGroup(firestore, transaction, groupId);
    if (group.memberIds.includes(userId)) return { groupId, joinStatus: 'alreadyMember' };
    const inviteSnapshot = await transaction.get(getInviteRef(firestore, groupId));
    const invite = parseSnapshot(inviteSnapshot, groupInviteSchema);
    if (invite?.inviteCode !== inviteCode) {
      throw createFailure('inviteCodeNotFound', 'inviteCode was regenerated during the call');
    }
    assertBelowMemberLimit(group);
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
