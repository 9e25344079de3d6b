import { createTestComment } from '../../../../tests/support/commentFixtures';
import { writeDocuments } from '../../../../tests/support/database';
import { createTestPost, createTestUser } from '../../../../tests/support/fixtures';
import { startHeadlessApp } from '../../../../tests/support/testDevice';

async function startWithNote() {
  const user = await createTestUser();
  const postId = await createTestPost(user);
  const commentId = await createTestComment(postId, user, { body: 'First words' });
  const session = (await startHeadlessApp({ user })).getSession();
  const { mirror } = session.comments;
  await mirror.syncRecords();
  const getBody = () => mirror.state.getState()[commentId].body;
  return { session, mirror, postId, path: `posts/${postId}/comments/${commentId}`, getBody };
}

it.each([
  ['an edit', { body: 'Second words', editedAt: new Date() }],
  ['a deletion', { body: '', deletedAt: new Date() }],
])('reads %s from another device', async (_case, changes) => {
  const { mirror, path, getBody } = await startWithNote();
  expect(getBody()).toBe('First words');

  await writeDocuments({ [path]: changes });
  await mirror.syncRecords();

  expect(getBody()).toBe(changes.body);
});

it('skips a background sync that follows another sync within a day', async () => {
  const { mirror, path, getBody } = await startWithNote();

  await writeDocuments({ [path]: { body: 'Second words', editedAt: new Date() } });
  await mirror.startSync();

  expect(getBody()).toBe('First words');
});

it('erases the notes of a deleted post', async () => {
  const { session, postId, getBody } = await startWithNote();

  await writeDocuments({ [`posts/${postId}`]: { status: 'deleted', updatedAt: new Date() } });
  await session.posts.mirror.syncRecords();

  expect(getBody()).toBe('');
});
