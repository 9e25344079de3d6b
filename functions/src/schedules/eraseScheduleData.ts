import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';

import type { Caller } from '../core/callable';
import { deleteMatches, forEachMatch } from '../core/queryBatches';

/** Removes a closed account's own schedule, its marks in every group, and the notices that it wrote. */
export async function eraseScheduleData({ firestore, userId }: Caller): Promise<void> {
  await deleteMatches(
    firestore
      .collection(COLLECTIONS.readingMonths)
      .where('groupId', '==', getPersonalSpaceId(userId)),
  );
  await forEachMatch(
    firestore.collection(COLLECTIONS.sharingWeeks).where('userIds', 'array-contains', userId),
    ({ ref }) =>
      ref.update(
        new FieldPath('postIds', userId),
        FieldValue.delete(),
        'userIds',
        FieldValue.arrayRemove(userId),
      ),
  );
  const activeTimePath = new FieldPath('lastActiveTimes', userId);
  await forEachMatch(
    firestore.collection(COLLECTIONS.sharingSummaries).orderBy(activeTimePath),
    ({ ref }) => ref.update(activeTimePath, FieldValue.delete()),
  );
  await forEachMatch(
    firestore.collection(COLLECTIONS.groups).where('notice.authorId', '==', userId),
    ({ ref, updateTime }) => ref.update({ notice: null }, { lastUpdateTime: updateTime }),
  );
}
