import type { StoreApi } from 'zustand/vanilla';

import {
  addLocalDate,
  findOverlongField,
  isSameNoteContent,
  trimNoteTexts,
} from '@streamside/domain/journal/noteContent';
import {
  noteFieldsSchema,
  type NoteContent,
  type NoteFields,
  type NoteRecord,
  type SermonNote,
} from '@streamside/domain/journal/sermonNote';

import { i18n } from '@/i18n/i18n';
import { getDeviceLocalDate } from '@/platform/deviceLocale';
import { NOTE_SOURCE } from '@/services/journal/noteDocuments';

import { SERVER_AUTOSAVE_DELAY_MS } from '../core/autosave';
import { createDerivedStore } from '../core/derivedStore';
import type { StoreContext } from '../core/storeContext';
import {
  createSyncedCollection,
  type RecordVersion,
  type SyncedCollection,
} from '../core/syncedCollection';
import { showNotice } from '../overlayStore';

export interface NoteStore extends SyncedCollection<NoteRecord, NoteFields> {
  /** Latest service first. */
  ownNotes: StoreApi<SermonNote[]>;
  findNote(noteId: string): SermonNote | undefined;
  /** Resolves to whether the device has stored it. The server gets it after the autosave delay. */
  saveNote(version: RecordVersion, content: NoteContent): Promise<boolean>;
  /** Sends a saved note now, without the autosave delay. */
  sendNote(version: RecordVersion): void;
  deleteNote(version: RecordVersion): void;
  clearCopyLabel(version: RecordVersion): void;
}

function compareLatestFirst(first: SermonNote, second: SermonNote): number {
  if (first.serviceDate === second.serviceDate) return second.createdAt - first.createdAt;
  return first.serviceDate < second.serviceDate ? 1 : -1;
}

export async function createNoteStore(context: StoreContext): Promise<NoteStore> {
  const collection: SyncedCollection<NoteRecord, NoteFields> = await createSyncedCollection(
    context,
    {
      ...NOTE_SOURCE,
      fieldsSchema: noteFieldsSchema,
      applyFields: (fields, base) => ({
        ...fields,
        ...base,
        ownerId: context.userId,
        status: 'active',
      }),
      createConflictCopy: (fields) => ({ ...fields, copiedAt: Date.now() }),
      isEditableCopy: () => true,
      handleConflict: (outcome) =>
        showNotice(i18n.t('notes.conflict.title'), i18n.t(`notes.conflict.${outcome}`)),
      // A refused note stays in the queue, where the list and the editor find it.
      handleRefusal({ documentId, payload: { fields } }) {
        if (!fields) {
          collection.queue.removeWrite(documentId);
          showNotice(i18n.t('notes.refusal.notDeleted'));
        } else if (!findOverlongField(fields)) {
          showNotice(i18n.t('notes.refusal.title'), i18n.t('notes.refusal.keptOnPhone'));
        }
      },
    },
  );
  const { recordsById, resolveVersion, saveRecord, queue } = collection;
  const findNote = (noteId: string) => recordsById.getState()[noteId] ?? undefined;

  return {
    ...collection,
    findNote,
    ownNotes: createDerivedStore([recordsById], () =>
      Object.values(recordsById.getState())
        .filter((note) => note !== null)
        .sort(compareLatestFirst),
    ),
    saveNote(editedVersion, content) {
      const version = resolveVersion(editedVersion);
      const previousNote = findNote(version.id);
      const trimmedContent = trimNoteTexts(content);
      const localDates = previousNote?.localDates ?? [];
      const isChanged = !previousNote || !isSameNoteContent(previousNote, trimmedContent);
      const fields = {
        ...trimmedContent,
        localDates: isChanged ? addLocalDate(localDates, getDeviceLocalDate()) : localDates,
        createdAt: previousNote?.createdAt ?? Date.now(),
        copiedAt: previousNote?.copiedAt ?? null,
      };
      return saveRecord(version, fields, SERVER_AUTOSAVE_DELAY_MS);
    },
    clearCopyLabel(editedVersion) {
      const version = resolveVersion(editedVersion);
      const note = findNote(version.id);
      if (note) void saveRecord(version, { ...noteFieldsSchema.parse(note), copiedAt: null });
    },
    sendNote: (version) => queue.retryWrite(resolveVersion(version).id),
    deleteNote: (version) => void saveRecord(resolveVersion(version), null),
  };
}
