import { screen } from '@testing-library/react-native';

import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';

import { registerCleanup } from '../support/cleanup';
import { createPostData } from '../support/fixtures';
import { createMemberProject } from '../support/memberProject';
import { setAppState } from '../support/nativeState';
import { enterText, pressButton, pressControl } from '../support/renderApp';
import { createChapterData, createDailyPassageData } from '../support/scriptureFixtures';

const DAY_MS = 24 * 60 * 60_000;

/** The passage of the day `dayIndex` days from today is the first three verses of Psalm 1, 2, … */
async function createProjectWithPassages(dayCount = 1) {
  const project = await createMemberProject();
  const today = getLocalDate(Date.now(), 'UTC');
  const entries = Array.from({ length: dayCount }, (_, dayIndex) => [
    `dailyPassages/${addLocalDays(today, dayIndex)}_en`,
    createDailyPassageData(`Ps.${dayIndex + 1}.1-Ps.${dayIndex + 1}.3`),
  ]);
  await project.writeDocuments(Object.fromEntries(entries));
  return { ...project, todayPath: `dailyPassages/${today}_en` };
}

function advanceClock(dayCount: number) {
  const getRealTime = Date.now;
  const spy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + dayCount * DAY_MS);
  registerCleanup(() => spy.mockRestore());
}

it('opens the composer on today’s passage from the card', async () => {
  await (await createProjectWithPassages()).launchApp();
  await screen.findByText('Sample Ps 1:3.');

  await pressButton('Meditate');

  expect(await screen.findByRole('link', { name: 'Sample Ps 1:1.' })).toBeOnTheScreen();
});

it('loads today’s passage with the composer’s button', async () => {
  await (await createProjectWithPassages()).launchApp();
  await pressButton('Write');
  await pressButton(/Reflect on a passage/);

  await pressButton('Today’s passage');

  expect(await screen.findByLabelText('Psalm 1:1–3, change passage')).toBeOnTheScreen();
});

it('opens the reader on the chapter of today’s passage', async () => {
  const project = await createProjectWithPassages();
  await project.writeDocuments({ 'scriptureChapters/en_Ps_1': createChapterData('en', 'Ps', 1) });
  await project.launchApp();

  await pressButton(/Psalm 1:1–3/);

  expect(await screen.findByText('Sample Ps 1:4.')).toBeOnTheScreen();
});

it('shows today’s passage in the reader offline, without the rest of its chapter', async () => {
  const device = await (await createProjectWithPassages()).launchApp();
  await screen.findByText('Psalm 1:1–3');
  device.goOffline();

  await pressButton(/Psalm 1:1–3/);

  expect(await screen.findByText('Sample Ps 1:1.')).toBeOnTheScreen();
  expect(screen.getByText(/^The rest of this chapter will appear/)).toBeOnTheScreen();
});

it('keeps manual selection when there is no passage today', async () => {
  await (await createProjectWithPassages(0)).launchApp();
  await screen.findByText('No passage today');

  await pressButton('Meditate');

  expect(await screen.findByRole('button', { name: 'Choose a passage' })).toBeOnTheScreen();
});

it('never shows the old text under a reference that an operator changed', async () => {
  const project = await createProjectWithPassages();
  await project.writeDocuments({
    [project.todayPath]: { passageRef: 'John.15.4' },
    'scriptureChapters/en_John_15': createChapterData('en', 'John', 15),
  });

  await project.launchApp();

  expect(await screen.findByText('Sample John 15:4.')).toBeOnTheScreen();
});

it('moves on to the next passage when the day changes', async () => {
  await (await createProjectWithPassages(2)).launchApp();
  await screen.findByText('Psalm 1:1–3');

  advanceClock(1);
  setAppState('active');

  expect(await screen.findByText('Psalm 2:1–3')).toBeOnTheScreen();
});

it.each([
  [13, 'Sample Ps 14:3.'],
  [14, /^Today’s passage will appear once you’re connected/],
])('after %i days offline, shows %s', async (dayCount, expectedText) => {
  const device = await (await createProjectWithPassages(15)).launchApp();
  await screen.findByText('Psalm 1:1–3');
  device.goOffline();
  advanceClock(dayCount);

  await device.restart();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shrinks the card once the user has written, without counting a private post', async () => {
  await (await createProjectWithPassages()).launchApp();
  await screen.findByText('Psalm 1:1–3');
  await pressButton('Meditate');
  await enterText('Rhema', 'Planted');
  await pressControl('checkbox', 'Only me');

  await pressButton('Post privately');

  expect(await screen.findByText('You’ve meditated today')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Meditate' })).toBeNull();
});

it('does not take a copy of an earlier entry for today’s meditation', async () => {
  const { userId, ...project } = await createProjectWithPassages();
  await project.writeDocuments({
    'posts/copy': createPostData(userId, { rhema: 'Copied words', sourcePostId: 'earlier' }),
  });

  await project.launchApp();

  await screen.findByText('Copied words');
  await screen.findByText('Psalm 1:1–3');
  expect(screen.queryByText('You’ve meditated today')).toBeNull();
});

describe('who shared today', () => {
  it('counts each member once, and only for a meditation of today', async () => {
    const { otherUserIds, groupIds, userId, ...project } = await createProjectWithPassages();
    const shared = { targetGroupIds: groupIds };
    await project.writeDocuments({
      'posts/own': createPostData(userId, shared),
      'posts/first': createPostData(otherUserIds[0], shared),
      'posts/second': createPostData(otherUserIds[0], shared),
      'posts/life': createPostData(otherUserIds[1], { ...shared, kind: 'life' }),
      'posts/old': createPostData(otherUserIds[2], shared, new Date(Date.now() - DAY_MS)),
    });

    await project.launchApp();

    expect(await screen.findByText('2 shared today')).toBeOnTheScreen();
  });

  it('says that there may be more when today’s posts fill the loaded pages', async () => {
    const { otherUserIds, groupIds, ...project } = await createProjectWithPassages();
    const entries = Array.from({ length: 25 }, (_, index) => [
      `posts/${index}`,
      createPostData(otherUserIds[index % 3], { targetGroupIds: groupIds }),
    ]);
    await project.writeDocuments(Object.fromEntries(entries));

    await project.launchApp();

    expect(await screen.findByText('3+ shared today')).toBeOnTheScreen();
  });
});
