import { expect } from '@playwright/test';

import { getLocalDate } from '@streamside/domain/dates/localDate';
import { getBookName } from '@streamside/domain/scripture/books';
import { formatPassageRef } from '@streamside/domain/scripture/passage';
import { getPlanPassageRef } from '@streamside/domain/scripture/readingPlan';

import { test, type AppDriver } from './support/appFixture';
import { SEED_TIMEZONE } from '../../dev/seed/community';
import { MEDITATION_TEXTS } from '../../dev/seed/meditationTexts';

const DAY_MS = 24 * 60 * 60_000;

function getTodayReference({ community }: AppDriver) {
  const passageRef = getPlanPassageRef(getLocalDate(Date.now(), SEED_TIMEZONE));
  return formatPassageRef(passageRef, community.locale);
}

test('today’s passage and the reader @main', async ({ app }) => {
  const { t, community } = app;
  const [newestRhema] = MEDITATION_TEXTS[0][community.locale];
  await app.open(await app.createUser());
  await app.waitForText(getTodayReference(app));
  await app.capture('scripture-card');

  await app.pressButton(getTodayReference(app));
  await app.waitForText(t('posts.meditateOnPassage'));
  await app.capture('scripture-reader');

  await app.open();
  await app.page.getByText(newestRhema).first().click();
  const reference = formatPassageRef(MEDITATION_TEXTS[0].passageRef, community.locale);
  await app.pressButton(t('scripture.readPassage', { reference }));
  await app.capture('scripture-post');

  await app.pressButton(t('posts.meditateOnPassage'));
  await expect(
    app.findControl('button', t('scripture.changePassage', { reference })),
  ).toBeVisible();
});

test('the selector and the composer’s passage @main', async ({ app }) => {
  const { t, community } = app;
  const reference = formatPassageRef('John.15.4-John.15.8', community.locale);
  await app.open(await app.createUser());
  await app.pressButton(t('feed.write'));
  await app.pressButton(new RegExp(t('feed.meditationDescription')));
  await app.pressButton(t('scripture.choosePassage'));
  await app.capture('scripture-selector-books');

  await app.enterText(t('scripture.referenceLabel'), '요 3:37');
  await app.capture('scripture-selector-invalid');

  await app.pressButton(getBookName('John', community.locale));
  await app.capture('scripture-selector-chapters');
  for (const label of ['15', '4', '8']) await app.pressButton(label);
  await app.capture('scripture-selector-verses');

  await app.pressButton(t('scripture.usePassage', { reference }));
  await app.page.getByRole('link').first().click();
  await app.capture('scripture-composer');

  await app.setOffline(true);
  await app.pressButton(t('scripture.changePassage', { reference }));
  await app.findControl('textbox', t('scripture.referenceLabel')).click();
  await app.enterText(t('scripture.referenceLabel'), 'Ps 119:105-112');
  await app.findControl('textbox', t('scripture.referenceLabel')).press('Enter');
  await app.findControl('textbox', t('scripture.referenceLabel')).waitFor({ state: 'hidden' });
  await app.waitForText(t('scripture.textOffline'));
  await app.capture('scripture-composer-offline');

  const psalmReference = formatPassageRef('Ps.119.105-Ps.119.112', community.locale);
  await app.pressButton(t('scripture.changePassage', { reference: psalmReference }));
  await expect(app.findControl('button', '105')).toBeInViewport();
  await app.capture('scripture-selector-reopened');
  await app.pressButton(t('scripture.usePassage', { reference: psalmReference }));
});

test('today’s card after a meditation on its passage @main', async ({ app }) => {
  const { t, community } = app;
  const [rhema] = MEDITATION_TEXTS[0][community.locale];
  await app.open(await app.createUser());
  await app.findControl('button', getTodayReference(app)).waitFor();
  await app.pressButton(t('scripture.today.meditate'));
  await app.enterText(t('posts.parts.rhema'), rhema);
  await app.pressButton(t('composer.postPrivately'));
  await app.waitForText(t('scripture.today.written'));
  await app.capture('scripture-card-written');
});

test('no passage today', async ({ app }) => {
  await app.page.clock.setSystemTime(Date.now() + 100 * DAY_MS);
  await app.open(await app.createUser());
  await app.waitForText(app.t('scripture.today.none'));
  await app.capture('scripture-card-none');
});
