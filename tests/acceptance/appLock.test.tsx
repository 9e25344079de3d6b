import { act, screen } from '@testing-library/react-native';

import { enterPasscode, leaveAndReturn, PASSCODE, turnOnAppLock } from '../support/appLockActions';
import { createTestPost, createTestUser } from '../support/fixtures';
import { openMeditationComposer } from '../support/postActions';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';
import { createUserWithMethods } from '../support/signInMethods';
import { signInWithEmail } from '../support/signUpActions';

describe('App lock', () => {
  it('hides everything from the start until the passcode is entered', async () => {
    const user = await createTestUser();
    await createTestPost(user, { rhema: 'For my eyes only' });
    const device = await renderApp({ user });
    await screen.findByText('For my eyes only');
    await turnOnAppLock();

    await device.restart();
    await enterPasscode('111111');

    expect(screen.getByText('That passcode isn’t right.')).toBeOnTheScreen();
    expect(
      await screen.findByText('For my eyes only', { includeHiddenElements: true }),
    ).not.toBeVisible();
    expect(screen.queryAllByRole('tab')).toEqual([]);

    await enterPasscode(PASSCODE);

    expect(screen.getByText('For my eyes only')).toBeOnTheScreen();
  });

  it('clears a forgotten passcode at the next sign-in, and keeps unsent writing', async () => {
    const user = await createUserWithMethods('email');
    const device = await renderApp({ user });
    await turnOnAppLock();
    await device.restart();
    await enterPasscode(PASSCODE);
    act(device.goOffline);
    await openMeditationComposer();
    await enterText('Observation', 'Not sent yet');
    leaveAndReturn();

    await pressButton('Forgot your passcode?');
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Continue with email' });
    act(device.goOnline);
    await signInWithEmail(user.email);
    await pressTab('Journal');
    await pressButton(/1 draft/);

    expect(await screen.findByText(/Not sent yet/)).toBeOnTheScreen();
  });
});
