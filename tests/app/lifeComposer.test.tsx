import { screen, waitFor } from '@testing-library/react-native';

import {
  createImageUri,
  imagePickerMock,
  pauseEncoding,
  UNREADABLE_IMAGE_URI,
} from '../support/imageMocks';
import {
  attachPhotos,
  chooseFromLibrary,
  launchLifeComposer,
  LIFE_BODY_LABEL,
  openLifeComposer,
} from '../support/lifeComposer';
import { enterText, pressButton, pressControl } from '../support/renderApp';

describe('the life composer', () => {
  it('posts a category, text and photos, and shows the count in the feed', async () => {
    const { publishPost } = await launchLifeComposer();
    await pressControl('radio', 'Thanks');
    await enterText(LIFE_BODY_LABEL, ' A walk by the river ');
    await attachPhotos(3);
    await pressButton('Remove photo 2');

    expect(await publishPost()).toMatchObject({ category: 'thanks', body: 'A walk by the river' });
    expect(await screen.findByLabelText('2 photos')).toBeOnTheScreen();
  });

  it('needs text or a photo', async () => {
    await launchLifeComposer();
    await enterText(LIFE_BODY_LABEL, ' \n');
    await pressButton('Post privately');

    expect(await screen.findByText('Write something or add a photo.')).toBeOnTheScreen();
  });

  it('shows that a post is retrying while its upload fails', async () => {
    const mediaStore = { put: () => Promise.reject({ code: 'unavailable' }), urlFor: jest.fn() };
    await launchLifeComposer({ mediaStore });
    await attachPhotos(1);
    await pressButton('Post privately');

    expect(await screen.findByText(/Retrying…/)).toBeOnTheScreen();
    expect(await screen.findByTestId('photo-thumbnail')).toBeOnTheScreen();
  });

  it('holds the Post button while a picked photo is being prepared', async () => {
    const { device } = await launchLifeComposer();
    pauseEncoding(device);
    await chooseFromLibrary([createImageUri()]);

    await screen.findByLabelText('Preparing photo');

    expect(await screen.findByRole('button', { name: 'Post privately' })).toBeBusy();
  });

  it('holds the Post button until the picker has returned its images', async () => {
    await launchLifeComposer();
    imagePickerMock.launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Add photos');

    await pressButton('Choose from library');

    expect(
      await screen.findByRole('button', { name: 'Post privately', busy: true }),
    ).toBeOnTheScreen();
  });

  it('keeps a photo in the draft when it closes during the encoding', async () => {
    const { device } = await launchLifeComposer();
    const resumeEncoding = pauseEncoding(device);
    await chooseFromLibrary([createImageUri()]);
    await screen.findByLabelText('Preparing photo');

    await pressButton('Close');
    await waitFor(() => expect(screen.queryByLabelText(LIFE_BODY_LABEL)).toBeNull());
    resumeEncoding();

    await openLifeComposer();
    expect(await screen.findByText('1 photo')).toBeOnTheScreen();
  });

  it('keeps the first photos when a picker returns more than there is room for', async () => {
    await launchLifeComposer();
    await attachPhotos(3);
    await chooseFromLibrary([createImageUri(), createImageUri(), createImageUri()]);

    expect(await screen.findByText(/There was room for 2 photos/)).toBeOnTheScreen();
    expect(await screen.findByText('5 of 5')).toBeOnTheScreen();
  });

  it('reports an unreadable image and keeps everything else', async () => {
    await launchLifeComposer();
    await enterText(LIFE_BODY_LABEL, 'A walk by the river');
    await chooseFromLibrary([UNREADABLE_IMAGE_URI, createImageUri()]);

    expect(await screen.findByText(/That image couldn’t be opened/)).toBeOnTheScreen();
    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
    expect(screen.getByLabelText(LIFE_BODY_LABEL)).toHaveDisplayValue('A walk by the river');
  });
});
