import { screen } from '@testing-library/react-native';

import { writeDocuments } from '../support/database';
import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { pressButton, pressTab, renderApp } from '../support/renderApp';

const HIDDEN_BODY = 'Half-price vitamins this week';
const VISIBLE_BODY = 'For my mother’s surgery';

/** Two new prayer requests, one of which the group's reports hide. */
async function createGroupWithHiddenRequest() {
  const [author, member] = await Promise.all([createTestUser('Marcus Bell'), createTestUser()]);
  const { groupId } = await createTestGroup(author, [member]);
  const fields = { kind: 'life', category: 'prayer', targetGroupIds: [groupId] };
  const postId = await createTestPost(author, { ...fields, body: HIDDEN_BODY });
  await createTestPost(author, { ...fields, body: VISIBLE_BODY });
  await writeDocuments({
    [`groups/${groupId}`]: { hiddenItemKeys: [`${author.userId}/${postId}`] },
  });
  return { author, member };
}

describe('a post that three members reported', () => {
  it('is left out of the feed and of New sharing', async () => {
    await renderApp({ user: (await createGroupWithHiddenRequest()).member });

    await screen.findByText(VISIBLE_BODY);

    expect(await screen.findByRole('button', { name: '1 new to read' })).toBeOnTheScreen();
    expect(screen.queryByText(HIDDEN_BODY)).toBeNull();
  });

  it('is left out of the group’s prayers', async () => {
    await renderApp({ user: (await createGroupWithHiddenRequest()).member });
    await pressTab(/^Groups/);
    await pressButton(/Tuesday QT/);

    await pressTab(/^Prayers/);

    await screen.findByText(VISIBLE_BODY);
    expect(screen.queryByText(HIDDEN_BODY)).toBeNull();
  });

  it('stays visible to its author', async () => {
    await renderApp({ user: (await createGroupWithHiddenRequest()).author });

    expect(await screen.findByText(HIDDEN_BODY)).toBeOnTheScreen();
  });
});
