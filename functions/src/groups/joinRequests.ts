import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import type {
  GroupTarget,
  JoinRequestDecision,
  NewJoinRequest,
} from '@streamside/domain/groups/groupCallables';

import {
  assertBelowGroupLimit,
  assertBelowMemberLimit,
  assertNotPersonalSpace,
  readGroupAsLeader,
  readSharedGroup,
} from './groupGuards';
import { getInviteRef } from './inviteCodes';
import { writeMembershipChange } from './membershipWrites';
import type { Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';
import { createFailure } from '../core/failure';
import { reserveAttempt } from '../core/rateLimit';
import { notifyOfGroupChange } from '../notifications/notificationWrites';

// Each request notifies the group's leaders.
const REQUEST_RATE_LIMIT = { maxCount: 20, windowMs: 60 * 60_000 };

const DECLINE_COOLDOWN_MS = 24 * 60 * 60_000;

/** The one request that a user can have for a group, stored or not. */
interface JoinRequestState {
  ref: DocumentReference;
  groupId: string;
  userId: string;
  isPending: boolean;
  /** When a leader last rejected the user; null if none did. */
  rejectedAt: number | null;
}

export async function readJoinRequest(
  { firestore, userId }: Caller,
  transaction: Transaction,
  groupId: string,
): Promise<JoinRequestState> {
  const requestId = createCompositeId(groupId, userId);
  const ref = getDocumentRef(firestore, COLLECTIONS.joinRequests, requestId);
  const snapshot = await transaction.get(ref);
  const isPending = snapshot.get('status') === 'pending';
  const rejectedAt = snapshot.get('rejectedAt')?.toMillis() ?? null;
  return { ref, groupId, userId, isPending, rejectedAt };
}

export function writePendingRequest(
  transaction: Transaction,
  { ref, groupId, userId, isPending, rejectedAt }: JoinRequestState,
  introduction = '',
): void {
  if (isPending) return;
  if (rejectedAt !== null && Date.now() - rejectedAt < DECLINE_COOLDOWN_MS) {
    throw createFailure('joinRequestDeclined', `rejectedAt (${rejectedAt}) is within the cooldown`);
  }
  transaction.set(ref, {
    groupId,
    userId,
    introduction,
    status: 'pending',
    createdAt: FieldValue.serverTimestamp(),
    decidedBy: null,
  });
}

export function writeRequestCancellation(
  transaction: Transaction,
  request: JoinRequestState,
): void {
  if (request.isPending) transaction.update(request.ref, { status: 'cancelled', introduction: '' });
}

/** Does nothing for a member, or while the caller's request is pending. */
export async function submitRequest(
  caller: Caller,
  { groupId, introduction }: NewJoinRequest,
): Promise<void> {
  const { firestore, userId } = caller;
  const reservation = await reserveAttempt(firestore, [
    { key: `joinRequest:${userId}`, ...REQUEST_RATE_LIMIT },
  ]);
  if (!reservation) throw createFailure('rateLimited', 'join request limit exceeded');

  await firestore.runTransaction(async (transaction) => {
    const group = await readSharedGroup(firestore, transaction, groupId);
    if (group.memberIds.includes(userId)) return;
    if (!group.isListed) throw createFailure('groupNotFound', `groupId (${groupId}) is not listed`);
    assertBelowMemberLimit(group);
    await assertBelowGroupLimit(firestore, transaction, userId);
    const request = await readJoinRequest(caller, transaction, groupId);
    writePendingRequest(transaction, request, introduction);
  });
}

export async function cancelRequest(caller: Caller, { groupId }: GroupTarget): Promise<void> {
  assertNotPersonalSpace(groupId);
  await caller.firestore.runTransaction(async (transaction) =>
    writeRequestCancellation(transaction, await readJoinRequest(caller, transaction, groupId)),
  );
}

export function decideRequest(
  caller: Caller,
  { groupId, userId, decision }: JoinRequestDecision,
): Promise<void> {
  const { firestore } = caller;
  return firestore.runTransaction(async (transaction) => {
    const group = await readGroupAsLeader(caller, transaction, groupId);
    const request = await readJoinRequest({ firestore, userId }, transaction, groupId);
    if (!request.isPending) {
      throw createFailure('joinRequestNotFound', `userId (${userId}) has no pending request`);
    }
    if (decision === 'approved') {
      assertBelowMemberLimit(group);
      await assertBelowGroupLimit(firestore, transaction, userId, 'requester');
      writeMembershipChange(
        firestore,
        transaction,
        { groupId, userId },
        { type: 'add', role: 'member', joinMethod: 'joinRequest' },
      );
      transaction.update(getInviteRef(firestore, groupId), {
        removedUserIds: FieldValue.arrayRemove(userId),
      });
    } else {
      notifyOfGroupChange(firestore, transaction, {
        type: 'joinDeclined',
        group,
        recipientIds: [userId],
      });
    }
    transaction.update(request.ref, {
      status: decision,
      decidedBy: caller.userId,
      introduction: '',
      rejectedAt: decision === 'rejected' ? FieldValue.serverTimestamp() : null,
    });
  });
}
