import { COLLECTIONS } from '@streamside/domain/collections';

import {
  getSeedGroupId,
  getSeedUserId,
  getTimestampMinutesAgo,
  MINUTES_PER_DAY,
  SEED_TIMEZONE,
  type SeedStep,
} from './community';
import {
  CHURCH_NAMES,
  getSeedEmail,
  MEMBER_KEYS,
  MEMBER_NAMES,
  SEED_GROUPS,
  type GroupKey,
} from './members';
import { createAccount } from '../../functions/src/accounts/createAccount';
import { getEmailIdentityRef } from '../../functions/src/accounts/emailIdentities';
import { createSharedGroup } from '../../functions/src/groups/createGroup';
import { writeMembershipChange } from '../../functions/src/groups/membershipWrites';

const ACCOUNT_AGE_DAYS = 400;

export const seedAccounts: SeedStep = async (firestore, community) => {
  const { locale, textSize } = community;
  const createdAt = getTimestampMinutesAgo(ACCOUNT_AGE_DAYS * MINUTES_PER_DAY);
  for (const member of MEMBER_KEYS) {
    const userId = getSeedUserId(community, member);
    const email = getSeedEmail(member, community.id);
    await createAccount({ firestore, userId }, { locale, timezone: SEED_TIMEZONE });
    await firestore
      .batch()
      .update(firestore.collection(COLLECTIONS.users).doc(userId), {
        displayName: MEMBER_NAMES[member][locale],
        churchName: CHURCH_NAMES[locale],
        createdAt,
      })
      .update(firestore.collection(COLLECTIONS.userSettings).doc(userId), {
        textSize,
        guidelinesAcceptedAt: createdAt,
        faithRecordsConsentedAt: createdAt,
        lastTargetGroupIds: [getSeedGroupId(community, 'tuesday')],
      })
      .update(firestore.collection(COLLECTIONS.notificationPrefs).doc(userId), {
        hasSeenReminderOffer: true,
      })
      .set(getEmailIdentityRef(firestore, email), { userId, email, createdAt })
      .commit();
  }
};

export const seedGroups: SeedStep = async (firestore, community) => {
  const { locale } = community;
  for (const [groupKey, { name, description, members }] of Object.entries(SEED_GROUPS)) {
    const groupId = getSeedGroupId(community, groupKey as GroupKey);
    const [leader, ...otherMembers] = members;
    await createSharedGroup(
      { firestore, userId: getSeedUserId(community, leader) },
      { name: name[locale], description: description[locale], churchName: CHURCH_NAMES[locale] },
      groupId,
    );
    for (const member of otherMembers) {
      await firestore.runTransaction(async (transaction) =>
        writeMembershipChange(
          firestore,
          transaction,
          { groupId, userId: getSeedUserId(community, member) },
          { type: 'add', role: 'member', joinMethod: 'joinRequest' },
        ),
      );
    }
  }
};
