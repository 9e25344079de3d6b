import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { getPersonalSpaceId } from '@streamside/domain/groups/group';

import { getMediaCachePath } from '@/platform/mediaStore';

import { createSharedPost } from '../support/commentFixtures';
import { createDirectChat, storeMessages } from '../support/conversationFixtures';
import { writeDocuments } from '../support/database';
import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { setAppState } from '../support/nativeState';
import { choosePostAction, waitForStoredPosts } from '../support/postActions';
import { pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const POST_TEXT = 'Planted by the water';

async function readStoredText() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

async function createFormerMemberPost() {
  const [author, reader] = await Promise.all([createTestUser('Grace Kim'), createTestUser()]);
  const former = await createTestGroup(reader);
  const joined = await createTestGroup(author, [], { name: 'Choir' });
  await createTestPost(author, { targetGroupIds: [former.groupId, joined.groupId] });
  return { author, reader, joinedGroupId: joined.groupId };
}

it('evicts a post from every stored feed when a reaction to it is refused', async () => {
  const { author, reader, postId } = await createSharedPost();
  const device = await renderApp({ user: reader });
  await screen.findByText(POST_TEXT);
  await pressTab('Group');
  await pressButton('Tuesday QT');
  await waitFor(async () =>
    expect((await readStoredText()).split(POST_TEXT).length).toBeGreaterThan(2),
  );
  await device.restart();
  await screen.findByText(POST_TEXT);
  await writeDocuments({
    [`posts/${postId}`]: { targetGroupIds: [getPersonalSpaceId(author.userId)] },
  });

  await pressControl('checkbox', /Amen/);

  await waitFor(() => expect(screen.queryByText(POST_TEXT)).toBeNull());
  await waitFor(async () => expect(await readStoredText()).not.toContain(POST_TEXT));
});

it.each([
  ['its author has deleted', { status: 'deleted', targetGroupIds: [] }],
  ['a leader has removed', { targetGroupIds: ['other'] }],
])('evicts the photo of a post that %s', async (_change, fields) => {
  const { reader, postId } = await createSharedPost();
  const { fakes, getSession } = await startHeadlessApp({ user: reader });
  const path = getMediaCachePath(reader.userId, `posts/${postId}/photos/photo.jpg`);
  await fakes.fileStore.writeBytes('cache', path, new Uint8Array(1));
  await writeDocuments({ [`posts/${postId}`]: fields });

  await expect(getSession().reactions.addReaction(postId, 'amen')).rejects.toMatchObject({
    code: 'permission-denied',
  });

  await waitUntil(async () => expect(await fakes.fileStore.findUri('cache', path)).toBeNull());
});

describe('a changed profile', () => {
  // The author shares no group with the reader, so no listener reports the change.
  async function renameAuthor() {
    const { author, reader } = await createFormerMemberPost();
    const device = await renderApp({ user: reader });
    await screen.findByText('Grace Kim');
    await writeDocuments({ [`users/${author.userId}`]: { displayName: 'Grace Park' } });
    return device;
  }

  it('shows after a restart', async () => {
    await (await renameAuthor()).restart();

    expect(await screen.findByText('Grace Park')).toBeOnTheScreen();
  });

  it('shows on return from the background', async () => {
    await renameAuthor();

    act(() => setAppState('background'));
    act(() => setAppState('active'));

    expect(await screen.findByText('Grace Park')).toBeOnTheScreen();
  });

  it('shows at once when it is a fellow member’s', async () => {
    const { author, reader } = await createSharedPost();
    await renderApp({ user: reader });
    await screen.findByText('Grace Kim');

    await writeDocuments({ [`users/${author.userId}`]: { displayName: 'Grace Park' } });

    expect(await screen.findByText('Grace Park')).toBeOnTheScreen();
  });

  it('becomes "Deleted user" as soon as a fellow member’s account is closed', async () => {
    const { author, reader, groupId } = await createSharedPost();
    await renderApp({ user: reader });
    await screen.findByText('Grace Kim');

    await writeDocuments({
      [`users/${author.userId}`]: null,
      [`groups/${groupId}`]: { memberIds: [reader.userId] },
    });

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  });

  it('becomes "Deleted user" as soon as a direct conversation loses its partner', async () => {
    const { hannah, grace, directChatId } = await createDirectChat();
    await storeMessages(directChatId, grace, ['Hello']);
    await renderApp({ user: hannah });
    await pressTab(/Messages/);
    await screen.findByText('Grace Kim');

    await writeDocuments({ [`conversations/${directChatId}`]: { memberIds: [hannah.userId] } });

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  });
});

describe('a former member’s post', () => {
  it('tells a reader why it takes no comment', async () => {
    await renderApp({ user: (await createFormerMemberPost()).reader });

    await pressButton(new RegExp(POST_TEXT));

    expect(await screen.findByText(/^Comments are closed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Comment to/)).toBeNull();
  });

  it('tells its author why it cannot be edited, and offers the ways out', async () => {
    await renderApp({ user: (await createFormerMemberPost()).author });
    await pressButton(new RegExp(POST_TEXT));
    await screen.findByText(/^You’re no longer in a group/);

    await pressButton('More');

    await screen.findByRole('button', { name: 'Make private' });
    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('opens to comments again once its author takes it out of that group', async () => {
    const { author, joinedGroupId } = await createFormerMemberPost();
    await renderApp({ user: author });

    await choosePostAction(POST_TEXT, 'Remove from groups I’ve left');
    await pressButton('Remove');

    await waitForStoredPosts(author, [{ targetGroupIds: [joinedGroupId] }]);
    expect(await screen.findByLabelText('Comment to Choir…')).toBeOnTheScreen();
  });
});
