import { doc, getDocFromServer, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { createDefaultSettings } from '@streamside/domain/accounts/userSettings';
import { commentSchema } from '@streamside/domain/comments/comment';
import { messageSchema } from '@streamside/domain/conversations/message';
import { noteRecordSchema } from '@streamside/domain/journal/sermonNote';
import { postRecordSchema } from '@streamside/domain/posts/post';
import { RELEASE_DOCUMENT_PATH } from '@streamside/domain/release';
import { highlightRecordSchema } from '@streamside/domain/scripture/highlight';

import { createCommentData } from '../tests/support/commentDocuments';
import { createMessageData } from '../tests/support/conversationFixtures';
import { createPostData } from '../tests/support/fixtures';
import { createHighlightData } from '../tests/support/highlightFixtures';
import { createNoteData } from '../tests/support/noteFixtures';
import { GROUP_ID, ROLES, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const now = serverTimestamp();
const ODD_VALUES = [null, 1, 'x', [1], ['2027-13-45'], [{ key: 1 }], { key: 1 }];
const CREATIONS = [
  [
    'posts',
    postRecordSchema,
    createPostData('owner', { targetGroupIds: [GROUP_ID] }),
    { publishedAt: now, updatedAt: now },
  ],
  [
    'posts',
    postRecordSchema,
    createPostData('owner', { kind: 'life' }),
    { status: 'draft', publishedAt: null, updatedAt: now },
  ],
  ['posts/post/comments', commentSchema, createCommentData('post', 'owner'), { createdAt: now }],
  [
    'conversations/chat/messages',
    messageSchema,
    createMessageData('owner', 'Hello'),
    { sentAt: now },
  ],
  ['highlights', highlightRecordSchema, createHighlightData('owner'), { updatedAt: now }],
  ['sermonNotes', noteRecordSchema, createNoteData('owner'), { updatedAt: now }],
].map(([path, schema, data, overrides]) => [path, schema, { ...data, ...overrides }]);

const canCreate = (path: string, data: object) =>
  isAllowed('owner', (firestore) => setDoc(doc(firestore, path), data));
const canUpdate = (path: string, data: object) =>
  isAllowed('owner', (firestore) => updateDoc(doc(firestore, path), data));

beforeEach(() =>
  seedDocuments({
    'posts/post': createPostData('member', { targetGroupIds: [GROUP_ID] }),
    'posts/post/comments/1': createCommentData('post', 'member'),
    'conversations/chat': { kind: 'group', memberIds: ['owner'] },
    'userSettings/owner': createDefaultSettings('en', 'UTC'),
    'users/owner': { displayName: 'Hannah', churchName: '', avatar: null },
  }),
);

describe.each(CREATIONS)('a new document in %s', (path, schema, data) => {
  it.each([
    ['valid-id_1', true],
    ['x.1', false],
    ['글', false],
    ['x'.repeat(201), false],
  ])('with the id %s is allowed: %s', async (id, expectedResult) => {
    expect(await canCreate(`${path}/${id}`, data)).toBe(expectedResult);
  });

  it('is denied unless its schema parses it', async () => {
    const storedData = Object.fromEntries(
      Object.entries(data).map(([key, value]) => [
        key,
        value === now || value instanceof Date ? 0 : value,
      ]),
    );
    const invalidChanges = Object.keys(data)
      .flatMap((key) => ODD_VALUES.map((value) => ({ [key]: value })))
      .filter((change) => !schema.safeParse({ ...storedData, ...change, id: 'id' }).success);

    const results = await Promise.all(
      invalidChanges.map((change, index) =>
        canCreate(`${path}/odd-${index}`, { ...data, ...change }),
      ),
    );

    expect(schema.safeParse({ ...storedData, id: 'id' }).success).toBe(true);
    expect(invalidChanges.filter((_change, index) => results[index])).toEqual([]);
  });
});

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
])('allows a note saved on %s: %s', async (localDate, expectedResult) => {
  const note = { ...createNoteData('owner'), localDates: [localDate], updatedAt: now };
  expect(await canCreate('sermonNotes/note', note)).toBe(expectedResult);
});

it.each([
  ['a time', new Date(), true],
  ['text', 'yesterday', false],
])('allows a note with %s as copiedAt', async (_name, copiedAt, expectedResult) => {
  const note = { ...createNoteData('owner'), copiedAt, updatedAt: now };
  expect(await canCreate('sermonNotes/note', note)).toBe(expectedResult);
});

it.each([
  [{ locale: 1_800_000_000_000 }, true],
  [{ locale: 'yesterday' }, false],
  [{ unknownField: 1 }, false],
])('allows settings with changeTimes %j: %s', async (changeTimes, expectedResult) => {
  expect(await canUpdate('userSettings/owner', { changeTimes })).toBe(expectedResult);
});

it.each([
  ['a number', { lastTargetGroupIds: [1] }],
  ['900 KB of text', { mutedConversationIds: ['x'.repeat(900_000)] }],
])('denies settings that list %s as an id', async (_name, fields) => {
  expect(await canUpdate('userSettings/owner', fields)).toBe(false);
});

it.each(['\u200B', '\u3164', '\u3000', ' \u0301'])(
  'denies the blank name %j',
  async (displayName) => {
    expect(await canUpdate('users/owner', { displayName })).toBe(false);
  },
);

describe('the minimum app version', () => {
  it('is readable by everyone', async () => {
    expect(
      await findAllowedRoles((firestore) =>
        getDocFromServer(doc(firestore, RELEASE_DOCUMENT_PATH)),
      ),
    ).toEqual(ROLES);
  });

  it('is writable by nobody', async () => {
    expect(
      await findAllowedRoles((firestore) =>
        setDoc(doc(firestore, RELEASE_DOCUMENT_PATH), { minimumAppVersion: '9.0.0' }),
      ),
    ).toEqual([]);
  });
});
