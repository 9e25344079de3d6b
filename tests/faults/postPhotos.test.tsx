import { randomUUID } from 'node:crypto';

import { getVariantKeys } from '@streamside/domain/photos/photoKeys';

import { resolvePhotoUri, stagePhoto } from '@/services/photos/stagedPhotos';
import { overlayStore } from '@/stores/overlayStore';

import { readDocument, readDocuments, where, writeDocuments } from '../support/database';
import { createPostContent, createTestGroup, createTestUser } from '../support/fixtures';
import { createImageUri } from '../support/imageMocks';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

/** A device with a new life post in its composer. `beforePut` and `afterPut` surround each upload. */
async function setUpPhotoPost(photoCount: number) {
  const user = await createTestUser();
  const beforePut = jest.fn(async (_key: string) => {});
  const afterPut = jest.fn();
  const device = await startHeadlessApp({
    user,
    overrides: ({ mediaStore }) => ({
      mediaStore: {
        ...mediaStore,
        put: (localUri, key) =>
          beforePut(key)
            .then(() => mediaStore.put(localUri, key))
            .then(afterPut),
      },
    }),
  });
  const postId = randomUUID();
  const stageNewPhoto = () => stagePhoto(device.getSession(), createImageUri(), `posts/${postId}`);
  const photos = await Promise.all(Array.from({ length: photoCount }, stageNewPhoto));
  const getPosts = () => device.getSession().posts;
  const waitUntilSent = () =>
    waitUntil(() => expect(getPosts().queue.state.getState()).toEqual({}));

  function publishLifePost(fields = {}, id = postId) {
    const content = createPostContent(user.userId, { kind: 'life', photos, ...fields });
    getPosts().publishPost({ id, revision: 0 }, content);
  }

  return {
    user,
    device,
    postId,
    photos,
    beforePut,
    afterPut,
    stageNewPhoto,
    getPosts,
    publishLifePost,
    waitUntilSent,
    readPosts: () => readDocuments('posts', where('authorId', '==', user.userId)),
    findStagedUri: ({ key }) =>
      device.fakes.fileStore.findUri('document', `${user.userId}/staged/${key}/image.jpg`),
    async publishAndWait() {
      publishLifePost();
      await waitUntilSent();
      return getPosts().ownPosts.getState().postsById[postId];
    },
  };
}

const getKeys = (photos) => photos.flatMap(({ key }) => getVariantKeys(key)).sort();
const getNoticeTitles = () => overlayStore.getState().dialogs.map(({ title }) => title);

async function readStoredKeys(postId: string) {
  const path = `posts/${postId}/photos`;
  return (await readDocuments(path)).map(({ id }) => `${path}/${id}`).sort();
}

describe('publishing a post with photos', () => {
  it('sends five photos written offline once, after a restart and a cache purge', async () => {
    const { user, device, postId, photos, publishLifePost, waitUntilSent, readPosts } =
      await setUpPhotoPost(5);
    device.goOffline();
    publishLifePost();
    await device.terminateApp();
    await device.fakes.fileStore.deletePath('cache', user.userId);
    await device.restart();

    device.goOnline();
    await waitUntilSent();

    expect(await readPosts()).toMatchObject([{ id: postId, status: 'published', photos }]);
    expect(await readStoredKeys(postId)).toEqual(getKeys(photos));
  });

  it('keeps the post queued and unpublished while an upload fails', async () => {
    const { postId, beforePut, publishLifePost, getPosts, readPosts } = await setUpPhotoPost(1);
    beforePut.mockRejectedValue({ code: 'unavailable' });

    publishLifePost();

    await waitUntil(() => expect(getPosts().queue.failureCounts.getState()).toHaveProperty(postId));
    expect(await readPosts()).toMatchObject([{ status: 'draft', photos: [] }]);
  });

  it('uploads only the missing photos after a failure and a restart', async () => {
    const { device, photos, beforePut, publishLifePost, waitUntilSent } = await setUpPhotoPost(2);
    beforePut.mockImplementation(async (key) => {
      if (key === photos[1].key) throw { code: 'unavailable' };
    });
    publishLifePost();
    await waitUntil(() => expect(beforePut).toHaveBeenCalledWith(photos[1].key));
    await device.terminateApp();
    beforePut.mockReset().mockResolvedValue();

    await device.restart();
    await waitUntilSent();

    expect(beforePut.mock.calls.flat().sort()).toEqual(getKeys([photos[1]]));
  });

  it.each([
    ['an upload', 1],
    ['the publication', 2],
  ])('stores the post once when the acknowledgement of %s is lost', async (_step, putCount) => {
    const { device, postId, photos, afterPut, publishAndWait, readPosts } = await setUpPhotoPost(1);
    afterPut.mockImplementation(() => {
      if (afterPut.mock.calls.length === putCount) device.proxy.dropCommitResponses(1);
    });

    await publishAndWait();

    expect(await readPosts()).toMatchObject([{ status: 'published', revision: 2, photos }]);
    expect(await readStoredKeys(postId)).toEqual(getKeys(photos));
    expect(getNoticeTitles()).toEqual([]);
  });

  it('never publishes a post that is deleted during its upload', async () => {
    const { postId, beforePut, getPosts, publishAndWait, readPosts } = await setUpPhotoPost(1);
    beforePut.mockImplementationOnce(async () =>
      getPosts().deletePost({ id: postId, revision: 0 }),
    );

    await publishAndWait();

    // Revision 1 is the draft that precedes the upload.
    expect(await readPosts()).toMatchObject([{ status: 'deleted', revision: 2 }]);
  });

  it('returns a refused post to drafts with its photos', async () => {
    const { postId, photos, publishLifePost, waitUntilSent, readPosts } = await setUpPhotoPost(1);
    const { groupId } = await createTestGroup(await createTestUser());

    publishLifePost({ targetGroupIds: [groupId] });
    await waitUntilSent();

    expect(await readPosts()).toMatchObject([{ status: 'draft', photos }]);
    expect(await readStoredKeys(postId)).toEqual(getKeys(photos));
  });

  it('keeps the rest as a draft when a photo no longer exists', async () => {
    const { postId, photos, publishLifePost, waitUntilSent, readPosts } = await setUpPhotoPost(1);

    publishLifePost({
      photos: [{ ...photos[0], key: `posts/${postId}/photos/absent` }, ...photos],
    });
    await waitUntilSent();

    expect(await readPosts()).toMatchObject([{ status: 'draft', photos }]);
    expect(getNoticeTitles()).toEqual(['A photo is no longer available']);
  });
});

