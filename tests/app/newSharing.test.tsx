import { screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createItemKey } from '@streamside/domain/moderation/hiddenItems';
import { getReadKey } from '@streamside/domain/posts/readState';

import { runBackgroundCheck } from '@/tasks/backgroundCheck';

import { createFakeNotifier } from '../../dev/fakes/fakeNotifier';
import { getShownBodies, renderAppWithAlerts } from '../support/alertFixtures';
import { openSharedPost } from '../support/commentActions';
import { createSharedPost } from '../support/commentFixtures';
import { readDocument, readDocuments, writeDocuments } from '../support/database';
import { createPostData, createTestPost } from '../support/fixtures';
import { createMemberProject } from '../support/memberProject';
import { createPrayerGroup } from '../support/prayerFixtures';
import { pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';
import { createScheduleDocuments } from '../support/scheduleFixtures';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const ALERT_BODY = 'Grace Kim posted in Tuesday QT';

const waitForNoNewPosts = () => waitFor(() => expect(screen.queryByText(/new to read/)).toBeNull());

function markAsReadElsewhere(userId: string, id: string, time: Date) {
  const readKeys = [getReadKey({ id, publishedAt: time.getTime() })];
  return writeDocuments({ [`readStates/${userId}`]: { readKeys, prayedKeys: [] } });
}

it('drops the dot of a post once it has been opened', async () => {
  await renderApp({ user: (await createSharedPost()).reader });
  await screen.findByLabelText('New');

  await openSharedPost();
  await pressButton('Back');

  expect(screen.queryByLabelText('New')).toBeNull();
});

it('marks the row of a group that has new posts', async () => {
  await renderApp({ user: (await createSharedPost()).reader });
  await pressTab(/^Groups/);
  expect(await screen.findByLabelText('New')).toBeOnTheScreen();
});

it('keeps the count on the one-line card', async () => {
  const { reader, groupId } = await createSharedPost();
  await writeDocuments(createScheduleDocuments(groupId, { 0: { passageRefs: ['Ps.1.1-Ps.1.6'] } }));
  await createTestPost(reader);

  await renderApp({ user: reader });

  await screen.findByRole('button', { name: 'Reading schedule' });
  expect(await screen.findByText('1 new to read')).toBeOnTheScreen();
});

it('stops counting a post that was read on another device', async () => {
  const { reader, author, groupId } = await createSharedPost();
  const time = new Date();
  const postId = await createTestPost(author, { targetGroupIds: [groupId] }, time);
  // Under load, the emulator's listener can miss the creation of a document.
  await writeDocuments({ [`readStates/${reader.userId}`]: { readKeys: [], prayedKeys: [] } });
  await renderApp({ user: reader });
  await screen.findByText('2 new to read');

  await markAsReadElsewhere(reader.userId, postId, time);

  expect(await screen.findByText('1 new to read')).toBeOnTheScreen();
});

it.each([
  ['reacts to', () => pressControl('checkbox', 'Amen')],
  ['prays for', () => pressButton('1 request to pray for').then(() => pressButton('I prayed'))],
])('tells other devices that a post is read when the user %s it', async (_name, respond) => {
  const { hannah, grace, postRequest } = await createPrayerGroup();
  const postId = await postRequest(grace, 'A new school');
  await renderApp({ user: hannah });
  await screen.findByLabelText('New');

  await respond();

  await waitUntil(async () =>
    expect(await readDocument(`readStates/${hannah.userId}`)).toMatchObject({
      readKeys: [expect.stringContaining(postId)],
    }),
  );
});

it('stops counting a post that is made private', async () => {
  const { reader, author, postId } = await createSharedPost();
  await renderApp({ user: reader });
  await screen.findByText('1 new to read');

  await writeDocuments({ [`posts/${postId}`]: { targetGroupIds: [`personal_${author.userId}`] } });

  await waitForNoNewPosts();
});

it('takes the open post away when reports hide it', async () => {
  const { reader, author, groupId, postId } = await createSharedPost();
  await renderApp({ user: reader });
  await pressButton('1 new to read');
  await screen.findByLabelText('Encourage Grace Kim…');

  await writeDocuments({
    [`groups/${groupId}`]: { hiddenItemKeys: [createItemKey(author.userId, postId)] },
  });

  await waitFor(() => expect(screen.queryByText('Planted by the water')).toBeNull());
});

it('fills the comment box with a suggested reply, and sends nothing', async () => {
  const { reader, postId } = await createSharedPost();
  await renderApp({ user: reader });
  await pressButton('1 new to read');

  await pressButton('Praying with you');

  expect(await screen.findByLabelText('Encourage Grace Kim…')).toHaveDisplayValue(
    'Praying with you',
  );
  expect(await readDocuments(`posts/${postId}/comments`)).toEqual([]);
});

it('turns the page on a swipe', async () => {
  await renderApp({ user: (await createSharedPost()).reader });
  await pressButton('1 new to read');
  await screen.findByText('New sharing · 1 of 1');

  fireGestureHandler(getByGestureTestId('swipe-pager'), [{ translationX: -150, velocityX: 0 }]);

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

it('reads from the cache after a restart offline, with reactions disabled', async () => {
  const device = await renderApp({ user: (await createSharedPost()).reader });
  await screen.findByText('1 new to read');
  device.goOffline();
  await device.restart();

  await pressButton('1 new to read');

  expect(await screen.findByText('Planted by the water')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Amen' })).toBeDisabled();
});

describe('more new posts than the listener holds', () => {
  /** "Post 0" is the oldest. */
  function createPosts(authorId: string, firstIndex: number, count: number) {
    const indexes = Array.from({ length: count }, (_, offset) => firstIndex + offset);
    return Object.fromEntries(
      indexes.map((index) => {
        const fields = { rhema: `Post ${index}`, targetGroupIds: ['group-0'] };
        const time = new Date(Date.now() - (100 - index) * 60_000);
        return [`posts/post-${index}`, createPostData(authorId, fields, time)];
      }),
    );
  }

  async function launchWithPosts(count: number) {
    const {
      userId,
      otherUserIds: [authorId],
      ...project
    } = await createMemberProject();
    const membership = { groupId: 'group-0', userId, role: 'leader', joinMethod: 'creation' };
    await project.writeDocuments({
      [`memberships/group-0_${userId}`]: { ...membership, joinedAt: new Date(0) },
      ...createPosts(authorId, 0, count),
    });
    return {
      device: await project.launchApp(),
      addPosts: (addedCount: number) =>
        project.writeDocuments(createPosts(authorId, count, addedCount)),
    };
  }

  it('are all shown, oldest first', async () => {
    await launchWithPosts(35);

    await pressButton('35 new to read');

    expect(await screen.findByText('Post 0')).toBeOnTheScreen();
  });

  it('are each counted once when as many arrive while the app is closed', async () => {
    const { device, addPosts } = await launchWithPosts(35);
    await screen.findByText('35 new to read');
    await device.terminateApp();

    await addPosts(35);
    await device.restart();

    expect(await screen.findByText('70 new to read')).toBeOnTheScreen();
  });
});

describe('the alert', () => {
  it('announces a post that arrives while the app is open', async () => {
    const { reader, author, groupId } = await createSharedPost();
    const { notifier } = await renderAppWithAlerts(reader);
    await screen.findByText('1 new to read');

    await createTestPost(author, { targetGroupIds: [groupId] });

    await waitUntil(() => expect(getShownBodies(notifier)).toContain(ALERT_BODY));
  });

  async function countBackgroundAlerts(user, checkCount: number) {
    const notifier = createFakeNotifier('granted');
    const device = await startHeadlessApp({ user, overrides: { localNotifier: notifier } });
    for (let index = 0; index < checkCount; index++)
      await runBackgroundCheck(device.getDependencies());
    return getShownBodies(notifier).filter((body) => body === ALERT_BODY).length;
  }

  it('announces a post once in the background', async () => {
    expect(await countBackgroundAlerts((await createSharedPost()).reader, 2)).toBe(1);
  });

  it('does not announce a post that was read on another device', async () => {
    const { reader, postId } = await createSharedPost();
    const time = new Date();
    await writeDocuments({ [`posts/${postId}`]: { publishedAt: time } });
    await markAsReadElsewhere(reader.userId, postId, time);

    expect(await countBackgroundAlerts(reader, 1)).toBe(0);
  });
});
