import { expect } from '@playwright/test';

import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import { createEmptyNote } from '@streamside/domain/journal/noteContent';
import { createEmptyContent } from '@streamside/domain/posts/postContent';

import { test, type AppDriver } from './support/appFixture';
import { LIFE_TEXTS } from '../../dev/seed/lifeTexts';
import { MEDITATION_TEXTS } from '../../dev/seed/meditationTexts';
import { createSeedPost } from '../../dev/seed/seedPosts';
import { createSharedGroup } from '../../functions/src/groups/createGroup';

const GROUP_NAMES = {
  en: ['Choir', 'Dawn Prayer', 'Tuesday QT', 'Young Adults'],
  ko: ['새벽 기도팀', '성가대', '청년부', '화요 큐티'],
};
const [, MEDITATION] = MEDITATION_TEXTS;

async function createMember(app: AppDriver, groupCount: number) {
  const userId = await app.createUser();
  const names = GROUP_NAMES[app.community.locale];
  const groupIds: string[] = [];
  for (let index = 0; index < groupCount; index++) {
    const suffix = index < names.length ? '' : ` ${Math.floor(index / names.length) + 1}`;
    const details = { name: names[index % names.length] + suffix, churchName: '', description: '' };
    groupIds.push((await createSharedGroup({ firestore: app.firestore, userId }, details)).groupId);
  }
  return { userId, groupIds, names };
}

async function createPost(app: AppDriver, userId: string, targetGroupIds: string[], fields = {}) {
  const { locale } = app.community;
  const [rhema] = MEDITATION[locale];
  const content = {
    ...createEmptyContent('meditation', targetGroupIds),
    passageRef: MEDITATION.passageRef,
    passageLocale: locale,
    rhema,
  };
  const ref = await app.firestore
    .collection('posts')
    .add({ ...createSeedPost(userId, content, 1500), ...fields });
  return { ref, rhemaPattern: new RegExp(rhema) };
}

async function openComposer(app: AppDriver, kind: 'meditation' | 'life') {
  await app.pressButton(app.t('feed.write'));
  await app.pressButton(new RegExp(app.t(`feed.${kind}Description`)));
}

async function chooseMenuAction(app: AppDriver, label: string) {
  await app.pressButton(app.t('common.more'));
  await app.pressButton(label);
}

test('a first post, then a remembered group', async ({ app }) => {
  const { t, community } = app;
  const { userId, names } = await createMember(app, 4);
  await app.open(userId);
  await openComposer(app, 'life');
  await app.enterText(t('lifePosts.body'), LIFE_TEXTS[1][community.locale]);
  await app.capture('audience-not-chosen');
  await app.pressButton(t('composer.post'));
  await app.waitForText(t('audience.question'));
  await app.capture('audience-question');

  await app.findControl('checkbox', names[3]).click();
  await app.pressButton(t('composer.post'));
  await app.waitForText(t('posts.queued.post.stored'));
  await openComposer(app, 'life');
  await app.findControl('checkbox', names[0]).click();
  await app.waitForText(`${names[0]}, ${names[3]}`);
  await app.capture('audience-remembered');
});

test('an audience of 20 groups @main', async ({ app }) => {
  const { t } = app;
  const { userId, groupIds } = await createMember(app, 20);
  await createPost(app, userId, groupIds, { status: 'draft', publishedAt: null });
  await app.open(userId);
  await openComposer(app, 'meditation');
  await app.waitForText(t('composer.drafts.title'));
  await app.capture('audience-20-draft');
  await app.pressButton(new RegExp(MEDITATION[app.community.locale][0]));
  await app.capture('audience-20-composer');
  await app.pressButton(t('composer.post'));
  await app.waitForText(t('audience.question'));
  await app.capture('audience-20-review');

  await app.pressButton(t('composer.post'));
  await app.waitForText(t('posts.queued.post.stored'));
  await app.pressButton(new RegExp(MEDITATION[app.community.locale][0]));
  await app.capture('audience-20-comment-box');
  await app.pressButton(new RegExp(t('audience.label', { audience: '' })));
  await app.capture('audience-20-list');
});

