import { Timestamp } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { isBlank } from '@streamside/domain/fields';
import type { NoticeInput } from '@streamside/domain/schedules/scheduleCallables';

import type { Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';
import { readGroupAsLeader } from '../groups/groupGuards';

export function writeGroupNotice(caller: Caller, { groupId, body }: NoticeInput): Promise<void> {
  const { firestore, userId } = caller;
  return firestore.runTransaction(async (transaction) => {
    const group = await readGroupAsLeader(caller, transaction, groupId);
    if (group.notice?.body === body) return;
    const notice = isBlank(body) ? null : { body, authorId: userId, postedAt: Timestamp.now() };
    transaction.update(getDocumentRef(firestore, COLLECTIONS.groups, groupId), { notice });
  });
}
