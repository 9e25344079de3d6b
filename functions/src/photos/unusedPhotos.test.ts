import { getVariantKeys } from '@streamside/domain/photos/photoKeys';

import { deleteUnusedPhotos } from './unusedPhotos';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';

function setUpPost() {
  const firestore = createIsolatedFirestore();
  const postRef = firestore.doc('posts/post');
  return {
    async uploadPhoto(id: string) {
      const key = `${postRef.path}/photos/${id}`;
      await Promise.all(getVariantKeys(key).map((path) => firestore.doc(path).set({})));
      return { key, width: 800, height: 600, brightness: 0 };
    },
    writePost: () => postRef.set({}).then(() => postRef.get()),
    readPhotoIds: async () => (await postRef.collection('photos').get()).docs.map(({ id }) => id),
  };
}

it('deletes both variants of a photo that the parent does not use', async () => {
  const { uploadPhoto, writePost, readPhotoIds } = setUpPost();
  await uploadPhoto('removed');
  const keptPhoto = await uploadPhoto('kept');

  await deleteUnusedPhotos(await writePost(), [keptPhoto]);

  expect(await readPhotoIds()).toEqual(['kept', 'kept-thumbnail']);
});

it('keeps a photo uploaded for a later write when the event arrives late', async () => {
  const { uploadPhoto, writePost, readPhotoIds } = setUpPost();
  const earlierVersion = await writePost();
  await uploadPhoto('next');

  await deleteUnusedPhotos(earlierVersion, []);

  expect(await readPhotoIds()).toEqual(['next', 'next-thumbnail']);
});
