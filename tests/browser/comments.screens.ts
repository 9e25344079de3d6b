import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createEmptyContent } from '@streamside/domain/posts/postContent';

import { test, type AppDriver } from './support/appFixture';
import { getSeedUserId, getTimestampMinutesAgo, MINUTES_PER_DAY } from '../../dev/seed/community';
import { LIFE_TEXTS } from '../../dev/seed/lifeTexts';
import { MEDITATION_TEXTS } from '../../dev/seed/meditationTexts';
import { MEMBER_NAMES } from '../../dev/seed/members';
import { SEED_COMMENTS } from '../../dev/seed/seedComments';
import { createSeedPost } from '../../dev/seed/seedPosts';
import { createSharedGroup } from '../../functions/src/groups/createGroup';
import { notifyOfComment } from '../../functions/src/notifications/commentNotifications';
import { createCommentData, createNotificationData } from '../support/commentDocuments';

const GROUP_NAMES = { en: 'Riverside', ko: '강변 모임' };
const NOTE_TEXTS = {
  en: 'Talked it over with Pastor Han. I feel calmer about saying no.',
  ko: '목사님과 이야기를 나눴어요. 거절해도 괜찮겠다는 평안이 생겼어요.',
};

async function createPrayerPost({ firestore, community }: AppDriver, userId, targetGroupId) {
  const body = LIFE_TEXTS[3][community.locale];
  const content = { ...createEmptyContent('life', [targetGroupId]), category: 'prayer', body };
  const post = createSeedPost(userId, content, 9 * MINUTES_PER_DAY);
  return { body, postRef: await firestore.collection('posts').add(post) };
}

test('post detail @main', async ({ app }) => {
  const { t, page, community } = app;
  const { locale } = community;
  const [firstComment, , lastComment] = SEED_COMMENTS[0].comments;
  const name = MEMBER_NAMES.daniel[locale];
  await app.open();
  await page.getByRole('checkbox', { checked: true }).nth(1).scrollIntoViewIfNeeded();
  await app.capture('feed-reactions');

  await page.getByRole('button', { name: MEDITATION_TEXTS[0][locale][0] }).first().click();
  await app.waitForText(firstComment[locale]);
  await app.capture('post-detail');

  await app.pressButton(new RegExp(`^${t('reactions.title')}: `));
  await expect(app.findControl('heading', t('reactions.title'))).toBeInViewport();
  await app.capture('post-reactions');
  await app.findControl('button', t('common.dismiss')).click({ position: { x: 10, y: 10 } });

  await app.pressButton(t('comments.options', { name }));
  await app.capture('comment-menu');
  await app.pressButton(new RegExp(`${t('comments.reply')}$`));
  await page.getByText(lastComment[locale]).scrollIntoViewIfNeeded();
  await app.capture('comment-reply');

  await app.pressButton(t('common.cancel'));
  await app.setOffline(true);
  await app.waitForText(t('comments.comment.offline'));
  await app.capture('post-detail-offline');
});

test('follow-up notes @main', async ({ app }) => {
  const { t, page, community } = app;
  const noteText = NOTE_TEXTS[community.locale];
  const userId = await app.createUser();
  const { body, postRef } = await createPrayerPost(app, userId, `personal_${userId}`);
  await app.open(userId);
  await page.getByRole('button', { name: body }).click();
  await app.waitForText(t('comments.note.empty'));
  await app.capture('post-notes-empty');

  await app.enterText(t('comments.note.placeholder'), noteText);
  await app.pressButton(t('common.send'));
  await page.getByText(t('comments.sending')).waitFor({ state: 'hidden' });
  await page.route('**/documents:commit*', (route) =>
    route.fulfill({
      status: 503,
      json: { error: { status: 'UNAVAILABLE', message: 'Unavailable' } },
    }),
  );
  await app.enterText(t('comments.note.placeholder'), LIFE_TEXTS[4][community.locale]);
  await app.pressButton(t('common.send'));
  await expect(app.findControl('button', new RegExp(t('comments.notSent')))).toBeInViewport();
  await app.capture('post-notes');

  await postRef.update({ status: 'deleted', updatedAt: new Date() });
  await app.waitForText(t('posts.unavailable.title'));
  await page.getByText(t('comments.sendFailed', { reason: '' })).waitFor({ state: 'hidden' });
  await app.capture('post-unavailable');
});

test('notifications @main', async ({ app }) => {
  const { t, page, community, firestore } = app;
  const { locale } = community;
  const userId = await app.createUser();
  const groupId = randomUUID();
  const name = GROUP_NAMES[locale];
  await createSharedGroup(
    { firestore, userId },
    { name, churchName: '', description: '' },
    groupId,
  );
  const { postRef } = await createPrayerPost(app, userId, groupId);
  const postId = postRef.id;
  await app.open(userId);
  await app.pressButton(t('notifications.title'));
  await app.waitForText(t('notifications.empty.title'));
  await app.capture('notifications-empty');

  const commentText = SEED_COMMENTS[1].comments[0][locale];
  const getUserId = (member) => getSeedUserId(community, member);
  const batch = firestore.batch();
  const addNotification = (member, minutesAgo, fields) =>
    batch.set(
      firestore.collection('notifications').doc(),
      createNotificationData(userId, getUserId(member), {
        createdAt: getTimestampMinutesAgo(minutesAgo),
        ...fields,
      }),
    );
  const prayingMembers = ['grace', 'daniel', 'sujin', 'minjun'];
  prayingMembers.forEach((member, index) =>
    addNotification(member, 12 + index, { type: 'reaction', reactionType: 'praying', postId }),
  );
  addNotification('esther', 90, { type: 'joinRequest', groupId });
  addNotification('minjun', MINUTES_PER_DAY, { type: 'memberJoined', groupId, readAt: new Date() });
  batch.update(postRef, { 'reactionUserIds.praying': prayingMembers.map(getUserId) });
  const comment = createCommentData(postId, getUserId('sujin'), { body: commentText });
  batch.set(postRef.collection('comments').doc('linked'), comment);
  await batch.commit();
  await notifyOfComment(await postRef.get(), { ...comment, id: 'linked', createdAt: Date.now() });
  await app.waitForText(t('notifications.actors', { name: MEMBER_NAMES.grace[locale], count: 3 }));
  await app.waitForText(commentText);
  await app.capture('notifications');

  await page.getByRole('button', { name: commentText }).click();
  await app.waitForText(t('comments.comment.count', { count: 1 }));
  await expect(page.getByText(commentText).last()).toBeInViewport({ ratio: 1 });
  await app.capture('post-linked-comment');
});
