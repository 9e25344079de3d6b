import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';

import { openSettings, renderAppWithAlerts, writePrefs } from '../support/alertFixtures';
import { readDocument, readDocuments, where } from '../support/database';
import { createTestUser } from '../support/fixtures';
import { nativeState, setAppState } from '../support/nativeState';
import { enterText, pressButton, pressTab } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

// Both libraries run as they do on a phone. Only their native modules are replaced.
jest.unmock('@react-native-community/datetimepicker');
jest.unmock('expo-localization');
jest.mock(
  'expo-localization/build/ExpoLocalization',
  () => jest.requireActual('../support/nativeState').localizationMock,
);
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const picker = { open: jest.fn(), dismiss: jest.fn() };
  const getEnforcing = (name: string) =>
    /^RNC\w+Picker$/.test(name) ? picker : registry.getEnforcing(name);
  return { ...registry, getEnforcing };
});

const androidPicker = TurboModuleRegistry.getEnforcing<{ open: jest.Mock }>('RNCTimePicker');

function travelTo(timeZone: string) {
  setAppState('background');
  nativeState.timezone = timeZone;
  setAppState('active');
}

/** Opens a picker with its button, and answers as the system does. Resolves to the time that it opened on. */
async function pickTime(buttonName: RegExp, time: string): Promise<number> {
  const nativeEvent = { timestamp: Date.parse(time), utcOffset: 0 };
  androidPicker.open.mockReset().mockResolvedValue({ action: 'timeSetAction', ...nativeEvent });
  await pressButton(buttonName);
  if (Platform.OS === 'android') return waitUntil(() => androidPicker.open.mock.calls[0][0].value);

  const picker = await waitUntil(() => screen.UNSAFE_getByType('RNDateTimePicker'));
  const initialTime = picker.props.date;
  fireEvent(picker, 'change', { nativeEvent });
  await pressButton('Done');
  return initialTime;
}

async function launchInLondon() {
  nativeState.timezone = 'Europe/London';
  const user = await createTestUser();
  await writePrefs(user, { meditationReminder: true });
  return { ...(await renderAppWithAlerts(user)), ...user };
}

describe('after the timezone changes while the app runs', () => {
  it('stores the zone, and moves the reminders to its clock', async () => {
    const { userId, notifier } = await launchInLondon();

    travelTo('Asia/Seoul');

    await waitUntil(async () => {
      expect((await readDocument(`userSettings/${userId}`)).timezone).toBe('Asia/Seoul');
      // 21:00 in Seoul.
      expect(new Date(notifier.state.scheduled[0].triggerAt).getUTCHours()).toBe(12);
    });
  });

  it('opens the time picker on the stored time, and stores the picked one', async () => {
    const { userId } = await launchInLondon();
    travelTo('Asia/Seoul');
    await openSettings();

    const initialTime = await pickTime(/^Reminder time/, '2000-01-01T19:30+09:00');

    expect(initialTime).toBe(Date.parse('2000-01-01T21:00+09:00'));
    await waitUntil(async () =>
      expect((await readDocument(`notificationPrefs/${userId}`)).reminderTime).toBe('19:30'),
    );
  });

  it('stores the day that the date picker showed', async () => {
    const { userId } = await launchInLondon();
    travelTo('Asia/Seoul');
    await pressTab('Journal');
    await pressTab('Sermon notes');
    await pressButton('New note');

    await pickTime(/^\w{3}, \w{3} \d+$/, '2026-12-25T00:00+09:00');
    await enterText('Title', 'Immanuel');
    await pressButton('Back');

    await waitUntil(async () =>
      expect(await readDocuments('sermonNotes', where('ownerId', '==', userId))).toMatchObject([
        { serviceDate: '2026-12-25' },
      ]),
    );
  });
});
