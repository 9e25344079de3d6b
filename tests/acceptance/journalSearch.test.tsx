import { act, screen, waitFor, within } from '@testing-library/react-native';

import { createTestComment } from '../support/commentFixtures';
import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { createTestNote } from '../support/noteFixtures';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

const getResults = () => within(screen.getByLabelText('Search results'));

async function searchJournal(input: string) {
  await pressTab('Journal');
  await pressButton('Search your journal');
  await enterText('Search your journal', input);
}

describe('Search everything I wrote', () => {
  it('finds a word in a shared post, a sermon note and a follow-up note, after a restart offline', async () => {
    const user = await createTestUser();
    const { groupId } = await createTestGroup(user);
    await createTestPost(user, { rhema: 'Walk before sunrise', targetGroupIds: [groupId] });
    await createTestNote(user, { title: 'Living Water', body: 'The women came at sunrise.' });
    const postId = await createTestPost(user, { rhema: 'Be still' });
    await createTestComment(postId, user, { body: 'I kept the Sunrise hour.' });
    await createTestPost(user, { rhema: 'Remain in me' });
    const device = await renderApp({ user });
    await searchJournal('sunrise');
    await screen.findByText('3 results');
    act(device.goOffline);
    await device.restart();

    await searchJournal('SUNRISE,');

    await waitFor(() => expect(getResults().getAllByTestId('search-match')).toHaveLength(3));
    expect(getResults().getByText('Walk before sunrise')).toBeOnTheScreen();
    expect(getResults().getByText('Living Water')).toBeOnTheScreen();
    expect(getResults().getByText('I kept the Sunrise hour.')).toBeOnTheScreen();
    expect(getResults().queryByText('Remain in me')).toBeNull();
  });
});
