import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { EMPTY_READ_STATE, getReadKey, mergeReadStates } from '@streamside/domain/posts/readState';

import {
  getSeedGroupId,
  getSeedUserId,
  getTimestampMinutesAgo,
  MINUTES_PER_DAY,
  type SeedStep,
} from './community';
import { MEMBER_KEYS, SEED_GROUPS, type GroupKey } from './members';

const MEMBERSHIP_AGE_DAYS = 400;

/** Every member joined long ago and has read up to yesterday, which leaves today's posts new. */
export const seedReadStates: SeedStep = async (firestore, community) => {
  const batch = firestore.batch();
  const groupIds: string[] = [];
  for (const [groupKey, { members }] of Object.entries(SEED_GROUPS)) {
    const groupId = getSeedGroupId(community, groupKey as GroupKey);
    groupIds.push(groupId);
    members.forEach((member, index) => {
      const membershipId = createCompositeId(groupId, getSeedUserId(community, member));
      const joinedAt = getTimestampMinutesAgo((MEMBERSHIP_AGE_DAYS - index) * MINUTES_PER_DAY);
      batch.update(firestore.collection(COLLECTIONS.memberships).doc(membershipId), { joinedAt });
    });
  }

  const { docs } = await firestore
    .collection(COLLECTIONS.posts)
    .where('targetGroupIds', 'array-contains-any', groupIds)
    .where('publishedAt', '<', getTimestampMinutesAgo(MINUTES_PER_DAY))
    .get();
  const readKeys = docs.map((post) =>
    getReadKey({ id: post.id, publishedAt: post.get('publishedAt').toMillis() }),
  );
  const readState = mergeReadStates(EMPTY_READ_STATE, { readKeys, prayedKeys: [] });
  for (const member of MEMBER_KEYS) {
    batch.set(
      firestore.collection(COLLECTIONS.readStates).doc(getSeedUserId(community, member)),
      readState,
    );
  }
  await batch.commit();
};
