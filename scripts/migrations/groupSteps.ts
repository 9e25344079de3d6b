import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import { isPersonalSpaceId } from '@streamside/domain/groups/group';

import type { MigrationStep } from './migrationStep';

function getReadMarkRef(
  membership: QueryDocumentSnapshot,
  firestore: Firestore,
): DocumentReference {
  const conversationId = getGroupConversationId(membership.get('groupId'));
  return firestore
    .collection(COLLECTIONS.readMarks)
    .doc(createCompositeId(conversationId, membership.get('userId')));
}

function isBeforeJoin(readMark: DocumentSnapshot, membership: QueryDocumentSnapshot): boolean {
  return (readMark.get('lastReadAt')?.toMillis() ?? 0) < membership.get('joinedAt').toMillis();
}

/** Format version 1 wrote no read mark when a user joined a group. */
const readMarkStep: MigrationStep = {
  description: 'Start the read mark of each group chat at the time of joining',
  queryDocuments: (firestore) => firestore.collection(COLLECTIONS.memberships),
  isPending: async (membership, firestore) =>
    !isPersonalSpaceId(membership.get('groupId')) &&
    isBeforeJoin(await getReadMarkRef(membership, firestore).get(), membership),
  migrateDocument: (membership, firestore) =>
    firestore.runTransaction(async (transaction) => {
      const readMark = await transaction.get(getReadMarkRef(membership, firestore));
      if (!isBeforeJoin(readMark, membership)) return;
      const { groupId, userId, joinedAt } = membership.data();
      const conversationId = getGroupConversationId(groupId);
      transaction.set(readMark.ref, { conversationId, userId, lastReadAt: joinedAt });
    }),
};

/** A search selects by `isListed`, and so skips an entry without the field. */
const directoryStep: MigrationStep = {
  description: 'Mark each directory entry as listed',
  queryDocuments: (firestore) =>
    firestore.collection(COLLECTIONS.groupDirectory).select('isListed'),
  isPending: (entry) => entry.get('isListed') === undefined,
  migrateDocument: (entry) =>
    entry.ref.update({ isListed: true }, { lastUpdateTime: entry.updateTime }),
};

export const GROUP_STEPS: MigrationStep[] = [readMarkStep, directoryStep];
