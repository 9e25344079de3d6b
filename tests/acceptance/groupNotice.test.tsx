import { screen } from '@testing-library/react-native';

import { createTuesdayGroup, openTuesdayGroup } from '../support/groupActions';
import { resetNativeState } from '../support/nativeState';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const NOTICE_BUTTON = { name: 'Notice: Tonight at 7:30' };

describe('Group notice', () => {
  it('reaches a member once in the bell, on Home and above the chat', async () => {
    const { leader, member } = await createTuesdayGroup();
    const leaderDevice = await renderApp({ user: leader });
    await openTuesdayGroup();
    await pressButton('More');
    await pressButton('Post a notice');
    await enterText('Notice', 'Tonight at 7:30');
    await pressButton('Post notice');
    await screen.findByText('Notice posted');
    await leaderDevice.terminateApp();
    await resetNativeState();

    await renderApp({ user: member });
    await pressButton(/^Notifications/);
    expect(await screen.findAllByRole('button', { name: /new notice in Tuesday QT/ })).toHaveLength(
      1,
    );
    await pressButton(/new notice in Tuesday QT/);

    expect(await screen.findByRole('button', NOTICE_BUTTON)).toBeOnTheScreen();
    await pressButton('Group chat');
    await screen.findByLabelText('Send a message');
    expect(screen.getByRole('button', NOTICE_BUTTON)).toBeOnTheScreen();
  });
});
