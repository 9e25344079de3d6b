import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import { openDirectConversationContract } from '@streamside/domain/conversations/conversationCallables';
import type { Alert } from '@streamside/domain/notifications/alert';

import { i18n } from '@/i18n/i18n';
import { invokeCallable } from '@/services/firebase/requests';
import { createBlock } from '@/services/moderation/blocks';
import { runBackgroundCheck } from '@/tasks/backgroundCheck';

import { createFakeNotifier } from '../../dev/fakes/fakeNotifier';
import { getShownBodies, renderAppWithAlerts, writePrefs } from '../support/alertFixtures';
import { readDocument, readDocuments, where, writeDocuments } from '../support/database';
import {
  createTestGroup,
  createTestPost,
  createTestUser,
  signInUser,
  type TestUser,
} from '../support/fixtures';
import { postTestComment, sendTestMessage } from '../support/moderationFixtures';
import { setAppState } from '../support/nativeState';
import { pressButton, pressTab } from '../support/renderApp';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const COMMENT_ALERT = 'Grace Kim commented on your post';
const GROUP_MESSAGE_ALERT = 'Grace Kim sent a message';
const DIRECT_MESSAGE_ALERT = 'Sent you a message';

/** `user` has a post in the group of `friend`, who leads it, and no unread notification. */
async function createFriends(settings = {}) {
  const [user, friend] = await Promise.all([
    createTestUser('Hannah Lee', settings),
    createTestUser('Grace Kim'),
  ]);
  const { groupId } = await createTestGroup(friend, [user]);
  const postId = await createTestPost(user, { targetGroupIds: [groupId] });
  return { user, friend, postId, chatId: getGroupConversationId(groupId) };
}

/** Resolves once the trigger has written the notification. */
async function commentAndWait(commenter: TestUser, postId: string) {
  const commentId = await postTestComment(commenter, postId, 'A private word');
  await waitUntil(async () =>
    expect(await readDocuments('notifications', where('commentId', '==', commentId))).toHaveLength(
      1,
    ),
  );
}

/** Resolves once the trigger has updated the conversation. */
async function sendAndWait(sender: TestUser, conversationId: string) {
  const messageId = await sendTestMessage(sender, conversationId, 'A private word');
  await waitUntil(async () =>
    expect((await readDocument(`conversations/${conversationId}`)).lastMessage?.id).toBe(messageId),
  );
}

function createPush(fields: Partial<Alert>): Alert {
  const subject = { type: 'conversation', conversationId: 'other-chat' } as const;
  const texts = { title: 'Title', body: 'Pushed' };
  return {
    id: randomUUID(),
    actorId: 'other',
    createdAt: Date.now(),
    subject,
    ...texts,
    ...fields,
  };
}

describe('while the app is open', () => {
  async function launchApp(user: TestUser) {
    const device = await renderAppWithAlerts(user);
    const { notifier, fakes } = device;
    const waitForBody = (body: string) =>
      waitUntil(() => expect(getShownBodies(notifier)).toContain(body));

    // Alerts start only once the block list has loaded; a delivered push shows that they have.
    const probe = { id: 'probe', body: 'Probe', createdAt: Date.now() + 3_600_000 };
    await waitUntil(() => {
      fakes.pushGateway.emitAlerts([createPush(probe)]);
      expect(getShownBodies(notifier)).toEqual(['Probe']);
    });
    notifier.state.shown = [];

    /** Pushes `alerts` and then a marker, and returns what was shown before the marker. */
    async function pushAlerts(alerts: Alert[]) {
      fakes.pushGateway.emitAlerts([...alerts, createPush({ body: 'Marker' })]);
      await waitForBody('Marker');
      return getShownBodies(notifier).slice(0, -1);
    }
    return { ...device, waitForBody, pushAlerts };
  }

  it('announces a comment, and opens its post on a tap', async () => {
    const { user, friend, postId } = await createFriends();
    const { notifier, waitForBody } = await launchApp(user);

    await postTestComment(friend, postId, 'Praying with you');
    await waitForBody(COMMENT_ALERT);
    act(() => notifier.tapNotification(notifier.state.shown[0]));

    expect(await screen.findByText('Praying with you')).toBeOnTheScreen();
  });

  it('announces a direct message without its text', async () => {
    const { user, friend } = await createFriends();
    const { conversationId } = await invokeCallable(
      await signInUser(friend),
      openDirectConversationContract,
      { userId: user.userId },
    );
    const { notifier, waitForBody } = await launchApp(user);

    await sendTestMessage(friend, conversationId, 'A private word');

    await waitForBody(DIRECT_MESSAGE_ALERT);
    expect(notifier.state.shown).toMatchObject([{ title: 'Grace Kim' }]);
    expect(JSON.stringify(notifier.state.shown)).not.toContain('A private word');
  });

  it('stays quiet for the chat that is open', async () => {
    const { user, friend, chatId } = await createFriends();
    const { pushAlerts } = await launchApp(user);
    await pressTab(/^Messages/);
    await pressButton(/Tuesday QT/);

    await sendAndWait(friend, chatId);
    await screen.findByText('A private word');

    expect(await pushAlerts([])).toEqual([]);
  });

  it('announces the open chat once the app is in the background', async () => {
    const { user, friend, chatId } = await createFriends();
    const { waitForBody } = await launchApp(user);
    await pressTab(/^Messages/);
    await pressButton(/Tuesday QT/);

    setAppState('background');
    await sendTestMessage(friend, chatId);

    await waitForBody(GROUP_MESSAGE_ALERT);
    setAppState('active');
  });

  it('shows a push once, however often it arrives', async () => {
    const { pushAlerts } = await launchApp(await createTestUser());
    const push = createPush({});

    expect(await pushAlerts([push, push])).toEqual(['Pushed']);
  });

  it('drops pushes from a blocked user and for a muted chat', async () => {
    const user = await createTestUser('Hannah Lee', { mutedConversationIds: ['muted-chat'] });
    await createBlock(await signInUser(user), 'blocked-user');
    const { pushAlerts } = await launchApp(user);

    const shownBodies = await pushAlerts([
      createPush({ actorId: 'blocked-user' }),
      createPush({ subject: { type: 'conversation', conversationId: 'muted-chat' } }),
    ]);

    expect(shownBodies).toEqual([]);
  });

  it('keeps the background task from repeating what it has shown', async () => {
    const { user, friend, postId } = await createFriends();
    const { notifier, waitForBody, getDependencies } = await launchApp(user);
    await postTestComment(friend, postId);
    await waitForBody(COMMENT_ALERT);

    await runBackgroundCheck(getDependencies());

    expect(getShownBodies(notifier)).toEqual([COMMENT_ALERT]);
  });

  it('opens the chat of a notification that launched the app', async () => {
    const { user, friend, chatId } = await createFriends();
    await sendAndWait(friend, chatId);
    const { notifier, terminateApp, restart } = await renderAppWithAlerts(user);
    await terminateApp();

    notifier.tapNotification({ subject: { type: 'conversation', conversationId: chatId } });
    await restart();

    expect(await screen.findByText('A private word')).toBeOnTheScreen();
  });
});

