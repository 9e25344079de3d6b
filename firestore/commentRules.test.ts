import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { findLengthError } from '@streamside/domain/fields';
import { LIMITS } from '@streamside/domain/limits';

import { createCommentData, createNotificationData } from '../tests/support/commentDocuments';
import { createPostData } from '../tests/support/fixtures';
import { GROUP_ID, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed, findAllowedRoles } = setUpRulesEnvironment();

const POST_PATH = 'posts/post';
const REACTION_PATH = `${POST_PATH}/reactions/member_amen`;
const COMMENT_PATH = `${POST_PATH}/comments/comment`;
const SHARED = { targetGroupIds: [GROUP_ID] };

const RESPONDERS_BY_POST = [
  ['a shared post', SHARED, ['owner', 'member', 'leader']],
  ['a private post', {}, ['owner']],
  ['a draft', { ...SHARED, status: 'draft' }, []],
  ['a deleted post', { ...SHARED, status: 'deleted' }, []],
];

const seedPost = (fields = SHARED) =>
  seedDocuments({ [POST_PATH]: createPostData('owner', fields) });
const updateAt = (path, fields) => (firestore) => updateDoc(doc(firestore, path), fields);

function createReaction(firestore, userId, fields = {}) {
  const reaction = { userId, type: 'amen', createdAt: serverTimestamp(), ...fields };
  return setDoc(doc(firestore, `${POST_PATH}/reactions/${userId}_${reaction.type}`), reaction);
}

function createComment(firestore, authorId, fields = {}) {
  const comment = createCommentData('post', authorId, { createdAt: serverTimestamp(), ...fields });
  return setDoc(doc(collection(firestore, `${POST_PATH}/comments`)), comment);
}

beforeEach(() => seedPost());

describe('reactions', () => {
  it.each(RESPONDERS_BY_POST)('limits reacting to %s', async (_name, fields, expectedRoles) => {
    await seedPost(fields);
    expect(await findAllowedRoles(createReaction)).toEqual(expectedRoles);
  });

  it('lets nobody react in the name of another user', async () => {
    const roles = await findAllowedRoles((firestore) => createReaction(firestore, 'member'));
    expect(roles).toEqual(['member']);
  });

  it.each([
    ['read', getDocFromServer],
    ['remove', deleteDoc],
  ])('lets only its user %s a reaction', async (_name, runOperation) => {
    await seedDocuments({ [REACTION_PATH]: { userId: 'member', type: 'amen' } });
    const roles = await findAllowedRoles((firestore) =>
      runOperation(doc(firestore, REACTION_PATH)),
    );
    expect(roles).toEqual(['member']);
  });

  it.each([
    ['an unknown type', { type: 'angry' }],
    ['a userId that differs from the id', { userId: 'leader' }],
    ['an extra field', { weight: 100 }],
    ['a chosen time', { createdAt: new Date(0) }],
  ])('denies a reaction with %s', async (_name, fields) => {
    const writeDocument = (firestore) => createReaction(firestore, 'member', fields);
    expect(await isAllowed('member', writeDocument)).toBe(false);
  });
});

describe('counts on a post', () => {
  it.each([{ commentCount: 99 }, { 'reactionUserIds.amen': ['leader'] }])(
    'lets nobody write %j',
    async (fields) => {
      const edit = { ...fields, revision: 2, updatedAt: serverTimestamp() };
      expect(await findAllowedRoles(updateAt(POST_PATH, edit))).toEqual([]);
    },
  );
});

describe('a user whom the author blocked', () => {
  it.each([
    ['react', createReaction],
    ['comment', createComment],
  ])('cannot %s', async (_name, respond) => {
    await seedDocuments({ 'blocks/owner_member': { blockerId: 'owner', blockedId: 'member' } });
    expect(await findAllowedRoles(respond)).toEqual(['owner', 'leader']);
  });
});

