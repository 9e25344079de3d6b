import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { GROUP_ID, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const PERSONAL_SPACE_ID = 'personal_owner';
const MEMBERS = ['owner', 'member', 'leader'];
const ACCOUNT_HOLDERS = [...MEMBERS, 'outsider'];

const readPath = (path: string) => (firestore) => getDocFromServer(doc(firestore, path));
const listCollection =
  (name: string, ...constraints) =>
  (firestore) =>
    getDocsFromServer(query(collection(firestore, name), ...constraints));

beforeEach(() =>
  seedDocuments({
    [`groupInvites/${GROUP_ID}`]: { inviteCode: 'K7RM4XWP', removedUserIds: ['outsider'] },
    [`groupDirectory/${GROUP_ID}`]: { name: 'Tuesday QT', searchTokens: ['qt'] },
    [`memberships/${GROUP_ID}_member`]: { groupId: GROUP_ID, userId: 'member', role: 'member' },
    [`joinRequests/${GROUP_ID}_outsider`]: {
      groupId: GROUP_ID,
      userId: 'outsider',
      status: 'pending',
    },
    [`groups/${PERSONAL_SPACE_ID}`]: { memberIds: ['owner'], leaderIds: ['owner'] },
    [`memberships/${PERSONAL_SPACE_ID}_owner`]: { groupId: PERSONAL_SPACE_ID, userId: 'owner' },
  }),
);

describe('reading', () => {
  it.each([
    [`groups/${GROUP_ID}`, MEMBERS],
    [`groupInvites/${GROUP_ID}`, ['leader']],
    [`groupDirectory/${GROUP_ID}`, ACCOUNT_HOLDERS],
    [`memberships/${GROUP_ID}_member`, MEMBERS],
    [`joinRequests/${GROUP_ID}_outsider`, ['leader', 'outsider']],
    [`groups/${PERSONAL_SPACE_ID}`, ['owner']],
    [`memberships/${PERSONAL_SPACE_ID}_owner`, ['owner']],
  ])('limits %s to its readers', async (path, expectedRoles) => {
    expect(await findAllowedRoles(readPath(path))).toEqual(expectedRoles);
  });

  it.each([
    ['groups', 'memberIds', 'array-contains', 'member', ['member']],
    ['groupInvites', 'inviteCode', '==', 'K7RM4XWP', []],
    ['memberships', 'groupId', '==', GROUP_ID, MEMBERS],
    ['joinRequests', 'groupId', '==', GROUP_ID, ['leader']],
    ['joinRequests', 'userId', '==', 'outsider', ['outsider']],
  ])('limits the query of %s by %s', async (name, field, operator, value, expectedRoles) => {
    const list = listCollection(name, where(field, operator, value));
    expect(await findAllowedRoles(list)).toEqual(expectedRoles);
  });

  it.each([
    ['20 listed groups', [where('isListed', '==', true), limit(20)], ACCOUNT_HOLDERS],
    ['21 listed groups', [where('isListed', '==', true), limit(21)], []],
    ['every listed group', [where('isListed', '==', true)], []],
    ['unlisted groups', [where('isListed', '==', false), limit(20)], []],
    ['listed and unlisted groups', [limit(20)], []],
  ])('limits a directory search for %s', async (_description, constraints, expectedRoles) => {
    const list = listCollection('groupDirectory', ...constraints);
    expect(await findAllowedRoles(list)).toEqual(expectedRoles);
  });
});

describe('writing', () => {
  it.each([
    [`groups/${GROUP_ID}`, { leaderIds: MEMBERS }],
    [`groups/${GROUP_ID}`, { name: 'Renamed' }],
    [`groupInvites/${GROUP_ID}`, { removedUserIds: [] }],
    [`groupDirectory/${GROUP_ID}`, { name: 'Renamed' }],
    [`memberships/${GROUP_ID}_member`, { role: 'leader' }],
    [`joinRequests/${GROUP_ID}_outsider`, { status: 'approved' }],
    ['accessLists/outsider', { groupIds: [GROUP_ID] }],
  ])('lets nobody update %s with %j', async (path, fields) => {
    const updateDocument = (firestore) => updateDoc(doc(firestore, path), fields);
    expect(await findAllowedRoles(updateDocument)).toEqual([]);
  });

  it.each(['groups', 'groupInvites', 'groupDirectory', 'memberships', 'joinRequests'])(
    'lets nobody create a document of their own in %s',
    async (name) => {
      const createDocument = (firestore, userId) =>
        setDoc(doc(firestore, name, `other_${userId}`), { groupId: 'other', userId });
      expect(await findAllowedRoles(createDocument)).toEqual([]);
    },
  );

  it.each([
    `groups/${GROUP_ID}`,
    `groupInvites/${GROUP_ID}`,
    `groupDirectory/${GROUP_ID}`,
    `memberships/${GROUP_ID}_member`,
    `joinRequests/${GROUP_ID}_outsider`,
  ])('lets nobody delete %s', async (path) => {
    expect(await findAllowedRoles((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
  });
});

describe('the personal space', () => {
  const mergeInto = (path: string, fields) => (firestore) =>
    setDoc(doc(firestore, path), fields, { merge: true });
  const deletePath = (path: string) => (firestore) => deleteDoc(doc(firestore, path));
  const newMember = { groupId: PERSONAL_SPACE_ID, userId: 'member' };

  it.each([
    ['joined', mergeInto(`memberships/${PERSONAL_SPACE_ID}_member`, newMember)],
    ['requested', mergeInto(`joinRequests/${PERSONAL_SPACE_ID}_member`, newMember)],
    ['made searchable', mergeInto(`groupDirectory/${PERSONAL_SPACE_ID}`, { searchTokens: ['me'] })],
    ['renamed', mergeInto(`groups/${PERSONAL_SPACE_ID}`, { name: 'Renamed' })],
    ['given a code', mergeInto(`groupInvites/${PERSONAL_SPACE_ID}`, { inviteCode: 'AAAAAAAA' })],
    ['given a chat', mergeInto(`conversations/group_${PERSONAL_SPACE_ID}`, { memberIds: MEMBERS })],
    ['left', deletePath(`memberships/${PERSONAL_SPACE_ID}_owner`)],
    ['deleted', deletePath(`groups/${PERSONAL_SPACE_ID}`)],
  ])('cannot be %s', async (_description, operation) => {
    expect(await findAllowedRoles(operation)).toEqual([]);
  });

  it('cannot be found by a query for personal spaces', async () => {
    const list = listCollection('groups', where('isPersonal', '==', true));
    expect(await isAllowed('member', list)).toBe(false);
  });
});