describe('the background task', () => {
  /** A signed-in device with no screens, as when the system starts the task. */
  async function startDevice(user: TestUser) {
    const notifier = createFakeNotifier('granted');
    const device = await startHeadlessApp({ user, overrides: { localNotifier: notifier } });
    await waitUntil(() => expect(device.getSession().settings.state.getState()).toBeTruthy());
    return { ...device, notifier, runTask: () => runBackgroundCheck(device.getDependencies()) };
  }

  async function createUnreadItems(settings = {}) {
    const friends = await createFriends(settings);
    await commentAndWait(friends.friend, friends.postId);
    await sendAndWait(friends.friend, friends.chatId);
    return friends;
  }

  it('shows each unread item once, across restarts', async () => {
    const { user } = await createUnreadItems();
    const { notifier, runTask, restart } = await startDevice(user);

    await runTask();
    await restart();
    await runTask();

    expect(getShownBodies(notifier)).toEqual([COMMENT_ALERT, GROUP_MESSAGE_ALERT]);
  });

  it('announces a further message in the same chat', async () => {
    const { user, friend, chatId } = await createFriends();
    const { notifier, runTask } = await startDevice(user);
    await sendAndWait(friend, chatId);
    await runTask();

    await sendAndWait(friend, chatId);
    await runTask();

    expect(getShownBodies(notifier)).toEqual([GROUP_MESSAGE_ALERT, GROUP_MESSAGE_ALERT]);
  });

  it('writes in the user’s language', async () => {
    const { user } = await createUnreadItems({ locale: 'ko' });
    const { notifier, runTask } = await startDevice(user);
    await i18n.changeLanguage('en');

    await runTask();

    expect(getShownBodies(notifier)).toContain('Grace Kim님이 메시지를 보냈어요');
  });

  it('skips a muted chat', async () => {
    const { user, chatId } = await createUnreadItems();
    await writeDocuments({ [`userSettings/${user.userId}`]: { mutedConversationIds: [chatId] } });
    const { notifier, runTask } = await startDevice(user);

    await runTask();

    expect(getShownBodies(notifier)).toEqual([COMMENT_ALERT]);
  });

  it.each([
    ['activity alerts are off', ({ user }) => writePrefs(user, { activity: false })],
    [
      'their sender is blocked',
      async ({ user, friend }) => createBlock(await signInUser(user), friend.userId),
    ],
  ])('shows nothing of the unread items when %s', async (_description, arrange) => {
    const friends = await createUnreadItems();
    await arrange(friends);
    const { notifier, runTask } = await startDevice(friends.user);

    expect(await runTask()).toBe(true);
    expect(notifier.state.shown).toEqual([]);
  });

  it('fails quietly offline, and shows the items at its next run', async () => {
    const { user } = await createUnreadItems();
    const { notifier, runTask, fakes, goOffline, goOnline } = await startDevice(user);

    goOffline();
    expect(await runTask()).toBe(false);
    goOnline();
    await waitUntil(async () => expect(await runTask()).toBe(true));

    expect(getShownBodies(notifier)).toEqual([COMMENT_ALERT, GROUP_MESSAGE_ALERT]);
    expect(fakes.errorReporter.reportError).not.toHaveBeenCalled();
  });

  it('stops all notifications once the account has been deleted elsewhere', async () => {
    const user = await createTestUser();
    const { notifier, runTask } = await startDevice(user);
    notifier.state.isActive = true;
    await writeDocuments({ [`notificationPrefs/${user.userId}`]: null });

    await waitUntil(async () => {
      await runTask();
      expect(notifier.state.isActive).toBe(false);
    });
  });
});
