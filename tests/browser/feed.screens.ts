import { expect } from '@playwright/test';

import { test, type AppDriver } from './support/appFixture';
import { MEDITATION_TEXTS } from '../../dev/seed/meditationTexts';
import { SEED_GROUPS } from '../../dev/seed/members';

// In Korean the Groups tab, which comes later, has the same name.
const openGroupPicker = ({ page, t }: AppDriver) =>
  page
    .getByRole('tab', { name: t('feed.group'), exact: true })
    .first()
    .click();

test('feed @main', async ({ app }) => {
  const { t, community } = app;
  const [newestRhema] = MEDITATION_TEXTS[0][community.locale];
  await app.open();
  await app.waitForText(newestRhema);
  await app.capture('feed');
  await expect(app.page.getByText(newestRhema).first()).toBeInViewport({ ratio: 0.5 });

  await openGroupPicker(app);
  await app.capture('feed-group-picker');
  await app.pressButton(SEED_GROUPS.tuesday.name[community.locale]);
  await app.capture('feed-group');

  await app.pressButton(t('feed.write'));
  await app.capture('feed-kind-picker');
  await app.pressButton(new RegExp(t('feed.meditationDescription')));
  await app.capture('composer-empty');
});

test('empty feed @main', async ({ app }) => {
  await app.open(await app.createUser());
  await app.waitForText(app.t('feed.noGroups.title'));
  await app.capture('feed-empty');
});

test('the Write button on a short, empty feed', async ({ app }) => {
  const { t, page } = app;
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open(await app.createUser());
  await app.waitForText(t('feed.noGroups.title'));
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  const list = await page.getByLabel(t('feed.posts'), { exact: true }).boundingBox();
  const writeButton = await app.findControl('button', t('feed.write')).boundingBox();

  expect(writeButton.y).toBeGreaterThanOrEqual(list.y + list.height);
  await app.capture('feed-empty-short');
});

test('the Write button beside a comment count', async ({ app }) => {
  const { t, page } = app;
  await app.open();
  const commentCount = page
    .getByRole('button', {
      name: new RegExp(`^${t('comments.comment.count', { count: 2 }).replace('2', '\\d+')}$`),
    })
    .first();
  await expect(commentCount).toBeVisible();

  const count = await commentCount.boundingBox();
  const writeButton = await app.findControl('button', t('feed.write')).boundingBox();

  expect(count.x + count.width).toBeLessThanOrEqual(writeButton.x);
});

test('feed while the server does not answer', async ({ app }) => {
  const { t, page } = app;
  await app.open(await app.createUser());
  await app.waitForText(t('feed.noGroups.title'));
  await page.route('**/google.firestore.v1.Firestore/**', () => undefined);

  await openGroupPicker(app);
  await app.pressButton(t('common.personalSpace'));
  await app.capture('feed-loading', { isLoading: true });

  await app.waitForText(t('common.loadFailed'));
  await app.capture('feed-error');
});
