import { screen } from '@testing-library/react-native';

import { getMonth, shiftMonth } from '@streamside/domain/dates/month';
import { getWeekStart } from '@streamside/domain/dates/week';

import { formatScheduleDate } from '@/i18n/scheduleText';
import { readChapterFile } from '@/services/scripture/scriptureFiles';

import { registerCleanup } from '../support/cleanup';
import { writeDocuments } from '../support/database';
import { createPostData, createTestGroup, createTestUser } from '../support/fixtures';
import { createTuesdayGroup, openTuesdayGroup } from '../support/groupActions';
import { createMemberProject } from '../support/memberProject';
import { waitForStoredPosts } from '../support/postActions';
import { enterText, pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';
import { createScheduleDocuments, getTestDate } from '../support/scheduleFixtures';
import { createChapterData } from '../support/scriptureFixtures';
import { waitUntil } from '../support/waitUntil';

const DAY_MS = 24 * 60 * 60_000;
const GENESIS_DAY = { passageRefs: ['Gen.2.4-Gen.2.9'], title: 'A garden' };
const MARK_DAY = { passageRefs: ['Mark.2.1-Mark.2.12'], title: 'Through the roof' };

async function createProjectWithSchedule(daysByOffset, options = {}) {
  const project = await createMemberProject(options);
  await project.writeDocuments(createScheduleDocuments('group-0', daysByOffset));
  return project;
}

describe('the Feed card', () => {
  it('checks and counts only meditations on its own passage', async () => {
    const { userId, otherUserIds, groupIds, ...project } = await createProjectWithSchedule({
      0: GENESIS_DAY,
    });
    const createPost = (authorId, passageRef) =>
      createPostData(authorId, { targetGroupIds: groupIds, passageRef });
    await project.writeDocuments({
      'posts/own': createPost(userId, 'Mark.2.1'),
      'posts/mark': createPost(otherUserIds[0], 'Mark.2.1'),
      'posts/genesis': createPost(otherUserIds[1], 'Gen.2.7'),
    });

    await project.launchApp();

    await screen.findByText('A garden');
    expect(await screen.findByText('1 shared today')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Meditate' })).toBeOnTheScreen();
  });

  it('remembers the chosen schedule across an offline restart', async () => {
    const project = await createProjectWithSchedule({ 0: GENESIS_DAY }, { groupCount: 2 });
    await project.writeDocuments(createScheduleDocuments('group-1', { 0: MARK_DAY }));
    const device = await project.launchApp();
    await screen.findByText('A garden');
    await pressButton('Group 0, reading schedules');
    await pressButton(/^Group 1/);
    await screen.findByText('Through the roof');

    device.goOffline();
    await device.restart();

    expect(await screen.findByText('Through the roof')).toBeOnTheScreen();
  });

  it('has the reading of 14 days ahead and its text offline', async () => {
    const project = await createProjectWithSchedule({
      0: GENESIS_DAY,
      14: { passageRefs: ['Ps.4.2'] },
    });
    await project.writeDocuments({ 'scriptureChapters/en_Ps_4': createChapterData('en', 'Ps', 4) });
    const device = await project.launchApp();
    const { fileStore } = device.getDependencies();
    await waitUntil(async () =>
      expect(await readChapterFile(fileStore, project.userId, 'en_Ps_4')).toBeTruthy(),
    );
    device.goOffline();
    const getRealTime = Date.now;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 14 * DAY_MS);
    registerCleanup(() => clock.mockRestore());

    await device.restart();

    expect(await screen.findByText('Sample Ps 4:2.')).toBeOnTheScreen();
  });

  it('asks which of several passages to meditate on', async () => {
    const project = await createProjectWithSchedule({ 0: { passageRefs: ['Mark.2.1', 'Ps.4.1'] } });
    await project.launchApp();
    await screen.findByText('Mark 2:1 · Psalm 4:1');

    await pressButton('Meditate');
    await screen.findByText('Which passage?');
    await pressButton('Psalm 4:1');

    expect(await screen.findByLabelText('Psalm 4:1, change passage')).toBeOnTheScreen();
  });
});

it('narrows a group’s Home to the posts of a tapped day', async () => {
  const { otherUserIds, groupIds, ...project } = await createMemberProject();
  const sunday = getWeekStart(getTestDate());
  const createPost = (rhema, time) =>
    createPostData(otherUserIds[0], { targetGroupIds: groupIds, rhema }, time);
  await project.writeDocuments({
    'posts/sunday': createPost('From Sunday', new Date(sunday)),
    'posts/earlier': createPost('From last month', new Date(getTestDate(-40))),
  });
  await project.launchApp();
  await pressTab('Groups');
  await pressButton(/^Group 0/);
  await screen.findByText('From last month');

  await pressButton(new RegExp(`^${formatScheduleDate(sunday)},`));

  expect(await screen.findByText('From Sunday')).toBeOnTheScreen();
  expect(screen.queryByText('From last month')).toBeNull();
});

it('shows a group’s description on the first visit only', async () => {
  const project = await createMemberProject();
  await project.writeDocuments({ 'groups/group-0': { description: 'We meet at dawn' } });
  await project.launchApp();
  await pressTab('Groups');
  await pressButton(/^Group 0/);
  await screen.findByText('We meet at dawn');
  await pressButton('Back');

  await pressButton(/^Group 0/);

  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.queryByText('We meet at dawn')).toBeNull();
});

