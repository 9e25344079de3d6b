// The fixtures are what version 1.0 stored. Every later version must open them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { userSettingsSchema } from '@streamside/domain/accounts/userSettings';
import { activitySummarySchema } from '@streamside/domain/activity/attendance';
import { commentSchema } from '@streamside/domain/comments/comment';
import { reactionSchema } from '@streamside/domain/comments/reaction';
import { conversationSchema } from '@streamside/domain/conversations/conversation';
import { messageSchema } from '@streamside/domain/conversations/message';
import { readMarkSchema } from '@streamside/domain/conversations/readMark';
import {
  accessListSchema,
  groupInviteSchema,
  groupSchema,
  joinRequestSchema,
  membershipSchema,
} from '@streamside/domain/groups/group';
import { directoryEntrySchema } from '@streamside/domain/groups/groupDirectory';
import { noteRecordSchema } from '@streamside/domain/journal/sermonNote';
import { reportSchema } from '@streamside/domain/moderation/report';
import { activityNotificationSchema } from '@streamside/domain/notifications/activityNotification';
import { notificationPrefsSchema } from '@streamside/domain/notifications/notificationPrefs';
import { postRecordSchema } from '@streamside/domain/posts/post';
import { profileSchema } from '@streamside/domain/profiles/profile';

import firestoreFixture from './firestore.v1.json';
import deviceFixture from './phone.v1.json';
import { createIsolatedProject } from '../support/isolatedProject';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const SCHEMAS_BY_COLLECTION = {
  accessLists: accessListSchema,
  activitySummaries: activitySummarySchema,
  comments: commentSchema,
  conversations: conversationSchema,
  groupDirectory: directoryEntrySchema,
  groupInvites: groupInviteSchema,
  groups: groupSchema,
  joinRequests: joinRequestSchema,
  memberships: membershipSchema,
  messages: messageSchema,
  notificationPrefs: notificationPrefsSchema,
  notifications: activityNotificationSchema,
  posts: postRecordSchema,
  reactions: reactionSchema,
  readMarks: readMarkSchema,
  reports: reportSchema,
  sermonNotes: noteRecordSchema,
  userSettings: userSettingsSchema,
  users: profileSchema,
};

/** The fixture writes a time as `{ "timestamp": ISO }`. */
function decodeDocuments(createTime: (isoTime: string) => unknown): Record<string, object> {
  return JSON.parse(JSON.stringify(firestoreFixture), (_key, value) =>
    value?.timestamp ? createTime(value.timestamp) : value,
  );
}

async function restoreProject() {
  const project = createIsolatedProject('hannah');
  await project.writeDocuments(decodeDocuments((isoTime) => new Date(isoTime)));
  return project;
}

async function startOfflineFromFixture() {
  const device = await startHeadlessApp((await restoreProject()).deviceOptions);
  await device.terminateApp();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries(deviceFixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  device.goOffline();
  await device.restart();
  return device;
}

describe('Firestore data of version 1.0', () => {
  it.each(Object.entries(SCHEMAS_BY_COLLECTION))('parses in %s', (collectionId, schema) => {
    const documents = Object.entries(decodeDocuments(Date.parse))
      .filter(([path]) => path.split('/').at(-2) === collectionId)
      // A migration deletes the notifications of new posts.
      .filter(([, data]) => data.type !== 'groupPost')
      .map(([path, data]) => ({ ...data, id: path.split('/').at(-1) }));

    expect(documents).not.toHaveLength(0);
    expect(documents.flatMap((data) => schema.safeParse(data).error?.issues ?? [])).toEqual([]);
  });

  it('shows a post and its comment on a new device', async () => {
    await renderApp((await restoreProject()).deviceOptions);
    await pressButton(/Stored meditation/);
    expect(await screen.findByText('Stored comment')).toBeOnTheScreen();
  });

  it('shows a conversation on a new device', async () => {
    await renderApp((await restoreProject()).deviceOptions);
    await pressTab('Messages');
    expect(await screen.findByText(/Stored message/)).toBeOnTheScreen();
  });

  it('shows a sermon note on a new device', async () => {
    await renderApp((await restoreProject()).deviceOptions);
    await pressTab('Journal');
    await pressTab('Sermon notes');
    expect(await screen.findByText('Stored note')).toBeOnTheScreen();
  });
});

describe('device data of version 1.0', () => {
  const listRecords = ({ state }) => Object.values(state.getState());

  it.each([
    [
      'queued post',
      ({ posts }) => posts.ownPosts.getState().publishedPosts[0].rhema,
      'Queued meditation',
    ],
    ['queued note', ({ notes }) => notes.ownNotes.getState()[0].title, 'Queued note'],
    ['unsent text', ({ unsentTexts }) => listRecords(unsentTexts), ['Unsent text']],
    ['queued setting', ({ settings }) => settings.state.getState().colorTheme, 'olive'],
    [
      'queued reminder time',
      ({ notificationPrefs }) => notificationPrefs.state.getState().reminderTime,
      '20:30',
    ],
    ['block list', ({ blockedUserIds }) => blockedUserIds.getData(), ['joseph']],
    ['follow list', ({ followeeIds }) => followeeIds.getData(), ['grace']],
  ])('has its %s without a connection', async (_name, selectValue, expectedValue) => {
    expect(selectValue((await startOfflineFromFixture()).getSession())).toEqual(expectedValue);
  });

  it.each([
    ['draft', ({ posts }) => posts.ownPosts.getState().drafts, { body: 'Queued draft' }],
    ['privacy change', ({ posts }) => listRecords(posts.privacyQueue), { documentId: 'shared' }],
    [
      'unsaved edit',
      ({ posts }) => listRecords(posts.unsavedEdits),
      { content: { rhema: 'Unsaved edit' } },
    ],
    [
      'queued message',
      ({ messages }) => listRecords(messages.queue),
      { payload: { message: { body: 'Queued message' } } },
    ],
    ['conversation', ({ messages }) => messages.conversations.getData(), { id: 'group_tuesday' }],
    [
      'unsent comment',
      ({ comments }) => listRecords(comments.unsentComments),
      { body: 'Unsent comment' },
    ],
    ['reply target', ({ comments }) => listRecords(comments.inputTargets), { mode: 'reply' }],
  ])('has its one %s without a connection', async (_name, selectRecords, expectedRecord) => {
    expect(selectRecords((await startOfflineFromFixture()).getSession())).toMatchObject([
      expectedRecord,
    ]);
  });

  it('has only queued writes that the rules accept', async () => {
    const device = await startOfflineFromFixture();

    device.goOnline();

    // Every queue empties, and nothing has come back as a refused write or a draft.
    await waitUntil(async () =>
      expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('/queue-'))).toEqual(
        [],
      ),
    );
    expect(device.getSession().posts.ownPosts.getState().drafts).toHaveLength(1);
  });
});
