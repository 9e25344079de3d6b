import { screen } from '@testing-library/react-native';

import { createTestComment } from '../support/commentFixtures';
import { readDocuments } from '../support/database';
import { createPrayerGroup, getTimeDaysAgo } from '../support/prayerFixtures';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

describe('Pray through the list', () => {
  it('shows each open request with its update, and remembers the prayer for today', async () => {
    const { hannah, grace, daniel, postRequest } = await createPrayerGroup();
    const surgeryId = await postRequest(daniel, 'My father’s surgery', {}, getTimeDaysAgo(2));
    const schoolId = await postRequest(grace, 'A new school', {}, getTimeDaysAgo(3));
    await postRequest(grace, 'An old worry', { answeredAt: new Date() });
    await createTestComment(surgeryId, daniel, { body: 'It moved to Friday' });
    await renderApp({ user: hannah });

    await pressButton('2 requests to pray for');
    await screen.findByText('It moved to Friday');
    await pressButton('I prayed');
    await screen.findByText('2 / 2');
    await pressButton('Skip');
    await screen.findByText('You prayed for 1 request today.');
    await pressButton('Done');

    await screen.findByText('1 request to pray for');
    await pressTab('Journal');
    await pressTab('Prayers');
    expect(await screen.findByText('1 prayed for today')).toBeOnTheScreen();
    await waitUntil(async () =>
      expect(await readDocuments(`posts/${surgeryId}/reactions`)).toMatchObject([
        { userId: hannah.userId, type: 'praying' },
      ]),
    );
    expect(await readDocuments(`posts/${schoolId}/reactions`)).toEqual([]);
  });
});
