import { screen, waitFor } from '@testing-library/react-native';

import { createImageUri, selectLibraryImages } from './imageMocks';
import { enterText, pressButton } from './renderApp';

export async function openLifeComposer() {
  await pressButton('Write');
  await pressButton(/Grace, thanks or a prayer request/);
}

/** For a user whose audience is Only me. */
export async function postPrivately(body: string) {
  await openLifeComposer();
  await enterText('What you’d like to share', body);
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
