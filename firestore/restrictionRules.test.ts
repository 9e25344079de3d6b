import {
  Bytes,
  deleteDoc,
  deleteField,
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { createPostData } from '../tests/support/fixtures';
import { createHighlightData } from '../tests/support/highlightFixtures';
import { GROUP_ID, setUpRulesEnvironment } from '../tests/support/rulesEnvironment';

const { seedDocuments, isAllowed } = setUpRulesEnvironment();

const SHARED = { targetGroupIds: [GROUP_ID] };
const PRIVATE = { targetGroupIds: ['personal_owner'] };
const STAMP = { writeId: 'write', deviceId: 'device', updatedAt: serverTimestamp() };
const HIGHLIGHT_TOMBSTONE = { ownerId: 'owner', status: 'deleted', ...STAMP };
const COMMENT = {
  postId: 'shared',
  authorId: 'owner',
  parentCommentId: null,
  body: 'Amen',
  editedAt: null,
  deletedAt: null,
};
const MESSAGE = { senderId: 'owner', body: 'Hello', photo: null, erasedAt: null };
const PHOTO_FILE = {
  ownerId: 'owner',
  bytes: Bytes.fromUint8Array(new Uint8Array(4)),
  createdAt: serverTimestamp(),
};
const NOTE = {
  ownerId: 'owner',
  status: 'active',
  serviceDate: '2027-01-10',
  serviceType: 'dawn',
  title: 'Good Shepherd',
  preacher: '',
  passageRef: null,
  passageLocale: null,
  body: '',
  localDates: [],
  createdAt: new Date(),
  revision: 1,
  ...STAMP,
};

const setData = (path, data) => (firestore) => setDoc(doc(firestore, path), data);
const updateData = (path, data) => (firestore) => updateDoc(doc(firestore, path), data);
const createFivePhotos = (postId) =>
  [0, 1, 2, 3, 4].map((index) => ({
    key: `posts/${postId}/photos/${index}`,
    width: 4,
    height: 3,
    brightness: 0,
  }));

function publishPost(postId, targets, revision = 1) {
  const fields = { ...targets, kind: 'life', category: 'grace', photos: createFivePhotos(postId) };
  return setData(`posts/${postId}`, {
    ...createPostData('owner', fields),
    ...STAMP,
    revision,
    publishedAt: serverTimestamp(),
  });
}

const OPERATIONS = {
  readPost: (firestore) => getDocFromServer(doc(firestore, 'posts/shared')),
  sharePost: publishPost('new', SHARED),
  shareDraft: publishPost('draft', SHARED, 2),
  postPrivately: publishPost('draft', PRIVATE, 2),
  createDraft: setData('posts/new-draft', {
    ...createPostData('owner', { ...SHARED, status: 'draft' }),
    ...STAMP,
    publishedAt: null,
  }),
  editDraft: updateData('posts/draft', { rhema: 'Edited', revision: 2, ...STAMP }),
  editSharedPost: updateData('posts/shared', {
    photos: createFivePhotos('shared'),
    revision: 2,
    ...STAMP,
  }),
  editPrivatePost: updateData('posts/private', { rhema: 'Edited', revision: 2, ...STAMP }),
  makePrivate: updateData('posts/shared', { ...PRIVATE, updatedAt: serverTimestamp() }),
  deletePost: setData('posts/shared', {
    authorId: 'owner',
    status: 'deleted',
    revision: 2,
    ...STAMP,
  }),
  createNote: setData('sermonNotes/new', NOTE),
  editNote: updateData('sermonNotes/note', { body: 'Edited', revision: 2, ...STAMP }),
  createHighlight: setData('highlights/new', { ...createHighlightData('owner'), ...STAMP }),
  createHighlightTombstone: setData('highlights/unsent', { ...HIGHLIGHT_TOMBSTONE, revision: 1 }),
  deleteHighlight: setData('highlights/highlight', { ...HIGHLIGHT_TOMBSTONE, revision: 2 }),
  createComment: setData('posts/shared/comments/new', { ...COMMENT, createdAt: serverTimestamp() }),
  createFollowUpNote: setData('posts/private/comments/new', {
    ...COMMENT,
    postId: 'private',
    createdAt: serverTimestamp(),
  }),
  editComment: updateData('posts/shared/comments/comment', {
    body: 'Edited',
    editedAt: serverTimestamp(),
  }),
  deleteComment: updateData('posts/shared/comments/comment', {
    body: '',
    deletedAt: serverTimestamp(),
  }),
  react: setData('posts/shared/reactions/owner_amen', {
    userId: 'owner',
    type: 'amen',
    createdAt: serverTimestamp(),
  }),
  sendMessage: setData('conversations/chat/messages/new', {
    ...MESSAGE,
    sentAt: serverTimestamp(),
  }),
  eraseMessage: updateData('conversations/chat/messages/message', {
    body: '',
    erasedAt: serverTimestamp(),
  }),
  uploadSharedPhoto: setData('posts/shared/photos/photo', PHOTO_FILE),
  uploadPrivatePhoto: setData('posts/private/photos/photo', PHOTO_FILE),
  uploadChatPhoto: setData('conversations/chat/photos/photo', PHOTO_FILE),
  uploadAvatar: setData('users/owner/photos/photo', PHOTO_FILE),
  deletePhoto: (firestore) => deleteDoc(doc(firestore, 'posts/shared/photos/photo')),
  editProfile: updateData('users/owner', { displayName: 'Edited' }),
  follow: setData('follows/owner_member', {
    followerId: 'owner',
    followeeId: 'member',
    createdAt: serverTimestamp(),
  }),
  liftVerdict: updateData('accessLists/owner', {
    limitEndsAt: deleteField(),
    suspensionReason: deleteField(),
  }),
};

/** Each operation starts from the same documents. */
async function listDeniedOperations(verdict) {
  const deniedNames = [];
  for (const [name, operation] of Object.entries(OPERATIONS)) {
    await seedDocuments({
      'accessLists/owner': { groupIds: ['personal_owner', GROUP_ID], ...verdict },
      'users/owner': { displayName: 'Hannah', churchName: '', avatar: null, followingCount: 0 },
      'posts/shared': createPostData('owner', { ...SHARED, kind: 'life', category: 'grace' }),
      'posts/private': createPostData('owner'),
      'posts/draft': { ...createPostData('owner', { status: 'draft' }), publishedAt: null },
      'posts/shared/comments/comment': { ...COMMENT, createdAt: new Date() },
      'sermonNotes/note': NOTE,
      'highlights/highlight': createHighlightData('owner'),
      'conversations/chat': { kind: 'group', memberIds: ['owner', 'member'] },
      'conversations/chat/messages/message': { ...MESSAGE, sentAt: new Date() },
    });
    if (!(await isAllowed('owner', operation))) deniedNames.push(name);
  }
  return deniedNames;
}

it('restricts nothing once the daily limit has ended', async () => {
  const limitEndsAt = new Date(Date.now() - 60_000);

  expect(await listDeniedOperations({ limitEndsAt })).toEqual(['liftVerdict']);
});

it('denies only new content during the daily limit', async () => {
  const limitEndsAt = new Date(Date.now() + 3_600_000);

  expect(await listDeniedOperations({ limitEndsAt })).toEqual([
    'sharePost',
    'shareDraft',
    'postPrivately',
    'createDraft',
    'createNote',
    'createHighlight',
    'createHighlightTombstone',
    'createComment',
    'createFollowUpNote',
    'sendMessage',
    'uploadSharedPhoto',
    'uploadPrivatePhoto',
    'uploadChatPhoto',
    'uploadAvatar',
    'liftVerdict',
  ]);
});

it('denies only what other people would see during a suspension', async () => {
  expect(await listDeniedOperations({ suspensionReason: 'Advertising' })).toEqual([
    'sharePost',
    'shareDraft',
    'editSharedPost',
    'createComment',
    'editComment',
    'react',
    'sendMessage',
    'uploadSharedPhoto',
    'uploadChatPhoto',
    'uploadAvatar',
    'editProfile',
    'follow',
    'liftVerdict',
  ]);
});
