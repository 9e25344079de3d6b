import { screen } from '@testing-library/react-native';

import { DEFAULT_APPEARANCE } from '@streamside/domain/accounts/userSettings';

import { readDocument } from '../support/database';
import { createTestEmail, createTestUser } from '../support/fixtures';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';
import { completeProfileSetup, signInWithEmail } from '../support/signUpActions';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

it('starts from the device’s language after another user signs out', async () => {
  const device = await renderApp({ user: await createTestUser('Hannah Lee', { locale: 'ko' }) });
  await screen.findAllByRole('tab', { name: '그룹' });

  await device.getDependencies().firebaseClient.auth.signOut();

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

it('starts from the default appearance after another user signs out', async () => {
  const appearance = { themeMode: 'dark', colorTheme: 'olive', textSize: 'largest' };
  const appStore = (
    await startHeadlessApp({ user: await createTestUser('Hannah Lee', appearance) })
  ).getAppStore();
  await waitUntil(() => expect(appStore.device.getState().display).toMatchObject(appearance));

  await appStore.signOut();

  expect(appStore.device.getState().display).toMatchObject(DEFAULT_APPEARANCE);
});

it('switches the language on the sign-in screen', async () => {
  await renderApp();

  await pressButton('Language: English');
  await pressButton('한국어');

  expect(await screen.findByRole('button', { name: '이메일로 계속하기' })).toBeOnTheScreen();
});

it('does not start until the user confirms their age', async () => {
  await renderApp();
  await signInWithEmail(createTestEmail());
  await enterText('Name', 'Hannah Lee');
  await pressControl('checkbox', /I agree to the Community Guidelines/);
  await pressControl('checkbox', /I consent/);

  await pressButton('Get started');

  expect(await screen.findByText('Check all three boxes to continue.')).toBeOnTheScreen();
});

it('stores the text size that was chosen in setup', async () => {
  const { getDependencies } = await renderApp();
  await signInWithEmail(createTestEmail());

  await pressButton(/^Text size/);
  await pressButton('Largest');
  await completeProfileSetup();

  await screen.findAllByRole('tab');
  const { uid } = getDependencies().firebaseClient.auth.currentUser;
  expect(await readDocument(`userSettings/${uid}`)).toMatchObject({ textSize: 'largest' });
});
