import { screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { addLocalDays, getLocalDate, parseLocalDate } from '@streamside/domain/dates/localDate';

import { MonthlyChart } from '@/components/activity/MonthlyChart';
import { formatDate } from '@/i18n/dateText';

import { writeDocuments } from '../support/database';
import { createTestPost, createTestUser } from '../support/fixtures';
import { nativeState, setAppState } from '../support/nativeState';
import { choosePassage } from '../support/postActions';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

const getDate = (dayOffset: number) => addLocalDays(getLocalDate(Date.now(), 'UTC'), dayOffset);

async function openActivity(dayOffsets: number[], arrange = async (_user) => {}) {
  const user = await createTestUser();
  const summary = { attendanceDates: dayOffsets.map(getDate), longestStreak: dayOffsets.length };
  await writeDocuments({ [`activitySummaries/${user.userId}`]: summary });
  await arrange(user);
  const device = await renderApp({ user });
  await pressTab('Activity');
  return { user, device };
}

describe('Activity', () => {
  it('counts a post that is still queued', async () => {
    const { device } = await openActivity([-1]);
    await screen.findByText('1-day streak');
    device.goOffline();

    await pressButton('Write today’s meditation');
    await choosePassage('John 15:4');
    await enterText('Rhema', 'On the train');
    await pressButton('Post privately');

    expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
  });

  it('words a broken streak gently and keeps the longest', async () => {
    await openActivity([-5, -4]);

    expect(await screen.findByText('A fresh start')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest streak: 2 days')).toBeOnTheScreen();
  });

  it('moves on when the app stays open into the next day', async () => {
    nativeState.timezone = 'Etc/GMT+12';
    const localToday = getLocalDate(Date.now(), nativeState.timezone);
    await openActivity([], (user) => createTestPost(user, { localDate: localToday }));
    await screen.findByText('Today is recorded');

    // 24 hours ahead, so the local date is the next one at any time of day.
    nativeState.timezone = 'Etc/GMT-12';
    setAppState('background');
    setAppState('active');

    expect(await screen.findByText('Nothing yet today')).toBeOnTheScreen();
  });

  it('says that the entry of a marked day was deleted', async () => {
    await openActivity([0]);

    await pressButton(/, attended$/);

    expect(await screen.findByText('This day’s entry was deleted')).toBeOnTheScreen();
  });

  it('names the chart’s series above its bars', async () => {
    await openActivity([0]);
    await screen.findByText('Last six months');

    const chart = screen.UNSAFE_getByType(MonthlyChart);
    const [firstPart] = chart.findAll(
      ({ type, props }) => type === BarChart || props.children === 'Meditations',
    );

    expect(firstPart.props.children).toBe('Meditations');
  });

  it('lists the posts of a tapped day', async () => {
    await openActivity([], (user) => createTestPost(user, { rhema: 'Written today' }));

    await pressButton(`${formatDate(parseLocalDate(getDate(0)), 'weekdayFullDate')}, attended`);

    expect(await screen.findByText('Written today')).toBeOnTheScreen();
  });

  it('reads the counts of each month to a screen reader', async () => {
    await openActivity([], (user) => createTestPost(user));

    const summaryPattern = /Meditations: 1\. Life posts: 0\. Days attended: 1\./;
    expect(await screen.findByLabelText(summaryPattern)).toBeOnTheScreen();
  });

  it('follows a change of language and color theme while it is mounted', async () => {
    const { user } = await openActivity([0]);
    await screen.findByText('1-day streak');

    await writeDocuments({ [`userSettings/${user.userId}`]: { locale: 'ko', colorTheme: 'clay' } });

    expect(await screen.findByText('주일', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /요일, 출석$/ })).toHaveStyle({
      borderColor: '#A04A22',
    });
  });
});
