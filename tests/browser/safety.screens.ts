import { test, type AppDriver } from './support/appFixture';
import { getSeedUserId } from '../../dev/seed/community';
import { LIFE_TEXTS } from '../../dev/seed/lifeTexts';
import { MEMBER_NAMES, SEED_GROUPS } from '../../dev/seed/members';
import { createSeedPost } from '../../dev/seed/seedPosts';
import { REPORTED_COMMENT_BODY } from '../../dev/seed/seedReports';
import { createPostContent } from '../support/fixtures';

async function openSettings(app: AppDriver) {
  await app.pressTab(new RegExp(`^${app.t('common.tabs.Activity')}`));
  await app.pressButton(app.t('settings.title'));
}

test('report and block @main', async ({ app }) => {
  const { t, community } = app;
  const name = MEMBER_NAMES.daniel[community.locale];
  await app.open();
  await app.waitForText(name);
  await app.page.getByText(LIFE_TEXTS[0][community.locale]).first().click();
  await app.pressButton(t('common.more'));
  await app.capture('moderation-menu');

  await app.pressButton(t('moderation.block.action', { name }));
  await app.capture('block-confirmation');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('common.more'));
  await app.pressButton(t('moderation.report.titles.post'));
  await app.pressButton(t('moderation.report.submit'));
  await app.capture('report-invalid');
  await app.findControl('radio', t('moderation.reasons.danger')).click();
  await app.capture('report');
});

test('group reports @main', async ({ app }) => {
  const { t, community } = app;
  await app.open();
  await app.pressTab(new RegExp(`^${t('common.tabs.Groups')}`));
  await app.pressButton(new RegExp(SEED_GROUPS.tuesday.name[community.locale]));
  await app.pressTab(new RegExp(`^${t('groups.tabs.admin')}`));
  await app.pressButton(new RegExp(t('moderation.reports.title')));
  await app.waitForText(REPORTED_COMMENT_BODY[community.locale]);
  await app.capture('group-reports');
});

test('blocked users @main', async ({ app }) => {
  const { t, community, firestore } = app;
  const blockerId = await app.createUser();
  await app.open(blockerId);
  await openSettings(app);
  await app.pressButton(t('settings.blockedUsers'));
  await app.waitForText(t('moderation.blockedUsers.emptyTitle'));
  await app.capture('blocked-users-empty');

  for (const member of ['minjun', 'joseph'] as const) {
    const blockedId = getSeedUserId(community, member);
    await firestore
      .doc(`blocks/${blockerId}_${blockedId}`)
      .set({ blockerId, blockedId, createdAt: new Date() });
    await app.waitForText(MEMBER_NAMES[member][community.locale]);
  }
  await app.capture('blocked-users');
});

test('reminder offer and notification settings @main', async ({ app }) => {
  const { t, firestore } = app;
  const userId = await app.createUser();
  await firestore.doc(`notificationPrefs/${userId}`).update({ hasSeenReminderOffer: false });
  await firestore.collection('posts').add(createSeedPost(userId, createPostContent(userId), 0));
  await app.open(userId, { notifications: 'denied' });
  await app.waitForText(t('alerts.offer.title'));
  await app.capture('reminder-offer');

  await app.pressButton(t('alerts.offer.accept'));
  await app.waitForText(t('alerts.permission.remindersBlocked'));
  await app.capture('reminders-blocked');
  await app.pressButton(t('alerts.offer.decline'));
  await openSettings(app);
  await app
    .findControl('switch', t('alerts.toggles.dailyWord'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.capture('settings-notifications-off');
});
