import { DAY_MS } from '@streamside/domain/moderation/restriction';

import { deleteExcessFiles, sweepPhotoFiles } from './photoSweep';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';

async function setUpDocuments(dataByPath: Record<string, object>) {
  const firestore = createIsolatedFirestore();
  await Promise.all(
    Object.entries(dataByPath).map(([path, data]) => firestore.doc(path).set(data)),
  );
  const listFileIds = async () =>
    (await firestore.collectionGroup('photos').get()).docs.map(({ id }) => id);
  return { firestore, listFileIds };
}

const createFile = (ageInDays: number) => ({
  createdAt: new Date(Date.now() - ageInDays * DAY_MS),
});

describe('sweepPhotoFiles', () => {
  it.each([
    ['posts/post', (key: string) => ({ 'posts/post': { photos: [{ key }] } })],
    ['users/user', (key: string) => ({ 'users/user': { avatar: { key } } })],
    [
      'conversations/chat',
      (key: string) => ({ 'conversations/chat/messages/message': { photo: { key } } }),
    ],
  ])(
    'keeps only the referenced and the recent files of %s',
    async (parentPath, createReference) => {
      const { firestore, listFileIds } = await setUpDocuments({
        ...createReference(`${parentPath}/photos/shown`),
        [`${parentPath}/photos/abandoned`]: createFile(3),
        [`${parentPath}/photos/recent`]: createFile(1),
        [`${parentPath}/photos/shown`]: createFile(3),
        [`${parentPath}/photos/shown-thumbnail`]: createFile(3),
      });

      await sweepPhotoFiles(firestore, Date.now());

      expect(await listFileIds()).toEqual(['recent', 'shown', 'shown-thumbnail']);
    },
  );
});

describe('deleteExcessFiles', () => {
  it('leaves a profile its avatar and the newest replacement', async () => {
    const { firestore, listFileIds } = await setUpDocuments({
      'users/user': { avatar: { key: 'users/user/photos/shown' } },
      'users/user/photos/abandoned': createFile(2),
      'users/user/photos/next': createFile(1),
      'users/user/photos/next-thumbnail': createFile(0),
      'users/user/photos/shown': createFile(9),
      'users/user/photos/shown-thumbnail': createFile(9),
    });

    await deleteExcessFiles(firestore.doc('users/user/photos/next'));

    expect(await listFileIds()).toEqual(['next', 'next-thumbnail', 'shown', 'shown-thumbnail']);
  });

  it('leaves a post the files of five photos that are being uploaded', async () => {
    const files = Array.from({ length: 12 }, (_, index) => [
      `posts/post/photos/${index}`,
      createFile(index),
    ]);
    const { firestore, listFileIds } = await setUpDocuments({
      'posts/post': { photos: [] },
      ...Object.fromEntries(files),
    });

    await deleteExcessFiles(firestore.doc('posts/post/photos/0'));

    expect(await listFileIds()).toEqual([...'0123456789']);
  });
});
