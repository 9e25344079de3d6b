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

import { setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const FOLLOW_PATH = 'follows/owner_member';
const FOLLOW = { followerId: 'owner', followeeId: 'member' };

const createFollow =
  (fields = {}, path = FOLLOW_PATH) =>
  (firestore) =>
    setDoc(doc(firestore, path), { ...FOLLOW, createdAt: serverTimestamp(), ...fields });

beforeEach(() =>
  seedDocuments({
    'users/owner': {
      displayName: 'Hannah',
      churchName: '',
      avatar: null,
      followerCount: 0,
      followingCount: 0,
    },
  }),
);

describe('creating a follow', () => {
  it('is for the follower only', async () => {
    expect(await findAllowedRoles(createFollow())).toEqual(['owner']);
  });

  it.each([
    ['of oneself', createFollow({ followeeId: 'owner' }, 'follows/owner_owner')],
    ['of a deleted user', createFollow({ followeeId: 'deleted' }, 'follows/owner_deleted')],
    ['under another id', createFollow({}, 'follows/owner_leader')],
    ['with an extra field', createFollow({ role: 'leader' })],
    ['with the time of the device', createFollow({ createdAt: new Date(0) })],
  ])('is denied %s', async (_description, operation) => {
    expect(await isAllowed('owner', operation)).toBe(false);
  });

  it.each(['blocks/owner_member', 'blocks/member_owner'])('is denied with %s', async (path) => {
    await seedDocuments({ [path]: {} });
    expect(await isAllowed('owner', createFollow())).toBe(false);
  });

  it.each([
    [LIMITS.followeeCount - 1, true],
    [LIMITS.followeeCount, false],
  ])('with %i followees is allowed: %s', async (followingCount, expectedResult) => {
    await seedDocuments({ 'users/owner': { followingCount } });
    expect(await isAllowed('owner', createFollow())).toBe(expectedResult);
  });
});

describe('a stored follow', () => {
  beforeEach(() => seedDocuments({ [FOLLOW_PATH]: FOLLOW }));

  it('is read by its two users only', async () => {
    const readFollow = (firestore) => getDocFromServer(doc(firestore, FOLLOW_PATH));
    expect(await findAllowedRoles(readFollow)).toEqual(['owner', 'member']);
  });

  it.each(Object.entries(FOLLOW))('is listed by %s for that user only', async (field, userId) => {
    const listFollows = (firestore) =>
      getDocsFromServer(query(collection(firestore, 'follows'), where(field, '==', userId)));
    expect(await findAllowedRoles(listFollows)).toEqual([userId]);
  });

  it('is updated by nobody', async () => {
    const updateDocument = (firestore) =>
      updateDoc(doc(firestore, FOLLOW_PATH), { followeeId: 'leader' });
    expect(await findAllowedRoles(updateDocument)).toEqual([]);
  });

  it('is deleted by the follower only', async () => {
    const deleteFollow = (firestore) => deleteDoc(doc(firestore, FOLLOW_PATH));
    expect(await findAllowedRoles(deleteFollow)).toEqual(['owner']);
  });
});

it.each(['followerCount', 'followingCount'])('lets nobody write %s', async (field) => {
  const updateDocument = (firestore) => updateDoc(doc(firestore, 'users/owner'), { [field]: 99 });
  expect(await findAllowedRoles(updateDocument)).toEqual([]);
});
