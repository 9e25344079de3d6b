import { screen, waitFor } from '@testing-library/react-native';

import { readDocuments, where } from './database';
import { createTestUser } from './fixtures';
import { createImageUri, selectLibraryImages } from './imageMocks';
import { enterText, pressButton, renderApp } from './renderApp';
import { waitUntil } from './waitUntil';

export const LIFE_BODY_LABEL = 'What you’d like to share';

export async function openLifeComposer() {
  await pressButton('Write');
  await pressButton(/Grace, thanks or a prayer request/);
}

export async function launchLifeComposer(overrides = {}) {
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

/** For a user whose audience is Only me. */
export async function postPrivately(body: string) {
  await openLifeComposer();
  await enterText(LIFE_BODY_LABEL, body);
  await pressButton('Post privately');
}

export async function chooseFromLibrary(uris: string[]) {
  selectLibraryImages(uris);
  await pressButton('Add photos');
  await pressButton('Choose from library');
}

/** Attaches 800×600 photos to a composer that has none. */
export async function attachPhotos(photoCount: number) {
  await chooseFromLibrary(Array.from({ length: photoCount }, () => createImageUri()));
  await screen.findByText(`${photoCount} of 5`);
}

/** Presses Done in the photo editor and waits until it closes. */
export async function finishEdit() {
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByText('Rotate')).not.toBeOnTheScreen());
}
