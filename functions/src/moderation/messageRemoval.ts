import { FieldValue } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import { messageSchema } from '@streamside/domain/conversations/message';

import { writeReportClosures } from './groupReports';
import type { Caller } from '../core/callable';
import { getDocumentRef, parseSnapshot } from '../core/documents';
import { readGroupAsLeader } from '../groups/groupGuards';
import { notifyOfGroupChange } from '../notifications/notificationWrites';

/** Also resolves the group's report on the message. A repeated call succeeds. */
export async function eraseGroupMessage(
  caller: Caller,
  { groupId, messageId }: { groupId: string; messageId: string },
): Promise<void> {
  const { firestore } = caller;
  const conversationId = getGroupConversationId(groupId);
  const messageRef = getDocumentRef(firestore, COLLECTIONS.conversations, conversationId)
    .collection(COLLECTIONS.messages)
    .doc(messageId);
  const reports = await firestore
    .collection(COLLECTIONS.reports)
    .where('groupId', '==', groupId)
    .where('target.messageId', '==', messageId)
    .get();

  await firestore.runTransaction(async (transaction) => {
    const group = await readGroupAsLeader(caller, transaction, groupId);
    const message = parseSnapshot(await transaction.get(messageRef), messageSchema);

    writeReportClosures(transaction, reports.docs, caller.userId);
    if (message?.erasedAt !== null) return;
    transaction.update(messageRef, {
      body: '',
      photo: null,
      erasedAt: FieldValue.serverTimestamp(),
      isRemoved: true,
    });
    const recipientIds = group.memberIds.filter(
      (memberId) => memberId === message.senderId && memberId !== caller.userId,
    );
    notifyOfGroupChange(firestore, transaction, { type: 'messageRemoved', group, recipientIds });
  });
}
