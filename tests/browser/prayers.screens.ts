import { randomUUID } from 'node:crypto';

import { createEmptyContent } from '@streamside/domain/posts/postContent';

import { test, type AppDriver } from './support/appFixture';
import { getSeedUserId, getTimestampMinutesAgo, MINUTES_PER_DAY } from '../../dev/seed/community';
import { LIFE_TEXTS } from '../../dev/seed/lifeTexts';
import { MEDITATION_TEXTS } from '../../dev/seed/meditationTexts';
import { MEMBER_NAMES, SEED_GROUPS } from '../../dev/seed/members';
import { SEED_REQUESTS } from '../../dev/seed/prayerTexts';
import { createSeedPost } from '../../dev/seed/seedPosts';
import { createSharedGroup } from '../../functions/src/groups/createGroup';

const GUEST = {
  en: ['Mina', 'A room near her new job'],
  ko: ['민아', '직장 가까이에 집을 구하도록'],
};

/** Reading and praying change the user's state, so each run has a group of its own. */
async function createGroupWithPosts(app: AppDriver) {
  const { firestore, community } = app;
  const { locale } = community;
  const userId = await app.createUser();
  const groupId = randomUUID();
  const name = SEED_GROUPS.tuesday.name[locale];
  await createSharedGroup(
    { firestore, userId },
    { name, churchName: '', description: '' },
    groupId,
  );

  const [rhema, observation, application] = MEDITATION_TEXTS[0][locale];
  const { passageRef } = MEDITATION_TEXTS[0];
  const { body, update } = SEED_REQUESTS.updated;
  const prayingIds = ['sujin', 'minjun', 'esther'].map((member) =>
    getSeedUserId(community, member),
  );
  const authorIds = { grace: await app.createUser(), daniel: await app.createUser() };
  const batch = firestore.batch();
  for (const [member, id] of Object.entries(authorIds)) {
    batch.update(firestore.doc(`users/${id}`), { displayName: MEMBER_NAMES[member][locale] });
    batch.update(firestore.doc(`accessLists/${id}`), { groupIds: [`personal_${id}`, groupId] });
  }
  batch.update(firestore.doc(`groups/${groupId}`), {
    memberIds: [userId, ...Object.values(authorIds)],
  });
  const addPost = (member, minutesAgo, content, fields = {}) =>
    batch.set(firestore.collection('posts').doc(), {
      ...createSeedPost(
        authorIds[member],
        { ...createEmptyContent(content.kind, [groupId]), ...content },
        minutesAgo,
      ),
      ...fields,
    });
  addPost(
    'grace',
    90,
    { kind: 'meditation', passageRef, passageLocale: locale, rhema, observation, application },
    { reactionUserIds: { amen: prayingIds } },
  );
  addPost(
    'daniel',
    60,
    { kind: 'life', category: 'prayer', body: LIFE_TEXTS[0][locale] },
    { reactionUserIds: { praying: prayingIds } },
  );
  addPost(
    'grace',
    80,
    { kind: 'life', category: 'prayer', body: body[locale] },
    { latestUpdate: { id: 'update', body: update[locale], createdAt: getTimestampMinutesAgo(70) } },
  );
  batch.update(firestore.doc(`memberships/${groupId}_${userId}`), {
    joinedAt: getTimestampMinutesAgo(MINUTES_PER_DAY),
  });
  await batch.commit();
  return userId;
}

async function openJournalPrayers(app: AppDriver) {
  await app.pressTab(app.t('common.tabs.Journal'));
  await app.pressTab(app.t('prayers.title'));
}

test('new sharing @main', async ({ app }) => {
  const { t, community } = app;
  await app.open(await createGroupWithPosts(app));
  await app.waitForText(t('newSharing.count', { amount: 3 }));
  await app.capture('new-sharing-feed');
  await app.pressButton(t('newSharing.count', { amount: 3 }));
  await app.waitForText(MEDITATION_TEXTS[0][community.locale][1]);
  await app.capture('new-sharing');

  await app.pressButton(t('newSharing.replies.blessed'));
  await app.capture('new-sharing-reply');
  await app.pressButton(t('common.send'));
  await app.waitForText(t('comments.comment.count', { count: 1 }));
  await app.capture('new-sharing-comment');

  await app.setOffline(true);
  await app.pressButton(t('newSharing.next'));
  await app.capture('new-sharing-offline');
  await app.setOffline(false);
  await app.page.mouse.move(260, 240);
  await app.page.mouse.down();
  await app.page.mouse.move(60, 240, { steps: 8 });
  await app.page.mouse.up();
  await app.waitForText(t('newSharing.position', { position: 3, total: 3 }));
  await app.pressButton(t('newSharing.next'));
  await app.waitForText(t('newSharing.closing.title'));
  await app.capture('new-sharing-closing');
});