it('shows the marks of four earlier weeks, and no more', async () => {
  const { otherUserIds, ...project } = await createMemberProject();
  const sunday = getWeekStart(getTestDate(-28));
  await project.writeDocuments({
    [`sharingWeeks/group-0_${sunday}`]: { postIds: { [otherUserIds[0]]: { [sunday]: 'post' } } },
  });
  await project.launchApp();
  await pressTab('Groups');
  await pressButton(/^Group 0/);
  await pressTab('Members');

  for (let count = 0; count < 4; count++) await pressButton('Previous week');

  expect(await screen.findByRole('button', { name: /^Open Member 1’s post/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

it('counts a meditation on a missed day for the day on which it is written', async () => {
  const { leader, groupId } = await createTuesdayGroup();
  const firstDate = `${shiftMonth(getMonth(getTestDate()), -1)}-01`;
  const dayOffset = (Date.parse(firstDate) - Date.parse(getTestDate())) / DAY_MS;
  await writeDocuments(createScheduleDocuments(groupId, { [dayOffset]: MARK_DAY }));
  await renderApp({ user: leader });
  await openTuesdayGroup();
  await pressButton('Set up');
  await pressButton('Previous month');
  await pressButton(/Mark 2:1–12, Through the roof/);
  await pressButton('Meditate');
  await enterText('Rhema', 'Four friends');

  await pressButton('Post');

  await waitForStoredPosts(leader, [
    { passageRef: 'Mark.2.1-Mark.2.12', localDate: getTestDate() },
  ]);
});

describe('a leader', () => {
  async function openSchedule(prepare = async (_leader) => {}) {
    const leader = await createTestUser();
    await createTestGroup(leader);
    await prepare(leader);
    const device = await renderApp({ user: leader });
    await openTuesdayGroup();
    await pressButton('Set up');
    return device;
  }

  it('keeps a paste whose save failed', async () => {
    const device = await openSchedule();
    await pressButton('Paste a list');
    await enterText('Schedule text', `${getTestDate()} Mark 2:1-12`);
    device.goOffline();

    await pressButton('Save 1 day');

    await screen.findByText(/^You’re offline/);
    expect(screen.getByLabelText('Schedule text')).toHaveDisplayValue(/Mark 2:1-12/);
  });

  it('sees which passage a pasted day would replace', async () => {
    const project = await createProjectWithSchedule({ 0: GENESIS_DAY });
    await project.launchApp();
    await screen.findByText('A garden');
    await pressButton('Group 0, reading schedules');
    await pressButton('Group 0 schedule');
    await pressButton('Paste a list');

    await enterText('Schedule text', `${getTestDate()} Mark 2:1-12`);

    expect(await screen.findByLabelText(/Mark 2:1–12, .*Genesis 2:4–9/)).toBeOnTheScreen();
  });

  it('removes only the line that is being fixed', async () => {
    await openSchedule();
    await pressButton('Paste a list');
    const validLine = `${getTestDate(1)} Mark 3:1-12`;
    await enterText('Schedule text', `${getTestDate()} Mark 2:13-71\n${validLine}`);
    await pressButton('Fix line 1');

    await pressButton('Remove line');

    expect(screen.getByLabelText('Schedule text')).toHaveDisplayValue(validLine);
  });

  it('is refused a paste of over 100,000 characters', async () => {
    await openSchedule();
    await pressButton('Paste a list');

    await enterText('Schedule text', 'a'.repeat(100_001));

    expect(screen.getByText(/^That’s over 100,000 characters/)).toBeOnTheScreen();
  });

  it('confirms the start date of a list without dates', async () => {
    await openSchedule();
    await pressButton('Paste a list');
    await enterText('Schedule text', 'Mark 1\nMark 2');

    await pressButton('Save 2 days');

    expect(
      await screen.findByText(`Start on ${formatScheduleDate(getTestDate())}?`),
    ).toBeOnTheScreen();
  });

  it('schedules a book, one chapter a day', async () => {
    await openSchedule();
    await pressButton('Read a book');
    await pressButton(/Choose a book/);
    await pressButton('Ruth');
    await pressControl('radio', 'One chapter');

    await pressButton('Save 4 days');

    expect(await screen.findByText('Saved 4 days')).toBeOnTheScreen();
  });

  it('changes the title of one day', async () => {
    await openSchedule(async (leader) => {
      const { groupId } = await createTestGroup(leader, [], { name: 'Young Adults' });
      await writeDocuments(createScheduleDocuments(groupId, { 0: MARK_DAY }));
    });
    await pressButton('From a group');
    await pressButton('Save 1 day');
    await pressButton(/Mark 2:1–12, Through the roof/);
    await pressButton('Edit');

    await enterText(/^Title/, 'Four friends');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /Mark 2:1–12, Four friends/ }),
    ).toBeOnTheScreen();
  });

  it('copies the upcoming days of another group', async () => {
    await openSchedule(async (leader) => {
      const { groupId } = await createTestGroup(leader, [], { name: 'Young Adults' });
      await writeDocuments(createScheduleDocuments(groupId, { '-1': GENESIS_DAY, 0: MARK_DAY }));
    });

    await pressButton('From a group');
    await pressButton('Save 1 day');

    expect(
      await screen.findByRole('button', { name: /Mark 2:1–12, Through the roof/ }),
    ).toBeOnTheScreen();
  });
});
