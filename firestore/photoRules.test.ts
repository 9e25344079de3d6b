import {
  Bytes,
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { LIMITS } from '@streamside/domain/limits';

import { createPostData } from '../tests/support/fixtures';
import { GROUP_ID, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const POST_PATH = 'posts/post';
const CONVERSATION_PATH = 'conversations/conversation';
const USER_PATH = 'users/owner';
const SHARED_POST = { kind: 'life', targetGroupIds: [GROUP_ID] };

const createBytes = (byteCount: number) => Bytes.fromUint8Array(new Uint8Array(byteCount));
const createPhotoData = (ownerId: string) => ({
  ownerId,
  bytes: createBytes(8),
  createdAt: serverTimestamp(),
});
const createPhoto = (parentPath: string, id = 'photo') => ({
  key: `${parentPath}/photos/${id}`,
  width: 800,
  height: 600,
  brightness: 0,
});
const seedPost = (fields) => seedDocuments({ [POST_PATH]: createPostData('owner', fields) });

const readPhoto = (parentPath: string) => (firestore) =>
  getDocFromServer(doc(firestore, parentPath, 'photos', 'photo'));
const uploadPhoto =
  (parentPath: string, fields = {}) =>
  (firestore, role = 'owner') =>
    setDoc(doc(firestore, parentPath, 'photos', `new-${role}`), {
      ...createPhotoData(role),
      ...fields,
    });

beforeEach(() =>
  seedDocuments({
    [POST_PATH]: createPostData('owner', SHARED_POST),
    [CONVERSATION_PATH]: { kind: 'dm', memberIds: ['owner', 'member'] },
    [USER_PATH]: { displayName: 'Hannah', churchName: '', avatar: null },
    ...Object.fromEntries(
      [POST_PATH, CONVERSATION_PATH, USER_PATH].map((parentPath) => [
        createPhoto(parentPath).key,
        createPhotoData('owner'),
      ]),
    ),
  }),
);

describe.each([
  [POST_PATH, ['owner', 'member', 'leader'], ['owner']],
  [CONVERSATION_PATH, ['owner', 'member'], ['owner', 'member']],
  [USER_PATH, ['owner', 'member', 'leader', 'outsider'], ['owner']],
])('photos of %s', (parentPath, expectedReaders, expectedUploaders) => {
  const getPhotoRef = (firestore) => doc(firestore, createPhoto(parentPath).key);

  it('lets only the readers of the parent read one', async () => {
    expect(await findAllowedRoles(readPhoto(parentPath))).toEqual(expectedReaders);
  });

  it('lets only the writers of the parent upload one', async () => {
    expect(await findAllowedRoles(uploadPhoto(parentPath))).toEqual(expectedUploaders);
  });

  it('lets only its owner replace one', async () => {
    const allowedRoles = await findAllowedRoles((firestore, role) =>
      setDoc(getPhotoRef(firestore), createPhotoData(role)),
    );
    expect(allowedRoles).toEqual(['owner']);
  });

  it('lets only its owner delete one', async () => {
    expect(await findAllowedRoles((firestore) => deleteDoc(getPhotoRef(firestore)))).toEqual([
      'owner',
    ]);
  });

  it('lets nobody list them', async () => {
    const allowedRoles = await findAllowedRoles((firestore) =>
      getDocsFromServer(collection(firestore, parentPath, 'photos')),
    );
    expect(allowedRoles).toEqual([]);
  });

  it('refuses an upload in the name of another user', async () => {
    expect(await isAllowed('owner', uploadPhoto(parentPath, { ownerId: 'member' }))).toBe(false);
  });
});

it('lets only a user with an account delete a chat photo that does not exist', async () => {
  const allowedRoles = await findAllowedRoles((firestore) =>
    deleteDoc(doc(firestore, CONVERSATION_PATH, 'photos', 'absent')),
  );
  expect(allowedRoles).toEqual(['owner', 'member', 'leader', 'outsider']);
});

describe('photos of a post', () => {
  it.each([
    ['a draft', { ...SHARED_POST, status: 'draft' }],
    ['a personal-space post', { kind: 'life' }],
    ['a deleted post', { ...SHARED_POST, status: 'deleted' }],
  ])('shows those of %s to its author only', async (_description, fields) => {
    await seedPost(fields);
    expect(await findAllowedRoles(readPhoto(POST_PATH))).toEqual(['owner']);
  });

  it('refuses an upload to a deleted post', async () => {
    await seedPost({ status: 'deleted' });
    expect(await isAllowed('owner', uploadPhoto(POST_PATH))).toBe(false);
  });

  it('refuses an upload to a post that does not exist', async () => {
    expect(await isAllowed('owner', uploadPhoto('posts/absent'))).toBe(false);
  });

  it.each([
    ['more than photoBytes', { bytes: createBytes(LIMITS.photoBytes + 1) }],
    ['text in place of bytes', { bytes: 'text' }],
    ['an extra field', { isPaid: true }],
  ])('refuses an upload with %s', async (_description, fields) => {
    expect(await isAllowed('owner', uploadPhoto(POST_PATH, fields))).toBe(false);
  });

  it.each([
    [5, POST_PATH, true],
    [6, POST_PATH, false],
    [1, 'posts/other', false],
  ])('with %i photos of %s, allows the edit: %s', async (photoCount, parentPath, isExpected) => {
    const photos = Array.from({ length: photoCount }, (_, index) =>
      createPhoto(parentPath, `${index}`),
    );
    const editPost = (firestore) =>
      updateDoc(doc(firestore, POST_PATH), { photos, revision: 2, updatedAt: serverTimestamp() });
    expect(await isAllowed('owner', editPost)).toBe(isExpected);
  });
});

it.each([
  [USER_PATH, true],
  [POST_PATH, false],
])('with a photo of %s, allows the avatar: %s', async (parentPath, isExpected) => {
  const setAvatar = (firestore) =>
    updateDoc(doc(firestore, USER_PATH), { avatar: createPhoto(parentPath) });
  expect(await isAllowed('owner', setAvatar)).toBe(isExpected);
});
