import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { getLocalDate } from '@streamside/domain/dates/localDate';
import { sermonNoteSchema } from '@streamside/domain/journal/sermonNote';
import { LIMITS } from '@streamside/domain/limits';

import { writeRevision } from '@/services/firebase/revisions';
import { NOTE_SOURCE } from '@/services/journal/noteDocuments';
import { createNoteEditor } from '@/stores/journal/noteEditorStore';
import { clearOverlays, overlayStore } from '@/stores/overlayStore';

import { readDocument, readDocuments, where } from '../support/database';
import { createTestUser, signInUser } from '../support/fixtures';
import { nativeState } from '../support/nativeState';
import { createNoteContent, createNoteData, createTestNote } from '../support/noteFixtures';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

beforeEach(clearOverlays);

/** A device that has synced the user's one note. */
async function startWithNote() {
  const user = await createTestUser();
  const noteId = await createTestNote(user, { body: 'Original' });
  const device = await startHeadlessApp({ user });
  const getNotes = () => device.getSession().notes;
  await waitUntil(() => expect(getNotes().mirror.status.getState().isComplete).toBe(true));

  return {
    user,
    noteId,
    device,
    getNotes,
    getBodies: () =>
      getNotes()
        .ownNotes.getState()
        .map(({ body }) => body)
        .sort(),
    waitForEmptyQueue: () => waitUntil(() => expect(getNotes().queue.state.getState()).toEqual({})),
    readStoredBodies: async () =>
      (await readDocuments('sermonNotes', where('ownerId', '==', user.userId)))
        .flatMap(({ body }) => body ?? [])
        .sort(),
    /** A null `body` deletes the note. */
    async writeFromOtherDevice(body: string | null) {
      const fields = body && { ...createNoteContent({ body }), localDates: [], createdAt: 0 };
      const stamp = { writeId: randomUUID(), deviceId: 'other-device', baseRevision: 1 };
      return writeRevision(await signInUser(user), NOTE_SOURCE, noteId, fields, stamp);
    },
  };
}

function typeBody(editor, body: string) {
  editor.updateContent({ body });
  editor.flushChanges();
}

const getNoticeTitles = () => overlayStore.getState().dialogs.map(({ title }) => title);

it('sends a note written offline once, after a restart', async () => {
  const { device, getNotes, waitForEmptyQueue, readStoredBodies } = await startWithNote();
  device.goOffline();
  typeBody(createNoteEditor(getNotes()), 'Written on the train');
  await device.restart();

  device.goOnline();
  await waitForEmptyQueue();

  expect(await readStoredBodies()).toEqual(['Original', 'Written on the train']);
});

it('keeps every day of writing when offline saves coalesce', async () => {
  const { noteId, device, getNotes, waitForEmptyQueue } = await startWithNote();
  const editor = createNoteEditor(getNotes(), noteId);
  device.goOffline();
  const expectedDates: string[] = [];

  // These zones are 25 hours apart, so they never share a calendar day.
  for (const timezone of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
    nativeState.timezone = timezone;
    typeBody(editor, timezone);
    expectedDates.push(getLocalDate(Date.now(), timezone));
  }
  device.goOnline();
  await waitForEmptyQueue();

  expect((await readDocument(`sermonNotes/${noteId}`)).localDates).toEqual(expectedDates);
});

it('records no day for a save that changes nothing', async () => {
  const { noteId, getNotes } = await startWithNote();

  typeBody(createNoteEditor(getNotes(), noteId), 'Original\n');

  expect(getNotes().findNote(noteId).localDates).toEqual([]);
});

describe('a note changed on another device', () => {
  it('keeps both versions and says so', async () => {
    const app = await startWithNote();
    await app.writeFromOtherDevice('Theirs');

    typeBody(createNoteEditor(app.getNotes(), app.noteId), 'Mine');
    await app.waitForEmptyQueue();

    expect(await app.readStoredBodies()).toEqual(['Mine', 'Theirs']);
    expect(getNoticeTitles()).toEqual(['This note changed on another phone']);
  });

  it('lets the open editor continue in its copy, with no second notice', async () => {
    const app = await startWithNote();
    const editor = createNoteEditor(app.getNotes(), app.noteId);
    await app.writeFromOtherDevice('Theirs');
    typeBody(editor, 'Mine');
    await app.waitForEmptyQueue();
    clearOverlays();

    typeBody(editor, 'Mine, continued');
    await app.waitForEmptyQueue();

    expect(await app.readStoredBodies()).toEqual(['Mine, continued', 'Theirs']);
    expect(getNoticeTitles()).toEqual([]);
  });

  it('keeps this device’s text when the other device deleted it', async () => {
    const app = await startWithNote();
    await app.writeFromOtherDevice(null);

    typeBody(createNoteEditor(app.getNotes(), app.noteId), 'Mine');
    await app.waitForEmptyQueue();

    expect(await app.readStoredBodies()).toEqual(['Mine']);
  });

  it('is not deleted by a device that has not seen the change', async () => {
    const app = await startWithNote();
    await app.writeFromOtherDevice('Theirs');

    createNoteEditor(app.getNotes(), app.noteId).deleteNote();
    await app.waitForEmptyQueue();

    expect(app.getBodies()).toEqual(['Theirs']);
  });
});

it('keeps a note past the length limit on the device across a restart', async () => {
  const { noteId, device, getNotes, getBodies } = await startWithNote();
  const longBody = '말'.repeat(LIMITS.noteBodyLength + 1);
  typeBody(createNoteEditor(getNotes(), noteId), longBody);
  await waitUntil(() => expect(getNotes().queue.state.getState()[noteId].isRefused).toBe(true));

  await device.restart();

  expect(getBodies()).toEqual([longBody]);
});

it('drops a new note that was emptied before closing', async () => {
  const { getNotes, getBodies } = await startWithNote();
  const editor = createNoteEditor(getNotes());
  typeBody(editor, 'A false start');

  editor.updateContent({ body: '' });
  editor.close();

  expect(getBodies()).toEqual(['Original']);
});

it('loads 400 notes of 2,000 syllables offline, from rows that Android can read', async () => {
  const { user, device, getNotes, getBodies } = await startWithNote();
  const noteData = createNoteData(user.userId, {
    body: '말'.repeat(2000),
    createdAt: 0,
    updatedAt: 0,
  });
  await getNotes().mirror.putRecords(
    Array.from({ length: 399 }, (_, index) =>
      sermonNoteSchema.parse({ ...noteData, id: `${index}` }),
    ),
  );
  device.goOffline();

  await device.restart();

  await waitUntil(() => expect(getBodies()).toHaveLength(400));
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const largestRowBytes = Math.max(...rows.map(([, json]) => Buffer.byteLength(json)));
  expect(largestRowBytes).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});
