import { screen, waitFor } from '@testing-library/react-native';

import { removeMemberContract } from '@streamside/domain/groups/groupCallables';

import { NotificationList } from '@/components/notifications/NotificationList';
import { eraseComment, updateCommentBody } from '@/services/comments/commentDocuments';
import { writeReaction } from '@/services/comments/reactionDocuments';
import { invokeCallable } from '@/services/firebase/requests';

import { openSharedPost } from '../support/commentActions';
import { createCommentData, createNotificationData } from '../support/commentDocuments';
import { createSharedPost, createTestComment } from '../support/commentFixtures';
import { readDocument, readDocuments, where, writeDocuments } from '../support/database';
import { createTestGroup, createTestPost, createTestUser, signInUser } from '../support/fixtures';
import { createMemberProject } from '../support/memberProject';
import { pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const UNREAD_BELL = 'Notifications, unread';
const EMPTY_TITLE = 'No notifications yet';

it('shows a new member in the bell until the list has been opened', async () => {
  await renderApp({ user: (await createSharedPost()).reader });

  await pressButton(UNREAD_BELL);

  await screen.findByText('Grace Kim joined Tuesday QT');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

it('loads older notifications on request', async () => {
  const project = await createMemberProject();
  const entries = Array.from({ length: 20 }, (_, index) => [
    `notifications/${index}`,
    createNotificationData(project.userId, project.otherUserIds[0], {
      postId: `post-${index}`,
      groupId: project.groupIds[0],
      createdAt: new Date(Date.now() - index * 60_000),
    }),
  ]);
  await project.writeDocuments(Object.fromEntries(entries));
  await project.launchApp();
  await pressButton(UNREAD_BELL);
  const getList = () =>
    screen.UNSAFE_getByType(NotificationList).find(({ props }) => props.renderItem);
  await screen.findByRole('button', { name: 'Show older notifications' });
  expect(getList().props.data.length).toBeLessThan(20);

  await pressButton('Show older notifications');

  await waitFor(() => expect(getList().props.data).toHaveLength(20));
});

it('groups the reactions to a post as they arrive', async () => {
  const [author, grace, daniel] = await Promise.all(
    ['Hannah Lee', 'Grace Kim', 'Daniel Park'].map((name) => createTestUser(name)),
  );
  const { groupId } = await createTestGroup(daniel, [author, grace]);
  const postId = await createTestPost(author, { targetGroupIds: [groupId] });
  await renderApp({ user: author });
  await pressButton('Notifications');
  await screen.findByText(EMPTY_TITLE);

  await writeReaction(await signInUser(daniel), postId, 'amen', true);
  await writeReaction(await signInUser(grace), postId, 'amen', true);

  expect(await screen.findByText('Grace Kim and 1 other said Amen to your post')).toBeOnTheScreen();
});

it('opens the post at a comment that is older than the first page', async () => {
  const { author, reader, postId } = await createSharedPost();
  await createTestComment(postId, reader, { body: 'I needed this' });
  const laterComments = Array.from({ length: 31 }, (_, index) => [
    `posts/${postId}/comments/later-${index}`,
    createCommentData(postId, author.userId, { body: '', deletedAt: new Date() }),
  ]);
  await writeDocuments(Object.fromEntries(laterComments));
  await renderApp({ user: author });

  await pressButton(UNREAD_BELL);
  await pressButton(/Hannah Lee commented on your post/);

  await screen.findByText('Show earlier comments');
  expect(await screen.findByText('I needed this')).toBeOnTheScreen();
});

it('quotes the current text of an edited comment', async () => {
  const { author, reader, postId } = await createSharedPost();
  const id = await createTestComment(postId, reader, { body: 'I neded this' });
  await renderApp({ user: author });
  await pressButton(UNREAD_BELL);
  await screen.findByText('I neded this');

  await updateCommentBody(await signInUser(reader), { postId, id }, 'I needed this');

  expect(await screen.findByText('I needed this')).toBeOnTheScreen();
});

it('leaves a comment unread that the opened post does not show', async () => {
  const { author, reader, postId } = await createSharedPost();
  const createUnread = (commentId: string | null) =>
    createNotificationData(author.userId, reader.userId, { type: 'comment', postId, commentId });
  await writeDocuments({
    [`notifications/shown-${postId}`]: createUnread(null),
    [`notifications/older-${postId}`]: createUnread('older'),
  });
  await renderApp({ user: author });

  await openSharedPost();

  await waitUntil(async () =>
    expect((await readDocument(`notifications/shown-${postId}`)).readAt).not.toBeNull(),
  );
  expect((await readDocument(`notifications/older-${postId}`)).readAt).toBeNull();
});

it('tells a removed member, with the name of the group that they can no longer read', async () => {
  const { author, reader, groupId } = await createSharedPost();
  await invokeCallable(await signInUser(reader), removeMemberContract, {
    groupId,
    userId: author.userId,
  });
  await renderApp({ user: author });

  await pressButton(UNREAD_BELL);

  expect(await screen.findByText('A leader removed you from Tuesday QT')).toBeOnTheScreen();
});

it('marks a post’s notifications as read when it is opened from the feed', async () => {
  const { author, reader, postId } = await createSharedPost();
  await writeReaction(await signInUser(reader), postId, 'heart', true);
  await renderApp({ user: author });
  await screen.findByRole('button', { name: UNREAD_BELL });

  await openSharedPost();

  await waitUntil(async () =>
    expect(
      await readDocuments('notifications', where('recipientId', '==', author.userId)),
    ).toMatchObject([{ readAt: expect.anything() }]),
  );
});

it.each([
  [
    'the comment is deleted',
    async ({ reader, postId }, id) => eraseComment(await signInUser(reader), { postId, id }),
  ],
  [
    'the post is deleted',
    ({ postId }) => writeDocuments({ [`posts/${postId}`]: { status: 'deleted' } }),
  ],
  [
    'its writer is blocked',
    ({ author: { userId: blockerId }, reader: { userId: blockedId } }) =>
      writeDocuments({
        [`blocks/${blockerId}_${blockedId}`]: { blockerId, blockedId, createdAt: new Date() },
      }),
  ],
])('removes a comment’s row when %s', async (_name, undoComment) => {
  const sharedPost = await createSharedPost();
  const commentId = await createTestComment(sharedPost.postId, sharedPost.reader);
  await renderApp({ user: sharedPost.author });
  await pressButton(UNREAD_BELL);
  await screen.findByText('Hannah Lee commented on your post');

  await undoComment(sharedPost, commentId);

  await waitFor(() => expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen());
});
