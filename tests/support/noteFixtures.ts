import { randomUUID } from 'node:crypto';

import { createEmptyNote } from '@streamside/domain/journal/noteContent';
import type { NoteContent } from '@streamside/domain/journal/sermonNote';

import { writeDocuments } from './database';

export function createNoteContent(fields: Partial<NoteContent> = {}): NoteContent {
  return { ...createEmptyNote('2027-01-03', 'sundayMorning'), title: 'Good Shepherd', ...fields };
}

/** The stored form of a note. `fields` may override any field. */
export function createNoteData(ownerId: string, fields = {}, time = new Date()) {
  return {
    ownerId,
    status: 'active',
    localDates: [],
    createdAt: time,
    updatedAt: time,
    revision: 1,
    writeId: randomUUID(),
    deviceId: 'test-device',
    ...createNoteContent(fields),
  };
}

export async function createTestNote(owner: { userId: string }, fields = {}) {
  const noteId = randomUUID();
  await writeDocuments({ [`sermonNotes/${noteId}`]: createNoteData(owner.userId, fields) });
  return noteId;
}
