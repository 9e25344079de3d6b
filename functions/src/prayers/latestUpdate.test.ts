import type { Firestore } from 'firebase-admin/firestore';

import { projectLatestUpdate } from './latestUpdate';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { createCommentData } from '../../../tests/support/commentDocuments';
import { createPostData } from '../../../tests/support/fixtures';

let firestore: Firestore;

async function writeComment(id: string, authorId: string, fields = {}) {
  const comment = createCommentData('post', authorId, { body: id, ...fields });
  await firestore.doc(`posts/post/comments/${id}`).set(comment);
  await projectLatestUpdate(await firestore.doc('posts/post').get(), comment);
}

async function readUpdateBody() {
  return (await firestore.doc('posts/post').get()).get('latestUpdate')?.body;
}

beforeEach(async () => {
  firestore = createIsolatedFirestore();
  const request = createPostData('grace', { kind: 'life', category: 'prayer' });
  await firestore.doc('posts/post').set(request);
  await writeComment('first', 'grace', { createdAt: new Date(1000) });
});

it('copies the newest comment of the author', async () => {
  await writeComment('second', 'grace');
  expect(await readUpdateBody()).toBe('second');
});

it.each([
  ['a comment of another member', 'daniel', {}],
  ['a reply of the author', 'grace', { parentCommentId: 'first' }],
])('ignores %s', async (_name, authorId, fields) => {
  await writeComment('second', authorId, fields);
  expect(await readUpdateBody()).toBe('first');
});

it('follows an edit', async () => {
  await writeComment('first', 'grace', { body: 'edited' });
  expect(await readUpdateBody()).toBe('edited');
});

it('is removed with its comment', async () => {
  await writeComment('first', 'grace', { body: '', deletedAt: new Date() });
  expect(await readUpdateBody()).toBeUndefined();
});

it('is removed with its comment after the post has changed category', async () => {
  await firestore.doc('posts/post').update({ category: 'thanks' });
  await writeComment('first', 'grace', { body: '', deletedAt: new Date() });
  expect(await readUpdateBody()).toBeUndefined();
});
