import { screen } from '@testing-library/react-native';

import { setFollowing } from '@/services/profiles/relationships';

import { readDocument, writeDocuments } from '../support/database';
import {
  createSignedInUser,
  createTestGroup,
  createTestPost,
  createTestUser,
  signInUser,
} from '../support/fixtures';
import { createTuesdayGroup, openTuesdayGroup } from '../support/groupActions';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

async function createGroupWithMemberPost() {
  const group = await createTuesdayGroup();
  await createTestPost(group.member, { rhema: 'Shared with us', targetGroupIds: [group.groupId] });
  return group;
}

function writeBlock(blockerId: string, blockedId: string) {
  const block = { blockerId, blockedId, createdAt: new Date() };
  return writeDocuments({ [`blocks/${blockerId}_${blockedId}`]: block });
}

describe('a profile', () => {
  it('shows only the posts that the viewer may see', async () => {
    const { leader, member } = await createGroupWithMemberPost();
    const otherGroup = await createTestGroup(member, [], { name: 'Young Adults' });
    await createTestPost(member, { rhema: 'Elsewhere', targetGroupIds: [otherGroup.groupId] });
    await createTestPost(member, { rhema: 'Only me' });
    await renderApp({ user: leader });

    await pressButton('Open Grace Kim’s profile');

    await screen.findByRole('heading', { name: 'Grace Kim' });
    await screen.findByText('Shared with us');
    expect(screen.queryByText(/Elsewhere|Only me/)).toBeNull();
  });

  it('shows a blocked user as blocked, without their posts', async () => {
    const { leader, member } = await createGroupWithMemberPost();
    await writeBlock(leader.userId, member.userId);
    await renderApp({ user: leader });
    await openTuesdayGroup('Members');

    await pressButton('Options for Grace Kim');
    await pressButton('View profile');

    expect(await screen.findByText('You blocked Grace Kim')).toBeOnTheScreen();
    expect(screen.queryByText('Shared with us')).toBeNull();
  });

  it('shows a new name on an old post', async () => {
    const { member } = await createGroupWithMemberPost();
    await renderApp({ user: member });
    await screen.findByText('Grace Kim');

    await pressButton('My profile');
    await pressButton('Edit profile');
    await enterText('Name', ' Grace Han ');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Grace Han' });
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Open Grace Han’s profile' }),
    ).toBeOnTheScreen();
    expect((await readDocument(`users/${member.userId}`)).displayName).toBe('Grace Han');
  });
});

describe('following', () => {
  it('fills the Following tab from a suggestion', async () => {
    await renderApp({ user: (await createGroupWithMemberPost()).leader });
    await pressTab('Following');

    await pressButton('Follow Grace Kim');

    expect(await screen.findByText('Shared with us')).toBeOnTheScreen();
  });

  it('empties the Following tab after Unfollow', async () => {
    const { leader, member } = await createGroupWithMemberPost();
    await setFollowing(await signInUser(leader), member.userId, true);
    await renderApp({ user: leader });
    await pressTab('Following');
    await screen.findByText('Shared with us');

    await pressButton('Open Grace Kim’s profile');
    await pressButton('Unfollow Grace Kim');
    await pressButton('Back');

    expect(await screen.findByText('People in your groups')).toBeOnTheScreen();
  });

  it('reverts a follow that the server refuses, without naming the block', async () => {
    const { leader, member } = await createTuesdayGroup();
    await writeBlock(member.userId, leader.userId);
    await renderApp({ user: leader });
    await pressTab('Following');

    await pressButton('Follow Grace Kim');

    expect(await screen.findByText('This person isn’t available.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Follow Grace Kim' })).toBeOnTheScreen();
  });
});

describe('the follow lists', () => {
  async function openOwnProfile(user) {
    await renderApp({ user });
    await pressTab('Activity');
    await pressButton('My profile');
  }

  it('unfollow someone who shares no group with the user', async () => {
    const [user, stranger] = await Promise.all([createSignedInUser(), createTestUser('Grace Kim')]);
    await setFollowing(user, stranger.userId, true);
    await openOwnProfile(user);

    await pressButton(/^Following \d/);
    await pressButton('Unfollow Grace Kim');

    await waitUntil(async () =>
      expect(await readDocument(`follows/${user.userId}_${stranger.userId}`)).toBeUndefined(),
    );
  });

  it('name the followers', async () => {
    const [user, follower] = await Promise.all([createTestUser(), createSignedInUser('Grace Kim')]);
    await setFollowing(follower, user.userId, true);
    await openOwnProfile(user);

    await pressButton(/^Followers? \d/);

    expect(await screen.findByRole('button', { name: 'Follow Grace Kim' })).toBeOnTheScreen();
  });
});
