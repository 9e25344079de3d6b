import { screen } from '@testing-library/react-native';

import { readEmailCode } from './database';
import { enterText, pressButton, pressControl } from './renderApp';

export async function signInWithEmail(email: string) {
  await pressButton('Continue with email');
  await enterText('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await enterText('Code', await readEmailCode(email));
}

export async function completeProfileSetup() {
  await enterText('Name', 'Hannah Lee');
  await pressControl('checkbox', 'I am 14 or older');
  await pressControl('checkbox', /I agree to the Community Guidelines/);
  await pressControl('checkbox', /I consent/);
  await pressButton('Get started');
}
