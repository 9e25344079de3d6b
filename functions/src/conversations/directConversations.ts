import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { getDirectConversationId } from '@streamside/domain/conversations/conversation';
import { accessListSchema } from '@streamside/domain/groups/group';

import type { Caller } from '../core/callable';
import { getDocumentRef, parseSnapshot } from '../core/documents';
import { createFailure } from '../core/failure';

async function readGroupIds(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const ref = getDocumentRef(firestore, COLLECTIONS.accessLists, userId);
  const accessList = parseSnapshot(await transaction.get(ref), accessListSchema);
  if (!accessList) throw createFailure('userUnavailable', `userId (${userId}) has no account`);
  return accessList.groupIds;
}

async function assertNeitherBlocks(
  { firestore, userId }: Caller,
  transaction: Transaction,
  partnerId: string,
): Promise<void> {
  const blocks = await transaction.getAll(
    getDocumentRef(firestore, COLLECTIONS.blocks, createCompositeId(userId, partnerId)),
    getDocumentRef(firestore, COLLECTIONS.blocks, createCompositeId(partnerId, userId)),
  );
  // The same failure as for a deleted account, so that it does not reveal a block.
  if (blocks.some((block) => block.exists)) {
    throw createFailure('userUnavailable', `userId (${partnerId}) has no account`);
  }
}

/** Only starting a conversation needs a shared group; an existing one outlasts that group. */
export function findOrCreateDirectConversation(
  caller: Caller,
  { userId: partnerId }: { userId: string },
): Promise<{ conversationId: string }> {
  const { firestore, userId } = caller;
  if (partnerId === userId) {
    throw createFailure('invalidInput', `userId (${partnerId}) is the caller`);
  }
  const conversationId = getDirectConversationId(userId, partnerId);
  const conversationRef = getDocumentRef(firestore, COLLECTIONS.conversations, conversationId);

  return firestore.runTransaction(async (transaction) => {
    const conversation = await transaction.get(conversationRef);
    const groupIds = await readGroupIds(firestore, transaction, userId);
    const partnerGroupIds = await readGroupIds(firestore, transaction, partnerId);
    await assertNeitherBlocks(caller, transaction, partnerId);
    if (conversation.exists) return { conversationId };

    if (!groupIds.some((groupId) => partnerGroupIds.includes(groupId))) {
      throw createFailure('noSharedGroup', `userId (${partnerId}) shares no group with the caller`);
    }
    transaction.create(conversationRef, {
      kind: 'dm',
      groupId: null,
      memberIds: [userId, partnerId].sort(),
      lastMessage: null,
      lastMessageAt: FieldValue.serverTimestamp(),
    });
    return { conversationId };
  });
}
