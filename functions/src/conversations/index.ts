import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { openDirectConversationContract } from '@streamside/domain/conversations/conversationCallables';
import { messageSchema } from '@streamside/domain/conversations/message';

import { findOrCreateDirectConversation } from './directConversations';
import { updateLastMessage } from './lastMessage';
import { deleteMessagePhoto } from './messagePhoto';
import { createCallable } from '../core/callable';
import { parseSnapshot } from '../core/documents';
import { recordCreation } from '../moderation/dailyUsage';

export const openDirectConversation = createCallable(
  openDirectConversationContract,
  findOrCreateDirectConversation,
  { requirement: 'unsuspended' },
);

export const onMessageWritten = onDocumentWritten(
  {
    document: `${COLLECTIONS.conversations}/{conversationId}/${COLLECTIONS.messages}/{messageId}`,
    retry: true,
  },
  async ({ data, params }) => {
    if (!data?.after.exists) return;
    const firestore = getFirestore();
    const previousMessage = parseSnapshot(data.before, messageSchema);
    if (previousMessage && data.after.get('photo') === null) {
      await deleteMessagePhoto(firestore, previousMessage);
    }
    const createdMessage = data.before.exists ? undefined : data.after;
    await updateLastMessage(
      firestore,
      params.conversationId,
      data.after.get('erasedAt'),
      createdMessage,
    );
    await recordCreation(data, 'senderId', 'commentsAndMessages');
  },
);
