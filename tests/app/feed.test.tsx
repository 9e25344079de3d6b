import { screen, waitFor } from '@testing-library/react-native';

import { FEED_PAGE_SIZE } from '@/services/posts/feedPages';

import { writeDocuments } from '../support/database';
import {
  createPostData,
  createTestGroup,
  createTestPost,
  createTestUser,
} from '../support/fixtures';
import { nativeState } from '../support/nativeState';
import {
  choosePassage,
  choosePostAction,
  openMeditationComposer,
  waitForStoredPosts,
} from '../support/postActions';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

async function setUpGroupFeed(postCount: number) {
  const [author, user] = await Promise.all([createTestUser('Grace Kim'), createTestUser()]);
  const { groupId } = await createTestGroup(author, [user]);
  const posts = Array.from({ length: postCount }, (_, index) => [
    `posts/${groupId}-${index}`,
    createPostData(
      author.userId,
      { rhema: `Post ${index}`, targetGroupIds: [groupId] },
      new Date(Date.now() - 86_400_000 * 3 - index * 1000),
    ),
  ]);
  await writeDocuments(Object.fromEntries(posts));
  return { author, user, groupId };
}

const getFeedList = () => screen.getByLabelText('Posts');

describe('feed', () => {
  it('loads the next page when the list reaches its end', async () => {
    const { user } = await setUpGroupFeed(22);
    nativeState.listRowHeight = 20;

    await renderApp({ user });

    expect(await screen.findByText('Post 21')).toBeOnTheScreen();
  });

  it('shows a new post after a pull to refresh', async () => {
    const { author, user, groupId } = await setUpGroupFeed(1);
    await renderApp({ user });
    await screen.findByText('Post 0');
    await createTestPost(author, { rhema: 'Just written', targetGroupIds: [groupId] });

    await getFeedList().props.refreshControl.props.onRefresh();

    expect(await screen.findByText('Just written')).toBeOnTheScreen();
  });

  it('replaces the empty state when the group’s first post arrives', async () => {
    const { author, user, groupId } = await setUpGroupFeed(0);
    await renderApp({ user });
    await screen.findByText('Nothing shared yet');

    await createTestPost(author, { rhema: 'First words', targetGroupIds: [groupId] });

    expect(await screen.findByText('First words')).toBeOnTheScreen();
  });

  it('shows only private posts under the personal filter', async () => {
    const { user } = await setUpGroupFeed(1);
    await createTestPost(user, { rhema: 'Private words' });
    await renderApp({ user });
    await screen.findByText('Post 0');

    await pressTab('Group');
    await pressButton('Personal space');

    expect(await screen.findByText('Private words')).toBeOnTheScreen();
    expect(screen.queryByText('Post 0')).toBeNull();
  });

  it('shows a name with markup and placeholders as typed', async () => {
    const name = '<b>{{count}} $t(a) & B</b>';
    const user = await createTestUser(name);
    await createTestPost(user);

    await renderApp({ user });

    expect(await screen.findByRole('button', { name: `Open ${name}’s profile` })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('starts signed in, with the cached page and the banner', async () => {
    const { user } = await setUpGroupFeed(FEED_PAGE_SIZE);
    nativeState.listRowHeight = 20;
    const device = await renderApp({ user });
    await screen.findByText(`Post ${FEED_PAGE_SIZE - 1}`);

    device.goOffline();
    await device.restart();

    await waitFor(() => expect(screen.getAllByText(/^Post \d+$/)).toHaveLength(FEED_PAGE_SIZE));
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('keeps cached posts and offers Retry when the server never answers', async () => {
    const { user } = await setUpGroupFeed(1);
    const device = await renderApp({ user });
    await screen.findByText('Post 0');
    device.proxy.setMode('stall');
    await device.restart();
    await screen.findByText('Post 0');

    await getFeedList().props.refreshControl.props.onRefresh();

    expect(await screen.findAllByRole('button', { name: 'Retry' })).not.toHaveLength(0);
    expect(screen.getByText('Post 0')).toBeOnTheScreen();
  });

  it('shows a queued post with its state, and sends its edit as one post', async () => {
    const user = await createTestUser();
    const device = await renderApp({ user });
    await screen.findByText('Join or create a group to see posts');
    device.goOffline();
    await openMeditationComposer();
    await choosePassage('John 15:4');
    await enterText('Rhema', 'On the train');
    await pressButton('Post privately');
    await screen.findByText('Only me · Posts when you’re online');

    await choosePostAction('On the train', 'Edit');
    await enterText('Rhema', 'In the tunnel');
    await pressButton('Save');
    device.goOnline();

    await waitForStoredPosts(user, [{ rhema: 'In the tunnel', status: 'published', revision: 1 }]);
  });
});