describe('writing a comment', () => {
  it.each(RESPONDERS_BY_POST)('limits commenting on %s', async (_name, fields, expectedRoles) => {
    await seedPost(fields);
    expect(await findAllowedRoles(createComment)).toEqual(expectedRoles);
  });

  it('lets nobody comment in the name of another user', async () => {
    const roles = await findAllowedRoles((firestore) => createComment(firestore, 'member'));
    expect(roles).toEqual(['member']);
  });

  it.each([
    ['1,000 ASCII characters', 'a'.repeat(1000), true],
    ['1,001 ASCII characters', 'a'.repeat(1001), false],
    ['1,000 Hangul syllables', '믿'.repeat(1000), true],
    ['1,001 Hangul syllables', '믿'.repeat(1001), false],
    ['emoji of 1,000 code units', '🙏'.repeat(500), true],
    ['emoji of 1,001 code units', `${'🙏'.repeat(500)}!`, false],
    ['only whitespace', ' \n ', false],
  ])('agrees with the app on %s', async (_name, body, isValid) => {
    const writeDocument = (firestore) => createComment(firestore, 'member', { body });
    expect(await isAllowed('member', writeDocument)).toBe(isValid);
    expect(findLengthError(body, 1, LIMITS.commentLength) === null).toBe(isValid);
  });

  it.each([
    ['a comment', 'comment', true],
    ['a reply', 'reply', false],
    ['an absent comment', 'absent', false],
  ])('decides on a reply to %s', async (_name, parentCommentId, expectedResult) => {
    await seedDocuments({
      [COMMENT_PATH]: createCommentData('post', 'leader'),
      [`${POST_PATH}/comments/reply`]: createCommentData('post', 'owner', {
        parentCommentId: 'comment',
      }),
    });
    const writeDocument = (firestore) => createComment(firestore, 'member', { parentCommentId });
    expect(await isAllowed('member', writeDocument)).toBe(expectedResult);
  });
});

describe('a stored comment', () => {
  const editComment = updateAt(COMMENT_PATH, { body: 'Edited', editedAt: serverTimestamp() });
  const eraseComment = updateAt(COMMENT_PATH, { body: '', deletedAt: serverTimestamp() });

  beforeEach(() => seedDocuments({ [COMMENT_PATH]: createCommentData('post', 'member') }));

  it('is listed only for readers of the post', async () => {
    const roles = await findAllowedRoles((firestore) =>
      getDocsFromServer(collection(firestore, `${POST_PATH}/comments`)),
    );
    expect(roles).toEqual(['owner', 'member', 'leader']);
  });

  it.each([
    ['edited', editComment],
    ['erased', eraseComment],
  ])('is %s only by its author', async (_name, runOperation) => {
    expect(await findAllowedRoles(runOperation)).toEqual(['member']);
  });

  it.each([
    ['an edit that is not marked', updateAt(COMMENT_PATH, { body: 'Edited' })],
    ['a deletion that keeps the text', updateAt(COMMENT_PATH, { deletedAt: serverTimestamp() })],
    ['removing the document', (firestore) => deleteDoc(doc(firestore, COMMENT_PATH))],
  ])('denies %s', async (_name, runOperation) => {
    expect(await findAllowedRoles(runOperation)).toEqual([]);
  });

  it('cannot be edited after it is erased', async () => {
    await isAllowed('member', eraseComment);
    expect(await isAllowed('member', editComment)).toBe(false);
  });

  it('can be erased but not edited once the post is private', async () => {
    await seedPost({});
    expect(await isAllowed('member', editComment)).toBe(false);
    expect(await isAllowed('member', eraseComment)).toBe(true);
  });
});

describe('notifications', () => {
  const path = 'notifications/notification';

  beforeEach(() => seedDocuments({ [path]: createNotificationData('owner', 'member') }));

  it.each([
    ['read one', (firestore) => getDocFromServer(doc(firestore, path))],
    ['mark one as read', updateAt(path, { readAt: serverTimestamp() })],
  ])('lets only the recipient %s', async (_name, runOperation) => {
    expect(await findAllowedRoles(runOperation)).toEqual(['owner']);
  });

  it.each([
    ['change another field', updateAt(path, { isHidden: true, readAt: serverTimestamp() })],
    ['delete one', (firestore) => deleteDoc(doc(firestore, path))],
    [
      'create one',
      (firestore, role) =>
        setDoc(doc(firestore, 'notifications/new'), createNotificationData('owner', role)),
    ],
  ])('lets nobody %s', async (_name, runOperation) => {
    expect(await findAllowedRoles(runOperation)).toEqual([]);
  });
});

describe('the addressee of a comment', () => {
  it.each([
    ['a user on a reply', { parentCommentId: 'comment', addresseeId: 'owner' }, true],
    ['a number', { parentCommentId: 'comment', addresseeId: 1 }, false],
    ['a user on a top-level comment', { addresseeId: 'owner' }, false],
  ])('can be %s: %j, %s', async (_name, fields, isExpected) => {
    await seedDocuments({ [COMMENT_PATH]: createCommentData('post', 'owner') });
    expect(
      await isAllowed('member', (firestore) => createComment(firestore, 'member', fields)),
    ).toBe(isExpected);
  });
});
