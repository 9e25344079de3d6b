import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { idSchema, localDateSchema } from '@streamside/domain/fields';
import { getSharedGroupIds, isPersonalSpaceId } from '@streamside/domain/groups/group';
import { sharingSummarySchema, sharingWeekSchema } from '@streamside/domain/schedules/sharingMarks';

import type { MigrationStep } from './migrationStep';
import { getDocumentRef, parseSnapshot } from '../../functions/src/core/documents';
import {
  getFirstMarkableDate,
  getMembershipRef,
  getSharingWeekRef,
  isMarkableDate,
  refreshLastActiveTime,
  refreshMark,
} from '../../functions/src/schedules/sharingMarks';

/** The groups that `post` is shared with, that its author is in, and that have no mark for its day. */
async function listUnmarkedGroupIds(
  post: QueryDocumentSnapshot,
  firestore: Firestore,
): Promise<string[]> {
  const { authorId, status, localDate, targetGroupIds } = post.data();
  if (
    status !== 'published' ||
    !localDateSchema.safeParse(localDate).success ||
    !isMarkableDate(localDate)
  )
    return [];
  const groupIds: string[] = [];
  for (const groupId of getSharedGroupIds(
    targetGroupIds.filter((id: unknown) => idSchema.safeParse(id).success),
  )) {
    const [week, membership] = await firestore.getAll(
      getSharingWeekRef(firestore, groupId, localDate),
      getMembershipRef(firestore, { groupId, userId: authorId }),
    );
    const postId = parseSnapshot(week, sharingWeekSchema)?.postIds[authorId]?.[localDate];
    if (membership?.exists && postId === undefined) groupIds.push(groupId);
  }
  return groupIds;
}

const markStep: MigrationStep = {
  description: 'Mark the days on which members shared a post in recent weeks',
  queryDocuments: (firestore) =>
    firestore.collection(COLLECTIONS.posts).where('localDate', '>=', getFirstMarkableDate()),
  isPending: async (post, firestore) => (await listUnmarkedGroupIds(post, firestore)).length > 0,
  async migrateDocument(post, firestore) {
    for (const groupId of await listUnmarkedGroupIds(post, firestore)) {
      await refreshMark(
        firestore,
        { groupId, userId: post.get('authorId') },
        post.get('localDate'),
      );
    }
  },
};

const lastActiveStep: MigrationStep = {
  description: 'Record when each member last shared a post',
  queryDocuments: (firestore) => firestore.collection(COLLECTIONS.memberships),
  async isPending(membership, firestore) {
    const { groupId, userId } = membership.data();
    if (isPersonalSpaceId(groupId)) return false;
    const summary = await getDocumentRef(firestore, COLLECTIONS.sharingSummaries, groupId).get();
    return parseSnapshot(summary, sharingSummarySchema)?.lastActiveTimes[userId] === undefined;
  },
  migrateDocument: (membership, firestore) =>
    refreshLastActiveTime(firestore, {
      groupId: membership.get('groupId'),
      userId: membership.get('userId'),
    }),
};

export const SHARING_STEPS: MigrationStep[] = [markStep, lastActiveStep];