describe('copies', () => {
  it('stores the photos of a shared copy under the copy', async () => {
    const { postId, photos, publishLifePost, publishAndWait, waitUntilSent } =
      await setUpPhotoPost(1);
    await publishAndWait();
    const copyId = randomUUID();

    publishLifePost({ sourcePostId: postId }, copyId);
    await waitUntilSent();

    const copy = await readDocument(`posts/${copyId}`);
    expect(await readStoredKeys(copyId)).toEqual(getKeys(copy.photos));
    expect((await readDocument(copy.photos[0].key)).bytes).toEqual(
      (await readDocument(photos[0].key)).bytes,
    );
  });

  it.each([
    ['edited', { body: 'From the other device' }],
    ['deleted', { status: 'deleted' }],
  ])('keeps all photos in a conflicted copy of a post %s elsewhere', async (_change, fields) => {
    const {
      postId,
      photos,
      beforePut,
      stageNewPhoto,
      getPosts,
      publishAndWait,
      waitUntilSent,
      readPosts,
    } = await setUpPhotoPost(1);
    const post = await publishAndWait();
    await writeDocuments({ [`posts/${postId}`]: { ...fields, revision: 3, deviceId: 'other' } });
    const newPhoto = await stageNewPhoto();

    getPosts().editPost(post, { photos: [...photos, newPhoto] });
    await waitUntilSent();

    const copy = (await readPosts()).find(({ status }) => status === 'draft');
    expect(copy.photos).toHaveLength(2);
    expect(await readStoredKeys(copy.id)).toEqual(getKeys(copy.photos));
    expect(beforePut).not.toHaveBeenCalledWith(newPhoto.key);
  });
});

describe('deleting bytes', () => {
  it('deletes a removed photo from the server', async () => {
    const { postId, photos, getPosts, publishAndWait } = await setUpPhotoPost(2);

    getPosts().editPost(await publishAndWait(), { photos: [photos[1]] });

    await waitUntil(async () => expect(await readStoredKeys(postId)).toEqual(getKeys([photos[1]])));
  });

  it('deletes the photos of a deleted post from the server', async () => {
    const { postId, getPosts, publishAndWait } = await setUpPhotoPost(1);

    getPosts().deletePost(await publishAndWait());

    await waitUntil(async () => expect(await readStoredKeys(postId)).toEqual([]));
  });

  it('moves a sent photo from the staging directory to the cache', async () => {
    const { device, photos, findStagedUri, publishAndWait } = await setUpPhotoPost(1);

    await publishAndWait();
    device.goOffline();

    expect(await findStagedUri(photos[0])).toBeNull();
    expect(await resolvePhotoUri(device.getSession(), photos[0].key)).toEqual(expect.any(String));
  });

  it('deletes a staged photo that no post uses at the next start', async () => {
    const { device, photos, findStagedUri } = await setUpPhotoPost(1);
    expect(await findStagedUri(photos[0])).not.toBeNull();

    await device.restart();

    expect(await findStagedUri(photos[0])).toBeNull();
  });
});
