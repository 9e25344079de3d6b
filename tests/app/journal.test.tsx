import { screen, waitFor, within } from '@testing-library/react-native';
import { subMonths } from 'date-fns/subMonths';

import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

// The Feed stays mounted behind the Journal and shows the same posts.
const getJournal = () => within(screen.getByLabelText('Entries'));

async function openJournal(user, expectedText: string | RegExp) {
  const device = await renderApp({ user });
  await pressTab('Journal');
  await waitFor(() => expect(getJournal().getByText(expectedText)).toBeOnTheScreen());
  return device;
}

it('invites a new user to write privately', async () => {
  await openJournal(await createTestUser(), 'Your journal starts here');

  await pressButton('Write a meditation');

  expect(await screen.findByRole('button', { name: 'Post privately' })).toBeOnTheScreen();
});

async function createPrivateAndSharedPosts() {
  const user = await createTestUser();
  const { groupId } = await createTestGroup(user);
  await createTestPost(user, { rhema: 'Kept to myself' });
  await createTestPost(user, { rhema: 'Told the group', targetGroupIds: [groupId] });
  return user;
}

it('lists private and shared posts, each with its audience', async () => {
  await openJournal(await createPrivateAndSharedPosts(), 'Tuesday QT');

  expect(getJournal().getByRole('button', { name: /Told the group/ })).toHaveTextContent(
    /Tuesday QT/,
  );
  expect(getJournal().getByRole('button', { name: /Kept to myself/ })).toHaveTextContent(/Only me/);
});

it('opens with the Only me filter from the personal space', async () => {
  await renderApp({ user: await createPrivateAndSharedPosts() });
  await pressTab('Groups');

  await pressButton(/Personal space/);

  expect(await screen.findByRole('radio', { name: 'Only me' })).toBeChecked();
  expect(await getJournal().findByText('Kept to myself')).toBeOnTheScreen();
  expect(getJournal().queryByText('Told the group')).toBeNull();
});

it('keeps its section and search after another tab', async () => {
  await openJournal(await createTestUser(), 'Your journal starts here');
  await pressTab('Sermon notes');
  await enterText(/^Search title/, 'shepherd');

  await pressTab('Feed');
  await pressTab('Journal');

  expect(screen.getByLabelText(/^Search title/)).toHaveDisplayValue('shepherd');
});

it('says when a search has no results', async () => {
  const user = await createTestUser();
  await createTestPost(user, { rhema: 'Be still' });
  await openJournal(user, 'Be still');

  await pressButton('Search your journal');
  await enterText('Search your journal', '.*');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

it('shows a post from another device when the tab regains focus', async () => {
  const user = await createTestUser();
  await openJournal(user, 'Your journal starts here');
  await pressTab('Feed');
  await createTestPost(user, { rhema: 'From the tablet' });

  await pressTab('Journal');

  expect(await getJournal().findByText('From the tablet')).toBeOnTheScreen();
});

it('opens the post from an earlier year or month on this day', async () => {
  const user = await createTestUser();
  // One of the two always exists: a leap day has no year-old twin, but January has a 29th.
  for (const monthCount of [1, 12]) {
    const time = subMonths(new Date(), monthCount);
    await createTestPost(user, { rhema: 'Abiding lasts', observation: 'Fruit takes time' }, time);
  }
  await openJournal(user, /ago today · Psalm 1:1–6$/);

  await pressButton(/ago today/);

  expect(await screen.findByText('Observation')).toBeOnTheScreen();
});
