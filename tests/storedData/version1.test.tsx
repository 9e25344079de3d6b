// The fixtures are what version 1.0 stored. Every later version must open them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import firestoreFixture from './firestore.v1.json';
import deviceFixture from './phone.v1.json';
import { restoreProject, startOfflineFromFixtures } from './storedDevice';
import { listParseIssues } from './storedDocuments';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const startOfflineFromFixture = () => startOfflineFromFixtures(firestoreFixture, deviceFixture);

describe('Firestore data of version 1.0', () => {
  it('parses, except the notification of a new post, which a migration deletes', () => {
    expect(listParseIssues(firestoreFixture)).toMatchObject([
      { path: 'notifications/groupPost_prayer_grace_hannah' },
    ]);
  });

  it('shows a post and its comment on a new device', async () => {
    await renderApp((await restoreProject(firestoreFixture)).deviceOptions);
    await pressButton(/Stored meditation/);
    expect(await screen.findByText('Stored comment')).toBeOnTheScreen();
  });

  it('shows a conversation on a new device', async () => {
    await renderApp((await restoreProject(firestoreFixture)).deviceOptions);
    await pressTab('Messages');
    expect(await screen.findByText(/Stored message/)).toBeOnTheScreen();
  });

  it('shows a sermon note on a new device', async () => {
    await renderApp((await restoreProject(firestoreFixture)).deviceOptions);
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

  it('sends a queued post with its staged photo', async () => {
    const device = await startOfflineFromFixture();
    await device.terminateApp();
    const [key, draftWrite] = Object.entries(deviceFixture).find(
      ([, write]) => write.payload?.fields?.body === 'Queued draft',
    );
    const photo = {
      key: `posts/${draftWrite.documentId}/photos/picnic`,
      width: 800,
      height: 600,
      brightness: 0,
    };
    const fields = { ...draftWrite.payload.fields, status: 'published', photos: [photo] };
    await AsyncStorage.setItem(
      key,
      JSON.stringify({ ...draftWrite, sendAfter: 0, payload: { fields, baseRevision: 0 } }),
    );
    for (const fileKey of [photo.key, `${photo.key}-thumbnail`]) {
      await device.fakes.fileStore.writeBytes(
        'document',
        `hannah/staged/${fileKey}/image.jpg`,
        new Uint8Array([0xff, 0xd8, 0xff]),
      );
    }

    device.goOnline();
    await device.restart();

    await waitUntil(() =>
      expect(
        device.getSession().posts.mirror.state.getState()[draftWrite.documentId],
      ).toMatchObject({ status: 'published', photos: [photo] }),
    );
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
