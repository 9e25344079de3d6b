import { FieldValue } from 'firebase-admin/firestore';

import { isLastLeader } from '@streamside/domain/groups/group';
import type { GroupTarget, MemberTarget } from '@streamside/domain/groups/groupCallables';

import { readGroupAsLeader, readSharedGroup } from './groupGuards';
import { getInviteRef } from './inviteCodes';
import { writeMembershipChange } from './membershipWrites';
import type { Caller } from '../core/callable';
import { createFailure } from '../core/failure';
import { notifyOfGroupChange } from '../notifications/notificationWrites';

// Each action reads and writes the group document in one transaction. Concurrent actions on a group
// therefore run in sequence, and cannot leave it without a leader.

/** Does nothing for a user who has already left. */
export function leaveSharedGroup(
  { firestore, userId }: Caller,
  { groupId }: GroupTarget,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const group = await readSharedGroup(firestore, transaction, groupId);
    if (!group.memberIds.includes(userId)) return;
    if (isLastLeader(group, userId)) {
      throw createFailure('lastLeader', `userId (${userId}) is the group's only leader`);
    }
    writeMembershipChange(firestore, transaction, { groupId, userId }, { type: 'remove' });
  });
}

/** Does nothing for a user who is not a member. */
export function removeGroupMember(caller: Caller, target: MemberTarget): Promise<void> {
  const { firestore } = caller;
  return firestore.runTransaction(async (transaction) => {
    const group = await readGroupAsLeader(caller, transaction, target.groupId);
    if (target.userId === caller.userId) {
      throw createFailure('notAllowed', `userId (${target.userId}) is the caller; use leaveGroup`);
    }
    if (!group.memberIds.includes(target.userId)) return;
    writeMembershipChange(firestore, transaction, target, { type: 'remove' });
    transaction.update(getInviteRef(firestore, target.groupId), {
      removedUserIds: FieldValue.arrayUnion(target.userId),
    });
    notifyOfGroupChange(firestore, transaction, {
      type: 'memberRemoved',
      group,
      recipientIds: [target.userId],
    });
  });
}

export function promoteGroupMember(caller: Caller, target: MemberTarget): Promise<void> {
  const { firestore } = caller;
  return firestore.runTransaction(async (transaction) => {
    const group = await readGroupAsLeader(caller, transaction, target.groupId);
    if (!group.memberIds.includes(target.userId)) {
      throw createFailure('userUnavailable', `userId (${target.userId}) is not a member`);
    }
    if (group.leaderIds.includes(target.userId)) return;
    writeMembershipChange(firestore, transaction, target, { type: 'promote' });
    notifyOfGroupChange(firestore, transaction, {
      type: 'promoted',
      group,
      recipientIds: [target.userId],
    });
  });
}

/** Does nothing for a user who is not a leader. */
export function demoteGroupLeader(caller: Caller, target: MemberTarget): Promise<void> {
  const { firestore } = caller;
  const isSelf = target.userId === caller.userId;
  return firestore.runTransaction(async (transaction) => {
    // A retry after stepping down must succeed, although the caller no longer leads the group.
    const group = await (isSelf
      ? readSharedGroup(firestore, transaction, target.groupId)
      : readGroupAsLeader(caller, transaction, target.groupId));
    if (!group.leaderIds.includes(target.userId)) return;
    if (isLastLeader(group, target.userId)) {
      throw createFailure('lastLeader', `userId (${target.userId}) is the group's only leader`);
    }
    writeMembershipChange(firestore, transaction, target, { type: 'demote' });
    const recipientIds = isSelf ? [] : [target.userId];
    notifyOfGroupChange(firestore, transaction, { type: 'demoted', group, recipientIds });
  });
}
