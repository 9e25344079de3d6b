import { getPersonalSpaceId } from '@streamside/domain/groups/group';

import { findSharedGroupIds } from './composerState';
import { createComposer } from './composerStore';
import { writeDocuments } from '../../../../tests/support/database';
import {
  createPostContent,
  createTestGroup,
  createTestPost,
  createTestUser,
} from '../../../../tests/support/fixtures';
import { waitForStoredPosts } from '../../../../tests/support/postActions';
import { startHeadlessApp } from '../../../../tests/support/testDevice';
import { waitUntil } from '../../../../tests/support/waitUntil';

async function setUpPost(fields = {}) {
  const user = await createTestUser();
  const postId = await createTestPost(user, fields);
  const device = await startHeadlessApp({ user });
  const session = device.getSession();
  await waitUntil(() => expect(session.posts.ownPosts.getState().postsById[postId]).toBeTruthy());
  return { user, postId, device, session };
}

async function createConflictedComposer({ user, postId, session }) {
  const composer = createComposer(session, 'meditation', { postId });
  await writeDocuments({ [`posts/${postId}`]: { rhema: 'From the tablet', revision: 2 } });
  composer.updateContent({ rhema: 'From the device' });
  composer.autosave.flushSave();
  session.posts.queue.retryWrite(postId);
  await waitForStoredPosts(user, [{ rhema: 'From the tablet' }, { rhema: 'From the device' }]);
  return composer;
}

describe('createComposer', () => {
  it('leaves the answer note out of a shared copy', async () => {
    const answer = { answeredAt: new Date(), answerNote: 'For my eyes only' };
    const { postId, session } = await setUpPost({ kind: 'life', category: 'prayer', ...answer });

    const composer = createComposer(session, 'life', { sourcePostId: postId });

    expect(composer.state.getState().content).toMatchObject({ answeredAt: null, answerNote: '' });
  });

  it('keeps a post published when a field reports text after Post', async () => {
    const { postId, device, session } = await setUpPost({ status: 'draft', publishedAt: null });
    device.goOffline();
    const composer = createComposer(session, 'meditation', { postId });

    composer.publish();
    composer.updateContent({ rhema: 'Committed on blur' });
    composer.close();

    expect(session.posts.ownPosts.getState().postsById[postId].status).toBe('published');
  });

  it('restores an unsaved edit without a group that the post has left', async () => {
    const { user, postId, session } = await setUpPost();
    const content = createPostContent(user.userId, { targetGroupIds: ['tuesday'] });
    await session.posts.unsavedEdits.putRecords({ [postId]: { content, revision: 1 } });

    const composer = createComposer(session, 'meditation', { postId });

    expect(composer.state.getState().content.targetGroupIds).toEqual([
      getPersonalSpaceId(user.userId),
    ]);
  });

  it('saves a restored edit as a draft when the post has changed since', async () => {
    const { user, postId, session } = await setUpPost({ rhema: 'Newer words', revision: 3 });
    const content = createPostContent(user.userId, { rhema: 'Older edit' });
    await session.posts.unsavedEdits.putRecords({ [postId]: { content, revision: 1 } });

    createComposer(session, 'meditation', { postId }).publish();

    expect(session.posts.ownPosts.getState()).toMatchObject({
      publishedPosts: [{ rhema: 'Newer words' }],
      drafts: [{ rhema: 'Older edit' }],
    });
  });

  it('applies a restored edit when only this device has changed the post since', async () => {
    const { user, postId, session } = await setUpPost();
    const content = createPostContent(user.userId, { rhema: 'Restored edit' });
    await session.posts.unsavedEdits.putRecords({ [postId]: { content, revision: 1 } });
    const getPost = () => session.posts.ownPosts.getState().postsById[postId];
    session.posts.editPost(getPost(), { observation: 'Changed here' });
    await waitUntil(() => expect(getPost().revision).toBe(2));

    createComposer(session, 'meditation', { postId }).publish();

    await waitForStoredPosts(user, [{ rhema: 'Restored edit', status: 'published' }]);
  });

  it('deletes the conflicted copy, not the other device’s draft, when it is emptied', async () => {
    const { user, postId, session } = await setUpPost({ status: 'draft', publishedAt: null });
    const composer = await createConflictedComposer({ user, postId, session });

    composer.updateContent({ rhema: '' });
    composer.close();

    await waitUntil(() =>
      expect(session.posts.ownPosts.getState().drafts).toMatchObject([
        { rhema: 'From the tablet' },
      ]),
    );
  });

  it('puts an autosave made during a conflicting send into the conflicted copy', async () => {
    const { user, postId, session } = await setUpPost({ status: 'draft', publishedAt: null });
    const composer = createComposer(session, 'meditation', { postId });
    await writeDocuments({ [`posts/${postId}`]: { rhema: 'From the tablet', revision: 2 } });
    function saveRhema(rhema: string) {
      composer.updateContent({ rhema });
      composer.autosave.flushSave();
    }
    const unsubscribe = session.posts.mirror.state.subscribe(() => {
      unsubscribe();
      saveRhema('Second save');
    });

    saveRhema('First save');
    session.posts.queue.retryWrite(postId);

    await waitForStoredPosts(user, [{ rhema: 'From the tablet' }, { rhema: 'Second save' }]);
    expect(session.posts.queue.state.getState()[postId]).toBeUndefined();
  });

  it('starts again with its own group and category when another device posts the open draft', async () => {
    const { user, postId, session } = await setUpPost({
      kind: 'life',
      status: 'draft',
      publishedAt: null,
    });
    const { groupId } = await createTestGroup(user);
    await waitUntil(() => expect(findSharedGroupIds(session)).toEqual([groupId]));
    const composer = createComposer(session, 'life', {
      postId,
      targetGroupId: groupId,
      category: 'prayer',
    });
    const stopWatching = composer.watchChanges();

    await writeDocuments({
      [`posts/${postId}`]: { status: 'published', publishedAt: new Date(), revision: 2 },
    });
    await waitUntil(() => expect(composer.state.getState().version.id).not.toBe(postId));
    stopWatching();

    expect(composer.state.getState().content).toMatchObject({
      targetGroupIds: [groupId],
      category: 'prayer',
    });
  });

  it('posts from the conflicted copy after another device changed the open draft', async () => {
    const { user, postId, session } = await setUpPost({ status: 'draft', publishedAt: null });
    const composer = await createConflictedComposer({ user, postId, session });

    composer.publish();

    await waitForStoredPosts(user, [
      { rhema: 'From the tablet', status: 'draft' },
      { rhema: 'From the device', status: 'published' },
    ]);
  });
});
