import { handlePostChange } from './postChange';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { createPostData } from '../../../tests/support/fixtures';

it.each(['life', 'meditation'])(
  'deletes the photo that an edit removes from a %s post',
  async (kind) => {
    const firestore = createIsolatedFirestore();
    const postRef = firestore.doc('posts/post');
    const photoRef = postRef.collection('photos').doc('booklet');
    await photoRef.set({ ownerId: 'grace' });
    const photos = [{ key: photoRef.path, width: 800, height: 600, brightness: 0 }];
    await postRef.set(createPostData('grace', { kind, photos }));
    const before = await postRef.get();
    await postRef.update({ photos: [], revision: 2 });

    await handlePostChange(firestore, before, await postRef.get());

    expect((await photoRef.get()).exists).toBe(false);
  },
);
