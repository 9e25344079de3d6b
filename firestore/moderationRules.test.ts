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

import { GROUP_ID, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const listDocuments = (collectionName: string, field: string, value: string) => (firestore) =>
  getDocsFromServer(query(collection(firestore, collectionName), where(field, '==', value)));

describe('blocks', () => {
  const BLOCK_PATH = 'blocks/owner_member';
  const BLOCK = { blockerId: 'owner', blockedId: 'member' };
  const seedBlock = () => seedDocuments({ [BLOCK_PATH]: { ...BLOCK, createdAt: new Date() } });
  const writeBlock =
    (path: string, fields = {}) =>
    (firestore) =>
      setDoc(doc(firestore, path), { ...BLOCK, createdAt: serverTimestamp(), ...fields });

  it('lets only the blocker create a block', async () => {
    expect(await findAllowedRoles(writeBlock(BLOCK_PATH))).toEqual(['owner']);
  });

  it.each([
    ['of oneself', 'blocks/owner_owner', { blockedId: 'owner' }],
    ['under another pair’s id', 'blocks/leader_member', {}],
    ['with an extra field', BLOCK_PATH, { note: 'text' }],
    ['with the device’s time', BLOCK_PATH, { createdAt: new Date() }],
  ])('denies a block %s', async (_description, path, fields) => {
    expect(await isAllowed('owner', writeBlock(path, fields))).toBe(false);
  });

  it('denies a block by a deleted account', async () => {
    const block = writeBlock('blocks/deleted_member', { blockerId: 'deleted' });

    expect(await isAllowed('deleted', block)).toBe(false);
  });

  it.each([
    ['read', (firestore) => getDocFromServer(doc(firestore, BLOCK_PATH))],
    ['list', listDocuments('blocks', 'blockerId', 'owner')],
    ['delete', (firestore) => deleteDoc(doc(firestore, BLOCK_PATH))],
  ])('lets only the blocker %s a block', async (_verb, operation) => {
    await seedBlock();

    expect(await findAllowedRoles(operation)).toEqual(['owner']);
  });

  it('lets nobody list who has blocked a user', async () => {
    await seedBlock();

    expect(await findAllowedRoles(listDocuments('blocks', 'blockedId', 'member'))).toEqual([]);
  });
});

describe('reports', () => {
  const REPORT_PATH = 'reports/report';
  const REPORT = { groupId: GROUP_ID, target: { type: 'post', userId: 'owner', postId: 'post' } };
  beforeEach(() => seedDocuments({ [REPORT_PATH]: REPORT }));

  it.each([
    ['read', (firestore) => getDocFromServer(doc(firestore, REPORT_PATH))],
    [
      'list',
      (firestore, role) =>
        getDocsFromServer(
          query(
            collection(firestore, 'reports'),
            where('groupId', '==', GROUP_ID),
            where('target.userId', '!=', role),
          ),
        ),
    ],
  ])('lets only the group’s leader %s a report', async (_verb, operation) => {
    expect(await findAllowedRoles(operation)).toEqual(['leader']);
  });

  it.each([
    ['read', (firestore) => getDocFromServer(doc(firestore, REPORT_PATH))],
    ['list', listDocuments('reports', 'groupId', GROUP_ID)],
  ])('does not let a leader %s a report on their own content', async (_verb, operation) => {
    await seedDocuments({
      [REPORT_PATH]: { ...REPORT, target: { ...REPORT.target, userId: 'leader' } },
    });

    expect(await isAllowed('leader', operation)).toBe(false);
  });

  it.each([
    ['create', (firestore) => setDoc(doc(firestore, 'reports/other'), REPORT)],
    ['update', (firestore) => updateDoc(doc(firestore, REPORT_PATH), { reasons: [] })],
    ['delete', (firestore) => deleteDoc(doc(firestore, REPORT_PATH))],
  ])('lets no client %s a report', async (_verb, operation) => {
    expect(await findAllowedRoles(operation)).toEqual([]);
  });
});

it.each(['reportSubmissions/report', 'dailyUsage/owner_2027-01-10'])(
  'closes %s to every client',
  async (path) => {
    await seedDocuments({ [path]: { userId: 'owner', reporterId: 'owner' } });

    expect(await findAllowedRoles((firestore) => getDocFromServer(doc(firestore, path)))).toEqual(
      [],
    );
    expect(await findAllowedRoles((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
  },
);
