import { act, screen, waitFor } from '@testing-library/react-native';

import { postSchema } from '@streamside/domain/posts/post';

import { POST_LISTS_QUERY_KEY } from '@/services/posts/postCache';

import { createSharedPost } from '../support/commentFixtures';
import { createPostData, createTestUser } from '../support/fixtures';
import { choosePostAction } from '../support/postActions';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { startHeadlessApp } from '../support/testDevice';

const POST_TEXT = 'Planted by the water';
const STILL_SHARED = 'Tuesday QT · Still shared until you’re online';

async function launchAsAuthor() {
  const device = await renderApp({ user: (await createSharedPost()).author });
  await screen.findByText(POST_TEXT);
  // The author's own post shows before the feed has loaded.
  await waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
  return device;
}

async function confirmMakePrivate() {
  await screen.findByText('Make this post private?');
  await pressButton('Make private');
}

it('lists a post that was deleted offline until the server has deleted it', async () => {
  const device = await launchAsAuthor();
  act(device.goOffline);

  await choosePostAction(POST_TEXT, 'Delete');
  await screen.findByText('Delete this post?');
  await pressButton('Delete');

  await screen.findByText(STILL_SHARED);
  expect(screen.queryByText('Post deleted')).toBeNull();
  act(device.goOnline);
  await screen.findByText('Post deleted');
  await waitFor(() => expect(screen.queryByText(POST_TEXT)).toBeNull());
});

it('shows the group of a post that was edited to Only me offline', async () => {
  const device = await launchAsAuthor();
  act(device.goOffline);

  await choosePostAction(POST_TEXT, 'Edit');
  await pressControl('checkbox', 'Only me');
  await pressButton('Save');
  await confirmMakePrivate();

  expect(await screen.findByText(STILL_SHARED)).toBeOnTheScreen();
  expect(screen.queryByText('Changes saved')).toBeNull();
});

it('claims no success for Make private while Firestore is unreachable', async () => {
  const device = await launchAsAuthor();
  device.proxy.setMode('refuse');

  await choosePostAction(POST_TEXT, 'Make private');
  await confirmMakePrivate();

  expect(await screen.findByText(/^Tuesday QT · Still shared/)).toBeOnTheScreen();
  expect(screen.queryByText('Moved to your personal space')).toBeNull();
});

it.each([
  ['edit', (posts, post) => posts.editPost(post, { rhema: 'New words' })],
  ['makePrivate', (posts, post) => posts.makePostPrivate(post)],
  ['delete', (posts, post) => posts.deletePost(post)],
])('has a pending "%s" for a post that only a cached list holds', async (type, changePost) => {
  const user = await createTestUser();
  const device = await startHeadlessApp({ user });
  const { posts, queryClient } = device.getSession();
  const post = postSchema.parse({
    id: 'post',
    ...createPostData(user.userId, { targetGroupIds: ['tuesday'] }),
    createdAt: 1,
    publishedAt: 1,
    updatedAt: 1,
  });
  queryClient.setQueryData(POST_LISTS_QUERY_KEY, [post]);
  device.goOffline();

  changePost(posts, post);

  expect(posts.ownPosts.getState().pendingChanges.get(post.id)).toMatchObject({ type });
});
