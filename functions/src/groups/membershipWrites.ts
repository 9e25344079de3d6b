import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import {
  isPersonalSpaceId,
  type Group,
  type GroupInput,
  type Membership,
} from '@streamside/domain/groups/group';

import { getDocumentRef } from '../core/documents';

export type MembershipChange =
  | ({ type: 'add' } & Pick<Membership, 'role' | 'joinMethod'>)
  | { type: 'promote' }
  | { type: 'demote' }
  | { type: 'remove' };

/**
 * Keeps the membership, the group's id lists, the user's access list and the group's conversation
 * consistent within `transaction`. This module is the only writer of memberships.
 */
export function writeMembershipChange(
  firestore: Firestore,
  transaction: Transaction,
  { groupId, userId }: Pick<Membership, 'groupId' | 'userId'>,
  change: MembershipChange,
): void {
  const membershipId = createCompositeId(groupId, userId);
  const membershipRef = getDocumentRef(firestore, COLLECTIONS.memberships, membershipId);
  const groupRef = getDocumentRef(firestore, COLLECTIONS.groups, groupId);

  if (change.type === 'promote') {
    transaction.update(membershipRef, { role: 'leader' });
    transaction.update(groupRef, { leaderIds: FieldValue.arrayUnion(userId) });
    return;
  }

  if (change.type === 'demote') {
    transaction.update(membershipRef, { role: 'member' });
    transaction.update(groupRef, { leaderIds: FieldValue.arrayRemove(userId) });
    return;
  }

  if (change.type === 'add') {
    const { role, joinMethod } = change;
    const joinedAt = FieldValue.serverTimestamp();
    transaction.create(membershipRef, { groupId, userId, role, joinMethod, joinedAt });
  } else {
    transaction.delete(membershipRef);
  }

  const updateList = change.type === 'add' ? FieldValue.arrayUnion : FieldValue.arrayRemove;
  const isLeader = change.type === 'add' && change.role === 'leader';
  transaction.update(groupRef, {
    memberIds: updateList(userId),
    leaderIds: isLeader ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId),
  });
  transaction.update(getDocumentRef(firestore, COLLECTIONS.accessLists, userId), {
    groupIds: updateList(groupId),
  });
  if (isPersonalSpaceId(groupId)) return;

  const conversationId = getGroupConversationId(groupId);
  transaction.update(getDocumentRef(firestore, COLLECTIONS.conversations, conversationId), {
    memberIds: updateList(userId),
  });
  if (change.type === 'add') {
    // What the group wrote before the user joined, or while they were away, is not unread.
    transaction.set(
      getDocumentRef(firestore, COLLECTIONS.readMarks, createCompositeId(conversationId, userId)),
      { conversationId, userId, lastReadAt: FieldValue.serverTimestamp() },
    );
  }
}

/** Removes every member of a shared group, with one write to the group and one to its chat. */
export function writeAllMembershipsRemoval(
  firestore: Firestore,
  transaction: Transaction,
  { id: groupId, memberIds }: Group,
): void {
  for (const userId of memberIds) {
    transaction.delete(
      getDocumentRef(firestore, COLLECTIONS.memberships, createCompositeId(groupId, userId)),
    );
    transaction.update(getDocumentRef(firestore, COLLECTIONS.accessLists, userId), {
      groupIds: FieldValue.arrayRemove(groupId),
    });
  }
  transaction.update(getDocumentRef(firestore, COLLECTIONS.groups, groupId), {
    memberIds: [],
    leaderIds: [],
  });
  transaction.update(
    getDocumentRef(firestore, COLLECTIONS.conversations, getGroupConversationId(groupId)),
    { memberIds: [] },
  );
}

/** Creates a group led by its owner, with a conversation unless it is a personal space. */
export function writeNewGroup(
  firestore: Firestore,
  transaction: Transaction,
  { id: groupId, ...fields }: GroupInput & { id: string; ownerId: string },
): void {
  const isPersonal = isPersonalSpaceId(groupId);
  transaction.create(getDocumentRef(firestore, COLLECTIONS.groups, groupId), {
    ...fields,
    isPersonal,
    memberIds: [],
    leaderIds: [],
    createdAt: FieldValue.serverTimestamp(),
    deletedAt: null,
  });
  if (!isPersonal) {
    transaction.create(
      getDocumentRef(firestore, COLLECTIONS.conversations, getGroupConversationId(groupId)),
      {
        kind: 'group',
        groupId,
        memberIds: [],
        lastMessage: null,
        lastMessageAt: FieldValue.serverTimestamp(),
      },
    );
  }
  writeMembershipChange(
    firestore,
    transaction,
    { groupId, userId: fields.ownerId },
    { type: 'add', role: 'leader', joinMethod: 'creation' },
  );
}
