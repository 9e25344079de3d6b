import type { z } from 'zod';

import type { joinGroupByCodeContract } from '@streamside/domain/groups/groupCallables';
import { normalizeInviteCode } from '@streamside/domain/groups/inviteCode';

import { assertBelowGroupLimit, assertBelowMemberLimit, readSharedGroup } from './groupGuards';
import { queryInviteByCode } from './inviteCodes';
import { writeMembershipChange } from './membershipWrites';
import type { Caller } from '../core/callable';
import { createFailure } from '../core/failure';
import { reserveAttempt } from '../core/rateLimit';

type JoinResult = z.infer<typeof joinGroupByCodeContract.outputSchema>;

export async function joinByCode(
  { firestore, userId }: Caller,
  input: { inviteCode: string },
): Promise<JoinResult> {
  const reservation = await reserveAttempt(firestore, [
    { key: `inviteCode:${userId}`, maxCount: 10, windowMs: 10 * 60_000 },
  ]);
  if (!reservation) throw createFailure('inviteCodeRateLimited', 'wrong inviteCode limit exceeded');

  const inviteCode = normalizeInviteCode(input.inviteCode);
  const invite = inviteCode && (await queryInviteByCode(firestore, inviteCode).get()).docs[0];
  if (!invite) throw createFailure('inviteCodeNotFound', 'inviteCode matches no group');
  await reservation.release();

  const groupId = invite.id;
  return firestore.runTransaction(async (transaction) => {
    const group = await readSharedGroup(firestore, transaction, groupId);
    if (group.memberIds.includes(userId)) return { groupId, joinStatus: 'alreadyMember' };
    assertBelowMemberLimit(group);
    await assertBelowGroupLimit(firestore, transaction, userId);
    writeMembershipChange(
      firestore,
      transaction,
      { groupId, userId },
      { type: 'add', role: 'member', joinMethod: 'inviteCode' },
    );
    return { groupId, joinStatus: 'joined' };
  });
}
