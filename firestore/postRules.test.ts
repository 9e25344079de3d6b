import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { LIMITS } from '@streamside/domain/limits';

import { createPostData } from '../tests/support/fixtures';
import { GROUP_ID, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const POST_PATH = 'posts/post';
const SHARED = { targetGroupIds: [GROUP_ID] };

const seedPost = (fields) => seedDocuments({ [POST_PATH]: createPostData('owner', fields) });
const readPost = (firestore) => getDocFromServer(doc(firestore, POST_PATH));
const createPost = (fields) => (firestore) =>
  setDoc(doc(firestore, POST_PATH), {
    ...createPostData('owner', { ...SHARED, ...fields }),
    updatedAt: serverTimestamp(),
    publishedAt: fields.status === 'draft' ? null : serverTimestamp(),
  });
const editPost = (fields) => (firestore) =>
  updateDoc(doc(firestore, POST_PATH), { revision: 2, updatedAt: serverTimestamp(), ...fields });
const writeTombstone = (firestore) =>
  setDoc(doc(firestore, POST_PATH), {
    authorId: 'owner',
    status: 'deleted',
    revision: 2,
    writeId: 'write',
    deviceId: 'device',
    updatedAt: serverTimestamp(),
  });

describe('reading a post', () => {
  it.each([
    ['a shared post', SHARED, ['owner', 'member', 'leader']],
    ['a personal-space post', {}, ['owner']],
    ['a draft targeted at the group', { ...SHARED, status: 'draft' }, ['owner']],
    ['a tombstone', { ...SHARED, status: 'deleted' }, ['owner']],
  ])('limits %s to its readers', async (_description, fields, expectedRoles) => {
    await seedPost(fields);
    expect(await findAllowedRoles(readPost)).toEqual(expectedRoles);
  });

  it.each([
    [GROUP_ID, ['owner', 'member', 'leader']],
    ['personal_owner', ['owner']],
  ])('limits the feed of %s to its members', async (groupId, expectedRoles) => {
    const allowedRoles = await findAllowedRoles((firestore) =>
      getDocsFromServer(
        query(
          collection(firestore, 'posts'),
          where('status', '==', 'published'),
          where('targetGroupIds', 'array-contains', groupId),
        ),
      ),
    );
    expect(allowedRoles).toEqual(expectedRoles);
  });

  it('limits a query by author alone to that author', async () => {
    const allowedRoles = await findAllowedRoles((firestore) =>
      getDocsFromServer(query(collection(firestore, 'posts'), where('authorId', '==', 'owner'))),
    );
    expect(allowedRoles).toEqual(['owner']);
  });
});

describe('creating a post', () => {
  it('allows only its author', async () => {
    expect(await findAllowedRoles(createPost({}))).toEqual(['owner']);
  });

  it.each(['life', 'meditation'])('allows five photos on a %s post', async (kind) => {
    const photos = [1, 2, 3, 4, 5].map((number) => ({
      key: `${POST_PATH}/photos/${number}`,
      width: 1,
      height: 1,
      brightness: 0,
    }));
    expect(await isAllowed('owner', createPost({ kind, photos }))).toBe(true);
  });

  it('allows an incomplete draft for any target', async () => {
    const draft = { status: 'draft', passageRef: null, rhema: '', targetGroupIds: ['other'] };
    expect(await isAllowed('owner', createPost(draft))).toBe(true);
  });

  it.each([
    ['no target', { targetGroupIds: [] }],
    ['a group that the author is not in', { targetGroupIds: [GROUP_ID, 'other'] }],
    ['the personal space of another user', { targetGroupIds: ['personal_member'] }],
    ['the personal space with a group', { targetGroupIds: ['personal_owner', GROUP_ID] }],
    ['no passage', { passageRef: null }],
    ['only whitespace', { rhema: ' \n ' }],
    [
      'a meditation with a photo and no part',
      { rhema: '', photos: [{ key: `${POST_PATH}/photos/1`, width: 1, height: 1, brightness: 0 }] },
    ],
    ['an empty life post', { kind: 'life', body: '' }],
    ['a forged comment count', { commentCount: 9 }],
    ['forged reactions', { reactionUserIds: { amen: ['member'] } }],
    ['an unknown field', { isPremium: true }],
    ['a malformed localDate', { localDate: '2027-13-40' }],
    ['a localDate that its month lacks', { localDate: '2027-02-31' }],
    [
      'the photo of another post',
      { kind: 'life', photos: [{ key: 'posts/x/photos/1', width: 1, height: 1, brightness: 0 }] },
    ],
  ])('denies %s', async (_description, fields) => {
    expect(await isAllowed('owner', createPost(fields))).toBe(false);
  });

  describe.each(['a', '가', '😀'])('with text of %s', (character) => {
    const text = character.repeat(LIMITS.postTextLength / character.length);

    it('allows the limit', async () => {
      expect(await isAllowed('owner', createPost({ rhema: text }))).toBe(true);
    });

    it('denies one past the limit', async () => {
      expect(await isAllowed('owner', createPost({ rhema: `${text}a` }))).toBe(false);
    });
  });
});

describe('changing a published post', () => {
  it.each([
    ['an edit', editPost({ rhema: 'Edited' })],
    ['making it private', editPost({ revision: 1, targetGroupIds: ['personal_owner'] })],
    ['a tombstone', writeTombstone],
  ])('allows %s only to its author', async (_description, operation) => {
    await seedPost({ ...SHARED, commentCount: 2 });
    expect(await findAllowedRoles(operation)).toEqual(['owner']);
  });

  it.each([
    ['a wider audience', SHARED],
    ['a return to draft', { status: 'draft' }],
    ['a new author', { authorId: 'member' }],
    ['a new publishedAt', { publishedAt: serverTimestamp() }],
    ['a forged count', { commentCount: 9 }],
    ['a stale revision', { revision: 1, rhema: 'Edited' }],
  ])('denies %s', async (_description, fields) => {
    await seedPost({});
    expect(await isAllowed('owner', editPost(fields))).toBe(false);
  });

  it('denies restoring a tombstone', async () => {
    await seedPost({ status: 'deleted' });
    expect(await isAllowed('owner', createPost({ revision: 2 }))).toBe(false);
  });

  it('denies a hard delete to everyone', async () => {
    await seedPost(SHARED);
    expect(await findAllowedRoles((firestore) => deleteDoc(doc(firestore, POST_PATH)))).toEqual([]);
  });
});
