import { screen } from '@testing-library/react-native';

import { createFakeCredentialProvider } from '../../dev/fakes/fakeCredentialProvider';
import { readEmailCode } from '../support/database';
import { createTestEmail } from '../support/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { openSettings } from '../support/settingsActions';
import { createUserWithMethods } from '../support/signInMethods';
import { waitUntil } from '../support/waitUntil';

/** The device's Apple and Google accounts have the address `email`. */
function renderAppWithAccounts(email: string, user?: { userId: string }) {
  return renderApp({
    user,
    overrides: { credentialProvider: createFakeCredentialProvider(email) },
  });
}

function renderAppWithGoogle(requestCredential) {
  const credentialProvider = { google: { requestCredential }, apple: null };
  return renderApp({ overrides: { credentialProvider } });
}

describe('signing in with a provider', () => {
  it.each(['Apple', 'Google'])('starts a new account with %s', async (providerName) => {
    await renderAppWithAccounts(createTestEmail());

    await pressButton(`Continue with ${providerName}`);

    expect(await screen.findByText('Your personal space is ready')).toBeOnTheScreen();
  });

  it('fills in the name that the provider gave', async () => {
    const { google } = createFakeCredentialProvider(createTestEmail());
    await renderAppWithGoogle(async () => ({
      ...(await google.requestCredential()),
      displayName: 'Hannah Lee',
    }));

    await pressButton('Continue with Google');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Hannah Lee');
  });

  it('shows no error when the prompt is cancelled', async () => {
    const requestCredential = jest.fn(async () => null);
    await renderAppWithGoogle(requestCredential);

    await pressButton('Continue with Google');

    await waitUntil(() => expect(requestCredential).toHaveBeenCalled());
    await waitUntil(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    expect(screen.queryByText(/went wrong/)).toBeNull();
  });

  it('shows a failure and allows a retry', async () => {
    const device = await renderAppWithAccounts(createTestEmail());
    device.proxy.setMode('refuse');
    await pressButton('Continue with Google');
    await screen.findByText(/We couldn’t reach the server/);

    device.proxy.setMode('pass');
    await pressButton('Continue with Google');

    expect(await screen.findByText('Your personal space is ready')).toBeOnTheScreen();
  });

  it('marks the method last used on this device', async () => {
    const { email } = await createUserWithMethods('google');
    await renderAppWithAccounts(email);
    await pressButton('Continue with Google');
    await openSettings();

    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    expect(await screen.findByLabelText('Last used on this phone: Google')).toBeOnTheScreen();
  });
});

describe('the sign-in methods in Settings', () => {
  it('link Google', async () => {
    const googleEmail = createTestEmail();
    await renderAppWithAccounts(googleEmail, await createUserWithMethods('email'));
    await openSettings();

    await pressButton('Link Google');

    expect(await screen.findByText(googleEmail)).toBeOnTheScreen();
  });

  it('show a provider as linked while the list cannot be read', async () => {
    const device = await renderAppWithAccounts(
      createTestEmail(),
      await createUserWithMethods('email'),
    );
    await openSettings();
    await screen.findByRole('button', { name: 'Link Apple' });
    device.proxy.refusePath('listSignInMethods');

    await pressButton('Link Apple');

    expect(await screen.findByRole('button', { name: 'Unlink Apple' })).toBeOnTheScreen();
  });

  it('link an email address with its code', async () => {
    const email = createTestEmail();
    await renderApp({ user: await createUserWithMethods('apple') });
    await openSettings();

    await pressButton('Link Email');
    await enterText('Email', email);
    await pressButton('Send code');
    await screen.findByText('Check your email');
    await enterText('Code', await readEmailCode(email));

    expect(await screen.findByRole('button', { name: 'Unlink Email' })).toBeOnTheScreen();
  });

  it('explain that a method belongs to another account', async () => {
    const otherUser = await createUserWithMethods('apple');
    await renderAppWithAccounts(otherUser.email, await createUserWithMethods('email'));
    await openSettings();

    await pressButton('Link Apple');

    expect(await screen.findByText(/belongs to another Streamside account/)).toBeOnTheScreen();
  });

  it('offer no way to unlink the last one', async () => {
    await renderApp({ user: await createUserWithMethods('email', 'google') });
    await openSettings();

    await pressButton('Unlink Google');
    await screen.findByText('Unlink Google?');
    await pressButton('Unlink');

    await screen.findByText(/Your only method can’t be unlinked/);
    expect(screen.queryByRole('button', { name: 'Unlink Email' })).toBeNull();
  });

  it('are disabled offline', async () => {
    const device = await renderApp({ user: await createUserWithMethods('email') });
    await openSettings();
    await screen.findByRole('button', { name: 'Link Google' });

    device.goOffline();

    await screen.findByText(/once you’re back online/);
    expect(screen.getByRole('button', { name: 'Link Google' })).toBeDisabled();
  });
});
