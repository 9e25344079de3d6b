import { screen } from '@testing-library/react-native';

import { readDocuments, where } from '../support/database';
import { createTestEmail } from '../support/fixtures';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import { completeProfileSetup, signInWithEmail } from '../support/signUpActions';

describe('Personal space at sign-up', () => {
  it('shows an empty feed and only the personal space to a new account', async () => {
    await renderApp();

    await signInWithEmail(createTestEmail());
    await completeProfileSetup();

    expect(await screen.findByText('Join or create a group to see posts')).toBeOnTheScreen();
    await pressTab('Groups');
    expect(await screen.findByText('Personal space')).toBeOnTheScreen();
    expect(screen.queryByText(/\d+ members?/)).toBeNull();
  });

  it('removes the empty account when the user declines', async () => {
    const email = createTestEmail();
    await renderApp();
    await signInWithEmail(email);

    await pressButton('Decline');
    await pressButton('Remove and go back');

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
    expect(await readDocuments('emailIdentities', where('email', '==', email))).toEqual([]);
  });
});
