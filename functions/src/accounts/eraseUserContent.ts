import { FieldValue } from 'firebase-admin/firestore';

import { COLLECTIONS, type CollectionName } from '@streamside/domain/collections';

import type { Caller } from '../core/callable';
import { updateIfExists } from '../core/documents';
import { deleteMatches, forEachMatch } from '../core/queryBatches';
import { eraseItemKeys } from '../moderation/eraseItemKeys';
import { eraseScheduleData } from '../schedules/eraseScheduleData';

/** Documents that are deleted when the field holds the user's id. */
const USER_ID_FIELDS: [CollectionName, fieldPath: string][] = [
  [COLLECTIONS.attendance, 'userId'],
  [COLLECTIONS.blocks, 'blockedId'],
  [COLLECTIONS.blocks, 'blockerId'],
  [COLLECTIONS.dailyUsage, 'userId'],
  [COLLECTIONS.emailIdentities, 'userId'],
  [COLLECTIONS.follows, 'followeeId'],
  [COLLECTIONS.follows, 'followerId'],
  [COLLECTIONS.highlights, 'ownerId'],
  [COLLECTIONS.joinRequests, 'userId'],
  [COLLECTIONS.notifications, 'actorId'],
  [COLLECTIONS.notifications, 'recipientId'],
  [COLLECTIONS.readMarks, 'userId'],
  [COLLECTIONS.reportSubmissions, 'reporterId'],
  [COLLECTIONS.reportSubmissions, 'target.userId'],
  [COLLECTIONS.reports, 'target.userId'],
  [COLLECTIONS.sermonNotes, 'ownerId'],
];

// The erased documents stay, so that other people's replies and chats keep their context.
async function eraseCommentsAndMessages({ firestore, userId }: Caller): Promise<void> {
  const now = FieldValue.serverTimestamp();
  await forEachMatch(
    firestore.collectionGroup(COLLECTIONS.comments).where('authorId', '==', userId),
    async (comment) => {
      if (comment.get('deletedAt') !== null) return;
      await updateIfExists(comment, { body: '', deletedAt: now });
    },
  );
  await forEachMatch(
    firestore.collectionGroup(COLLECTIONS.comments).where('addresseeId', '==', userId),
    (reply) => updateIfExists(reply, { addresseeId: FieldValue.delete() }),
  );
  await forEachMatch(
    firestore.collectionGroup(COLLECTIONS.messages).where('senderId', '==', userId),
    async (message) => {
      if (message.get('erasedAt') !== null) return;
      await updateIfExists(message, { body: '', photo: null, erasedAt: now });
    },
  );
}

/** The rules refuse new messages to a conversation with one member; with none, it is deleted. */
function leaveDirectConversations({ firestore, userId }: Caller): Promise<void> {
  return forEachMatch(
    firestore.collection(COLLECTIONS.conversations).where('memberIds', 'array-contains', userId),
    (conversation) =>
      conversation.get('memberIds').length === 1
        ? firestore.recursiveDelete(conversation.ref)
        : updateIfExists(conversation, { memberIds: FieldValue.arrayRemove(userId) }),
  );
}

/**
 * Removes what a closed account wrote. It can be interrupted at any point and run again. Counts and
 * conversation previews follow from the triggers of the changed documents.
 */
export async function eraseUserContent(caller: Caller): Promise<void> {
  const { firestore, userId } = caller;
  await forEachMatch(
    firestore.collection(COLLECTIONS.posts).where('authorId', '==', userId).select(),
    ({ ref }) => firestore.recursiveDelete(ref),
  );
  await eraseCommentsAndMessages(caller);
  await leaveDirectConversations(caller);
  await eraseScheduleData(caller);
  await deleteMatches(firestore.collectionGroup(COLLECTIONS.photos).where('ownerId', '==', userId));
  await deleteMatches(
    firestore.collectionGroup(COLLECTIONS.reactions).where('userId', '==', userId),
  );
  for (const [collectionName, fieldPath] of USER_ID_FIELDS) {
    await deleteMatches(firestore.collection(collectionName).where(fieldPath, '==', userId));
  }
  await forEachMatch(
    firestore
      .collection(COLLECTIONS.groupInvites)
      .where('removedUserIds', 'array-contains', userId),
    (invite) => updateIfExists(invite, { removedUserIds: FieldValue.arrayRemove(userId) }),
  );
  await eraseItemKeys(caller);
}
