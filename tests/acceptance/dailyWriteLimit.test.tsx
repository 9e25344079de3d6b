import { screen, waitFor } from '@testing-library/react-native';

import { getLocalDate } from '@streamside/domain/dates/localDate';
import { DAILY_ALLOWANCES } from '@streamside/domain/moderation/restriction';

import { writeDocuments } from '../support/database';
import { createTestUser } from '../support/fixtures';
import { postPrivately } from '../support/lifeComposer';
import { readPostsBy, waitForStoredPosts } from '../support/postActions';
import { renderApp } from '../support/renderApp';

describe('Daily write limit', () => {
  it('keeps a post past the limit over a restart, and sends it when the day ends', async () => {
    const user = await createTestUser();
    const usagePath = `dailyUsage/${user.userId}_${getLocalDate(Date.now(), 'UTC')}`;
    await writeDocuments({
      [usagePath]: { amounts: { posts: { earlier: DAILY_ALLOWANCES.posts - 1 } } },
    });
    const device = await renderApp({ user });
    await postPrivately('The last one today');
    await screen.findByText('Daily limit reached');

    await postPrivately('One too many');
    await screen.findByText('One too many');
    await device.restart();
    await screen.findByText('One too many');
    expect(await readPostsBy(user)).toMatchObject([{ body: 'The last one today' }]);
    // The next day has no usage yet.
    await writeDocuments({
      [usagePath]: null,
      [`accessLists/${user.userId}`]: { limitEndsAt: new Date(Date.now() - 1000) },
    });

    await waitForStoredPosts(user, [
      { body: 'The last one today' },
      { body: 'One too many', status: 'published' },
    ]);
    await waitFor(() => expect(screen.queryByText('Daily limit reached')).toBeNull());
  });
});
