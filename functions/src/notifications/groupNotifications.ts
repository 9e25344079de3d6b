import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { groupSchema, type JoinRequest, type Membership } from '@streamside/domain/groups/group';

import { fanOutActivity } from './fanOut';
import { getDocumentRef, parseSnapshot } from '../core/documents';

async function readLeaderIds(firestore: Firestore, groupId: string): Promise<string[]> {
  const snapshot = await getDocumentRef(firestore, COLLECTIONS.groups, groupId).get();
  return parseSnapshot(snapshot, groupSchema)?.leaderIds ?? [];
}

/** Leaders see the request while it is pending; the requester is told of an approval. */
export async function notifyOfJoinRequest(
  firestore: Firestore,
  { id, groupId, userId, status, createdAt, decidedBy }: JoinRequest,
  changedAt: number,
): Promise<void> {
  const requestRef = getDocumentRef(firestore, COLLECTIONS.joinRequests, id);
  const isPending = async (transaction: Transaction): Promise<boolean> =>
    (await transaction.get(requestRef)).get('status') === 'pending';

  await fanOutActivity(firestore, {
    type: 'joinRequest',
    groupId,
    actorId: userId,
    createdAt,
    recipientIds: await readLeaderIds(firestore, groupId),
    isActive: isPending,
  });
  if (status !== 'approved' || decidedBy === null) return;
  await fanOutActivity(firestore, {
    type: 'joinApproved',
    groupId,
    actorId: decidedBy,
    createdAt: changedAt,
    recipientIds: [userId],
  });
}

/** Only for an invite code: after a request, a leader has just approved the member. */
export async function notifyOfNewMember(
  firestore: Firestore,
  { groupId, userId, joinMethod, joinedAt }: Membership,
): Promise<void> {
  if (joinMethod !== 'inviteCode') return;
  await fanOutActivity(firestore, {
    type: 'memberJoined',
    groupId,
    actorId: userId,
    createdAt: joinedAt,
    recipientIds: await readLeaderIds(firestore, groupId),
  });
}
