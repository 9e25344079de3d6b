import { screen, waitFor } from '@testing-library/react-native';

import { createChatMembers, readMessages } from '../support/conversationFixtures';
import {
  createImageUri,
  imagePickerMock,
  pauseEncoding,
  selectLibraryImages,
} from '../support/imageMocks';
import { attachPhotos, launchLifeComposer } from '../support/lifeComposer';
import { pressButton } from '../support/renderApp';
import { openThread } from '../support/threadActions';
import { waitUntil } from '../support/waitUntil';

it('sends a chat photo when the thread closes during the encoding', async () => {
  const { hannah, groupChatId } = await createChatMembers();
  const resumeEncoding = pauseEncoding(await openThread(hannah));
  selectLibraryImages([createImageUri()]);
  await pressButton('Send a photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: /: Photo$/ });

  await pressButton('Back');
  await waitFor(() => expect(screen.queryByLabelText('Send a message')).toBeNull());
  resumeEncoding();

  await waitUntil(async () =>
    expect(await readMessages(groupChatId)).toMatchObject([{ photo: { width: 800 } }]),
  );
});

describe('photo permissions', () => {
  it('asks for none to open the photo library', async () => {
    imagePickerMock.requestCameraPermissionsAsync.mockClear();
    await launchLifeComposer();
    await attachPhotos(1);

    expect(imagePickerMock.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    {
      source: 'Take a photo',
      expectedTitle: 'Allow access to the camera',
      denyAccess: () =>
        imagePickerMock.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false }),
    },
    {
      source: 'Choose from library',
      expectedTitle: 'Allow access to your photos',
      denyAccess: () =>
        imagePickerMock.launchImageLibraryAsync.mockRejectedValueOnce({
          code: 'ERR_USER_REJECTED_PERMISSIONS',
        }),
    },
  ])(
    'links to the settings when "$source" is denied',
    async ({ source, expectedTitle, denyAccess }) => {
      const { device } = await launchLifeComposer();
      denyAccess();
      await pressButton('Add photos');
      await pressButton(source);

      await screen.findByText(expectedTitle);
      await pressButton('Open Settings');

      await waitFor(() => expect(device.fakes.systemUi.openAppSettings).toHaveBeenCalled());
    },
  );
});
