import { screen, waitFor } from '@testing-library/react-native';

import { writeDocuments } from '../support/database';
import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { openTuesdayGroup } from '../support/groupActions';
import { pressButton, renderApp } from '../support/renderApp';

const DAY_MS = 24 * 60 * 60_000;
const GRACE_MARK = /^Open Grace Kim’s post of/;

/** Grace has shared today. Joseph, who joined 9 days ago, has written only in private. */
async function createGroupWithPosts() {
  const [leader, grace, joseph] = await Promise.all(
    ['Hannah Lee', 'Grace Kim', 'Joseph Oh'].map((name) => createTestUser(name)),
  );
  const { groupId } = await createTestGroup(leader, [grace, joseph]);
  await writeDocuments({
    [`memberships/${groupId}_${joseph.userId}`]: { joinedAt: new Date(Date.now() - 9 * DAY_MS) },
  });
  await createTestPost(joseph);
  const postId = await createTestPost(grace, { targetGroupIds: [groupId], rhema: 'Remain in me' });
  return { leader, grace, postId };
}

describe('Weekly sharing', () => {
  it('marks only a shared post, which the mark opens and takes along when made private', async () => {
    const { leader, grace, postId } = await createGroupWithPosts();
    await renderApp({ user: leader });
    await openTuesdayGroup('Members');

    await screen.findByRole('button', { name: GRACE_MARK });
    expect(screen.getAllByRole('button', { name: /’s post of/ })).toHaveLength(1);
    await pressButton(GRACE_MARK);
    expect(await screen.findByText('Remain in me')).toBeOnTheScreen();

    await pressButton('Back');
    await screen.findByRole('button', { name: GRACE_MARK });
    await writeDocuments({ [`posts/${postId}`]: { targetGroupIds: [`personal_${grace.userId}`] } });
    await waitFor(() => expect(screen.queryByRole('button', { name: GRACE_MARK })).toBeNull());
  });

  it('lets a leader check in with a member who has shared nothing for a week', async () => {
    const { leader } = await createGroupWithPosts();
    await renderApp({ user: leader });
    await openTuesdayGroup('Members');

    await screen.findByText(/^Nothing shared for 9 days/);
    await pressButton('Check in with Joseph Oh');

    expect(await screen.findByLabelText('Send a message')).toBeOnTheScreen();
  });
});
