import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from './nativeState';
import { pressButton } from './renderApp';
import { openSettings } from './settingsActions';

export const PASSCODE = '246810';

/** Resolves once the pad has been cleared or has closed. */
export async function enterPasscode(passcode: string) {
  await screen.findByLabelText('0 of 6 digits entered');
  for (const digit of passcode)
    await act(async () => fireEvent.press(screen.getByLabelText(digit)));
  await waitFor(() => expect(screen.queryByLabelText('6 of 6 digits entered')).toBeNull());
}

/** Ends on the lock's options. */
export async function turnOnAppLock() {
  await openSettings();
  await pressButton(/App lock/);
  await pressButton('Set a passcode');
  await enterPasscode(PASSCODE);
  await enterPasscode(PASSCODE);
  await screen.findByText('Change passcode');
}

export function leaveAndReturn() {
  act(() => setAppState('background'));
  act(() => setAppState('active'));
}
