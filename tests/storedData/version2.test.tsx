// The fixtures are what version 1.1 stores. Every later version must open them.
import { screen } from '@testing-library/react-native';

import firestoreFixture from './firestore.v2.json';
import deviceFixture from './phone.v2.json';
import { restoreProject, startOfflineFromFixtures } from './storedDevice';
import { pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

it('shows a post of version 1.1 and its reply on a new device', async () => {
  await renderApp((await restoreProject(firestoreFixture)).deviceOptions);
  await pressButton(/Stored meditation/);
  expect(await screen.findByText(/Stored reply/)).toBeOnTheScreen();
});

describe('device data of version 1.1', () => {
  const startOffline = () => startOfflineFromFixtures(firestoreFixture, deviceFixture);
  const listRecords = ({ state }) => Object.values(state.getState());

  it('opens without a connection', async () => {
    const session = (await startOffline()).getSession();
    const { comments, groups, messages, notes, readState, scripture, settings, standing } = session;
    void comments.mirror.syncRecords();

    await waitUntil(() =>
      expect({
        groups: groups.getData(),
        settings: settings.state.getState(),
        standing: standing.getData(),
        readState: readState.state.getState(),
        noteTitles: notes.ownNotes.getState().map(({ title }) => title),
        highlightedVerses: [...scripture.highlights.highlightsByVerse.getState().keys()],
        readerPosition: listRecords(scripture.lastPosition),
        readerLocale: listRecords(scripture.chosenLocale),
        ownComments: listRecords(comments.mirror),
        queuedMessages: listRecords(messages.queue),
        replyTargets: listRecords(messages.replyTargets),
      }).toMatchObject({
        groups: [{ notice: { body: 'Stored notice' } }, { isPersonal: true }],
        settings: { colorTheme: 'olive', preferredScheduleId: 'tuesday' },
        standing: { reportedItemKeys: ['grace/prayer'] },
        readState: { readKeys: ['1799559822269_prayer'], prayedKeys: ['2027-01-10_prayer'] },
        noteTitles: ['Queued note'],
        highlightedVerses: ['John.3.17', 'John.3.16'],
        readerPosition: ['John.3.16'],
        readerLocale: ['ko'],
        ownComments: [{ body: 'Stored reply' }],
        queuedMessages: [{ payload: { message: { body: 'Queued reply', replyToId: 'message' } } }],
        replyTargets: ['message'],
      }),
    );
  });

  it('has no record that its table reports as corrupt', async () => {
    const { reportError } = (await startOffline()).getSession().dependencies.errorReporter;

    expect(reportError).not.toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringMatching(/corruptCount|schema/) }),
    );
  });
});