test('a copy, and changes that wait', async ({ app }) => {
  const { t } = app;
  const { userId, groupIds, names } = await createMember(app, 3);
  const { rhemaPattern } = await createPost(app, userId, groupIds.slice(0, 1));
  await app.open(userId);
  await app.pressButton(rhemaPattern);
  await app.pressButton(t('common.more'));
  await app.pressButton(/Share with|그룹에.* 나누기/);
  await app.waitForText(t('audience.notChosen'));
  await app.capture('audience-copy');
  await app.pressButton(t('common.close'));

  await app.setOffline(true);
  await chooseMenuAction(app, t('common.edit'));
  await app.findControl('checkbox', names[0]).click();
  await app.pressButton(t('common.save'));
  await app.capture('edit-last-group');
  await app.pressButton(t('posts.makePrivate.action'));
  await app.waitForText(t('posts.queued.makePrivate.offline'));
  await app.capture('pending-private');

  await chooseMenuAction(app, t('common.delete'));
  await app.waitForText(t('posts.deletion.title'));
  await app.pressButton(t('common.delete'));
  await app.waitForText(t('posts.queued.delete.waiting'));
  await app.capture('pending-deletion');
  await app.setOffline(false);
  await expect(app.page.getByText(rhemaPattern)).toHaveCount(0);
});

test('posts of former members, and a post that was withdrawn', async ({ app }) => {
  const { t } = app;
  const { userId, groupIds } = await createMember(app, 1);
  const otherUserId = await app.createUser();
  await createPost(app, userId, [...groupIds, 'former'], { rhema: '', observation: 'Abide' });
  const { ref, rhemaPattern } = await createPost(app, otherUserId, groupIds);
  await app.open(userId);
  await app.pressButton(/Abide/);
  await app.waitForText(t('audience.restrictions.formerMember'));
  await app.capture('former-member-own-post');
  await app.pressButton(t('common.more'));
  await app.capture('former-member-menu');

  await app.open(userId);
  await app.pressButton(rhemaPattern);
  await app.waitForText(t('audience.restrictions.authorLeft'));
  await app.capture('former-member-post');
  await app.pressButton(t('common.back'));

  await ref.update({ targetGroupIds: [getPersonalSpaceId(otherUserId)] });
  const amenButtons = app.page.getByRole('checkbox', { name: t('reactions.types.amen') });
  await expect(amenButtons).toHaveCount(2);
  await amenButtons.first().click();
  await expect(app.page.getByText(rhemaPattern)).toHaveCount(0);
  await app.capture('post-evicted');
});

test('a draft on two phones', async ({ app }) => {
  const { t } = app;
  const { userId } = await createMember(app, 0);
  const targets = [getPersonalSpaceId(userId)];
  const { ref, rhemaPattern } = await createPost(app, userId, targets, {
    status: 'draft',
    publishedAt: null,
  });
  const [, observation] = MEDITATION[app.community.locale];
  await app.open(userId);
  await openComposer(app, 'meditation');
  await app.pressButton(rhemaPattern);

  await ref.update({ observation, revision: 2, updatedAt: new Date() });
  await expect(app.findControl('textbox', t('posts.parts.observation'))).toHaveValue(observation);
  await app.capture('draft-updated-elsewhere');

  await app.enterText(t('posts.parts.application'), 'Amen. '.repeat(850));
  await app.waitForText(t('composer.savedLocally'));
  await app.capture('draft-on-this-phone-only');
});

test('an answered prayer that changes its category', async ({ app }) => {
  const { t } = app;
  const { userId } = await createMember(app, 0);
  const body = LIFE_TEXTS[0][app.community.locale];
  const targets = [getPersonalSpaceId(userId)];
  await createPost(app, userId, targets, {
    ...createEmptyContent('life', targets),
    category: 'prayer',
    body,
    answeredAt: new Date(),
    answerNote: 'Amen',
  });
  await app.open(userId);
  await app.page.getByText(body).click();
  await chooseMenuAction(app, t('common.edit'));
  await app.findControl('radio', t('posts.topics.thanks')).click();
  await app.pressButton(t('common.save'));
  await app.waitForText(t('composer.answerRemoval.title'));
  await app.capture('edit-answer-removal');
});

test('a note that was edited on two phones @main', async ({ app }) => {
  const { t, firestore } = app;
  const userId = await app.createUser();
  const [title, body] = MEDITATION[app.community.locale];
  const now = new Date();
  const note = {
    ...createEmptyNote('2027-01-03', 'sundayMorning'),
    ...{ title, body, ownerId: userId, status: 'active', localDates: [], createdAt: now },
    ...{ revision: 1, writeId: 'write', deviceId: 'tablet', updatedAt: now },
  };
  await firestore.collection('sermonNotes').add(note);
  await firestore.collection('sermonNotes').add({ ...note, copiedAt: now });
  await app.open(userId);
  await app.pressTab(t('common.tabs.Journal'));
  await app.pressTab(t('notes.title'));
  const copyLabel = new RegExp(t('notes.copy.label', { date: '.*', time: '.*' }));
  await app.waitForText(copyLabel);
  await app.capture('note-copy-list');
  await app.pressButton(copyLabel);
  await app.capture('note-copy');
  await app.pressButton(t('notes.copy.clear'));
  await expect(app.page.getByText(copyLabel)).toHaveCount(0);
});
