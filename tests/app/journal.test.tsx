import { act, screen, waitFor, within } from '@testing-library/react-native';
import { subMonths } from 'date-fns/subMonths';
import { StyleSheet } from 'react-native';

import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { enterText, pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';

const SEARCH_LABEL = 'Search your journal';
const PRAYER = { kind: 'life', category: 'prayer' };

// The Feed stays mounted behind the Journal and shows the same posts.
const getJournal = () => within(screen.getByLabelText('Personal space'));

/** FlashList recycles its rows, so their order in the tree is not their order on screen. */
function getRowOffset(element): number {
  return StyleSheet.flatten(element.props.style)?.top ?? getRowOffset(element.parent);
}

async function openJournal(user, expectedText: string | RegExp) {
  const device = await renderApp({ user });
  await pressTab('Journal');
  await waitFor(() => expect(getJournal().getByText(expectedText)).toBeOnTheScreen());
  return device;
}

it('invites a new user to write privately', async () => {
  await openJournal(await createTestUser(), 'A quiet place, just for you');

  await pressButton('Write a meditation');

  expect(await screen.findByRole('button', { name: 'Post privately' })).toBeOnTheScreen();
});

it('adds shared posts on request, labelled with their group', async () => {
  const user = await createTestUser();
  const { groupId } = await createTestGroup(user);
  await createTestPost(user, { rhema: 'Kept to myself' });
  await createTestPost(user, { rhema: 'Told the group', targetGroupIds: [groupId] });
  await openJournal(user, 'Kept to myself');
  expect(getJournal().queryByText('Told the group')).toBeNull();

  await pressButton('Include shared posts');

  const row = await getJournal().findByRole('button', { name: /Told the group/ });
  expect(await within(row).findByText('Tuesday QT')).toBeOnTheScreen();
});

it('filters to prayers, with open requests before answered ones', async () => {
  const user = await createTestUser();
  await createTestPost(user, { rhema: 'A meditation' });
  await createTestPost(user, { ...PRAYER, body: 'new job', answeredAt: new Date() });
  await createTestPost(user, { ...PRAYER, body: 'healing' }, new Date('2026-03-05'));
  await openJournal(user, 'A meditation');

  await pressControl('radio', 'Prayers');

  const openRow = getJournal().getByRole('button', { name: /healing/ });
  const answeredRow = getJournal().getByRole('button', { name: /new job/ });
  expect(getRowOffset(openRow)).toBeLessThan(getRowOffset(answeredRow));
  expect(answeredRow).toHaveTextContent(/Answered/);
  expect(getJournal().queryByText('A meditation')).toBeNull();
});

it('searches and highlights after a cold start offline', async () => {
  const user = await createTestUser();
  await createTestPost(user, { rhema: 'Remain in me', application: 'Walk before sunrise' });
  await createTestPost(user, { rhema: 'Be still' });
  const device = await openJournal(user, 'Be still');
  act(device.goOffline);
  await device.restart();
  await pressTab('Journal');

  await enterText(SEARCH_LABEL, 'SUNRISE');

  expect(await getJournal().findByTestId('search-match')).toHaveTextContent('sunrise');
  expect(getJournal().queryByText('Be still')).toBeNull();
});

it('says when a search has no results', async () => {
  const user = await createTestUser();
  await createTestPost(user, { rhema: 'Be still' });
  await openJournal(user, 'Be still');

  await enterText(SEARCH_LABEL, '.*');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

it('shows a post from another device when the tab regains focus', async () => {
  const user = await createTestUser();
  await openJournal(user, 'A quiet place, just for you');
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
