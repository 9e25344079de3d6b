import { screen } from '@testing-library/react-native';

import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';

import { readDocument, writeDocuments } from '../support/database';
import { createTestUser } from '../support/fixtures';
import { LIFE_BODY_LABEL } from '../support/lifeComposer';
import { waitForStoredPosts } from '../support/postActions';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

async function postLifePost(body: string) {
  await pressTab('Feed');
  await pressButton('Write');
  await pressButton(/Grace, thanks or a prayer request/);
  await enterText(LIFE_BODY_LABEL, body);
  await pressButton('Post privately');
  await pressTab('Activity');
}

describe('Streak counting', () => {
  it('counts the first post of today, and not the second', async () => {
    const user = await createTestUser();
    const summaryPath = `activitySummaries/${user.userId}`;
    const today = getLocalDate(Date.now(), 'UTC');
    const attendanceDates = [addLocalDays(today, -2), addLocalDays(today, -1)];
    await writeDocuments({ [summaryPath]: { attendanceDates, longestStreak: 2 } });
    await renderApp({ user });
    await pressTab('Activity');
    await screen.findByText('2-day streak');

    await postLifePost('First snow');
    expect(await screen.findByText('3-day streak')).toBeOnTheScreen();
    await postLifePost('A long call with Mom');
    await waitForStoredPosts(user, [{ body: 'First snow' }, { body: 'A long call with Mom' }]);

    expect(screen.getByText('3-day streak')).toBeOnTheScreen();
    await waitUntil(async () =>
      expect(await readDocument(summaryPath)).toEqual({
        attendanceDates: [...attendanceDates, today],
        longestStreak: 3,
      }),
    );
  });
});
