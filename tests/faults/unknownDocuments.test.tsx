import { screen } from '@testing-library/react-native';

import { createNotificationData } from '../support/commentDocuments';
import { createPostData } from '../support/fixtures';
import { createIds } from '../support/groupFixtures';
import { createMemberProject } from '../support/memberProject';
import { pressButton, pressTab } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const DAY_MS = 86_400_000;

/** `count` documents that are newer than the readable one. */
function createNewerDocuments(path: string, count: number, createData: (time: Date) => object) {
  return Object.fromEntries(
    createIds(path, count).map((id, index) => [id, createData(new Date(Date.now() - index))]),
  );
}

it.each(['constructor', 'toString'])('opens a post whose id is %s', async (postId) => {
  const project = await createMemberProject();
  const post = createPostData(project.otherUserIds[0], { targetGroupIds: project.groupIds });
  await project.writeDocuments({ [`posts/${postId}`]: post });
  await project.launchApp();

  await pressButton(/Planted by the water/);

  expect(await screen.findByRole('button', { name: 'More' })).toBeOnTheScreen();
});

describe('a page of posts of an unknown kind', () => {
  async function launchFeed() {
    const project = await createMemberProject();
    const createPost = (time: Date) =>
      createPostData(project.otherUserIds[0], { targetGroupIds: project.groupIds }, time);
    await project.writeDocuments({
      'posts/known': createPost(new Date(Date.now() - DAY_MS)),
      ...createNewerDocuments('posts/poll', 25, (time) => ({ ...createPost(time), kind: 'poll' })),
    });
    return project.launchApp();
  }

  it('does not hide the posts after it', async () => {
    await launchFeed();

    expect(await screen.findByText('Planted by the water')).toBeOnTheScreen();
  });

  it('is reported', async () => {
    const { fakes } = await launchFeed();

    await waitUntil(() =>
      expect(fakes.errorReporter.reportError).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'ZodError' }),
      ),
    );
  });
});

it('lists the notifications after a page of an unknown type', async () => {
  const project = await createMemberProject();
  const createNotification = (type: string, createdAt: Date) =>
    createNotificationData(project.userId, project.otherUserIds[0], {
      type,
      createdAt,
      groupId: project.groupIds[0],
    });
  await project.writeDocuments({
    'notifications/known': createNotification('memberJoined', new Date(Date.now() - DAY_MS)),
    ...createNewerDocuments('notifications/vote', 45, (time) => createNotification('vote', time)),
  });
  await project.launchApp();

  await pressButton(/^Notifications/);

  expect(await screen.findByText(/joined Group 0/)).toBeOnTheScreen();
});

it('offers older posts when followed users wrote none of the newest', async () => {
  const project = await createMemberProject({ groupCount: 20, memberCount: 13 });
  const {
    userId,
    groupIds,
    otherUserIds: [otherId, ...followeeIds],
  } = project;
  const fields = { targetGroupIds: [groupIds[0]] };
  await project.writeDocuments({
    ...Object.fromEntries(
      followeeIds.map((followeeId) => [
        `follows/${userId}_${followeeId}`,
        { followerId: userId, followeeId },
      ]),
    ),
    'posts/followed': createPostData(
      followeeIds[0],
      { ...fields, rhema: 'Followed' },
      new Date(Date.now() - DAY_MS),
    ),
    ...createNewerDocuments('posts/other', 500, (time) => createPostData(otherId, fields, time)),
  });
  await project.launchApp();
  await pressTab('Following');

  await pressButton('Look for older posts');

  expect(await screen.findByText('Followed')).toBeOnTheScreen();
});
