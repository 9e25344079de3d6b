import type { NoteRecord, SermonNote } from '@streamside/domain/journal/sermonNote';

import type { Records } from '@/stores/core/recordStore';
import type { QueuedWrite } from '@/stores/core/writeQueue';

import type { NoteWrite } from './noteWrites';

function compareLatestFirst(first: SermonNote, second: SermonNote): number {
  if (first.serviceDate === second.serviceDate) return second.createdAt - first.createdAt;
  return first.serviceDate < second.serviceDate ? 1 : -1;
}

/** The user's notes as they will be once the queue is sent, latest service first. */
export function computeOwnNotes(
  ownerId: string,
  storedRecords: Records<NoteRecord>,
  queuedWrites: Records<QueuedWrite<NoteWrite>>,
): SermonNote[] {
  const notes = Object.values(storedRecords).filter(
    (record): record is SermonNote => record.status === 'active' && !queuedWrites[record.id],
  );
  for (const { documentId, writeId, payload } of Object.values(queuedWrites)) {
    if (!payload.fields) continue;
    notes.push({
      ...payload.fields,
      id: documentId,
      ownerId,
      status: 'active',
      revision: payload.baseRevision,
      writeId,
      deviceId: '',
      updatedAt: payload.fields.createdAt,
    });
  }
  return notes.sort(compareLatestFirst);
}
