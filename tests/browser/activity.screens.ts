import { addLocalDays, getLocalDate, parseLocalDate } from '@streamside/domain/dates/localDate';

import { formatDate } from '@/i18n/dateText';
import { i18n } from '@/i18n/i18n';

import { test } from './support/appFixture';
import { SEED_TIMEZONE } from '../../dev/seed/community';

test('activity @main', async ({ app }) => {
  const { t } = app;
  await i18n.changeLanguage(app.community.locale);
  const today = getLocalDate(Date.now(), SEED_TIMEZONE);
  const attendedDate = addLocalDays(today, -7);
  await app.open();
  await app.pressTab(t('common.tabs.Activity'));
  await app.waitForText(t('activity.lastSixMonths'));
  await app.capture('activity');
  await app.page.getByText(t('activity.onlyYou')).scrollIntoViewIfNeeded();
  await app.capture('activity-chart');

  if (attendedDate.slice(0, 7) !== today.slice(0, 7))
    await app.pressButton(t('activity.previousMonth'));
  const date = formatDate(parseLocalDate(attendedDate), 'weekdayFullDate');
  await app.pressButton(t('activity.dayAttended', { date }));
  await app.capture('activity-day');
});

test('activity of a new member', async ({ app }) => {
  const { t } = app;
  await i18n.changeLanguage(app.community.locale);
  await app.open(await app.createUser());
  await app.pressTab(t('common.tabs.Activity'));
  await app.waitForText(t('activity.firstDay'));
  await app.capture('activity-new-member');
  await app.pressButton(formatDate(Date.now(), 'weekdayFullDate'));
  await app.capture('activity-day-empty');
});
