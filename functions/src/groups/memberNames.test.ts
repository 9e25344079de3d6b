import type { Firestore } from 'firebase-admin/firestore';

import { cleanUpGroup } from './deleteGroup';
import { syncMemberName, syncNameInAllGroups } from './memberNames';
import { MEMBER_NAME_STEP } from '../../../scripts/migrations/memberNameStep';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';

const MEMBERSHIP = { groupId: 'tuesday', userId: 'grace' };

let firestore: Firestore;

const readNames = async () =>
  (await firestore.doc('memberNames/tuesday').get()).get('namesByUserId');

beforeEach(async () => {
  firestore = createIsolatedFirestore();
  await Promise.all([
    firestore.doc('users/grace').set({ displayName: 'Grace Kim' }),
    firestore.doc('accessLists/grace').set({ groupIds: ['personal_grace', 'tuesday'] }),
    firestore.doc('memberships/tuesday_grace').set(MEMBERSHIP),
    firestore.doc('memberNames/tuesday').set({ namesByUserId: { hannah: 'Hannah Lee' } }),
  ]);
});

it('follows a change of name', async () => {
  await syncMemberName(firestore, MEMBERSHIP);
  await firestore.doc('users/grace').update({ displayName: 'Grace Park' });
  await syncNameInAllGroups(firestore, 'grace');
  expect(await readNames()).toEqual({ hannah: 'Hannah Lee', grace: 'Grace Park' });
});

it.each(['memberships/tuesday_grace', 'users/grace'])('erases the name with %s', async (path) => {
  await syncMemberName(firestore, MEMBERSHIP);
  await firestore.doc(path).delete();
  await syncMemberName(firestore, MEMBERSHIP);
  expect(await readNames()).toEqual({ hannah: 'Hannah Lee' });
});

it('is erased with its group, and not restored by a late event', async () => {
  await firestore.doc('memberships/tuesday_grace').delete();
  await cleanUpGroup(firestore, 'tuesday');
  await syncMemberName(firestore, MEMBERSHIP);
  expect(await readNames()).toBeUndefined();
});

it('is completed by the migration', async () => {
  const [membership] = (await MEMBER_NAME_STEP.queryDocuments(firestore).get()).docs;
  expect(await MEMBER_NAME_STEP.isPending(membership, firestore)).toBe(true);
  await MEMBER_NAME_STEP.migrateDocument(membership, firestore);
  expect(await MEMBER_NAME_STEP.isPending(membership, firestore)).toBe(false);
});
