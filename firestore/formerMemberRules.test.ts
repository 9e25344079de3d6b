import { Bytes, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { createCommentData } from '../tests/support/commentDocuments';
import { createPostData } from '../tests/support/fixtures';
import { GROUP_ID, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const POST_PATH = 'posts/post';
const NEXT_REVISION = {
  revision: 2,
  writeId: 'edit',
  deviceId: 'phone',
  updatedAt: serverTimestamp(),
};

const updatePost = (fields) => (firestore) => updateDoc(doc(firestore, POST_PATH), fields);

// `owner` has left GROUP_ID, and is still in `choir`.
beforeEach(() =>
  seedDocuments({
    'accessLists/owner': { groupIds: ['personal_owner', 'choir'] },
    [POST_PATH]: createPostData('owner', { kind: 'life', targetGroupIds: [GROUP_ID, 'choir'] }),
  }),
);

it('lets nobody comment', async () => {
  const createComment = (firestore, role) =>
    setDoc(
      doc(firestore, `${POST_PATH}/comments/${role}`),
      createCommentData('post', role, { createdAt: serverTimestamp() }),
    );

  expect(await findAllowedRoles(createComment)).toEqual([]);
});

it('lets nobody edit an earlier comment', async () => {
  const path = `${POST_PATH}/comments/comment`;
  await seedDocuments({ [path]: createCommentData('post', 'owner') });
  const edit = { body: 'New words', editedAt: serverTimestamp() };

  expect(await findAllowedRoles((firestore) => updateDoc(doc(firestore, path), edit))).toEqual([]);
});

it('lets only current members react', async () => {
  await seedDocuments({ [POST_PATH]: createPostData('owner', { targetGroupIds: [GROUP_ID] }) });
  const createReaction = (firestore, userId) =>
    setDoc(doc(firestore, `${POST_PATH}/reactions/${userId}_amen`), {
      userId,
      type: 'amen',
      createdAt: serverTimestamp(),
    });

  expect(await findAllowedRoles(createReaction)).toEqual(['member', 'leader']);
});

it('denies the author an edit', async () => {
  expect(await isAllowed('owner', updatePost({ ...NEXT_REVISION, body: 'New words' }))).toBe(false);
});

it('denies the author a photo', async () => {
  const photo = {
    ownerId: 'owner',
    bytes: Bytes.fromUint8Array(new Uint8Array(1)),
    createdAt: serverTimestamp(),
  };

  expect(
    await isAllowed('owner', (firestore) =>
      setDoc(doc(firestore, `${POST_PATH}/photos/photo`), photo),
    ),
  ).toBe(false);
});

it.each([
  ['drop the former group', updatePost({ ...NEXT_REVISION, targetGroupIds: ['choir'] })],
  [
    'make the post private',
    updatePost({ targetGroupIds: ['personal_owner'], updatedAt: serverTimestamp() }),
  ],
  [
    'delete the post',
    (firestore) =>
      setDoc(doc(firestore, POST_PATH), { ...NEXT_REVISION, authorId: 'owner', status: 'deleted' }),
  ],
])('lets the author %s', async (_action, operation) => {
  expect(await isAllowed('owner', operation)).toBe(true);
});
