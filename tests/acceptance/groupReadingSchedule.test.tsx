import { screen } from '@testing-library/react-native';

import { renderAppWithAlerts, writePrefs } from '../support/alertFixtures';
import { createTuesdayGroup, openTuesdayGroup } from '../support/groupActions';
import { resetNativeState } from '../support/nativeState';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { getTestDate } from '../support/scheduleFixtures';
import { waitUntil } from '../support/waitUntil';

describe('Group reading schedule', () => {
  it('takes a leader’s pasted list to a member’s card, composer and reminders', async () => {
    const { leader, member } = await createTuesdayGroup();
    const leaderDevice = await renderApp({ user: leader });
    await openTuesdayGroup();
    await pressButton('Set up');
    await pressButton('Paste a list');
    await enterText(
      'Schedule text',
      `${getTestDate()} Mark 2:1-12 Through the roof\n${getTestDate(1)} 2:13-71`,
    );
    await screen.findByText('Mark 2 has verses 1 to 28.');
    await pressButton('Fix line 2');
    await enterText('Line 2', `${getTestDate(1)} 2:13-17`);
    await pressButton('Done');
    await pressButton('Save 2 days');
    await screen.findByText('Saved 2 days');
    await leaderDevice.terminateApp();
    await resetNativeState();

    await writePrefs(member, { dailyWord: true });
    const { notifier } = await renderAppWithAlerts(member);

    expect(await screen.findByText('Through the roof')).toBeOnTheScreen();
    expect(screen.getByText(/^Tuesday QT · /)).toBeOnTheScreen();
    await waitUntil(() =>
      expect(notifier.state.scheduled).toContainEqual(
        expect.objectContaining({
          id: `dailyWord-${getTestDate(1)}`,
          body: expect.stringContaining('Mark 2:13–17'),
        }),
      ),
    );
    await pressButton('Meditate');
    expect(await screen.findByLabelText('Mark 2:1–12, change passage')).toBeOnTheScreen();
  });
});
