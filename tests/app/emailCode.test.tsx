import { fireEvent, screen } from '@testing-library/react-native';

import { requestEmailCodeContract } from '@streamside/domain/accounts/emailCode';

import { invokeCallable } from '@/services/firebase/requests';

import { readEmailCode } from '../support/database';
import { createSignedOutClient, createTestEmail } from '../support/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const SETUP_TEXT = 'Your personal space is ready';

async function sendCode(email: string) {
  await pressButton('Continue with email');
  await enterText('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return readEmailCode(email);
}

it('reaches the code field again after a restart', async () => {
  const device = await renderApp();
  const code = await sendCode(createTestEmail());

  await device.restart();
  await pressButton('Continue with email');
  await pressButton('I already have a code');
  await enterText('Code', code);

  expect(await screen.findByText(SETUP_TEXT)).toBeOnTheScreen();
});

it('opens the code field when the request is rate-limited', async () => {
  const email = createTestEmail();
  await renderApp();
  await invokeCallable(createSignedOutClient(), requestEmailCodeContract, { email });

  await enterText('Code', await sendCode(email));

  expect(await screen.findByText(SETUP_TEXT)).toBeOnTheScreen();
});

it('sends a code whose last digit was corrected during the check', async () => {
  await renderApp();
  const code = await sendCode(createTestEmail());
  const mistypedCode = `${code.slice(0, -1)}${(Number(code.at(-1)) + 1) % 10}`;

  for (const text of [mistypedCode, code])
    fireEvent.changeText(screen.getByLabelText('Code'), text);

  expect(await screen.findByText(SETUP_TEXT)).toBeOnTheScreen();
});

it('accepts the code again after the network failed behind it', async () => {
  const { proxy } = await renderApp();
  const code = await sendCode(createTestEmail());
  proxy.refusePath('signInWithCustomToken');
  await enterText('Code', code);
  await screen.findByText(/We couldn’t reach the server/);

  proxy.refusePath();
  await pressButton('Continue');

  expect(await screen.findByText(SETUP_TEXT)).toBeOnTheScreen();
});
