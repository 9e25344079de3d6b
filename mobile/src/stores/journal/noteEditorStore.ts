import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createEmptyNote,
  hasNoteContent,
  suggestServiceType,
} from '@streamside/domain/journal/noteContent';
import {
  noteContentSchema,
  type NoteContent,
  type NoteRecord,
} from '@streamside/domain/journal/sermonNote';

import { i18n } from '@/i18n/i18n';
import { getDeviceLocalDate } from '@/platform/deviceLocale';
import { createRandomId } from '@/platform/randomId';

import type { NoteStore } from './noteStore';
import { createAutosave, type Autosave, type SaveState } from '../core/autosave';
import type { RecordVersion } from '../core/syncedCollection';
import { showToast } from '../overlayStore';

/** The state of one open note. Each field subscribes to its own part of `content`. */
export interface NoteEditor {
  content: StoreApi<NoteContent>;
  autosave: Autosave;
  isNew: boolean;
  updateContent(changes: Partial<NoteContent>): void;
  /** Saves what is unsaved and sends it, without waiting for either delay. */
  flushChanges(): void;
  deleteNote(): void;
  /** Shows the changes of the user's other devices, until the returned function is called. */
  watchChanges(): () => void;
  /** The id of the note being edited, which is the copy's after a conflict. */
  getNoteId(): string;
  clearCopyLabel(): void;
  /** Deletes a new note that the user has emptied again. */
  close(): void;
}

function createNewContent(): NoteContent {
  const today = getDeviceLocalDate();
  return createEmptyNote(today, suggestServiceType(today, new Date().getHours()));
}

/** Starts a new note without `noteId`. Returns null when the user has no note with that id. */
export function createNoteEditor(notes: NoteStore, noteId?: string): NoteEditor | null {
  const note = noteId === undefined ? undefined : notes.findNote(noteId);
  if (noteId !== undefined && !note) return null;

  const isNew = !note;
  let version: RecordVersion = note ?? { id: createRandomId(), revision: 0 };
  const content = createStore(() => (note ? noteContentSchema.parse(note) : createNewContent()));
  let isStored = !isNew;

  async function saveContent(): Promise<SaveState> {
    if (!isStored && !hasNoteContent(content.getState())) return 'untouched';
    isStored = true;
    return (await notes.saveNote(version, content.getState())) ? 'saved' : 'failed';
  }
  const autosave = createAutosave(saveContent);
  if (isStored) autosave.state.setState('saved');

  function deleteNote(): void {
    autosave.cancelSave();
    if (isStored) notes.deleteNote(version);
    isStored = false;
  }

  function showNewerVersion(stored: NoteRecord): void {
    if (stored.status === 'deleted' || autosave.hasUnsavedChanges()) return;
    version = stored;
    content.setState(noteContentSchema.parse(stored));
    showToast(i18n.t('common.updatedElsewhere'));
  }

  return {
    content,
    autosave,
    isNew,
    deleteNote,
    watchChanges: () => notes.watchRecord(() => version, showNewerVersion),
    getNoteId: () => notes.resolveVersion(version).id,
    clearCopyLabel: () => notes.clearCopyLabel(version),

    updateContent(changes) {
      content.setState(changes);
      autosave.scheduleSave();
    },

    flushChanges() {
      autosave.flushSave();
      notes.sendNote(version);
    },

    close() {
      if (isNew && !hasNoteContent(content.getState())) deleteNote();
    },
  };
}
