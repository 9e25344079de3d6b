import { screen } from '@testing-library/react-native';

import { getVariantKeys } from '@streamside/domain/photos/photoKeys';

import { readDocument, readDocuments } from '../support/database';
import { createTestUser } from '../support/fixtures';
import { createImageUri, selectLibraryImages } from '../support/imageMocks';
import { finishEdit } from '../support/lifeComposer';
import { pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

describe('the avatar', () => {
  async function launchEditProfile() {
    const user = await createTestUser();
    const device = await renderApp({ user });
    await pressButton('My profile');
    await pressButton('Edit profile');
    return { device, userPath: `users/${user.userId}` };
  }

  async function chooseAvatar(buttonName: string) {
    selectLibraryImages([createImageUri()]);
    await pressButton(buttonName);
    await pressButton('Choose from library');
    await finishEdit();
  }

  it('stores a square photo, and deletes the one that it replaces', async () => {
    const { userPath } = await launchEditProfile();
    await chooseAvatar('Add a photo');
    await chooseAvatar('Change photo');

    const { avatar } = await readDocument(userPath);
    expect(avatar).toMatchObject({ width: 600, height: 600 });
    await waitUntil(async () => {
      const storedPhotos = await readDocuments(`${userPath}/photos`);
      const storedKeys = storedPhotos.map(({ id }) => `${userPath}/photos/${id}`);
      expect(storedKeys).toEqual(getVariantKeys(avatar.key));
    });
  });

  it('deletes the bytes of a removed avatar', async () => {
    const { userPath } = await launchEditProfile();
    await chooseAvatar('Add a photo');

    await pressButton('Change photo');
    await pressButton('Remove photo');

    await screen.findByRole('button', { name: 'Add a photo' });
    await waitUntil(async () => expect(await readDocuments(`${userPath}/photos`)).toEqual([]));
  });

  it('keeps the editor open with the reason when the upload fails', async () => {
    const { device } = await launchEditProfile();
    selectLibraryImages([createImageUri()]);
    await pressButton('Add a photo');
    await pressButton('Choose from library');
    await screen.findByText('Edit photo');

    device.goOffline();
    await pressButton('Done');

    expect(await screen.findByRole('alert', { name: /You’re offline/ })).toBeOnTheScreen();
  });
});
