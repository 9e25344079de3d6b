import { screen } from '@testing-library/react-native';

import { requestAccountDeletion } from '@/services/accounts/accountDeletion';
import { cleanUpFormerUsers } from '@/services/accounts/formerUsers';

import { writeDocuments } from '../support/database';
import { createSignedInUser, createTestUser } from '../support/fixtures';
import { LIFE_BODY_LABEL, openLifeComposer } from '../support/lifeComposer';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

async function signOutOfflineWithUnsentText() {
  const user = await createTestUser();
  const device = await startHeadlessApp({ user });
  await device.fakes.pushGateway.register();
  device.goOffline();
  await device.getSession().unsentTexts.putRecords({ input: 'Written offline' });
  await device.getAppStore().signOut();
  const listOwnerIds = () => device.getDependencies().storage.listOwnerIds('data');
  return { ...device, ...user, listOwnerIds };
}

it('erases the unsent writing of an account that was deleted while the device was offline', async () => {
  const { userId, goOnline, listOwnerIds } = await signOutOfflineWithUnsentText();
  await writeDocuments({ [`accountDeletions/${userId}`]: { requestedAt: new Date() } });

  goOnline();

  await waitUntil(async () => expect(await listOwnerIds()).not.toContain(userId));
});

it('erases the queued post of a signed-in account that another device deleted', async () => {
  const user = await createSignedInUser();
  const device = await renderApp({ user });
  const listOwnerIds = () => device.getDependencies().storage.listOwnerIds('data');
  await openLifeComposer();
  await enterText(LIFE_BODY_LABEL, 'Written offline');
  await screen.findByRole('button', { name: 'Post privately' });
  device.goOffline();
  await pressButton('Post privately');
  await waitUntil(async () => expect(await listOwnerIds()).toContain(user.userId));
  await device.terminateApp();
  const authUser = user.auth.currentUser;
  await requestAccountDeletion(user);
  // Without its Auth user, the device is signed out before it can read anything of the account.
  await waitUntil(() => expect(authUser.reload()).rejects.toThrow());

  device.goOnline();
  await device.restart();

  await waitUntil(async () => expect(await listOwnerIds()).not.toContain(user.userId));
});

it('keeps the unsent writing of an account that still exists', async () => {
  const device = await signOutOfflineWithUnsentText();
  device.goOnline();

  await cleanUpFormerUsers(
    device.getDependencies(),
    () => device.getAppStore().device.getState().userId,
  );

  expect(await device.listOwnerIds()).toContain(device.userId);
});

it('gives up the push token after a sign-out offline', async () => {
  const { fakes } = await signOutOfflineWithUnsentText();

  await waitUntil(() => expect(fakes.pushGateway.state.isRegistered).toBe(false));
});
