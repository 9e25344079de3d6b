import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { ACCENT_COLORS } from '@/constants/colors';

import { createCrashingCredentialProvider } from '../../dev/fakes/fakeCredentialProvider';
import { readDocument, writeDocuments } from '../support/database';
import { createTestUser } from '../support/fixtures';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';
import { openSettings } from '../support/settingsActions';
import { waitUntil } from '../support/waitUntil';

async function renderSettings() {
  const user = await createTestUser();
  const device = await renderApp({ user });
  await openSettings();
  return { device, userId: user.userId };
}

async function findStorageKeys(pattern: string | RegExp) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.match(pattern));
}

describe('display settings', () => {
  it('apply a color theme at once', async () => {
    await renderSettings();

    await pressControl('radio', 'Olive');

    await screen.findByRole('radio', { name: 'Olive', checked: true });
    expect(screen.getByText('System')).toHaveStyle({ color: ACCENT_COLORS.olive.light.accent });
  });

  it('apply a text size at once', async () => {
    await renderSettings();

    await pressButton(/^Text size/);
    await pressButton('Largest');

    await waitUntil(() => expect(screen.getByText('Language')).toHaveStyle({ fontSize: 21 }));
  });

  it('follow a change made on another device', async () => {
    const { userId } = await renderSettings();

    await writeDocuments({ [`userSettings/${userId}`]: { locale: 'ko' } });

    expect(await screen.findByText('글자 크기')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await screen.findByText(/stays on this phone/);
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Continue with email' });
  }

  it('removes the user’s cache from the device', async () => {
    const { userId } = await renderSettings();
    await waitUntil(async () =>
      expect(await findStorageKeys(new RegExp(`^cache/.+/${userId}/`))).not.toEqual([]),
    );

    await signOut();

    await waitUntil(async () =>
      expect(await findStorageKeys(new RegExp(`^cache/.+/${userId}/`))).toEqual([]),
    );
  });

  it('works offline and lasts across a restart', async () => {
    const { device } = await renderSettings();
    device.goOffline();
    await signOut();
    await waitUntil(() =>
      expect(device.getDependencies().firebaseClient.auth.currentUser).toBeNull(),
    );

    await device.restart();

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('requires the typed confirmation', async () => {
    const { userId } = await renderSettings();
    await pressButton('Delete account');

    await enterText('Type DELETE to confirm', 'yes');
    await pressButton('Delete my account');

    await screen.findByText('Type DELETE to delete your account.');
    expect(await readDocument(`users/${userId}`)).toBeDefined();
  });

  it('returns to sign-in with nothing of the user on the device', async () => {
    const { userId } = await renderSettings();
    await pressButton('Delete account');

    await enterText('Type DELETE to confirm', 'delete ');
    await pressButton('Delete my account');

    await screen.findByText('Your account was deleted');
    expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
    await waitUntil(async () => expect(await findStorageKeys(userId)).toEqual([]));
  });

  it('shows a failed request and stays signed in', async () => {
    const { device } = await renderSettings();
    await pressButton('Delete account');
    await enterText('Type DELETE to confirm', 'DELETE');
    device.proxy.setMode('refuse');

    await pressButton('Delete my account');

    expect(await screen.findByText(/We couldn’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
  });
});

describe('the crash screen', () => {
  async function renderCrashedApp() {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const credentialProvider = createCrashingCredentialProvider();
    const device = await renderApp({ overrides: { credentialProvider } });
    await screen.findByText('Something went wrong');
    logError.mockRestore();
    return device;
  }

  it('reports the error', async () => {
    const { fakes } = await renderCrashedApp();

    expect(fakes.errorReporter.reportError).toHaveBeenCalledWith(
      new Error('Simulated render error'),
    );
  });

  it('shows the screens again on Retry', async () => {
    const device = await renderCrashedApp();
    device.getDependencies().credentialProvider.apple = null;

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });
});
