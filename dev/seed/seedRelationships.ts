import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';

import {
  getSeedGroupId,
  getSeedUserId,
  getTimestampMinutesAgo,
  MINUTES_PER_DAY,
  type SeedStep,
} from './community';
import { MEMBER_KEYS, type GroupKey, type MemberKey } from './members';

const INTRODUCTIONS = {
  en: 'Grace invited me after last Sunday’s service.',
  ko: '지난 주일에 은혜 자매님이 소개해 주셨어요.',
};

const FOLLOWEES: Record<MemberKey, MemberKey[]> = {
  hannah: ['grace', 'daniel', 'esther'],
  grace: ['hannah', 'sujin'],
  daniel: ['hannah', 'grace', 'joseph'],
  sujin: ['hannah', 'grace', 'esther'],
  minjun: [],
  joseph: ['hannah', 'daniel'],
  esther: ['sujin'],
};

const PENDING_REQUESTS: { member: MemberKey; group: GroupKey; minutesAgo: number }[] = [
  { member: 'joseph', group: 'tuesday', minutesAgo: 130 },
  { member: 'esther', group: 'tuesday', minutesAgo: MINUTES_PER_DAY },
  { member: 'hannah', group: 'dawnPrayer', minutesAgo: MINUTES_PER_DAY },
];

const FOLLOW_AGE_DAYS = 40;

export const seedRelationships: SeedStep = async (firestore, community) => {
  const batch = firestore.batch();
  for (const follower of MEMBER_KEYS) {
    for (const followee of FOLLOWEES[follower]) {
      const followerId = getSeedUserId(community, follower);
      const followeeId = getSeedUserId(community, followee);
      const followId = createCompositeId(followerId, followeeId);
      batch.set(firestore.collection(COLLECTIONS.follows).doc(followId), {
        followerId,
        followeeId,
        createdAt: getTimestampMinutesAgo(FOLLOW_AGE_DAYS * MINUTES_PER_DAY),
      });
    }
  }
  for (const { member, group, minutesAgo } of PENDING_REQUESTS) {
    const groupId = getSeedGroupId(community, group);
    const userId = getSeedUserId(community, member);
    const requestId = createCompositeId(groupId, userId);
    batch.set(firestore.collection(COLLECTIONS.joinRequests).doc(requestId), {
      groupId,
      userId,
      introduction: member === 'esther' ? INTRODUCTIONS[community.locale] : '',
      status: 'pending',
      createdAt: getTimestampMinutesAgo(minutesAgo),
      decidedBy: null,
    });
  }
  await batch.commit();
};
