import { screen } from '@testing-library/react-native';

import { writeDocuments } from '../support/database';
import { createTestGroup, createTestUser } from '../support/fixtures';
import { createChurchName, openTuesdayGroup } from '../support/groupActions';
import { resetNativeState } from '../support/nativeState';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

describe('Join request approval', () => {
  it('lists the requester as a member once the leader approves', async () => {
    const [leader, requester] = await Promise.all([createTestUser(), createTestUser('Joseph Oh')]);
    const churchName = createChurchName();
    await createTestGroup(leader, [], { churchName });
    await writeDocuments({ [`users/${requester.userId}`]: { churchName: 'Hope Church' } });
    const requesterDevice = await renderApp({ user: requester });
    await pressTab('Groups');
    await pressButton('Search');
    await enterText('Church or group name', churchName);
    await pressButton('Request to join Tuesday QT');
    await enterText(/Introduce yourself/, 'Grace invited me');
    await pressButton('Send request');
    await screen.findByText(`Requested · ${churchName}`);
    await requesterDevice.terminateApp();
    await resetNativeState();

    await renderApp({ user: leader });
    await openTuesdayGroup(/Admin/);
    await screen.findByText('Grace invited me');
    await screen.findByText(/^Hope Church · /);
    await pressButton('Approve Joseph Oh');
    await screen.findByText('No one is waiting to join.');
    await pressTab('Members');

    expect(await screen.findByRole('button', { name: 'Options for Joseph Oh' })).toBeOnTheScreen();
    expect(screen.getByText(`${churchName} · 2 members`)).toBeOnTheScreen();
  });
});
