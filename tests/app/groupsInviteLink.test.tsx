import { screen } from '@testing-library/react-native';

import { createInviteLink } from '@streamside/domain/groups/inviteCode';

import { readDocument } from '../support/database';
import { createTestEmail, createTestUser } from '../support/fixtures';
import { createTuesdayGroup } from '../support/groupActions';
import { pressButton, renderApp } from '../support/renderApp';
import { completeProfileSetup, signInWithEmail } from '../support/signUpActions';

const mockLinking = { launchUrl: null, listeners: new Set<(event: { url: string }) => void>() };

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinking.launchUrl,
  clearInitialURL: () => (mockLinking.launchUrl = null),
  addEventListener(_type, listener) {
    mockLinking.listeners.add(listener);
    return { remove: () => mockLinking.listeners.delete(listener) };
  },
}));

function openLink(inviteCode: string) {
  for (const listener of mockLinking.listeners) listener({ url: createInviteLink(inviteCode) });
}

it('survives a restart, sign-in and profile setup, then joins on confirmation', async () => {
  const { inviteCode } = await createTuesdayGroup();
  mockLinking.launchUrl = createInviteLink(inviteCode);
  const device = await renderApp();
  await screen.findByRole('button', { name: 'Continue with email' });

  await device.restart();
  await signInWithEmail(createTestEmail());
  await completeProfileSetup();
  await pressButton('Join group');

  expect(await screen.findByText('3 members')).toBeOnTheScreen();
});

it('joins nothing and does not open again after Not now', async () => {
  const [{ groupId, inviteCode }, user] = await Promise.all([
    createTuesdayGroup(),
    createTestUser(),
  ]);
  const device = await renderApp({ user });
  openLink(inviteCode);

  await pressButton('Not now');
  await device.restart();

  expect(await screen.findByText('Join or create a group to see posts')).toBeOnTheScreen();
  expect((await readDocument(`groups/${groupId}`)).memberIds).not.toContain(user.userId);
});

it('opens the group for a member', async () => {
  const { member, inviteCode } = await createTuesdayGroup();
  await renderApp({ user: member });

  openLink(inviteCode);

  expect(await screen.findByRole('button', { name: 'Group chat' })).toBeOnTheScreen();
});

it('says when the code of a link no longer exists', async () => {
  await renderApp({ user: await createTestUser() });

  openLink('AAAAAAAA');

  expect(await screen.findByText('Code not found')).toBeOnTheScreen();
});
