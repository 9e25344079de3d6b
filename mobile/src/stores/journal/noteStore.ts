import type { StoreApi } from 'zustand/vanilla';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  addLocalDate,
  isSameNoteContent,
  trimNoteTexts,
} from '@streamside/domain/journal/noteContent';
import {
  noteRecordSchema,
  type NoteContent,
  type NoteRecord,
  type SermonNote,
} from '@streamside/domain/journal/sermonNote';

import { getDeviceLocalDate } from '@/platform/deviceLocale';
import { resolveEditedVersion } from '@/services/firebase/revisions';
import { SERVER_AUTOSAVE_DELAY_MS } from '@/stores/core/autosave';
import { createDerivedStore } from '@/stores/core/derivedStore';
import { createMirror, type Mirror } from '@/stores/core/mirror';
import type { StoreContext } from '@/stores/core/storeContext';
import type { WriteQueue } from '@/stores/core/writeQueue';

import { createNoteWriteQueue, type NoteWrite } from './noteWrites';
import { computeOwnNotes } from './ownNotes';

/** Names a note and the revision that the user's change starts from; 0 for a new note. */
type NoteVersion = Pick<SermonNote, 'id' | 'revision'>;

export interface NoteStore {
  /** Latest service first, with queued changes and without tombstones. */
  ownNotes: StoreApi<SermonNote[]>;
  mirror: Mirror<NoteRecord>;
  queue: WriteQueue<NoteWrite>;
  findNote(noteId: string): SermonNote | undefined;
  /** Resolves to whether the device has stored it. The server gets it after the autosave delay. */
  saveNote(version: NoteVersion, content: NoteContent): Promise<boolean>;
  /** Sends a saved note now, without the autosave delay. */
  sendNote(version: NoteVersion): void;
  deleteNote(version: NoteVersion): void;
}

export async function createNoteStore(context: StoreContext): Promise<NoteStore> {
  const mirror = createMirror(context, {
    collectionName: COLLECTIONS.sermonNotes,
    ownerField: 'ownerId',
    schema: noteRecordSchema,
  });
  const queue = await createNoteWriteQueue(context, mirror);
  const ownNotes = createDerivedStore([mirror.state, queue.state], () =>
    computeOwnNotes(context.userId, mirror.state.getState(), queue.state.getState()),
  );

  function findNote(noteId: string): SermonNote | undefined {
    return ownNotes.getState().find(({ id }) => id === noteId);
  }

  const resolveVersion = (version: NoteVersion): NoteVersion =>
    resolveEditedVersion(version, context.deviceId, (noteId) => findNote(noteId) !== undefined);

  return {
    ownNotes,
    mirror,
    queue,
    findNote,

    saveNote(version, content) {
      const { id, revision } = resolveVersion(version);
      const previousNote = findNote(id);
      const trimmedContent = trimNoteTexts(content);
      const localDates = previousNote?.localDates ?? [];
      const isChanged = !previousNote || !isSameNoteContent(previousNote, trimmedContent);
      const fields = {
        ...trimmedContent,
        localDates: isChanged ? addLocalDate(localDates, getDeviceLocalDate()) : localDates,
        createdAt: previousNote?.createdAt ?? Date.now(),
      };
      return queue.enqueueWrite(id, { fields, baseRevision: revision }, SERVER_AUTOSAVE_DELAY_MS);
    },

    sendNote: (version) => queue.retryWrite(resolveVersion(version).id),

    deleteNote(version) {
      const { id, revision } = resolveVersion(version);
      void queue.enqueueWrite(id, { fields: null, baseRevision: revision });
    },
  };
}
