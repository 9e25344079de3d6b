import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Bytes } from 'firebase/firestore/lite';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getVariantKeys } from '@streamside/domain/photos/photoKeys';

import { createChatMembers, readMessages } from '../support/conversationFixtures';
import { readDocuments, where, writeDocuments } from '../support/database';
import { createTestPost, createTestUser } from '../support/fixtures';
import {
  createImageUri,
  imagePickerMock,
  selectLibraryImages,
  UNREADABLE_IMAGE_URI,
} from '../support/imageMocks';
import {
  attachPhotos,
  chooseFromLibrary,
  finishEdit,
  openLifeComposer,
} from '../support/lifeComposer';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';
import { openThread } from '../support/threadActions';
import { waitUntil } from '../support/waitUntil';

const BODY_LABEL = 'What you’d like to share';

async function launchComposer(overrides = {}) {
  const user = await createTestUser();
  const device = await renderApp({ user, overrides });
  await openLifeComposer();
  async function publishPost() {
    await pressButton('Post privately');
    return waitUntil(async () => {
      const [post] = await readDocuments('posts', where('authorId', '==', user.userId));
      expect(post?.status).toBe('published');
      return post;
    });
  }
  return { device, publishPost };
}

/** Holds the next encoded image before it is written, until the returned function is called. */
function pauseEncoding({ fakes: { fileStore } }) {
  const { writeBytes } = fileStore;
  let resumeEncoding: () => void;
  const pause = new Promise<void>((resolve) => (resumeEncoding = resolve));
  jest
    .spyOn(fileStore, 'writeBytes')
    .mockImplementationOnce((...args) => pause.then(() => writeBytes(...args)));
  return resumeEncoding;
}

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

describe('the life composer', () => {
  it('posts a category, text and photos, and shows the count in the feed', async () => {
    const { publishPost } = await launchComposer();
    await pressControl('radio', 'Thanks');
    await enterText(BODY_LABEL, ' A walk by the river ');
    await attachPhotos(3);
    await pressButton('Remove photo 2');

    expect(await publishPost()).toMatchObject({ category: 'thanks', body: 'A walk by the river' });
    expect(await screen.findByLabelText('2 photos')).toBeOnTheScreen();
  });

  it('needs text or a photo', async () => {
    await launchComposer();
    await enterText(BODY_LABEL, ' \n');
    await pressButton('Post privately');

    expect(await screen.findByText('Write something or add a photo.')).toBeOnTheScreen();
  });

  it('shows that a post is retrying while its upload fails', async () => {
    const mediaStore = { put: () => Promise.reject({ code: 'unavailable' }), urlFor: jest.fn() };
    await launchComposer({ mediaStore });
    await attachPhotos(1);
    await pressButton('Post privately');

    expect(await screen.findByText(/Retrying…/)).toBeOnTheScreen();
    expect(await screen.findByTestId('photo-thumbnail')).toBeOnTheScreen();
  });

  it('holds the Post button while a picked photo is being prepared', async () => {
    const { device } = await launchComposer();
    pauseEncoding(device);
    await chooseFromLibrary([createImageUri()]);

    await screen.findByLabelText('Preparing photo');

    expect(await screen.findByRole('button', { name: 'Post privately' })).toBeBusy();
  });

  it('holds the Post button until the picker has returned its images', async () => {
    await launchComposer();
    imagePickerMock.launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Add photos');

    await pressButton('Choose from library');

    expect(
      await screen.findByRole('button', { name: 'Post privately', busy: true }),
    ).toBeOnTheScreen();
  });

  it('keeps a photo in the draft when it closes during the encoding', async () => {
    const { device } = await launchComposer();
    const resumeEncoding = pauseEncoding(device);
    await chooseFromLibrary([createImageUri()]);
    await screen.findByLabelText('Preparing photo');

    await pressButton('Close');
    await waitFor(() => expect(screen.queryByLabelText(BODY_LABEL)).toBeNull());
    resumeEncoding();

    await openLifeComposer();
    expect(await screen.findByText('1 photo')).toBeOnTheScreen();
  });

  it('keeps the first photos when a picker returns more than there is room for', async () => {
    await launchComposer();
    await attachPhotos(3);
    await chooseFromLibrary([createImageUri(), createImageUri(), createImageUri()]);

    expect(await screen.findByText(/There was room for 2 photos/)).toBeOnTheScreen();
    expect(await screen.findByText('5 of 5')).toBeOnTheScreen();
  });

  it('reports an unreadable image and keeps everything else', async () => {
    await launchComposer();
    await enterText(BODY_LABEL, 'A walk by the river');
    await chooseFromLibrary([UNREADABLE_IMAGE_URI, createImageUri()]);

    expect(await screen.findByText(/That image couldn’t be opened/)).toBeOnTheScreen();
    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
    expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue('A walk by the river');
  });
});

describe('permissions', () => {
  it('asks for none to open the photo library', async () => {
    imagePickerMock.requestCameraPermissionsAsync.mockClear();
    await launchComposer();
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
      const { device } = await launchComposer();
      denyAccess();
      await pressButton('Add photos');
      await pressButton(source);

      await screen.findByText(expectedTitle);
      await pressButton('Open Settings');

      await waitFor(() => expect(device.fakes.systemUi.openAppSettings).toHaveBeenCalled());
    },
  );
});

describe('the photo editor', () => {
  async function launchEditor() {
    const composer = await launchComposer();
    await attachPhotos(1);
    await pressButton('Edit photo 1');
    return composer;
  }

  it('stores the rotation and the chosen shape', async () => {
    const { publishPost } = await launchEditor();
    await pressButton('Rotate');
    await pressControl('radio', '4:5');
    await finishEdit();

    expect((await publishPost()).photos).toMatchObject([{ width: 600, height: 750 }]);
  });

  it('crops by dragging a corner', async () => {
    const { publishPost } = await launchEditor();
    // With its 22-point margins, the canvas shows the photo at half of its size.
    const layout = { width: 444, height: 600 };
    fireEvent(await screen.findByTestId('crop-canvas'), 'layout', { nativeEvent: { layout } });
    await screen.findByLabelText('Crop area');

    const translation = { translationX: -100, translationY: -50 };
    fireGestureHandler(getByGestureTestId('crop-bottomRight'), [
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]);
    await finishEdit();

    expect((await publishPost()).photos).toMatchObject([{ width: 600, height: 500 }]);
  });

  it('draws the chosen brightness in the feed', async () => {
    const { publishPost } = await launchEditor();
    // The slider's middle, 100, is the photo's own brightness.
    fireEvent(await screen.findByLabelText('Brightness'), 'valueChange', 60);
    await finishEdit();

    expect((await publishPost()).photos).toMatchObject([{ brightness: -40 }]);
    expect(await screen.findByTestId('brightness-overlay')).toHaveStyle({ opacity: 0.2 });
  });

  it('resets an earlier edit to the picked photo', async () => {
    const { publishPost } = await launchEditor();
    await pressControl('radio', '1:1');
    await finishEdit();

    await pressButton('Edit photo 1');
    await pressButton('Reset');
    await finishEdit();

    expect((await publishPost()).photos).toMatchObject([{ width: 800, height: 600 }]);
  });

  it('asks before Android’s Back drops an edit', async () => {
    await launchEditor();
    await pressButton('Rotate');

    fireEvent(screen.getByText('Rotate'), 'requestClose');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    const { publishPost } = await launchEditor();
    await pressButton('Rotate');
    await pressButton('Cancel');

    expect((await publishPost()).photos).toMatchObject([{ width: 800, height: 600 }]);
  });
});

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
