import { screen, waitFor } from '@testing-library/react-native';
import { previousSunday } from 'date-fns/previousSunday';

import { toLocalDate } from '@streamside/domain/dates/localDate';

import { createTestUser } from '../support/fixtures';
import { createTestNote } from '../support/noteFixtures';
import { enterText, pressTab, renderApp } from '../support/renderApp';

describe('Sermon note search', () => {
  it('returns last Sunday’s "Good Shepherd" for "shepherd"', async () => {
    const user = await createTestUser();
    const serviceDate = toLocalDate(previousSunday(new Date()));
    await createTestNote(user, { title: 'Good Shepherd', serviceDate });
    await createTestNote(user, { title: 'Living Water', serviceDate });
    await renderApp({ user });
    await pressTab('Journal');
    await pressTab('Sermon notes');
    await screen.findByText('Living Water');

    await enterText(/^Search title/, 'shepherd');

    await waitFor(() => expect(screen.queryByText('Living Water')).toBeNull());
    expect(screen.getByText('Good Shepherd')).toBeOnTheScreen();
  });
});