test('pray now @main', async ({ app }) => {
  const { t } = app;
  await app.open(await createGroupWithPosts(app));
  await app.pressButton(t('prayers.remainingCount', { count: 2 }));
  await app.capture('pray-now');

  await app.pressButton(t('prayers.session.prayed'));
  await app.capture('pray-now-update');
  await app.pressButton(t('prayers.session.skip'));
  await app.capture('pray-now-closing');

  await app.pressButton(t('common.done'));
  await openJournalPrayers(app);
  await app.waitForText(t('prayers.prayedCount', { count: 1 }));
  await app.capture('prayers-prayed');
});

test('prayer lists @main', async ({ app }) => {
  const { t, community } = app;
  await app.open();
  await app.pressTab(new RegExp(t('common.tabs.Groups')));
  await app.findControl('img', t('common.new')).waitFor();
  await app.capture('groups-new-posts');
  await openJournalPrayers(app);
  await app.waitForText(t('prayers.prayNow'));
  await app.waitForText(MEMBER_NAMES.joseph[community.locale]);
  await app.capture('prayers');

  await app.findControl('radio', t('prayers.filters.answered')).click();
  await app.waitForText(SEED_REQUESTS.answered.answerNote[community.locale]);
  await app.capture('prayers-answered');

  await app.findControl('radio', t('prayers.filters.mine')).click();
  await app.capture('prayers-mine');
  await app.page
    .getByRole('button', { name: t('prayers.news.title') })
    .first()
    .click();
  await app.capture('prayers-news');
});

test('a group’s prayers and its meeting list @main', async ({ app }) => {
  const { t, community } = app;
  const { locale } = community;
  await app.open(getSeedUserId(community, 'sujin'));
  await app.pressTab(new RegExp(t('common.tabs.Groups')));
  await app.pressButton(new RegExp(`^${SEED_GROUPS.tuesday.name[locale]}`));
  await app.pressTab(t('prayers.title'));
  await app.waitForText(t('prayers.prayNow'));
  await app.capture('group-prayers');

  await app.pressButton(t('prayers.meeting.title'));
  await app.pressButton(t('composer.post'));
  await app.capture('meeting-list-empty');
  // With its writes blocked, the draft stays in this browser, and the seed stays as it is.
  await app.page.route('**/documents:*', (route) => route.abort());
  const [guestName, guestRequest] = GUEST[locale];
  const enterRequest = (name, text) =>
    app.enterText(t('prayers.meeting.lineLabel', { name }), text);
  await enterRequest(MEMBER_NAMES.grace[locale], SEED_REQUESTS.updated.body[locale]);
  await app.pressButton(t('prayers.meeting.addPerson'));
  await app.enterText(t('prayers.meeting.name'), guestName);
  await enterRequest(guestName, guestRequest);
  await app.capture('meeting-list');
});

test('no requests', async ({ app }) => {
  await app.open(await app.createUser());
  await openJournalPrayers(app);
  await app.waitForText(app.t('prayers.empty.open.title'));
  await app.capture('prayers-empty');
});

test('earlier requests', async ({ app }) => {
  const { t, page, community } = app;
  await app.open(getSeedUserId(community, 'grace'));
  await openJournalPrayers(app);
  await app.pressButton(t('prayers.earlier'));
  await page.getByText(SEED_REQUESTS.earlier.body[community.locale]).scrollIntoViewIfNeeded();
  await app.capture('prayers-earlier');
});

test('prayers while the server does not answer', async ({ app }) => {
  const { t, page } = app;
  await app.open(await createGroupWithPosts(app));
  await openJournalPrayers(app);
  await app.waitForText(t('prayers.prayNow'));
  await page.route('**/google.firestore.v1.Firestore/**', () => undefined);

  await app.findControl('radio', t('prayers.filters.answered')).click();
  await app.capture('prayers-loading', { isLoading: true });
  await app.waitForText(t('common.loadFailed'));
  await app.capture('prayers-error');
});
