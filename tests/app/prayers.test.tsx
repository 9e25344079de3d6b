import { screen, waitFor } from '@testing-library/react-native';

import { readDocuments, writeDocuments } from '../support/database';
import { createTestGroup } from '../support/fixtures';
import { openTuesdayGroup } from '../support/groupActions';
import { waitForStoredPosts } from '../support/postActions';
import { createPrayerGroup, getTimeDaysAgo } from '../support/prayerFixtures';
import { enterText, pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

async function openPrayers(user) {
  const device = await renderApp({ user });
  await pressTab('Journal');
  await pressTab('Prayers');
  return device;
}

const waitForNoText = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());

describe('the list', () => {
  it('folds a request of more than 30 days ago under Earlier', async () => {
    const { hannah, grace, postRequest } = await createPrayerGroup();
    await postRequest(grace, 'A long wait', {}, getTimeDaysAgo(31));
    await openPrayers(hannah);
    await screen.findByText('Earlier');
    expect(screen.queryByText('A long wait')).toBeNull();

    await pressButton('Earlier');

    expect(await screen.findByText('A long wait')).toBeOnTheScreen();
  });

  it('shows only the user’s own requests under Mine', async () => {
    const { hannah, grace, postRequest } = await createPrayerGroup();
    await postRequest(grace, 'A new school');
    await postRequest(hannah, 'A long wait');
    await openPrayers(hannah);
    await screen.findByText('2 open requests');

    await pressControl('radio', 'Mine');

    expect(await screen.findByText('A long wait')).toBeOnTheScreen();
    expect(screen.queryByText('A new school')).toBeNull();
  });

  it('shows in a group only the requests of that group', async () => {
    const { hannah, grace, postRequest } = await createPrayerGroup();
    const { groupId } = await createTestGroup(hannah, [grace], { name: 'Young Adults' });
    await postRequest(grace, 'A new school');
    await postRequest(grace, 'A long wait', { targetGroupIds: [groupId] });
    await renderApp({ user: hannah });
    await screen.findByText('2 requests to pray for');

    await openTuesdayGroup('Prayers');

    expect(await screen.findByText('1 open request')).toBeOnTheScreen();
    expect(screen.queryByText('A long wait')).toBeNull();
  });

  it('shows the answered requests of the groups under Answered', async () => {
    const { hannah, grace, postRequest } = await createPrayerGroup();
    await postRequest(grace, 'A job', { answeredAt: new Date(), answerNote: 'I start Monday' });
    await openPrayers(hannah);
    await screen.findByText('No open requests');

    await pressControl('radio', 'Answered');

    expect(await screen.findByText('I start Monday')).toBeOnTheScreen();
  });

  it.each([
    [
      'its author is blocked',
      ({ hannah, grace }) => ({
        [`blocks/${hannah.userId}_${grace.userId}`]: {
          blockerId: hannah.userId,
          blockedId: grace.userId,
          createdAt: new Date(),
        },
      }),
    ],
    [
      'it is made private',
      ({ postId, grace }) => ({
        [`posts/${postId}`]: { targetGroupIds: [`personal_${grace.userId}`] },
      }),
    ],
    ['it is deleted', ({ postId }) => ({ [`posts/${postId}`]: { status: 'deleted' } })],
    [
      'the user leaves the group',
      ({ groupId, grace }) => ({ [`groups/${groupId}`]: { memberIds: [grace.userId] } }),
    ],
  ])('drops a request when %s', async (_name, createChanges) => {
    const group = await createPrayerGroup();
    const postId = await group.postRequest(group.grace, 'A new school');
    await openPrayers(group.hannah);
    await screen.findByText('1 open request');

    await writeDocuments(createChanges({ ...group, postId }));

    await waitForNoText('A new school');
  });
});

describe('Any news?', () => {
  async function openNewsMenu() {
    const { hannah, postRequest } = await createPrayerGroup();
    await postRequest(hannah, 'A long wait', {}, getTimeDaysAgo(40));
    await openPrayers(hannah);
    await pressButton('Any news?');
    return hannah;
  }

  it('takes a request off the list without answering it', async () => {
    const hannah = await openNewsMenu();

    await pressButton(/Take it off the list/);

    await waitForNoText('A long wait');
    await waitForStoredPosts(hannah, [{ isArchived: true, answeredAt: null }]);
  });

  it('returns a request to the open ones after an update', async () => {
    await openNewsMenu();

    await pressButton(/Add an update/);
    await enterText(/^Comment/, 'Still waiting');
    await pressButton('Send');
    await pressButton('Back');

    expect(await screen.findByText('1 open request')).toBeOnTheScreen();
  });
});

describe('I prayed', () => {
  it('leaves a Praying reaction that the user already has', async () => {
    const { hannah, grace, postRequest } = await createPrayerGroup();
    const postId = await postRequest(grace, 'A new school', {
      reactionUserIds: { praying: [hannah.userId] },
    });
    const reaction = { userId: hannah.userId, type: 'praying', createdAt: new Date() };
    await writeDocuments({ [`posts/${postId}/reactions/${hannah.userId}_praying`]: reaction });
    await renderApp({ user: hannah });

    await pressButton('1 request to pray for');
    await pressButton('I prayed');
    await pressButton('Done');

    expect(await screen.findByRole('checkbox', { name: 'Praying 1' })).toBeChecked();
  });

  it('counts offline, and adds the reaction on reconnect', async () => {
    const { hannah, grace, postRequest } = await createPrayerGroup();
    const postId = await postRequest(grace, 'A new school');
    const device = await renderApp({ user: hannah });
    await pressButton('1 request to pray for');
    device.goOffline();

    await pressButton('I prayed');
    await device.restart();
    await screen.findByText('A new school');
    expect(screen.queryByText(/to pray for/)).toBeNull();
    device.goOnline();

    await waitUntil(async () =>
      expect(await readDocuments(`posts/${postId}/reactions`)).toHaveLength(1),
    );
  });
});

describe('the meeting prayer list', () => {
  async function openMeetingList() {
    const group = await createPrayerGroup();
    await renderApp({ user: group.hannah });
    await pressTab(/^Groups/);
    await pressButton(/Tuesday QT/);
    await pressTab('Prayers');
    await pressButton('Meeting prayer list');
    return group;
  }

  it('posts the written lines as one request', async () => {
    const { hannah, groupId } = await openMeetingList();

    await enterText('Request of Grace Kim', 'A new team');
    await pressButton('Add someone else');
    await enterText('Name', 'Mina');
    await enterText('Request of Mina', 'Her exam');
    await pressButton('Post');

    const body = expect.stringMatching(/^Tuesday QT, .+\nGrace Kim: A new team\nMina: Her exam$/);
    await waitForStoredPosts(hannah, [
      { status: 'published', category: 'prayer', targetGroupIds: [groupId], body },
    ]);
  });

  it('is a draft that opens with its lines', async () => {
    const { hannah } = await openMeetingList();
    await enterText('Request of Daniel Park', 'Rest');

    await pressButton('Close');
    await waitForStoredPosts(hannah, [{ status: 'draft' }]);
    await pressButton('Continue the meeting prayer list');

    expect(await screen.findByLabelText('Request of Daniel Park')).toHaveDisplayValue('Rest');
  });

  it('asks for a request before it posts', async () => {
    await openMeetingList();
    await pressButton('Post');
    expect(await screen.findByText('Write down at least one request.')).toBeOnTheScreen();
  });
});
