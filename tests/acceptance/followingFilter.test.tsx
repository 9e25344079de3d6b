import { screen } from '@testing-library/react-native';

import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { pressButton, pressTab, renderApp } from '../support/renderApp';

describe('Following filter', () => {
  it('shows only the post of the followed member', async () => {
    const [viewer, followee, otherMember] = await Promise.all(
      ['Hannah Lee', 'Grace Kim', 'Daniel Park'].map((name) => createTestUser(name)),
    );
    const { groupId } = await createTestGroup(viewer, [followee, otherMember]);
    await createTestPost(followee, { rhema: 'From Grace', targetGroupIds: [groupId] });
    await createTestPost(otherMember, { rhema: 'From Daniel', targetGroupIds: [groupId] });
    await renderApp({ user: viewer });
    await screen.findByText('From Daniel');

    await pressButton('Open Grace Kim’s profile');
    await pressButton('Follow Grace Kim');
    await screen.findByLabelText('Follower 1');
    await pressButton('Back');
    await pressTab('Following');

    expect(await screen.findByText('From Grace')).toBeOnTheScreen();
    expect(screen.queryByText('From Daniel')).toBeNull();
  });
});
