import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import {
  getConversationPath,
  getGroupConversationId,
} from '@streamside/domain/conversations/conversation';

import {
  getSeedGroupId,
  getSeedUserId,
  getTimestampMinutesAgo,
  type Community,
  type SeedStep,
} from './community';
import { SEED_THREADS, type SeedThread } from './conversationTexts';
import { addPhoto } from './seedPhotos';
import { findOrCreateDirectConversation } from '../../functions/src/conversations/directConversations';
import { updateLastMessage } from '../../functions/src/conversations/lastMessage';

const PHOTO_SIZE = { width: 720, height: 510 };

async function openConversation(
  firestore: Firestore,
  community: Community,
  { audience }: SeedThread,
): Promise<string> {
  if ('group' in audience) return getGroupConversationId(getSeedGroupId(community, audience.group));
  const { conversationId } = await findOrCreateDirectConversation(
    { firestore, userId: getSeedUserId(community, 'hannah') },
    { userId: getSeedUserId(community, audience.partner) },
  );
  return conversationId;
}

async function seedThread(
  firestore: Firestore,
  community: Community,
  thread: SeedThread,
): Promise<void> {
  const conversationId = await openConversation(firestore, community, thread);
  const parentPath = getConversationPath(conversationId);
  const batch = firestore.batch();
  const sentTimes = thread.messages.map(({ minutesAgo }) => getTimestampMinutesAgo(minutesAgo));

  thread.messages.forEach(({ sender, text, replyToIndex }, index) => {
    const senderId = getSeedUserId(community, sender);
    const photo = text
      ? null
      : addPhoto({ firestore, batch }, { ownerId: senderId, parentPath }, 'dawn', PHOTO_SIZE);
    batch.set(firestore.doc(`${parentPath}/${COLLECTIONS.messages}/message-${index}`), {
      senderId,
      body: text?.[community.locale] ?? '',
      photo,
      sentAt: sentTimes[index],
      erasedAt: null,
      replyToId: replyToIndex === undefined ? null : `message-${replyToIndex}`,
    });
  });

  const userId = getSeedUserId(community, 'hannah');
  batch.set(
    firestore.collection(COLLECTIONS.readMarks).doc(createCompositeId(conversationId, userId)),
    { conversationId, userId, lastReadAt: sentTimes.at(-1 - thread.unreadCount) },
  );
  await batch.commit();
  // The trigger does this too, but only after the events of the earlier seed steps.
  await updateLastMessage(firestore, conversationId);
}

/** Hannah's conversations: two with unread messages, and a muted one. */
export const seedConversations: SeedStep = async (firestore, community) => {
  for (const thread of SEED_THREADS) await seedThread(firestore, community, thread);
  await firestore
    .collection(COLLECTIONS.userSettings)
    .doc(getSeedUserId(community, 'hannah'))
    .update({
      mutedConversationIds: [getGroupConversationId(getSeedGroupId(community, 'youngAdults'))],
    });
};
