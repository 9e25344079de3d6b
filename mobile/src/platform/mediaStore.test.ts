import { randomBytes } from 'node:crypto';

import { removeMemberContract } from '@streamside/domain/groups/groupCallables';
import { LIMITS } from '@streamside/domain/limits';

import { invokeCallable } from '@/services/firebase/requests';

import { MediaNotFoundError } from './mediaStore';
import { createFirestoreMediaStore } from './mediaStoreFirestore';
import { createFileMediaStore } from '../../../dev/fakes/fileMediaStore';
import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { writeDocuments } from '../../../tests/support/database';
import {
  createTestGroup,
  createTestPost,
  createSignedInUser,
} from '../../../tests/support/fixtures';

const createFakeStore = (_client, fileStore) => createFileMediaStore(fileStore);

/** A store on a device of its own. */
function createDevice(user, createStore = createFirestoreMediaStore) {
  const fileStore = createMemoryFileStore();
  const mediaStore = createStore(user, fileStore);
  return {
    fileStore,
    async putBytes(key: string, bytes: Buffer) {
      await mediaStore.put(await fileStore.writeBytes('cache', 'source.jpg', bytes), key);
    },
    readBytes: async (key: string) =>
      Buffer.from(await fileStore.readBytes(await mediaStore.urlFor(key))),
  };
}

describe.each([
  ['the Firestore store', createFirestoreMediaStore],
  ['the fake', createFakeStore],
])('the MediaStore contract, with %s', (_name, createStore) => {
  async function setUpDevice() {
    const user = await createSignedInUser();
    return { ...createDevice(user, createStore), key: `users/${user.userId}/photos/photo`, user };
  }

  it('returns the bytes of each key', async () => {
    const { putBytes, readBytes, key } = await setUpDevice();
    await putBytes(key, Buffer.from('full'));
    await putBytes(`${key}-thumbnail`, Buffer.from('thumbnail'));

    expect(await readBytes(key)).toEqual(Buffer.from('full'));
    expect(await readBytes(`${key}-thumbnail`)).toEqual(Buffer.from('thumbnail'));
  });

  it('accepts a repeated put', async () => {
    const { putBytes, readBytes, key } = await setUpDevice();
    await putBytes(key, Buffer.from('photo'));
    await putBytes(key, Buffer.from('photo'));

    expect(await readBytes(key)).toEqual(Buffer.from('photo'));
  });

  it('still has the bytes after the cache is purged', async () => {
    const { putBytes, readBytes, key, fileStore, user } = await setUpDevice();
    await putBytes(key, Buffer.from('photo'));
    await fileStore.deletePath('cache', user.userId);

    expect(await readBytes(key)).toEqual(Buffer.from('photo'));
  });

  it('rejects a key that was never stored', async () => {
    const { readBytes, key } = await setUpDevice();
    await expect(readBytes(key)).rejects.toThrow(MediaNotFoundError);
  });
});

describe('the Firestore store across devices', () => {
  async function sharePhoto(byteCount = 100) {
    const [author, member] = await Promise.all([createSignedInUser(), createSignedInUser()]);
    const { groupId } = await createTestGroup(author, [member]);
    const postId = await createTestPost(author, { kind: 'life', targetGroupIds: [groupId] });
    const key = `posts/${postId}/photos/photo`;
    const bytes = randomBytes(byteCount);
    await createDevice(author).putBytes(key, bytes);
    return { author, member, groupId, key, bytes };
  }

  it.each([100, LIMITS.photoBytes])(
    'gives a second member the same %i bytes',
    async (byteCount) => {
      const { member, key, bytes } = await sharePhoto(byteCount);
      expect((await createDevice(member).readBytes(key)).equals(bytes)).toBe(true);
    },
  );

  it('downloads a file once', async () => {
    const { member, key, bytes } = await sharePhoto();
    const device = createDevice(member);
    await device.readBytes(key);
    await writeDocuments({ [key]: null });

    expect(await device.readBytes(key)).toEqual(bytes);
  });

  it('denies an outsider', async () => {
    const [{ key }, outsider] = await Promise.all([sharePhoto(), createSignedInUser()]);
    await expect(createDevice(outsider).readBytes(key)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('denies a removed member', async () => {
    const { author, member, groupId, key } = await sharePhoto();
    await invokeCallable(author, removeMemberContract, { groupId, userId: member.userId });

    await expect(createDevice(member).readBytes(key)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
