import { randomUUID } from 'node:crypto';

import { getUtcDayEndMs } from '@streamside/domain/moderation/restriction';

import { test } from './support/appFixture';
import { MEMBER_NAMES, SEED_GROUPS } from '../../dev/seed/members';
import { createSeedPost } from '../../dev/seed/seedPosts';
import { REPORTED_COMMENT_BODY } from '../../dev/seed/seedReports';
import { writeNewGroup } from '../../functions/src/groups/membershipWrites';
import { createPostContent } from '../support/fixtures';

const SUSPENSION_REASONS = {
  en: 'Repeated advertising in a group',
  ko: '그룹에 광고를 반복해서 올렸어요',
};

test('daily limit and suspension @main', async ({ app }) => {
  const { t, community, firestore } = app;
  const userId = await app.createUser();
  const accessListRef = firestore.doc(`accessLists/${userId}`);
  await accessListRef.update({ limitEndsAt: new Date(getUtcDayEndMs(Date.now())) });
  await app.open(userId);
  await app.waitForText(t('restrictions.dailyLimit.title'));
  await app.capture('daily-limit');

  await accessListRef.update({ suspensionReason: SUSPENSION_REASONS[community.locale] });
  await app.waitForText(t('restrictions.suspension.banner'));
  await app.capture('suspension');

  await app.pressButton(t('restrictions.suspension.details'));
  await app.capture('suspension-details');
});

test('a report that hides an edited post @main', async ({ app }) => {
  const { t, community, firestore } = app;
  const { locale } = community;
  const [leaderId, authorId] = await Promise.all([app.createUser(), app.createUser()]);
  await firestore.doc(`users/${authorId}`).update({ displayName: MEMBER_NAMES.sujin[locale] });
  const groupId = randomUUID();
  const details = { name: SEED_GROUPS.tuesday.name[locale], churchName: '', description: '' };
  await firestore.runTransaction(async (transaction) =>
    writeNewGroup(firestore, transaction, { ...details, id: groupId, ownerId: leaderId }),
  );
  const content = createPostContent(authorId, { targetGroupIds: [groupId] });
  const post = await firestore.collection('posts').add(createSeedPost(authorId, content, 5));
  await firestore.collection('reports').add({
    groupId,
    target: { type: 'post', userId: authorId, postId: post.id },
    reasons: ['spam'],
    content: { text: REPORTED_COMMENT_BODY[locale], photoCount: 0 },
    reporterCount: 3,
    reportedAt: new Date(),
  });

  await app.open(leaderId);
  await app.pressTab(new RegExp(`^${t('common.tabs.Groups')}`));
  await app.pressButton(new RegExp(details.name));
  await app.pressTab(new RegExp(`^${t('groups.tabs.admin')}`));
  await app.pressButton(new RegExp(t('moderation.reports.title')));
  await app.waitForText(t('restrictions.editedSinceReport'));
  await app.capture('group-reports-hidden');
});
