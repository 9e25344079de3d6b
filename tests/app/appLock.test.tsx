import { act, screen } from '@testing-library/react-native';

import { createSchemeLink } from '@streamside/domain/groups/inviteCode';

import { enterPasscode, leaveAndReturn, PASSCODE, turnOnAppLock } from '../support/appLockActions';
import { createTestUser } from '../support/fixtures';
import { createTuesdayGroup } from '../support/groupActions';
import { setAppState } from '../support/nativeState';
import { openMeditationComposer } from '../support/postActions';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const mockLinkListeners = new Set<(event: { url: string }) => void>();

jest.mock('expo-linking', () => ({
  getLinkingURL: () => null,
  clearInitialURL() {},
  addEventListener(_type, listener) {
    mockLinkListeners.add(listener);
    return { remove: () => mockLinkListeners.delete(listener) };
  },
}));

/** Ends on the lock's options. */
async function renderWithLock() {
  const device = await renderApp({ user: await createTestUser() });
  await turnOnAppLock();
  return device;
}

it('covers the app while it is inactive, without locking it', async () => {
  await renderWithLock();

  act(() => setAppState('inactive'));
  expect(screen.getByTestId('app-cover')).toBeOnTheScreen();
  expect(screen.queryByText('Change passcode')).toBeNull();

  act(() => setAppState('active'));
  expect(screen.getByText('Change passcode')).toBeOnTheScreen();
});

it('keeps an open draft behind the lock', async () => {
  const device = await renderWithLock();
  await device.restart();
  await enterPasscode(PASSCODE);
  await openMeditationComposer();
  await enterText('Observation', 'Half a thought');

  leaveAndReturn();
  expect(screen.queryByLabelText('Observation')).toBeNull();
  await enterPasscode(PASSCODE);

  expect(screen.getByLabelText('Observation')).toHaveDisplayValue('Half a thought');
});

it('opens a tapped notification only once it is unlocked', async () => {
  const { fakes } = await renderWithLock();
  leaveAndReturn();

  act(() =>
    fakes.localNotifier.tapNotification({ subject: { type: 'meditation', passageRef: 'Ps.1.1' } }),
  );
  expect(screen.queryByText('Observation', { includeHiddenElements: true })).toBeNull();
  await enterPasscode(PASSCODE);

  expect(await screen.findByText('Observation')).toBeOnTheScreen();
});

it('opens an invite link only once it is unlocked', async () => {
  const { inviteCode } = await createTuesdayGroup();
  await renderWithLock();
  leaveAndReturn();

  act(() =>
    mockLinkListeners.forEach((listener) => listener({ url: createSchemeLink(inviteCode) })),
  );
  expect(screen.queryByText('Not now', { includeHiddenElements: true })).toBeNull();
  await enterPasscode(PASSCODE);

  expect(await screen.findByRole('button', { name: 'Join group' })).toBeOnTheScreen();
});

it('asks for the passcode before the lock can be turned off', async () => {
  await renderWithLock();
  await pressButton('Back');
  await pressButton(/App lock/);
  expect(screen.queryByText('Turn off app lock')).toBeNull();

  await enterPasscode(PASSCODE);
  await pressButton('Turn off app lock');
  await screen.findByText('Set a passcode');
  leaveAndReturn();

  expect(screen.queryByText('Streamside is locked')).toBeNull();
});

it('starts again when the repeated passcode differs', async () => {
  await renderWithLock();
  await pressButton('Change passcode');

  await enterPasscode('135790');
  await enterPasscode('135791');

  expect(screen.getByText('Those didn’t match. Start again.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a passcode')).toBeOnTheScreen();
});
