import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import { MAX_READ_STATE_KEYS } from '@streamside/domain/posts/readState';

import { setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const READ_STATE = { readKeys: ['1799712000000_post'], prayedKeys: ['2027-01-12_post'] };

const writeReadState =
  (fields = {}, userId = 'owner') =>
  (firestore) =>
    setDoc(doc(firestore, 'readStates', userId), { ...READ_STATE, ...fields });

const createKeys = (count: number) => Array(count).fill(`1799712000000_${'a'.repeat(200)}`);

it('is read by its owner only', async () => {
  const readState = (firestore) => getDocFromServer(doc(firestore, 'readStates/owner'));
  expect(await findAllowedRoles(readState)).toEqual(['owner']);
});

it('is written by its owner only', async () => {
  expect(await findAllowedRoles(writeReadState())).toEqual(['owner']);
});

it('is not written for a deleted account', async () => {
  expect(await isAllowed('deleted', writeReadState({}, 'deleted'))).toBe(false);
});

it('accepts full lists of the longest keys', async () => {
  const keys = createKeys(MAX_READ_STATE_KEYS);
  expect(await isAllowed('owner', writeReadState({ readKeys: keys, prayedKeys: keys }))).toBe(true);
});

it.each([
  ['too many keys', { readKeys: createKeys(MAX_READ_STATE_KEYS + 1) }],
  ['a key that is not a string', { prayedKeys: [1] }],
  ['an extra field', { role: 'leader' }],
])('is denied with %s', async (_name, fields) => {
  expect(await isAllowed('owner', writeReadState(fields))).toBe(false);
});

it('lets only a user list their own memberships, which date the new posts', async () => {
  const listMemberships = (firestore) =>
    getDocsFromServer(query(collection(firestore, 'memberships'), where('userId', '==', 'owner')));
  expect(await findAllowedRoles(listMemberships)).toEqual(['owner']);
});
