import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';
import { getMonth, shiftMonth } from '@streamside/domain/dates/month';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import { getBookTitle } from '@streamside/domain/scripture/books';
import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { test, type AppDriver } from './support/appFixture';
import { getSeedUserId, SEED_TIMEZONE } from '../../dev/seed/community';
import { SEED_GROUPS } from '../../dev/seed/members';
import { NOTICE_TEXT, READING_TEXTS, TODAY_READING_INDEX } from '../../dev/seed/readingTexts';

const getDate = (dayOffset: number) =>
  addLocalDays(getLocalDate(Date.now(), SEED_TIMEZONE), dayOffset);
const getGroupName = ({ community }: AppDriver) => SEED_GROUPS.tuesday.name[community.locale];

const PASTED_LINES = {
  en: [
    'Mark 2:1-12 Through the roof',
    'Psalm 4 An evening prayer',
    'Mark 2:18-71 New wine',
    '3:1-12 Stretch out your hand',
  ],
  ko: [
    '막 2:1-12 지붕을 뚫은 믿음',
    '시편 4편 저녁의 기도',
    '막 2:18-71 새 포도주',
    '3:1-12 네 손을 내밀라',
  ],
};

async function openGroup(app: AppDriver) {
  await app.pressTab(new RegExp(app.t('common.tabs.Groups')));
  await app.pressButton(new RegExp(`^${getGroupName(app)}`));
  await app.waitForText(NOTICE_TEXT[app.community.locale]);
}

async function openSchedule(app: AppDriver) {
  await app.pressButton(app.t('schedules.sourceLabel', { source: getGroupName(app) }));
  await app.pressButton(app.t('schedules.ofGroup', { name: getGroupName(app) }));
}

async function openTodayReading(app: AppDriver) {
  const [passageRef] = READING_TEXTS[TODAY_READING_INDEX];
  await app.pressButton(new RegExp(`, ${formatPassageRef(passageRef, app.community.locale)}, `));
}

test('a group’s week @main', async ({ app }) => {
  const { t, community } = app;
  await app.open();
  await app.waitForText(formatPassageRef(READING_TEXTS[TODAY_READING_INDEX][0], community.locale));
  await app.capture('schedule-card');

  await openGroup(app);
  await app.pressTab(t('groups.tabs.members'));
  await app.waitForText(t('schedules.marks.checkIn'));
  await app.capture('week-members');
  await app.pressButton(t('schedules.marks.previousWeek'));
  await app.page.getByText(t('scripture.today.notLoaded')).waitFor({ state: 'hidden' });
  await app.capture('week-members-earlier');

  await app.pressTab(t('groups.tabs.home'));
  await app.capture('week-home');
  await app.page.getByRole('button', { name: /, 0/ }).last().click();
  await app.waitForText(t('schedules.home.showAllPosts'));
  await app.capture('week-home-day');
});

test('the notice', async ({ app }) => {
  const { t } = app;
  await app.open();
  await openGroup(app);
  await app.pressButton(new RegExp(`^${t('schedules.notice.title')}: `));
  await app.capture('notice');
  await app.pressButton(t('schedules.notice.edit'));
  await app.capture('notice-form');
});

test('editing a schedule @main', async ({ app }) => {
  const { t, community } = app;
  await app.open();
  await openSchedule(app);
  await app.capture('schedule');
  await openTodayReading(app);
  await app.capture('schedule-reading');
  await app.pressButton(t('common.edit'));
  await app.capture('schedule-day-form');
  await app.pressButton(t('common.back'));

  await app.pressButton(new RegExp(t('schedules.book.action')));
  await app.pressButton(new RegExp(t('schedules.book.choose')));
  await app.pressButton(getBookTitle('Ruth', community.locale));
  await app.capture('schedule-book');
  await app.pressButton(t('common.back'));

  await app.pressButton(new RegExp(t('schedules.paste.action')));
  await app.capture('schedule-paste-empty');
  const lines = PASTED_LINES[community.locale];
  const datedLines = lines.map((line, index) => `${getDate(index + 1)} ${line}`);
  await app.enterText(t('schedules.paste.label'), [...datedLines, '2/30 4:1-20'].join('\n'));
  await app.capture('schedule-paste');
  await app.pressButton(t('schedules.paste.problemCount', { count: 2 }));
  await app.capture('schedule-paste-problems');
  await app.pressButton(t('schedules.paste.fixLabel', { lineNumber: 3 }));
  await app.capture('schedule-paste-fix');
  await app.enterText(t('schedules.paste.label'), lines.slice(0, 2).join('\n'));
  await app.setOffline(true);
  await app.capture('schedule-paste-undated-offline');
});

test('a member’s schedules', async ({ app }) => {
  const { t } = app;
  await app.open(getSeedUserId(app.community, 'daniel'));
  await openSchedule(app);
  await app.capture('schedule-member');
  await app.pressButton(t('schedules.nextMonth'));
  await app.pressButton(t('schedules.nextMonth'));
  await app.capture('schedule-member-empty');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('schedules.sourceLabel', { source: getGroupName(app) }));
  await app.capture('schedule-menu');
  await app.pressButton(t('schedules.mine'));
  await app.capture('schedule-personal');
  await app.pressButton(new RegExp(t('schedules.copy.action')));
  await app.capture('schedule-copy');
});

test('nothing to copy', async ({ app }) => {
  const { t } = app;
  await app.open(await app.createUser());
  await app.pressButton(t('schedules.sourceLabel', { source: t('scripture.today.title') }));
  await app.pressButton(t('schedules.mine'));
  await app.pressButton(new RegExp(t('schedules.copy.action')));
  await app.capture('schedule-copy-empty');
});

test('a month while the server does not answer', async ({ app }) => {
  const { t, page } = app;
  const userId = await app.createUser();
  // The Feed loads the next 30 days by itself, so the month is a later one.
  const monthOffset = 3;
  const month = shiftMonth(getMonth(getDate(0)), monthOffset);
  await app.firestore
    .doc(`groups/${getPersonalSpaceId(userId)}`)
    .update({ scheduleVersions: { [month]: 1 } });
  await app.open(userId);
  await app.pressButton(t('schedules.sourceLabel', { source: t('scripture.today.title') }));
  await app.pressButton(t('schedules.mine'));
  await app.waitForText(t('schedules.paste.action'));
  await page.route('**/google.firestore.v1.Firestore/**', () => undefined);

  for (let count = 0; count < monthOffset; count++) await app.pressButton(t('schedules.nextMonth'));

  await app.capture('schedule-loading', { isLoading: true });
  await app.waitForText(t('common.loadFailed'));
  await app.capture('schedule-error', { isLoading: true });
  await app.setOffline(true);
  await app.capture('schedule-offline', { isLoading: true });
});
