import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Bytes } from 'firebase/firestore/lite';

import { getVariantKeys } from '@streamside/domain/photos/photoKeys';

import { writeDocuments } from '../support/database';
import { createTestPost, createTestUser } from '../support/fixtures';
import { pressButton, renderApp } from '../support/renderApp';

describe('viewing photos', () => {
  /** A post whose two photos are not stored until `storePhotos` is called. */
  async function setUpPhotoPost() {
    const user = await createTestUser();
    const postPath = `posts/${await createTestPost(user, { kind: 'life' })}`;
    const size = { width: 800, height: 600, brightness: 0 };
    const photos = ['a', 'b'].map((id) => ({ key: `${postPath}/photos/${id}`, ...size }));
    await writeDocuments({ [postPath]: { photos } });
    const data = { bytes: Bytes.fromUint8Array(new Uint8Array(8)) };
    const keys = photos.flatMap(({ key }) => getVariantKeys(key));
    const storePhotos = () => writeDocuments(Object.fromEntries(keys.map((key) => [key, data])));
    return { user, storePhotos };
  }

  it('opens the viewer at the pressed photo and steps through the others', async () => {
    const { user, storePhotos } = await setUpPhotoPost();
    await storePhotos();
    await renderApp({ user });
    fireEvent.press(await screen.findByLabelText('2 photos'));

    await pressButton('Open photo 2 of 2');
    await screen.findByText('2 of 2');
    await pressButton('Previous photo');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  it('shows a failed photo as such, and loads it on Retry', async () => {
    const { user, storePhotos } = await setUpPhotoPost();
    await renderApp({ user });
    fireEvent.press(await screen.findByText('Photo didn’t load'));
    await pressButton('Open photo 1 of 2');
    await screen.findByText('The full-size photo didn’t load');

    await storePhotos();
    await pressButton('Retry');

    expect(await screen.findAllByTestId('photo-full')).not.toHaveLength(0);
  });

  it('downloads a photo again after its cached file was purged', async () => {
    const { user, storePhotos } = await setUpPhotoPost();
    await storePhotos();
    const device = await renderApp({ user });
    const image = await screen.findByTestId('photo-thumbnail');
    const purgedSource = image.props.source;

    await device.fakes.fileStore.deletePath('cache', user.userId);
    fireEvent(image, 'error', { nativeEvent: { error: 'No such file' } });

    await waitFor(() =>
      expect(screen.getByTestId('photo-thumbnail').props.source).not.toEqual(purgedSource),
    );
  });
});
