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

import { createMessageData } from '../tests/support/conversationFixtures';
import { setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const GROUP_CHAT = 'conversations/group_tuesday';
const DIRECT_CHAT = 'conversations/dm_member_owner';
const MESSAGE_PATH = `${GROUP_CHAT}/messages/stored`;
const READ_MARK_PATH = 'readMarks/group_tuesday_owner';
const ERASURE = { body: '', photo: null, erasedAt: serverTimestamp() };

const readPath = (path: string) => (firestore) => getDocFromServer(doc(firestore, path));
const listPath = (path: string) => (firestore) => getDocsFromServer(collection(firestore, path));
const updatePath = (path: string, fields) => (firestore) => updateDoc(doc(firestore, path), fields);
const deletePath = (path: string) => (firestore) => deleteDoc(doc(firestore, path));
const sendMessage =
  (chatPath: string, fields = {}) =>
  (firestore, senderId = 'owner') =>
    setDoc(doc(collection(firestore, `${chatPath}/messages`)), {
      ...createMessageData(senderId, 'Hello'),
      sentAt: serverTimestamp(),
      ...fields,
    });
const createPhoto = (chatPath: string) => ({
  key: `${chatPath}/photos/photo`,
  width: 4,
  height: 3,
  brightness: 0,
});

beforeEach(() =>
  seedDocuments({
    [GROUP_CHAT]: { kind: 'group', memberIds: ['owner', 'member', 'leader'] },
    [DIRECT_CHAT]: { kind: 'dm', memberIds: ['member', 'owner'] },
    [MESSAGE_PATH]: createMessageData('owner', 'Stored'),
  }),
);

describe('conversations', () => {
  it('lets only its members read a conversation', async () => {
    expect(await findAllowedRoles(readPath(DIRECT_CHAT))).toEqual(['owner', 'member']);
  });

  it('lets a user list only their own conversations', async () => {
    const listOwnerConversations = (firestore) =>
      getDocsFromServer(
        query(
          collection(firestore, 'conversations'),
          where('memberIds', 'array-contains', 'owner'),
        ),
      );

    expect(await findAllowedRoles(listOwnerConversations)).toEqual(['owner']);
  });

  it.each([
    [
      'create',
      (firestore, role) => setDoc(doc(firestore, 'conversations/new'), { memberIds: [role] }),
    ],
    ['change the members of', updatePath(GROUP_CHAT, { memberIds: ['owner', 'outsider'] })],
    ['change the preview of', updatePath(GROUP_CHAT, { lastMessage: { body: 'Forged' } })],
    ['delete', deletePath(GROUP_CHAT)],
  ])('lets nobody %s a conversation', async (_name, operation) => {
    expect(await findAllowedRoles(operation)).toEqual([]);
  });
});

describe('messages', () => {
  it.each([
    ['read a message of a group', readPath(MESSAGE_PATH), ['owner', 'member', 'leader']],
    ['list a direct thread', listPath(`${DIRECT_CHAT}/messages`), ['owner', 'member']],
    ['send to a group', sendMessage(GROUP_CHAT), ['owner', 'member', 'leader']],
    ['send to a direct conversation', sendMessage(DIRECT_CHAT), ['owner', 'member']],
  ])('lets only members %s', async (_name, operation, expectedRoles) => {
    expect(await findAllowedRoles(operation)).toEqual(expectedRoles);
  });

  it('lets nobody send in another user’s name', async () => {
    const sendAsOwner = sendMessage(GROUP_CHAT, { senderId: 'owner' });

    expect(await findAllowedRoles(sendAsOwner)).toEqual(['owner']);
  });

  it.each([
    ['edit', updatePath(MESSAGE_PATH, { body: 'Changed' })],
    ['remove', deletePath(MESSAGE_PATH)],
    ['mark as removed', updatePath(MESSAGE_PATH, { ...ERASURE, isRemoved: true })],
    ['move', updatePath(MESSAGE_PATH, { ...ERASURE, sentAt: serverTimestamp() })],
    [
      'overwrite',
      (firestore, role) =>
        setDoc(doc(firestore, MESSAGE_PATH), {
          ...createMessageData(role, 'Changed'),
          sentAt: serverTimestamp(),
        }),
    ],
  ])('lets nobody %s a message', async (_name, operation) => {
    expect(await findAllowedRoles(operation)).toEqual([]);
  });

  it('lets only its sender erase a message', async () => {
    expect(await findAllowedRoles(updatePath(MESSAGE_PATH, ERASURE))).toEqual(['owner']);
  });

  it.each([
    ['read', readPath(MESSAGE_PATH)],
    ['send', sendMessage(GROUP_CHAT)],
  ])('does not let a former member %s', async (_name, operation) => {
    await seedDocuments({ [GROUP_CHAT]: { kind: 'group', memberIds: ['member', 'leader'] } });

    expect(await isAllowed('owner', operation)).toBe(false);
  });

  it('lets neither user send once one blocks the other', async () => {
    await seedDocuments({ 'blocks/member_owner': { blockerId: 'member', blockedId: 'owner' } });

    expect(await findAllowedRoles(sendMessage(DIRECT_CHAT))).toEqual([]);
  });

  it('lets nobody send to a deleted account', async () => {
    await seedDocuments({ [DIRECT_CHAT]: { kind: 'dm', memberIds: ['owner'] } });

    expect(await findAllowedRoles(sendMessage(DIRECT_CHAT))).toEqual([]);
  });

  it.each([
    ['Hangul at the limit', { body: '가'.repeat(LIMITS.messageLength) }, true],
    ['Hangul past the limit', { body: '가'.repeat(LIMITS.messageLength + 1) }, false],
    ['emoji at the limit', { body: '🙏'.repeat(LIMITS.messageLength / 2) }, true],
    ['emoji past the limit', { body: '🙏'.repeat(LIMITS.messageLength / 2 + 1) }, false],
    ['only whitespace', { body: ' \n' }, false],
    ['a photo without text', { body: '', photo: createPhoto(GROUP_CHAT) }, true],
    ['a photo of another conversation', { photo: createPhoto(DIRECT_CHAT) }, false],
    ['the device’s time', { sentAt: new Date() }, false],
    ['an unknown field', { isPinned: true }, false],
    ['a reply', { replyToId: 'stored' }, true],
    ['a reply to a number', { replyToId: 1 }, false],
    ['a reply to a path', { replyToId: '../stored' }, false],
    ['the mark of a leader’s removal', { isRemoved: true }, false],
  ])('checks a message with %s', async (_name, fields, isExpectedAllowed) => {
    expect(await isAllowed('owner', sendMessage(GROUP_CHAT, fields))).toBe(isExpectedAllowed);
  });
});

describe('readMarks', () => {
  const READ_MARK = { conversationId: 'group_tuesday', userId: 'owner', lastReadAt: new Date() };

  it.each([
    ['write', (firestore) => setDoc(doc(firestore, READ_MARK_PATH), READ_MARK)],
    ['read', readPath(READ_MARK_PATH)],
    [
      'list',
      (firestore) =>
        getDocsFromServer(
          query(collection(firestore, 'readMarks'), where('userId', '==', 'owner')),
        ),
    ],
  ])('lets only its owner %s a read mark', async (_name, operation) => {
    expect(await findAllowedRoles(operation)).toEqual(['owner']);
  });

  it('does not let a user take over another user’s read mark', async () => {
    await seedDocuments({ [READ_MARK_PATH]: READ_MARK });

    expect(await isAllowed('member', updatePath(READ_MARK_PATH, { userId: 'member' }))).toBe(false);
  });
});
