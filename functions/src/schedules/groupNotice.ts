import { Timestamp } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { isBlank } from '@streamside/domain/fields';
import type { NoticeInput } from '@streamside/domain/schedules/scheduleCallables';

import { assertCallerUnsuspended, type Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';
import { deleteMatches } from '../core/queryBatches';
import { readGroupAsLeader } from '../groups/groupGuards';
import { notifyOfGroupChange } from '../notifications/notificationWrites';

/** Sending the present `body` again changes nothing, so a retry notifies nobody twice. */
export async function writeGroupNotice(
  caller: Caller,
  { groupId, body }: NoticeInput,
): Promise<void> {
  const { firestore, userId } = caller;
  const groupRef = getDocumentRef(firestore, COLLECTIONS.groups, groupId);
  const isRemoval = isBlank(body);
  if (!isRemoval) await assertCallerUnsuspended(caller);

  await firestore.runTransaction(async (transaction) => {
    const group = await readGroupAsLeader(caller, transaction, groupId);
    if (isRemoval) {
      transaction.update(groupRef, { notice: null });
    } else if (group.notice?.body !== body) {
      transaction.update(groupRef, {
        notice: { body, authorId: userId, postedAt: Timestamp.now() },
      });
      const recipientIds = group.memberIds.filter((memberId) => memberId !== userId);
      notifyOfGroupChange(firestore, transaction, { type: 'groupNotice', group, recipientIds });
    }
  });
  if (!isRemoval) return;
  await deleteMatches(
    firestore
      .collection(COLLECTIONS.notifications)
      .where('groupId', '==', groupId)
      .where('type', '==', 'groupNotice'),
  );
}
