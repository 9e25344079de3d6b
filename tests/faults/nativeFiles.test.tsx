// expo-file-system's own classes run here, over the in-memory native module that it ships for Jest.
import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

import { nativeFileStore } from '@/platform/fileStore';
import { createFirestoreMediaStore } from '@/platform/mediaStoreFirestore';
import { stagePhoto } from '@/services/photos/stagedPhotos';

import { readDocument } from '../support/database';
import { createPostContent, createTestUser } from '../support/fixtures';
import { createImageUri, parseTestImage } from '../support/imageMocks';
import { waitForStoredPosts } from '../support/postActions';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

// The image manipulator's mock returns data URIs where a phone's returns cache files.
const fileStore = {
  ...nativeFileStore,
  readBytes: async (uri: string) =>
    uri.startsWith('data:')
      ? new Uint8Array(await (await fetch(uri)).arrayBuffer())
      : nativeFileStore.readBytes(uri),
};

it('sends a queued photo from the document directory after a restart and a cache purge', async () => {
  const user = await createTestUser();
  const device = await startHeadlessApp({
    user,
    overrides: ({ firebaseClient }) => ({
      fileStore,
      mediaStore: createFirestoreMediaStore(firebaseClient, fileStore),
    }),
  });
  device.goOffline();
  const id = randomUUID();
  const photo = await stagePhoto(device.getSession(), createImageUri(), `posts/${id}`);
  const stagedFile = new File(Paths.document, user.userId, 'staged', photo.key, 'image.jpg');
  const content = createPostContent(user.userId, { kind: 'life', photos: [photo] });
  device.getSession().posts.publishPost({ id, revision: 0 }, content);

  await device.terminateApp();
  for (const entry of new Directory(Paths.cache).list()) entry.delete();
  await device.restart();
  expect(stagedFile.exists).toBe(true);
  device.goOnline();

  await waitForStoredPosts(user, [{ status: 'published', photos: [photo] }]);
  const { bytes } = await readDocument(photo.key);
  expect(parseTestImage(bytes.toUint8Array())).toMatchObject({ width: 800, format: 'jpeg' });
  await waitUntil(() => expect(stagedFile.exists).toBe(false));
});
