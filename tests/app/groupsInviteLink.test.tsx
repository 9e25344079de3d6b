import { screen } from '@testing-library/react-native';

import { readDocument } from '../support/database';
import { createTestEmail, createTestUser } from '../support/fixtures';
import { createTuesdayGroup } from '../support/groupActions';
import { openSystemLink } from '../support/nativeState';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { completeProfileSetup, signInWithEmail } from '../support/signUpActions';

const WEB_LINK = 'https://example.com/join?code=';
const SCHEME_LINK = 'streamside://join/';

const findInvitation = () => screen.findByRole('button', { name: 'Join group' });

describe.each([WEB_LINK, SCHEME_LINK])('a link that starts with %s', (linkPrefix) => {
  it('opens the invitation when it launches the app', async () => {
    const { inviteCode } = await createTuesdayGroup();
    const device = await renderApp({ user: await createTestUser() });
    await device.terminateApp();

    openSystemLink(linkPrefix + inviteCode);
    await device.restart();

    expect(await findInvitation()).toBeOnTheScreen();
  });

  it('opens the invitation in the running app', async () => {
    const { inviteCode } = await createTuesdayGroup();
    await renderApp({ user: await createTestUser() });

    openSystemLink(linkPrefix + inviteCode);

    expect(await findInvitation()).toBeOnTheScreen();
  });
});

it('keeps a code that is pasted on the sign-in screen through sign-in and setup', async () => {
  const { inviteCode } = await createTuesdayGroup();
  await renderApp();

  await pressButton('Have an invitation?');
  await enterText('Invite code', `초대 코드: ${inviteCode}`);
  await pressButton('Continue');
  await signInWithEmail(createTestEmail());
  await completeProfileSetup();

  expect(await findInvitation()).toBeOnTheScreen();
});

it('opens an unanswered invitation again after a restart', async () => {
  const { inviteCode } = await createTuesdayGroup();
  const device = await renderApp({ user: await createTestUser() });
  openSystemLink(WEB_LINK + inviteCode);
  await findInvitation();

  await device.restart();

  expect(await findInvitation()).toBeOnTheScreen();
});

it('joins nothing and does not open again after Not now', async () => {
  const [{ groupId, inviteCode }, user] = await Promise.all([
    createTuesdayGroup(),
    createTestUser(),
  ]);
  const device = await renderApp({ user });
  openSystemLink(WEB_LINK + inviteCode);

  await pressButton('Not now');
  await device.restart();

  expect(await screen.findByText('Join or create a group to see posts')).toBeOnTheScreen();
  expect((await readDocument(`groups/${groupId}`)).memberIds).not.toContain(user.userId);
});

it('opens the group for a member', async () => {
  const { member, inviteCode } = await createTuesdayGroup();
  await renderApp({ user: member });

  openSystemLink(WEB_LINK + inviteCode);

  expect(await screen.findByRole('button', { name: 'Group chat' })).toBeOnTheScreen();
});

it('says when the code of a link no longer exists', async () => {
  await renderApp({ user: await createTestUser() });

  openSystemLink(`${WEB_LINK}AAAAAAAA`);

  expect(await screen.findByText('Code not found')).toBeOnTheScreen();
});
