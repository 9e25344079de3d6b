import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';

import {
  getSeedGroupId,
  getSeedUserId,
  getTimestampMinutesAgo,
  MINUTES_PER_DAY,
  SEED_TIMEZONE,
  type Community,
  type SeedStep,
} from './community';
import { CHURCH_NAMES } from './members';
import { NOTICE_TEXT, READING_TEXTS, TODAY_QUESTION, TODAY_READING_INDEX } from './readingTexts';
import { createAccount } from '../../functions/src/accounts/createAccount';
import { writeMembershipChange } from '../../functions/src/groups/membershipWrites';
import { writeGroupNotice } from '../../functions/src/schedules/groupNotice';
import { writeGroupReadings } from '../../functions/src/schedules/groupReadings';
import { getMembershipRef } from '../../functions/src/schedules/sharingMarks';

const INACTIVE_MEMBER_NAMES = { en: 'Peter Han', ko: '한요한' };
const INACTIVE_DAY_COUNT = 9;

/** A member who has shared nothing since joining, for the leader's "Check in". */
async function seedInactiveMember(firestore: Firestore, community: Community): Promise<void> {
  const { locale } = community;
  const member = { groupId: getSeedGroupId(community, 'tuesday'), userId: `${community.id}-peter` };
  await createAccount({ firestore, userId: member.userId }, { locale, timezone: SEED_TIMEZONE });
  await firestore.runTransaction(async (transaction) => {
    writeMembershipChange(firestore, transaction, member, {
      type: 'add',
      role: 'member',
      joinMethod: 'joinRequest',
    });
    transaction.update(getMembershipRef(firestore, member), {
      joinedAt: getTimestampMinutesAgo(INACTIVE_DAY_COUNT * MINUTES_PER_DAY),
    });
    transaction.update(firestore.collection(COLLECTIONS.users).doc(member.userId), {
      displayName: INACTIVE_MEMBER_NAMES[locale],
      churchName: CHURCH_NAMES[locale],
    });
  });
}

/** Tuesday QT's schedule and notice. Its marks come from the posts' trigger. */
export const seedSchedules: SeedStep = async (firestore, community) => {
  const { locale } = community;
  const leader = { firestore, userId: getSeedUserId(community, 'hannah') };
  const groupId = getSeedGroupId(community, 'tuesday');
  const today = getLocalDate(Date.now(), SEED_TIMEZONE);
  const days = READING_TEXTS.map(([passageRef, title, koreanTitle], index) => ({
    date: addLocalDays(today, index - TODAY_READING_INDEX),
    passageRefs: [passageRef],
    title: locale === 'ko' ? koreanTitle : title,
    question: index === TODAY_READING_INDEX ? TODAY_QUESTION[locale] : '',
  }));
  await writeGroupReadings(leader, { groupId, passageLocale: locale, days });
  await writeGroupNotice(leader, { groupId, body: NOTICE_TEXT[locale] });
  await seedInactiveMember(firestore, community);
};
